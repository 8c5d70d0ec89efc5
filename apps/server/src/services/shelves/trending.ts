import { type TitleSummary, titleTypeSchema } from "@tracker/contract/titles";
import { latestAirings } from "@tracker/db/catalog/airings";
import { popularOfYear, popularTitles } from "@tracker/db/catalog/rankings";
import { addDays } from "@tracker/library/aired";
import { spread } from "@tracker/recommend/home/spread";

import type { Context } from "../../context";
import { daily, kept } from "../daily";
import { DAY_MS, dayAt, yearOf } from "../days";
import { recentlyWatched } from "./recently-watched";

const RERANK_MS = 60_000;
const CANDIDATES_PER_LIST = 200;
const FRESHNESS_HALF_LIFE_DAYS = 365;
/** The share of its popularity that a title keeps however old it is. */
const LASTING_SHARE = 0.45;

/** From 0 to 1: popularity, worn down by the time since the release or the latest episode. */
function standing(title: TitleSummary, today: string, lastAired?: string): number {
  const date = lastAired ?? title.releaseDate ?? `${title.year}-07-01`;
  const age = Math.max(0, Date.parse(today) - Date.parse(date)) / DAY_MS;
  const freshness = 0.5 ** (age / FRESHNESS_HALF_LIFE_DAYS);
  return ((title.popularity ?? 0) / 100) * (LASTING_SHARE + (1 - LASTING_SHARE) * freshness);
}

/** A title known only to be of this year may be months away, unless people have scored it. */
const isOut = ({ releaseDate, year, score }: TitleSummary, today: string) =>
  releaseDate ? releaseDate <= today : year < yearOf(today) || score !== undefined;

const candidates = daily((catalog, today) => {
  const year = yearOf(today);
  const airing = latestAirings(catalog, { from: addDays(today, -30), to: today });
  const lastAired = new Map(airing.map(({ title, date }) => [title.id, date]));
  const titles = [
    ...airing.map(({ title }) => title),
    ...titleTypeSchema.options.flatMap((type) =>
      popularTitles(catalog, { type, today, limit: CANDIDATES_PER_LIST }),
    ),
    ...[year, year - 1, year - 2].flatMap((each) =>
      popularOfYear(catalog, each, CANDIDATES_PER_LIST),
    ),
  ].filter((title) => lastAired.has(title.id) || isOut(title, today));
  return new Map(
    titles.map((title) => [
      title.id,
      { title, score: standing(title, today, lastAired.get(title.id)) },
    ]),
  );
});

/** Movies and shows together, with never more than two of a type in a row. */
function rank(context: Context): TitleSummary[] {
  const today = dayAt(context.clock());
  const scored = new Map(candidates(context));
  for (const { title, watchers } of recentlyWatched(context)) {
    const score = scored.get(title.id)?.score ?? standing(title, today);
    // Five watchers today outweigh any popularity, and a crowd always outweighs five.
    scored.set(title.id, { title, score: score + Math.log10(1 + 2 * watchers) });
  }
  const ranked = [...scored.values()].sort((a, b) => b.score - a.score).map(({ title }) => title);
  return spread(ranked, ({ type }) => type, 2);
}

/** Members' watches move the ranking all day, so it is kept for a minute only. */
export const trendingTitles = kept(rank, (time) => Math.floor(time / RERANK_MS));
