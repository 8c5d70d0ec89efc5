import type { HistoryEntry } from "@tracker/contract/picks";

import type { Entry } from "../candidates/candidate-index";

/** Only this many of the latest titles shape a taste; older ones have faded to nearly nothing. */
const REMEMBERED = 300;
/** A watch counts half once this many others have followed it. */
const RECENCY_HALF = 10;
const MOST_WATCHES = 3;

/** What a viewer's library says. Every tracked or unwanted title is closed to recommendation. */
export interface Taste {
  closed: ReadonlySet<string>;
  /** Latest first. */
  opinions: Opinion[];
}

export interface Opinion {
  titleId: string;
  /** 1 for a title clearly liked, more for a favorite, below 0 for one that counts against. */
  liking: number;
  /** 1 for the latest, falling toward 0. */
  recency: number;
  watched: boolean;
}

/** An opinion of a title that the index holds. */
export interface Known extends Opinion {
  entry: Entry;
}

export const weightOf = ({ liking, recency }: Opinion) => liking * recency;

/** From this liking on, a title may be named as the ground for another. */
export const CLEARLY_LIKED = 0.7;

export const NO_TASTE: Taste = { closed: new Set(), opinions: [] };

const BY_STATUS = { planned: 0.4, watching: 0.7, completed: 0.7, dropped: -0.6 };
const BY_RATING = [-0.8, -0.8, -0.6, -0.4, 0, 0.2, 0.5, 1, 1.1, 1.2];
const FAVORITE = 1.5;
const UNWANTED = -0.3;

export function likingOf({ status, rating, favorite, watches = 1 }: Omit<HistoryEntry, "titleId">) {
  if (favorite) return FAVORITE;
  const liking = rating === undefined ? BY_STATUS[status] : BY_RATING[Math.round(rating) - 1]!;
  return liking > 0 ? liking * Math.sqrt(Math.min(Math.max(1, watches), MOST_WATCHES)) : liking;
}

/** Entries without a date count as the oldest, in the order given. */
export function tasteOf(history: HistoryEntry[], unwantedIds: readonly string[] = []): Taste {
  const latest = [...history]
    .reverse()
    .sort((a, b) => (b.watchedAt ?? 0) - (a.watchedAt ?? 0))
    .slice(0, REMEMBERED);
  const recencyAt = (place: number) => 1 / (1 + place / RECENCY_HALF);
  return {
    closed: new Set([...history.map(({ titleId }) => titleId), ...unwantedIds]),
    opinions: [
      ...latest.map((entry, place) => ({
        titleId: entry.titleId,
        liking: likingOf(entry),
        recency: recencyAt(place),
        watched: entry.status !== "planned",
      })),
      ...unwantedIds.slice(-RECENCY_HALF * 3).map((titleId) => ({
        titleId,
        liking: UNWANTED,
        recency: recencyAt(RECENCY_HALF),
        watched: false,
      })),
    ],
  };
}
