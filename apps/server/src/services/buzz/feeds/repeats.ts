import { foldText } from "@tracker/contract/fold";

import { DAY_MS } from "../../days";
import { pageKey } from "./addresses";

const SAME_NEWS_WITHIN_MS = 3 * DAY_MS;
/** Labels and small words, which editors add to and drop from a wire headline. */
const FILLER = new Set("a an the of to in on at for and is as exclusive report video".split(" "));

interface Headline {
  id: string;
  feed: string;
  title: string;
  url: string;
  publishedAt: number;
}

/** One changed word can be another story ("renewed", "canceled"), so all that matter must agree. */
const headlineKey = (title: string) =>
  foldText(title)
    .split(" ")
    .filter((word) => !FILLER.has(word))
    .join(" ");

/**
 * Gives a function that says which story a new one repeats: the same page, or the same headline
 * from another feed within three days. A story that repeats none is remembered in its turn.
 */
export function repeatFinder(shown: Headline[]) {
  const byPage = new Map(shown.map((story) => [pageKey(story.url), story]));
  const byHeadline = Map.groupBy(shown, ({ title }) => headlineKey(title));

  return (story: Headline): string | null => {
    const [page, headline] = [pageKey(story.url), headlineKey(story.title)];
    const namesakes = byHeadline.get(headline) ?? [];
    const original =
      byPage.get(page) ??
      namesakes.find(
        ({ feed, publishedAt }) =>
          feed !== story.feed && Math.abs(publishedAt - story.publishedAt) <= SAME_NEWS_WITHIN_MS,
      );
    if (original) return original.id;
    byPage.set(page, story);
    byHeadline.set(headline, [...namesakes, story]);
    return null;
  };
}
