import type { Names } from "@tracker/contract/assistant-turn";

import { isVocabulary, readPhrase, respell } from "./lexicon/lexicon";
import type { Mark } from "./mark";
import { readQuantity } from "./quantities";
import { spotKeyword, spotPerson } from "./spot-names";
import { spotTitle } from "./spot-title";
import { startsClause, type Word } from "./words";

const BUDGET = /^(?:have|got|ive|only|spare|kill|left|free|fits?|finish|before|until)$/;

function spell(word: Word, names: Names): Word {
  const isKnown =
    isVocabulary(word.text) ||
    names.words.includes(word.text) ||
    names.people.some(
      ({ said, fit }) =>
        fit !== "typo" && said.includes(" ") && said.split(" ").includes(word.text),
    );
  return isKnown || word.spelt !== word.text
    ? word
    : { ...word, spelt: respell(word.text) ?? word.text };
}

/** Splits a prompt into runs of words with one meaning each. The longest reading of a run wins. */
export function scan(typed: Word[], names: Names, year: number): Mark[] {
  const all = typed.map((word) => spell(word, names));
  const isBudget = all.some(({ spelt }) => BUDGET.test(spelt));
  const marks: Mark[] = [];
  for (let at = 0; at < all.length;) {
    const words = all.slice(at);
    const clauseEnd = words.findIndex((word, index) => index > 0 && startsClause(word));
    const place = { words, before: marks, names };
    const title = spotTitle(place);
    const person = spotPerson(place);
    // A person is likelier than a film named after them, unless the film is the whole name said.
    const prefersPerson =
      title?.meaning.is === "title" &&
      title.meaning.matches[0]!.fit !== "whole" &&
      person?.meaning.is === "person" &&
      person.meaning.matches[0]!.fit !== "typo" &&
      (person.length > 1 || person.meaning.matches[0]!.role === "director");
    const readings = [
      prefersPerson ? undefined : title,
      readQuantity(words, { year, isBudget }),
      readPhrase(clauseEnd < 0 ? words : words.slice(0, clauseEnd)),
      person,
      title,
      spotKeyword(place),
    ];
    const longest = readings.reduce((best, next) =>
      next && next.length > (best?.length ?? 0) ? next : best,
    );
    const { length, meaning } = longest ?? { length: 1, meaning: { is: "unknown" } };
    marks.push({ ...meaning, words: words.slice(0, length) });
    at += length;
  }
  return marks;
}
