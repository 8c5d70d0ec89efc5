import type { Reason } from "@tracker/contract/picks";

import type { Entry } from "../candidates/candidate-index";
import { topIndexes } from "./selection";

/** A reason, and how much it tells a viewer, from 0 to about 3. */
export interface Ground {
  reason: Reason;
  strength: number;
}

/** One consideration in a ranking. Scores add up, and only what scored may give a reason. */
export interface Signal {
  score: (entry: Entry) => number;
  explain: (entry: Entry) => Ground[];
  /** Quickly, whether it might lift even a little-known title to the top. */
  favours?: (position: number) => boolean;
}

/** The grounds that hold, out of a list of `condition && ground`. */
export const grounds = (...maybe: (Ground | false | undefined)[]) =>
  maybe.filter((ground): ground is Ground => Boolean(ground));

/** From this co-liking on, shared fans are worth naming as a reason. */
export const NOTABLE_CO_LIKING = 0.3;

/** What `logShare` gives a value two thirds as high as the best. */
export const FAVOURED = 2;

/** Gives the log of a value's share of the best values among the titles that are not `closed`. */
export function logShare(values: Float32Array, closed: Uint8Array) {
  const open = values.slice();
  for (let at = 0; at < open.length; at++) if (closed[at]) open[at] = 0;
  const best = topIndexes(open, 20);
  const scale = best.reduce((sum, at) => sum + Math.abs(open[at]!), 0) / best.length || 1;
  // Below 0 it goes on as a line, so that what resembles a disliked title keeps falling.
  return (value: number) =>
    value > 0 ? Math.log(1 + (10 * value) / scale) : Math.max(-2, (3 * value) / scale);
}
