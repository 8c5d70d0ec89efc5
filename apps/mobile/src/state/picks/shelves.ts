import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { atom, getDefaultStore, useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";

import type { TitleDetail } from "@tracker/contract/titles";

import { libraryReadAtom, trackedTitlesAtom } from "../library/atoms";
import { queryClient } from "../query-client";
import { regionAtom } from "../region";
import { poolEditionAtom } from "./pool-edition";

/** The recommender stays off the launch path. */
const recommender = () => import("./local-shelves");

const SHELVES_KEY = ["personal-shelves"];
export const refreshShelves = () => void queryClient.invalidateQueries({ queryKey: SHELVES_KEY });

/** The first titles change the shelves at once. Later ones wait for the next visit, so cards hold still. */
const FIRST_TITLES = 3;
const groundsAtom = atom(
  (get) => `${Math.min(FIRST_TITLES, get(trackedTitlesAtom).length)} ${get(poolEditionAtom)}`,
);

/** Home's personal shelves: the last ones at once from the cache, then worked out again. */
export function usePersonalShelves({ providers }: { providers: string[] }) {
  const isRead = useAtomValue(libraryReadAtom);
  const region = useAtomValue(regionAtom);

  useFocusEffect(useCallback(() => refreshShelves(), []));
  useEffect(() => getDefaultStore().sub(groundsAtom, refreshShelves), []);
  return useQuery({
    queryKey: [...SHELVES_KEY, region, providers],
    queryFn: async () => (await recommender()).computePersonalShelves(providers),
    enabled: isRead,
    placeholderData: keepPreviousData,
  });
}

/** Untracked titles like this one. They hold still for as long as its page is open. */
export const useMoreLikeThis = (title: TitleDetail) =>
  useQuery({
    queryKey: ["more-like-this", title.id],
    queryFn: async () => (await recommender()).computeMoreLikeThis(title),
    gcTime: 0,
    meta: { persist: false },
  });
