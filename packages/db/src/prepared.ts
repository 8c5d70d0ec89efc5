import { type Placeholder, type SQLWrapper, sql } from "drizzle-orm";

import type { Db } from "./open";

/** Builds something once for each database: prepared statements, mostly. */
export function perDatabase<T>(build: (db: Db) => T): (db: Db) => T {
  const built = new WeakMap<Db, T>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db) as T;
  };
}

/** `column in (...)` for a list of any length, bound as one JSON array. */
export const inJsonList = (column: SQLWrapper, json: string | Placeholder) =>
  sql`${column} in (select value from json_each(${json}))`;

export type WithoutNulls<Row> = {
  [K in keyof Row as null extends Row[K] ? never : K]: Row[K];
} & {
  [K in keyof Row as null extends Row[K] ? K : never]?: NonNullable<Row[K]>;
};

/** SQL's nulls become absent fields, as the contract has them. */
export function withoutNulls<Row extends object>(row: Row): WithoutNulls<Row> {
  const present: Record<string, unknown> = {};
  for (const field in row) if (row[field] !== null) present[field] = row[field];
  return present as WithoutNulls<Row>;
}
