import type { Entry } from "../candidates/candidate-index";
import { sameFranchise } from "./franchise";

const MOST_OF_A_FRANCHISE = 2;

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
