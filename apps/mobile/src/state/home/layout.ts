import { atom } from "jotai";
import { z } from "zod";

import { preferenceAtom } from "../preferences";

const DEFAULT_ORDER = [
  "upNext",
  "comingUp",
  "buzz",
  "featured",
  "picks",
  "trending",
  "because",
  "upcoming",
  "people",
  "services",
  "popularShows",
  "popularMovies",
  "spotlight",
] as const;

export type SectionId = (typeof DEFAULT_ORDER)[number];

// Plain strings, so that a layout saved by a version with other sections still opens.
const savedOrderAtom = preferenceAtom("home.order", z.array(z.string()), []);
export const hiddenSectionsAtom = preferenceAtom("home.hidden", z.array(z.string()), []);

/** Every section, in the viewer's order. */
export const sectionOrderAtom = atom(
  (get): SectionId[] => {
    const saved = get(savedOrderAtom).flatMap(
      (id) => DEFAULT_ORDER.find((own) => own === id) ?? [],
    );
    return [...new Set([...saved, ...DEFAULT_ORDER])];
  },
  (_get, set, order: SectionId[]) => set(savedOrderAtom, order),
);

export const shownSectionsAtom = atom((get) =>
  get(sectionOrderAtom).filter((id) => !get(hiddenSectionsAtom).includes(id)),
);

/** The streaming services that the viewer has, by name. */
export const servicesAtom = preferenceAtom("home.services", z.array(z.string()), []);

/** A list with `item` put in or taken out. */
export const toggled = (list: string[], item: string, present: boolean) => [
  ...list.filter((each) => each !== item),
  ...(present ? [item] : []),
];
