import { atom } from "jotai";

import { snapshotOf } from "@tracker/library/surfaces/snapshot";

import { queueSortAtom } from "../library/library";
import { comingUpAtom, upNextAtom } from "../library/queue-view";

export const snapshotAtom = atom((get) =>
  snapshotOf(get(upNextAtom), get(comingUpAtom), get(queueSortAtom)),
);
