import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { IconButton } from "@/components/ui/icon-button";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { showWatchMenu } from "@/state/library/watch-menu";
import { openTitle } from "@/state/open-title";
import { formatEpisodeCode } from "@tracker/i18n/format";
import type { HistoryEntry } from "@tracker/library/watch-history";

export function HistoryRow({ view: { title }, watch }: HistoryEntry) {
  const { t } = useLingui();
  const { season, number = 0 } = watch.episode ?? watch;
  const code = season === undefined ? undefined : formatEpisodeCode({ season, number });
  const item = code ? `${title.name} ${code}` : title.name;
  const details = [code ?? t`Movie`, watch.episode?.name, watch.isRewatch && t`Rewatch`].filter(
    Boolean,
  );
  const openMenu = () => showWatchMenu(title, watch);
  return (
    <View className="flex-row items-center pr-2 pl-4">
      <Tappable
        label={[title.name, ...details].join(", ")}
        onPress={() => openTitle(title)}
        onLongPress={openMenu}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        <Cover title={title} width={36} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={1}>
            {title.name}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {details.join(" · ")}
          </Text>
        </View>
      </Tappable>
      <IconButton
        label={t`Change or remove: ${item}`}
        icon={IconDots}
        tone="quiet"
        onPress={openMenu}
      />
    </View>
  );
}
