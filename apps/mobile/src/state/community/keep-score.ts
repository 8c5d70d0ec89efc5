import { ORPCError } from "@orpc/client";
import { atom, getDefaultStore } from "jotai";
import { z } from "zod";

import { statsOf } from "@tracker/library/stats/stats";

import { refreshProfile } from "../account/profile";
import { memberAtom } from "../account/session";
import { api } from "../api";
import { isOfflineAtom } from "../connection";
import { library } from "../library/library";
import { preferenceAtom } from "../preferences";
import { isDownloadingAtom, linkAtom } from "../sync/client";
import { refreshCommunity } from "./queries";

/** Counting a large library takes a moment, so it waits for a pause in the viewer's marks. */
const QUIET_MS = 4000;
const atoms = getDefaultStore();

/** Who said that this device's library is theirs, and which account it was synced with then. */
export const scoreClaimAtom = preferenceAtom(
  "score-claim",
  z.object({ memberId: z.string(), syncedWith: z.string().optional() }).nullable(),
  null,
  { inAllWindows: true },
);

/**
 * Whether the member's score comes from this device. Signing in is not enough: the library here
 * may be someone else's, or empty, and would replace their true score.
 */
export const scoresHereAtom = atom((get) => {
  const [member, link, claim] = [get(memberAtom), get(linkAtom), get(scoreClaimAtom)];
  if (!member?.leaderboardOptIn) return false;
  const isOwnLink = link?.owner.id === member.id;
  if (isOwnLink && link.on) return true;
  return claim?.memberId === member.id && (isOwnLink || claim.syncedWith === link?.owner.id);
});

let lastSent: string | undefined;

/** Sends the library's counts, unless the server has them. Rejects if it cannot be told. */
export async function sendScore() {
  await library.openWhole();
  if (!atoms.get(scoresHereAtom) || atoms.get(isDownloadingAtom)) return;
  const counts = statsOf(library.titles()).scoreCounts;
  if (JSON.stringify(counts) === lastSent) return;
  await api.community.leaderboard.submit(counts);
  lastSent = JSON.stringify(counts);
  await refreshCommunity();
}

/** A failure waits for the next change, launch or reconnection. */
export const sendScoreQuietly = () =>
  sendScore().catch((error: unknown) => {
    // The member opted out on another device.
    if (error instanceof ORPCError && error.status === 403) void refreshProfile();
  });

export function keepScoreCurrent() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function later() {
    clearTimeout(timer);
    if (atoms.get(scoresHereAtom)) timer = setTimeout(sendScoreQuietly, QUIET_MS);
  }
  const stops = [
    () => clearTimeout(timer),
    library.subscribe(later),
    atoms.sub(isOfflineAtom, () => atoms.get(isOfflineAtom) || later()),
    atoms.sub(scoresHereAtom, later),
    atoms.sub(isDownloadingAtom, later),
    atoms.sub(memberAtom, () => (lastSent = undefined)),
  ];
  later();
  return () => stops.forEach((stop) => stop());
}
