import { getDefaultStore } from "jotai";

import { exclusively } from "@/platform/exclusive";
import {
  mayBePublic,
  setPublished,
  type Step,
  stepFor,
} from "@tracker/library/community/publication";

import { memberAtom } from "../account/session";
import { api } from "../api";
import { isOfflineAtom } from "../connection";
import { libraryReadAtom, recordsAtom } from "../library/atoms";
import { library } from "../library/library";
import { createSchedule } from "../sync/schedule";
import { refreshCommunity } from "./queries";

/** The name of the lock under which public copies are changed. */
export const PUBLISHING = "publishing";

const atoms = getDefaultStore();
const listRecordsAtom = recordsAtom("list");

export const listRecord = (id: string) =>
  library.records("list").find((record) => record.id === id);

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
    if (atoms.get(memberAtom)?.id !== memberId) break;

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

/** Resolves to false if it should be tried again soon. */
async function attempt() {
  const member = atoms.get(memberAtom);
  const isReady = member && atoms.get(libraryReadAtom) && !atoms.get(isOfflineAtom);
  if (!isReady || !library.records("list").some(mayBePublic)) return true;
  return exclusively(PUBLISHING, () => bringIntoStep(member.id)).catch(() => false);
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
