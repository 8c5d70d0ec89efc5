import { z } from "zod";

import * as is from "../files/fields";
import { readIds, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { repeatPlays } from "../plays";
import { hasRowsWith, isNamed, type JsonFormat, type Reading, readJsonRows } from "./format";

const watchable = z.object({
  tmdb_id: is.number,
  tvdb_id: is.number,
  imdb_id: is.text,
  title: is.name,
  watched: is.flag,
  plays: is.number,
  rating_user: is.number,
});
type Watchable = z.output<typeof watchable>;

const season = z.object({
  season: is.number,
  episodes: is.listOf(watchable.extend({ episode: is.number })),
});
const showSchema = watchable.extend({
  first_aired: is.year,
  favorite: is.flag,
  hidden: is.flag,
  user_note: is.text,
  last_watched_ms: is.number,
  seasons: is.listOf(season),
});
const movieSchema = watchable.extend({ released_utc_ms: is.number });
const listSchema = z.object({
  name: is.name,
  items: is.listOf(z.object({ externalId: is.text, type: is.text })),
});

const idsOf = (row: Watchable) =>
  readIds({ imdb: row.imdb_id, tmdb: row.tmdb_id, tvdb: row.tvdb_id });
/** SeriesGuide keeps counts, and no dates. */
const playsOf = (row: Watchable) => (row.watched ? repeatPlays(row.plays || 1) : []);

function readShow(row: z.output<typeof showSchema>, { history, account }: Reading, index: number) {
  const show: TitleRef = { type: "show", name: row.title, year: row.first_aired, ids: idsOf(row) };
  // A show with no name or id still has its watches, and the viewer may recognise them.
  if (!isNamed(show)) show.name = `SeriesGuide #${index + 1}`;
  history.track(show, {
    addedAt: row.last_watched_ms || undefined,
    rating: scaleRating(row.rating_user, 10),
    favorite: row.favorite,
    dropped: row.hidden,
    note: row.user_note,
  });
  for (const { season: inSeason, episodes } of row.seasons) {
    for (const episode of episodes) {
      const place = { season: inSeason, number: episode.episode, name: episode.title };
      history.watch(account, show, playsOf(episode), { ...place, ids: idsOf(episode) });
      if (episode.rating_user) history.omissions.push({ kind: "episode-rating" });
    }
  }
}

function readMovie(row: z.output<typeof movieSchema>, { history, account }: Reading) {
  // An unknown release is the largest 64-bit number, which makes an invalid date.
  const year = new Date(row.released_utc_ms || NaN).getUTCFullYear() || undefined;
  const movie: TitleRef = { type: "movie", name: row.title, year, ids: idsOf(row) };
  if (!isNamed(movie)) return false;
  history.track(movie, { rating: scaleRating(row.rating_user, 10) });
  return history.watch(account, movie, playsOf(row));
}

const LIST_ITEMS: Record<string, [TitleRef["type"], keyof TitleRef["ids"]]> = {
  "tmdb-show": ["show", "tmdb"],
  show: ["show", "tvdb"],
  movie: ["movie", "tmdb"],
  "imdb-movie": ["movie", "imdb"],
};

function readList(list: z.output<typeof listSchema>, { history }: Reading) {
  const { name = "SeriesGuide" } = list;
  const items = list.items.flatMap((item): TitleRef[] => {
    const [type, source = "tmdb"] = LIST_ITEMS[item.type ?? ""] ?? [];
    const ids = readIds({ [source]: item.externalId });
    if (type && isNamed({ ids })) return [{ type, ids }];
    history.omissions.push({ kind: "list-item" });
    return [];
  });
  history.list(`seriesguide ${name}`, { name }, items);
}

function backup<T>(
  recognises: JsonFormat["recognises"],
  schema: z.ZodType<T>,
  read: (row: T, reading: Reading, index: number) => boolean | void,
): JsonFormat {
  return {
    name: "SeriesGuide",
    recognises,
    read: (json, reading) =>
      readJsonRows(json, schema, reading, (row, index) => read(row, reading, index)),
  };
}

const hasIds = (json: unknown) => hasRowsWith(json, "tmdb_id", "tvdb_id", "imdb_id");

export const seriesGuideFormats: JsonFormat[] = [
  backup(
    (json) => hasRowsWith(json, "list_id") && hasRowsWith(json, "items"),
    listSchema,
    readList,
  ),
  backup(
    (json) =>
      hasIds(json) && hasRowsWith(json, "in_watchlist", "in_collection", "watched", "plays"),
    movieSchema,
    readMovie,
  ),
  backup(hasIds, showSchema, readShow),
];
