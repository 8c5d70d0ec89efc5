import type { TrackedTitle } from "../title-view";
import { achievementsOf } from "./achievements";
import { utcDateOf } from "./calendar-days";
import type { ScoreCounts } from "./score";
import { tallyWatches } from "./tally";
import { viewingDna } from "./viewing-dna";

export function statsOf(library: readonly TrackedTitle[]) {
  const tally = tallyWatches(library);
  const achievements = achievementsOf(tally, library);
  const scoreCounts: ScoreCounts = {
    movies: tally.totals.movies,
    episodes: tally.totals.episodes,
    ratings: library.filter((view) => view.rating).length,
    achievements: achievements.filter(({ unlocked }) => unlocked).length,
  };
  return {
    totals: tally.totals,
    untimed: tally.untimed,
    undated: tally.undated.watches,
    dna: viewingDna(tally),
    achievements,
    scoreCounts,
    /** The years that have a recap, newest first. */
    years: [...new Set(tally.days.map(({ day }) => utcDateOf(day).getUTCFullYear()))].reverse(),
  };
}

export type Stats = ReturnType<typeof statsOf>;
