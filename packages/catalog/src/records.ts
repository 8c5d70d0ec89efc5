import type {
  CreditRole,
  Episode,
  ExternalIds,
  Providers,
  TitleType,
} from "@tracker/contract/titles";

/** What every reader turns its format into. A fact that the source lacks is absent. */
export interface TitleFacts {
  id: string;
  type: TitleType;
  name: string;
  year: number;
  altNames: string[];
  genres: string[];
  keywords: string[];
  externalIds: ExternalIds;
  releaseDate?: string;
  ended?: boolean;
  runtimeMin?: number;
  plot?: string;
  posterUrl?: string;
  backdropUrl?: string;
  trailerUrl?: string;
  /** In the source's own unit. */
  rawPopularity?: number;
  score?: number;
  providers?: Providers;
}

export interface PersonRecord {
  id?: string;
  name: string;
  photoUrl?: string;
  bio?: string;
}

export interface CreditRecord extends PersonRecord {
  role: CreditRole;
  character?: string;
}

export interface TitleRecord extends TitleFacts {
  credits: CreditRecord[];
  /** A credit line that the data's terms ask for. */
  attribution?: string;
  episodes: Episode[];
}

/** Availability or a trailer for a title that is already loaded. */
export interface OverlayRecord {
  id?: string;
  type?: TitleType;
  externalIds: ExternalIds;
  providers?: Providers;
  trailerUrl?: string;
}

/** `place` says where in its file an entry stands, for the operator: "line 12". */
export type Entry =
  | { kind: "title"; place: string; title: TitleRecord }
  | { kind: "person"; place: string; person: PersonRecord }
  | { kind: "overlay"; place: string; overlay: OverlayRecord }
  /** Something wrong with the file. */
  | { kind: "fault"; place: string; reason: string }
  /** Sound records that are left out on purpose. */
  | { kind: "left-out"; reason: string; count: number };

/** One source's entries, in batches that are each stored in one transaction. */
export interface Feed {
  source: string;
  /** What the operator calls it: a file's name, mostly. */
  label: string;
  /** It only adds to titles that other feeds bring. */
  isOverlay?: boolean;
  batches: AsyncIterable<Iterable<Entry>>;
}

export const unnamedEpisode = (number: number) => `Episode ${number}`;

export const episodeIdOf = (titleId: string, season: number, number: number) =>
  `${titleId}-s${season}e${number}`;
