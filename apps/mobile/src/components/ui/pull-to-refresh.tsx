import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "@/theme/colors";

/** Goes in a scroll view's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
