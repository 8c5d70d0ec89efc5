import type { TitleRecord } from "@tracker/contract/records";
import type { Play } from "@tracker/library/actions/history";
import { own, slotOfKey } from "@tracker/library/merge";
import type { TitleView } from "@tracker/library/title-view";
import { MOVIE_SLOT, slotOf, type Watch } from "@tracker/library/watches";

import type { CatalogTitle } from "../match/matcher";
import { alignEpisodes, type SeasonMismatch } from "./numbering";
import type { OutsidePlay, OutsideTitle } from "./tracker";

/** The key of a watch here, and the same watch there. */
export type Pair = [watchKey: string, playKey: string];

/** One viewing, marked on both sides between two syncs, has dates this close. */
const SAME_WATCH_MS = 7 * 86_400_000;

/** With its date, since a tracker that was set up anew uses the same ids again. */
const playKey = ({ id, at }: OutsidePlay) => `${id}@${at}`;

/** A watch that is merely absent, as from an erased library, was not deleted. */
const wasDeleted = (record: TitleRecord | undefined, key: string) =>
  own(record?.entries, key)
    ? own(record?.entries, key)?.[1] === null
    : Boolean(record?.removed ?? own(record?.cleared, slotOfKey(key)));

const distance = (watch: Watch, play: OutsidePlay) =>
  watch.at === play.at
    ? 0
    : watch.at === null || play.at === null
      ? SAME_WATCH_MS
      : Math.abs(watch.at - play.at);

/** Takes the closest pairs out of both lists. */
function pairUp(watches: Set<Watch>, plays: Set<OutsidePlay>, within: number): Pair[] {
  const candidates = [...watches]
    .flatMap((watch) => [...plays].map((play) => ({ watch, play, gap: distance(watch, play) })))
    .filter(({ gap }) => gap <= within)
    .sort((a, b) => a.gap - b.gap);
  return candidates.flatMap(({ watch, play }): Pair[] => {
    if (!watches.has(watch) || !plays.has(play)) return [];
    watches.delete(watch);
    plays.delete(play);
    return [[watch.key, playKey(play)]];
  });
}

/**
 * Compares one title on both sides with the pairs of the last sync. Half a pair is a removal, and a
 * watch in no pair is new. With no last sync, each item keeps the higher count.
 */
export function compareTitle(
  view: TitleView,
  episodes: CatalogTitle["episodes"],
  outside: OutsideTitle,
  synced?: Pair[],
) {
  const watches = new Map(
    view.watches.flatMap((watch) =>
      [watch.key, ...(watch.copies ?? [])].map((key) => [key, watch]),
    ),
  );
  const plays = new Map(outside.plays.map((play) => [playKey(play), play]));
  const [newWatches, newPlays] = [new Set(view.watches), new Set(outside.plays)];
  const result = {
    pairs: [] as Pair[],
    goneThere: [] as Watch[],
    goneHere: [] as OutsidePlay[],
    toPull: [] as Play[],
    toPush: [] as Omit<OutsidePlay, "id">[],
    mismatches: new Set<SeasonMismatch>(),
  };

  for (const pair of synced ?? []) {
    const [watch, play] = [watches.get(pair[0]), plays.get(pair[1])];
    if (!watch && !wasDeleted(view.record, pair[0])) continue;
    if (watch) newWatches.delete(watch);
    if (play) newPlays.delete(play);
    if (watch && play) result.pairs.push(pair);
    else if (watch) result.goneThere.push(watch);
    else if (play) result.goneHere.push(play);
  }

  const { places, theirIds, mismatches } = alignEpisodes(episodes, outside.episodes);
  const slots = new Map<string, { here: Set<Watch>; there: Set<OutsidePlay> }>();
  function inSlot(slot: string) {
    const both = slots.get(slot) ?? { here: new Set(), there: new Set() };
    slots.set(slot, both);
    return both;
  }
  function holdBack(season = -1) {
    const mismatch = mismatches.get(season);
    if (mismatch) result.mismatches.add(mismatch);
  }

  const isMovie = outside.type === "movie";
  for (const watch of newWatches) {
    const { season = 0, number = 0 } = watch.episode ?? watch;
    const slot = isMovie ? MOVIE_SLOT : slotOf({ season, number });
    if (isMovie || theirIds.has(slot)) inSlot(slot).here.add(watch);
    else holdBack(season);
  }
  for (const play of newPlays) {
    const place = places.get(play.episodeId ?? "");
    if (isMovie || place) inSlot(slotOf(place)).there.add(play);
    else holdBack(outside.episodes.find(({ id }) => id === play.episodeId)?.season);
  }
  for (const [slot, { here, there }] of slots) {
    result.pairs.push(...pairUp(here, there, synced ? SAME_WATCH_MS : Infinity));
    const episodeId = theirIds.get(slot);
    for (const { at } of here) result.toPush.push({ at, episodeId });
    for (const { at } of there) result.toPull.push({ at, ...places.get(episodeId ?? "") });
  }
  return result;
}
