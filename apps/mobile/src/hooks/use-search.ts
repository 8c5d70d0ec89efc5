import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { api, queries } from "@/state/api";
import { isOfflineAtom } from "@/state/connection";
import { libraryReadAtom } from "@/state/library/atoms";
import { type Results, SEARCH_TABS } from "@/state/search/results";
import { searchDevice, searchPrivateTitles } from "@/state/search/search-device";
import { MIN_SEARCH_LENGTH } from "@tracker/contract/catalog";

import { useDebounced } from "./use-debounced";

interface Answer {
  query: string;
  results: Results;
}

/** All three tabs at once, so that each shows its count and the likeliest can open. */
async function searchServer(query: string, signal: AbortSignal): Promise<Answer> {
  const [movie = [], show = [], person = []] = await Promise.all(
    SEARCH_TABS.map(
      async (type) => (await api.catalog.search({ q: query, type }, { signal })).items,
    ),
  );
  return { query, results: { movie, show, person } };
}

/** Results for what is typed: the catalog's, else those found on the device. Earlier ones stay until then. */
export function useSearch(typed: string) {
  const query = useDebounced(typed);
  const enabled = query.length >= MIN_SEARCH_LENGTH;
  const isOffline = useAtomValue(isOfflineAtom);
  const libraryRead = useAtomValue(libraryReadAtom);
  const placeholderData = enabled ? keepPreviousData : undefined;

  const server = useQuery({
    queryKey: [...queries.catalog.search.key(), query],
    queryFn: ({ signal }) => searchServer(query, signal),
    enabled: enabled && !isOffline,
    placeholderData,
  });
  const fromDevice = isOffline || server.isError;
  const device = useQuery({
    queryKey: ["device-search", query, fromDevice, libraryRead],
    queryFn: async (): Promise<Answer> => ({
      query,
      results: await (fromDevice ? searchDevice : searchPrivateTitles)(query),
    }),
    enabled,
    placeholderData: fromDevice ? placeholderData : undefined,
    gcTime: 0,
    meta: { persist: false },
  });

  const answer = fromDevice ? device.data : server.data && withPrivate(server.data, device.data);
  return { answer: enabled ? answer : undefined, fromDevice, isCurrent: answer?.query === typed };
}

function withPrivate({ query, results }: Answer, own: Answer | undefined): Answer {
  if (own?.query !== query) return { query, results };
  const movie = [...own.results.movie, ...results.movie];
  return { query, results: { ...results, movie, show: [...own.results.show, ...results.show] } };
}
