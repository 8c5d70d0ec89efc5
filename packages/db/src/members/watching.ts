import { and, between, count, desc, eq, gte, sql } from "drizzle-orm";

import type { TitleRecord } from "@tracker/contract/records";

import type { Db } from "../open";
import { members } from "./schema/accounts";
import { libraryRecords } from "./schema/sync";

// The only two ways in which a private library leaves its account.

/** With fewer, a count could tell one member of a small server what another has watched. */
const FEWEST_WATCHERS = 3;

/** Titles by how many members last watched them within a span of time, each member counted once. */
export const watcherCounts = (db: Db, span: { from: number; to: number }, limit: number) =>
  db
    .select({ titleId: libraryRecords.id, watchers: count() })
    .from(libraryRecords)
    .where(between(libraryRecords.lastWatchedAt, span.from, span.to))
    // The plus keeps SQLite on the index by date, where it would read every title to save a sort.
    .groupBy(sql`+${libraryRecords.id}`)
    .having(gte(count(), FEWEST_WATCHERS))
    .orderBy(desc(count()), libraryRecords.id)
    .limit(limit)
    .all();

const fieldValue = <Value>(name: keyof TitleRecord["fields"]) =>
  sql<Value | null>`${libraryRecords.body} ->> ${`$.fields.${name}[1]`}`;

/** The watched or rated titles of each member who is opted in to the cloud engine, without their name. */
export function* optedInLibraries(db: Db) {
  const optedIn = db.select({ id: members.id }).from(members).where(eq(members.cloudAiOptIn, true));
  for (const { id } of optedIn.all()) {
    const titles = db
      .select({
        titleId: libraryRecords.id,
        rating: fieldValue<number>("rating"),
        dropped: fieldValue("dropped").mapWith(Boolean),
        /** 0 when watched on an unknown date, and null when only rated. */
        watchedAt: libraryRecords.lastWatchedAt,
      })
      .from(libraryRecords)
      .where(and(eq(libraryRecords.memberId, id), eq(libraryRecords.kind, "title")))
      .all()
      .filter(({ rating, watchedAt }) => rating !== null || watchedAt !== null);
    if (titles.length > 0) yield titles;
  }
}
