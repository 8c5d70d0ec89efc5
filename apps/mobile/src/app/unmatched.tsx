import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";

import { PrivateTitleList } from "@/components/private-titles/private-title-list";
import { Screen } from "@/components/shell/screen";
import { IconButton } from "@/components/ui/icon-button";

export default function UnmatchedRoute() {
  const { t } = useLingui();
  return (
    <Screen
      title={t`Not in the catalog`}
      actions={
        <IconButton
          label={t`Add a title`}
          icon={IconPlus}
          onPress={() => router.push("/add-title")}
        />
      }
    >
      <PrivateTitleList />
    </Screen>
  );
}
