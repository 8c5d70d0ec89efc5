import type { Position } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";

import { airDay, isFullDate, localDate } from "../aired";
import { counts, type TrackedTitle } from "../title-view";

const MORNING = "T09:00:00";

/** One reminder for each day with new episodes, or one when a whole season is out. */
export type Cadence = "episode" | "season";

/** Something the viewer waits for. It has no episode names, which can spoil. */
export interface Release {
  /** Stays the same when the date moves. */
  key: string;
  titleId: string;
  titleName: string;
  /** On the viewer's calendar. */
  date: string;
  /** When it is out; the morning of `date` where the catalog gives no time. */
  at: number;
  timed: boolean;
  /** Absent for a movie. */
  episodes?: { lastId: string; first: Position; count: number; wholeSeason: boolean };
}

/** A date and time without an offset is read in the device's zone. */
const morningOf = (date: string) => new Date(date + MORNING).getTime();

/** Infinite while the date is unknown. */
function airTime({ airsAt, airDate }: Episode) {
  if (airsAt) return Date.parse(airsAt);
  return isFullDate(airDate) ? morningOf(airDate) : Infinity;
}

function movieReleases({ id, title, status }: TrackedTitle, today: string): Release[] {
  const date = title.releaseDate;
  if (status !== "planned" || !isFullDate(date) || date < today) return [];
  return [{ key: id, titleId: id, titleName: title.name, date, at: morningOf(date), timed: false }];
}

/** Unwatched episodes from today on. One dated today counts as aired, but its morning may be to come. */
function awaitedEpisodes(view: TrackedTitle, today: string): Episode[] {
  if (view.quiet.fromDate !== today) return view.upcoming;
  const watched = new Set(view.watches.map((watch) => watch.episode));
  const upcoming = new Set(view.upcoming);
  return view.title.episodes.filter(
    (episode) =>
      upcoming.has(episode) ||
      (airDay(episode) === today && counts(view, episode) && !watched.has(episode)),
  );
}

function showReleases(view: TrackedTitle, cadence: Cadence, today: string): Release[] {
  if (view.status !== "watching" && view.status !== "completed") return [];
  const bySeason = (episode: Episode) => cadence === "season" && episode.season > 0;
  const groups = new Map<string | number | undefined, Episode[]>();
  for (const episode of awaitedEpisodes(view, today)) {
    const key = bySeason(episode) ? episode.season : airDay(episode);
    groups.set(key, [...(groups.get(key) ?? []), episode]);
  }
  return [...groups.values()].flatMap((group) => {
    // A group is out when its last episode is, so one undated episode holds a season back.
    const last = group.reduce((a, b) => (airTime(b) >= airTime(a) ? b : a));
    const at = airTime(last);
    if (!Number.isFinite(at)) return [];
    const { season, number } = group[0]!;
    return {
      key: `${view.id}/${last.id}`,
      titleId: view.id,
      titleName: view.title.name,
      date: localDate(at),
      at,
      timed: !!last.airsAt,
      episodes: {
        lastId: last.id,
        first: { season, number },
        count: group.length,
        wholeSeason: bySeason(last),
      },
    };
  });
}

/** New episodes of shows under way or caught up on, and planned movies' releases, from today on. */
export function upcomingReleases(library: readonly TrackedTitle[], cadence: Cadence, now: number) {
  const today = localDate(now);
  return library
    .flatMap((view) =>
      view.title.type === "movie" ? movieReleases(view, today) : showReleases(view, cadence, today),
    )
    .sort((a, b) => a.at - b.at || (a.key < b.key ? -1 : 1));
}
