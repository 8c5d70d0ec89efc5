import type { Vector } from "./space";

/*
 * A title's tone is a point among the genres: part its own labels, part the genres that its words
 * usually come with. "Cartel" and "kingpin" lean to crime, so two titles can be near in tone
 * without sharing a word, and a show with no genre at all still has one.
 */

/** Genres past this many, the rarest in a catalog, still filter but add nothing to a tone. */
export const TONE_SIZE = 40;
/** The part of a tone that comes from words, beside 1 from labels. */
const WORDS_SHARE = 1.2;
/** Pulls a term that few titles use toward the average. */
const DOUBT = 2;

export type Tone = Float32Array;
export const emptyTone = (): Tone => new Float32Array(TONE_SIZE);

/** The genres of an index: where each lies in a tone, and how many titles have it. */
export interface GenreTable {
  axes: Map<string, number>;
  counts: Float32Array;
}

export function toneCosine(a: Tone, b: Tone, size: number): number {
  let sum = 0;
  for (let axis = 0; axis < size; axis++) sum += a[axis]! * b[axis]!;
  return sum;
}

export function normalise(tone: Tone): Tone {
  const length = Math.sqrt(toneCosine(tone, tone, TONE_SIZE)) || 1;
  for (let axis = 0; axis < TONE_SIZE; axis++) tone[axis]! /= length;
  return tone;
}

/** Counts a title's genres, and gives their axes. */
export function countGenres({ axes, counts }: GenreTable, genres: string[]): number[] {
  const found: number[] = [];
  for (const genre of genres) {
    if (!axes.has(genre) && axes.size < TONE_SIZE) axes.set(genre, axes.size);
    const axis = axes.get(genre);
    if (axis === undefined) continue;
    counts[axis]!++;
    found.push(axis);
  }
  return found;
}

/** Labels as a tone, in which a rare genre such as Western says more than Drama. */
export function labelledTone({ counts }: GenreTable, axes: number[], titleCount: number): Tone {
  const tone = emptyTone();
  for (const axis of axes) tone[axis] = Math.log(1 + titleCount / counts[axis]!);
  return normalise(tone);
}

/** Notes that a title's terms came with its genres. */
export function associate(terms: Vector, axes: number[], labelled: Tone, average: Tone) {
  for (const axis of axes) average[axis]! += labelled[axis]!;
  for (const feature of terms.features) {
    // A term of one title could only repeat that title's labels.
    if (feature.count < 2) continue;
    const sums = (feature.genreSums ??= emptyTone());
    for (const axis of axes) sums[axis]! += labelled[axis]!;
  }
}

/** Mixes into `tone` how the genres of its terms differ from those of all titles. */
export function addWordTone(tone: Tone, terms: Vector, totals: Tone, titleCount: number) {
  const spoken = emptyTone();
  let expected = 0;
  terms.features.forEach(({ genreSums, count }, i) => {
    if (!genreSums) return;
    const weight = terms.weights[i]! / (count + DOUBT);
    expected += (weight * count) / titleCount;
    for (let axis = 0; axis < TONE_SIZE; axis++) spoken[axis]! += weight * genreSums[axis]!;
  });
  for (let axis = 0; axis < TONE_SIZE; axis++) spoken[axis]! -= expected * totals[axis]!;
  normalise(spoken);
  for (let axis = 0; axis < TONE_SIZE; axis++) tone[axis]! += WORDS_SHARE * spoken[axis]!;
  normalise(tone);
}
