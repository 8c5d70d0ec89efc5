import type { TitleType } from "@tracker/contract/titles";

import type { Row } from "../files/table";
import { readIds, readYear } from "../files/values";
import type { TitleRef } from "../history";
import { isNamed, type Reading, type TableFormat } from "./format";
import { tvTimePlays, tvTimeTitle } from "./tv-time-title";

function titleOf(row: Row, type: TitleType, prefix = ""): TitleRef {
  const ids = readIds({ tvdb: row.text(`${prefix}tvdbid`), imdb: row.text(`${prefix}imdbid`) });
  return tvTimeTitle(type, row.text("title", "name"), ids, readYear(row.text("year")));
}

const playsOf = (row: Row) =>
  tvTimePlays(row.flag("iswatched"), row.instant("watchedat"), row.number("rewatchcount"));

function table(
  columns: string[],
  titleIn: (row: Row) => TitleRef,
  read: (title: TitleRef, row: Row, reading: Reading) => void,
): TableFormat {
  return {
    name: "TV Time",
    columns,
    dateColumns: ["watchedat", "createdat"],
    open: (reading) => (row) => {
      const title = titleIn(row);
      if (isNamed(title)) read(title, row, reading);
      else row.skip();
    },
  };
}

/** The `tvtime-*.csv` files. */
export const tvTimeTableFormats: TableFormat[] = [
  table(
    ["seriestvdbid", "season", "episode", "iswatched"],
    (row) => titleOf(row, "show", "series"),
    (show, row, { history, account }) => {
      history.watch(account, show, playsOf(row), {
        season: row.number("season"),
        number: row.number("episode"),
        ids: readIds({ tvdb: row.text("tvdbid") }),
      });
    },
  ),
  table(
    ["tvdbid", "title", "iswatched", "year"],
    (row) => titleOf(row, "movie"),
    (movie, row, { history, account }) => {
      history.track(movie, { addedAt: row.instant("createdat") });
      history.watch(account, movie, playsOf(row));
    },
  ),
  table(
    ["uuid", "tvdbid", "title", "status"],
    (row) => titleOf(row, "show"),
    (show, row, { history }) => {
      const dropped = row.word("status") === "stopped";
      history.track(show, { addedAt: row.instant("createdat"), dropped });
    },
  ),
  table(
    ["listname", "itemtype", "tvdbid"],
    (row) => titleOf(row, row.word("itemtype") === "movie" ? "movie" : "show"),
    (item, row, { history }) => {
      const name = row.text("listname") ?? "TV Time";
      history.list(`tv time ${name}`, { name }, [item]);
    },
  ),
];
