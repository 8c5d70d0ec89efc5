import { useLingui } from "@lingui/react/macro";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { TitleCard, titleCardHeight } from "@/components/title/title-card";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { todayAtom } from "@/state/clock";
import { GUTTER, useContentWidth } from "@/theme/layout";
import type { ShelfTitle } from "@tracker/contract/shelves";

import { shelfCaption } from "./caption";
import { type Filter, setFilter } from "./filter-chips";
import { type Pages, PagingFoot } from "./paging-foot";

const GAP = 8;

function NoTitles({ filter }: { filter: Filter }) {
  const { t } = useLingui();
  const clear = () => setFilter({ type: undefined, genre: undefined });
  return filter.type || filter.genre ? (
    <EmptyState
      icon={IconMovieOff}
      title={t`No matches`}
      action={{ label: t`Clear filters`, onPress: clear }}
    />
  ) : (
    <EmptyState
      icon={IconMovieOff}
      title={t`Nothing here yet`}
      hint={t`This shelf fills as your library and the catalog grow.`}
    />
  );
}

interface Props {
  /** Undefined while they load. */
  titles: ShelfTitle[] | undefined;
  filter: Filter;
  pages?: Pages;
}

export function TitleGrid({ titles, filter, pages }: Props) {
  const today = useAtomValue(todayAtom);
  const room = useContentWidth() - 2 * GUTTER + GAP;
  const columns = Math.max(3, Math.floor(room / 136));
  const width = Math.floor(room / columns) - GAP;

  if (!titles)
    return (
      <Skeleton className="flex-row flex-wrap gap-x-2 gap-y-15 px-4">
        {Array.from({ length: columns * 3 }, (_, place) => (
          <Bone key={place} style={{ width, height: width * 1.5 }} />
        ))}
      </Skeleton>
    );
  return (
    <LongList
      key={`${filter.type} ${filter.genre}`}
      data={titles}
      rowHeight={titleCardHeight(width)}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="items-center pb-4">
          <TitleCard title={item} width={width} caption={shelfCaption(item, today)} />
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: GUTTER - GAP / 2 }}
      onEndReached={() => pages?.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
      ListEmptyComponent={<NoTitles filter={filter} />}
      ListFooterComponent={<PagingFoot pages={pages} />}
    />
  );
}
