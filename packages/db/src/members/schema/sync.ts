import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { ownerColumn } from "./accounts";

/** Each member's private copy of their library. */
export const libraryRecords = sqliteTable(
  "library_records",
  {
    memberId: ownerColumn(),
    kind: text("kind").notNull(),
    id: text("id").notNull(),
    /** By the server's clock; unique and rising within an account. */
    changedAt: integer("changed_at").notNull(),
    /** Of a title: its latest watch, 0 if none of them is dated, and null if there are none. */
    lastWatchedAt: integer("last_watched_at"),
    /** The record as JSON. Last, so that the other columns are read without it. */
    body: text("body").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.kind, table.id] }),
    index("library_records_by_change").on(table.memberId, table.changedAt),
    index("library_records_by_watch")
      .on(table.lastWatchedAt, table.id)
      .where(sql`${table.lastWatchedAt} is not null`),
  ],
);

/** How far an account's library got in each run of the server. A restored backup knows less. */
export const syncCheckpoints = sqliteTable(
  "sync_checkpoints",
  {
    memberId: ownerColumn(),
    run: text("run").notNull(),
    changedAt: integer("changed_at").notNull(),
    /** The size of the whole library by then. */
    libraryBytes: integer("library_bytes").notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.run] })],
);
