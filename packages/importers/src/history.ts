import type { ExternalIds, TitleType } from "@tracker/contract/titles";
import type { Edit } from "@tracker/library/edit";

export type FormatName =
  | "Trakt"
  | "Letterboxd"
  | "IMDb"
  | "TV Time"
  | "Simkl"
  | "Netflix"
  | "SeriesGuide"
  | "Sofa"
  | "Tracker";

/** Epoch milliseconds, or null for "some time ago". */
export type PlayDate = number | null;

/** How another tracker names a title. Any part but the type may be missing. */
export interface TitleRef {
  type: TitleType;
  name?: string;
  altName?: string;
  year?: number;
  ids: ExternalIds;
}

export interface EpisodeRef {
  season?: number;
  number?: number;
  /** Its place among all of the show's regular episodes, from 1. */
  ordinal?: number;
  name?: string;
  ids?: ExternalIds;
}

export interface TitleFacts {
  addedAt?: number;
  /** 1-10. */
  rating?: number;
  favorite?: boolean;
  dropped?: boolean;
  note?: string;
  /** Every episode up to this one was watched, though the source lists none of them. */
  watchedThrough?: { season: number; number: number; count?: number; at: PlayDate };
  /** The source calls the show finished without saying where it ends. */
  finished?: boolean;
}

export interface HistoryEpisode extends EpisodeRef {
  plays: PlayDate[];
}

export interface HistoryTitle extends TitleRef, TitleFacts {
  /** False for a title that only a list mentions. */
  tracked: boolean;
  /** A movie's plays. */
  plays: PlayDate[];
  /** Watched episodes only. */
  episodes: HistoryEpisode[];
}

export interface HistoryList {
  name: string;
  description?: string;
  items: HistoryTitle[];
}

/** A row such as "Show: Season 1: Episode", which only the catalog can split with certainty. */
export interface Caption {
  text: string;
  /** Empty for an episode that is only on a watchlist. */
  plays: PlayDate[];
  /** Set when the source says that the row is an episode. */
  episodeIds?: ExternalIds;
  addedAt?: number;
}

/** Something in the files that does not carry over, or not in full. */
export type Omission =
  | { kind: "file"; file: string }
  | { kind: "row" | "value"; file: string; row: number; value: string }
  | { kind: "episode-rating" | "not-a-title" | "list-item" | "long-note" | "incomplete-export" };

/** What every format is read into. */
export interface History {
  formats: FormatName[];
  titles: HistoryTitle[];
  captions: Caption[];
  lists: HistoryList[];
  /** The records of our own export, which hold more than any other tracker's. */
  records: Edit[];
  omissions: Omission[];
}
