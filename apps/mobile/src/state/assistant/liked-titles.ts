import { atom } from "jotai";

import { isPrivateId } from "@tracker/library/title-facts";
import { likingOf } from "@tracker/recommend/rank/taste";

import { trackedTitlesAtom } from "../library/atoms";

/** The tracked titles that the viewer thinks well of: favorites first, then by rating and recency. */
export const likedTitlesAtom = atom((get) =>
  get(trackedTitlesAtom)
    // Nothing is known of a private title that another could resemble.
    .filter(({ id }) => !isPrivateId(id))
    .map(({ title, status, rating, favorite, activeAt }) => ({
      title,
      activeAt,
      liking: likingOf({ status, rating, favorite }),
    }))
    .filter(({ liking }) => liking > 0)
    .sort((a, b) => b.liking - a.liking || b.activeAt - a.activeAt)
    .map(({ title }) => title),
);
