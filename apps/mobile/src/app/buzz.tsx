import { useLingui } from "@lingui/react/macro";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { router, useLocalSearchParams } from "expo-router";

import { BuzzList } from "@/components/buzz/buzz-list";
import { useVisit } from "@/components/home/use-visit";
import { Screen } from "@/components/shell/screen";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { refreshStories } from "@/state/buzz/stories";

export default function BuzzRoute() {
  const { t } = useLingui();
  const forYou = useLocalSearchParams().tab === "for-you";
  const refresh = useVisit(refreshStories);
  return (
    <Screen
      title={t`Buzz`}
      actions={<IconButton label={t`Refresh`} icon={IconRefresh} onPress={refresh.onRefresh} />}
    >
      <ChipStrip role="tablist">
        <Chip
          role="tab"
          label={t`All`}
          selected={!forYou}
          onPress={() => router.setParams({ tab: undefined })}
        />
        <Chip
          role="tab"
          label={t`For you`}
          selected={forYou}
          onPress={() => router.setParams({ tab: "for-you" })}
        />
      </ChipStrip>
      <BuzzList forYou={forYou} refresh={refresh} />
    </Screen>
  );
}
