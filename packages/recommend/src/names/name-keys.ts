import { foldName, foldText } from "@tracker/contract/fold";

const NUMERALS = new Map(
  [
    "one",
    "two ii",
    "three iii",
    "four iv",
    "five v",
    "six vi",
    "seven vii",
    "eight viii",
    "nine ix",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
  ].flatMap((forms, index) => forms.split(" ").map((form) => [form, String(index + 1)] as const)),
);
const SILENT = new Set("the teh a an and n part vol volume episode chapter".split(" "));
const LINKS = new Set("of in on to for with at from is by or my i you me it".split(" "));
const SUFFIXES = new Set(["jr", "sr", "ii", "iii"]);
const PARTICLES = new Set("de del di van von le la day mc".split(" "));

/** Blind to spacing, articles and how numbers are written: "godfather 2" is "The Godfather: Part II". */
export function keyOf(words: string[]): string {
  let key = "";
  for (const word of words) if (!SILENT.has(word)) key += NUMERALS.get(word) ?? word;
  return key;
}

export const wordsOf = (text: string): string[] => foldText(text).split(" ");

/** Whether a word counts in a key, as "the" does not. No name ends on one that does not. */
export const isTelling = (word: string): boolean => !SILENT.has(word);
/** A name that is cut short does not end on "of". */
export const canEndPart = (word: string): boolean => isTelling(word) && !LINKS.has(word);

/** How people shorten a title: to its first words ("Harry Potter") or to its subtitle ("Fury Road"). */
export function shortTitleKeys(name: string, words: string[]): string[] {
  const keys = name
    .split(/: | - /)
    .slice(1)
    .map((part) => keyOf(wordsOf(part)));
  for (let length = 1; length < words.length && length <= 5; length++) {
    if (canEndPart(words[length - 1]!)) keys.push(keyOf(words.slice(0, length)));
  }
  if (/^(?:its|marvels|dcs)$/.test(words[0]!)) {
    keys.push(keyOf(words.slice(1)), keyOf(words.slice(1, 3)));
  }
  return keys;
}

/** "lotr", "himym". Fewer than four letters would mean too many things, and give nothing. */
export function initialsOf(name: string): string {
  const words = foldName(name.split(":")[0]!).split(" ");
  return words.length < 4 ? "" : words.map((word) => word[0]).join("");
}

/** A person's name with and without initials and "Jr.", their surname, and their first name. */
export function personKeys(words: string[]): { whole: string[]; surname?: string; first?: string } {
  const plain = words.filter((word, at) => at === 0 || (word.length > 1 && !SUFFIXES.has(word)));
  const whole = [...new Set([keyOf(words), keyOf(plain)])];
  if (plain.length < 2) return { whole };
  const hasParticle = plain.length > 2 && PARTICLES.has(plain.at(-2)!);
  return { whole, surname: keyOf(plain.slice(hasParticle ? -2 : -1)), first: plain[0] };
}
