import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import { clsx } from "clsx";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useJustChanged } from "@/hooks/use-just-changed";
import { episodeActions } from "@/state/library/episode-actions";
import { showEpisodeMenu } from "@/state/library/title-menu";
import { openEpisode } from "@/state/open-title";
import type { TitleDetail } from "@tracker/contract/titles";
import { formatDuration, formatEpisodeCode } from "@tracker/i18n/format";
import type { SeasonEpisode } from "@tracker/library/seasons";

import { airLabel, episodeName } from "./wording";

export const EpisodeRow = memo(function Row({
  title,
  episode,
  aired,
  watchCount,
}: SeasonEpisode & { title: TitleDetail }) {
  const { t } = useLingui();
  const watched = watchCount > 0;
  const hasJustTurned = useJustChanged(watched);
  const [code, name] = [formatEpisodeCode(episode), episodeName(episode)];
  const facts = [
    airLabel(episode, aired),
    episode.runtimeMin && formatDuration(episode.runtimeMin),
    watchCount > 1 && t`Watched ${watchCount} times`,
  ].filter(Boolean);
  return (
    <View className="flex-row border-t border-edge">
      <Pressable
        role="checkbox"
        aria-checked={watched}
        pointerEvents={hasJustTurned ? "none" : undefined}
        aria-label={t`${code} watched`}
        onPress={() =>
          episodeActions(title, episode)[watched ? "markUnwatched" : "markWatched"].onPress()
        }
        className="w-13 items-center justify-center active:opacity-60"
      >
        <View
          className={clsx(
            "size-6 items-center justify-center rounded-full",
            watched ? "bg-accent" : "border-2 border-dashed border-quiet",
          )}
        >
          {watched && <Icon icon={IconCheck} size={15} tone="on-accent" />}
        </View>
      </Pressable>
      <Tappable
        label={[`${code} ${name}`, ...facts].join(", ")}
        onPress={() => openEpisode(title.id, episode)}
        onLongPress={() => showEpisodeMenu(title, episode)}
        className="min-h-14 flex-1 justify-center py-2 pr-4"
      >
        <Text variant="label" tone={watched || !aired ? "quiet" : "ink"} numberOfLines={2}>
          {episode.number}. {name}
        </Text>
        {facts.length > 0 && (
          <Text variant="meta" tone="quiet">
            {facts.join(" · ")}
          </Text>
        )}
      </Tappable>
    </View>
  );
});
