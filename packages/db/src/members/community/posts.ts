import { and, eq, or, type SQLWrapper, sql } from "drizzle-orm";

import { publicName } from "@tracker/contract/community/common";

import { members } from "../schema/accounts";
import { blocks, comments, publicLists, reports } from "../schema/community";

/** The member who is asking. A visitor is `null`, which equals nobody. */
export type Viewer = string | null;
export const viewer = sql.placeholder("viewer");

/** Each kind of post: its table, and the column by which a report names it. */
export const POSTS = {
  comment: { table: comments, reportedAs: reports.commentId },
  list: { table: publicLists, reportedAs: reports.listId },
};

/** Select it with `members` joined. It is the only way in which a member leaves these queries. */
export const authorColumns = {
  id: members.id,
  displayName: sql`${members.name}`.mapWith(publicName),
};

export const asIsoDate = (column: SQLWrapper) =>
  sql`${column}`.mapWith((instant: number) => new Date(instant).toISOString());

export function postColumns(kind: keyof typeof POSTS) {
  const { table, reportedAs } = POSTS[kind];
  const ownReport = and(eq(reportedAs, table.id), eq(reports.memberId, viewer));
  return {
    id: table.id,
    author: authorColumns,
    createdAt: asIsoDate(table.createdAt),
    visibility: table.visibility,
    reported: sql`exists (select 1 from ${reports} where ${ownReport})`.mapWith(Boolean),
  };
}

export const notBlocked = (memberId: SQLWrapper) =>
  sql`${memberId} not in (select ${blocks.blockedId} from ${blocks} where ${eq(blocks.memberId, viewer)})`;

type PostTable = (typeof POSTS)[keyof typeof POSTS]["table"];

/** Shown to all, and not by someone the viewer has blocked. */
export const isShown = (table: PostTable) =>
  and(eq(table.visibility, "shown"), notBlocked(table.memberId));

/** As `isShown`, but authors also see what of theirs is hidden. */
export const isShownOrOwn = (table: PostTable) => or(isShown(table), eq(table.memberId, viewer));
