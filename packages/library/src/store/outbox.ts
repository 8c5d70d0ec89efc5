import type { LibraryRecord } from "@tracker/contract/records";

import { type AnyRecord, changesSince, mergeRecords } from "../merge";
import { batches, countEntries } from "./batches";
import { recordKey, type Stored } from "./format";
import type { Vault } from "./vault";

export interface Upload {
  /** Only the cells that changed, so one mark stays small however long the show is. */
  record: LibraryRecord;
  /** Names the last edit that it includes. */
  edit: string;
}

const editCounts = new WeakMap<Stored, number>();

/** Each edit has a stamp of its own. */
function countEdits(stored: Stored) {
  if (stored.waiting && !editCounts.has(stored)) {
    const part: AnyRecord = changesSince(stored.record, stored.waiting.since);
    const cells = [...Object.values(part.fields), ...Object.values(part.entries ?? {})];
    const stamps = [
      part.removed,
      ...Object.values(part.cleared ?? {}),
      ...cells.map((cell) => cell?.[0]),
    ];
    editCounts.set(stored, new Set(stamps.filter(Boolean)).size);
  }
  return editCounts.get(stored) ?? 0;
}

/** The library's side of sync: what waits to go up, and merging what comes down. */
export function createOutbox(vault: Vault, newId: () => string, pause: () => Promise<void>) {
  async function rewrite<Item extends { record: LibraryRecord }>(
    items: readonly Item[],
    change: (stored: Stored | undefined, item: Item) => Stored | undefined,
  ) {
    for (const [index, batch] of batches(items, (item) => countEntries(item.record)).entries()) {
      if (index > 0) await pause();
      await vault.transact(
        batch.map((item) => recordKey(item.record)),
        (draft) => {
          for (const item of batch) {
            const key = recordKey(item.record);
            const changed = change(draft.get(key), item);
            if (changed) draft.set(key, changed);
          }
        },
      );
    }
  }

  return {
    waitingCount() {
      let count = 0;
      for (const { waiting } of vault.records.values()) if (waiting) count++;
      return count;
    },

    /** As the viewer counts them: three marks on one show are three. */
    waitingEdits() {
      let count = 0;
      for (const stored of vault.records.values()) count += countEdits(stored);
      return count;
    },

    /** What waits to go up of this device's version of a record, and whether it wrote all of that itself. */
    waitingPart(other: LibraryRecord) {
      const { record, waiting } = vault.records.get(recordKey(other)) ?? {};
      if (!record || !waiting) return undefined;
      return {
        mine: changesSince(record, waiting.since),
        isOwn: !!waiting.since && !waiting.mixed,
      };
    },

    /** The changes that the server has not confirmed, worked out as they are asked for. */
    *waiting(): Generator<Upload> {
      for (const { record, waiting } of vault.records.values()) {
        if (waiting) yield { record: changesSince(record, waiting.since), edit: waiting.edit };
      }
    },

    /** Notes that the server has these uploads. A record edited in the meantime goes on waiting. */
    acknowledge: (uploads: readonly Upload[]) =>
      rewrite(uploads, (stored, { edit }) =>
        stored?.waiting?.edit === edit ? { record: stored.record } : undefined,
      ),

    /** Merges records from the server. Safe to repeat, in any order. */
    receive: (records: readonly LibraryRecord[]) =>
      rewrite(
        records.map((record) => ({ record })),
        (stored, { record }) => ({
          record: stored ? mergeRecords(stored.record, record) : record,
          waiting: stored?.waiting && { ...stored.waiting, mixed: true },
        }),
      ),

    /** Has every record wait in full: for another account, or a server restored from a backup. */
    resendAll(
      prepare = (record: LibraryRecord) => record,
      isWorthSending = (_record: LibraryRecord) => true,
    ) {
      const waiting = { since: "", edit: newId() };
      return rewrite([...vault.records.values()], (stored) => {
        const record = stored && prepare(stored.record);
        return record && { record, waiting: isWorthSending(record) ? waiting : undefined };
      });
    },
  };
}
