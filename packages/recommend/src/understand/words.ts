import { foldText } from "@tracker/contract/fold";

export interface Word {
  /** Folded, as typed. */
  text: string;
  /** `text` with a typo in a word we know put right. */
  spelt: string;
  raw: string;
  /** The punctuation before it. */
  gap: string;
  /** Capitalised where only a name would be. */
  proper: boolean;
  quoted: boolean;
}

const SYMBOLS: [RegExp, string][] = [
  [/\bw\/o\b/gi, "without"],
  [/\bw\//gi, "with "],
  // The full stop of "Mrs." ends no sentence.
  [/\b(mrs?|ms|dr|st|vs)\.(?= )/gi, "$1"],
  [/&/g, " and "],
  [/<=|≤/g, " max "],
  [/>=|≥/g, " minimum "],
  [/</g, " under "],
  [/>/g, " over "],
  [/~/g, " around "],
  [/½/g, ".5"],
  [/\b(\d{4})-?ish\b/gi, "around $1"],
  [/\B['’]([3-9]\d)\b(?!['’])/g, "19$1"],
  [/\B['’]([0-2]\d)\b(?!['’])/g, "20$1"],
  [/\b(the) years ['’]?([2-9]0)\b/gi, "$1 $2s"],
  [/([a-z]{3})(?=(?:19|20)?\d0s\b)/gi, "$1 "],
  [/([\d.]+)\+ ?(?=h|min)/gi, "minimum $1 "],
  [/(\d[a-z]*)\+/gi, "$1 plus "],
];
/** Read only where they stand alone, since beside words they are decoration. */
const EMOJI: [RegExp, string][] = [
  [/[😂🤣😆]/u, "funny"],
  [/[😱👻🎃🧟💀]/u, "scary"],
  [/[😭😢]/u, "sad"],
  [/[❤😍🥰💕]/u, "romantic"],
  [/[🎄🎅]/u, "christmas"],
  [/[🚀👽]/u, "scifi"],
  [/🤠/u, "western"],
];
const WORD = /[\p{L}\p{N}\p{M}]+(?:['’`´][\p{L}\p{N}]+)*/gu;
const LONGEST_WORD = 60;
const SHORT_PROMPT = 3;
const CAPITAL = /^\p{Lu}/u;
const QUOTE = /["“”«»]/g;

export const startsSentence = (word: Word): boolean =>
  /[.!?;\n]/.test(word.gap) && /\s/.test(word.gap);
export const startsClause = (word: Word): boolean =>
  startsSentence(word) || /[,:(—–]\s|[,—(]|\s-/.test(word.gap);

function spelledOut(prompt: string): string {
  return /[\p{L}\p{N}]/u.test(prompt)
    ? SYMBOLS.reduce((sofar, [symbol, word]) => sofar.replace(symbol, word), prompt)
    : EMOJI.flatMap(([emoji, word]) => (emoji.test(prompt) ? word : [])).join(" ");
}

export function splitWords(prompt: string): Word[] {
  const text = spelledOut(prompt);
  const words: Word[] = [];
  let end = 0;
  let quotes = 0;
  for (const { 0: raw, index } of text.matchAll(WORD)) {
    const gap = text.slice(end, index);
    end = index + raw.length;
    quotes += gap.match(QUOTE)?.length ?? 0;
    const folded = foldText(raw).replaceAll(" ", "").slice(0, LONGEST_WORD);
    if (!folded) continue;
    const word = { text: folded, spelt: folded, raw, gap, proper: false, quoted: quotes % 2 === 1 };
    word.proper =
      CAPITAL.test(raw) &&
      words.length > 0 &&
      !startsSentence(word) &&
      !/^I(?:$|['’])/.test(raw) &&
      raw !== "TV";
    words.push(word);
  }
  // In SHOUTING or Title Case, capitals say nothing.
  if (
    text === text.toUpperCase() ||
    (words.length > SHORT_PROMPT && words.every(({ raw }) => !/^\p{Ll}/u.test(raw)))
  )
    for (const word of words) word.proper = false;
  return words;
}

export const textOf = (words: Word[]): string => words.map(({ text }) => text).join(" ");
export const rawOf = (words: Word[]): string =>
  words.map(({ raw, gap }, at) => (at === 0 ? raw : gap + raw)).join("");
