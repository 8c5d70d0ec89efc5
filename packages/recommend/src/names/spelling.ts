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

// A typo leaves the first letter alone, so only keys that share it and nearly its length are compared.
const bucketOf = (key: string, length: number) => length * 0x10000 + key.charCodeAt(0);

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
  // The letters stand beside the keys, so that nearly all of a large bucket is passed over unread.
  const buckets = new Map<number, { keys: string[]; letters: number[] }>();
  return {
    add(key: string) {
      const id = bucketOf(key, key.length);
      if (!buckets.has(id)) buckets.set(id, { keys: [], letters: [] });
      buckets.get(id)!.keys.push(key);
      buckets.get(id)!.letters.push(lettersOf(key));
    },

    nearest(typed: string): string[] {
      let limit = typed.length < SHORTEST ? 0 : typed.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
      let best: string[] = [];
      const typedLetters = lettersOf(typed);
      for (let length = typed.length - limit; length <= typed.length + limit; length++) {
        const { keys = [], letters = [] } = buckets.get(bucketOf(typed, length)) ?? {};
        for (let at = 0; at < keys.length; at++) {
          if (hasMoreBits(letters[at]! ^ typedLetters, 2 * limit)) continue;
          const key = keys[at]!;
          const typos = isSwap(typed, key) ? Math.min(1, limit) : distance(typed, key);
          if (typos > limit) continue;
          if (typos < limit) best = [];
          limit = typos;
          best.push(key);
        }
      }
      return best;
    },
  };
}
