import { setImmediate } from "node:timers/promises";

import type { Pacer } from "@tracker/recommend/slices";

/** Background work gives way to requests this often, and ends when `signal` is aborted. */
export const pacerOf = (signal?: AbortSignal): Pacer => ({
  now: () => performance.now(),
  pause: () => setImmediate(undefined, { signal }),
  sliceMs: 3,
});
