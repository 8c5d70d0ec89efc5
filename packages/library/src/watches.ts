import type { Position, StoredWatch, TitleRecord } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";

import { slotOfKey } from "./merge";

export const MOVIE_SLOT = "movie";
export const SERIES_SLOT = "series";
const SAME_WATCH_MS = 7 * 24 * 60 * 60 * 1000;

/** One viewing of a movie or an episode. */
export interface Watch {
  /** Its key in the title's record. */
  key: string;
  /** `null` when unknown: it counts in totals, and in no year. */
  at: number | null;
  isRewatch: boolean;
  /** Where the episode stood when it was marked. Absent for a movie. */
  season?: number;
  number?: number;
  /** The catalog's episode today. Absent for a movie, and for an episode that is not in the list. */
  episode?: Episode;
  /** Keys of other devices' copies of this first watch. */
  copies?: string[];
}

export const slotOf = (position?: Position) =>
  position ? `${position.season}:${position.number}` : MOVIE_SLOT;

/** Unknown dates come first. */
export const compareTimes = (a: number | null, b: number | null) =>
  a === b ? 0 : (a ?? -Infinity) < (b ?? -Infinity) ? -1 : 1;

const byDate = (a: Watch, b: Watch) => compareTimes(a.at, b.at) || (a.key < b.key ? -1 : 1);

function episodeFinder(episodes: readonly Episode[]) {
  const byId = new Map<string, Episode>();
  for (const episode of episodes) byId.set(episode.id, episode);
  let bySlot: Map<string, Episode> | undefined;
  return (slot: string, { episodeId }: StoredWatch) =>
    byId.get(episodeId ?? "") ??
    (bySlot ??= new Map(episodes.map((episode) => [slotOf(episode), episode]))).get(slot);
}

/** Folds first watches of one slot that are within a week of each other, or undated, into one. */
function withoutCopies(watches: Watch[]): Watch[] {
  const kept: Watch[] = [];
  const datedFirst = watches.sort(
    (a, b) => Number(a.at === null) - Number(b.at === null) || byDate(a, b),
  );
  for (const watch of datedFirst) {
    const original = watch.isRewatch
      ? undefined
      : kept.find(
          (other) =>
            !other.isRewatch &&
            slotOfKey(other.key) === slotOfKey(watch.key) &&
            (watch.at === null || other.at === null || watch.at - other.at <= SAME_WATCH_MS),
        );
    if (original) (original.copies ??= []).push(watch.key);
    else kept.push(watch);
  }
  return kept.sort(byDate);
}

/**
 * A record's watches by item, each item's oldest first. An item is an episode of the list, found
 * by id and else by position; or a slot, for a movie and for episodes that the list lacks.
 */
export function watchesByItem(record: TitleRecord | undefined, episodes: readonly Episode[]) {
  const items = new Map<Episode | string, Watch[]>();
  const entries = record?.entries;
  if (!entries) return items;
  const findEpisode = episodeFinder(episodes);
  for (const key in entries) {
    const stored = entries[key]?.[1];
    const slot = slotOfKey(key);
    if (!stored || slot === SERIES_SLOT) continue;
    const watch: Watch = { key, at: stored.at, isRewatch: !!stored.again };
    if (slot !== MOVIE_SLOT) {
      watch.season = Number.parseInt(slot, 10);
      watch.number = Number(slot.slice(slot.indexOf(":") + 1));
      watch.episode = findEpisode(slot, stored);
    }
    const others = items.get(watch.episode ?? slot);
    if (others) others.push(watch);
    else items.set(watch.episode ?? slot, [watch]);
  }
  items.forEach((all, item) => {
    const watches = all.length > 1 ? withoutCopies(all) : all;
    for (let index = 0; index < watches.length; index++) watches[index]!.isRewatch = index > 0;
    if (watches !== all) items.set(item, watches);
  });
  return items;
}

/** A record's series rewatches, oldest first. */
export function seriesRewatches(record: TitleRecord | undefined): Watch[] {
  const rewatches: Watch[] = [];
  for (const key in record?.entries) {
    const stored = key.startsWith(SERIES_SLOT) && record.entries[key]?.[1];
    if (stored) rewatches.push({ key, at: stored.at, isRewatch: true });
  }
  return rewatches.sort(byDate);
}
