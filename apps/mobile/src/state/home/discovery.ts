import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import type { HomeShelves } from "@tracker/contract/shelves";
import { dueDate } from "@tracker/library/aired";
import { shelfArranger } from "@tracker/recommend/home/arrange-shelves";

import { todayAtom } from "../clock";
import { usePersonalShelves } from "../picks/shelves";
import { useCatalogShelves } from "./catalog-shelves";
import { type SectionId, servicesAtom, shownSectionsAtom } from "./layout";
import { type Visit, visitAtom } from "./visit";

/** From this many titles on, Home has shelves of the viewer's own. */
export const PERSONAL_FROM = 3;
const STARTERS = 6;

interface Sources {
  catalog: HomeShelves | undefined;
  personal: ReturnType<typeof usePersonalShelves>["data"];
}

function arrange({ catalog, personal }: Sources, visit: Visit, shown: SectionId[], today: string) {
  const upcoming = catalog?.upcoming.filter(
    ({ arrival }) => dueDate(arrival?.date ?? today) >= today,
  );
  // A finished show with a season on the way is news, not clutter.
  const awaited = new Set(upcoming?.map(({ id }) => id));
  const trim = shelfArranger(
    (id) => visit.unwanted.has(id) || (visit.finished.has(id) && !awaited.has(id)),
  );
  const shelf = <Title extends { id: string }>(id: SectionId, titles?: Title[], length?: number) =>
    shown.includes(id) ? titles && trim(titles, length) : [];
  const untracked = <Title extends { id: string }>(titles?: Title[]) =>
    titles?.filter(({ id }) => !visit.tracked.has(id));
  const favorites = catalog?.popularShows.flatMap((show, rank) => [
    show,
    ...catalog.popularMovies.slice(rank, rank + 1),
  ]);
  const isNewcomer = visit.tracked.size < PERSONAL_FROM;

  // A title goes to the first of these that has it. Personal shelves change most, so they come last.
  return {
    people: shelf("people", catalog?.people),
    upcoming: shelf("upcoming", upcoming),
    trending: shelf("trending", catalog?.trending),
    featured: shelf("featured", untracked(catalog?.featured), 1),
    starters: isNewcomer ? shelf("upNext", untracked(favorites), STARTERS) : [],
    popularShows: shelf("popularShows", catalog?.popularShows),
    popularMovies: shelf("popularMovies", catalog?.popularMovies),
    spotlight: shelf("spotlight", catalog?.spotlight?.titles ?? []),
    because: personal?.becauseYouWatched.map(({ seed, titles }) => ({
      seed,
      titles: shelf("because", titles),
    })),
    picks: shelf("picks", personal?.picks),
    services: shelf("services", personal?.onServices),
  };
}

/** Why a query has nothing to show. */
export const failureOf = (query: UseQueryResult) =>
  !query.data && query.error ? { error: query.error, refetch: query.refetch } : undefined;

export type Failure = NonNullable<ReturnType<typeof failureOf>>;

export const useOwnShelves = () => usePersonalShelves({ providers: useAtomValue(servicesAtom) });

/** Home's shelves as they are shown. Each is undefined until it has loaded. */
export function useDiscovery() {
  const catalogQuery = useCatalogShelves();
  const personalQuery = useOwnShelves();
  const visit = useAtomValue(visitAtom);
  const shown = useAtomValue(shownSectionsAtom);
  const today = useAtomValue(todayAtom);
  const { data: catalog } = catalogQuery;
  const { data: personal } = personalQuery;
  return {
    shelves: visit && arrange({ catalog, personal }, visit, shown, today),
    spotlightGenre: catalog?.spotlight?.genre,
    catalogFailure: failureOf(catalogQuery),
    personalFailure: failureOf(personalQuery),
  };
}

export type Discovery = ReturnType<typeof useDiscovery>;
