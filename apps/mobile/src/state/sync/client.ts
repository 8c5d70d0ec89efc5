import { atom, getDefaultStore } from "jotai";

import { exclusively } from "@/platform/exclusive";
import { newId } from "@/platform/new-id";
import { openStorage } from "@/platform/storage";
import { createSyncClient } from "@tracker/library/sync/client";
import { type Link, LINK_KEY, readLink } from "@tracker/library/sync/link";
import type { Progress, Refusal } from "@tracker/library/sync/round";

import { memberAtom } from "../account/session";
import { library } from "../library/library";

const atoms = getDefaultStore();
const storage = openStorage("library");

/** The account that this library was last synced with, if any. */
export const linkAtom = atom<Link | undefined>(undefined);

/** The id of the signed-in member, if sync is on and the library is theirs. */
export const syncingMemberAtom = atom((get) => {
  const link = get(linkAtom);
  return link?.on && link.owner.id === get(memberAtom)?.id ? link.owner.id : undefined;
});

/** Set while an exchange takes more than one request. */
export const progressAtom = atom<Progress | undefined>(undefined);

/** While true the library is only part of the account's, so nothing should be concluded from it. */
export const isDownloadingAtom = atom(
  (get) =>
    get(progressAtom)?.direction === "down" || !!(get(syncingMemberAtom) && get(linkAtom)?.joining),
);

/** Why the last exchange failed. */
export const failureAtom = atom<{ error: unknown } | undefined>(undefined);

export const refusalsAtom = atom<readonly Refusal[]>([]);

export const syncClient = createSyncClient({
  library,
  storage,
  now: Date.now,
  newId,
  exclusively: (work) => exclusively("sync", work),
  onLink: (link) => atoms.set(linkAtom, link),
  onProgress: (progress) => atoms.set(progressAtom, progress),
});

// Storage that does not answer is reported when the library opens.
const loadLink = () =>
  readLink(storage).then(
    (link) => atoms.set(linkAtom, link),
    () => {},
  );

void loadLink();
storage.watch((keys) => keys.includes(LINK_KEY) && void loadLink());
