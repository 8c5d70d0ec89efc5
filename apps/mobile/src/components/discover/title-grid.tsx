import { useLingui } from "@lingui/react/macro";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { useAtomValue } from "jotai";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GridPlace, useCardGrid } from "@/components/title/card-grid";
import { TitleCard } from "@/components/title/title-card";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { todayAtom } from "@/state/clock";
import type { ShelfTitle } from "@tracker/contract/shelves";

import { shelfCaption } from "./caption";
import { type Filter, setFilter } from "./filter-chips";
import { type Pages, PagingFoot } from "./paging-foot";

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
  const { columns, cardWidth: width, rowHeight } = useCardGrid();
  const { bottom } = useSafeAreaInsets();

  if (!titles)
    return (
      <Skeleton className="flex-row flex-wrap gap-x-2 gap-y-15 px-4 pt-2">
        {Array.from({ length: columns * 3 }, (_, place) => (
          <Bone key={place} style={{ width: Math.floor(width), height: width * 1.5 }} />
        ))}
      </Skeleton>
    );
  return (
    <LongList
      key={`${filter.type} ${filter.genre}`}
      data={titles}
      rowHeight={rowHeight}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GridPlace index={index}>
          <TitleCard title={item} width={width} caption={shelfCaption(item, today)} />
        </GridPlace>
      )}
      contentContainerStyle={{ paddingBottom: bottom }}
      onEndReached={() => pages?.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
      ListEmptyComponent={<NoTitles filter={filter} />}
      ListFooterComponent={<PagingFoot pages={pages} />}
    />
  );
}
