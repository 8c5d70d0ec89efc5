import { getLocales } from "expo-localization";
import { atom } from "jotai";
import { z } from "zod";

import { preferenceAtom } from "./preferences";

export const deviceRegion = getLocales().find((locale) => locale.regionCode)?.regionCode ?? "US";

export const regionOverrideAtom = preferenceAtom("region", z.string().length(2).nullable(), null);

/** The ISO 3166 region whose streaming providers are shown. */
export const regionAtom = atom((get) => get(regionOverrideAtom) ?? deviceRegion);
