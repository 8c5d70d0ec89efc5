import { z } from "zod";

import * as is from "../files/fields";
import { baseName } from "../files/select";
import { scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { repeatPlays } from "../plays";
import {
  field,
  hasRowsWith,
  type JsonFormat,
  type Reading,
  readJsonRows,
  sharedValue,
} from "./format";

const item = z.object({ title: is.name, year: is.year, ids: is.ids }).nullish();
const summary = { plays: is.number, last_watched_at: is.instant };
const summarySeason = z.object({
  number: is.number,
  episodes: is.listOf(z.object({ number: is.number, ...summary })),
});
const rowSchema = z.object({
  id: is.text,
  type: is.text,
  action: is.text,
  movie: item,
  show: item,
  episode: z
    .object({ season: is.number, number: is.number, title: is.name, ids: is.ids })
    .nullish(),
  seasons: is.listOf(summarySeason),
  watched_at: is.text,
  listed_at: is.instant,
  rated_at: is.instant,
  hidden_at: is.instant,
  rating: is.number,
  notes: is.text,
  note: z.object({ notes: is.text }).nullish(),
  ...summary,
});
type TraktRow = z.output<typeof rowSchema>;

function readPlay(row: TraktRow, title: TitleRef, reading: Reading) {
  // Pages are one account, and a page that was picked twice repeats its rows' ids.
  const seen = sharedValue(reading, "trakt plays", () => new Set<string>());
  const key = `${row.id} ${row.watched_at} ${title.name} ${row.episode?.number}`;
  if (row.id && seen.has(key)) return true;
  seen.add(key);

  const plays = [is.readInstant(row.watched_at) ?? null];
  if (title.type === "movie") return reading.history.watch("trakt", title, plays);
  if (!row.episode) return false;
  const { season, number, title: name, ids } = row.episode;
  return reading.history.watch("trakt", title, plays, { season, number, name, ids });
}

/** Summaries repeat the history. As an account of their own, they add only what it lacks. */
function readSummary(row: TraktRow, title: TitleRef, { history, account }: Reading) {
  const playsOf = (watched: { plays?: number; last_watched_at?: number }) =>
    repeatPlays(watched.plays ?? 1, watched.last_watched_at);
  history.watch(account, title, title.type === "movie" ? playsOf(row) : []);
  for (const season of row.seasons) {
    for (const episode of season.episodes) {
      const place = { season: season.number, number: episode.number };
      history.watch(account, title, playsOf(episode), place);
    }
  }
}

function readRow(row: TraktRow, file: string, reading: Reading) {
  const { history } = reading;
  const named = row.movie ?? row.show;
  if (!named) return void history.omissions.push({ kind: "not-a-title" });
  const { title: name, year, ids } = named;
  const title: TitleRef = { type: row.movie ? "movie" : "show", name, year, ids };
  const isPart = row.type === "episode" || row.type === "season";

  const [, listId, slug = ""] = /^lists-list-(\d+)-(.*?)(?:-\d+)?\.json/.exec(file) ?? [];
  if (listId) return history.list(`trakt ${listId}`, { name: slug.replaceAll("-", " ") }, [title]);
  if (row.watched_at || row.action) return readPlay(row, title, reading);
  if (row.plays !== undefined) return readSummary(row, title, reading);
  if (row.rating && isPart) history.omissions.push({ kind: "episode-rating" });
  return void history.track(title, {
    addedAt: row.listed_at ?? row.rated_at ?? row.hidden_at,
    rating: isPart ? undefined : scaleRating(row.rating, 10),
    favorite: file.includes("favorites"),
    dropped:
      row.hidden_at !== undefined &&
      row.type === "show" &&
      !/calendar|recommend|collect/.test(file),
    note: isPart ? undefined : (row.note?.notes ?? row.notes),
  });
}

const listSchema = z.object({
  name: z.string(),
  description: is.text,
  ids: z.object({ trakt: is.text }),
});
const firstRow = (json: unknown) => (Array.isArray(json) ? json[0] : undefined);

export const traktFormats: JsonFormat[] = [
  {
    name: "Trakt",
    recognises: (json) => hasRowsWith(json, "movie", "show"),
    read(json, reading) {
      const file = baseName(reading.file).toLowerCase();
      return readJsonRows(json, rowSchema, reading, (row) => readRow(row, file, reading));
    },
  },
  {
    name: "Trakt",
    recognises: (json) =>
      hasRowsWith(json, "name") && field(field(firstRow(json), "ids"), "trakt") !== undefined,
    read: (json, reading) =>
      readJsonRows(json, listSchema, reading, ({ ids, ...about }) => {
        reading.history.renameList(`trakt ${ids.trakt}`, about);
      }),
  },
];
