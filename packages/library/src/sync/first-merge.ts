import type { Cell, LibraryRecord } from "@tracker/contract/records";

import { type AnyRecord, compact, IDENTITY_FIELD, latestStamp, mergeRecords, own } from "../merge";
import { nextStamp } from "../stamp";

// When a library first meets an account, neither side's past deletions were meant for the other.

type Cells = AnyRecord["entries"];

const cellsWhere = (cells: Cells, keep: (key: string) => boolean) =>
  Object.entries(cells ?? {}).filter(
    (entry): entry is [string, Cell] => entry[1]?.[1] != null && keep(entry[0]),
  );

/** A record's values, with nothing that would delete another record's. */
export function withoutDeletions(record: LibraryRecord): LibraryRecord {
  const { kind, id, fields, entries }: AnyRecord = record;
  const values = (cells: Cells) => Object.fromEntries(cellsWhere(cells, () => true));
  return compact({ kind, id, fields: values(fields), entries: values(entries) });
}

/** Whether a record says more than which title it is about. */
export const saysAnything = ({ removed, cleared, fields, entries }: AnyRecord) =>
  Boolean(removed ?? cleared ?? entries) ||
  Object.keys(fields).some((name) => name !== IDENTITY_FIELD);

/** The account's record, and those of the device's values that it would delete, stamped anew. */
export function sparing(mine: LibraryRecord, theirs: LibraryRecord, now: number, device: string) {
  const merged: AnyRecord = mergeRecords(mine, theirs);
  const stamp = nextStamp(latestStamp(merged), now, device);
  const restamped = (before: Cells, after: Cells) =>
    Object.fromEntries(
      cellsWhere(before, (key) => own(after, key)?.[1] == null).map(
        ([key, [, value]]): [string, Cell] => [key, [stamp, value]],
      ),
    );
  const { kind, id, fields, entries }: AnyRecord = mine;
  const spared = compact({
    kind,
    id,
    fields: restamped(fields, merged.fields),
    entries: restamped(entries, merged.entries),
  });
  return mergeRecords(theirs, spared);
}
