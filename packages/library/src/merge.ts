import type { Cell, LibraryRecord, Stamp } from "@tracker/contract/records";

type Table<Value> = Record<string, Value | undefined>;

/** What records of every kind have in common; merging needs to know no more. */
export interface AnyRecord {
  kind: string;
  id: string;
  removed?: Stamp;
  fields: Table<Cell>;
  entries?: Table<Cell>;
  cleared?: Table<Stamp>;
}

/** The field that says which title a record is about. It outlives removal, for a later mark needs it. */
export const IDENTITY_FIELD = "title";

export const slotOfKey = (entryKey: string) => entryKey.slice(0, entryKey.indexOf("/"));

/** Reads a key that may be any text, `constructor` included. */
export const own = <Value>(table: Table<Value> | undefined, key: string) =>
  table && Object.hasOwn(table, key) ? table[key] : undefined;

const laterStamp = (a: Stamp, b: Stamp) => (a > b ? a : b);

function laterCell(a: Cell, b: Cell): Cell {
  if (a[0] !== b[0]) return a[0] > b[0] ? a : b;
  // Equal stamps hold equal values unless a device misbehaves; even then all sides must agree.
  return a === b || JSON.stringify(a[1]) >= JSON.stringify(b[1]) ? a : b;
}

function union<Value>(
  a: Table<Value> | undefined,
  b: Table<Value> | undefined,
  later: (a: Value, b: Value) => Value,
): Table<Value> {
  const table = { ...a };
  for (const key in b) {
    const [mine, theirs] = [own(a, key), b[key]];
    if (theirs) table[key] = mine ? later(mine, theirs) : theirs;
  }
  return table;
}

function select<Value>(
  table: Table<Value> | undefined,
  keep: (value: Value, key: string) => boolean,
) {
  const kept: Table<Value> = {};
  for (const key in table) {
    const value = table[key];
    if (value && keep(value, key)) kept[key] = value;
  }
  return kept;
}

/** Leaves out empty parts, so that equal records are written alike. */
export function compact<Kept extends LibraryRecord>(record: AnyRecord): Kept {
  const { kind, id, removed, fields, entries = {}, cleared = {} } = record;
  return {
    kind,
    id,
    ...(removed && { removed }),
    fields,
    ...(Object.keys(entries).length > 0 && { entries }),
    ...(Object.keys(cleared).length > 0 && { cleared }),
  } as Kept;
}

/**
 * Joins two versions or parts of one record: the later cell wins, and a tombstone deletes what was
 * stamped before it. Order, grouping and repetition of merges make no difference to the result.
 */
export function mergeRecords<Kept extends LibraryRecord>(
  held: Kept | undefined,
  incoming: Kept,
): Kept {
  const a: AnyRecord | undefined = held;
  const b: AnyRecord = incoming;
  const removed = laterStamp(a?.removed ?? "", b.removed ?? "");
  const cleared = select(union(a?.cleared, b.cleared, laterStamp), (stamp) => stamp > removed);
  return compact({
    kind: b.kind,
    id: b.id,
    removed,
    cleared,
    fields: select(
      union(a?.fields, b.fields, laterCell),
      (cell, name) => cell[0] >= removed || name === IDENTITY_FIELD,
    ),
    entries: select(
      union(a?.entries, b.entries, laterCell),
      (cell, key) => cell[0] >= (own(cleared, slotOfKey(key)) ?? removed),
    ),
  });
}

/** The part of a record that was stamped at or after `since`. */
export function changesSince<Kept extends LibraryRecord>(record: Kept, since: Stamp): Kept {
  const { kind, id, removed, fields, entries, cleared }: AnyRecord = record;
  return compact({
    kind,
    id,
    removed: removed && removed >= since ? removed : undefined,
    fields: select(fields, (cell) => cell[0] >= since),
    entries: select(entries, (cell) => cell[0] >= since),
    cleared: select(cleared, (stamp) => stamp >= since),
  });
}

/** A record's `updatedAt`: its newest stamp, or "" when it is empty. */
export function latestStamp({ removed = "", fields, entries, cleared }: AnyRecord): Stamp {
  let latest = removed;
  for (const name in fields) latest = laterStamp(latest, fields[name]?.[0] ?? "");
  for (const key in entries) latest = laterStamp(latest, entries[key]?.[0] ?? "");
  for (const slot in cleared) latest = laterStamp(latest, cleared[slot] ?? "");
  return latest;
}
