import { type DimensionValue, Platform, useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE } from "@/theme/layout";

/** A width that grows with the reader's text size, so that a wrapping row gives large text its room. */
export function useTextWidth(points: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === "web"
    ? (`${points / 16}rem` as DimensionValue)
    : points * Math.min(fontScale, MAX_TEXT_SCALE);
}
