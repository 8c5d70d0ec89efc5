import type { Cue, Meaning } from "./meaning";
import type { Word } from "./words";

/** A run of words with one meaning. */
export type Mark = Meaning & { words: Word[] };

export const isCue = (mark: Meaning | undefined, ...cues: Cue[]): boolean =>
  mark?.is === "cue" && cues.includes(mark.cue);

export const isKind = (mark: Meaning | undefined, ...kinds: string[]): boolean =>
  mark?.is === "wishes" && mark.wishes.every(({ kind }) => kinds.includes(kind));
