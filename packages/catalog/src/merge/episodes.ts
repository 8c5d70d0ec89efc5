import type { Episode } from "@tracker/contract/titles";

import { givesWholeLists, trustOf } from "../sources";

export interface StoredEpisode extends Episode {
  /** The most trusted source that lists it, and the ids that other sources gave it. */
  source: string;
  aliases?: string[];
}

const FIRST_YEAR_SEASON = 1900;

const slotOf = ({ season, number }: Episode) => `${season} ${number}`;
const inOrder = (a: Episode, b: Episode) => a.season - b.season || a.number - b.number;
const regular = <T extends Episode>(all: T[]) =>
  all.filter(({ season }) => season > 0).sort(inOrder);
const isByYear = (all: Episode[]) => (regular(all).at(-1)?.season ?? 0) >= FIRST_YEAR_SEASON;
const isNamed = ({ name }: Episode) => !/^(?:Episode #?[\d.]+|TBA|TBD)$/i.test(name);

/** Where a file repeats an id or a number, its first mention counts. */
function distinct(given: Episode[]): Episode[] {
  const [ids, slots] = [new Set<string>(), new Set<string>()];
  return given.filter(
    (each) =>
      !ids.has(each.id) && !slots.has(slotOf(each)) && ids.add(each.id) && slots.add(slotOf(each)),
  );
}

/** By id, else by season and number; by running order where only one side numbers seasons by year. */
function pair(held: StoredEpisode[], given: Episode[]): Map<StoredEpisode, Episode> {
  const byId = new Map(held.map((each) => [each.id, each]));
  const byAlias = new Map(held.flatMap((each) => (each.aliases ?? []).map((id) => [id, each])));
  const bySlot = new Map(held.map((each) => [slotOf(each), each]));
  if (isByYear(held) !== isByYear(given)) {
    const ours = regular(held);
    regular(given).forEach((each, at) => ours[at] && bySlot.set(slotOf(each), ours[at]));
  }

  const pairs = new Map<StoredEpisode, Episode>();
  const take = (match: StoredEpisode | undefined, episode: Episode) =>
    match !== undefined && !pairs.has(match) && pairs.set(match, episode);
  const withoutId = given
    .filter((each) => !take(byId.get(each.id), each))
    .filter((each) => !take(byAlias.get(each.id), each));
  for (const each of withoutId) take(bySlot.get(slotOf(each)), each);
  return pairs;
}

function mergeOne(held: StoredEpisode, given: Episode, source: string): StoredEpisode {
  const leads = trustOf(source) >= trustOf(held.source);
  const [first, second] = leads ? [given, held] : [held, given];
  const dated = (second.airDate?.length ?? 0) > (first.airDate?.length ?? 0) ? second : first;
  const isKnownId = given.id === held.id || held.aliases?.includes(given.id);
  return {
    id: held.id,
    source: leads ? source : held.source,
    aliases: isKnownId ? held.aliases : [...(held.aliases ?? []), given.id],
    season: first.season,
    number: first.number,
    name: isNamed(first) || !isNamed(second) ? first.name : second.name,
    airDate: dated.airDate,
    // A time belongs to its date, and goes when the episode is moved to another.
    airsAt:
      first.airsAt ??
      (!second.airDate || second.airDate === dated.airDate ? second.airsAt : undefined),
    released: first.released ?? second.released,
    runtimeMin: first.runtimeMin ?? second.runtimeMin,
    synopsis: first.synopsis ?? second.synopsis,
  };
}

/**
 * Sources split seasons differently, so an episode that a more trusted list lacks is usually one that
 * it numbers otherwise. It is new only in a season which that list skips, or after that list's end.
 */
function newTo(trusted: Episode[]): (episode: Episode) => boolean {
  const last = regular(trusted).at(-1);
  const seasons = new Set(trusted.map(({ season }) => season));
  const byYear = isByYear(trusted);
  return (episode) => {
    if (!last || episode.season === 0) return !seasons.has(episode.season);
    if (episode.season >= FIRST_YEAR_SEASON !== byYear) return false;
    if (inOrder(episode, last) < 0) return !seasons.has(episode.season);
    if (!episode.airDate || !last.airDate) return true;
    const lastAired = last.airDate.slice(0, episode.airDate.length);
    return episode.season === last.season
      ? episode.airDate >= lastAired
      : episode.airDate > lastAired;
  };
}

/** Gives each episode a number of its own. The later of two that share one goes to its season's end. */
function seat(episodes: StoredEpisode[]): StoredEpisode[] {
  const ends = new Map<number, number>();
  for (const { season, number } of episodes)
    ends.set(season, Math.max(number, ends.get(season) ?? 0));
  const taken = new Set<string>();
  const seated = episodes.map((episode) => {
    if (!taken.has(slotOf(episode)) && taken.add(slotOf(episode))) return episode;
    const number = (ends.get(episode.season) ?? 0) + 1;
    ends.set(episode.season, number);
    return { ...episode, number };
  });
  return seated.sort(inOrder);
}

/** A show's episodes after a source has listed some or all of them. No episode's id changes. */
export function mergeEpisodes(
  held: StoredEpisode[],
  listed: Episode[],
  source: string,
): StoredEpisode[] {
  const given = distinct(listed);
  if (!held.length) return given.map((episode) => ({ ...episode, source })).sort(inOrder);

  const pairs = pair(held, given);
  const paired = new Set(pairs.values());
  const isNew = newTo(held.filter((each) => trustOf(each.source) > trustOf(source)));
  const added = given.filter((each) => !paired.has(each) && isNew(each));

  // A source may withdraw an episode that only it listed.
  const seasons = new Set(givesWholeLists(source) ? given.map(({ season }) => season) : []);
  const isWithdrawn = (each: StoredEpisode) =>
    each.source === source && !each.aliases && seasons.has(each.season);

  return seat([
    ...[...pairs].map(([ours, theirs]) => mergeOne(ours, theirs, source)),
    ...added.map((episode) => ({ ...episode, source })),
    ...held.filter((each) => !pairs.has(each) && !isWithdrawn(each)),
  ]);
}
