import { plural, t } from "@lingui/core/macro";
import IconArrowMerge from "@tabler/icons-react-native/IconArrowMerge";
import IconReplace from "@tabler/icons-react-native/IconReplace";
import IconX from "@tabler/icons-react-native/IconX";
import { getDefaultStore } from "jotai";

import type { Profile } from "@tracker/contract/account";
import type { Handover } from "@tracker/library/sync/client";

import { signIn } from "../account/sign-in";
import { library } from "../library/library";
import { saveFailureMessage } from "../library/perform";
import { showMenu } from "../menu";
import { showToast } from "../toast";
import { forgetLastImport } from "../transfer/last-import";
import { disconnectTracker } from "../transfer/outside-tracker";
import { linkAtom, syncClient } from "./client";
import { interruptSync } from "./run";

const reportFailure = (error: unknown) =>
  showToast({ tone: "error", message: saveFailureMessage(error) });

function askAboutHandover(member: Profile) {
  const previous = getDefaultStore().get(linkAtom)?.owner.email ?? "";
  const { email } = member;
  const unsynced = library.waitingEdits();
  showMenu({
    title: t`Whose library is this?`,
    message: t`The library on this device was last synced with ${previous}. You're signed in as ${email}.`,
    items: [
      {
        label: t`Add it to this account`,
        hint: t`Uploads it, and keeps everything from both.`,
        icon: IconArrowMerge,
        onPress: () => void turnOnFor(member, "merge"),
      },
      {
        label: t`Replace it with this account's`,
        hint: plural(unsynced, {
          0: "Uploads nothing, and removes it from this device.",
          one: "Removes it from this device, with # change that was never synced.",
          other: "Removes it from this device, with # changes that were never synced.",
        }),
        icon: IconReplace,
        destructive: true,
        onPress: () => void turnOnFor(member, "replace"),
      },
      { label: t`Leave sync off`, icon: IconX, onPress() {} },
    ],
  });
}

async function turnOnFor(member: Profile, handover?: Handover) {
  try {
    // Both belong to the library that goes, and would write it into this account.
    if (handover === "replace") await Promise.all([disconnectTracker(), forgetLastImport()]);
    const isOn = await syncClient.turnOn({ id: member.id, email: member.email }, handover);
    if (!isOn) askAboutHandover(member);
  } catch (error) {
    reportFailure(error);
  }
}

/** Leads through sign-in if need be, and asks before it uploads another account's library. */
export async function turnSyncOn() {
  const member = await signIn();
  if (member) await turnOnFor(member);
}

export async function turnSyncOff() {
  interruptSync();
  await syncClient.turnOff().catch(reportFailure);
}
