import { z, type ZodType } from "zod";

import type { LibraryRecord } from "@tracker/contract/records";
import {
  type Cursor,
  pullAnswerSchema,
  pushAnswerSchema,
  type RefusalReason,
  SYNC_FORMAT,
} from "@tracker/contract/sync";

import { recordKey } from "../store/format";
import type { Library } from "../store/library";
import type { Upload } from "../store/outbox";
import { sparing } from "./first-merge";
import type { Link } from "./link";
import { parcelsOf } from "./parcels";

export interface SyncServer {
  pull(input: Cursor): Promise<unknown>;
  push(input: Cursor & { format: number; items: LibraryRecord[] }): Promise<unknown>;
}

export interface Progress {
  direction: "up" | "down";
  /** In records. */
  done: number;
  total: number;
}

export type Refusal = Upload & { reason: RefusalReason };

export interface Round {
  library: Library;
  server: SyncServer;
  link: () => Link;
  save: (changes: Partial<Link>) => Promise<void>;
  /** By record key. A refused record goes on waiting, and is sent again once it has changed. */
  refusals: Map<string, Refusal>;
  now: () => number;
  newId: () => string;
  onProgress: (progress: Progress) => void;
}

/** The server holds records that this version of the app would misread. */
export class AppTooOldError extends Error {}

/** An answer that took longer was held up, as when the app is suspended, and its time is stale. */
const FRESH_ANSWER_MS = 10_000;

const SLOW_CLOCK_MS = 60_000;

const PAGES_PER_SAVE = 8;

// The server has checked each record against this same format, and a phone would take seconds to.
const pageSchema = pullAnswerSchema.extend({ items: z.array(z.custom<LibraryRecord>()) });

const cursorOf = ({ since, checkpoint }: Link): Cursor => ({ since, checkpoint });

/** Makes one request, checks the answer, and sets the library's stamps by the server's time. */
async function ask<Answer extends { serverTime: number }>(
  { library, now, save }: Round,
  schema: ZodType<Answer>,
  send: () => Promise<unknown>,
) {
  const sentAt = now();
  const received = await send();
  if (Number((received as { format?: unknown } | undefined)?.format) > SYNC_FORMAT)
    throw new AppTooOldError();
  const answer = schema.parse(received);
  if (Math.abs(now() - sentAt) > FRESH_ANSWER_MS) return answer;
  if (answer.serverTime - library.stampClock() > SLOW_CLOCK_MS) await save({ wasSlow: true });
  await library.correctClock(answer.serverTime);
  return answer;
}

/** The waiting changes that the server has not already refused. */
export function* sendable({ library, refusals }: Pick<Round, "library" | "refusals">) {
  for (const upload of library.waiting())
    if (refusals.get(recordKey(upload.record))?.edit !== upload.edit) yield upload;
}

/** Sends what waits. Resolves to false only if the server has said that there is nothing to pull. */
export async function pushAll(round: Round): Promise<boolean> {
  const { library, server, refusals } = round;
  const total = library.waitingCount();
  let done = 0;
  let behind = true;
  for (const pieces of parcelsOf(sendable(round))) {
    const items = pieces.map(({ record }) => record);
    const request = { ...cursorOf(round.link()), format: SYNC_FORMAT, items };
    const answer = await ask(round, pushAnswerSchema, () => server.push(request));
    // The checkpoint first: a change that no longer waits is only sent again if it shows a loss.
    await round.save({ since: answer.since, checkpoint: answer.checkpoint });

    const stored: Upload[] = [];
    pieces.forEach(({ upload, isLast }, index) => {
      const key = recordKey(upload.record);
      const reason = answer.refused.find((refused) => refused.index === index)?.reason;
      if (reason) refusals.set(key, { ...upload, reason });
      if (!isLast || refusals.get(key)?.edit === upload.edit) return;
      refusals.delete(key);
      stored.push(upload);
    });
    await library.acknowledge(stored);
    behind = answer.behind;
    done += stored.length;
    if (done < total - refusals.size) round.onProgress({ direction: "up", done, total });
  }
  return behind;
}

/**
 * The server's record, sparing this device's waiting values from deletions that were not meant for
 * them: any from before it joined, and those that may outrank them only because its clock was slow.
 */
function spared({ library, link, newId }: Round, theirs: LibraryRecord, now: number) {
  const { joining, wasSlow } = link();
  const waiting = (joining || wasSlow) && library.waitingPart(theirs);
  return waiting && (joining || waiting.isOwn)
    ? sparing(waiting.mine, theirs, now, newId())
    : theirs;
}

/** Merges in every change that the server has and this device lacks. */
export async function pullAll(round: Round) {
  const { library, server } = round;
  const pageAt = (cursor: Cursor) => ask(round, pageSchema, () => server.pull(cursor));
  let next = pageAt(cursorOf(round.link()));
  for (let page = 0, done = 0; ; page++) {
    const { since, checkpoint, serverTime, items, remaining } = await next;
    if (remaining > 0) {
      // The next page travels while this one is stored; its failure is met at the `await` above.
      next = pageAt({ since, checkpoint });
      next.catch(() => {});
      round.onProgress({ direction: "down", done, total: done + items.length + remaining });
    }
    // In this order a crash repeats pages, and never skips one or holds records past its checkpoint.
    await round.save({ checkpoint });
    await library.receive(items.map((theirs) => spared(round, theirs, serverTime)));
    if (remaining === 0 || page % PAGES_PER_SAVE === 0) await round.save({ since });
    done += items.length;
    if (remaining === 0) return;
  }
}
