import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";

import { VISIBILITIES } from "@tracker/contract/community/common";
import type { Spoiler } from "@tracker/contract/community/discussions";
import { REPORT_REASONS } from "@tracker/contract/community/moderation";

import { memberReference, ownerColumn } from "./accounts";

const createdAt = () => integer("created_at").notNull();
const visibility = () => text("visibility", { enum: VISIBILITIES }).notNull().default("shown");

/**
 * The public copy of a custom list. Unpublishing empties the row but keeps it, so that publishing
 * again sheds neither reports nor a moderator's decision.
 */
export const publicLists = sqliteTable(
  "public_lists",
  {
    id: text("id").primaryKey(),
    memberId: ownerColumn(),
    /** The list's id in its owner's library. */
    listId: text("list_id").notNull(),
    version: text("version").notNull(),
    published: integer("published", { mode: "boolean" }).notNull(),
    visibility: visibility(),
    createdAt: createdAt(),
    updatedAt: integer("updated_at").notNull(),
    name: text("name").notNull(),
    description: text("description"),
    /** Last, so that the other columns are read without it. */
    titleIds: text("title_ids", { mode: "json" }).$type<string[]>().notNull(),
  },
  (table) => [unique("public_lists_by_member").on(table.memberId, table.listId)],
);

const listReference = () =>
  text("list_id").references(() => publicLists.id, { onDelete: "cascade" });

export const listFollows = sqliteTable(
  "list_follows",
  { memberId: ownerColumn(), listId: listReference().notNull(), createdAt: createdAt() },
  (table) => [
    primaryKey({ columns: [table.memberId, table.listId] }),
    index("list_follows_by_list").on(table.listId),
  ],
);

export const comments = sqliteTable(
  "comments",
  {
    /** The order of posting. */
    sequence: integer("sequence").primaryKey({ autoIncrement: true }),
    id: text("id").notNull().unique(),
    memberId: ownerColumn(),
    titleId: text("title_id").notNull(),
    visibility: visibility(),
    createdAt: createdAt(),
    spoiler: text("spoiler", { mode: "json" }).$type<Spoiler>(),
    body: text("body").notNull(),
  },
  (table) => [
    // Holds all that decides who sees a comment, so that threads are counted without their rows.
    index("comments_by_title").on(table.titleId, table.sequence, table.visibility, table.memberId),
    index("comments_by_member").on(table.memberId),
  ],
);

/** Of a comment or of a list. */
export const reports = sqliteTable(
  "reports",
  {
    memberId: ownerColumn(),
    commentId: text("comment_id").references(() => comments.id, { onDelete: "cascade" }),
    listId: listReference(),
    reason: text("reason", { enum: REPORT_REASONS }).notNull(),
    /** A moderator has restored the item since. Kept, so that the member cannot report it again. */
    dismissed: integer("dismissed", { mode: "boolean" }).notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    unique("reports_of_comment").on(table.commentId, table.memberId),
    unique("reports_of_list").on(table.listId, table.memberId),
    index("reports_by_member").on(table.memberId),
  ],
);

export const blocks = sqliteTable(
  "blocks",
  { memberId: ownerColumn(), blockedId: memberReference("blocked_id"), createdAt: createdAt() },
  (table) => [
    primaryKey({ columns: [table.memberId, table.blockedId] }),
    index("blocks_by_blocked").on(table.blockedId),
  ],
);

/** Only of members who have opted in to the leaderboard. */
export const scores = sqliteTable(
  "scores",
  { memberId: ownerColumn().primaryKey(), score: integer("score").notNull() },
  (table) => [index("scores_by_score").on(table.score)],
);
