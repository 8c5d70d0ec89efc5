import type { ExternalIds, TitleType } from "@tracker/contract/titles";

import { readName } from "../files/values";
import type { PlayDate, TitleRef } from "../history";
import { repeatPlays } from "../plays";

/** TV Time tells namesakes apart as "Bodyguard (2018)". */
export function tvTimeTitle(
  type: TitleType,
  written: string | undefined,
  ids: ExternalIds,
  year?: number,
): TitleRef {
  const name = readName(written);
  const [, bare, dated] = /^(.+) \(((?:19|20)\d\d)\)$/.exec(name ?? "") ?? [];
  return { type, ids, name: bare ?? name, year: year ?? (Number(dated) || undefined) };
}

/** Rewatches are only counted, so they have no dates. */
export function tvTimePlays(watched: boolean, at?: number, rewatches = 0): PlayDate[] {
  return watched ? repeatPlays(1 + rewatches, at) : [];
}
