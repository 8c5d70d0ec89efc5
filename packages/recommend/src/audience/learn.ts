import type { HistoryEntry } from "@tracker/contract/picks";

import { likingOf } from "../rank/taste";
import type { Steps } from "../slices";
import { type Audience, type Likes, trainAudience } from "./audience";

/** Training grows with the cube of this, and each answer with its square. */
export const MAX_PEOPLE = 2500;
/** A title needs several fans before it is learnt, so that no answer gives one member away. */
const LEAST_PEOPLE = 3;
const LAMBDA_SCALE = 8;
const TYPICAL_LIKING = 50;

/** Someone who likes everything says less with each title. */
function likesOf(history: HistoryEntry[]): Likes {
  const likings = new Map(history.map((entry) => [entry.titleId, Math.min(1, likingOf(entry))]));
  const likes = [...likings].filter(([, liking]) => liking > 0);
  const total = likes.reduce((sum, [, liking]) => sum + liking, 0);
  const damping = (0.2 + total / TYPICAL_LIKING) ** 0.25;
  return likes.map(([titleId, liking]) => [titleId, liking / damping]);
}

/** The cloud engine's collaborative filter, from up to `MAX_PEOPLE` histories. */
export function* learnAudience(histories: Iterable<HistoryEntry[]>): Steps<Audience> {
  const people: Likes[] = [];
  for (const history of histories) {
    const likes = likesOf(history);
    if (likes.length > 1 && people.push(likes) === MAX_PEOPLE) break;
    yield;
  }
  // The best lambda grows more slowly than the crowd.
  const lambda = LAMBDA_SCALE * Math.sqrt(people.length);
  return yield* trainAudience(people, { lambda, leastPeople: LEAST_PEOPLE });
}
