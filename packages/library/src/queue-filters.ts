import type { TitleType } from "@tracker/contract/titles";

import type { TitleView } from "./title-view";

export const TIME_LIMITS = [30, 60, 120] as const;

/** Within `providers` or `genres` any one will do; the filters themselves all apply. */
export interface QueueFilters {
  type?: TitleType;
  providers: string[];
  genres: string[];
  /** The time available, which the next episode or the movie must fit. */
  minutes?: number;
}

export const NO_FILTERS: QueueFilters = { providers: [], genres: [] };

export const isFiltered = ({ type, providers, genres, minutes }: QueueFilters) =>
  !!type || !!minutes || providers.length + genres.length > 0;

/** The length of what "Mark next watched" would mark. */
export const nextRuntime = ({ next, title }: TitleView) => next?.runtimeMin ?? title.runtimeMin;

export const providersOf = ({ title }: TitleView, region: string) =>
  title.providers?.[region] ?? [];

const hasAny = (wanted: readonly string[], values: readonly string[]) =>
  values.some((value) => wanted.includes(value));

export function filterQueue<Item extends TitleView>(
  queue: readonly Item[],
  filters: QueueFilters,
  region: string,
): readonly Item[] {
  if (!isFiltered(filters)) return queue;
  const { type, providers, genres, minutes } = filters;
  return queue.filter(
    (item) =>
      (!type || item.title.type === type) &&
      (!minutes || (!item.unreleased && (nextRuntime(item) ?? Infinity) <= minutes)) &&
      (genres.length === 0 || hasAny(genres, item.title.genres)) &&
      (providers.length === 0 || hasAny(providers, providersOf(item, region))),
  );
}

/** Each provider or genre with how many titles it has under the other filters, most first. */
export function filterChoices(
  queue: readonly TitleView[],
  filters: QueueFilters,
  region: string,
  facet: "providers" | "genres",
) {
  const counts = new Map(filters[facet].map((name) => [name, 0]));
  for (const item of filterQueue(queue, { ...filters, [facet]: [] }, region)) {
    for (const name of facet === "genres" ? item.title.genres : providersOf(item, region)) {
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  return [...counts]
    .map(([name, count]) => ({ name, count }))
    .sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));
}

/** The minutes it would take to watch all that is out. */
export function minutesLeft(queue: readonly TitleView[]): number {
  let minutes = 0;
  for (const item of queue) if (!item.unreleased) minutes += item.progress.minutesLeft;
  return minutes;
}
