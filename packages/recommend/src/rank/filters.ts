import type { Wish, WishOf } from "@tracker/contract/assistant-request";
import type { Candidate } from "@tracker/contract/candidates";
import { foldText } from "@tracker/contract/fold";

import { byGenres, type CandidateIndex, type Entry } from "../candidates/candidate-index";
import { MOODS } from "../understand/moods";

/** Whether a title meets a wish, or undefined when the catalog does not say. */
type Test = (entry: Entry) => boolean | undefined;
export type Filter = (entry: Entry) => boolean;

export interface Setting {
  index: CandidateIndex;
  region: string;
  /** The evidence for a subject, by position. */
  about: (wish: WishOf<"subject">) => Float32Array;
}

const within = (value: number | undefined, { min, max }: { min?: number; max?: number }) =>
  value === undefined ? undefined : value >= (min ?? -Infinity) && value <= (max ?? Infinity);

const hasGenre = (genres: string[], anyOf: string[]) =>
  genres.some((genre) => anyOf.includes(genre));

/** Finds the credit that a wish for a person asks for. */
export function creditFinder({ anyOf, role }: WishOf<"person">) {
  const names = anyOf.map(foldText);
  // A show has creators where a movie has a director and writers.
  const plays = (held: string) => !role || held === role || (role !== "cast" && held === "creator");
  return ({ people }: Candidate) =>
    people.find((credit) => plays(credit.role) && names.includes(foldText(credit.name)));
}

/** Finds the provider that a wish asks for, among a title's in the region. */
export function providerFinder({ anyOf }: WishOf<"provider">, region: string) {
  const names = anyOf.map((name) => ` ${foldText(name)} `);
  const verdicts = new Map<string, boolean>();
  const isAsked = (provider: string) => {
    if (!verdicts.has(provider)) {
      const folded = ` ${foldText(provider)} `;
      verdicts.set(
        provider,
        names.some((name) => folded.includes(name)),
      );
    }
    return verdicts.get(provider);
  };
  return ({ providers }: Candidate) => providers?.[region]?.find(isAsked);
}

function personTest(wish: WishOf<"person">, index: CandidateIndex): Test {
  const credited = new Set(
    wish.anyOf.flatMap((name) => index.people.get(foldText(name))?.positions ?? []),
  );
  const creditIn = creditFinder(wish);
  return ({ title, position }) =>
    title.people.length === 0 ? undefined : credited.has(position) && Boolean(creditIn(title));
}

function testOf(wish: Wish, { index, region, about }: Setting): Test | undefined {
  switch (wish.kind) {
    case "type":
      return ({ title }) => title.type === wish.type;
    case "genre":
      return byGenres((genres) => (genres.length === 0 ? undefined : hasGenre(genres, wish.anyOf)));
    case "years":
      return ({ title }) => within(title.year, wish);
    case "runtime":
      return ({ title }) => within(title.runtimeMin || undefined, wish);
    case "score":
      return ({ title }) => within(title.score, wish);
    case "ended":
      return ({ title }) => title.type === "show" && Boolean(title.ended) === wish.ended;
    case "person":
      return personTest(wish, index);
    case "provider": {
      const providerOf = providerFinder(wish, region);
      return ({ title }) => title.providers?.[region] && Boolean(providerOf(title));
    }
    case "subject": {
      const evidence = about(wish);
      return ({ title, position }) => evidence[position]! > 0 || (title.story ? false : undefined);
    }
    case "mood": {
      const { needs, never = [] } = MOODS[wish.mood];
      if (wish.not) return undefined;
      return byGenres((genres) => (!needs || hasGenre(genres, needs)) && !hasGenre(genres, never));
    }
    case "like":
      return undefined;
  }
}

/** The filter of a wish, if it has one. An unknown value passes neither it nor its opposite. */
export function filterOf(wish: Wish, setting: Setting): Filter | undefined {
  const test = testOf(wish, setting);
  const wanted = !("not" in wish && wish.not);
  return test && ((entry) => test(entry) === wanted);
}

export const yearOf = (day: string) => Number(day.slice(0, 4));

/** What is not out yet is offered only to someone who asks for this year or later. */
export function releaseFilter(wishes: Wish[], today: string): Filter {
  const year = yearOf(today);
  if (wishes.some((wish) => wish.kind === "years" && !wish.not && (wish.min ?? 0) >= year)) {
    return () => true;
  }
  return ({ title }) => title.year < year || (title.releaseDate ?? `${title.year}-12-31`) <= today;
}
