import type { z } from "zod";

import type { Row } from "../files/table";
import type { FormatName } from "../history";
import type { HistoryBuilder } from "../history-builder";
import { forEachPaced, type Pause } from "../pause";

export interface Reading {
  file: string;
  /** Names this file's own account of plays. */
  account: string;
  history: HistoryBuilder;
  pause: Pause;
  /** Values that one file leaves for another of the same import. */
  shared: Map<string, unknown>;
  /** Runs once every file has been read. */
  afterwards(step: () => void): void;
}

export interface TableFormat {
  name: FormatName;
  /** Column keys that together identify the format. */
  columns: string[];
  /** Columns that show a file to be another tracker's, where `columns` alone are too common. */
  foreignColumns?: string[];
  dateColumns: string[];
  /** Returns the reader of each row. `preamble` is what stands above the header. */
  open(reading: Reading, table: { columns: string[]; preamble: string[][] }): (row: Row) => void;
}

export interface JsonFormat {
  name: FormatName;
  recognises(json: unknown): boolean;
  read(json: unknown, reading: Reading): Promise<void>;
}

export function field(json: unknown, key: string): unknown {
  return typeof json === "object" && json !== null ? Reflect.get(json, key) : undefined;
}

/** Whether `json` is an array with a row, near its start, that has one of these keys. */
export function hasRowsWith(json: unknown, ...keys: string[]): json is unknown[] {
  return (
    Array.isArray(json) &&
    json.slice(0, 20).some((row) => keys.some((key) => field(row, key) !== undefined))
  );
}

/** Visits each row that fits the schema. The rest, and any for which `visit` says false, are reported. */
export function readJsonRows<T>(
  rows: unknown,
  schema: z.ZodType<T>,
  { file, history, pause }: Reading,
  visit: (row: T, index: number) => boolean | void,
): Promise<void> {
  return forEachPaced(Array.isArray(rows) ? rows : [], pause, (row: unknown, index) => {
    const parsed = schema.safeParse(row);
    if (parsed.success && visit(parsed.data, index) !== false) return;
    const value = JSON.stringify(row).slice(0, 80);
    history.omissions.push({ kind: "row", file, row: index + 1, value });
  });
}

export function isNamed({ name, ids }: { name?: string; ids: object }): boolean {
  return name !== undefined || Object.keys(ids).length > 0;
}

/** The value under `key` in `reading.shared`, made on first use. */
export function sharedValue<T>({ shared }: Reading, key: string, create: () => T): T {
  if (!shared.has(key)) shared.set(key, create());
  return shared.get(key) as T;
}
