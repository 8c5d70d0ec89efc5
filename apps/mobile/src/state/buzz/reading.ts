import { atom } from "jotai";
import { z } from "zod";

import { toggled } from "../home/layout";
import { preferenceAtom } from "../preferences";

const READ_STORIES_KEPT = 500;

export const readStoriesAtom = preferenceAtom("buzz.read", z.array(z.string()), []);

export const markReadAtom = atom(null, (_get, set, storyId: string, read: boolean) =>
  set(readStoriesAtom, (ids) => toggled(ids, storyId, read).slice(-READ_STORIES_KEPT)),
);

/** By the name that a story gives as its source. */
export const mutedSourcesAtom = preferenceAtom("buzz.muted", z.array(z.string()), []);

/** Covered stories that the viewer has chosen to see since the app was opened. */
export const uncoveredStoriesAtom = atom<string[]>([]);
