import { readName } from "../files/values";
import type { TableFormat } from "./format";

export const netflixFormat: TableFormat = {
  name: "Netflix",
  columns: ["title", "date"],
  foreignColumns: ["year", "season", "episode", "type"],
  dateColumns: ["date"],
  open:
    ({ history, account }) =>
    (row) => {
      const text = readName(row.text("title"));
      if (!text) return;
      // Netflix dates every row, so one without is a note that someone typed under the table.
      if (!row.text("date")) return row.skip();
      history.caption(account, { text, plays: [row.day("date") ?? null] });
    },
};
