import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { SwitchRow } from "@/components/ui/row-group";
import { seasonActions } from "@/state/library/episode-actions";
import { titleActions } from "@/state/library/title-actions";
import { showSeasonMenu } from "@/state/library/title-menu";
import type { TitleDetail } from "@tracker/contract/titles";
import type { Season } from "@tracker/library/seasons";

import { EpisodeRow } from "./episode-row";

/** A longer season is shown in parts, so that one of a thousand episodes opens as fast as any. */
const PART_LENGTH = 26;

interface Props {
  title: TitleDetail;
  season: Season;
  specialsCount: boolean;
}

export function SeasonEpisodes({ title, season, specialsCount }: Props) {
  const { t } = useLingui();
  const { episodes, markable, watched } = season;
  const firstUnwatched = Math.max(
    0,
    episodes.findIndex(({ watchCount }) => watchCount === 0),
  );
  const [part, setPart] = useState(Math.floor(firstUnwatched / PART_LENGTH));
  const parts = Array.from({ length: Math.ceil(episodes.length / PART_LENGTH) }, (_, index) =>
    episodes.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  );
  const can = seasonActions(title, season.number);
  const { includeSpecials, excludeSpecials } = titleActions(title);
  return (
    <>
      {(markable > 0 || watched > 0) && (
        <View className="flex-row items-center gap-1 pr-2 pb-3 pl-4">
          <Button
            small
            variant={markable > 0 ? "tinted" : "plain"}
            className="flex-1"
            meaning={markable > 0}
            {...(markable > 0 ? can.markWatched : can.markUnwatched)}
          />
          <IconButton
            label={t`More for this season`}
            icon={IconDots}
            tone="quiet"
            onPress={() => showSeasonMenu(title, season.number)}
          />
        </View>
      )}
      {season.number === 0 && (
        <SwitchRow
          label={includeSpecials.label}
          hint={t`Count them in the queue and toward completion.`}
          on={specialsCount}
          onChange={(on) => (on ? includeSpecials : excludeSpecials).onPress()}
        />
      )}
      {parts.length > 1 && (
        <ChipStrip role="tablist">
          {parts.map((range, index) => (
            <Chip
              key={index}
              role="tab"
              label={`${range[0]?.episode.number}–${range.at(-1)?.episode.number}`}
              selected={index === part}
              onPress={() => setPart(index)}
            />
          ))}
        </ChipStrip>
      )}
      {(parts[part] ?? parts[0])?.map((entry) => (
        <EpisodeRow key={entry.episode.id} title={title} {...entry} />
      ))}
    </>
  );
}
