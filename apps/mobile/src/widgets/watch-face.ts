import { t } from "@lingui/core/macro";

import type { Moment } from "@tracker/library/aired";
import { viewingSchema } from "@tracker/library/surfaces/entry";
import { type Snapshot, snapshotAt } from "@tracker/library/surfaces/snapshot";

import { entryDetail, entryName } from "./entry-words";

/** What the watch draws, words and all; `Face` in targets/watch/Messages.swift reads it. */
export function watchFaceOf(snapshot: Snapshot, moment: Moment, receipts: readonly string[]) {
  return {
    version: snapshot.version,
    heading: t`Up Next`,
    emptyText: t`Nothing queued. Add a title on your iPhone.`,
    rows: snapshotAt(snapshot, moment).upNext.map((entry) => {
      const subject = entryName(entry);
      return {
        name: entry.name,
        detail: entryDetail(entry),
        markLabel: t`Mark ${subject} watched`,
        viewing: viewingSchema.parse(entry),
      };
    }),
    receipts,
  };
}
