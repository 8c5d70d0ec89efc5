export const POINTS = { movies: 10, episodes: 2, ratings: 5, achievements: 20 } as const;

export type ScorePart = keyof typeof POINTS;

/** Movies and episodes are distinct ones: a rewatch earns nothing. */
export type ScoreCounts = Record<ScorePart, number>;

export const scoreParts = (counts: ScoreCounts) =>
  (Object.keys(POINTS) as ScorePart[]).map((part) => ({
    part,
    count: counts[part],
    each: POINTS[part],
    points: counts[part] * POINTS[part],
  }));

export const scoreOf = (counts: ScoreCounts) =>
  scoreParts(counts).reduce((sum, { points }) => sum + points, 0);
