import type { LibraryRecord } from "@tracker/contract/records";
import { type Edit, stampEdit } from "@tracker/library/edit";
import { type AnyRecord, latestStamp, mergeRecords, own } from "@tracker/library/merge";
import { nextStamp } from "@tracker/library/stamp";
import { recordKey } from "@tracker/library/store/format";
import type { Library } from "@tracker/library/store/library";

import { forEachPaced, type Pause } from "./pause";

type Values = Record<string, unknown>;
type Cells = AnyRecord["entries"];

/** An edit that undoes part of an import, and what the import left in the places that it writes. */
export type Reversal = Edit & { left?: { fields: Values; entries: Values } };

/** Fields without which the rest of a record is lost from view. */
const ANCHORS = ["addedAt", "origin", "name", "createdAt"];
const OWN_CHOICES = ["rating", "favorite", "note"];

const valueOf = (cells: Cells, key: string) => own(cells, key)?.[1] ?? null;

const where = (values: Values = {}, keep: (key: string, value: unknown) => boolean) =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== undefined && keep(key, value)),
  );

const valuesAt = (cells: Cells, written: Values) =>
  Object.fromEntries(Object.keys(written).map((key) => [key, valueOf(cells, key)]));

/** Notes, right after a change, what its undo would write over. An added watch goes whatever its date. */
export async function reversalsOf(undo: readonly Edit[], library: Library, pause: Pause) {
  const reversals: Reversal[] = [];
  await forEachPaced(undo, pause, (edit) => {
    const record: AnyRecord | undefined = library.record(edit);
    const fields = valuesAt(
      record?.fields,
      where(edit.fields, () => true),
    );
    const entries = valuesAt(
      record?.entries,
      where(edit.entries, (_, value) => value !== null),
    );
    reversals.push({ ...edit, left: { fields, entries } });
  });
  return reversals;
}

/** The part of merges' undo that concerns titles which an import had written to. */
export function concerning(imported: readonly Edit[], merges: readonly Edit[], library: Library) {
  const targetOf = (id: string) => {
    const record: AnyRecord | undefined = library.record({ kind: "title", id });
    return valueOf(record?.fields, "mergedInto") ?? id;
  };
  const merged = new Set(merges.map(recordKey));
  const targets = new Set(
    imported.filter((edit) => merged.has(recordKey(edit))).map(({ id }) => targetOf(id)),
  );
  return merges.flatMap((edit) => {
    if (edit.kind === "title") return targets.has(targetOf(edit.id)) ? edit : [];
    const entries = where(edit.entries, (id) => targets.has(targetOf(id)));
    return Object.keys(entries).length > 0 ? ({ ...edit, entries } as Edit) : [];
  });
}

/** A reversal without the parts that would take away what the viewer has done since. */
function sparingLaterEdits({ left, ...edit }: Reversal, record: AnyRecord | undefined): Edit {
  const stands = (cells: Cells, expected: Values | undefined) => (key: string) =>
    own(expected, key) === undefined ||
    JSON.stringify(own(expected, key)) === JSON.stringify(valueOf(cells, key));
  const fields = where(edit.fields, stands(record?.fields, left?.fields));
  const entries = where(edit.entries, stands(record?.entries, left?.entries));

  const remains = (cells: Cells, written: Values) => (key: string) =>
    valueOf(cells, key) !== null && own(written, key) !== null;
  const isInUse =
    Object.keys(record?.entries ?? {}).some(remains(record?.entries, entries)) ||
    OWN_CHOICES.some(remains(record?.fields, fields));
  const kept = where(
    fields,
    (name, value) => !isInUse || value !== null || !ANCHORS.includes(name),
  );
  return { ...edit, fields: kept, entries } as Edit;
}

/** The edits that carry out reversals, in their order, on the library as it is now. */
export async function undoEdits(reversals: readonly Reversal[], library: Library, pause: Pause) {
  const undone = new Map<string, LibraryRecord>();
  const edits: Edit[] = [];
  await forEachPaced(reversals, pause, (reversal) => {
    const record = undone.get(recordKey(reversal)) ?? library.record(reversal);
    if (!record) return;
    const edit = sparingLaterEdits(reversal, record);
    const stamp = nextStamp(latestStamp(record), 0, "");
    undone.set(recordKey(edit), mergeRecords(record, stampEdit(edit, stamp)));
    edits.push(edit);
  });
  return edits;
}
