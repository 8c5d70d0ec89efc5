import { getDefaultStore } from "jotai";

import type { HistoryEntry } from "@tracker/contract/picks";
import { dismissedTitles } from "@tracker/library/interests";
import type { TrackedTitle } from "@tracker/library/title-view";
import type { Viewer } from "@tracker/recommend/local/local-engine";
import { tasteOf } from "@tracker/recommend/rank/taste";

import { todayAtom } from "../clock";
import { library } from "../library/library";
import { regionAtom } from "../region";

const atoms = getDefaultStore();

const entryOf = (tracked: TrackedTitle): HistoryEntry => ({
  titleId: tracked.id,
  status: tracked.status,
  rating: tracked.rating,
  favorite: tracked.favorite || undefined,
  watches: tracked.title.type === "movie" ? tracked.watches.length : 1 + tracked.seriesRewatchCount,
  watchedAt: tracked.activeAt,
});

/** All that an engine may know of the viewer, once the whole library is read. */
export async function readViewer() {
  await library.open();
  return {
    history: library.titles().map(entryOf),
    unwantedIds: dismissedTitles(library.records("dismissal")).map(({ id }) => id),
    region: atoms.get(regionAtom),
    today: atoms.get(todayAtom),
  };
}

export async function localViewer(): Promise<Viewer> {
  const { history, unwantedIds, region, today } = await readViewer();
  return { taste: tasteOf(history, unwantedIds), region, today, describe: library.readDetail };
}
