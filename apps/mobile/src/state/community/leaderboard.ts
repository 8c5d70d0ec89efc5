import { t } from "@lingui/core/macro";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import IconX from "@tabler/icons-react-native/IconX";
import { getDefaultStore } from "jotai";

import { saveProfile, setOptIn } from "../account/profile";
import { signIn } from "../account/sign-in";
import { command } from "../library/command";
import { showMenu } from "../menu";
import { linkAtom } from "../sync/client";
import { asMember } from "./act";
import { scoreClaimAtom, sendScore } from "./keep-score";
import { refreshCommunity } from "./queries";

const atoms = getDefaultStore();

const enter = () =>
  asMember(async ({ id }) => {
    await saveProfile({ leaderboardOptIn: true });
    atoms.set(scoreClaimAtom, { memberId: id, syncedWith: atoms.get(linkAtom)?.owner.id });
    await sendScore();
    return undefined;
  });

/** Asks first, since the score would be another person's if the library is. */
export const askToScoreHere = () =>
  showMenu({
    title: t`Is this library yours?`,
    message: t`Your score would be worked out from the library on this device. If other devices send one too, the latest counts.`,
    items: [
      command(t`Use it for my score`, IconTrophy, enter),
      command(t`Not now`, IconX, () => {}),
    ],
  });

export async function joinLeaderboard() {
  const member = await signIn();
  // Signing in may show that they had joined on another device.
  if (!member || member.leaderboardOptIn) return;
  const keeper = atoms.get(linkAtom)?.owner.id ?? atoms.get(scoreClaimAtom)?.memberId ?? member.id;
  if (keeper === member.id) await enter();
  else askToScoreHere();
}

export async function leaveLeaderboard() {
  if (await setOptIn("leaderboardOptIn", false)) await refreshCommunity();
}
