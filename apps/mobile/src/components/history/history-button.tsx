import { useLingui } from "@lingui/react/macro";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import { router } from "expo-router";

import { IconButton } from "@/components/ui/icon-button";

export function HistoryButton() {
  const { t } = useLingui();
  return (
    <IconButton label={t`History`} icon={IconHistory} onPress={() => router.push("/history")} />
  );
}
