import { type LibraryRecord, libraryRecordSchema } from "@tracker/contract/records";
import type { Cursor, PushAnswer, RefusalReason } from "@tracker/contract/sync";
import {
  type Checkpoint,
  recordBody,
  saveCheckpoint,
  saveRecord,
  writeAtomically,
} from "@tracker/db/members/sync";
import { mergeRecords } from "@tracker/library/merge";

import type { Context } from "../../context";
import { answerAt, latestCheckpoint, runOf } from "./checkpoints";

// A show with 1,800 episodes watched takes 0.2 MB, and a library of 75,000 watches about 10 MB.
const MAX_RECORD_BYTES = 4 * 1024 * 1024;
const MAX_LIBRARY_BYTES = 100 * 1024 * 1024;

function lastWatchedAt(record: LibraryRecord) {
  if (record.kind !== "title") return null;
  let last: number | null = null;
  for (const [, watch] of Object.values(record.entries ?? {}))
    if (watch) last = Math.max(last ?? 0, Math.floor(watch.at ?? 0));
  return last;
}

/** Merges one record into the library as of `latest`, and gives the checkpoint after it. */
function store(context: Context, latest: Checkpoint, item: unknown): Checkpoint | RefusalReason {
  const incoming = libraryRecordSchema.safeParse(item).data;
  if (!incoming) return "invalid";
  const key = { memberId: latest.memberId, kind: incoming.kind, id: incoming.id };
  const held = recordBody(context.members, key);
  const merged = mergeRecords<LibraryRecord>(held && JSON.parse(held), incoming);
  const body = JSON.stringify(merged);
  if (body === held) return latest;

  const bytes = Buffer.byteLength(body);
  const libraryBytes = latest.libraryBytes + bytes - Buffer.byteLength(held ?? "");
  if (bytes > MAX_RECORD_BYTES) return "record-too-large";
  if (libraryBytes > MAX_LIBRARY_BYTES) return "library-full";

  // Rising even if the server's clock steps back, or a device would miss the change.
  const changedAt = Math.max(context.clock(), latest.changedAt + 1);
  saveRecord(context.members, { ...key, changedAt, lastWatchedAt: lastWatchedAt(merged), body });
  return { memberId: key.memberId, run: runOf(context.members), changedAt, libraryBytes };
}

/** Stores what it can in one transaction, which is on disk before the answer leaves. */
export const push = (
  context: Context,
  memberId: string,
  { since, checkpoint, items }: Cursor & { items: unknown[] },
) =>
  writeAtomically(context.members, (): PushAnswer => {
    const before = latestCheckpoint(context, memberId, checkpoint);
    const refused: PushAnswer["refused"] = [];
    let latest = before;
    items.forEach((item, index) => {
      const outcome = store(context, latest, item);
      if (typeof outcome === "string") refused.push({ index, reason: outcome });
      else latest = outcome;
    });
    if (latest !== before) saveCheckpoint(context.members, latest);

    // A device that had everything still has, so it need not pull its own changes back.
    const behind = since < before.changedAt;
    return {
      ...answerAt(context, latest),
      since: behind ? since : latest.changedAt,
      behind,
      refused,
    };
  });
