import { atom, getDefaultStore } from "jotai";
import { startTransition } from "react";
import { z } from "zod";

import { afterFrame } from "@/platform/after-frame";
import { newId } from "@/platform/new-id";
import { pause } from "@/platform/pause";
import { openStorage } from "@/platform/storage";
import { DEFAULT_SORT, QUEUE_SORT_KEYS, type QueueSort } from "@tracker/library/queue";
import { createLibrary } from "@tracker/library/store/library";

import { currentMoment } from "../clock";
import { preferenceAtom } from "../preferences";

/** While changes pour in, as at launch or in an import, screens are redrawn no more often than this. */
const PUBLISH_EVERY_MS = 200;
const atoms = getDefaultStore();

const savedSortAtom = preferenceAtom(
  "queue-sort",
  z.object({ by: z.enum(QUEUE_SORT_KEYS), descending: z.boolean() }),
  DEFAULT_SORT,
);

/** The viewer's library. Screens read it through `atoms.ts` and `hooks.ts`. */
export const library = createLibrary({
  storage: openStorage("library"),
  moment: currentMoment,
  newId,
  pause,
  sort: atoms.get(savedSortAtom),
});

/** Rises whenever screens should read the library again. */
export const libraryVersionAtom = atom(0);

export const publishLibrary = () => atoms.set(libraryVersionAtom, (version) => version + 1);

/** A title's own row hears the library directly. Totals and orders must not hold up its frame. */
export const publishAfterRows = () => afterFrame().then(() => startTransition(publishLibrary));

let resting = false;
let missed = false;

function publishSoon() {
  missed = resting;
  if (resting) return;
  resting = true;
  setTimeout(() => {
    resting = false;
    if (missed) publishSoon();
  }, PUBLISH_EVERY_MS);
  void publishAfterRows();
}

library.subscribe(publishSoon);
void library.open().then(publishLibrary);

/** The order of the one queue, on Home and in Ready to Watch. */
export const queueSortAtom = atom(
  (get) => get(savedSortAtom),
  (_get, set, sort: QueueSort) => {
    set(savedSortAtom, sort);
    library.setSort(sort);
    publishLibrary();
  },
);
