import type { EpisodeRef, PlayDate, TitleRef } from "../history";

export interface OutsideListing extends TitleRef {
  id: string;
  /** 1-10. */
  rating?: number;
  watched: boolean;
  /** Changes with most changes to the title's watches, which saves reading the rest. */
  mark: string;
}

export interface OutsideEpisode extends EpisodeRef {
  id: string;
  season: number;
  number: number;
}

export interface OutsidePlay {
  id: string;
  at: PlayDate;
  episodeId?: string;
}

export interface OutsideTitle extends TitleRef {
  episodes: OutsideEpisode[];
  plays: OutsidePlay[];
}

/** Another service that holds the viewer's watches. Every call may throw a `TrackerError`. */
export interface OutsideTracker {
  /** Checks the address and the token, and gives the account's name. */
  identify(): Promise<string>;
  /** Every title that is watched or planned there. */
  list(): Promise<OutsideListing[]>;
  read(id: string): Promise<OutsideTitle | undefined>;
  /** Has the tracker list a title, without a watch, and gives its id there. */
  adopt(title: TitleRef, episode?: EpisodeRef): Promise<string | undefined>;
  unlist(id: string): Promise<void>;
  /** Not safe to repeat: read the title before trying again. */
  addPlay(id: string, play: Omit<OutsidePlay, "id">): Promise<void>;
  removePlay(playId: string): Promise<void>;
}

/** `refused` concerns one request; any other problem stops a sync. */
export type TrackerProblem = "unreachable" | "not-a-tracker" | "token" | "refused" | "failing";

export class TrackerError extends Error {
  constructor(readonly problem: TrackerProblem) {
    super(`The outside tracker could not be used: ${problem}`);
  }
}

/** Resolves to `undefined` where the tracker turns down this one request. */
export function unlessRefused<T>(request: Promise<T>): Promise<T | undefined> {
  return request.catch((error: unknown) => {
    if (error instanceof TrackerError && error.problem === "refused") return undefined;
    throw error;
  });
}
