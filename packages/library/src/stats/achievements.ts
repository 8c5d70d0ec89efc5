import type { TrackedTitle } from "../title-view";
import { dateOfDay } from "./calendar-days";
import { type MeasureName, MEASURES, type Step } from "./measures";
import type { Tally } from "./tally";

const GOALS = [
  { key: "openingNight", measure: "movies", goal: 1 },
  { key: "regular", measure: "movies", goal: 25 },
  { key: "cinephile", measure: "movies", goal: 100 },
  { key: "archivist", measure: "movies", goal: 500 },
  { key: "pilot", measure: "episodes", goal: 1 },
  { key: "syndicated", measure: "episodes", goal: 100 },
  { key: "longRunner", measure: "episodes", goal: 1000 },
  { key: "roundTheClock", measure: "hours", goal: 24 },
  { key: "devoted", measure: "hours", goal: 1000 },
  { key: "finale", measure: "finishedShows", goal: 1 },
  { key: "completionist", measure: "finishedShows", goal: 10 },
  { key: "doubleFeature", measure: "moviesInADay", goal: 2 },
  { key: "oneMore", measure: "episodesInADay", goal: 6 },
  { key: "dailyHabit", measure: "streak", goal: 7 },
  { key: "omnivore", measure: "genres", goal: 10 },
  { key: "timeTraveler", measure: "decades", goal: 6 },
  { key: "encore", measure: "rewatches", goal: 1 },
  { key: "comfortShow", measure: "seriesRewatches", goal: 1 },
  { key: "firstVerdict", measure: "ratings", goal: 1 },
  { key: "critic", measure: "ratings", goal: 50 },
] as const;

export const ACHIEVEMENT_COUNT = GOALS.length;
export type AchievementKey = (typeof GOALS)[number]["key"];

export interface Achievement {
  key: AchievementKey;
  measure: MeasureName;
  goal: number;
  /** At most `goal`. */
  progress: number;
  unlocked: boolean;
  /** The viewer's date on which the goal was met. Absent when undated watches met it. */
  unlockedOn?: string;
}

/** Derived like every statistic, so an import earns its old dates and a removal takes one back. */
export function achievementsOf(tally: Tally, library: readonly TrackedTitle[]): Achievement[] {
  const courses: Partial<Record<MeasureName, Step[]>> = {};
  return GOALS.map(({ key, measure, goal }) => {
    const steps = (courses[measure] ??= MEASURES[measure](tally, library));
    const reached = steps.find(({ value }) => value >= goal);
    return {
      key,
      measure,
      goal,
      progress: reached ? goal : steps.reduce((best, { value }) => Math.max(best, value), 0),
      unlocked: !!reached,
      unlockedOn: reached?.day == null ? undefined : dateOfDay(reached.day),
    };
  });
}
