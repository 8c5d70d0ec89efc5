import { MAX_PHRASES, MAX_PHRASES_LENGTH } from "@tracker/contract/assistant-turn";

import { isVocabulary, readPhrase } from "./lexicon/lexicon";
import type { Cue } from "./meaning";
import { startsClause, startsSentence, textOf, type Word } from "./words";

const BEFORE_A_TITLE = new Set<Cue>(["like", "madeBy", "castOf", "liked", "disliked", "seen"]);
const AFTER_A_TITLE = new Set<Cue>(["alike", "but"]);

/**
 * The stretches of a prompt that may name something in the catalog. Only these are looked up, so a
 * request made of words we know, such as "80s horror", is read without asking anyone.
 */
export function phrasesToLookUp(words: Word[]): string[] {
  const wanted = words.map(() => false);
  let clause = 0;
  let isCued = false;
  for (const [at, word] of words.entries()) {
    if (startsClause(word)) clause = at;
    // The full stop of "E.T." ends no sentence.
    if (startsSentence(word) && (words[at - 1]?.text.length ?? 0) > 3) isCued = false;
    const { meaning } = readPhrase(words.slice(at)) ?? {};
    const cue = meaning?.is === "cue" ? meaning.cue : undefined;
    const isStrange = word.proper || word.quoted || !(isVocabulary(word.text) && meaning);
    if (isStrange && !/^\d/.test(word.text)) {
      const end = words.findIndex((later, index) => index > at && startsClause(later));
      wanted.fill(true, clause, end < 0 ? words.length : end);
    }
    if (cue && AFTER_A_TITLE.has(cue)) wanted.fill(true, clause, at);
    if (isCued) wanted[at] = true;
    if (cue && BEFORE_A_TITLE.has(cue)) isCued = true;
  }

  const phrases: Word[][] = [];
  for (const [at, word] of words.entries()) {
    if (!wanted[at]) continue;
    if (wanted[at - 1]) phrases.at(-1)!.push(word);
    else phrases.push([word]);
  }
  return phrases
    .slice(0, MAX_PHRASES)
    .map(textOf)
    .join()
    .slice(0, MAX_PHRASES_LENGTH)
    .split(",")
    .filter(Boolean);
}
