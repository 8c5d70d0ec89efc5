import type { Wish } from "@tracker/contract/assistant-request";
import type { Names, Note, Step, TitleRef } from "@tracker/contract/assistant-turn";

import type { Vague } from "./meaning";

/** What one prompt said, before it meets the request that it may refine. */
export interface Reading {
  wishes: Wish[];
  /** Those of `wishes` that rest on a loose word, and may be left out if nothing fits them. */
  guesses: Wish[];
  /** Wishes to forget, whether they were for or against. */
  drops: Wish[];
  dropKinds: Wish["kind"][];
  vague: Vague[];
  steps: Step[];
  /** The titles behind the `like` wishes. */
  seeds: (TitleRef & Partial<Pick<Names["titles"][number], "genres">>)[];
  alternatives: TitleRef[];
  excludeIds: string[];
  /** How the words relate to what came before, when they say. */
  manner?: "add" | "swap" | "restart";
  /** It reads as a whole request ("a war movie"), not as a fragment ("with Tom Hanks"). */
  isWhole: boolean;
  /** It says yes to what the assistant offered. */
  agrees: boolean;
  /** It takes back the last request, and the rest applies to the one before. */
  undoes: boolean;
  /** Words that meant nothing to us. */
  unread: string[];
  notes: Note[];
}

export const emptyReading = (): Reading => ({
  wishes: [],
  guesses: [],
  drops: [],
  dropKinds: [],
  vague: [],
  steps: [],
  seeds: [],
  alternatives: [],
  excludeIds: [],
  isWhole: false,
  agrees: false,
  undoes: false,
  unread: [],
  notes: [],
});

export const asksForSomething = (reading: Reading): boolean =>
  [
    reading.wishes,
    reading.drops,
    reading.dropKinds,
    reading.vague,
    reading.steps,
    reading.excludeIds,
  ].some((list) => list.length > 0);
