import type { CandidateIndex, Entry } from "../candidates/candidate-index";
import { blend, overlapWithAll } from "../candidates/space";
import { emptyTone, normalise, toneCosine } from "../candidates/tone";
import { kinship, markedGenres } from "./kinship";
import { topIndexes } from "./selection";
import { grounds, type Signal } from "./signal";
import type { Opinion } from "./taste";

/** An opinion of a title that the index holds. */
export interface Known extends Opinion {
  entry: Entry;
}

const WEIGHT = { fame: 0.8, merit: 0.4, genres: 1.6, likeness: 1, years: 1.2, type: 1.3 };
const ACCLAIMED_SCORE = 7.8;
const POPULAR_RANK = 300;
/** So many titles' worth of everybody's habits are mixed into a viewer's, lest one watch decide. */
const DOUBT = { years: 8, type: 1 };
const YEAR_SPREAD = 3;
const FAVORITE_GENRES = 3;
const PEOPLE_SHARE = 0.3;
/** Reasons point at one of the viewer's this many most telling titles. */
const MOST_CITED = 25;

const weightOf = ({ liking, recency }: Opinion) => liking * recency;

/** What anyone would be offered: the well known and the well liked. */
export const standingSignal: Signal = {
  score: ({ fame, merit }) => WEIGHT.fame * fame + WEIGHT.merit * merit,
  explain: ({ title: { score = 0, rank } }) =>
    grounds(
      score >= ACCLAIMED_SCORE && { reason: { kind: "acclaimed", score }, strength: 1 },
      rank < POPULAR_RANK && { reason: { kind: "popular" }, strength: 0.5 },
    ),
};

/** The base rule: genres, weighted by how often and how gladly they were watched. */
function genreSignal({ genres: { axes } }: CandidateIndex, known: Known[]): Signal {
  const tone = emptyTone();
  const watched = new Map<string, number>();
  for (const opinion of known) {
    const weight = weightOf(opinion);
    for (let axis = 0; axis < axes.size; axis++) tone[axis]! += weight * opinion.entry.tone[axis]!;
    for (const genre of opinion.entry.title.genres) {
      watched.set(genre, (watched.get(genre) ?? 0) + weight);
    }
  }
  normalise(tone);
  const favorites = [...watched]
    .filter(([, weight]) => weight > 0)
    .sort((a, b) => b[1] - a[1])
    .slice(0, FAVORITE_GENRES)
    .map(([genre]) => genre);
  return {
    score: (entry) => WEIGHT.genres * toneCosine(tone, entry.tone, axes.size),
    explain(entry) {
      const genres = markedGenres(entry, favorites, axes);
      return grounds(
        genres.length > 0 && { reason: { kind: "genres", genres, yours: true }, strength: 1.05 },
      );
    },
  };
}

/** Scales values so that the best that can be offered are about 1, and takes their log. */
export function logShare(values: Float32Array, isOpen: (position: number) => boolean) {
  const best = topIndexes(
    values.map((value, position) => (value > 0 && isOpen(position) ? value : 0)),
    20,
  );
  const scale = best.reduce((sum, position) => sum + Math.abs(values[position]!), 0) / best.length;
  // Past 0 the log goes on as a line, so that what resembles a disliked title keeps falling.
  return (value: number) => {
    const share = value / (scale || 1);
    return share > 0 ? Math.log(1 + 10 * share) : Math.max(-2, 3 * share);
  };
}

/** Shared subjects and people with what the viewer liked, less those with what they did not. */
function likenessSignal(index: CandidateIndex, known: Known[], isOpen: (at: number) => boolean) {
  const overlapOf = (space: "terms" | "people") =>
    overlapWithAll(
      blend(known.map((opinion) => ({ vector: opinion.entry[space], weight: weightOf(opinion) }))),
      index.entries.length,
    );
  const people = overlapOf("people");
  const overlaps = overlapOf("terms").map((terms, at) => terms + PEOPLE_SHARE * people[at]!);
  const scaled = logShare(overlaps, isOpen);

  const cited = known
    .filter(({ liking }) => liking >= 0.7)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, MOST_CITED)
    .map(({ entry }) => entry);
  return {
    score: ({ position }) => WEIGHT.likeness * scaled(overlaps[position]!),
    explain(entry) {
      const nearest = nearestOf(cited, entry, index.genres.axes.size);
      if (!nearest) return [];
      return kinship(entry, nearest, index.genres.axes)
        .filter(({ reason }) => reason.kind !== "genres")
        .map(({ reason, strength }) => ({ reason, strength: 0.65 * strength }));
    },
  } satisfies Signal;
}

const NEAR_ENOUGH = 0.04;

/** The title that shares most with `entry`, if any shares enough to be worth naming. */
function nearestOf(titles: Entry[], entry: Entry, axes: number): Entry | undefined {
  const own = new Map(
    [entry.terms, entry.people].flatMap(({ features, weights }) =>
      features.map((feature, i) => [feature, weights[i]!] as const),
    ),
  );
  const nearness = titles.map((other) => {
    let sum = 0;
    for (const { features, weights } of [other.terms, other.people]) {
      for (let i = 0; i < features.length; i++) sum += (own.get(features[i]!) ?? 0) * weights[i]!;
    }
    return sum * toneCosine(other.tone, entry.tone, axes);
  });
  const most = Math.max(...nearness);
  return most >= NEAR_ENOUGH ? titles[nearness.indexOf(most)] : undefined;
}

/** How much more than everybody the viewer watches a title's era and its type. */
function habitSignal(index: CandidateIndex, known: Known[]): Signal {
  const watchedByYear = new Map<number, number>();
  const watchedByType = { movie: 0, show: 0 };
  for (const { entry, recency } of known) {
    watchedByYear.set(entry.title.year, (watchedByYear.get(entry.title.year) ?? 0) + recency);
    watchedByType[entry.title.type]++;
  }
  const densityAt = (year: number, byYear: Map<number, number>) => {
    let near = 0;
    let all = 0;
    byYear.forEach((weight, other) => {
      near += weight * Math.exp(-Math.abs(year - other) / YEAR_SPREAD);
      all += weight;
    });
    return near / all + 0.003;
  };
  const trust = known.length / (known.length + DOUBT.years);
  const lifts = new Map<number, number>();
  for (const year of index.attentionByYear.keys()) {
    const lift = densityAt(year, watchedByYear) / densityAt(year, index.attentionByYear);
    lifts.set(year, WEIGHT.years * Math.log(trust * lift + 1 - trust));
  }
  const typeScore = (watched: number) =>
    WEIGHT.type * Math.log((watched + DOUBT.type) / (known.length + DOUBT.type));
  const byType = { movie: typeScore(watchedByType.movie), show: typeScore(watchedByType.show) };
  return { score: ({ title }) => lifts.get(title.year)! + byType[title.type], explain: () => [] };
}

export function tasteSignals(
  index: CandidateIndex,
  known: Known[],
  isOpen: (position: number) => boolean,
): Signal[] {
  if (known.length === 0) return [];
  return [
    genreSignal(index, known),
    likenessSignal(index, known, isOpen),
    habitSignal(index, known),
  ];
}
