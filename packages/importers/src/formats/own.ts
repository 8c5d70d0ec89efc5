import { z } from "zod";

import { libraryRecordSchema } from "@tracker/contract/records";
import { type Edit, editOf, stampEdit } from "@tracker/library/edit";
import { nextStamp } from "@tracker/library/stamp";

import { readIds, readName, readYear, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { ImportError } from "../import-error";
import { forEachPaced } from "../pause";
import { field, isNamed, type JsonFormat, type TableFormat } from "./format";

export const EXPORT_FORMAT = "tv-movie-tracker";
export const EXPORT_VERSION = 1;

const values = z.record(z.string(), z.unknown());
const exportedSchema = z.object({
  kind: z.string(),
  id: z.string(),
  fields: values,
  entries: values.optional(),
});
const ANY_STAMP = nextStamp(undefined, 0, "");

/** An export holds records without their stamps, so each is checked as the record it would become. */
function checked(row: unknown): Edit | undefined {
  const { data } = exportedSchema.safeParse(row);
  const record = data && libraryRecordSchema.safeParse(stampEdit(data as Edit, ANY_STAMP)).data;
  return record && editOf(record);
}

export const ownJsonFormat: JsonFormat = {
  name: "Tracker",
  recognises: (json) => field(json, "format") === EXPORT_FORMAT,
  async read(json, { file, history, pause }) {
    const records = field(json, "records");
    if (Number(field(json, "version")) > EXPORT_VERSION)
      throw new ImportError("newer-version", file);
    if (!Array.isArray(records)) throw new ImportError("damaged", file);
    await forEachPaced(records, pause, (row, index) => {
      const edit = checked(row);
      if (!edit) throw new ImportError("damaged", file, `record ${index + 1}`);
      history.records.push(edit);
    });
  },
};

/** Takes off the apostrophe that keeps a spreadsheet from running a name as a formula. */
const unescaped = (text?: string) => readName(text?.replace(/^'(?=[=+\-@])/, ""));

export const ownTableFormat: TableFormat = {
  name: "Tracker",
  columns: ["type", "title", "season", "episode", "watchedat", "rewatch"],
  dateColumns: ["watchedat"],
  open:
    ({ history, account }) =>
    (row) => {
      const title: TitleRef = {
        type: row.word("type") === "movie" ? "movie" : "show",
        name: unescaped(row.text("title")),
        year: readYear(row.text("year")),
        ids: readIds({ imdb: row.text("imdb"), tmdb: row.text("tmdb"), tvdb: row.text("tvdb") }),
      };
      if (row.word("type") !== title.type || !isNamed(title)) return row.skip();
      const [name, number] = [unescaped(row.text("episodename")), row.number("episode")];
      // An episode known only by its place in the whole show is written as "#12".
      const ordinal = number === undefined ? Number(/^#(\d+)$/.exec(name ?? "")?.[1]) : NaN;
      const id = row.text("episodeid");
      const episode = {
        season: row.number("season"),
        number,
        ids: readIds({ imdb: id, tvdb: id }),
        ...(ordinal ? { ordinal } : { name }),
      };
      const plays = [row.instant("watchedat") ?? null];
      history.watch(account, title, plays, title.type === "show" ? episode : undefined);
      history.track(title, { rating: scaleRating(row.number("rating"), 10) });
    },
};
