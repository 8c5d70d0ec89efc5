import { useLingui } from "@lingui/react/macro";
import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import IconUser from "@tabler/icons-react-native/IconUser";
import { router } from "expo-router";

import { CommunityButton } from "@/components/community/community-button";
import { IconButton } from "@/components/ui/icon-button";
import { showMenu } from "@/state/menu";

/** The end of Home's header: Community, and the account menu. */
export function HeaderMenu() {
  const { t } = useLingui();
  const openAccountMenu = () =>
    showMenu({
      title: t`Account`,
      items: [
        { label: t`Stats`, icon: IconChartPie, onPress: () => router.push("/stats") },
        { label: t`Settings`, icon: IconSettings, onPress: () => router.push("/settings") },
      ],
    });
  return (
    <>
      <CommunityButton />
      <IconButton label={t`Account`} icon={IconUser} variant="plain" onPress={openAccountMenu} />
    </>
  );
}
