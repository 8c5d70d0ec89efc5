import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import type { ScrollViewProps } from "react-native";

import { DRAW_DISTANCE } from "@/theme/layout";

import { useIsPainted } from "./below-fold";

export interface LongListHandle {
  scrollToTop: () => void;
}

type ScrollProps = Pick<
  ScrollViewProps,
  "testID" | "contentContainerStyle" | "keyboardDismissMode" | "refreshControl"
>;

export interface LongListProps<Item> extends ScrollProps {
  ref?: Ref<LongListHandle>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  /** About how high a row is, for the rows that have not been drawn yet. */
  rowHeight?: number;
  numColumns?: number;
  /** Phones reuse a row only for an item of the same type. */
  getItemType?: (item: Item, index: number) => string;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
}

/** The list would otherwise scroll after a row that moves. */
const STAY_AT_OFFSET = { disabled: true };

/** A list or grid that draws only the rows near the screen. */
export function LongList<Item>({ ref, rowHeight: _webOnly, ...props }: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  // Rows beyond the screen follow its first frame.
  const drawDistance = useIsPainted() ? DRAW_DISTANCE : 0;
  return (
    <FlashList
      {...props}
      ref={list}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
    />
  );
}
