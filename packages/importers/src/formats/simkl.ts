import { z } from "zod";

import * as is from "../files/fields";
import { readIds, readName, readYear, scaleRating } from "../files/values";
import type { TitleFacts, TitleRef } from "../history";
import {
  field,
  hasRowsWith,
  isNamed,
  type JsonFormat,
  type Reading,
  readJsonRows,
  type TableFormat,
} from "./format";

const SECTIONS = ["shows", "anime", "movies"];

const item = z.object({ title: is.name, year: is.year, ids: is.ids }).nullish();
const season = z.object({
  number: is.number,
  episodes: is.listOf(z.object({ number: is.number, watched_at: is.instant })),
});
const entrySchema = z.object({
  movie: item,
  show: item,
  anime_type: is.word,
  status: is.word,
  user_rating: is.number,
  added_to_watchlist_at: is.instant,
  last_watched_at: is.instant,
  last_watched: is.text,
  watched_episodes_count: is.number,
  seasons: is.listOf(season),
});

/** "S06E10", or "E10" for anime, which Simkl numbers without seasons. */
function readPlace(code = "") {
  const [, inSeason = "1", number] = /^(?:s(\d+))?\s*e(\d+)$/i.exec(code) ?? [];
  return number ? { season: Number(inSeason), number: Number(number) } : undefined;
}

/** What an entry without an episode list says was watched. */
function progress(
  status: string | undefined,
  code?: string,
  at?: number,
  count?: number,
): TitleFacts {
  const last = readPlace(code);
  if (last) return { watchedThrough: { ...last, count, at: at ?? null } };
  return { finished: status === "completed" };
}

function readEntry(entry: z.output<typeof entrySchema>, { history, account }: Reading) {
  const named = entry.movie ?? entry.show;
  if (!named) return false;
  const type = entry.movie || entry.anime_type === "movie" ? "movie" : "show";
  const title: TitleRef = { type, name: named.title, year: named.year, ids: named.ids };
  const { status, last_watched_at: lastAt } = entry;
  history.track(title, {
    addedAt: lastAt ?? entry.added_to_watchlist_at,
    rating: scaleRating(entry.user_rating, 10),
    dropped: status === "dropped",
  });

  if (type === "movie") {
    history.watch(account, title, status === "completed" ? [lastAt ?? null] : []);
  } else if (entry.seasons.length === 0) {
    history.track(
      title,
      progress(status, entry.last_watched, lastAt, entry.watched_episodes_count),
    );
  } else {
    const last = readPlace(entry.last_watched);
    for (const { number: inSeason, episodes } of entry.seasons) {
      for (const { number, watched_at } of episodes) {
        const isLast = last && last.season === inSeason && last.number === number;
        const at = watched_at ?? (isLast ? lastAt : undefined) ?? null;
        history.watch(account, title, [at], { season: inSeason, number });
      }
    }
  }
  return true;
}

export const simklJsonFormat: JsonFormat = {
  name: "Simkl",
  recognises: (json) => SECTIONS.some((key) => hasRowsWith(field(json, key), "show", "movie")),
  async read(json, reading) {
    for (const key of SECTIONS) {
      await readJsonRows(field(json, key), entrySchema, reading, (entry) =>
        readEntry(entry, reading),
      );
    }
  },
};

export const simklTableFormat: TableFormat = {
  name: "Simkl",
  columns: ["simklid", "title", "type"],
  dateColumns: ["watcheddate"],
  open:
    ({ history, account }) =>
    (row) => {
      const title: TitleRef = {
        type: row.word("type").includes("movie") ? "movie" : "show",
        name: readName(row.text("title")),
        year: readYear(row.text("year")),
        ids: readIds({ imdb: row.text("imdb"), tmdb: row.text("tmdb"), tvdb: row.text("tvdb") }),
      };
      if (!isNamed(title) || !row.text("type")) return row.skip();
      const status = row.word("watchlist");
      const at = row.instant("watcheddate");
      history.track(title, {
        addedAt: at,
        rating: scaleRating(row.number("rating"), 10),
        dropped: status === "dropped",
        note: row.text("memo"),
        ...(title.type === "show" && progress(status, row.text("lastepwatched"), at)),
      });
      if (title.type === "movie" && status === "completed")
        history.watch(account, title, [at ?? null]);
    },
};
