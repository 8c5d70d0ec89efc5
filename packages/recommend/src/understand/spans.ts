import type { Names } from "@tracker/contract/assistant-turn";

import { meaningOf, readPhrase } from "./lexicon/lexicon";
import type { Mark } from "./mark";
import type { Meaning } from "./meaning";
import { textOf, type Word } from "./words";

export interface Place {
  /** The words from here to the prompt's end. */
  words: Word[];
  before: Mark[];
  names: Names;
}
export type Found = { length: number; meaning: Meaning };

/** The matches for each run of words that starts here, longest first. */
export function spans<Match extends { said: string }>(words: Word[], matches: Match[]) {
  const here = matches.filter(({ said }) => `${said} `.startsWith(`${words[0]!.text} `));
  return [...new Set(here.map(({ said }) => said))]
    .map((said) => ({ said, span: words.slice(0, said.split(" ").length) }))
    .filter(({ said, span }) => textOf(span) === said)
    .sort((a, b) => b.span.length - a.span.length)
    .map(({ said, span }) => ({
      span,
      after: words.slice(span.length),
      found: here.filter((match) => match.said === said),
    }));
}

const SEQUEL = /^(?:part )?(?:[2-9]|ii|iii|iv|vi)(?: (?:but|and|or|with|please)\b|$)/;
const isJoined = (word: Word | undefined): word is Word => word?.gap.trim() === "";

/** Whether the name that a span begins runs on past it: "House" in "House of the Dragon". */
export function nameGoesOn(span: Word[], after: Word[]): boolean {
  const [next, second] = after;
  if (!next) return false;
  if (next.gap === ": " && next.proper && span.at(-1)!.proper) return true;
  if (!isJoined(next)) return false;
  if (next.text === "of") return second !== undefined && second.text !== "course";
  const clause = after.findIndex((word) => !isJoined(word));
  if (SEQUEL.test(textOf(clause < 0 ? after : after.slice(0, clause)))) return true;
  return next.proper && (span.at(-1)!.proper || !meaningOf(next.text));
}

/** Whether a span is only the end of a capitalised name: "Up" in "Don't Look Up". */
export function nameBeganBefore(span: Word[], before: Mark[]): boolean {
  const last = before.at(-1);
  const word = last?.words.at(-1);
  const isNamed = last?.is === "title" || last?.is === "person" || last?.is === "wishes";
  return Boolean(
    word?.proper && word.text !== "the" && !isNamed && span[0]!.proper && isJoined(span[0]),
  );
}

/** Whether our own vocabulary accounts for every word. */
export function isPlain(span: Word[]): boolean {
  for (let at = 0; at < span.length;) {
    const phrase = readPhrase(span.slice(at));
    if (!phrase && !/^\d/.test(span[at]!.text)) return false;
    at += phrase?.length ?? 1;
  }
  return true;
}
