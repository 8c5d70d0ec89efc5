import type { LibraryRecord } from "@tracker/contract/records";

import { type AnyRecord, changesSince, compact, latestStamp, mergeRecords } from "../merge";
import { nextStamp, stampTime } from "../stamp";
import { sparing } from "./first-merge";

/**
 * The account's record, with values stamped anew where a deletion may outrank them only because this
 * device's clock was wrong: its own if the clock was behind, and the account's later ones if ahead.
 */
export function sparingDoubts(
  mine: LibraryRecord,
  theirs: LibraryRecord,
  aheadBy: number,
  now: number,
  device: string,
) {
  if (aheadBy < 0) return sparing(mine, theirs, now, device);
  const stampedAt = stampTime(latestStamp(mine));
  if (stampedAt <= now) return theirs;
  const later: AnyRecord = changesSince(theirs, nextStamp(undefined, stampedAt - aheadBy, ""));
  // A stamp from the future may be this device's own, in an upload whose answer was lost.
  const past = (cells: AnyRecord["entries"] = {}) =>
    Object.fromEntries(
      Object.entries(cells).filter(([, cell]) => cell && stampTime(cell[0]) <= now),
    );
  const kept = compact({ ...later, fields: past(later.fields), entries: past(later.entries) });
  return mergeRecords(theirs, sparing(kept, mine, now, device));
}
