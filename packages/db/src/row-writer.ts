import type { SQLQueryBindings } from "bun:sqlite";

import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Db } from "./open";

/**
 * Inserts or replaces whole rows, and gives the row's key. It is for loads of millions of rows, where
 * Drizzle's own prepared statements spend longer on their parameters than SQLite does on the write.
 */
export function rowWriter<Table extends SQLiteTable>(db: Db, table: Table) {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const statement = db.$client.prepare(
    `insert or replace into ${getTableName(table)} (${names}) values (${names.map(() => "?")})`,
  );
  return (row: Table["$inferInsert"]): number => {
    const values = columns.map(([field, column]) => {
      const value: unknown = row[field as keyof typeof row];
      return value == null ? null : column.mapToDriverValue(value);
    });
    return Number(statement.run(...(values as SQLQueryBindings[])).lastInsertRowid);
  };
}
