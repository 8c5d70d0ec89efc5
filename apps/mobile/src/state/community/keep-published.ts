import { getDefaultStore } from "jotai";

import { exclusively } from "@/platform/exclusive";
import type { RecordOf } from "@tracker/contract/records";
import {
  mayBePublic,
  setPublished,
  type Step,
  stepFor,
} from "@tracker/library/community/publication";
import { listOf } from "@tracker/library/lists";

import { memberAtom } from "../account/session";
import { api } from "../api";
import { isOfflineAtom } from "../connection";
import { libraryReadAtom, listRecordsAtom } from "../library/atoms";
import { library } from "../library/library";
import { createSchedule } from "../sync/schedule";
import { refreshCommunity } from "./queries";

/** The name of the lock under which public copies are changed. */
export const PUBLISHING = "publishing";

const atoms = getDefaultStore();

export const listRecord = (id: string) =>
  library.record({ kind: "list", id }) as RecordOf<"list"> | undefined;

/** The record that each public copy was last sent from. A record is replaced when it changes. */
const sent = new Map<string, unknown>();

async function take(step: Step, listId: string) {
  if (step.action === "update") await api.community.lists.publish(step.copy);
  else if (step.action === "mark-private") await library.apply([setPublished(listId, false)]);
  else await api.community.lists.unpublish({ listId, version: step.version });
}

/** Resolves to whether every step worked. One list's failure does not hold up another's. */
async function bringIntoStep(memberId: string) {
  const outcomes: boolean[] = [];
  for (const publication of (await api.community.lists.own()).items) {
    const { listId } = publication;
    const record = listRecord(listId);
    const step = record && stepFor(record, publication);
    const key = `${memberId}/${listId}`;
    if (!step || (step.action === "update" && sent.get(key) === record)) continue;
    // The API sends whichever token is current.
    if (atoms.get(memberAtom)?.id !== memberId) return false;

    const worked = await take(step, listId).then(
      () => true,
      () => false,
    );
    if (worked) sent.set(key, record);
    outcomes.push(worked);
  }
  if (outcomes.includes(true)) void refreshCommunity();
  return !outcomes.includes(false);
}

/** What the last pass worked from, if it left nothing public for another device to change. */
let settled: { memberId: string; records: unknown } | undefined;

/** Resolves to false if it should be tried again soon. */
async function attempt() {
  const member = atoms.get(memberAtom);
  const isReady = member && atoms.get(libraryReadAtom) && !atoms.get(isOfflineAtom);
  const records = library.records("list");
  if (!isReady || !records.some(mayBePublic)) return true;
  if (settled?.memberId === member.id && settled.records === records) return true;
  const worked = await exclusively(PUBLISHING, () => bringIntoStep(member.id)).catch(() => false);
  if (worked && !records.some((record) => listOf(record)?.published))
    settled = { memberId: member.id, records };
  return worked;
}

/** Has the public copies of the member's lists follow edits and deletions, also those made offline. */
export function keepListsPublished() {
  const { now, afterChange, stop } = createSchedule(attempt);
  const stops = [
    stop,
    atoms.sub(listRecordsAtom, afterChange),
    ...[memberAtom, libraryReadAtom, isOfflineAtom].map((source) => atoms.sub(source, now)),
  ];
  now();
  return () => stops.forEach((end) => end());
}
