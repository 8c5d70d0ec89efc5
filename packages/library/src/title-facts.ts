import type { Position, SeasonCount, TitleRef } from "@tracker/contract/records";
import type { Episode, TitleDetail, TitleSummary } from "@tracker/contract/titles";

/** The revision of facts that came from a card or a record, and wait for the catalog's. */
export const NO_REVISION = -1;
const PRIVATE_PREFIX = "private-";

/** What the library keeps in memory about a title: no plot, credits or synopses. */
export interface TitleFacts extends TitleSummary {
  revision: number;
  backdropUrl?: string;
  /** By season, then number. */
  episodes: Episode[];
}

/** A private title is the viewer's own: the catalog does not know its id. */
export const isPrivateId = (titleId: string) => titleId.startsWith(PRIVATE_PREFIX);
export const privateId = (key: string) => PRIVATE_PREFIX + key;

/** Whether a title came whole from the catalog, with its episodes. */
export const isFromCatalog = (title: TitleSummary | TitleFacts) =>
  "revision" in title && title.revision !== NO_REVISION;

export const comparePositions = (a: Position, b: Position) =>
  a.season - b.season || a.number - b.number;

export function refOf(title: TitleRef): TitleRef {
  const { type, name, year, externalIds, genres, runtimeMin, posterUrl } = title;
  return { type, name, year, externalIds, genres, runtimeMin, posterUrl };
}

export const summaryOfRef = (id: string, ref: TitleRef): TitleSummary => ({
  ...ref,
  id,
  genres: ref.genres ?? [],
});

export function factsOf(title: TitleSummary | TitleFacts | TitleDetail): TitleFacts {
  const { releaseDate, ended, popularity, score, providers } = title;
  const summary = {
    ...summaryOfRef(title.id, refOf(title)),
    releaseDate,
    ended,
    popularity,
    score,
    providers,
  };
  if (!("revision" in title)) return { ...summary, revision: NO_REVISION, episodes: [] };
  return {
    ...summary,
    revision: title.revision,
    backdropUrl: title.backdropUrl,
    episodes: title.episodes
      .map((episode) => ({ ...episode, synopsis: undefined }))
      .sort(comparePositions),
  };
}

const COUNTED_PREFIX = "counted-";

/** Stand-in episodes, without names, for a show whose counts the viewer entered. */
export function countedEpisodes(counts: readonly SeasonCount[]): Episode[] {
  return [...new Map(counts.map(({ season, count }) => [season, count]))]
    .flatMap(([season, count]) =>
      Array.from({ length: count }, (_, index) => ({
        id: `${COUNTED_PREFIX}${season}-${index + 1}`,
        season,
        number: index + 1,
        name: "",
        released: true,
      })),
    )
    .sort(comparePositions);
}

/** The id by which a watch names an episode. A stand-in has none, so the real one matches by position. */
export const catalogIdOf = (episode: Episode) =>
  episode.id.startsWith(COUNTED_PREFIX) ? undefined : episode.id;
