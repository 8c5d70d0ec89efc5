import type { Names } from "@tracker/contract/assistant-turn";

import { readPhrase } from "./lexicon/lexicon";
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

/** Whether our own vocabulary accounts for every word. */
export function isPlain(span: Word[]): boolean {
  for (let at = 0; at < span.length;) {
    const phrase = readPhrase(span.slice(at));
    if (!phrase && !/^\d/.test(span[at]!.text)) return false;
    at += phrase?.length ?? 1;
  }
  return true;
}
