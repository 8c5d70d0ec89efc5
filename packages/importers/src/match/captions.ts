import type { MatchQuery } from "@tracker/contract/matching";

import type { Caption, EpisodeRef, History, HistoryTitle, TitleRef } from "../history";
import { HistoryBuilder } from "../history-builder";
import { forEachPaced } from "../pause";
import { CAPTION_SEPARATOR, splitAtSeason, splitsOf } from "./caption-text";
import { episodeFinder } from "./episodes";
import { type CatalogTitle, matchAll, type MatchOptions, queryNames } from "./matcher";

const BINGE_MS = 3 * 86_400_000;

interface Doubt {
  caption: Caption;
  splits: ReturnType<typeof splitsOf>;
}

const refOf = ({ type, name, year, externalIds }: CatalogTitle): TitleRef => ({
  type,
  name,
  year,
  ids: externalIds ?? {},
});

/** Asks once about each name that a doubtful caption could stand for. */
async function askAbout(doubts: Doubt[], options: MatchOptions) {
  const queries = new Map<string, MatchQuery>();
  for (const { caption, splits } of doubts) {
    const episodeImdb = caption.episodeIds?.imdb;
    if (episodeImdb)
      queries.set(`episode ${episodeImdb}`, { type: "show", names: [], episodeImdb });
    else queries.set(`movie ${caption.text}`, { type: "movie", names: queryNames(caption.text) });
    for (const { show } of splits)
      queries.set(`show ${show}`, { type: "show", names: queryNames(show) });
  }
  const matches = await matchAll([...queries.values()], options);
  return new Map([...queries.keys()].map((key, index) => [key, matches[index]?.title]));
}

/** Whether captions that begin alike are a show's episodes rather than a series of films. */
function looksLikeShow(siblings: Caption[]): boolean {
  const [one, other] = siblings.map(({ plays }) => plays[0] ?? 0);
  if (one === undefined || other === undefined) return false;
  return siblings.length > 2 || Math.abs(one - other) < BINGE_MS;
}

/**
 * Turns captions into movies and episodes. One that names its season splits there. Names hold
 * colons too, so the rest are put to the catalog, and only then judged by the rows around them.
 */
export async function resolveCaptions(
  history: History,
  options: MatchOptions,
): Promise<HistoryTitle[]> {
  if (history.captions.length === 0) return [];
  const resolved = new HistoryBuilder();
  const listedShows = new Map<string | undefined, TitleRef>();
  for (const title of history.titles) if (title.type === "show") listedShows.set(title.name, title);
  const showNamed = (name: string): TitleRef =>
    listedShows.get(name) ?? { type: "show", name, ids: {} };

  function add(
    { plays, addedAt, episodeIds: ids }: Caption,
    title: TitleRef,
    episode?: EpisodeRef,
  ) {
    resolved.track(title, { addedAt });
    resolved.watch("captions", title, plays, episode && { ...episode, ids });
  }
  const addMovie = (caption: Caption) =>
    add(caption, { type: "movie", name: caption.text, ids: {} });

  const doubts: Doubt[] = [];
  const siblings = new Map<string, Caption[]>();
  // Sources list the newest first, and episodes watched on one day have no other order.
  await forEachPaced([...history.captions].reverse(), options.pause, (caption) => {
    const parts = caption.text.split(CAPTION_SEPARATOR);
    const certain = splitAtSeason(parts);
    if (certain) return add(caption, showNamed(certain.show), certain.episode);
    if (parts.length === 1 && !caption.episodeIds) return addMovie(caption);
    const splits = splitsOf(parts);
    doubts.push({ caption, splits });
    for (const { show } of splits) {
      if (!siblings.get(show)?.push(caption)) siblings.set(show, [caption]);
    }
  });

  const found = await askAbout(doubts, options);
  const isMovie = ({ text }: Caption) => found.get(`movie ${text}`) !== undefined;
  const showsByRows = new Set<string>();
  for (const [show, rows] of siblings)
    if (looksLikeShow(rows) && !rows.some(isMovie)) showsByRows.add(show);

  await forEachPaced(doubts, options.pause, ({ caption, splits }) => {
    if (isMovie(caption)) return addMovie(caption);
    const parent = found.get(`episode ${caption.episodeIds?.imdb}`);
    if (parent) return add(caption, refOf(parent), splits.at(-1)?.episode ?? {});
    for (const { show, episode } of splits) {
      const title = found.get(`show ${show}`);
      const isListed = episode.name && title && episodeFinder(title.episodes).identify(episode);
      if (isListed && !listedShows.has(show)) return add(caption, refOf(title), episode);
    }
    const likely = caption.episodeIds
      ? (splits.find(({ show }) => listedShows.has(show)) ??
        splits[0] ?? { show: caption.text, episode: {} })
      : splits.find(({ show, episode }) => episode.number || showsByRows.has(show));
    return likely ? add(caption, showNamed(likely.show), likely.episode) : addMovie(caption);
  });
  return (await resolved.finish(options.pause)).titles;
}
