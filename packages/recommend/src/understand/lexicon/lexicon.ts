import { distance } from "fastest-levenshtein";

import { createSpeller, isSwap } from "../../names/spelling";
import { isKind } from "../mark";
import { type Meaning, phrasesIn } from "../meaning";
import type { Word } from "../words";
import { FEELINGS } from "./feelings";
import { FILLERS } from "./fillers";
import { GENRES, PROVIDERS } from "./genres";
import { GRAMMAR } from "./grammar";
import { NICKNAMES } from "./nicknames";
import { SUBJECTS } from "./themes";

const LONGEST_PHRASE = 6;
const SAFE_LENGTH = 7;
/** Words that a typo may stand for, beyond those of the tables. */
const MORE_WORDS = `minute hour before onwards century early late twenties thirties forties fifties
  sixties seventies eighties nineties noughties ninety hundred half minutes hours
  movies films shows comedies dramas thrillers documentaries westerns mysteries`.split(/\s+/);

const singular = (phrase: string) =>
  phrase.replace(/ies$/, "y").replace(/([^s]{2}|..[^s])s$/, "$1");

function build() {
  const meanings = new Map<string, Meaning>();
  const singulars = new Map<string, Meaning>();
  const vocabulary = new Set(MORE_WORDS);
  // Later tables win a phrase that two of them list.
  for (const [list, meaning] of [
    ...FILLERS,
    ...SUBJECTS,
    ...FEELINGS,
    ...NICKNAMES,
    ...PROVIDERS,
    ...GENRES,
    ...GRAMMAR,
  ]) {
    for (const phrase of phrasesIn(list)) {
      meanings.set(phrase, meaning);
      // One of "comedies" is a comedy, but one of "zombies" a zombie.
      if (meaning.is === "wishes")
        singulars.set(singular(phrase), meaning).set(phrase.replace(/ies$/, "ie"), meaning);
      for (const word of phrase.split(" ")) vocabulary.add(word);
    }
  }
  const speller = createSpeller();
  for (const word of vocabulary) speller.add(word);
  return { meanings, singulars, vocabulary, speller };
}

let built: ReturnType<typeof build> | undefined;
const lexicon = () => (built ??= build());

export function meaningOf(phrase: string): Meaning | undefined {
  const { meanings, singulars } = lexicon();
  return (
    meanings.get(phrase) ??
    singulars.get(singular(phrase)) ??
    singulars.get(phrase.replace(/s$/, ""))
  );
}

/** The longest known phrase that the words begin with. */
export function readPhrase(words: Word[]): { length: number; meaning: Meaning } | undefined {
  for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length--) {
    const meaning = meaningOf(
      words
        .slice(0, length)
        .map(({ spelt }) => spelt)
        .join(" "),
    );
    if (meaning) return { length, meaning };
  }
  return undefined;
}

export const isVocabulary = (word: string): boolean =>
  lexicon().vocabulary.has(word) || meaningOf(word) !== undefined || /^\d/.test(word);

/** The word of ours that was probably meant, if any. */
export function respell(typed: string): string | undefined {
  const { vocabulary, speller } = lexicon();
  // "Scaaaary", "gooood".
  const unstretched = ["$1", "$1$1"].map((letters) => typed.replace(/(.)\1{2,}/g, letters));
  if (unstretched[0] !== typed) return unstretched.find(isVocabulary);
  const near = speller.nearest(typed);
  // A letter missed, doubled or swapped is a likelier slip than a wrong one, which often makes
  // another real word: "somthing" is not "soothing", nor "worm" "warm".
  const slips = near.filter((word) => word.length !== typed.length || isSwap(typed, word));
  const likely = slips.length > 0 ? slips : near.filter((word) => word.length >= SAFE_LENGTH);
  const guess =
    near.find((word) => isKind(meaningOf(word), "genre", "type")) ??
    likely.find((word) => meaningOf(word)?.is === "wishes") ??
    likely[0];
  if (guess || typed.length < 3 || typed.length > 4) return guess;
  // Short words are too close to one another for anything but swapped letters, or one left out.
  const lacksLetter = (word: string) =>
    word.length === 5 &&
    word[0] === typed[0] &&
    distance(typed, word) === 1 &&
    (isKind(meaningOf(word), "genre", "type") || meaningOf(word)?.is === "step");
  return (
    SHORT_TYPOS[typed] ?? [...vocabulary].find((word) => isSwap(typed, word) || lacksLetter(word))
  );
}

const SHORT_TYPOS: Record<string, string> = {
  lik: "like",
  lke: "like",
  funy: "funny",
  wth: "with",
  wit: "with",
  abot: "about",
  abt: "about",
  undr: "under",
  scry: "scary",
};
