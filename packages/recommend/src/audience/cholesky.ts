import type { Steps } from "../slices";

/* Written here, not taken from a matrix library, because it has to pause between rows. */

/** A lower triangular matrix: row `i` has `i + 1` numbers. */
export type Triangle = Float64Array[];

export function dot(a: Float64Array, b: Float64Array, length: number): number {
  let sum = 0;
  for (let i = 0; i < length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** Turns the lower half of a positive definite matrix A into W, such that A⁻¹ = WᵀW. */
export function* invertFactor(rows: Triangle): Steps {
  for (const [i, row] of rows.entries()) {
    for (let j = 0; j < i; j++) row[j] = (row[j]! - dot(row, rows[j]!, j)) / rows[j]![j]!;
    row[i] = Math.sqrt(row[i]! - dot(row, row, i));
    yield;
  }
  for (const [i, row] of rows.entries()) {
    const inverse = new Float64Array(i + 1);
    for (let j = 0; j < i; j++) addScaled(inverse, rows[j]!, -row[j]! / row[i]!);
    inverse[i] = 1 / row[i]!;
    rows[i] = inverse;
    yield;
  }
}

function addScaled(sum: Float64Array, row: Float64Array, factor: number) {
  for (let i = 0; i < row.length; i++) sum[i]! += factor * row[i]!;
}

/** A⁻¹v, given the W that `invertFactor` left. */
export function solve(factor: Triangle, vector: Float64Array): Float64Array {
  const solution = new Float64Array(vector.length);
  for (const row of factor) addScaled(solution, row, dot(row, vector, row.length));
  return solution;
}
