import type { Mood, Wish } from "@tracker/contract/assistant-request";
import type { TitleRef } from "@tracker/contract/assistant-turn";

import { genre } from "./meaning";
import { MOODS } from "./moods";

/** Moods that are a genre by another name. */
const GENRE_OF: Partial<Record<Mood, string>> = {
  funny: "Comedy",
  scary: "Horror",
  romantic: "Romance",
  tense: "Thriller",
  exciting: "Action",
};
const OPPOSITE_MOOD: Partial<Record<Mood, Mood>> = { popular: "obscure", obscure: "popular" };

export const isAgainst = (wish: Wish): boolean => "not" in wish && wish.not === true;
export const isTopic = (wish: Wish): boolean =>
  !isAgainst(wish) && (wish.kind === "genre" || wish.kind === "mood" || wish.kind === "subject");
/** Says what the answer is about, and not merely how long, how old or where. */
export const isContent = (wish: Wish): boolean =>
  isTopic(wish) || (!isAgainst(wish) && (wish.kind === "person" || wish.kind === "like"));

export const likeWish = ({ id, name, year }: Pick<TitleRef, "id" | "name" | "year">): Wish => ({
  kind: "like",
  id,
  name,
  year,
});

export function asGenre(wish: Wish): Wish {
  const name = wish.kind === "mood" && !wish.not && GENRE_OF[wish.mood];
  return name ? genre(name) : wish;
}

/** Whether a mood cannot be had together with a wish for, or against, a genre. */
export function rulesOut(wish: Wish, other: Wish): boolean {
  const rival = asGenre(other);
  if (wish.kind !== "mood" || wish.not || rival.kind !== "genre") return false;
  const { needs, never } = MOODS[wish.mood];
  return rival.not
    ? needs?.every((name) => rival.anyOf.includes(name)) === true
    : rival.anyOf.every((name) => never?.includes(name));
}

/** What "not" makes of a wish. */
export function opposite(asked: Wish): Wish[] {
  const wish = asGenre(asked);
  switch (wish.kind) {
    case "type":
      return [{ kind: "type", type: wish.type === "movie" ? "show" : "movie" }];
    case "ended":
      return [{ kind: "ended", ended: !wish.ended }];
    case "score":
      return [];
    case "runtime":
      return [
        wish.min === undefined
          ? { kind: "runtime", min: wish.max! + 1 }
          : { kind: "runtime", max: Math.max(0, wish.min - 1) },
      ];
    case "years":
      if (wish.min === undefined) return [{ kind: "years", min: wish.max! + 1 }];
      return [
        wish.max === undefined ? { kind: "years", max: wish.min - 1 } : { ...wish, not: true },
      ];
    case "person":
      return [{ kind: "person", anyOf: wish.anyOf, not: true }];
    case "mood": {
      const other = OPPOSITE_MOOD[wish.mood];
      return [other ? { kind: "mood", mood: other } : { ...wish, not: true }];
    }
    default:
      return [{ ...wish, not: !wish.not || undefined }];
  }
}

/** One wish that either of two satisfies, where the request model can say so. */
export function either(first: Wish, second: Wish): Wish | undefined {
  const [a, b] = [asGenre(first), asGenre(second)];
  if (!("anyOf" in a && "anyOf" in b) || a.not || b.not) return undefined;
  const anyOf = [...new Set([...a.anyOf, ...b.anyOf])].slice(0, 60);
  if (a.kind === b.kind && a.kind !== "subject") return { ...a, anyOf };
  if (!isTopic(a) || !isTopic(b)) return undefined;
  if (overlap(a, b)) return a;
  const label = [a, b]
    .map((wish) => ("label" in wish ? wish.label : wish.anyOf.join(" / ")))
    .join(" / ");
  return { kind: "subject", label: label.slice(0, 200), anyOf };
}

/** Whether two wishes speak of the same thing, for it or against it. */
export function overlap(first: Wish, second: Wish): boolean {
  const [a, b] = [asGenre(first), asGenre(second)];
  if (a.kind === "subject" && b.kind === "subject") return a.label === b.label;
  if (a.kind === "mood" && b.kind === "mood") return a.mood === b.mood;
  if (a.kind === "like" && b.kind === "like") return a.id === b.id;
  if (a.kind !== b.kind) return false;
  return "anyOf" in a && "anyOf" in b ? a.anyOf.some((name) => b.anyOf.includes(name)) : true;
}
