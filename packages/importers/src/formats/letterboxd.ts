import { baseName } from "../files/select";
import type { Row } from "../files/table";
import { columnKey, readName, readYear, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { ImportError } from "../import-error";
import type { Reading, TableFormat } from "./format";

function eachFilm(visit: (film: TitleRef, row: Row) => void) {
  return (row: Row) => {
    const name = readName(row.text("name"));
    if (name) visit({ type: "movie", name, year: readYear(row.text("year")), ids: {} }, row);
    else row.skip();
  };
}

const ratingOf = (row: Row) => scaleRating(row.number("rating"), 5);

/** The diary and reviews: one row per viewing. */
function openDiary({ history, account }: Reading) {
  return eachFilm((film, row) => {
    history.watch(account, film, [row.day("watcheddate") ?? null]);
    history.track(film, {
      addedAt: row.day("date"),
      note: row.text("review"),
      rating: ratingOf(row),
    });
  });
}

/** `Date` is when the film was logged, not when it was seen, so the watch has no date. */
function openRatings({ history, account, afterwards }: Reading) {
  return eachFilm((film, row) => {
    history.watch(account, film, [null]);
    const facts = { addedAt: row.day("date"), rating: ratingOf(row) };
    // The film's own rating outranks those of its viewings.
    afterwards(() => history.track(film, facts));
  });
}

/** Three files share these columns, and only their names tell them apart. */
function openFilms({ history, account, file }: Reading) {
  const kind = /watchlist|watched|films|likes/.exec(baseName(file).toLowerCase())?.[0];
  if (!kind) throw new ImportError("renamed", file);
  return eachFilm((film, row) => {
    history.track(film, {
      addedAt: row.day("date"),
      favorite: kind === "films" || kind === "likes",
    });
    if (kind === "watched") history.watch(account, film, [null]);
  });
}

function openList({ history, file }: Reading, { preamble }: { preamble: string[][] }) {
  const at = preamble.findIndex((cells) => cells.map(columnKey).includes("name"));
  const about = (column: string) =>
    preamble[at + 1]?.[preamble[at]?.map(columnKey).indexOf(column) ?? -1]?.trim() || undefined;
  const name = about("name") ?? baseName(file).replace(/\.\w+$/, "");
  const list = { name, description: about("description") };
  history.list(file, list);
  return eachFilm((film) => history.list(file, list, [film]));
}

const FILM = ["name", "year", "letterboxduri"];
const name = "Letterboxd";

export const letterboxdFormats: TableFormat[] = [
  {
    name,
    columns: [...FILM, "watcheddate"],
    dateColumns: ["date", "watcheddate"],
    open: openDiary,
  },
  { name, columns: [...FILM, "rating"], dateColumns: ["date"], open: openRatings },
  { name, columns: FILM, dateColumns: ["date"], open: openFilms },
  { name, columns: ["position", "name", "year", "url"], dateColumns: [], open: openList },
];
