import type { Candidate } from "@tracker/contract/candidates";
import { foldText } from "@tracker/contract/fold";
import type { TitleType } from "@tracker/contract/titles";

import type { Steps } from "../slices";
import { peopleOf, termsOf } from "./mentions";
import { countIn, type Space, type Vector, weigh } from "./space";
import {
  addWordTone,
  associate,
  countGenres,
  emptyTone,
  type GenreTable,
  labelledTone,
  type Tone,
} from "./tone";

/** People score shows higher, since only those who stayed with one rate it. */
const AVERAGE_SCORE = { movie: 6.8, show: 7.6 };
/** Makes the first few ranks of popularity nearly equal. */
const RANK_OFFSET = 20;

export interface Entry {
  title: Candidate;
  position: number;
  /** False for a title held only to learn from, such as a viewer's private one. */
  offered: boolean;
  terms: Vector;
  people: Vector;
  /** Titles with the same genres share this list, so what follows from it is worked out once. */
  genres: string[];
  genreAxes: number[];
  tone: Tone;
  /** The log of its share of attention, from 0 for the most popular of its type downward. */
  fame: number;
  /** Its score above or below the average; 0 when unknown. */
  merit: number;
}

export interface CandidateIndex {
  entries: Entry[];
  byId: Map<string, Entry>;
  terms: Space;
  people: Space;
  genres: GenreTable;
  genreLists: Map<string, string[]>;
  genreTotals: Tone;
  /** How much attention the titles of each year get. */
  attentionByYear: Record<TitleType, Map<number, number>>;
}

export const createIndex = (): CandidateIndex => ({
  entries: [],
  byId: new Map(),
  terms: new Map(),
  people: new Map(),
  genres: { axes: new Map(), counts: emptyTone() },
  genreLists: new Map(),
  genreTotals: emptyTone(),
  attentionByYear: { movie: new Map(), show: new Map() },
});

/** A function of titles that depends on their genres alone, and so runs once for each set of them. */
export function byGenres<Result>(compute: (genres: string[]) => Result) {
  const results = new Map<string[], Result>();
  return ({ genres }: Entry): Result => {
    let result = results.get(genres);
    if (result === undefined) results.set(genres, (result = compute(genres)));
    return result;
  };
}

const fameOf = (title: Candidate) => -Math.log(1 + title.rank / RANK_OFFSET);

function count(index: CandidateIndex, title: Candidate, position: number, offered: boolean): Entry {
  const fame = fameOf(title);
  const attention = index.attentionByYear[title.type];
  attention.set(title.year, (attention.get(title.year) ?? 0) + Math.exp(fame));
  const genreKey = title.genres.join();
  if (!index.genreLists.has(genreKey)) index.genreLists.set(genreKey, title.genres);
  return {
    title,
    position,
    offered,
    terms: countIn(index.terms, termsOf(title)),
    people: countIn(index.people, peopleOf(title, foldText)),
    genres: index.genreLists.get(genreKey)!,
    genreAxes: countGenres(index.genres, title.genres),
    tone: index.genreTotals,
    fame,
    merit: title.score === undefined ? 0 : title.score - AVERAGE_SCORE[title.type],
  };
}

/**
 * Adds the titles that the index lacks. Earlier ones keep their weights, so adding a few is cheap.
 * Two additions to one index must not interleave.
 */
export function* addTitles(index: CandidateIndex, titles: Candidate[], offered = true): Steps {
  const added = new Map<string, Entry>();
  for (const title of titles) {
    const held = index.byId.get(title.id);
    if (held && offered && !held.offered) Object.assign(held, { offered, fame: fameOf(title) });
    if (held || added.has(title.id)) continue;
    added.set(title.id, count(index, title, index.entries.length + added.size, offered));
    yield;
  }

  const total = index.entries.length + added.size;
  for (const entry of added.values()) {
    weigh(entry.terms, entry.position, total);
    weigh(entry.people, entry.position, total);
    entry.tone = labelledTone(index.genres, entry.genreAxes, total);
    associate(entry.terms, entry.genreAxes, entry.tone, index.genreTotals);
    yield;
  }
  for (const entry of added.values()) {
    addWordTone(entry.tone, entry.terms, index.genreTotals, total);
    index.entries.push(entry);
    index.byId.set(entry.title.id, entry);
    yield;
  }
}
