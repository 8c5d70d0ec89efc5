import type { Wish } from "@tracker/contract/assistant-request";
import type { TitleType } from "@tracker/contract/titles";

import type { Reading } from "../understand/reading";
import { isAgainst, isContent, isTopic, overlap, rulesOut } from "../understand/wish-logic";
import { isRange } from "./with-wish";

/** Minutes that few episodes exceed and few films stay under. */
const EPISODE_OR_FILM = 65;

const familyOf = (wish: Wish) => (wish.kind === "mood" ? "genre" : wish.kind);

/** Whether a new wish takes the place of an older one, where the viewer did not say "also". */
function replaces(wish: Wish, held: Wish, reading: Reading, all: Wish[]): boolean {
  if (!isContent(wish) || !isContent(held)) return false;
  if (!isTopic(wish) || !isTopic(held)) return wish.kind === held.kind;
  if (reading.manner === "swap") {
    const hasCounterpart = all.some(
      (other) => isTopic(other) && familyOf(other) === familyOf(wish),
    );
    return hasCounterpart ? familyOf(wish) === familyOf(held) : wish.kind !== "subject";
  }
  // A mood, like "animated", describes what was asked for; another genre or subject is another idea.
  const isQuality =
    wish.kind === "mood" ||
    (wish.kind === "genre" && /^(?:Animation|Family)$/.test(wish.anyOf.join()));
  return isQuality ? rulesOut(wish, held) : wish.kind === held.kind;
}

/** Whether a whole request leaves the last one behind, as "a war movie" does after "80s comedies". */
function movesOn(held: Wish[], reading: Reading): boolean {
  if (reading.manner || !reading.isWhole) return false;
  const [before, now] = [held.filter(isContent), reading.wishes.filter(isContent)];
  const [seed] = reading.seeds;
  if (seed) {
    return !before.every(
      (wish) => wish.kind === "genre" && wish.anyOf.some((name) => seed.genres?.includes(name)),
    );
  }
  if (now.some((wish) => before.some((old) => overlap(old, wish)))) return false;
  if (now.some((wish) => before.some((old) => replaces(wish, old, reading, held)))) return true;

  const says = (kind: Wish["kind"]) => reading.wishes.some((wish) => wish.kind === kind);
  if (says("type") && now.some(isTopic) && before.some(({ kind }) => kind !== "person"))
    return true;
  return says("genre") && reading.wishes.length > 1 && before.some(({ kind }) => kind === "like");
}

/** A film's length says nothing about an episode's, and films do not end or go on. */
function suits(wish: Wish, type: TitleType): boolean {
  if (wish.kind !== "runtime") return wish.kind !== "ended";
  return type === "show"
    ? (wish.min ?? 0) < EPISODE_OR_FILM
    : (wish.max ?? Infinity) > EPISODE_OR_FILM;
}

function survives(wish: Wish, reading: Reading, held: Wish[]): boolean {
  const { wishes, manner, drops, dropKinds } = reading;
  if (dropKinds.includes(wish.kind) || drops.some((drop) => overlap(drop, wish))) return false;
  // "Lighter" after "scary" is a change of mood, even though it only compares.
  if (manner === "add")
    return wish.kind !== "mood" || !wishes.some((other) => rulesOut(other, wish));
  if (isRange(wish)) {
    // An open range can be closed by another ("before 2000"); a closed or corrected one gives way.
    const givesWay = manner === "swap" || (wish.min !== undefined && wish.max !== undefined);
    return !(givesWay && wishes.some((other) => isRange(other) && other.kind === wish.kind));
  }
  const isRestated = wishes.some((other) => overlap(other, wish));
  return isRestated || !wishes.some((other) => replaces(other, wish, reading, held));
}

/** Dislikes outlast the request they came with, until the viewer starts over. */
export const lasting = (wishes: Wish[]): Wish[] => wishes.filter(isAgainst);

/** What is left of the last request's wishes once the reading is applied, and whether it is a new request. */
export function carryOver(held: Wish[], reading: Reading): { kept: Wish[]; isNew: boolean } {
  if (reading.manner === "restart") return { kept: [], isNew: true };
  if (movesOn(held, reading)) return { kept: lasting(held), isNew: true };

  const [before, now] = [held, reading.wishes].map(
    (wishes) => wishes.find((wish) => wish.kind === "type")?.type,
  );
  const fitting = before && now && before !== now ? held.filter((wish) => suits(wish, now)) : held;
  return { kept: fitting.filter((wish) => survives(wish, reading, held)), isNew: false };
}
