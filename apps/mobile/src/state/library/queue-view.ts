import { atom } from "jotai";
import { z } from "zod";

import { titleTypeSchema } from "@tracker/contract/titles";
import { comingUp } from "@tracker/library/coming-up";
import { UP_NEXT_LENGTH } from "@tracker/library/queue";
import { filterQueue, NO_FILTERS, type QueueFilters } from "@tracker/library/queue-filters";

import { momentAtom } from "../clock";
import { preferenceAtom } from "../preferences";
import { regionAtom } from "../region";
import { openingAtom, queueAtom, trackedTitlesAtom } from "./atoms";

const LARGE_LIBRARY = 500;

/** Set while a large library's queue is being built. */
export const buildProgressAtom = atom((get) => {
  const opening = get(openingAtom);
  return opening.state === "reading" && opening.total > LARGE_LIBRARY ? opening : undefined;
});

export const upNextAtom = atom((get) => get(queueAtom).slice(0, UP_NEXT_LENGTH));

/** They narrow Ready to Watch, and never Up Next. */
export const queueFiltersAtom = preferenceAtom<QueueFilters>(
  "queue-filters",
  z.object({
    type: titleTypeSchema.optional(),
    providers: z.array(z.string()),
    genres: z.array(z.string()),
    minutes: z.int().optional(),
  }),
  NO_FILTERS,
);

export const filteredQueueAtom = atom((get) =>
  filterQueue(get(queueAtom), get(queueFiltersAtom), get(regionAtom)),
);

export const comingUpAtom = atom((get) => {
  // An episode's day depends on the time zone, which can change at any moment.
  get(momentAtom);
  return comingUp(get(trackedTitlesAtom));
});
