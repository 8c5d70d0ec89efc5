import { distance } from "fastest-levenshtein";

const SHORTEST = 5;
const SHORTEST_WITH_TWO_TYPOS = 9;

/** Whether two neighbouring letters changed places, which edit distance counts twice. */
export function isSwap(a: string, b: string): boolean {
  if (a.length !== b.length) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** Whether one letter was left out, added or swapped. A wrong letter often makes another word. */
export const isSlip = (typed: string, meant: string): boolean =>
  typed.length === meant.length ? isSwap(typed, meant) : distance(typed, meant) === 1;

const soundOf = (key: string) =>
  key
    .replace(/[aeiouy]+/g, "a")
    .replace(/[cqz]/g, (letter) => (letter === "z" ? "s" : "k"))
    .replace(/(.)\1/g, "$1");

/** Whether two keys differ in vowels and doubled letters alone, or also in so many other letters. */
export const soundsLike = (typed: string, meant: string, others: number): boolean =>
  distance(soundOf(typed), soundOf(meant)) <= others;

// A typo or two leaves a word's first letter intact, and its start or its end.
const bucketsOf = (key: string) => [
  `${key.slice(0, 3)}<`,
  `${key[0]}>${key.slice(-3)}`,
  `${key[0]}${key.length}${key.at(-1)}`,
];

/** One bit for each letter that a key has an odd number of. A typo flips at most two. */
function lettersOf(key: string): number {
  let bits = 0;
  for (let at = 0; at < key.length; at++) bits ^= 1 << (key.charCodeAt(at) % 30);
  return bits;
}

function hasMoreBits(bits: number, than: number): boolean {
  let left = bits;
  for (let cleared = 0; left !== 0 && cleared < than; cleared++) left &= left - 1;
  return left !== 0;
}

/** Finds the keys that a misspelling may stand for. */
export function createSpeller() {
  const buckets = new Map<string, string[]>();
  // Beside each bucket's keys, so that nearly all of a large bucket is passed over unread.
  const letters = new Map<string, number[]>();
  return {
    add(key: string) {
      for (const bucket of bucketsOf(key)) {
        append(buckets, bucket, key);
        append(letters, bucket, lettersOf(key));
      }
    },

    nearest(typed: string): string[] {
      let limit = typed.length < SHORTEST ? 0 : typed.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
      const best = new Set<string>();
      const typedLetters = lettersOf(typed);
      for (const bucket of bucketsOf(typed)) {
        const [keys = [], bits = []] = [buckets.get(bucket), letters.get(bucket)];
        for (let at = 0; at < keys.length; at++) {
          if (hasMoreBits(bits[at]! ^ typedLetters, 2 * limit)) continue;
          const key = keys[at]!;
          if (Math.abs(key.length - typed.length) > limit) continue;
          const typos = isSwap(typed, key) ? Math.min(1, limit) : distance(typed, key);
          if (typos > limit) continue;
          if (typos < limit) best.clear();
          limit = typos;
          best.add(key);
        }
      }
      return [...best];
    },
  };
}

export function append<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
