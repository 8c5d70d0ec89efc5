import type { Episode } from "@tracker/contract/titles";

import { airDay, dueDate, isFullDate } from "./aired";
import type { TrackedTitle } from "./title-view";

/** What one title brings on one day: a movie, or one or more episodes. */
export interface Arrival {
  /** `YYYY-MM-DD` on the viewer's calendar, or `YYYY` when no more is known. */
  day: string;
  item: TrackedTitle;
  episodes: Episode[];
}

/** A bare year comes after that year's dates. */
const dayOrder = (day: string) => (isFullDate(day) ? day : `${day}-99`);
const timeOrder = ({ episodes }: Arrival) => Date.parse(episodes[0]?.airsAt ?? "") || 0;
const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

function arrivalsOf(item: TrackedTitle): Arrival[] {
  const { title, upcoming } = item;
  if (title.type === "movie")
    return [{ day: title.releaseDate ?? String(title.year), item, episodes: [] }];
  const byDay = new Map<string, Episode[]>();
  for (const episode of upcoming) {
    const day = airDay(episode);
    if (day) byDay.set(day, [...(byDay.get(day) ?? []), episode]);
  }
  return [...byDay].map(([day, episodes]) => ({ day, item, episodes }));
}

/** The dated episodes and releases still to come of titles that were not dropped, soonest first. */
export function comingUp(titles: readonly TrackedTitle[]): Arrival[] {
  return titles
    .filter((item) =>
      item.unreleased
        ? item.status === "planned"
        : item.upcoming.length > 0 && item.status !== "dropped",
    )
    .flatMap(arrivalsOf)
    .sort(
      (a, b) =>
        compareText(dayOrder(a.day), dayOrder(b.day)) ||
        timeOrder(a) - timeOrder(b) ||
        compareText(a.item.title.name, b.item.title.name),
    );
}

export const arrivingBefore = (arrivals: readonly Arrival[], date: string) =>
  arrivals.filter(({ day }) => dueDate(day) < date);
