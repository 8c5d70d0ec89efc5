import { type AnySQLiteColumn, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { LinkedPerson } from "@tracker/contract/news";

/** Stories read from the operator's feeds. */
export const stories = sqliteTable(
  "stories",
  {
    id: text("id").primaryKey(),
    /** The entry of NEWS_FEEDS that gave it. */
    feed: text("feed").notNull(),
    source: text("source").notNull(),
    title: text("title").notNull(),
    summary: text("summary").notNull(),
    url: text("url").notNull(),
    imageUrl: text("image_url"),
    publishedAt: integer("published_at").notNull(),
    /** The headline and opening lines with their italics marked, which links are found in. */
    wording: text("wording").notNull(),
    /** The story that it repeats. It takes that one's place if that one goes. */
    repeats: text("repeats").references((): AnySQLiteColumn => stories.id, {
      onDelete: "set null",
    }),
    titleIds: text("title_ids", { mode: "json" }).$type<string[]>().notNull(),
    people: text("people", { mode: "json" }).$type<LinkedPerson[]>().notNull(),
    /** The catalog version that the links were found in. */
    linkedAt: integer("linked_at").notNull(),
  },
  (t) => [
    index("stories_by_time").on(t.publishedAt, t.id),
    index("stories_by_feed").on(t.feed, t.publishedAt),
    index("stories_by_repeats").on(t.repeats),
  ],
);
