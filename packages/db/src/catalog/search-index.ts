import type { Match } from "@tracker/contract/search/run";

import type { Db } from "../open";

const KINDS = ["movie", "show", "person"] as const;
export type SearchKind = (typeof KINDS)[number];

const KEYS = 2 ** 32;
const PLACES = 1024;
const KIND_ROWS = PLACES * KEYS;

/**
 * A search row's id spells kind, then popularity downward, then key. FTS5 gives matches in the order
 * of their ids, so the most popular few of one kind are read without sorting the rest.
 */
export const searchRowOf = (kind: SearchKind, popularity: number, key: number) =>
  (KINDS.indexOf(kind) * PLACES + 1000 - Math.round(popularity * 10)) * KEYS + key;

const firstRowOf = (kind: SearchKind) => searchRowOf(kind, 100, 0);

const quoted = (term: string) => (term.endsWith("*") ? `"${term.slice(0, -1)}"*` : `"${term}"`);

/** The most popular matches of each kind, or of `only` one. `place` is lower for the more popular. */
export function findMatches(db: Db, match: Match, only: SearchKind | undefined, limit: number) {
  const expression = match.map((terms) => `(${terms.map(quoted).join(" OR ")})`).join(" AND ");
  const rows = db.$client.query<{ rowid: number }, [string, number, number, number]>(
    `select rowid from search where search match ?
     and rowid >= cast(? as integer) and rowid < cast(? as integer) order by rowid limit ?`,
  );
  const between = (first: SearchKind, last: SearchKind) =>
    rows.all(expression, firstRowOf(first), firstRowOf(last) + KIND_ROWS, limit);

  // Each query works out a word's endings anew, and most match so little that one gives every kind.
  const ofAny = between(only ?? "movie", only ?? "person");
  const isAll = only || ofAny.length < limit;
  const found = isAll
    ? ofAny
    : [
        ...ofAny.filter(({ rowid }) => rowid < firstRowOf("show")),
        ...between("show", "show"),
        ...between("person", "person"),
      ];
  return found.map(({ rowid }) => ({
    kind: KINDS[Math.floor(rowid / KIND_ROWS)] as SearchKind,
    key: rowid % KEYS,
    place: rowid % KIND_ROWS,
  }));
}

/** Those of the spellings that some name contains. */
export function knownWords(db: Db, spellings: readonly string[]): string[] {
  return db.$client
    .query<{ word: string }, [string]>(
      "select word from json_each(?) cross join search_words on word = value",
    )
    .all(JSON.stringify(spellings))
    .map(({ word }) => word);
}

export interface SearchEntry {
  row: number;
  previousRow: number | null;
  terms: string[];
  words: Iterable<string>;
}

export function writeSearchEntries(db: Db, entries: SearchEntry[]) {
  const remove = db.$client.query("delete from search where rowid = cast(? as integer)");
  const insert = db.$client.query(
    "insert into search (rowid, words) values (cast(? as integer), ?)",
  );
  for (const { previousRow } of entries) if (previousRow !== null) remove.run(previousRow);
  // FTS5 writes a new segment whenever an id is lower than the one before.
  for (const { row, terms } of entries.toSorted((a, b) => a.row - b.row))
    insert.run(row, terms.join(" "));

  const words = new Set(entries.flatMap((entry) => [...entry.words]));
  db.$client
    .query("insert or ignore into search_words select value from json_each(?) order by value")
    .run(JSON.stringify([...words]));
}

const mergeSegmentsFrom = (db: Db, count: number) =>
  db.$client.run(`insert into search (search, rank) values ('automerge', ${count})`);

/** Until `compactSearchIndex`. By default FTS5 would rewrite a large change several times on its way in. */
export const deferSearchMerges = (db: Db) => void mergeSegmentsFrom(db, 16);

/** Merges the index into one segment, which makes every look-up one seek. */
export function compactSearchIndex(db: Db) {
  db.$client.run("insert into search (search) values ('optimize')");
  mergeSegmentsFrom(db, 4);
}
