import { and, count, desc, eq, lt, max, sql } from "drizzle-orm";

import type { Comment, NewComment } from "@tracker/contract/community/discussions";

import type { Db } from "../../open";
import { perDatabase, withoutNulls } from "../../prepared";
import { members } from "../schema/accounts";
import { comments } from "../schema/community";
import { isShown, isShownOrOwn, postColumns, type Viewer } from "./posts";

const { placeholder } = sql;
const ofTitle = eq(comments.titleId, placeholder("titleId"));
const latest = max(comments.sequence).mapWith(Number);

const statements = perDatabase((db) => {
  const { sequence, titleId, body, spoiler } = comments;
  const full = () =>
    db
      .select({ ...postColumns("comment"), sequence, titleId, body, spoiler })
      .from(comments)
      .innerJoin(members, eq(members.id, comments.memberId));
  const threads = () => db.select({ titleId, commentCount: count(), latest }).from(comments);
  return {
    byId: full()
      .where(eq(comments.id, placeholder("id")))
      .prepare(),
    bySequence: full()
      .where(eq(sequence, placeholder("sequence")))
      .prepare(),
    page: full()
      .where(and(ofTitle, lt(sequence, placeholder("before")), isShownOrOwn(comments)))
      .orderBy(desc(sequence))
      .limit(placeholder("most"))
      .prepare(),
    thread: threads()
      .where(and(ofTitle, isShown(comments)))
      .groupBy(titleId)
      .prepare(),
    threads: threads()
      .where(isShown(comments))
      .groupBy(titleId)
      .having(lt(latest, placeholder("before")))
      .orderBy(desc(latest))
      .limit(placeholder("most"))
      .prepare(),
  };
});

interface Range {
  viewer: Viewer;
  /** A comment's `sequence`. */
  before: number;
  most: number;
}

/** Whoever may see it. */
export function findComment(db: Db, id: string, viewer: Viewer): Comment | undefined {
  const row = statements(db).byId.get({ id, viewer });
  return row && withoutNulls(row);
}

export function commentAt(db: Db, sequence: number): Comment | undefined {
  const row = statements(db).bySequence.get({ sequence, viewer: null });
  return row && withoutNulls(row);
}

/** Newest first. */
export const commentsOn = (db: Db, titleId: string, range: Range) =>
  statements(db)
    .page.all({ titleId, ...range })
    .map(withoutNulls);

/** How many comments the viewer is shown on a title, and the `sequence` of the latest. */
export const threadOn = (db: Db, titleId: string, viewer: Viewer) =>
  statements(db).thread.get({ titleId, viewer });

/** As `threadOn`, for every title, latest first. */
export const activeThreads = (db: Db, range: Range) => statements(db).threads.all({ ...range });

/** Adds a comment, or rewords the one with its id. */
export function saveComment(db: Db, comment: NewComment, memberId: string, now: number) {
  const words = { body: comment.body, spoiler: comment.spoiler ?? null };
  db.insert(comments)
    .values({ ...comment, ...words, memberId, createdAt: now })
    .onConflictDoUpdate({ target: comments.id, set: words })
    .run();
}

export function deleteComment(db: Db, id: string) {
  db.delete(comments).where(eq(comments.id, id)).run();
}
