import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import { View } from "react-native";

import { Row, RowGroup, SwitchRow } from "@/components/ui/row-group";
import { Stepper } from "@/components/ui/stepper";
import { episodeActions } from "@/state/library/episode-actions";
import { showWatchMenu, watchLabel } from "@/state/library/watch-menu";
import type { Episode, TitleDetail } from "@tracker/contract/titles";
import type { Watch } from "@tracker/library/watches";

interface Props {
  title: TitleDetail;
  episode: Episode;
  watches: Watch[];
}

export function EpisodeWatches({ title, episode, watches }: Props) {
  const { t } = useLingui();
  const can = episodeActions(title, episode);
  return (
    <View className="gap-2">
      <RowGroup>
        <SwitchRow
          label={t`Watched`}
          icon={IconCheck}
          on={watches.length > 0}
          onChange={(on) => (on ? can.markWatched : can.markUnwatched).onPress()}
        />
        {watches.map((watch) => (
          <Row
            key={watch.key}
            icon={IconCalendarEvent}
            label={watchLabel(watch)}
            onPress={() => showWatchMenu(title, watch)}
          />
        ))}
      </RowGroup>
      {watches.length > 0 && (
        <View className="px-4">
          <Stepper
            label={t`Rewatches`}
            value={watches.length - 1}
            less={can.removeRewatch}
            more={can.addRewatch}
          />
        </View>
      )}
    </View>
  );
}
