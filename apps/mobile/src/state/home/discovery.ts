import { useAtomValue } from "jotai";

import type { HomeShelves } from "@tracker/contract/shelves";
import { dueDate } from "@tracker/library/aired";
import { shelfArranger } from "@tracker/recommend/home/arrange-shelves";

import { todayAtom } from "../clock";
import { useCatalogShelves } from "./catalog-shelves";
import { type SectionId, shownSectionsAtom } from "./layout";
import { type Visit, visitAtom } from "./visit";

/** From this many titles on, Home has shelves of the viewer's own. */
export const PERSONAL_FROM = 3;
const STARTERS = 6;

function arrange(shelves: HomeShelves, visit: Visit, shown: SectionId[], today: string) {
  const upcoming = shelves.upcoming.filter(
    ({ arrival }) => dueDate(arrival?.date ?? today) >= today,
  );
  // A finished show with a season on the way is news, not clutter.
  const awaited = new Set(upcoming.map(({ id }) => id));
  const trim = shelfArranger(
    (id) => visit.unwanted.has(id) || (visit.finished.has(id) && !awaited.has(id)),
  );
  const shelf = <Title extends { id: string }>(id: SectionId, titles: Title[], length?: number) =>
    shown.includes(id) ? trim(titles, length) : [];
  const untracked = <Title extends { id: string }>(titles: Title[]) =>
    titles.filter(({ id }) => !visit.tracked.has(id));
  const favorites = shelves.popularShows.flatMap((show, rank) => [
    show,
    ...shelves.popularMovies.slice(rank, rank + 1),
  ]);

  // In order of claim: a title goes to the first of these that has it.
  return {
    people: shelf("people", shelves.people),
    upcoming: shelf("upcoming", upcoming),
    trending: shelf("trending", shelves.trending),
    featured: shelf("featured", untracked(shelves.featured), 1)[0],
    starters:
      visit.tracked.size < PERSONAL_FROM ? shelf("upNext", untracked(favorites), STARTERS) : [],
    popularShows: shelf("popularShows", shelves.popularShows),
    popularMovies: shelf("popularMovies", shelves.popularMovies),
    spotlight: shelf("spotlight", shelves.spotlight?.titles ?? []),
  };
}

/** Home's shelves as they are shown; `shelves` is undefined until they have loaded. */
export function useDiscovery() {
  const { data, error, refetch } = useCatalogShelves();
  const visit = useAtomValue(visitAtom);
  const shown = useAtomValue(shownSectionsAtom);
  const today = useAtomValue(todayAtom);
  return {
    shelves: data && visit && arrange(data, visit, shown, today),
    spotlightGenre: data?.spotlight?.genre,
    failure: !data && error ? { error, refetch } : undefined,
  };
}

export type Discovery = ReturnType<typeof useDiscovery>;
