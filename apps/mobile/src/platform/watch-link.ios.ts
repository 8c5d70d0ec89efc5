import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from "react-native-watch-connectivity";

import type { WatchLink } from "./surface-types";

// Watch Connectivity carries property lists, which have no null, so each message is one string.
export const watchLink: WatchLink | undefined = {
  send: (json) => updateApplicationContext({ json }),

  listen(onMessage, onConnect) {
    const receive = ({ json }: WatchPayload) => typeof json === "string" && onMessage(json);
    const stops = [
      watchEvents.addListener("user-info", (queued) => queued.forEach(receive)),
      watchEvents.addListener("message", receive),
      watchEvents.addListener("installed", onConnect),
      watchEvents.addListener("reachability", onConnect),
    ];
    return () => stops.forEach((stop) => stop());
  },

  async state() {
    if (!(await getIsPaired())) return "no-watch";
    return (await getIsWatchAppInstalled()) ? "installed" : "no-app";
  },
};
