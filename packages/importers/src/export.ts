import Papa from "papaparse";

import type { RecordKind } from "@tracker/contract/records";
import { type Edit, editOf } from "@tracker/library/edit";
import type { Library } from "@tracker/library/store/library";

import { EXPORT_FORMAT, EXPORT_VERSION } from "./formats/own";
import type { Pause } from "./pause";
import { historyOf } from "./plan/carry";
import { privateTitles } from "./private-titles";

const OTHER_KINDS = ["list", "follow", "dismissal"] as const satisfies RecordKind[];
const COLUMNS =
  "Type,Title,Year,Season,Episode,Episode Name,Watched At,Rewatch,Rating,IMDb,TMDB,TVDB,Episode ID";
/** Makes spreadsheets read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

/** In key order, so that equal libraries give equal files. */
const sorted = (values: object = {}) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value != null)
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

function exported(edit: Edit) {
  // Whether a list is public belongs to an account, and an import must never publish one.
  const fields = sorted({ ...edit.fields, published: undefined });
  return { kind: edit.kind, id: edit.id, fields, entries: sorted(edit.entries) };
}

/** The whole library as one JSON document, in parts. */
export async function exportLibrary(
  library: Library,
  now: number,
  pause: Pause,
): Promise<string[]> {
  const titles = new Set(
    [...library.titles(), ...privateTitles(library)].map(({ record }) => record),
  );
  const records = [
    [...titles].sort(byId),
    ...OTHER_KINDS.map((kind) => [...library.records(kind)].sort(byId)),
  ];
  const head = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(now).toISOString(),
  };
  const parts = [`${JSON.stringify(head).slice(0, -1)},"records":[`];
  for (const record of records.flat()) {
    const row = exported(editOf(record));
    const isDeleted =
      record.kind !== "title" && Object.keys(row.fields).every((name) => name === "title");
    if (!isDeleted) parts.push(`${parts.length > 1 ? "," : ""}\n${JSON.stringify(row)}`);
    await pause();
  }
  return [...parts, "\n]}\n"];
}

/** Every watch as a row of CSV, in parts. Text that a spreadsheet would run as a formula is escaped. */
export async function exportHistory(library: Library, pause: Pause): Promise<string[]> {
  const parts = [`${BYTE_ORDER_MARK}${COLUMNS}\r\n`];
  for (const view of [...library.titles()].sort(byId)) {
    const { type, name, year, ids, plays, episodes } = historyOf(view);
    const rows = [{ plays }, ...episodes].flatMap((item: (typeof episodes)[number]) =>
      item.plays.map((at, index) => [
        type,
        name,
        year,
        item.season,
        item.number,
        item.name ?? (item.ordinal && `#${item.ordinal}`),
        at === null ? "" : new Date(at).toISOString(),
        index > 0 ? "yes" : "no",
        view.rating,
        ids.imdb,
        ids.tmdb,
        ids.tvdb,
        item.ids?.imdb ?? item.ids?.tvdb,
      ]),
    );
    if (rows.length > 0)
      parts.push(`${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`);
    await pause();
  }
  return parts;
}
