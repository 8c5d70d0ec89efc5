import { atom } from "jotai";

import { statsOf } from "@tracker/library/stats/stats";

import { trackedTitlesAtom } from "../library/atoms";

/** Worked out only while something reads it, and kept until the library changes. */
export const statsAtom = atom((get) => statsOf(get(trackedTitlesAtom)));
