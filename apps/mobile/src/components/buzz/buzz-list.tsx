import { useLingui } from "@lingui/react/macro";
import IconNews from "@tabler/icons-react-native/IconNews";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { type RefreshControlProps, View } from "react-native";

import { PagingFoot } from "@/components/discover/paging-foot";
import { LoadFailure } from "@/components/shell/load-failure";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { Skeleton } from "@/components/ui/skeleton";
import { useStoryPages, useUnmuted } from "@/state/buzz/stories";
import { visitAtom } from "@/state/home/visit";
import { GUTTER, useContentWidth } from "@/theme/layout";
import { concerns } from "@tracker/recommend/home/rank-stories";

import { StoryCard, StoryCardBones } from "./story-card";
import { StoryRow } from "./story-row";

/** A page may hold few stories that pass the filter, so more are read until there are this many. */
const SCREENFUL = 8;

function NoStories({ forYou, allMuted }: { forYou: boolean; allMuted: boolean }) {
  const { t } = useLingui();
  if (allMuted) {
    const action = { label: t`Choose sources`, onPress: () => router.push("/customize-home") };
    return <EmptyState icon={IconNews} title={t`Every source is muted`} action={action} />;
  }
  return forYou ? (
    <EmptyState
      icon={IconNews}
      title={t`Nothing about your titles yet`}
      hint={t`Stories about titles you track and people you follow gather here.`}
      action={{ label: t`Find titles and people`, onPress: () => router.navigate("/search") }}
    />
  ) : (
    <EmptyState icon={IconNews} title={t`No stories today`} hint={t`Check again tomorrow.`} />
  );
}

export function BuzzList({ forYou, refresh }: { forYou: boolean; refresh: RefreshControlProps }) {
  const width = useContentWidth() - 2 * GUTTER;
  const visit = useAtomValue(visitAtom);
  const { pages, stories: all } = useStoryPages();
  const unmuted = useUnmuted(all);
  const stories = visit && unmuted?.filter((story) => !forYou || concerns(story, visit.interests));

  const { fetchNextPage } = pages;
  const canLoadMore = pages.hasNextPage && !pages.isFetching && !pages.isError;
  const needsMore = canLoadMore && stories !== undefined && stories.length < SCREENFUL;
  const wantedPage = needsMore ? pages.data?.pages.at(-1)?.nextCursor : undefined;
  useEffect(() => {
    if (wantedPage) void fetchNextPage();
  }, [wantedPage, fetchNextPage]);

  if (!all && pages.isError) return <LoadFailure query={pages} />;
  if (!stories)
    return (
      <Skeleton className="px-4 pt-2">
        <StoryCardBones width={width} />
      </Skeleton>
    );
  const allMuted = unmuted?.length === 0 && all?.length !== 0;
  return (
    <LongList
      key={String(forYou)}
      data={stories}
      rowHeight={170}
      keyExtractor={({ id }) => id}
      getItemType={(_, index) => (index === 0 ? "lead" : "row")}
      renderItem={({ item, index }) =>
        index === 0 ? (
          <View className="px-4 py-2">
            <StoryCard story={item} width={width} />
          </View>
        ) : (
          <StoryRow story={item} />
        )
      }
      onEndReached={() => canLoadMore && fetchNextPage()}
      refreshControl={<PullToRefresh {...refresh} />}
      ListEmptyComponent={
        pages.hasNextPage ? null : <NoStories forYou={forYou} allMuted={allMuted} />
      }
      ListFooterComponent={<PagingFoot pages={pages} />}
    />
  );
}
