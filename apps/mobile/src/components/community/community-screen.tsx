import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import IconShield from "@tabler/icons-react-native/IconShield";
import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";

import { Screen } from "@/components/shell/screen";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { TabStrip } from "@/components/ui/tab-strip";
import { memberAtom } from "@/state/account/session";
import { signIn } from "@/state/account/sign-in";
import { command } from "@/state/library/command";
import { showMenu } from "@/state/menu";

import { Threads } from "./discussions/threads";
import { Leaderboard } from "./leaderboard/leaderboard";
import { PublicLists } from "./lists/public-lists";

function HeaderActions() {
  const { t } = useLingui();
  const member = useAtomValue(memberAtom);
  const openMenu = () =>
    showMenu({
      title: t`Community`,
      items: [
        command(t`Blocked members`, IconUserOff, () => router.push("/community/blocked")),
        command(t`Account settings`, IconSettings, () => router.push("/settings")),
      ],
    });
  if (!member) return <Button small variant="ghost" label={t`Sign in`} onPress={() => signIn()} />;
  return (
    <>
      {member.role === "moderator" && (
        <IconButton
          label={t`Moderation`}
          icon={IconShield}
          onPress={() => router.push("/community/moderation")}
        />
      )}
      <IconButton label={t`Community options`} icon={IconDots} onPress={openMenu} />
    </>
  );
}

export function CommunityScreen() {
  const { t } = useLingui();
  const { tab: linked } = useLocalSearchParams();
  const tabs = [
    { tab: "lists", label: t`Lists`, Content: PublicLists },
    { tab: "discussions", label: t`Discussions`, Content: Threads },
    { tab: "leaderboard", label: t`Leaderboard`, Content: Leaderboard },
  ];
  const { tab: selected, Content } = tabs.find(({ tab }) => tab === linked) ?? tabs[0]!;
  return (
    <Screen title={t`Community`} actions={<HeaderActions />}>
      <TabStrip tabs={tabs} selected={selected} onSelect={(tab) => router.setParams({ tab })} />
      <Content />
    </Screen>
  );
}
