import { z } from "zod";

import type { TitleType } from "@tracker/contract/titles";

import * as is from "../files/fields";
import { baseName } from "../files/select";
import { scaleRating } from "../files/values";
import { field, hasRowsWith, isNamed, type JsonFormat, type Reading, readJsonRows } from "./format";
import { tvTimePlays, tvTimeTitle } from "./tv-time-title";

const watchable = z.object({
  id: is.ids,
  is_watched: is.flag,
  watched_at: is.instant,
  rewatch_count: is.number,
  rating: is.number,
});
const season = z.object({
  number: is.number,
  episodes: is.listOf(watchable.extend({ number: is.number })),
});
const titleSchema = watchable.extend({
  title: is.name,
  year: is.year,
  status: is.word,
  created_at: is.instant,
  seasons: z.array(season).nullish(),
});
const listSchema = z.object({
  name: is.name,
  description: is.text,
  shows: is.listOf(titleSchema),
  movies: is.listOf(titleSchema),
});

const playsOf = (item: z.output<typeof watchable>) =>
  tvTimePlays(item.is_watched, item.watched_at, item.rewatch_count);
const refOf = (type: TitleType, row: z.output<typeof titleSchema>) =>
  tvTimeTitle(type, row.title, row.id, row.year);

function readTitle(row: z.output<typeof titleSchema>, { history, account }: Reading) {
  const title = refOf(row.seasons || row.status ? "show" : "movie", row);
  if (!isNamed(title)) return false;
  history.track(title, {
    addedAt: row.created_at,
    rating: scaleRating(row.rating, 10),
    dropped: row.status === "stopped",
  });
  if (title.type === "movie") history.watch(account, title, playsOf(row));
  for (const { number, episodes } of row.seasons ?? []) {
    for (const episode of episodes) {
      const place = { season: number, number: episode.number, ids: episode.id };
      history.watch(account, title, playsOf(episode), place);
      if (episode.rating) history.omissions.push({ kind: "episode-rating" });
    }
  }
  return true;
}

function readList(list: z.output<typeof listSchema>, { history, file }: Reading) {
  const items = [
    ...list.shows.map((row) => refOf("show", row)),
    ...list.movies.map((row) => refOf("movie", row)),
  ].filter(isNamed);
  if (/favorite/i.test(baseName(file))) {
    for (const item of items) history.track(item, { favorite: true });
  } else {
    const name = list.name ?? "TV Time";
    history.list(`tv time ${name}`, { name, description: list.description }, items);
  }
}

const hasTitles = (json: unknown) =>
  hasRowsWith(json, "title") && json.some((row) => field(field(row, "id"), "tvdb") !== undefined);
const asLists = (json: unknown): unknown[] => (Array.isArray(json) ? json : [json]);

/** The `tvtime-*.json` files and the liberator's, which share a shape. */
export const tvTimeJsonFormats: JsonFormat[] = [
  {
    name: "TV Time",
    recognises: hasTitles,
    read: (json, reading) =>
      readJsonRows(json, titleSchema, reading, (row) => readTitle(row, reading)),
  },
  {
    name: "TV Time",
    recognises: (json) =>
      asLists(json).some(
        (list) => hasTitles(field(list, "shows")) || hasTitles(field(list, "movies")),
      ),
    read: (json, reading) =>
      readJsonRows(asLists(json), listSchema, reading, (list) => readList(list, reading)),
  },
];
