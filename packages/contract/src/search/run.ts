import { foldName } from "../fold";
import { wholeNameTerm, wordsOf, yearTerm } from "./terms";
import { oneSlipFrom } from "./typos";

/** Every group must match, by any of its terms. A term that ends in `*` is the start of a word. */
export type Match = string[][];

export const MAX_RESULTS = 30;
/** With fewer results than this, the query may hold a typo. */
const FEW = 5;
const MAX_WORDS = 16;

const YEAR = /^(?:18|19|20|21)\d\d$/;

/** "Rocky 2" is "Rocky II", and the other way round. */
const OTHER_NUMERALS = new Map(
  "ii iii iv v vi vii viii ix".split(" ").flatMap((roman, at) => [
    [roman, String(at + 2)],
    [String(at + 2), roman],
  ]),
);

/** Picks those of the spellings that some name contains. */
type Known = (spellings: string[]) => string[];

interface SearchIndex<Hit> {
  /** What matches, the most popular first. */
  find(match: Match): Hit[];
  known: Known;
  idOf(hit: Hit): string;
}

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

const wholeName = ({ words, year }: Reading): Match => [
  [...new Set([words, words.map((word) => OTHER_NUMERALS.get(word) ?? word)].map(wholeNameTerm))],
  ...year,
];

/** The last word may be unfinished. */
const asTyped = (words: string[]) =>
  words.slice(0, MAX_WORDS).map((word, at) => (at === words.length - 1 ? `${word}*` : word));

const allWords = ({ words, year }: Reading): Match => [
  ...asTyped(words).map((word, at) => {
    const other = OTHER_NUMERALS.get(words[at] ?? "");
    return other ? [word, other] : [word];
  }),
  ...year,
];

/** Whole names with one word corrected; then, if `broadly`, any name with the words or their corrections. */
function* forgiving({ words, year }: Reading, known: Known, broadly: boolean): Generator<Match> {
  // One slip turns a short word into too many others, unless a longer one narrows it down.
  const isTelling = words.some((word) => word.length >= 4);
  const corrections = words.slice(0, MAX_WORDS).map((word) => {
    const isCorrectable = word.length >= (isTelling ? 2 : 3) && word.length <= 30;
    return isCorrectable ? known(oneSlipFrom(word)) : [];
  });
  if (corrections.every((options) => !options.length)) return;

  const corrected = corrections.flatMap((options, at) =>
    options.map((option) => words.map((word, place) => (place === at ? option : word))),
  );
  yield [corrected.map((name) => wholeNameTerm(wordsOf(foldName(name.join(" "))))), ...year];
  if (!broadly || !isTelling) return;
  yield [...asTyped(words).map((word, at) => [word, ...(corrections[at] ?? [])]), ...year];
}

function* looseMatches(
  [plain, dated]: Reading[],
  known: Known,
  broadly: boolean,
): Generator<Match> {
  if (dated) {
    // The year may be misremembered.
    yield wholeName({ ...dated, year: [] });
    yield* forgiving(dated, known, broadly);
  }
  if (plain) yield* forgiving(plain, known, broadly);
  if (dated && broadly) yield allWords({ ...dated, year: [] });
}

/**
 * Exact names, then names with all the words, then corrected ones. The server runs it over the whole
 * catalog, and the app, when offline, over what it has cached.
 */
export function runSearch<Hit>(query: string, index: SearchIndex<Hit>): Hit[] {
  const readings = readingsOf(query);
  const found = new Map<string, Hit>();
  function collect(matches: Iterable<Match>) {
    for (const match of matches) {
      for (const hit of index.find(match)) found.set(index.idOf(hit), hit);
      if (found.size >= MAX_RESULTS) return;
    }
  }
  collect(readings.map(wholeName));
  // A name and a year that both fit leave no doubt.
  const isSure = readings.length > 1 && found.size > 0;
  collect(readings.map(allWords));
  if (found.size < FEW && !isSure) collect(looseMatches(readings, index.known, found.size === 0));
  return [...found.values()].slice(0, MAX_RESULTS);
}
