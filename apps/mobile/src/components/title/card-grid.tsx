import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useTextScale } from "@/platform/text-scale";
import { GUTTER, useContentWidth } from "@/theme/layout";

const GAP = 8;
/** At the usual text size. */
const NARROWEST_CARD = 112;
/** A card's two lines, and the gap below them. */
const WORDS_HEIGHT = 60;

/** Three columns on most phones, two on the narrowest or at large text, and more where there is room. */
export function useCardGrid() {
  const width = useContentWidth();
  const room = width - 2 * GUTTER + GAP;
  const fitting = room / (NARROWEST_CARD * useTextScale());
  const columns = Math.max(2, Math.min(5, Math.floor(fitting)));
  const cardWidth = room / columns - GAP;
  return {
    columns,
    cardWidth,
    cellWidth: width / columns,
    rowHeight: cardWidth * 1.5 + WORDS_HEIGHT,
  };
}

/** A long list cuts its whole width into equal cells, so each card moves to where gutters and gaps put it. */
export function GridPlace({ index, children }: PropsWithChildren<{ index: number }>) {
  const { columns, cardWidth, cellWidth } = useCardGrid();
  const marginStart = GUTTER + (index % columns) * (cardWidth + GAP - cellWidth);
  return (
    <View className="py-2" style={{ width: cardWidth, marginStart }}>
      {children}
    </View>
  );
}
