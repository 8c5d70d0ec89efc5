import type { Mood, Wish, WishOf } from "@tracker/contract/assistant-request";
import type { Names, Step } from "@tracker/contract/assistant-turn";

/** Words that change how their neighbours are read. */
export type Cue =
  | "not" // no horror
  | "unwanted" // horror is out
  | "too" // too long
  | "less"
  | "more"
  | "like" // similar to Heat
  | "madeBy" // from the director of Heat
  | "castOf" // the guy from Heat
  | "liked" // I loved Heat
  | "disliked"
  | "seen"
  | "alike" // Heat vibes
  | "about"
  | "with"
  | "starring"
  | "by"
  | "or"
  | "and"
  | "but"
  | "want"
  | "whatever" // I don't mind horror
  | "allowed" // horror is fine
  | "drop" // forget the horror
  | "add" // also, make it
  | "swap" // actually, instead
  | "restart"
  | "undo"
  | "yes";

/** Wishes whose bounds depend on the kind of title and on what the catalog holds. */
export type Vague = "short" | "long" | "recent" | "old";

export type Meaning =
  /** `negated` is what a "not" makes of them, where that is more than the first one's opposite. */
  | { is: "wishes"; wishes: Wish[]; negated?: Wish[] }
  | { is: "vague"; vague: Vague }
  | { is: "step"; step: Step }
  | { is: "cue"; cue: Cue }
  | { is: "any"; kinds: Wish["kind"][] }
  | { is: "ordinal"; index: number }
  /** "A decade earlier". */
  | { is: "shift"; years: number }
  /** "Not him", "someone else". */
  | { is: "other-people" }
  | { is: "title"; matches: Names["titles"] }
  | { is: "person"; matches: Names["people"] }
  | { is: "keyword"; keyword: string }
  | { is: "filler" }
  | { is: "unknown" };

export const genre = (...anyOf: string[]): WishOf<"genre"> => ({ kind: "genre", anyOf });
export const mood = (name: Mood): Wish => ({ kind: "mood", mood: name });
export const subject = (label: string, anyOf = [label]): WishOf<"subject"> => ({
  kind: "subject",
  label,
  anyOf,
});
export const no = (wish: WishOf<"genre" | "subject">): Wish => ({ ...wish, not: true });
export const MOVIE: Wish = { kind: "type", type: "movie" };
export const SHOW: Wish = { kind: "type", type: "show" };

export const wishes = (...list: Wish[]) => ({ is: "wishes" as const, wishes: list });

/** Comma-separated phrases, and what each of them means. */
export type Entry = [phrases: string, meaning: Meaning];

export const phrasesIn = (list: string): string[] =>
  list.split(",").map((phrase) => phrase.trim().replace(/\s+/g, " "));

/** A wish read from figures, and the text that it took up. */
export interface Quantity {
  matched: string;
  wish: Wish;
}
