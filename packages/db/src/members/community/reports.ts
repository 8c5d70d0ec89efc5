import { and, desc, eq, inArray, ne, not, or, sql } from "drizzle-orm";

import type { Visibility } from "@tracker/contract/community/common";
import type { QueueView, ReportReason, Target } from "@tracker/contract/community/moderation";

import type { Db } from "../../open";
import { publicLists, reports } from "../schema/community";
import { POSTS } from "./posts";

const stands = eq(reports.dismissed, false);
const about = ({ kind, id }: Target) => eq(POSTS[kind].reportedAs, id);

export function addReport(
  db: Db,
  { kind, id }: Target,
  report: { memberId: string; reason: ReportReason; createdAt: number },
) {
  db.insert(reports)
    .values({ ...report, ...(kind === "comment" ? { commentId: id } : { listId: id }) })
    .run();
}

/** The reasons of the reports that no moderator has dismissed. */
export const standingReports = (db: Db, target: Target): ReportReason[] =>
  db
    .select({ reason: reports.reason })
    .from(reports)
    .where(and(about(target), stands))
    .all()
    .map(({ reason }) => reason);

export const wasEverReported = (db: Db, target: Target) =>
  db.select({ reason: reports.reason }).from(reports).where(about(target)).get() !== undefined;

/** Lets those whose reports were dismissed report the item again. */
export function forgetDismissedReports(db: Db, target: Target) {
  db.delete(reports)
    .where(and(about(target), not(stands)))
    .run();
}

export function dismissReports(db: Db, target: Target) {
  db.update(reports).set({ dismissed: true }).where(about(target)).run();
}

export function setVisibility(db: Db, { kind, id }: Target, visibility: Visibility) {
  const { table } = POSTS[kind];
  db.update(table).set({ visibility }).where(eq(table.id, id)).run();
}

function queuedOfKind(db: Db, kind: Target["kind"], view: QueueView) {
  const { table, reportedAs } = POSTS[kind];
  const reported = db.select({ id: reportedAs }).from(reports).where(stands);
  // A pending item may have no report left, since reports go with their member's account.
  const isOpen = or(
    eq(table.visibility, "pending"),
    and(ne(table.visibility, "hidden"), inArray(table.id, reported)),
  );
  return db
    .select({
      kind: sql<Target["kind"]>`${kind}`,
      id: table.id,
      visibility: table.visibility,
      createdAt: table.createdAt,
    })
    .from(table)
    .where(
      and(
        view === "open" ? isOpen : eq(table.visibility, "hidden"),
        kind === "list" ? eq(publicLists.published, true) : undefined,
      ),
    );
}

/** What reports have hidden comes first ("pending" sorts before "shown"), then the newest. */
export const queuedTargets = (db: Db, view: QueueView, offset: number, most: number): Target[] =>
  queuedOfKind(db, "comment", view)
    .unionAll(queuedOfKind(db, "list", view))
    .orderBy(({ visibility, createdAt, id }) => [visibility, desc(createdAt), id])
    .limit(most)
    .offset(offset)
    .all();
