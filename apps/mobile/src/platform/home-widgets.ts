import type { HomeWidgets } from "./surface-types";

/** Browsers have none. */
export const homeWidgets: HomeWidgets | undefined = undefined;
