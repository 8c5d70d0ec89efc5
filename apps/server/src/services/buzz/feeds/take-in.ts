import { createHash } from "node:crypto";

import { saveStories, shownStories, storiesOfFeed, type StoryRow } from "@tracker/db/members/news";

import type { Context } from "../../../context";
import { linkStory } from "../links/link-story";
import { pageKey } from "./addresses";
import type { FeedStory } from "./read-feed";
import { repeatFinder } from "./repeats";

const STORIES_PER_FEED = 300;

const storyId = (feed: string, url: string) =>
  createHash("sha256")
    .update(`${feed} ${pageKey(url)}`)
    .digest("hex")
    .slice(0, 16);

/** Stores a feed's new and changed stories, linked to the catalog. Gives their number. */
export async function takeInStories(context: Context, feed: string, stories: FeedStory[]) {
  const now = context.clock();
  const held = new Map(storiesOfFeed(context.members, feed).map((row) => [row.id, row]));
  const newest = stories
    .map((story) => {
      const id = storyId(feed, story.url);
      // A story with no date, or one in the future, is as old as our first sight of it.
      const publishedAt = held.get(id)?.publishedAt ?? Math.min(story.publishedAt ?? now, now);
      return { ...story, id, feed, publishedAt };
    })
    .sort((a, b) => b.publishedAt - a.publishedAt)
    .slice(0, STORIES_PER_FEED);

  const changed: Omit<StoryRow, "repeats">[] = [];
  for (const [id, [story]] of Map.groupBy(newest, (each) => each.id)) {
    const before = held.get(id);
    if (!story || (before?.wording === story.wording && before.imageUrl === story.imageUrl))
      continue;
    changed.push({ ...story, ...linkStory(context.catalog, story) });
    await new Promise(setImmediate);
  }
  if (changed.length === 0) return 0;

  const findRepeat = repeatFinder(shownStories(context.members));
  const rows = changed.map((story) => {
    const before = held.get(story.id);
    return { ...story, repeats: before ? before.repeats : findRepeat(story) };
  });
  saveStories(context.members, feed, rows, STORIES_PER_FEED);
  return rows.length;
}
