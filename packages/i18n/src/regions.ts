import countries from "i18n-iso-countries/langs/en.json";

import { foldText } from "@tracker/contract/fold";

const NAMES: Record<string, string | string[]> = countries.countries;
const SUGGESTED = ["AU", "BR", "CA", "FR", "DE", "IN", "JP", "ES", "GB", "US"];
const MOST_SHOWN = 20;

const namesOf = (code: string) => [NAMES[code] ?? code].flat();

/** Hermes has no `Intl.DisplayNames`, so names come from a table. */
export const regionName = (code: string) => namesOf(code)[0] ?? code;

/** Countries by any part of a name or by ISO code; with nothing typed, a few large ones and the current one. */
export function findRegions(typed: string, current: string | null) {
  const wanted = foldText(typed);
  const matches = (code: string) =>
    wanted
      ? code.toLowerCase() === wanted ||
        namesOf(code).some((name) => foldText(name).includes(wanted))
      : code === current || SUGGESTED.includes(code);
  return Object.keys(NAMES)
    .filter(matches)
    .slice(0, MOST_SHOWN)
    .map((code) => ({ code, name: regionName(code) }));
}
