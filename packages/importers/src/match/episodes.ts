import CRC32 from "crc-32";

import { foldText } from "@tracker/contract/fold";
import type { Episode } from "@tracker/contract/titles";
import type { Play } from "@tracker/library/actions/history";
import { catalogIdOf } from "@tracker/library/title-facts";
import { slotOf } from "@tracker/library/watches";

import type { EpisodeRef, HistoryEpisode } from "../history";
import { mergePlays } from "../plays";
import { CAPTION_SEPARATOR, isPlaceholderName } from "./caption-text";

type ListedEpisode = Episode & { imdb?: string };

const UNPLACED = /^unplaced:(\d*):(\w*):(.*)$/s;
const MAX_POSITION = 999_999_999;

const finders = new WeakMap<readonly ListedEpisode[], ReturnType<typeof buildFinder>>();

function buildFinder(list: readonly ListedEpisode[]) {
  const bySlot = new Map(list.map((episode) => [slotOf(episode), episode]));
  const byId = new Map(list.map((episode) => [episode.imdb ?? episode.id, episode]));
  const regular = list.filter(({ season }) => season > 0);
  let byName: Map<string, ListedEpisode[]> | undefined;

  function named(name: string, season?: number) {
    if (!byName) {
      byName = new Map();
      for (const episode of list) {
        const key = foldText(episode.name);
        byName.set(key, [...(byName.get(key) ?? []), episode]);
      }
    }
    const all = byName.get(foldText(name) || name) ?? [];
    const inSeason = all.filter((episode) => episode.season === season);
    const [only, second] = inSeason.length > 0 ? inSeason : all;
    return second ? undefined : only;
  }

  /** By what holds however two sides number their episodes: an id, or a name that only one has. */
  function identify({ ids, name, season, number, ordinal }: EpisodeRef): ListedEpisode | undefined {
    const sure = byId.get(ids?.imdb ?? "") ?? regular[(ordinal ?? 0) - 1];
    if (sure || !name) return sure;
    if (season !== undefined && number !== undefined) {
      const there = bySlot.get(slotOf({ season, number }));
      if (there?.name === name) return isPlaceholderName(name) ? undefined : there;
      const renumbered = isPlaceholderName(name) ? undefined : named(name, season);
      return renumbered?.season === season ? renumbered : undefined;
    }
    // A season's own name may stand before the episode's.
    const parts = name.split(CAPTION_SEPARATOR);
    return parts.map((_, from) => named(parts.slice(from).join(" "), season)).find(Boolean);
  }

  return {
    identify,
    at: (season: number, number: number) => bySlot.get(slotOf({ season, number })),
  };
}

export function episodeFinder(list: readonly ListedEpisode[]) {
  const finder = finders.get(list) ?? buildFinder(list);
  finders.set(list, finder);
  return finder;
}

const isPosition = (value: number | undefined): value is number =>
  value !== undefined && Number.isInteger(value) && value >= 0 && value <= MAX_POSITION;

/** All that is known of an episode with no number, kept in place of its id until a list can place it. */
export function clueOf({ ordinal, ids, name }: EpisodeRef): string {
  const id = ids?.imdb ?? ids?.tvdb ?? ids?.tmdb ?? "";
  return `unplaced:${ordinal ?? ""}:${id}:${name ?? ""}`.slice(0, 250);
}

/** What a stored watch's `episodeId` says about its episode. */
export function readClue(episodeId = ""): EpisodeRef {
  const [, ordinal, id = episodeId, name] = UNPLACED.exec(episodeId) ?? [];
  const ids = /^tt\d+$/.test(id) ? { imdb: id } : /^\d+$/.test(id) ? { tvdb: id } : {};
  return { ordinal: Number(ordinal) || undefined, ids, name: name || undefined };
}

/** An episode that the list lacks keeps its number. One with no number gets a negative one. */
function placeOutside(episode: EpisodeRef) {
  const { season, number } = episode;
  if (isPosition(season) && isPosition(number))
    return { season, number, episodeId: episode.ids?.imdb };
  const episodeId = clueOf(episode);
  const hash = (CRC32.str(episodeId) >>> 0) % MAX_POSITION;
  return { season: isPosition(season) ? season : 1, number: -1 - hash, episodeId };
}

/** Translated names place nothing. But as many of them as a season has gaps are that whole season. */
function fillWholeSeasons(
  placed: Map<HistoryEpisode, Episode | undefined>,
  list: readonly Episode[],
) {
  const nameless = [...placed.keys()].filter(
    (episode) => !placed.get(episode) && episode.number === undefined && episode.name,
  );
  const taken = new Set(placed.values());
  for (const season of new Set(nameless.map((episode) => episode.season))) {
    const watched = nameless.filter((episode) => episode.season === season);
    const gaps = list.filter((episode) => episode.season === season && !taken.has(episode));
    if (watched.length === gaps.length)
      watched.forEach((episode, index) => placed.set(episode, gaps[index]));
  }
}

/** Each watched episode's plays at its place in `list`. `settled` holds the clues that it solved. */
export function placeEpisodes(watched: readonly HistoryEpisode[], list: readonly ListedEpisode[]) {
  const { identify, at } = episodeFinder(list);
  const placed = new Map<HistoryEpisode, Episode | undefined>(
    watched.map((episode) => [
      episode,
      identify(episode) ?? at(episode.season ?? -1, episode.number ?? -1),
    ]),
  );
  fillWholeSeasons(placed, list);

  const slots = new Map<string, Omit<Play, "at"> & { plays: Play["at"][] }>();
  const settled = new Set<string>();
  for (const [episode, listed] of placed) {
    const place = listed
      ? { season: listed.season, number: listed.number, episodeId: catalogIdOf(listed) }
      : placeOutside(episode);
    if (listed && episode.number === undefined) settled.add(clueOf(episode));
    const plays = mergePlays(slots.get(slotOf(place))?.plays ?? [], episode.plays);
    slots.set(slotOf(place), { ...place, plays });
  }
  const plays = [...slots.values()].flatMap(({ plays: dates, season, number, episodeId }) =>
    dates.map((date): Play => ({ at: date, season, number, episodeId })),
  );
  const outside = list.length > 0 ? [...placed.values()].filter((listed) => !listed).length : 0;
  return { plays, settled, outside };
}
