import { atom } from "jotai";

/** Rises each time the device gets a newer or fuller pool. */
export const poolEditionAtom = atom(0);
