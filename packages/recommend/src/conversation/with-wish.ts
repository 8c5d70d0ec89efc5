import { MAX_WISHES, type Wish, type WishOf } from "@tracker/contract/assistant-request";

import { isAgainst, overlap, rulesOut } from "../understand/wish-logic";

type Range = WishOf<"years" | "runtime">;

export const isRange = (wish: Wish): wish is Range =>
  (wish.kind === "years" || wish.kind === "runtime") && !isAgainst(wish);

/** "After 1990" and then "before 2000" make one range; bounds that cannot meet leave the later one. */
function narrow(held: Range, wish: Range): Range {
  const joined = { ...wish, min: wish.min ?? held.min, max: wish.max ?? held.max };
  return (joined.min ?? 0) <= (joined.max ?? Infinity) ? joined : wish;
}

/** What remains of an earlier wish beside a new one. */
function besides(wish: Wish, held: Wish): Wish | undefined {
  if (rulesOut(held, wish)) return undefined;
  if (held.kind === "provider" && wish.kind === "provider" && !held.not && !wish.not)
    return undefined;
  if (held.kind === "years" && wish.kind === "years" && (held.not || wish.not)) {
    return held.min === wish.min && held.max === wish.max ? undefined : held;
  }
  if (!overlap(held, wish)) return held;
  // "Horror or comedy" and then "no horror" leaves comedy.
  if (!("anyOf" in held && "anyOf" in wish && wish.not)) return undefined;
  const anyOf = held.anyOf.filter((name) => !wish.anyOf.includes(name));
  return anyOf.length > 0 ? { ...held, anyOf } : undefined;
}

/** Adds a wish, in place of any that it repeats or contradicts. */
export function withWish(wishes: Wish[], wish: Wish): Wish[] {
  // A genre outranks a mood that would rule it out: "fun horror", "scary, for a sleepover".
  const isOutranked = wishes.some((held) => !isAgainst(held) && rulesOut(wish, held));
  if (isOutranked) return wishes;
  const range = wishes.filter(isRange).find(({ kind }) => kind === wish.kind);
  const added = range && isRange(wish) ? narrow(range, wish) : wish;
  return [...wishes.flatMap((held) => besides(wish, held) ?? []), added].slice(-MAX_WISHES);
}
