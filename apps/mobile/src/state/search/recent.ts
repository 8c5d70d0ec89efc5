import { atom } from "jotai";
import { z } from "zod";

import { foldText } from "@tracker/contract/fold";

import { preferenceAtom } from "../preferences";

const MOST_KEPT = 8;

/** Newest first. They stay on this device. */
export const recentSearchesAtom = preferenceAtom("recent-searches", z.array(z.string()), []);

export const rememberSearchAtom = atom(null, (_get, set, query: string) =>
  set(recentSearchesAtom, (recent) =>
    [query, ...recent.filter((earlier) => foldText(earlier) !== foldText(query))].slice(
      0,
      MOST_KEPT,
    ),
  ),
);
