import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export type Rating = [titleId: string, rating: number];

/** What `ratings load` read: one row for each person in a file, without the file's name for them. */
export const raters = sqliteTable(
  "raters",
  {
    /** Never reused, so the highest one tells whether anything was loaded since. */
    id: integer("id").primaryKey({ autoIncrement: true }),
    file: text("file").notNull(),
    lastRatedAt: integer("last_rated_at").notNull(),
    ratings: text("ratings", { mode: "json" }).$type<Rating[]>().notNull(),
  },
  (table) => [index("raters_by_recency").on(table.lastRatedAt)],
);
