import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { buildProgressAtom } from "@/state/library/queue-view";

export function BuildProgress() {
  const { t } = useLingui();
  const progress = useAtomValue(buildProgressAtom);
  if (!progress) return null;
  const { done, total } = progress;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="meta" tone="quiet" numberOfLines={1} className="shrink">
        {t`Building your queue (${done} of ${total})`}
      </Text>
      <ProgressBar value={done / total} label={t`Building your queue`} className="flex-1" />
    </View>
  );
}
