import type { Steps } from "../slices";
import { invertFactor, solve, type Triangle } from "./cholesky";

/*
 * EASE (Steck 2019), solved over people instead of titles. With X the people-by-titles matrix and
 * M = Xᵀ(XXᵀ + λI)⁻¹X, a history x scores title j as (xM)ⱼ / (1 - Mⱼⱼ). That is exact, and its
 * cost follows the number of people, not the size of the catalog.
 */

/** How much one person liked each title, above 0. */
export type Likes = [titleId: string, liking: number][];

export interface Training {
  lambda: number;
  /** Titles that fewer people liked are left out. */
  leastPeople: number;
}

/** Who liked a title, in ascending order, and how much. */
interface Column {
  titleId: string;
  people: Int32Array;
  likings: Float64Array;
  length: number;
  /** 1 - Mⱼⱼ. */
  residual: number;
}

/** Keeps a few shared fans from making two little-known titles look inseparable. */
const CO_LIKING_DOUBT = 3;

function* columnsOf(people: Likes[], leastPeople: number): Steps<Column[]> {
  const byId = new Map<string, { people: number[]; likings: number[] }>();
  for (const [person, likes] of people.entries()) {
    for (const [titleId, liking] of likes) {
      if (!byId.has(titleId)) byId.set(titleId, { people: [], likings: [] });
      byId.get(titleId)!.people.push(person);
      byId.get(titleId)!.likings.push(liking);
    }
    yield;
  }
  return [...byId]
    .filter(([, fans]) => fans.people.length >= leastPeople)
    .map(([titleId, fans]) => ({
      titleId,
      people: Int32Array.from(fans.people),
      likings: Float64Array.from(fans.likings),
      length: Math.hypot(...fans.likings),
      residual: 1,
    }));
}

function* gramOf(columns: Column[], size: number, lambda: number): Steps<Triangle> {
  const gram = Array.from({ length: size }, (_, row) => new Float64Array(row + 1));
  gram.forEach((row, i) => (row[i] = lambda));
  for (const { people, likings } of columns) {
    for (let a = 0; a < people.length; a++) {
      const row = gram[people[a]!]!;
      for (let b = 0; b <= a; b++) row[people[b]!]! += likings[a]! * likings[b]!;
    }
    yield;
  }
  return gram;
}

function project({ people, likings }: Column, onto: Float64Array): number {
  let sum = 0;
  for (let i = 0; i < people.length && people[i]! < onto.length; i++) {
    sum += likings[i]! * onto[people[i]!]!;
  }
  return sum;
}

/** Learns from who liked what. No person may list a title twice. */
export function* trainAudience(people: Likes[], { lambda, leastPeople }: Training) {
  const columns = yield* columnsOf(people, leastPeople);
  const factor = yield* gramOf(columns, people.length, lambda);
  yield* invertFactor(factor);
  for (const column of columns) {
    for (const row of factor) column.residual -= project(column, row) ** 2;
    yield;
  }
  const byId = new Map(columns.map((column) => [column.titleId, column]));

  /** For each person, how much of the history they share. */
  function kindred(history: Likes): Float64Array {
    const shares = new Float64Array(people.length);
    for (const [titleId, weight] of history) {
      const column = byId.get(titleId);
      column?.people.forEach((person, i) => (shares[person]! += weight * column.likings[i]!));
    }
    return shares;
  }

  return {
    knows: (titleId: string) => byId.has(titleId),

    titleIds: [...byId.keys()],

    /** How well each of `titleIds` follows from a history. */
    predict(history: Likes): number[] {
      const weights = solve(factor, kindred(history));
      return columns.map((column) => project(column, weights) / column.residual);
    },

    /** How far any title's fans are this one's too, from 0 to 1. */
    coLikingWith(titleId: string) {
      const seed = byId.get(titleId);
      if (!seed) return undefined;
      const fans = kindred([[titleId, 1]]);
      return (otherId: string) => {
        const other = byId.get(otherId);
        return other ? project(other, fans) / (seed.length * other.length + CO_LIKING_DOUBT) : 0;
      };
    },
  };
}

export type Audience = ReturnType<typeof trainAudience> extends Steps<infer Model> ? Model : never;
