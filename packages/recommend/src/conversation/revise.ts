import { MAX_WISHES, type Wish, type WishOf } from "@tracker/contract/assistant-request";

import { MOODS } from "../understand/moods";
import type { Reading } from "../understand/reading";
import { asGenre, isAgainst, isContent, isTopic, overlap } from "../understand/wish-logic";

type Range = WishOf<"years" | "runtime">;

const isRange = (wish: Wish): wish is Range =>
  (wish.kind === "years" || wish.kind === "runtime") && !isAgainst(wish);

/** "After 1990" and then "before 2000" make one range; bounds that cannot meet leave the later one. */
function narrow(held: Range, wish: Range): Range {
  const joined = { ...wish, min: wish.min ?? held.min, max: wish.max ?? held.max };
  return (joined.min ?? 0) <= (joined.max ?? Infinity) ? joined : wish;
}

function rulesOut(wish: Wish, other: Wish): boolean {
  const genre = asGenre(other);
  if (wish.kind !== "mood" || wish.not || genre.kind !== "genre") return false;
  const { needs, never } = MOODS[wish.mood];
  return genre.not
    ? needs?.every((name) => genre.anyOf.includes(name)) === true
    : genre.anyOf.every((name) => never?.includes(name));
}

/** Adds a wish, in place of any that it repeats or contradicts. */
export function withWish(wishes: Wish[], wish: Wish): Wish[] {
  // A genre outranks a mood that would rule it out: "a horror film that is fun".
  if (wishes.some((other) => !isAgainst(other) && other.kind === "genre" && rulesOut(wish, other)))
    return wishes;
  const held = wishes.find((other): other is Range => isRange(other) && other.kind === wish.kind);
  const added = held && isRange(wish) ? narrow(held, wish) : wish;
  const kept = wishes.flatMap((other): Wish[] => {
    if (rulesOut(other, wish)) return [];
    if (other.kind === "provider" && wish.kind === "provider" && !other.not && !wish.not) return [];
    if (
      !overlap(other, wish) ||
      (other.kind === "years" &&
        (isAgainst(wish) || isAgainst(other)) &&
        !(other.min === (wish as Range).min && other.max === (wish as Range).max))
    )
      return [other];
    // "Horror or comedy" and then "no horror" leaves comedy.
    const anyOf =
      other.kind === "genre" && wish.kind === "genre" && wish.not
        ? other.anyOf.filter((name) => !wish.anyOf.includes(name))
        : [];
    return anyOf.length > 0 ? [{ ...(other as WishOf<"genre">), anyOf }] : [];
  });
  return [...kept, added].slice(-MAX_WISHES);
}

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
  const [seed] = reading.seeds;
  if (seed)
    return held.some(
      (wish) =>
        isContent(wish) &&
        !(wish.kind === "genre" && wish.anyOf.some((name) => seed.genres?.includes(name))),
    );
  const isRestated = reading.wishes.some(
    (wish) => isContent(wish) && held.some((other) => isContent(other) && overlap(other, wish)),
  );
  const namesKind = reading.wishes.some(({ kind }) => kind === "type");
  const isDetailed =
    reading.wishes.length > 1 && reading.wishes.some(({ kind }) => kind === "genre");
  if (isDetailed && held.some((wish) => wish.kind === "like" && !wish.not)) return true;
  return (
    !isRestated &&
    reading.wishes.some((wish) =>
      held.some(
        (other) =>
          replaces(wish, other, reading, held) ||
          (namesKind &&
            isTopic(wish) &&
            (isTopic(other) || other.kind === "like") &&
            !isAgainst(other)),
      ),
    )
  );
}

/** Dislikes outlast the request they came with, until the viewer starts over. */
export const lasting = (wishes: Wish[]): Wish[] => wishes.filter(isAgainst);

/** What is left of the last request's wishes once the reading is applied, and whether it is a new request. */
export function carryOver(held: Wish[], reading: Reading): { kept: Wish[]; isNew: boolean } {
  if (reading.manner === "restart") return { kept: [], isNew: true };
  if (movesOn(held, reading)) return { kept: lasting(held), isNew: true };

  const type = reading.wishes.find((wish) => wish.kind === "type")?.type;
  const changesType = held.some(
    (wish) => wish.kind === "type" && type !== undefined && wish.type !== type,
  );
  const kept = held.filter((wish) => {
    if (reading.dropKinds.includes(wish.kind) || reading.drops.some((drop) => overlap(drop, wish)))
      return false;
    // A film's length says nothing about an episode's, and films do not end or go on.
    if (
      changesType &&
      (wish.kind === "ended" ||
        (wish.kind === "runtime" &&
          (type === "show" ? (wish.min ?? 0) > 60 : (wish.max ?? Infinity) <= 65)))
    )
      return false;
    if (
      isRange(wish) &&
      (reading.manner === "swap" || (wish.min !== undefined && wish.max !== undefined)) &&
      reading.wishes.some(({ kind }) => kind === wish.kind) &&
      reading.manner !== "add"
    )
      return reading.wishes.some((other) => other.kind === wish.kind && isAgainst(other));
    const isRestated = reading.wishes.some((other) => overlap(other, wish));
    return (
      reading.manner === "add" ||
      isRestated ||
      !reading.wishes.some((other) => replaces(other, wish, reading, held))
    );
  });
  return { kept, isNew: false };
}
