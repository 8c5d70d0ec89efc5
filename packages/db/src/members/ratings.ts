import { count, desc, eq, max, sql } from "drizzle-orm";

import type { Db } from "../open";
import { members } from "./schema/accounts";
import { raters } from "./schema/ratings";
import { libraryRecords } from "./schema/sync";

type Rater = Pick<typeof raters.$inferInsert, "lastRatedAt" | "ratings">;

/** Stores a file's people in place of those that a file of that name gave before. */
export function replaceRaters(db: Db, file: string, people: Rater[]) {
  db.transaction((tx) => {
    tx.delete(raters).where(eq(raters.file, file)).run();
    for (const person of people)
      tx.insert(raters)
        .values({ file, ...person })
        .run();
  });
}

/** The ratings of the people who rated last, read one person at a time. */
export function* latestRaters(db: Db, limit: number) {
  const latest = db.select({ id: raters.id }).from(raters).orderBy(desc(raters.lastRatedAt));
  for (const { id } of latest.limit(limit).all()) {
    const row = db.select({ ratings: raters.ratings }).from(raters).where(eq(raters.id, id)).get();
    if (row) yield row.ratings;
  }
}

/** Differs after a load of ratings, after a member opts in or out, and after such a member syncs. */
export function audienceVersion(db: Db): string {
  const lastChange = db
    .select({ at: max(libraryRecords.changedAt) })
    .from(libraryRecords)
    .where(eq(libraryRecords.memberId, members.id));
  const optedIn = db
    .select({ count: count(), changes: sql`total((${lastChange}))` })
    .from(members)
    .where(eq(members.cloudAiOptIn, true));
  return JSON.stringify([
    db
      .select({ last: max(raters.id) })
      .from(raters)
      .get(),
    optedIn.get(),
  ]);
}
