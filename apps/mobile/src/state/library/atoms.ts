import { atom } from "jotai";

import type { RecordKind } from "@tracker/contract/records";
import { dismissedTitles, followsOf } from "@tracker/library/interests";
import { listOf } from "@tracker/library/lists";

import { library, libraryVersionAtom } from "./library";

/** An atom of something read from the library. Its users hear only when the result is a new value. */
export function libraryAtom<Value>(read: () => Value) {
  return atom((get) => {
    get(libraryVersionAtom);
    return read();
  });
}

/** How far the launch has got in reading the library. */
export const openingAtom = libraryAtom(library.opening);

/** True once reading has ended. Until then the atoms below hold only part of the library. */
export const libraryReadAtom = atom((get) => get(openingAtom).state !== "reading");

export const trackedTitlesAtom = libraryAtom(library.titles);

/** The one watch queue, in the chosen order. */
export const queueAtom = libraryAtom(library.queue);

export const recordsAtom = <Kind extends RecordKind>(kind: Kind) =>
  libraryAtom(() => library.records(kind));

export const listRecordsAtom = recordsAtom("list");
const followRecordsAtom = recordsAtom("follow");
const dismissalRecordsAtom = recordsAtom("dismissal");

/** In the viewer's order. */
export const customListsAtom = atom((get) =>
  get(listRecordsAtom)
    .flatMap((record) => listOf(record) ?? [])
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),
);

export const followsAtom = atom((get) => followsOf(get(followRecordsAtom)));

/** Titles marked "Not interested". */
export const dismissedAtom = atom((get) => dismissedTitles(get(dismissalRecordsAtom)));
