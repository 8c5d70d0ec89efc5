import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import { router } from "expo-router";

import { ReadyToWatch } from "@/components/queue/ready-to-watch";
import { Screen } from "@/components/shell/screen";
import { IconButton } from "@/components/ui/icon-button";

export default function ReadyRoute() {
  const { t } = useLingui();
  return (
    <Screen
      tab
      title={t`Ready to Watch`}
      actions={
        <IconButton
          label={t`Open the calendar`}
          icon={IconCalendarEvent}
          onPress={() => router.push("/coming-up")}
        />
      }
    >
      <ReadyToWatch />
    </Screen>
  );
}
