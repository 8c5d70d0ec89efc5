import { foldName, foldText } from "@tracker/contract/fold";
import type { Match, MatchQuery } from "@tracker/contract/matching";
import {
  identitiesByExternalId,
  identitiesByName,
  identityByEpisode,
  identityByKey,
  matchedTitle,
  type TitleIdentity,
} from "@tracker/db/catalog/matching";
import { findTitleKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

import { mapInSlices } from "./in-slices";

/** From the id that least often changes or repeats. */
const SOURCES = ["imdb", "tmdb", "tvdb", "tvmaze"] as const;

const isContradicted = (title: TitleIdentity, { externalIds: ids }: MatchQuery) =>
  SOURCES.some((source) => ids?.[source] && title[source] && ids[source] !== title[source]);

function findById(db: Db, query: MatchQuery): TitleIdentity | undefined {
  const key = query.id ? findTitleKey(db, query.id) : undefined;
  const same = key === undefined ? undefined : identityByKey(db, key);
  if (same?.type === query.type && !isContradicted(same, query)) return same;

  const sharing = query.externalIds ? identitiesByExternalId(db, query.externalIds) : [];
  for (const source of SOURCES) {
    const id = query.externalIds?.[source];
    const found = sharing.find((title) => title.type === query.type && title[source] === id);
    if (found) return found;
  }
  return query.episodeImdb ? identityByEpisode(db, query.episodeImdb) : undefined;
}

/** A title by name only where no other could be meant. */
function findByName(db: Db, query: MatchQuery): TitleIdentity | undefined {
  const { type, year, latestYear = Infinity } = query;
  for (const name of query.names) {
    const named = identitiesByName(db, type, foldName(name));
    const possible = named.filter((title) => !isContradicted(title, query));
    const within = (years: number) =>
      possible.filter((title) =>
        year ? Math.abs(title.year - year) <= years : title.year <= latestYear,
      );
    // Sources date a film by its festival or by its release, which can be a year apart.
    const namesakes = within(0).length > 0 ? within(0) : within(1);

    // "The Batman" and "Batman" fold alike. The article is forgiven only where the year agrees.
    const spelledAlike = namesakes.filter((title) => foldText(title.name) === foldText(name));
    const byOtherName = namesakes.filter((title) => foldName(title.name) !== foldName(name));
    const isSameYear = namesakes[0]?.year === year;
    const left = spelledAlike.length > 0 ? spelledAlike : isSameYear ? namesakes : byOtherName;
    if (left.length > 0) return left.length === 1 ? left[0] : undefined;
  }
  return undefined;
}

function matchTitle(db: Db, query: MatchQuery): Match | null {
  const byId = findById(db, query);
  const found = byId ?? findByName(db, query);
  const title = found && matchedTitle(db, found.key);
  if (!title) return null;
  return { title, by: byId ? "id" : query.year ? "name-and-year" : "name" };
}

export const matchTitles = (db: Db, queries: readonly MatchQuery[]) =>
  mapInSlices(queries, (query) => matchTitle(db, query));
