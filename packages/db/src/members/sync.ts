import { and, asc, count, desc, eq, gt, lte, sql } from "drizzle-orm";

import type { Db } from "../open";
import { perDatabase } from "../prepared";
import { libraryRecords as records, syncCheckpoints as checkpoints } from "./schema/sync";

export type RecordRow = typeof records.$inferSelect;
export type Checkpoint = typeof checkpoints.$inferSelect;

const { placeholder } = sql;
const memberId = placeholder("memberId");
const changedSince = and(
  eq(records.memberId, memberId),
  gt(records.changedAt, placeholder("since")),
);

const statements = perDatabase((db) => ({
  sizesSince: db
    .select({ changedAt: records.changedAt, bytes: sql<number>`octet_length(${records.body})` })
    .from(records)
    .where(changedSince)
    .orderBy(asc(records.changedAt))
    .limit(placeholder("most"))
    .prepare(),
  bodiesBetween: db
    .select({ body: records.body })
    .from(records)
    .where(and(changedSince, lte(records.changedAt, placeholder("until"))))
    .orderBy(asc(records.changedAt))
    .prepare(),
  countSince: db.select({ count: count() }).from(records).where(changedSince).prepare(),
  body: db
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        eq(records.memberId, memberId),
        eq(records.kind, placeholder("kind")),
        eq(records.id, placeholder("id")),
      ),
    )
    .prepare(),
  saveRecord: db
    .insert(records)
    .values({
      memberId,
      kind: placeholder("kind"),
      id: placeholder("id"),
      changedAt: placeholder("changedAt"),
      lastWatchedAt: placeholder("lastWatchedAt"),
      body: placeholder("body"),
    })
    .onConflictDoUpdate({
      target: [records.memberId, records.kind, records.id],
      set: {
        changedAt: sql`excluded.changed_at`,
        lastWatchedAt: sql`excluded.last_watched_at`,
        body: sql`excluded.body`,
      },
    })
    .prepare(),
  checkpoints: db
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.memberId, memberId))
    .orderBy(desc(checkpoints.changedAt))
    .prepare(),
  saveCheckpoint: db
    .insert(checkpoints)
    .values({
      memberId,
      run: placeholder("run"),
      changedAt: placeholder("changedAt"),
      libraryBytes: placeholder("libraryBytes"),
    })
    .onConflictDoUpdate({
      target: [checkpoints.memberId, checkpoints.run],
      set: { changedAt: sql`excluded.changed_at`, libraryBytes: sql`excluded.library_bytes` },
    })
    .prepare(),
}));

/** An account's checkpoints, the latest first. */
export const checkpointsOf = (db: Db, member: string) =>
  statements(db).checkpoints.all({ memberId: member });

export const saveCheckpoint = (db: Db, checkpoint: Checkpoint) =>
  statements(db).saveCheckpoint.run(checkpoint);

export const recordBody = (db: Db, key: Pick<RecordRow, "memberId" | "kind" | "id">) =>
  statements(db).body.get(key)?.body;

export const saveRecord = (db: Db, row: RecordRow) => statements(db).saveRecord.run(row);

/** The oldest changes after `since` that fit a page, and at least one however large it is. */
export function changesPage(
  db: Db,
  from: { memberId: string; since: number },
  limits: { records: number; bytes: number },
) {
  const { sizesSince, bodiesBetween, countSince } = statements(db);
  let until = from.since;
  let room = limits.bytes;
  for (const { changedAt, bytes } of sizesSince.all({ ...from, most: limits.records })) {
    room -= bytes;
    if (room < 0 && until > from.since) break;
    until = changedAt;
  }
  return {
    until,
    bodies: bodiesBetween.all({ ...from, until }).map(({ body }) => body),
    remaining: countSince.get({ ...from, since: until })?.count ?? 0,
  };
}

/** Takes the write lock at once, so that what `work` reads still holds when it writes. */
export const writeAtomically = <Result>(db: Db, work: () => Result): Result =>
  db.$client.transaction(work).immediate();
