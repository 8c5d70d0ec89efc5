import { foldName } from "@tracker/contract/fold";

import { wholeNameTerm, wordsOf, yearTerm } from "./terms";
import { oneSlipFrom } from "./typos";

/** Every group must match, by any of its terms. A term that ends in `*` is the start of a word. */
export type Match = string[][];

const MAX_WORDS = 16;
const MAX_CORRECTIONS = 40;
const YEAR = /^(?:18|19|20|21)\d\d$/;

interface Reading {
  words: string[];
  year: Match;
}

/** "dune 2021" is first a whole name, as "blade runner 2049" is, and then a name with a year. */
function readingsOf(query: string): Reading[] {
  const words = wordsOf(
    foldName(query.replace(/^(.+), (the|an?)\b(?= *(?:\(?\d{4}\)?)?$)/i, "$2 $1")),
  );
  const last = words.at(-1);
  if (!last) return [];
  const plain = { words, year: [] };
  if (words.length < 2 || !YEAR.test(last)) return [plain];
  return [plain, { words: words.slice(0, -1), year: [[yearTerm(last)]] }];
}

const wholeName = ({ words, year }: Reading): Match => [[wholeNameTerm(words)], ...year];

/** The last word may be unfinished. */
const asTyped = (words: string[]) =>
  words.slice(0, MAX_WORDS).map((word, at) => (at === words.length - 1 ? `${word}*` : word));

const allWords = ({ words, year }: Reading): Match => [
  ...asTyped(words).map((word) => [word]),
  ...year,
];

function* forgiving(
  { words, year }: Reading,
  known: (spellings: string[]) => string[],
): Generator<Match> {
  // One slip turns a short word into too many others, unless more words narrow it down.
  const shortest = words.length > 1 ? 2 : 4;
  const corrections = words
    .slice(0, MAX_WORDS)
    .map((word) =>
      word.length < shortest || word.length > 30
        ? []
        : known(oneSlipFrom(word)).slice(0, MAX_CORRECTIONS),
    );
  if (corrections.every((options) => !options.length)) return;

  const corrected = corrections.flatMap((options, at) =>
    options.map((option) => words.with(at, option)),
  );
  yield [corrected.map((name) => wholeNameTerm(wordsOf(foldName(name.join(" "))))), ...year];
  yield [...asTyped(words).map((word, at) => [word, ...(corrections[at] ?? [])]), ...year];
}

/**
 * The matches to try for a query, best first: `strict` ones, and `loose` ones for when those find
 * little. `known` picks the spellings that the index holds.
 */
export function planSearch(query: string, known: (spellings: string[]) => string[]) {
  const readings = readingsOf(query);
  function* loose(): Generator<Match> {
    const dated = readings[1];
    // The year may be misremembered.
    if (dated) yield wholeName({ ...dated, year: [] });
    for (const reading of readings.toReversed()) yield* forgiving(reading, known);
    if (dated) yield allWords({ ...dated, year: [] });
  }
  return { strict: [...readings.map(wholeName), ...readings.map(allWords)], loose: loose() };
}
