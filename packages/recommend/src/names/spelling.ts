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

// A typo or two leaves a word's start or its end intact, so only those buckets need comparing.
const bucketsOf = (key: string) => [
  `${key.slice(0, 3)}<`,
  `>${key.slice(-3)}`,
  `${key[0]}${key.length}${key.at(-1)}`,
];

/** Finds the keys that a misspelling may stand for. */
export function createSpeller() {
  const buckets = new Map<string, string[]>();
  return {
    add(key: string) {
      for (const bucket of bucketsOf(key)) append(buckets, bucket, key);
    },

    nearest(typed: string): string[] {
      let limit = typed.length < SHORTEST ? 0 : typed.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
      const best = new Set<string>();
      for (const bucket of bucketsOf(typed)) {
        for (const key of buckets.get(bucket) ?? []) {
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
