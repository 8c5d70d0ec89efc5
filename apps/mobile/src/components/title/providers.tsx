import { useLingui } from "@lingui/react/macro";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { regionAtom } from "@/state/region";
import type { TitleSummary } from "@tracker/contract/titles";

export function Providers({ providers = {} }: Pick<TitleSummary, "providers">) {
  const { t } = useLingui();
  const region = useAtomValue(regionAtom);
  const names = providers[region] ?? [];
  const hasAnyData = Object.values(providers).some((list) => list.length > 0);
  return (
    <View>
      <SectionHeader title={t`Where to watch`} icon={IconDeviceTv}>
        <Text variant="caps" tone="quiet">
          {region}
        </Text>
      </SectionHeader>
      {names.length > 0 ? (
        <View className="flex-row flex-wrap gap-2 px-4">
          {names.map((name) => (
            <Card key={name} className="max-w-full flex-row items-center gap-2 p-1.5 pr-3">
              <Avatar name={name} size={32} />
              <Text variant="label" className="shrink">
                {name}
              </Text>
            </Card>
          ))}
        </View>
      ) : (
        <View className="gap-0.5 px-4">
          <Text>{t`Not available to stream in your region`}</Text>
          {!hasAnyData && (
            <Text
              variant="meta"
              tone="quiet"
            >{t`The catalog has no streaming data for this title.`}</Text>
          )}
        </View>
      )}
    </View>
  );
}
