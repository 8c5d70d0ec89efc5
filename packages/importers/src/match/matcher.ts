import { MAX_MATCH_NAME_LENGTH, type Match, type MatchQuery } from "@tracker/contract/matching";

import type { HistoryTitle } from "../history";
import type { Pause } from "../pause";

/** Small enough that an answer full of long shows is read without holding up a tap. */
const BATCH_WEIGHT = 400;
const SHOW_WEIGHT = 10;
const CALLS_AT_ONCE = 3;

/** Asks the catalog: over HTTP in the app, straight from the database on the command line. */
export type Matcher = (queries: MatchQuery[]) => Promise<(Match | null)[]>;
export type CatalogTitle = Match["title"];

export interface MatchOptions {
  matcher: Matcher;
  pause: Pause;
  onProgress?: (share: number) => void;
}

export async function matchAll(queries: MatchQuery[], options: MatchOptions) {
  const batches: MatchQuery[][] = [];
  let weight = Infinity;
  for (const query of queries) {
    if (weight >= BATCH_WEIGHT) {
      batches.push([]);
      weight = 0;
    }
    weight += query.type === "show" ? SHOW_WEIGHT : 1;
    batches.at(-1)?.push(query);
  }

  const answers: (Match | null)[][] = [];
  const waiting = batches.entries();
  let done = 0;
  async function work() {
    for (const [index, batch] of waiting) {
      answers[index] = await options.matcher(batch);
      options.onProgress?.(++done / batches.length);
      await options.pause();
    }
  }
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));
  return answers.flat();
}

export const queryNames = (...names: (string | undefined)[]) =>
  [...new Set(names)].flatMap((name) => name?.slice(0, MAX_MATCH_NAME_LENGTH) ?? []);

export function firstPlay({ plays, episodes }: Pick<HistoryTitle, "plays" | "episodes">) {
  let first: number | undefined;
  for (const item of [{ plays }, ...episodes]) {
    for (const at of item.plays) if (at !== null && at < (first ?? Infinity)) first = at;
  }
  return first;
}

export function queryOf(title: HistoryTitle): MatchQuery {
  const { type, ids: externalIds, year } = title;
  const first = year ? undefined : firstPlay(title);
  const latestYear = first === undefined ? undefined : new Date(first).getFullYear();
  return { type, externalIds, names: queryNames(title.name, title.altName), year, latestYear };
}

/** A show known by nothing but its name must also have one of the seasons that were watched. */
export function confirmed(title: HistoryTitle, match?: Match | null): CatalogTitle | undefined {
  if (match?.by !== "name" || match.title.episodes.length === 0) return match?.title;
  const seasons = new Set(match.title.episodes.map(({ season }) => season));
  const watched = title.episodes.flatMap(({ season }) => season || []);
  return watched.length === 0 || watched.some((season) => seasons.has(season))
    ? match.title
    : undefined;
}
