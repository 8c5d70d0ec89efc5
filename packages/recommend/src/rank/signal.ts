import type { Reason } from "@tracker/contract/picks";

import type { Entry } from "../candidates/candidate-index";

/** A reason, and how much it tells a viewer, from 0 to about 3. */
export interface Ground {
  reason: Reason;
  strength: number;
}

/** One consideration in a ranking. Scores add up, and only what scored may give a reason. */
export interface Signal {
  score: (entry: Entry) => number;
  explain: (entry: Entry) => Ground[];
}

/** The grounds that hold, out of a list of `condition && ground`. */
export const grounds = (...maybe: (Ground | false | undefined)[]) =>
  maybe.filter((ground): ground is Ground => Boolean(ground));
