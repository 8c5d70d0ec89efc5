import { useWindowDimensions } from "react-native";

export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_TEXT_SCALE = 1.5;
/** How far beyond the screen a long list draws its rows. */
export const DRAW_DISTANCE = 250;

/** The width of the app's column, which stops growing in a wide window. */
export function useContentWidth() {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
