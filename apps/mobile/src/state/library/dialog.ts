import { atom, getDefaultStore } from "jotai";

import type { KnownTitle } from "@tracker/library/store/editor";

/** The sheets that an action opens to ask for a value. */
export type TrackingDialog =
  | { kind: "rating"; title: KnownTitle }
  | { kind: "episode-counts"; title: KnownTitle }
  | { kind: "lists"; title: KnownTitle }
  | { kind: "date"; at: number | null; onPick: (at: number) => void };

export const trackingDialogAtom = atom<TrackingDialog | null>(null);

export const showDialog = (dialog: TrackingDialog) =>
  getDefaultStore().set(trackingDialogAtom, dialog);
