import { foldText } from "@tracker/contract/fold";

import type { Entry } from "../candidates/candidate-index";
import { keywordTerm, THEME_MARK } from "../candidates/mentions";
import { shared } from "../candidates/space";
import { LABEL_MENTIONS, sayTheSame, themesOf } from "../candidates/themes";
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

/** The keywords that both titles have, and the themes that both clearly touch, most telling first. */
function sharedSubjects(entry: Entry, seed: Entry): string[] {
  const labels = new Map<string, string>();
  const seedTerms = new Set(seed.title.keywords.map(keywordTerm));
  for (const keyword of entry.title.keywords) {
    if (seedTerms.has(keywordTerm(keyword))) labels.set(keywordTerm(keyword), keyword);
  }
  labels.delete(keywordTerm(seed.title.name));
  const seedThemes = themesOf(seed.title);
  themesOf(entry.title).forEach((mentions, theme) => {
    // A single word in a plot, such as a "pilot", may mean something else.
    const isClear = Math.min(mentions, seedThemes.get(theme) ?? 0) >= LABEL_MENTIONS;
    if (isClear) labels.set(THEME_MARK + theme, theme);
  });

  const subjects: string[] = [];
  for (const { feature, part } of shared(entry.terms, seed.terms)) {
    const label = part > 0 && labels.get(feature.key);
    if (label && !subjects.some((named) => sayTheSame(named, label))) subjects.push(label);
  }
  return subjects.slice(0, MOST_NAMED);
}

/** How much of a title's tone one genre makes. */
export const markedness = (entry: Entry, genre: string, axes: Map<string, number>) =>
  entry.tone[axes.get(genre) ?? -1] ?? 0;

/** The genres of `among` that a title has, its most marked first. */
export function markedGenres(entry: Entry, among: string[], axes: Map<string, number>): string[] {
  return entry.title.genres
    .filter((genre) => among.includes(genre))
    .sort((a, b) => markedness(entry, b, axes) - markedness(entry, a, axes))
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
