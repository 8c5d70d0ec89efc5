import { t } from "@lingui/core/macro";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";

import { openStorage } from "@/platform/storage";
import { itemsOf } from "@tracker/library/store/storage";

import { showToast } from "./toast";

/** The cache is read whole at launch, so it keeps only as many recent answers as parse quickly. */
const MOST_CHARACTERS = 1_500_000;

function serializeNewest({ clientState, ...client }: PersistedClient) {
  let room = MOST_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // An answer whose refresh failed is still worth having; the failure is not.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

let isReported = false;

/** Once a launch: it is the first sign of a full device, and comes before a mark is refused. */
function reportFullStorage() {
  if (!isReported) {
    showToast({
      tone: "error",
      message: t`This device is out of space, so pages aren't kept for offline use. Free some.`,
    });
  }
  isReported = true;
  return undefined;
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: itemsOf(openStorage("queries")),
    serialize: serializeNewest,
    retry: reportFullStorage,
  }),
  maxAge: Infinity,
  // Raise this when a cached answer changes shape.
  buster: "1",
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
  },
};
