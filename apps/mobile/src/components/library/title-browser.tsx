import { useLingui } from "@lingui/react/macro";
import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconList from "@tabler/icons-react-native/IconList";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenScroll } from "@/components/shell/screen";
import { useCardGrid } from "@/components/title/card-grid";
import { ChipStrip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { LongList } from "@/components/ui/long-list";
import { filtersAtom, layoutAtom, sortsAtom } from "@/state/collection/browsing";
import {
  type BrowseFilter,
  type BrowseItem,
  type BrowseSort,
  filterItems,
  sortItems,
} from "@tracker/library/browse";

import { GridCell, type ItemDetails, RowCell } from "./browse-cell";
import { FilterChips } from "./filter-chips";
import { NameFilter } from "./name-filter";
import { naturalSort, SortButton } from "./sort-button";
import { titleCount } from "./title-count";

const SORTS = ["added", "watched", "title", "year", "rating", "runtime"] as const;
const NO_FILTER: BrowseFilter = {};

interface Props<Item> {
  items: readonly Item[];
  /** Under which the filter and the sort are remembered. */
  filterKey: string;
  sortKey: string;
  firstSort: BrowseSort["by"];
  detailsOf: (item: Item) => ItemDetails;
  /** Scrolls with the titles, above the filters. */
  header?: ReactNode;
  empty: ReactNode;
}

/** Titles as a list or a grid, with filters and sorting. */
export function TitleBrowser<Item extends BrowseItem>(props: Props<Item>) {
  const { items, filterKey, sortKey, firstSort, detailsOf, header, empty } = props;
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const grid = useCardGrid();
  const [layout, setLayout] = useAtom(layoutAtom);
  const [filters, setFilters] = useAtom(filtersAtom);
  const [sorts, setSorts] = useAtom(sortsAtom);
  const filter = filters[filterKey] ?? NO_FILTER;
  const sort = sorts[sortKey] ?? naturalSort(firstSort);
  const setFilter = (next: BrowseFilter) => setFilters((all) => ({ ...all, [filterKey]: next }));
  const shown = filterItems(sortItems(items, sort), filter);
  const asGrid = layout === "grid";

  if (items.length === 0) {
    return (
      <ScreenScroll>
        {header}
        {empty}
      </ScreenScroll>
    );
  }
  const hidden = titleCount(items.length);
  return (
    <LongList
      testID="title-browser"
      data={shown}
      rowHeight={asGrid ? grid.rowHeight : undefined}
      numColumns={asGrid ? grid.columns : 1}
      keyExtractor={({ title }) => title.id}
      renderItem={({ item, index }) =>
        asGrid ? (
          <GridCell item={item} details={detailsOf(item)} index={index} />
        ) : (
          <RowCell item={item} details={detailsOf(item)} />
        )
      }
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
      ListHeaderComponent={
        <View className="gap-1 pt-3 pb-1">
          {header}
          <View className="flex-row items-center pr-2 pl-4">
            <NameFilter
              text={filter.text ?? ""}
              onChange={(text) => setFilter({ ...filter, text })}
            />
            <SortButton
              sort={sort}
              choices={[...new Set([firstSort, ...SORTS])]}
              onChange={(next) => setSorts((all) => ({ ...all, [sortKey]: next }))}
            />
            <IconButton
              label={asGrid ? t`Show as list` : t`Show as grid`}
              icon={asGrid ? IconList : IconLayoutGrid}
              onPress={() => setLayout(asGrid ? "list" : "grid")}
            />
          </View>
          <ChipStrip>
            <FilterChips items={items} filter={filter} onChange={setFilter} />
          </ChipStrip>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={IconFilterOff}
          title={t`No matches`}
          hint={t`Your filters hide ${hidden} here.`}
          action={{ label: t`Clear filters`, onPress: () => setFilter(NO_FILTER) }}
        />
      }
    />
  );
}
