import { atom } from "jotai";

import { readStoriesAtom } from "../buzz/reading";
import { followedPeopleAtom } from "../followed-people";
import { dismissedAtom, libraryReadAtom, trackedTitlesAtom } from "../library/atoms";

const idsOf = (items: readonly { id: string }[]) => new Set(items.map(({ id }) => id));

export const viewerAtom = atom((get) => {
  const titles = get(trackedTitlesAtom);
  const dropped = titles.filter(({ status }) => status === "dropped");
  return {
    tracked: idsOf(titles),
    finished: idsOf(titles.filter(({ status }) => status === "completed")),
    unwanted: idsOf([...dropped, ...get(dismissedAtom)]),
    interests: {
      titleIds: idsOf(titles.filter(({ status }) => status !== "dropped")),
      personIds: idsOf(get(followedPeopleAtom)),
    },
    readStories: new Set(get(readStoriesAtom)),
  };
});

export type Visit = ReturnType<typeof viewerAtom.read>;

/**
 * The viewer's library as it was when they came to the screen, or last refreshed it. Shelves and
 * stories are ordered by this, so that adding a title never moves the cards under their finger.
 */
export const visitAtom = atom<Visit | undefined>(undefined);

export const beginVisitAtom = atom(null, (get, set) => {
  if (get(libraryReadAtom)) set(visitAtom, get(viewerAtom));
});
