import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";

import { CoverRow } from "@/components/title/cover-row";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { showWatchMenu } from "@/state/library/watch-menu";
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
    <CoverRow
      title={title}
      label={[title.name, ...details].join(", ")}
      onLongPress={openMenu}
      end={
        <IconButton
          label={t`Change or remove: ${item}`}
          icon={IconDots}
          tone="quiet"
          onPress={openMenu}
        />
      }
    >
      <Text variant="meta" tone="quiet" numberOfLines={2}>
        {details.join(" · ")}
      </Text>
    </CoverRow>
  );
}
