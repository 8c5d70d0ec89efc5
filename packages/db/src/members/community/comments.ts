import { and, count, desc, eq, lt, max, sql } from "drizzle-orm";

import {
  type Comment,
  MAX_COMMENT_COUNT,
  type NewComment,
} from "@tracker/contract/community/discussions";

import type { Db } from "../../open";
import { perDatabase, withoutNulls } from "../../prepared";
import { members } from "../schema/accounts";
import { comments } from "../schema/community";
import { isShown, isShownOrOwn, postColumns, type Viewer } from "./posts";

const { placeholder } = sql;
const ofTitle = eq(comments.titleId, placeholder("titleId"));

/** Steps through the index from one title to the next, where a `group by` would read every comment. */
const latestByTitle = sql`(
  with recursive discussed(id) as (
    select ''
    union all
    select (select min(${comments.titleId}) from ${comments} where ${comments.titleId} > discussed.id)
    from discussed where id is not null
  )
  select id, (
    select ${max(comments.sequence)} from ${comments} where ${comments.titleId} = discussed.id and ${isShown(comments)}
  ) as latest
  from discussed
)`;

const statements = perDatabase((db) => {
  const { sequence, titleId, body, spoiler } = comments;
  const full = () =>
    db
      .select({ ...postColumns("comment"), sequence, titleId, body, spoiler })
      .from(comments)
      .innerJoin(members, eq(members.id, comments.memberId));
  const newest = db
    .select({ sequence })
    .from(comments)
    .where(and(ofTitle, isShown(comments)))
    .orderBy(desc(sequence))
    .limit(MAX_COMMENT_COUNT)
    .as("newest");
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
    thread: db
      .select({ commentCount: count(), latest: max(newest.sequence) })
      .from(newest)
      .prepare(),
    threads: db
      .select({ titleId: sql<string>`id`, latest: sql<number>`latest` })
      .from(latestByTitle)
      .where(sql`latest < ${placeholder("before")}`)
      .orderBy(sql`latest desc`)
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
  statements(db).thread.get({ titleId, viewer })!;

/** The titles on which the viewer is shown a comment, latest first. */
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
