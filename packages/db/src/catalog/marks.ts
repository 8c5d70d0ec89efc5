import { eq, sql } from "drizzle-orm";

import type { Db } from "../open";
import { perDatabase } from "../prepared";
import { marks } from "./schema";

type Mark = "version" | "revision" | "starter";

const markByName = perDatabase((db) =>
  db
    .select({ value: marks.value })
    .from(marks)
    .where(eq(marks.name, sql.placeholder("name")))
    .prepare(),
);

export const readMark = (db: Db, name: Mark) => markByName(db).get({ name })?.value;

export function writeMark(db: Db, name: Mark, value: string) {
  db.insert(marks)
    .values({ name, value })
    .onConflictDoUpdate({ target: marks.name, set: { value } })
    .run();
}

/** Changes when any process finishes a load that changed something. Cheap enough for every request. */
export const catalogVersion = (db: Db) => Number(readMark(db, "version") ?? 0);

/**
 * Runs a load's step in one transaction, with the revision for the titles that it changes. Revisions
 * follow the clock, so that a catalog built afresh does not repeat those that devices hold.
 */
export function inRevision<T>(
  db: Db,
  now: number,
  step: (revision: number, previous: number) => T,
): T {
  return db.transaction(
    () => {
      const previous = Number(readMark(db, "revision") ?? 0);
      const revision = Math.max(now, previous + 1);
      writeMark(db, "revision", String(revision));
      return step(revision, previous);
    },
    { behavior: "immediate" },
  );
}
