import { focusManager } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";

import type { Profile, ProfileChanges } from "@tracker/contract/account";

import { api } from "../api";
import { errorMessage } from "../error-message";
import { showToast } from "../toast";
import { memberAtom, sessionAtom, setSession } from "./session";

const atoms = getDefaultStore();

function adopt(profile: Profile) {
  const session = atoms.get(sessionAtom);
  if (session?.profile.id === profile.id) setSession({ ...session, profile });
}

export const saveProfile = async (changes: ProfileChanges) =>
  adopt(await api.account.update(changes));

/** Changes an opt-in, and tells the member if that fails. Resolves to whether it worked. */
export async function setOptIn(name: "cloudAiOptIn" | "leaderboardOptIn", on: boolean) {
  try {
    await saveProfile({ [name]: on });
    return true;
  } catch (error) {
    showToast({ tone: "error", message: errorMessage(error) });
    return false;
  }
}

/** Learns of changes made on another device or by the operator. Offline, the saved profile serves. */
export async function refreshProfile() {
  const before = atoms.get(memberAtom);
  const profile = before && (await api.account.profile().catch(() => null));
  // A change made here in the meantime is newer than this answer.
  if (profile && atoms.get(memberAtom) === before) adopt(profile);
}

export function keepProfileFresh() {
  void refreshProfile();
  return focusManager.subscribe((focused) => focused && void refreshProfile());
}
