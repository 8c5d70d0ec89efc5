import type { Wish } from "@tracker/contract/assistant-request";

import type { Entry } from "../candidates/candidate-index";
import { stemsOf } from "../candidates/stems";
import { isSequel, sameFranchise } from "./franchise";

const MOST_BY_FAME = 5000;
const MOST_OF_A_FRANCHISE = 2;
/** A subject that is in the names of this share of its titles is itself a franchise. */
const NAMED_SHARE = 0.4;

/** The indexes of the highest scores, highest first, without sorting them all. */
export function topIndexes(scores: ArrayLike<number>, count: number): number[] {
  let kept: number[] = [];
  let floor = -Infinity;
  const trim = () => kept.sort((a, b) => scores[b]! - scores[a]! || a - b).slice(0, count);
  for (let i = 0; i < scores.length; i++) {
    if (scores[i]! <= floor || kept.push(i) < 2 * count) continue;
    kept = trim();
    floor = scores[kept[count - 1]!]!;
  }
  return trim();
}

/** Of a large catalog, only the best known of each type and those that a signal favours can win. */
export function contenders(passing: Entry[], favours: ((position: number) => boolean)[]): Entry[] {
  const taken = { movie: 0, show: 0 };
  return passing.filter(
    ({ title, position }) =>
      taken[title.type]++ < MOST_BY_FAME || favours.some((is) => is(position)),
  );
}

/** Few catalogs label a sequel, so "no sequels" also goes by names and by the seeds' series. */
export function withoutSequels(ranked: Entry[], wishes: Wish[], seeds: Entry[]): Entry[] {
  const shuns = wishes.some(
    (wish) => wish.kind === "subject" && wish.not && wish.label === "sequels",
  );
  return shuns ? ranked.filter((entry) => !isSequel(entry, seeds)) : ranked;
}

/** Whether the viewer asked for a franchise, as in "Batman movies", and so wants no variety. */
export const asksForFranchise = (wishes: Wish[], ranked: Entry[]) =>
  wishes.some((wish) => {
    if (wish.kind !== "subject" || wish.not) return false;
    const stems = stemsOf(wish.label);
    const named = ranked.filter(({ title }) =>
      stems.every((stem) => stemsOf(title.name).includes(stem)),
    );
    return named.length >= NAMED_SHARE * ranked.length;
  });

/** The first `count`, except that more of a franchise follow only when nothing else is left. */
export function withVariety(ranked: Entry[], count: number): Entry[] {
  const chosen: Entry[] = [];
  const franchises: { members: Entry[] }[] = [];
  const passedOver: Entry[] = [];
  for (const entry of ranked) {
    if (chosen.length === count) break;
    let franchise = franchises.find(({ members }) =>
      members.some((member) => sameFranchise(member, entry)),
    );
    if (!franchise) franchises.push((franchise = { members: [] }));
    (franchise.members.push(entry) > MOST_OF_A_FRANCHISE ? passedOver : chosen).push(entry);
  }
  return [...chosen, ...passedOver].slice(0, count);
}
