import type { Candidate } from "@tracker/contract/candidates";

import { stemsOf } from "./stems";
import { themesOf } from "./themes";

/** How much a word says about a title, by where it stands. */
const WEIGHT = {
  plot: 1,
  properName: 0.4,
  name: 1,
  keyword: 1.5,
  phrase: 1,
  genre: 0.5,
  theme: 1.3,
};
const MOST_MENTIONS = 4;
const MAKER_WEIGHT = 2;
/** The weight of an actor halves by this place in the billing. */
const BILLING_HALF = 4;

/** Keywords about a release or its rating, which say nothing of what it is like. */
const INCIDENTAL = /stinger$|^(?:woman director|3d|imax|sequel|remake|(?:\w+ )?nudity)$/i;

/** Starts the term of a theme, whose label follows. */
export const THEME_MARK = "~";

/** A whole keyword as a term, apart from the words it is made of. */
export const keywordTerm = (keyword: string) => `#${stemsOf(keyword).join(" ")}`;

/** The terms of a title's plot, name, keywords and genres, each with its weight there. */
export function termsOf(title: Candidate): Map<string, number> {
  const terms = new Map<string, number>();
  const add = (term: string, weight: number) => terms.set(term, (terms.get(term) ?? 0) + weight);

  let properName: string | undefined;
  for (const word of title.story ? title.story.split(" ") : []) {
    const stem = word.toLowerCase();
    // A word said again counts for more, by the square root.
    const weight = stem === word ? WEIGHT.plot : WEIGHT.properName;
    terms.set(stem, Math.hypot(terms.get(stem) ?? 0, weight));
    // One name is a coincidence, but a "James Bond" or a "New York" is as good as a keyword.
    if (properName && stem !== word) terms.set(`#${properName} ${stem}`, WEIGHT.phrase);
    properName = stem === word ? undefined : stem;
  }
  themesOf(title).forEach((mentions, theme) =>
    add(THEME_MARK + theme, WEIGHT.theme * Math.sqrt(Math.min(mentions, MOST_MENTIONS))),
  );
  for (const stem of new Set(stemsOf(title.name))) add(stem, WEIGHT.name);
  // So that a spin-off, whose plot names it, is found.
  if (stemsOf(title.name).length === 2) add(keywordTerm(title.name), WEIGHT.phrase);
  for (const stem of title.genres.flatMap(stemsOf)) add(stem, WEIGHT.genre);

  const keywordStems = new Set<string>();
  for (const keyword of title.keywords) {
    const isIncidental = INCIDENTAL.test(keyword);
    // At no weight it can still be asked for, or against.
    add(keywordTerm(keyword), isIncidental ? 0 : WEIGHT.phrase);
    for (const stem of stemsOf(keyword)) {
      if (isIncidental) add(stem, 0);
      else keywordStems.add(stem);
    }
  }
  for (const stem of keywordStems) add(stem, WEIGHT.keyword);
  return terms;
}

/** A title's people by `key`, each weighted by how much of its character they account for. */
export function peopleOf(title: Candidate, key: (name: string) => string): Map<string, number> {
  const people = new Map<string, number>();
  let billing = 0;
  for (const { name, role } of title.people) {
    const weight =
      role === "cast" ? 1 / (1 + billing++ / BILLING_HALF) : role === "writer" ? 1 : MAKER_WEIGHT;
    const person = key(name);
    people.set(person, Math.max(weight, people.get(person) ?? 0));
  }
  return people;
}
