import { atom } from "jotai";
import { z } from "zod";

import { browseFilterSchema, browseSortSchema, groupTitles } from "@tracker/library/browse";

import { trackedTitlesAtom } from "../library/atoms";
import { preferenceAtom } from "../preferences";

export const libraryTabSchema = z.enum([
  "planned",
  "watching",
  "completed",
  "favorites",
  "lists",
  "dropped",
]);

export const libraryTabAtom = preferenceAtom("library-tab", libraryTabSchema, "planned");
export const layoutAtom = preferenceAtom("library-layout", z.enum(["list", "grid"]), "list");

/** The Library's tabs share a filter, so that one search can be tried on each. A list has its own. */
export const filtersAtom = preferenceAtom(
  "library-filters",
  z.record(z.string(), browseFilterSchema),
  {},
);

/** By tab or list. */
export const sortsAtom = preferenceAtom(
  "library-sorts",
  z.record(z.string(), browseSortSchema),
  {},
);

export const titleGroupsAtom = atom((get) => groupTitles(get(trackedTitlesAtom)));
