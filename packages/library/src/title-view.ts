import type { Position, SeasonCount, TitleRecord } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";

import { airedTest, type Moment, type QuietSpan, quietSpan, releaseDay } from "./aired";
import { comparePositions, countedEpisodes, type TitleFacts } from "./title-facts";
import { MOVIE_SLOT, SERIES_SLOT, seriesRewatches, type Watch, watchesByItem } from "./watches";

export type Status = "planned" | "watching" | "completed" | "dropped";

export interface Progress {
  /** Of the aired episodes that count; in a followed rewatch, of that rewatch. A movie counts as one. */
  watched: number;
  total: number;
  /** Of what is left, as far as runtimes are known. */
  minutesLeft: number;
}

/** All that follows from a title's record, its catalog facts and the time. */
export interface TitleView {
  id: string;
  record?: TitleRecord;
  /** With stand-in episodes where the viewer entered counts. */
  title: TitleFacts;
  /** Absent when the title is not in the library. */
  status?: Status;
  /** Completed, but the show has not ended. */
  caughtUp: boolean;
  /** A movie whose date is still to come. */
  unreleased: boolean;
  addedAt: number;
  lastWatchedAt?: number;
  /** When it was last watched or started, else when it was added. */
  activeAt: number;
  rating?: number;
  favorite: boolean;
  note?: string;
  specials: boolean;
  start?: Position;
  /** Every viewing; those of one item are together, oldest first. */
  watches: Watch[];
  seriesRewatchCount: number;
  /** Whether `next` and `progress` are those of a followed series rewatch. */
  rewatching: boolean;
  progress: Progress;
  /** The episode that "Mark next watched" marks. */
  next?: Episode;
  /** Unaired, unwatched episodes that count. */
  upcoming: Episode[];
  quiet: QuietSpan;
}

export type TrackedTitle = TitleView & { record: TitleRecord; status: Status };

export const isTracked = (view: TitleView | undefined): view is TrackedTitle => !!view?.status;

/** Whether an episode counts toward the queue and completion. */
export const counts = (view: Pick<TitleView, "specials" | "start">, episode: Position) =>
  episode.season === 0 ? view.specials : !view.start || comparePositions(episode, view.start) >= 0;

/** The viewings of one episode, or of the movie, oldest first. */
export const watchesOf = (view: TitleView, episode?: Pick<Episode, "id">) =>
  view.watches.filter(
    (watch) => watch.episode?.id === episode?.id && (!!episode || watch.season === undefined),
  );

/** The id of the series rewatch that the queue follows, while that rewatch stands. */
export function followedRewatch(record: TitleRecord | undefined): string | undefined {
  const id = record?.fields.following?.[1];
  return id && record.entries?.[`${SERIES_SLOT}/${id}`]?.[1] ? id : undefined;
}

/** The episode counts that the viewer entered; before they have, a first guess from what they watched. */
export function enteredCounts({ record, watches }: TitleView): SeasonCount[] {
  const highest = new Map<number, number>();
  for (const { season = 0, number = 0 } of watches) {
    if (season > 0) highest.set(season, Math.max(number, highest.get(season) ?? 0));
  }
  const guess = [...highest]
    .map(([season, count]) => ({ season, count }))
    .sort((a, b) => a.season - b.season);
  return (
    record?.fields.episodeCounts?.[1] ?? (guess.length > 0 ? guess : [{ season: 1, count: 0 }])
  );
}

function progressOf(title: TitleFacts, total: number, left: readonly Episode[]): Progress {
  let minutesLeft = 0;
  for (const episode of left) minutesLeft += episode.runtimeMin ?? title.runtimeMin ?? 0;
  return { watched: total - left.length, total, minutesLeft };
}

function withCounts(facts: TitleFacts, record: TitleRecord | undefined): TitleFacts {
  const entered = record?.fields.episodeCounts?.[1];
  return entered && facts.episodes.length === 0
    ? { ...facts, episodes: countedEpisodes(entered) }
    : facts;
}

export function viewTitle(
  record: TitleRecord | undefined,
  facts: TitleFacts,
  moment: Moment,
): TitleView {
  const fields = record?.fields ?? {};
  const title = withCounts(facts, record);
  const items = watchesByItem(record, title.episodes);
  const watches = [...items.values()].flat();
  const rewatches = seriesRewatches(record);

  let lastWatchedAt: number | undefined;
  for (const { at } of watches)
    if (at !== null && at > (lastWatchedAt ?? -Infinity)) lastWatchedAt = at;
  const startedAt = fields.startedAt?.[1] ?? undefined;
  const addedAt = fields.addedAt?.[1] ?? watches[0]?.at ?? 0;
  const activity = [lastWatchedAt, startedAt, rewatches.at(-1)?.at].filter((time) => time != null);

  const view: TitleView = {
    id: title.id,
    record,
    title,
    status: undefined,
    caughtUp: false,
    unreleased: title.type === "movie" && releaseDay(title) > moment.today,
    addedAt,
    lastWatchedAt,
    activeAt: activity.length > 0 ? Math.max(...activity) : addedAt,
    rating: fields.rating?.[1] ?? undefined,
    favorite: !!fields.favorite?.[1],
    note: fields.note?.[1] ?? undefined,
    specials: !!fields.specials?.[1],
    start: fields.start?.[1] ?? undefined,
    watches,
    seriesRewatchCount: rewatches.length,
    rewatching: false,
    progress: { watched: 0, total: 1, minutesLeft: title.runtimeMin ?? 0 },
    next: undefined,
    upcoming: [],
    quiet: quietSpan(title, moment),
  };

  let status: Status = "planned";
  if (title.type === "show") status = followShow(view, items, startedAt !== undefined, moment);
  else if (items.has(MOVIE_SLOT)) {
    status = "completed";
    view.progress = { watched: 1, total: 1, minutesLeft: 0 };
  }

  // Whatever the viewer put in after a removal on another device tracks the title again.
  if (
    fields.addedAt?.[1] != null ||
    watches.length > 0 ||
    view.rating ||
    view.favorite ||
    view.note
  ) {
    view.status = fields.dropped?.[1] ? "dropped" : status;
    view.caughtUp = view.status === "completed" && title.type === "show" && !title.ended;
  }
  return view;
}

/** Fills in a show's progress, next and upcoming episodes, and gives its status. */
function followShow(
  view: TitleView,
  watched: ReadonlyMap<Episode | string, Watch[]>,
  chosenStart: boolean,
  moment: Moment,
): Status {
  const { title, record } = view;
  const hasAired = airedTest(title, moment);
  const seen: Episode[] = [];
  const left: Episode[] = [];
  for (const episode of title.episodes) {
    if (episode.season === 0 && !view.specials) continue;
    if (watched.has(episode)) seen.push(episode);
    else if (counts(view, episode)) (hasAired(episode) ? left : view.upcoming).push(episode);
  }
  view.next = left[0];
  view.progress = progressOf(title, seen.length + left.length, left);

  const started =
    chosenStart ||
    view.watches.some((watch) => view.specials || (watch.episode ?? watch).season !== 0);
  if (!started) return "planned";
  if (left.length > 0 || seen.length === 0) return "watching";

  const rewatch = followedRewatch(record);
  if (rewatch) {
    // A followed rewatch gives its own id to each of its watches, which is how it keeps its place.
    const isOfRewatch = (watch: Watch) => watch.key.endsWith(`/${rewatch}`);
    const again = seen.filter((episode) => !watched.get(episode)?.some(isOfRewatch));
    view.rewatching = again.length > 0;
    view.next = again[0];
    view.progress = progressOf(title, seen.length, again);
  }
  return "completed";
}
