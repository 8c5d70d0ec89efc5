import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { GUTTER, useContentWidth } from "@/theme/layout";

import { ShelfArrows } from "./shelf-arrows";

const GAP = 12;

interface Props<Item> {
  items: readonly Item[];
  itemWidth: number;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A sideways row of equal-width cards that draws only those near the screen. Brings its own gutters. */
export function Shelf<Item>({ items, itemWidth, keyOf, renderItem }: Props<Item>) {
  const step = itemWidth + GAP;
  const visible = Math.ceil(useContentWidth() / step);
  return (
    <ShelfArrows>
      <FlatList
        horizontal
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={visible}
        maxToRenderPerBatch={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, gap: GAP }}
      />
    </ShelfArrows>
  );
}
