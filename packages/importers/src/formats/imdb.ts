import { foldText } from "@tracker/contract/fold";

import { readIds, readName, readYear, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import type { TableFormat } from "./format";

/** IMDb translates its title types, so these look for the stems that its languages share. */
const KINDS = [
  ["other", /podcast|game|spiel|jeu|juego|gioco|jogo/],
  ["episode", /episod|folge/],
  ["show", /serie/],
] as const;

function kindOf(type = "") {
  const folded = foldText(type);
  return KINDS.find(([, pattern]) => pattern.test(folded))?.[0] ?? "movie";
}

/** IMDb keeps no watches. A rated movie or episode was seen, at an unknown date. */
export const imdbFormat: TableFormat = {
  name: "IMDb",
  columns: ["const", "title"],
  dateColumns: ["created", "modified", "daterated", "releasedate"],
  open:
    ({ history, account }) =>
    (row) => {
      const kind = kindOf(row.text("titletype"));
      if (kind === "other") return void history.omissions.push({ kind: "not-a-title" });
      const ids = readIds({ imdb: row.text("const", "url") });
      const name = readName(row.text("title", "originaltitle"));
      if (!ids.imdb) return row.skip();

      const year = readYear(row.text("year"));
      const rating = scaleRating(row.number("yourrating", "yourated"), 10);
      const plays = rating ? [null] : [];
      const addedAt = row.day("created", "daterated");
      if (kind === "episode") {
        if (rating) history.omissions.push({ kind: "episode-rating" });
        return history.caption(account, {
          text: name ?? ids.imdb,
          plays,
          addedAt,
          episodeIds: ids,
        });
      }
      const altName = readName(row.text("originaltitle"));
      const title: TitleRef = { type: kind, name, altName, year, ids };
      history.track(title, { rating, addedAt, note: row.text("description") });
      if (kind === "movie") history.watch(account, title, plays);
    },
};
