import { and, desc, eq, isNull, ne, notInArray, sql } from "drizzle-orm";

import type { Db } from "../open";
import { perDatabase } from "../prepared";
import { stories } from "./schema/news";

export type StoryRow = typeof stories.$inferSelect;
export type StoryLinks = Pick<StoryRow, "titleIds" | "people" | "linkedAt">;

const given = sql.placeholder;

const pageOfStories = perDatabase((db) =>
  db
    .select()
    .from(stories)
    .where(
      and(
        sql`+${stories.repeats} is null`,
        sql`(${stories.publishedAt}, ${stories.id}) < (${given("time")}, ${given("id")})`,
        sql`(${given("title")} is null or instr(${stories.titleIds}, json_quote(${given("title")})))`,
      ),
    )
    .orderBy(desc(stories.publishedAt), desc(stories.id))
    .limit(given("limit"))
    .prepare(),
);

/** Newest first, starting below the place that `time` and `id` mark. */
export const storiesBefore = (
  db: Db,
  query: { time: number; id: string; title: string | null; limit: number },
) => pageOfStories(db).all(query);

export const storiesOfFeed = (db: Db, feed: string) =>
  db.select().from(stories).where(eq(stories.feed, feed)).all();

/** Every story that has a card of its own. */
export const shownStories = (db: Db) =>
  db
    .select({
      id: stories.id,
      feed: stories.feed,
      title: stories.title,
      url: stories.url,
      publishedAt: stories.publishedAt,
    })
    .from(stories)
    .where(isNull(stories.repeats))
    .all();

/** Adds or rewrites stories of a feed, and keeps only its newest. */
export function saveStories(db: Db, feed: string, rows: StoryRow[], keep: number) {
  db.transaction((tx) => {
    for (const row of rows)
      tx.insert(stories).values(row).onConflictDoUpdate({ target: stories.id, set: row }).run();
    const newest = tx
      .select({ id: stories.id })
      .from(stories)
      .where(eq(stories.feed, feed))
      .orderBy(desc(stories.publishedAt))
      .limit(keep);
    tx.delete(stories)
      .where(and(eq(stories.feed, feed), notInArray(stories.id, newest)))
      .run();
  });
}

export function deleteOtherFeeds(db: Db, feeds: string[]) {
  db.delete(stories).where(notInArray(stories.feed, feeds)).run();
}

export const storiesLinkedBefore = (db: Db, catalogVersion: number, limit: number) =>
  db.select().from(stories).where(ne(stories.linkedAt, catalogVersion)).limit(limit).all();

export function saveLinks(db: Db, linked: { id: string; links: StoryLinks }[]) {
  db.transaction((tx) => {
    for (const { id, links } of linked)
      tx.update(stories).set(links).where(eq(stories.id, id)).run();
  });
}
