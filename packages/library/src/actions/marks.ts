import type { Position, StoredWatch } from "@tracker/contract/records";
import type { Episode } from "@tracker/contract/titles";

import { airedTest, type Moment } from "../aired";
import { slotOfKey } from "../merge";
import { catalogIdOf, comparePositions } from "../title-facts";
import { counts, followedRewatch, type TitleView, watchesOf } from "../title-view";
import { MOVIE_SLOT, SERIES_SLOT, slotOf, type Watch } from "../watches";
import type { ActionContext, TitleAction, TitleChange } from "./title-action";

type Entries = Record<string, StoredWatch | null>;

/** When a watch happened: now if left out, `null` if unknown. */
type When = number | null | undefined;

function newWatch(
  view: TitleView,
  context: ActionContext,
  episode: Episode | undefined,
  at: When,
  again?: true,
): Entries {
  const slot = slotOf(episode);
  const rewatch = followedRewatch(view.record);
  const id =
    rewatch && !view.record?.entries?.[`${slot}/${rewatch}`]?.[1] ? rewatch : context.newId();
  const episodeId = episode && catalogIdOf(episode);
  return {
    [`${slot}/${id}`]: { at: at === undefined ? context.moment.now : at, episodeId, again },
  };
}

/** Entries that delete these watches, with other devices' copies of them. */
export const erased = (watches: readonly Watch[]): Entries =>
  Object.fromEntries(
    watches.flatMap(({ key, copies = [] }) => [key, ...copies]).map((key) => [key, null]),
  );

function unwatchedAired(view: TitleView, moment: Moment, wanted: (episode: Episode) => boolean) {
  const hasAired = airedTest(view.title, moment);
  const watched = new Set(view.watches.map((watch) => watch.episode?.id));
  return view.title.episodes.filter(
    (episode) => wanted(episode) && !watched.has(episode.id) && hasAired(episode),
  );
}

const markAll =
  (wanted: (episode: Episode, view: TitleView) => boolean, at: When): TitleAction =>
  (view, context) => {
    const episodes = unwatchedAired(view, context.moment, (episode) => wanted(episode, view));
    if (episodes.length === 0) return undefined;
    const entries: Entries = {};
    for (const episode of episodes) Object.assign(entries, newWatch(view, context, episode, at));
    return { entries };
  };

const isBefore = (position: Position) => (episode: Episode, view: TitleView) =>
  episode.season > 0 && counts(view, episode) && comparePositions(episode, position) < 0;

/** The aired episodes that marking `position` skips over. */
export const gapBefore = (view: TitleView, position: Position, moment: Moment) =>
  unwatchedAired(view, moment, (episode) => isBefore(position)(episode, view));

export const markEarlier = (position: Position) => markAll(isBefore(position), null);

export const markSeason = (season: number, at?: When) =>
  markAll((episode) => episode.season === season, at);

/** Marks one episode, aired or not. */
export const markEpisode =
  (episode: Episode, at?: When): TitleAction =>
  (view, context) =>
    watchesOf(view, episode).length > 0
      ? undefined
      : { entries: newWatch(view, context, episode, at) };

/** Marks a movie, or every aired episode of a show that counts. */
export const markTitle =
  (at?: When): TitleAction =>
  (view, context) => {
    if (view.title.type === "show")
      return markAll((episode) => counts(view, episode), at)(view, context);
    if (watchesOf(view).length > 0) return undefined;
    const dropped = view.status === "dropped" ? null : undefined;
    return { entries: newWatch(view, context, undefined, at), fields: { dropped } };
  };

/** One more viewing of an episode or the movie; its first, if it had none. */
export const addWatch =
  (episode?: Episode, at?: When): TitleAction =>
  (view, context) => {
    const again = watchesOf(view, episode).length > 0 || undefined;
    const endsRewatch =
      view.rewatching &&
      view.next?.id === episode?.id &&
      view.progress.total - view.progress.watched === 1;
    return {
      entries: newWatch(view, context, episode, at, again),
      fields: endsRewatch ? { following: null } : undefined,
    };
  };

/** Marks what the queue shows for this title, and nothing once it has run out. */
export const markNext: TitleAction = (view, context) => {
  if (view.title.type === "movie") return markTitle()(view, context);
  return view.next && addWatch(view.next)(view, context);
};

function unmarkEpisodes(
  view: TitleView,
  wanted: (position: Position & { id?: string }) => boolean,
): TitleChange | undefined {
  const isWanted = ({ episode, season = 0, number = 0 }: Watch) =>
    wanted(episode ?? { season, number });
  const gone = view.watches.filter(isWanted);
  if (gone.length === 0) return undefined;
  const slots = new Set(
    gone.map((watch) => (watch.episode ? slotOf(watch.episode) : slotOfKey(watch.key))),
  );
  const isCleared = (watch: Watch) => slots.has(slotOfKey(watch.key));

  // After a renumbering, a watch may sit in another episode's slot, on either side of the line.
  const entries = erased(gone.filter((watch) => !isCleared(watch)));
  for (const watch of view.watches) {
    if (isCleared(watch) && !isWanted(watch))
      entries[watch.key] = view.record?.entries?.[watch.key]?.[1] ?? null;
  }
  const staysStarted = view.status !== "planned" && view.record?.fields.startedAt?.[1] == null;
  return {
    clear: [...slots, SERIES_SLOT],
    entries,
    fields: staysStarted ? { startedAt: view.activeAt } : undefined,
  };
}

/** Deletes all of an episode's watches and the series rewatches. A started show stays started. */
export const unmarkEpisode =
  (episode: Episode): TitleAction =>
  (view) =>
    unmarkEpisodes(view, ({ id }) => id === episode.id);

export const unmarkSeason =
  (season: number): TitleAction =>
  (view) =>
    unmarkEpisodes(view, (position) => position.season === season);

/** Deletes every watch, on all devices, and returns the title to Plan to Watch. */
export const unmarkTitle: TitleAction = (view) => {
  if (!view.status) return undefined;
  const slots = [
    ...view.watches.map((watch) => slotOfKey(watch.key)),
    ...view.title.episodes.map(slotOf),
  ];
  return {
    clear: [...new Set([...slots, view.title.type === "movie" ? MOVIE_SLOT : SERIES_SLOT])],
    fields: { startedAt: null, start: null, following: null, dropped: null },
  };
};
