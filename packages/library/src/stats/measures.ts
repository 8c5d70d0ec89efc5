import type { TitleSummary } from "@tracker/contract/titles";

import { stampTime } from "../stamp";
import type { TrackedTitle } from "../title-view";
import { compareTimes, seriesRewatches } from "../watches";
import { dayNumber, runLengths } from "./calendar-days";
import type { Sums, Tally } from "./tally";
import { decadesOf } from "./viewing-dna";

/** What a figure stood at on a day, or through undated watches when `day` is `null`. */
export interface Step {
  day: number | null;
  value: number;
}

/** A figure's course over time, undated steps first. */
type Measure = (tally: Tally, library: readonly TrackedTitle[]) => Step[];

const runningSum =
  (key: keyof Sums, unit = 1): Measure =>
  ({ undated, days }) => {
    let sum = 0;
    return [{ ...undated, day: null }, ...days].map((sums) => ({
      day: sums.day,
      value: Math.floor((sum += sums[key]) / unit),
    }));
  };

const inOneDay =
  (key: keyof Sums): Measure =>
  ({ days }) =>
    days.map((sums) => ({ day: sums.day, value: sums[key] }));

const countUp = (times: (number | null)[]): Step[] =>
  times
    .sort(compareTimes)
    .map((at, index) => ({ day: at === null ? null : dayNumber(at), value: index + 1 }));

const variety =
  (kindsOf: (title: TitleSummary) => (string | number)[]): Measure =>
  ({ titles }) => {
    const firsts = new Map<string | number, number | null>();
    for (const { view, firstAt } of titles)
      for (const kind of kindsOf(view.title)) {
        const known = firsts.get(kind);
        if (known === undefined || compareTimes(firstAt, known) < 0) firsts.set(kind, firstAt);
      }
    return countUp([...firsts.values()]);
  };

/** A show that is only caught up on would lose its place here with the next episode. */
const isFinishedShow = ({ title, status, caughtUp }: TrackedTitle) =>
  title.type === "show" && status === "completed" && !caughtUp;

function finishedAt({ watches }: TrackedTitle) {
  let latest: number | null = null;
  for (const { at, isRewatch } of watches)
    if (!isRewatch && compareTimes(at, latest) > 0) latest = at;
  return latest;
}

export const MEASURES = {
  movies: runningSum("movies"),
  episodes: runningSum("episodes"),
  hours: runningSum("minutes", 60),
  rewatches: runningSum("rewatches"),
  moviesInADay: inOneDay("movies"),
  episodesInADay: inOneDay("episodes"),
  genres: variety((title) => title.genres),
  decades: variety(decadesOf),
  streak: ({ days }) => runLengths(days).map((value, index) => ({ day: days[index]!.day, value })),
  finishedShows: (_, library) => countUp(library.filter(isFinishedShow).map(finishedAt)),
  seriesRewatches: (_, library) =>
    countUp(
      library
        .filter((view) => view.seriesRewatchCount > 0)
        .flatMap((view) => seriesRewatches(view.record).map(({ at }) => at)),
    ),
  ratings: (_, library) =>
    countUp(
      library.flatMap(({ record: { fields } }) =>
        fields.rating?.[1] ? [stampTime(fields.rating[0])] : [],
      ),
    ),
} satisfies Record<string, Measure>;

export type MeasureName = keyof typeof MEASURES;
