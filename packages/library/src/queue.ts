import { foldName } from "@tracker/contract/fold";

import { releaseDay } from "./aired";
import type { TitleView, TrackedTitle } from "./title-view";

export const QUEUE_SORT_KEYS = ["recent", "airDate", "title", "added"] as const;

export interface QueueSort {
  by: (typeof QUEUE_SORT_KEYS)[number];
  descending: boolean;
}

export const DEFAULT_SORT: QueueSort = { by: "recent", descending: true };
export const UP_NEXT_LENGTH = 10;

/** Planned movies, and shows with an episode to watch: under way, or in a followed rewatch. */
export function isQueued({ title, status, next }: TitleView): boolean {
  if (title.type === "movie") return status === "planned";
  return !!next && (status === "watching" || status === "completed");
}

function sortValue(item: TrackedTitle, by: QueueSort["by"]): string | number {
  if (by === "recent") return item.activeAt;
  if (by === "added") return item.addedAt;
  if (by === "title") return foldName(item.title.name);
  return item.next?.airsAt ?? item.next?.airDate ?? releaseDay(item.title);
}

interface Ranked {
  item: TrackedTitle;
  value: string | number;
}

const ranked = (item: TrackedTitle, { by }: QueueSort): Ranked => ({
  item,
  value: item.unreleased ? releaseDay(item.title) : sortValue(item, by),
});

/** Unreleased movies come last whatever the sort, soonest first. */
function compare(a: Ranked, b: Ranked, { descending }: QueueSort): number {
  if (a.item.unreleased !== b.item.unreleased) return a.item.unreleased ? 1 : -1;
  if (a.value !== b.value) return a.value < b.value === (descending && !a.item.unreleased) ? 1 : -1;
  return a.item.id < b.item.id ? -1 : Number(a.item.id > b.item.id);
}

export function buildQueue(titles: readonly TrackedTitle[], sort: QueueSort): TrackedTitle[] {
  return titles
    .filter(isQueued)
    .map((item) => ranked(item, sort))
    .sort((a, b) => compare(a, b, sort))
    .map(({ item }) => item);
}

/** Where a title stands, or would stand, in a sorted queue. */
export function placeIn(
  queue: readonly TrackedTitle[],
  item: TrackedTitle,
  sort: QueueSort,
): number {
  const sought = ranked(item, sort);
  let [low, high] = [0, queue.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(ranked(queue[middle]!, sort), sought, sort) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
