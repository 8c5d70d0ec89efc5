import type { InfiniteData } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { type Pages, PagingFoot } from "@/components/discover/paging-foot";
import { LoadFailure } from "@/components/shell/load-failure";
import { LongList, type LongListProps } from "@/components/ui/long-list";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { refreshCommunity } from "@/state/community/queries";

import { PeopleSkeleton } from "./people-skeleton";

interface Query<Item> extends Partial<Pages> {
  data: { items: Item[] } | InfiniteData<{ items: Item[] }> | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Item> extends Pick<LongListProps<Item>, "ref" | "rowHeight"> {
  /** Of one page, or of many. */
  query: Query<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  skeleton?: ReactElement;
}

const isPaged = <Item,>(query: Query<Item>): query is Query<Item> & Pages =>
  query.fetchNextPage !== undefined;

/** Rows from the server, with their loading, failed and empty states, paging and pull to refresh. */
export function Feed<Item>(props: Props<Item>) {
  const { query, keyOf, renderItem, header, empty, skeleton = <PeopleSkeleton />, ...list } = props;
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, isFetching } = query;
  const pages = !data ? [] : "pages" in data ? data.pages : [data];
  // A row that moved between two pages comes with both.
  const rows = new Map(pages.flatMap(({ items }) => items.map((item) => [keyOf(item), item])));

  async function refresh() {
    setRefreshing(true);
    await refreshCommunity();
    setRefreshing(false);
  }
  return (
    <LongList
      {...list}
      data={[...rows.values()]}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      keyboardDismissMode="on-drag"
      onEndReached={() => query.hasNextPage && !isFetching && !error && query.fetchNextPage?.()}
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
      ListHeaderComponent={header}
      ListEmptyComponent={data ? empty : error ? <LoadFailure query={query} /> : skeleton}
      ListFooterComponent={<PagingFoot pages={isPaged(query) ? query : undefined} />}
    />
  );
}
