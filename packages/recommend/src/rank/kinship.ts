import { foldText } from "@tracker/contract/fold";

import type { Entry } from "../candidates/candidate-index";
import { keywordTerm } from "../candidates/mentions";
import { shared } from "../candidates/space";
import { sameFranchise } from "./franchise";
import { type Ground, grounds } from "./signal";

const MOST_NAMED = 2;
/** An actor further down either bill is no reason to watch. */
const LEADING_PART = 0.06;

function sharedPerson(entry: Entry, seed: Entry): Ground | undefined {
  for (const { feature, part } of shared(entry.people, seed.people)) {
    if (part < LEADING_PART) break;
    const rolesIn = ({ title }: Entry) =>
      title.people.filter(({ name }) => foldText(name) === feature.key);
    // "Also by" must hold for both titles, so the role has to be on the same side of the camera.
    const credit = rolesIn(entry).find(({ role }) =>
      rolesIn(seed).some((other) => (other.role === "cast") === (role === "cast")),
    );
    if (!credit) continue;
    const reason = { kind: "person", ...credit, of: seed.title.name } as const;
    return { reason, strength: credit.role === "cast" ? 1.9 : 2.4 };
  }
  return undefined;
}

/** Keywords of either title that both are about: the other has the keyword too, or its one word. */
function sharedSubjects(entry: Entry, seed: Entry): string[] {
  const keywords = new Map(
    [...seed.title.keywords, ...entry.title.keywords].map((word) => [keywordTerm(word), word]),
  );
  const subjects = shared(entry.terms, seed.terms).flatMap(({ feature, part }) =>
    part > 0 ? (keywords.get(feature.key) ?? keywords.get(`#${feature.key}`) ?? []) : [],
  );
  return [...new Set(subjects)].slice(0, MOST_NAMED);
}

/** The genres of `among` that a title has, its most marked first. */
export function markedGenres(entry: Entry, among: string[], axes: Map<string, number>): string[] {
  const markedness = (genre: string) => entry.tone[axes.get(genre) ?? -1] ?? 0;
  return entry.title.genres
    .filter((genre) => among.includes(genre))
    .sort((a, b) => markedness(b) - markedness(a))
    .slice(0, MOST_NAMED);
}

/** What a title truly has in common with another. */
export function kinship(entry: Entry, seed: Entry, axes: Map<string, number>): Ground[] {
  const of = seed.title.name;
  const isSequel = sameFranchise(entry, seed);
  const subjects = isSequel ? [] : sharedSubjects(entry, seed);
  const genres = markedGenres(entry, seed.title.genres, axes);
  return grounds(
    isSequel && { reason: { kind: "franchise", of }, strength: 3 },
    sharedPerson(entry, seed),
    subjects.length > 0 && { reason: { kind: "subjects", subjects, of }, strength: 2 },
    genres.length > 0 && { reason: { kind: "genres", genres, of }, strength: 1.2 },
  );
}
