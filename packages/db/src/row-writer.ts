import type { SQLQueryBindings } from "bun:sqlite";

import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Db } from "./open";

/**
 * Writes whole rows, and gives the row's key. It is for loads of millions of rows, where Drizzle's own
 * prepared statements spend longer on their parameters than SQLite does on the write. "fail" is for
 * new rows: unlike the other answers to a conflict, it makes SQLite keep no copy of the pages it changes.
 */
export function rowWriter<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  onConflict: "fail" | "replace" = "fail",
) {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const statement = db.$client.prepare(
    `insert or ${onConflict} into ${getTableName(table)} (${names}) values (${names.map(() => "?")})`,
  );
  const cells = columns.map(([field, column]) => ({ field, column }));
  return (row: Table["$inferInsert"]): number => {
    const values = cells.map(({ field, column }) => {
      const value: unknown = row[field as keyof typeof row];
      return value == null ? null : column.mapToDriverValue(value);
    });
    return Number(statement.run(...(values as SQLQueryBindings[])).lastInsertRowid);
  };
}
