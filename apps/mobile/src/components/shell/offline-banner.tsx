import { useLingui } from "@lingui/react/macro";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { hasNetworkAtom, isOfflineAtom } from "@/state/connection";
import { recheckServer } from "@/state/watch-connection";

export function OfflineBanner() {
  const { t } = useLingui();
  const isOffline = useAtomValue(isOfflineAtom);
  const hasNetwork = useAtomValue(hasNetworkAtom);
  if (!isOffline) return null;
  return (
    <View
      role="status"
      className="mx-4 mb-2 min-h-11 flex-row items-center gap-2 rounded-xl border border-accent/25 bg-chip pl-3"
    >
      <Icon icon={IconCloudOff} size={16} tone="accent" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
        <Text variant="label" tone="accent">{t`Offline`}</Text>
        <Text variant="meta" tone="quiet" className="max-w-full">
          {hasNetwork ? t`The server isn't answering.` : t`Tracking still works.`}
        </Text>
      </View>
      {hasNetwork && <Button small variant="ghost" label={t`Retry`} onPress={recheckServer} />}
    </View>
  );
}
