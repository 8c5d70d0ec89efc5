import type { Spoiler } from "@tracker/contract/community/discussions";

import { comparePositions } from "../title-facts";
import { type TitleView, watchesOf } from "../title-view";

/** Whether the viewer has watched the very movie or episode that a comment gives away. */
export function hasSeen(view: TitleView | undefined, spoiler: Spoiler) {
  if (!view) return false;
  if (spoiler === "movie") return watchesOf(view).length > 0;
  return view.watches.some((watch) => {
    // Where the catalog has the episode today, which is how the comment's author saw it.
    const { season, number } = watch.episode ?? watch;
    return season === spoiler.season && number === spoiler.number;
  });
}

/** The last episode, in the show's order, that the viewer has watched. */
export const furthestWatched = (view: TitleView) =>
  view.watches
    .flatMap(({ episode }) => episode ?? [])
    .sort(comparePositions)
    .at(-1);

/** How many of a list's titles are movies that the viewer has watched, or shows they have completed. */
export const countSeen = (
  titleIds: readonly string[],
  viewOf: (id: string) => TitleView | undefined,
) => titleIds.filter((id) => viewOf(id)?.status === "completed").length;
