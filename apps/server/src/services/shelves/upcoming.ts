import type { ShelfTitle } from "@tracker/contract/shelves";
import { isFirstSeason, seasonOpenings } from "@tracker/db/catalog/airings";
import { unreleasedTitles } from "@tracker/db/catalog/rankings";
import { addDays } from "@tracker/library/aired";

import { daily } from "../daily";

const CANDIDATES = 400;

/** A bare year sorts after that year's dates. */
const sortKey = ({ arrival }: ShelfTitle) => (arrival?.date ?? "").padEnd(10, "~");

export const soonestFirst = (titles: ShelfTitle[]) =>
  titles.toSorted((a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b)));

/** New titles and new seasons, the most awaited first. */
export const awaitedTitles = daily((catalog, today): ShelfTitle[] => {
  const releases = unreleasedTitles(catalog, today, CANDIDATES).map((title) => ({
    ...title,
    arrival: { date: title.releaseDate ?? String(title.year) },
  }));
  const listed = new Set(releases.map(({ id }) => id));
  const seasons = seasonOpenings(catalog, { from: today, to: addDays(today, 365) })
    .filter(({ title }) => !listed.has(title.id))
    .map((airing) => ({
      ...airing.title,
      arrival: { date: airing.date, season: isFirstSeason(airing) ? undefined : airing.season },
    }));
  return [...releases, ...seasons].sort((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0));
});
