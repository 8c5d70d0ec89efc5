import { useLingui } from "@lingui/react/macro";
import IconMapOff from "@tabler/icons-react-native/IconMapOff";
import { router } from "expo-router";

import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";

export default function NotFoundRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Not found`}>
      <EmptyState
        icon={IconMapOff}
        title={t`There is nothing at this link`}
        action={{ label: t`Go to Home`, onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
