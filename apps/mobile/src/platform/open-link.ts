import { openBrowserAsync } from "expo-web-browser";

import { colors } from "@/theme/colors";

/** Opens a web address in the in-app browser. */
export function openLink(url: string) {
  void openBrowserAsync(url, {
    toolbarColor: colors.page,
    controlsColor: colors.accent,
    windowFeatures: { noopener: true, noreferrer: true },
  });
}
