import type { Cue, Meaning } from "./meaning";
import type { Word } from "./words";

/** A run of words with one meaning. */
export type Mark = Meaning & { words: Word[] };

export const isCue = (mark: Meaning | undefined, ...cues: Cue[]): boolean =>
  mark?.is === "cue" && cues.includes(mark.cue);

export const isKind = (mark: Meaning | undefined, ...kinds: string[]): boolean =>
  mark?.is === "wishes" && mark.wishes.every(({ kind }) => kinds.includes(kind));

/** Outside our own vocabulary, whether or not the catalog has it as a keyword. */
export const isStrange = (mark: Meaning | undefined): boolean =>
  mark?.is === "unknown" || mark?.is === "keyword";

export const isName = (mark: Meaning): boolean =>
  isStrange(mark) || mark.is === "title" || mark.is === "person";

export const isPlaceWord = (mark: Mark | undefined): boolean =>
  mark?.words.length === 1 &&
  /^(?:in|on|at|aboard|onboard|inside|near|around|during)$/.test(mark.words[0]!.text);
