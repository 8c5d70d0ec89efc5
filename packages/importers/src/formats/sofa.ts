import { z } from "zod";

import * as is from "../files/fields";
import { readIds, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { ImportError } from "../import-error";
import { field, isNamed, type JsonFormat, readJsonRows } from "./format";

const titleRow = z.object({
  tmdbId: is.number,
  title: is.name,
  year: is.year,
  type: is.word,
  status: is.word,
  addedAt: is.instant,
  watchedAt: is.instant,
  rating: is.number,
});
const episodeRow = z.object({
  showTmdbId: is.number,
  showTitle: is.name,
  showYear: is.year,
  seasonNumber: z.coerce.number(),
  episodeNumber: z.coerce.number(),
  episodeName: is.name,
  watchedAt: is.instant,
});

export const sofaFormat: JsonFormat = {
  name: "Sofa",
  recognises: (json) =>
    ["movieWatches", "episodeWatches"].some((key) => Array.isArray(field(json, key))),
  async read(json, reading) {
    const { history, account } = reading;
    if (Number(field(json, "version")) > 1) throw new ImportError("newer-version", reading.file);

    const eachTitle = (
      key: string,
      visit: (title: TitleRef, row: z.output<typeof titleRow>) => void,
    ) =>
      readJsonRows(field(json, key), titleRow, reading, (row) => {
        const type = row.type === "tv" ? "show" : "movie";
        const title: TitleRef = {
          type,
          name: row.title,
          year: row.year,
          ids: readIds({ tmdb: row.tmdbId }),
        };
        return isNamed(title) && visit(title, row);
      });

    await eachTitle("library", (title, { addedAt, status }) => {
      history.track(title, { addedAt });
      if (title.type === "movie" && status === "completed")
        history.watch(`${account} status`, title, [null]);
    });
    await eachTitle("movieWatches", (title, row) =>
      history.watch(account, title, [row.watchedAt ?? null]),
    );
    await eachTitle("ratings", (title, row) => {
      history.track(title, { rating: scaleRating(row.rating, 5) });
    });
    await readJsonRows(field(json, "episodeWatches"), episodeRow, reading, (row) => {
      const ids = readIds({ tmdb: row.showTmdbId });
      const show: TitleRef = { type: "show", name: row.showTitle, year: row.showYear, ids };
      const episode = {
        season: row.seasonNumber,
        number: row.episodeNumber,
        name: row.episodeName,
      };
      return isNamed(show) && history.watch(account, show, [row.watchedAt ?? null], episode);
    });
  },
};
