import { useAtomValue } from "jotai";
import { useEffect, useSyncExternalStore } from "react";

import type { KnownTitle } from "@tracker/library/store/editor";
import { factsOf, NO_REVISION } from "@tracker/library/title-facts";
import { type TitleView, type TrackedTitle, viewTitle } from "@tracker/library/title-view";

import { momentAtom } from "../clock";
import { library } from "./library";

/** A title if it is in the library. Only a change to this title redraws the caller. */
export function useTrackedTitle(titleId: string): TrackedTitle | undefined {
  return useSyncExternalStore(library.subscribe, () => library.title(titleId));
}

/** Status, progress and watches of any title, for its own page. It is read ahead of the rest at launch. */
export function useTitleView(title: KnownTitle): TitleView {
  const tracked = useTrackedTitle(title.id);
  const moment = useAtomValue(momentAtom);
  useEffect(() => void library.readTitle(title.id), [title.id]);
  const awaitsEpisodes = tracked?.title.revision === NO_REVISION && "revision" in title;
  return tracked && !awaitsEpisodes ? tracked : viewTitle(tracked?.record, factsOf(title), moment);
}
