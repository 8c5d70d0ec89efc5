import { useLingui } from "@lingui/react/macro";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { useAtomValue } from "jotai";
import { type ComponentProps, useState } from "react";

import { RowGroup, SwitchRow } from "@/components/ui/row-group";
import { setOptIn } from "@/state/account/profile";
import { memberAtom } from "@/state/account/session";
import { signIn } from "@/state/account/sign-in";
import { joinLeaderboard, leaveLeaderboard } from "@/state/community/leaderboard";

interface RowProps extends Pick<ComponentProps<typeof SwitchRow>, "label" | "hint" | "icon"> {
  name: Parameters<typeof setOptIn>[0];
  save: (on: boolean) => Promise<unknown>;
}

/** Shows the server's word, never a hope: a member who reads "off" must be opted out. */
function OptInRow({ name, save, ...row }: RowProps) {
  const member = useAtomValue(memberAtom);
  const [saving, setSaving] = useState(false);
  async function change(on: boolean) {
    if (!(await signIn())) return;
    setSaving(true);
    await save(on);
    setSaving(false);
  }
  return <SwitchRow {...row} on={member?.[name] ?? false} disabled={saving} onChange={change} />;
}

export function OptInSection() {
  const { t } = useLingui();
  return (
    <RowGroup
      title={t`Sharing`}
      footer={t`With Cloud AI, each question sends your words, your region, and your titles with their status, rating, favorite and last watch date. None of that is stored, and only your words reach the server's language model, if it has one. Your synced library also helps train everyone's picks, without your name.`}
    >
      <OptInRow
        name="leaderboardOptIn"
        icon={IconTrophy}
        label={t`Leaderboard`}
        hint={t`Shows your display name and score in Community.`}
        save={(on) => (on ? joinLeaderboard() : leaveLeaderboard())}
      />
      <OptInRow
        name="cloudAiOptIn"
        icon={IconSparkles}
        label={t`Cloud AI`}
        hint={t`Lets the Assistant use this server's engine.`}
        save={(on) => setOptIn("cloudAiOptIn", on)}
      />
    </RowGroup>
  );
}
