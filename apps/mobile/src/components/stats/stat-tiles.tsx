import { useLingui } from "@lingui/react/macro";
import type { Icon as Glyph } from "@tabler/icons-react-native";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextWidth } from "@/hooks/use-text-width";
import type { Tone } from "@/theme/colors";
import { formatNumber } from "@tracker/i18n/format";
import type { Sums } from "@tracker/library/stats/tally";

import { formatHours } from "./figures";

function Tile(props: { label: string; value: string; icon: Glyph; tone: Tone }) {
  const { label, value, icon, tone } = props;
  const minWidth = useTextWidth(120);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow basis-2/5 gap-1 p-3"
      style={{ minWidth }}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant="caps" tone="quiet" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="display" tone={tone}>
        {value}
      </Text>
    </Card>
  );
}

export function StatTiles({ totals }: { totals: Sums }) {
  const { t } = useLingui();
  const { minutes, episodes, movies, rewatches } = totals;
  return (
    <View className="flex-row flex-wrap gap-3 px-4">
      <Tile label={t`Hours`} value={formatHours(minutes)} icon={IconClock} tone="accent" />
      <Tile label={t`Episodes`} value={formatNumber(episodes)} icon={IconDeviceTv} tone="planned" />
      <Tile label={t`Movies`} value={formatNumber(movies)} icon={IconMovie} tone="completed" />
      <Tile label={t`Rewatches`} value={formatNumber(rewatches)} icon={IconRepeat} tone="ink" />
    </View>
  );
}
