import type { WatchLink } from "./surface-types";

/** Only an iPhone pairs with the watch app. */
export const watchLink: WatchLink | undefined = undefined;
