import type { Cell, LibraryRecord, RecordKind, RecordOf, Stamp } from "@tracker/contract/records";

import { type AnyRecord, compact, IDENTITY_FIELD, own, slotOfKey } from "./merge";

type Values<Cells> = {
  [Key in keyof Cells]?: NonNullable<Cells[Key]> extends Cell<infer Value> ? Value | null : never;
};

/** A change to one record before it is stamped. `null` takes a value away; `undefined` leaves it. */
export type Edit<Kind extends RecordKind = RecordKind> = Kind extends RecordKind
  ? {
      kind: Kind;
      id: string;
      /** Deletes all that the record held. Values in the same edit survive. */
      remove?: boolean;
      /** Deletes the entries of these slots. */
      clear?: string[];
      fields?: Values<RecordOf<Kind>["fields"]>;
      entries?: "entries" extends keyof RecordOf<Kind>
        ? Values<NonNullable<RecordOf<Kind>["entries"]>>
        : never;
    }
  : never;

type Loose = Record<string, unknown>;

function stampAll(values: Loose | undefined, stamp: Stamp) {
  const cells: Record<string, Cell> = {};
  for (const key in values) if (values[key] !== undefined) cells[key] = [stamp, values[key]];
  return cells;
}

/** The partial record that carries out an edit when merged. */
export function stampEdit(edit: Edit, stamp: Stamp): LibraryRecord {
  return compact({
    kind: edit.kind,
    id: edit.id,
    removed: edit.remove ? stamp : undefined,
    fields: stampAll(edit.fields, stamp),
    entries: stampAll(edit.entries, stamp),
    cleared: Object.fromEntries((edit.clear ?? []).map((slot) => [slot, stamp])),
  });
}

function formerValues(
  cells: AnyRecord["entries"],
  written: Loose | undefined,
  wiped: (key: string) => boolean,
) {
  const values: Loose = {};
  for (const key in cells) if (wiped(key)) values[key] = cells[key]?.[1] ?? undefined;
  for (const key in written)
    if (written[key] !== undefined) values[key] = own(cells, key)?.[1] ?? null;
  return values;
}

/** The edit that puts back what `edit` changes in `before`, and touches nothing else. */
export function inverseEdit(before: AnyRecord | undefined, edit: Edit): Edit {
  const { kind, id, remove = false } = edit;
  const cleared = new Set(edit.clear);
  const fields = formerValues(before?.fields, edit.fields, () => remove);
  const entries = formerValues(
    before?.entries,
    edit.entries,
    (key) => remove || cleared.has(slotOfKey(key)),
  );
  fields[IDENTITY_FIELD] ??= undefined;
  return { kind, id, fields, entries } as Edit;
}

/** The edit that writes all of a record's values anew, as restoring an export does. */
export const editOf = (record: LibraryRecord): Edit =>
  inverseEdit(record, { kind: record.kind, id: record.id, remove: true });
