/** A word, keyword or person, and the titles that have it. */
export interface Feature {
  key: string;
  /** How many titles have it. */
  count: number;
  /** The titles' positions in the index, and its weight in each. */
  positions: number[];
  weights: number[];
  /** For a term: the summed genre vectors of its titles. */
  genreSums?: Float32Array;
}

/** A sparse vector of length 1. */
export interface Vector {
  features: Feature[];
  weights: number[];
}

/** Features by key: the dimensions of TF-IDF vectors, and their inverted index. */
export type Space = Map<string, Feature>;

/** Counts a title's features. The vector holds raw weights until `weigh` has seen it. */
export function countIn(space: Space, mentions: Map<string, number>): Vector {
  const vector: Vector = { features: [], weights: [] };
  mentions.forEach((weight, key) => {
    let feature = space.get(key);
    if (!feature) {
      feature = { key, count: 0, positions: [], weights: [], genreSums: undefined };
      space.set(key, feature);
    }
    feature.count++;
    vector.features.push(feature);
    vector.weights.push(weight);
  });
  // Copied, since a list that grew by pushing holds on to up to twice the room it needs.
  return { features: vector.features.slice(), weights: vector.weights.slice() };
}

export const rarity = (feature: Feature, titleCount: number) =>
  Math.log((titleCount + 1) / feature.count);

/** Weighs a counted vector by rarity, and files it under the title's position. */
export function weigh({ features, weights }: Vector, position: number, titleCount: number) {
  let squares = 0;
  for (let i = 0; i < features.length; i++) {
    squares += (weights[i]! *= rarity(features[i]!, titleCount)) ** 2;
  }
  const length = Math.sqrt(squares) || 1;
  for (let i = 0; i < features.length; i++) {
    features[i]!.positions.push(position);
    features[i]!.weights.push((weights[i]! /= length));
  }
}

/** The dot product of a vector with every title, by position. */
export function overlapWithAll(vector: Vector, titleCount: number): Float32Array {
  const overlaps = new Float32Array(titleCount);
  vector.features.forEach(({ positions, weights }, i) => {
    const weight = vector.weights[i]!;
    for (let at = 0; at < positions.length; at++) {
      overlaps[positions[at]!]! += weight * weights[at]!;
    }
  });
  return overlaps;
}

/** What two vectors share, each feature with its part of their dot product, largest first. */
export function shared(a: Vector, b: Vector) {
  const parts: { feature: Feature; part: number }[] = [];
  a.features.forEach((feature, i) => {
    const j = b.features.indexOf(feature);
    if (j >= 0) parts.push({ feature, part: a.weights[i]! * b.weights[j]! });
  });
  return parts.sort((x, y) => y.part - x.part);
}

export const overlap = (a: Vector, b: Vector) =>
  shared(a, b).reduce((sum, { part }) => sum + part, 0);

/** The weighted sum of vectors. */
export function blend(parts: { vector: Vector; weight: number }[]): Vector {
  const sums = new Map<Feature, number>();
  for (const { vector, weight } of parts) {
    for (let i = 0; i < vector.features.length; i++) {
      const feature = vector.features[i]!;
      sums.set(feature, (sums.get(feature) ?? 0) + weight * vector.weights[i]!);
    }
  }
  return { features: [...sums.keys()], weights: [...sums.values()] };
}
