import { newId } from "@/platform/new-id";
import { pause } from "@/platform/pause";
import type { PlanContext } from "@tracker/importers/plan/plan";

import { api } from "../api";
import { currentMoment } from "../clock";
import { library } from "../library/library";

const SLICE_MS = 12;

export const loadEngine = () => import("./engine");

/** Yields once a slice of time is used up, and throws once `signal` is aborted. */
export function createPacer(signal?: AbortSignal) {
  let sliceEnd = 0;
  return async () => {
    if (performance.now() >= sliceEnd) {
      await pause();
      sliceEnd = performance.now() + SLICE_MS;
    }
    if (signal?.aborted) throw new Error("Cancelled");
  };
}

/** What importing, matching and syncing work with: the whole library and the server's catalog. */
export async function openContext(signal?: AbortSignal): Promise<PlanContext> {
  await library.openWhole();
  return {
    library,
    newId,
    moment: currentMoment(),
    pause: createPacer(signal),
    matcher: async (queries) => (await api.matching.match({ queries }, { signal })).items,
  };
}
