import type { TrackedTitle } from "../title-view";
import { dayCounter } from "./calendar-days";

export interface Sums {
  minutes: number;
  /** Every viewing, rewatches included. */
  watches: number;
  rewatches: number;
  /** Distinct movies and episodes, each counted at its earliest viewing. */
  movies: number;
  episodes: number;
}

export interface DaySums extends Sums {
  /** See `dayNumber`. */
  day: number;
}

export interface TitleSums {
  view: TrackedTitle;
  minutes: number;
  watches: number;
  /** Its earliest viewing; `null` when one has no date. */
  firstAt: number | null;
}

/** Watches summed by day and by title. Every statistic is read from this. */
export interface Tally {
  totals: Sums;
  /** Days with a watch, oldest first. */
  days: DaySums[];
  undated: Sums;
  titles: TitleSums[];
  /** Watches that add no time, because no runtime is known. */
  untimed: number;
}

const noSums = (day: number): DaySums => ({
  day,
  minutes: 0,
  watches: 0,
  rewatches: 0,
  movies: 0,
  episodes: 0,
});

export const sumOf = (groups: readonly Sums[], key: keyof Sums) =>
  groups.reduce((sum, group) => sum + group[key], 0);

/** Sums the watches whose time passes `within`, in one pass over the library. */
export function tallyWatches(
  library: readonly TrackedTitle[],
  within: (at: number | null) => boolean = () => true,
): Tally {
  const byDay = new Map<number, DaySums>();
  const undated = noSums(0);
  const titles: TitleSums[] = [];
  const dayOf = dayCounter();
  let untimed = 0;

  const sumsAt = (at: number | null) => {
    if (at === null) return undated;
    const day = dayOf(at);
    let sums = byDay.get(day);
    if (!sums) byDay.set(day, (sums = noSums(day)));
    return sums;
  };

  for (const view of library) {
    const own: TitleSums = { view, minutes: 0, watches: 0, firstAt: Infinity };
    let itemCounted = false;
    for (const { at, isRewatch, episode, season } of view.watches) {
      // An item's viewings stand together, so each first watch begins another item.
      if (!isRewatch) itemCounted = false;
      if (!within(at)) continue;
      const minutes = episode?.runtimeMin ?? view.title.runtimeMin ?? 0;
      const sums = sumsAt(at);
      sums.minutes += minutes;
      sums.watches++;
      if (isRewatch) sums.rewatches++;
      if (!itemCounted && season !== undefined) sums.episodes++;
      else if (!itemCounted && view.title.type === "movie") sums.movies++;
      itemCounted = true;
      if (minutes === 0) untimed++;
      own.minutes += minutes;
      own.watches++;
      own.firstAt = at === null || own.firstAt === null ? null : Math.min(at, own.firstAt);
    }
    if (own.watches > 0) titles.push(own);
  }

  const days = [...byDay.values()].sort((a, b) => a.day - b.day);
  const all = [undated, ...days];
  const totals = {
    minutes: sumOf(all, "minutes"),
    watches: sumOf(all, "watches"),
    rewatches: sumOf(all, "rewatches"),
    movies: sumOf(all, "movies"),
    episodes: sumOf(all, "episodes"),
  };
  return { totals, days, undated, titles, untimed };
}
