import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { Artwork } from "@/components/art/cover";
import { DiscussionLink } from "@/components/community/discussion-link";
import { ScreenScroll } from "@/components/shell/screen";
import { TitleRow } from "@/components/title/title-row";
import { airLabel, episodeName } from "@/components/title/wording";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { momentAtom } from "@/state/clock";
import { useTitleView } from "@/state/library/hooks";
import { openEpisode } from "@/state/open-title";
import { GUTTER, useContentWidth } from "@/theme/layout";
import type { Position } from "@tracker/contract/records";
import type { TitleDetail } from "@tracker/contract/titles";
import { formatDuration, formatEpisodeCode } from "@tracker/i18n/format";
import { airedTest } from "@tracker/library/aired";
import { comparePositions, isPrivateId } from "@tracker/library/title-facts";
import { watchesOf } from "@tracker/library/title-view";

import { EpisodeWatches } from "./episode-watches";
import { Synopsis } from "./synopsis";

export function EpisodePage({ detail, position }: { detail: TitleDetail; position: Position }) {
  const { t } = useLingui();
  const view = useTitleView(detail);
  const moment = useAtomValue(momentAtom);
  const width = useContentWidth() - 2 * GUTTER;
  const { episodes } = view.title;
  const index = episodes.findIndex((candidate) => comparePositions(candidate, position) === 0);
  const [previous, episode, next] = [episodes[index - 1], episodes[index], episodes[index + 1]];
  if (!episode) {
    return (
      <ScreenScroll>
        <Text tone="quiet" className="px-4">{t`This show has no such episode.`}</Text>
        <TitleRow title={detail} />
      </ScreenScroll>
    );
  }

  const watches = watchesOf(view, episode);
  const synopsis = detail.episodes.find(({ id }) => id === episode.id)?.synopsis;
  const runtime = episode.runtimeMin ?? detail.runtimeMin;
  const facts = [
    airLabel(episode, airedTest(view.title, moment)(episode)),
    runtime && formatDuration(runtime),
  ];
  return (
    <ScreenScroll>
      <View className="gap-4 px-4">
        <Artwork
          subject={detail}
          imageUrl={detail.backdropUrl}
          width={width}
          height={Math.min(width * 0.5, 240)}
          className="rounded-xl"
        />
        <View className="gap-1">
          <Text variant="caps" tone="accent">
            {formatEpisodeCode(episode)}
          </Text>
          <Text role="heading" aria-level={2} variant="hero">
            {episodeName(episode)}
          </Text>
          <Text tone="quiet">{facts.filter(Boolean).join(" · ")}</Text>
        </View>
        {synopsis && <Synopsis key={episode.id} text={synopsis} watched={watches.length > 0} />}
      </View>
      <EpisodeWatches title={detail} episode={episode} watches={watches} />
      {!isPrivateId(detail.id) && <DiscussionLink titleId={detail.id} episode={episode} />}
      <View className="flex-row gap-2 px-4">
        <Button
          small
          variant="plain"
          className="flex-1"
          label={t`Previous`}
          disabled={!previous}
          onPress={() => previous && openEpisode(detail.id, previous, "replace")}
        />
        <Button
          small
          variant="plain"
          className="flex-1"
          label={t`Next`}
          disabled={!next}
          onPress={() => next && openEpisode(detail.id, next, "replace")}
        />
      </View>
      <TitleRow title={detail} />
    </ScreenScroll>
  );
}
