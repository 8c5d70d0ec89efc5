import type { TitleType } from "@tracker/contract/titles";

import type { TrackedTitle } from "../title-view";
import { dateOfDay, runLengths, utcDateOf } from "./calendar-days";
import { type Tally, tallyWatches } from "./tally";
import { viewingDna } from "./viewing-dna";

const TOP_LENGTH = 5;

/** Shows by time spent; movies by the viewer's rating, then by viewings. */
function topTitles({ titles }: Tally, type: TitleType) {
  return titles
    .filter(({ view }) => view.title.type === type)
    .sort(
      (a, b) =>
        (type === "show" ? b.minutes - a.minutes : (b.view.rating ?? 0) - (a.view.rating ?? 0)) ||
        b.watches - a.watches ||
        (a.view.id < b.view.id ? -1 : 1),
    )
    .slice(0, TOP_LENGTH);
}

/** One year of the viewer's calendar, or `undefined` when it has no watch. */
export function recapOf(library: readonly TrackedTitle[], year: number) {
  const newYear = (of: number) => new Date(2000, 0, 1).setFullYear(of);
  const [from, until] = [newYear(year), newYear(year + 1)];
  const tally = tallyWatches(library, (at) => at !== null && at >= from && at < until);
  if (tally.days.length === 0) return undefined;

  const months = Array.from({ length: 12 }, () => 0);
  for (const { day, watches } of tally.days) months[utcDateOf(day).getUTCMonth()]! += watches;
  const busiest = tally.days.reduce((most, day) =>
    (day.minutes - most.minutes || day.watches - most.watches) > 0 ? day : most,
  );
  return {
    year,
    totals: tally.totals,
    dna: viewingDna(tally),
    /** Watches in each month, January first. */
    months,
    activeDays: tally.days.length,
    longestStreak: Math.max(...runLengths(tally.days)),
    busiestDay: dateOfDay(busiest.day),
    topShows: topTitles(tally, "show"),
    topMovies: topTitles(tally, "movie"),
  };
}

export type Recap = NonNullable<ReturnType<typeof recapOf>>;
