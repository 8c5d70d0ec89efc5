import { kindOf } from "./sources";

const IMDB_MOST_VOTES = 4_000_000;

const tenths = (value: number) => Math.round(Math.min(100, Math.max(0, value)) * 10) / 10;

/** 0-100 for a source whose unit is known. A file's unit is not: see `scaleByStanding`. */
export function scalePopularity(source: string, raw: number | undefined): number | undefined {
  if (raw === undefined) return undefined;
  switch (kindOf(source)) {
    case "starter":
      return tenths(raw);
    case "imdb":
      // Every tenfold of votes is worth the same, from ten votes up.
      return tenths((100 * Math.log1p(raw / 10)) / Math.log1p(IMDB_MOST_VOTES / 10));
    case "tvmaze":
      // A weight is a percentile among all shows, so only its last few points mean well known.
      return tenths(30 * (raw / 100) + 50 * (raw / 100) ** 12);
    default:
      return undefined;
  }
}

/**
 * 0-100 for each distinct value of an unknown unit, given how many titles have it, highest first.
 * Half is the value's logarithm, which suits counts; half is its rank, which spreads out percentiles.
 */
export function scaleByStanding(values: readonly { raw: number; titles: number }[]) {
  const total = values.reduce((sum, { titles }) => sum + titles, 0);
  const top = Math.log1p(values[0]?.raw ?? 0) || 1;
  let above = 0;
  return values.map(({ raw, titles }) => {
    const rank = (above + titles / 2) / total;
    above += titles;
    return { raw, popularity: tenths(50 * (Math.log1p(raw) / top) + 50 * (1 - rank ** 0.35)) };
  });
}
