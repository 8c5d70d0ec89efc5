import type { CandidateIndex } from "../candidates/candidate-index";
import { emptyTone, normalise, toneCosine } from "../candidates/tone";
import { markedGenres } from "./kinship";
import { likedSignal } from "./liked-signal";
import { grounds, type Signal } from "./signal";
import { type Known, weightOf } from "./taste";

const WEIGHT = { fame: 0.8, merit: 0.4, genres: 1.6, years: 1.2, type: 1.3 };
const ACCLAIMED_SCORE = 7.8;
const POPULAR_RANK = 300;
/** So many titles' worth of everybody's habits are mixed into a viewer's, lest one watch decide. */
const DOUBT = { years: 8, type: 1 };
const YEAR_REACH = 15;
const NEARNESS = Array.from({ length: YEAR_REACH + 1 }, (_, gap) => Math.exp(-gap / 3));
const RARE_YEAR = 0.003;
const FAVORITE_GENRES = 3;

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

/** The share of the weight that lies around any year. */
function smoothed(byYear: Map<number, number>) {
  let all = 0;
  byYear.forEach((weight) => (all += weight));
  return (year: number) => {
    let near = 0;
    for (let gap = -YEAR_REACH; gap <= YEAR_REACH; gap++) {
      near += (byYear.get(year + gap) ?? 0) * NEARNESS[Math.abs(gap)]!;
    }
    return near / (all || 1) + RARE_YEAR;
  };
}

/** How much more than everybody the viewer watches a title's era and its type. */
function habitSignal(index: CandidateIndex, known: Known[]): Signal {
  const watchedByYear = new Map<number, number>();
  const watchedByType = { movie: 0, show: 0 };
  for (const { entry, recency } of known) {
    watchedByYear.set(entry.title.year, (watchedByYear.get(entry.title.year) ?? 0) + recency);
    watchedByType[entry.title.type]++;
  }
  const { movie, show } = index.attentionByYear;
  const [own, movies, shows] = [smoothed(watchedByYear), smoothed(movie), smoothed(show)];
  // A catalog's shows are newer than its movies, so "everybody" watches the viewer's mix of the two.
  const everybody = (year: number) =>
    (watchedByType.movie * movies(year) + watchedByType.show * shows(year)) / known.length;
  const trust = known.length / (known.length + DOUBT.years);
  const lifts = new Map<number, number>();
  for (const year of new Set([...movie.keys(), ...show.keys()])) {
    const lift = own(year) / everybody(year);
    lifts.set(year, WEIGHT.years * Math.log(trust * lift + 1 - trust));
  }
  const typeScore = (watched: number) =>
    WEIGHT.type * Math.log((watched + DOUBT.type) / (known.length + DOUBT.type));
  const byType = { movie: typeScore(watchedByType.movie), show: typeScore(watchedByType.show) };
  return { score: ({ title }) => lifts.get(title.year)! + byType[title.type], explain: () => [] };
}

export function tasteSignals(index: CandidateIndex, known: Known[], closed: Uint8Array): Signal[] {
  if (known.length === 0) return [];
  return [genreSignal(index, known), likedSignal(index, known, closed), habitSignal(index, known)];
}
