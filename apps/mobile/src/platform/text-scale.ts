import { useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE } from "@/theme/layout";

/** How much larger than usual the reader's text is, for layouts that must change with it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
