import type { Story } from "@tracker/contract/news";

import { spread } from "./spread";

export interface Interests {
  titleIds: ReadonlySet<string>;
  personIds: ReadonlySet<string>;
}

/** Whether a story is about a title that the viewer tracks or a person whom they follow. */
export const concerns = (story: Story, { titleIds, personIds }: Interests) =>
  story.titles.some(({ id }) => titleIds.has(id)) ||
  story.people.some(({ id }) => personIds.has(id));

/**
 * Of stories that come newest first: the unread ones that concern the viewer, the other unread ones
 * with no source taking over, then those already read.
 */
export function rankStories(stories: Story[], interests: Interests, read: ReadonlySet<string>) {
  const unread = stories.filter(({ id }) => !read.has(id));
  const general = unread.filter((story) => !concerns(story, interests));
  return [
    ...unread.filter((story) => concerns(story, interests)),
    ...spread(general, ({ source }) => source, 2),
    ...stories.filter(({ id }) => read.has(id)),
  ];
}
