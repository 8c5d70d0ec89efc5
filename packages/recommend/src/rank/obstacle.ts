import type { Picks } from "@tracker/contract/picks";

import type { Entry } from "../candidates/candidate-index";
import type { Filter } from "./filters";

/** Says why nothing passed. `filters` has a place for each wish; `isOpen` rules out what was seen. */
export function findObstacle(
  entries: Entry[],
  filters: (Filter | undefined)[],
  isOpen: Filter,
): Picks["obstacle"] {
  const freedBy = filters.map(() => 0);
  let fewestBroken: number[] | undefined;
  let exhausted = false;

  for (const entry of entries) {
    const broken: number[] = [];
    filters.forEach((passes, wish) => {
      if (passes && !passes(entry)) broken.push(wish);
    });
    if (!isOpen(entry)) {
      exhausted ||= broken.length === 0;
      continue;
    }
    if (broken.length === 1) freedBy[broken[0]!]!++;
    if (!fewestBroken || broken.length < fewestBroken.length) fewestBroken = broken;
  }

  const alone = freedBy
    .map((_, wish) => wish)
    .filter((wish) => freedBy[wish]! > 0)
    .sort((a, b) => freedBy[b]! - freedBy[a]!);
  const wishes = alone.length > 0 ? alone : (fewestBroken ?? []);
  return { wishes, together: alone.length === 0 && wishes.length > 0, exhausted };
}
