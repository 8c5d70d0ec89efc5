import { entryName, timeLeftWords } from "@/widgets/entry-words";

import type { StatusArea } from "./surface-types";

const appTitle = document.title;

/** The tab's title, and the installed app's badge where the browser has one. */
export const statusArea: StatusArea = {
  async update(watching, minutesLeft) {
    document.title = `${timeLeftWords(minutesLeft)} · ${entryName(watching)}`;
    // With no number, the badge is a dot.
    await navigator.setAppBadge?.(minutesLeft || undefined);
  },
  async end() {
    document.title = appTitle;
    await navigator.clearAppBadge?.();
  },
};
