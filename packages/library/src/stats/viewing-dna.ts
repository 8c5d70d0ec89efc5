import type { TitleSummary, TitleType } from "@tracker/contract/titles";

import { utcDateOf } from "./calendar-days";
import type { Tally } from "./tally";

export interface ViewingDna {
  /** Titles with a watch. A show counts once, so that a long one does not drown the rest. */
  titleCount: number;
  /** Most watched first. A title counts toward each of its genres. */
  genres: { genre: string; titles: number }[];
  /** Oldest first; only those with a title. */
  decades: { decade: number; titles: number }[];
  balance: Record<TitleType, { titles: number; minutes: number }>;
  /** Dated watches on each day of the week, Monday first. */
  weekdays: number[];
}

/** None for a title whose year is unknown. */
export const decadesOf = ({ year }: TitleSummary) => (year > 0 ? [year - (year % 10)] : []);

function countBy<Key>(tally: Tally, keysOf: (title: TitleSummary) => Key[]) {
  const counts = new Map<Key, number>();
  for (const { view } of tally.titles)
    for (const key of keysOf(view.title)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts];
}

export function viewingDna(tally: Tally): ViewingDna {
  const balance = { movie: { titles: 0, minutes: 0 }, show: { titles: 0, minutes: 0 } };
  for (const { view, minutes } of tally.titles) {
    balance[view.title.type].titles++;
    balance[view.title.type].minutes += minutes;
  }
  const weekdays = Array.from({ length: 7 }, () => 0);
  for (const { day, watches } of tally.days)
    weekdays[(utcDateOf(day).getUTCDay() + 6) % 7]! += watches;

  return {
    titleCount: tally.titles.length,
    genres: countBy(tally, (title) => title.genres)
      .map(([genre, titles]) => ({ genre, titles }))
      .sort((a, b) => b.titles - a.titles || (a.genre < b.genre ? -1 : 1)),
    decades: countBy(tally, decadesOf)
      .map(([decade, titles]) => ({ decade, titles }))
      .sort((a, b) => a.decade - b.decade),
    balance,
    weekdays,
  };
}
