import { type DimensionValue, Platform } from "react-native";

import { useTextScale } from "@/platform/text-scale";

/** A width that grows with the reader's text size, so that a wrapping row gives large text its room. */
export function useTextWidth(points: number): DimensionValue {
  const scale = useTextScale();
  return Platform.OS === "web" ? (`${points / 16}rem` as DimensionValue) : points * scale;
}
