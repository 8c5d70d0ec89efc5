import { randomBytes } from "node:crypto";

import { ORPCError } from "@orpc/server";

import { SYNC_FORMAT } from "@tracker/contract/sync";
import { type Checkpoint, checkpointsOf } from "@tracker/db/members/sync";
import { perDatabase } from "@tracker/db/prepared";

import type { Context } from "../../context";

/**
 * Names this opening of the database. However a backup is put back, the server starts again, so
 * the writes that were lost stay missing from their own run whatever is written later.
 */
export const runOf = perDatabase(() => randomBytes(8).toString("hex"));

/** The account's latest checkpoint. Refuses a device that has seen writes which are gone. */
export function latestCheckpoint({ members }: Context, memberId: string, seen: string) {
  const checkpoints = checkpointsOf(members, memberId);
  const [run, changedAt] = seen.split(".");
  const isKnown = checkpoints.some(
    (each) => each.run === run && each.changedAt >= Number(changedAt),
  );
  if (seen && !isKnown) {
    throw new ORPCError("UNKNOWN_CHECKPOINT", {
      status: 409,
      message: "The server was restored from a backup. Send every record, and pull from 0.",
    });
  }
  return checkpoints[0] ?? { memberId, run: "", changedAt: 0, libraryBytes: 0 };
}

/** What every answer says, besides its timestamp. */
export const answerAt = ({ clock }: Context, { run, changedAt }: Checkpoint) => ({
  format: SYNC_FORMAT,
  checkpoint: run && `${run}.${changedAt}`,
  serverTime: clock(),
});
