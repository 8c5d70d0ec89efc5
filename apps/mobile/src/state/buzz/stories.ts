import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { getDefaultStore, useAtomValue } from "jotai";
import { useEffect, useState, useSyncExternalStore } from "react";

import type { Story } from "@tracker/contract/news";
import { spoiledShow } from "@tracker/recommend/home/spoilers";

import { api, queries } from "../api";
import { viewerAtom, type Visit, visitAtom } from "../home/visit";
import { library } from "../library/library";
import { queryClient } from "../query-client";
import { mutedSourcesAtom, readStoriesAtom, uncoveredStoriesAtom } from "./reading";

const PAGE_SIZE = 60;
const TITLE_STORIES = 20;

const latest = () => queries.news.queryOptions({ input: { limit: PAGE_SIZE } });

export const useLatestStories = () => useQuery(latest());

export const useTitleStories = (titleId: string) =>
  useQuery(queries.news.queryOptions({ input: { titleId, limit: TITLE_STORIES } }));

/** Every story, page by page. The first page is Home's, so it is there at once and offline. */
export function useStoryPages() {
  const home = useQuery({ ...latest(), enabled: false });
  const pages = useInfiniteQuery({
    queryKey: queries.news.key({ type: "infinite" }),
    queryFn: ({ pageParam: cursor, signal }) =>
      cursor
        ? api.news({ limit: PAGE_SIZE, cursor }, { signal })
        : queryClient.fetchQuery(latest()),
    initialPageParam: "",
    getNextPageParam: ({ nextCursor }) => nextCursor,
    gcTime: 0,
    meta: { persist: false },
  });
  return { pages, stories: pages.data?.pages.flatMap(({ items }) => items) ?? home.data?.items };
}

export const refreshStories = () => queryClient.invalidateQueries({ queryKey: queries.news.key() });

export function useUnmuted(stories: Story[] | undefined) {
  const muted = useAtomValue(mutedSourcesAtom);
  return stories?.filter(({ source }) => !muted.includes(source));
}

/**
 * Nobody knows which stories are spoilers until their titles are read from the library. A large
 * library takes a while to open, so those few are read ahead of the rest.
 */
export function useVisitFor(stories: Story[] | undefined): Visit | undefined {
  const visit = useAtomValue(visitAtom);
  const [early, setEarly] = useState<{ stories: Story[]; visit: Visit }>();
  useEffect(() => {
    if (visit || !stories) return;
    const ids = new Set(stories.flatMap(({ titles }) => titles.map(({ id }) => id)));
    void library
      .readTitle(...ids)
      .then(() => setEarly({ stories, visit: getDefaultStore().get(viewerAtom) }));
  }, [visit, stories]);
  return visit ?? (early?.stories === stories ? early?.visit : undefined);
}

/** Whether a story was read, and the show on whose account it is covered. */
export function useStoryState(story: Story) {
  const read = useAtomValue(readStoriesAtom).includes(story.id);
  const uncovered = useAtomValue(uncoveredStoriesAtom).includes(story.id);
  const spoils = useSyncExternalStore(library.subscribe, () => spoiledShow(story, library.title));
  return { read, coveredFor: read || uncovered ? undefined : spoils };
}
