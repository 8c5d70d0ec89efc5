import type { Entry } from "../../records";
import type { InputFile, OnRead } from "../input-file";
import { NOT_UTF8 } from "../lines";
import { readSheet, readTabSeparated, type TableLayout } from "../table";

/** The columns that we read from each of IMDb's files, by which each is recognised. */
const COLUMNS = {
  basics: [
    "tconst",
    "titletype",
    "primarytitle",
    "originaltitle",
    "isadult",
    "startyear",
    "endyear",
    "runtimeminutes",
    "genres",
  ],
  ratings: ["tconst", "averagerating", "numvotes"],
  episodes: ["tconst", "parenttconst", "seasonnumber", "episodenumber"],
  principals: ["tconst", "nconst", "ordering", "category", "job", "characters"],
  crew: ["tconst", "directors", "writers"],
  akas: ["titleid", "title", "ordering", "types"],
  names: ["nconst", "primaryname"],
} as const;

export type ImdbKind = keyof typeof COLUMNS;

/** A row's cells in the order above. A missing value is empty. */
export type ImdbRow<Kind extends ImdbKind> = Cells<(typeof COLUMNS)[Kind]>;
type Cells<Names> = { -readonly [At in keyof Names]: string };

export interface ImdbTable {
  kind: ImdbKind;
  file: InputFile;
  layout: TableLayout;
}

const ID = /^(?:tt|nm)\d{1,9}$/;
const MAX_FAULTS = 1000;

export const imdbKindOf = (columns: string[]) =>
  (Object.keys(COLUMNS) as ImdbKind[]).find((kind) =>
    COLUMNS[kind].every((name) => columns.includes(name)),
  );

/** Scans a data set's files, and gathers what was wrong with them or left out. */
export class ImdbTables {
  private readonly faults: Entry[] = [];
  private readonly leftOut = new Map<string, number>();
  private readonly scanned = new Set<ImdbTable>();

  constructor(
    private readonly tables: ImdbTable[],
    private readonly onRead?: OnRead,
  ) {}

  has = (kind: ImdbKind) => this.tables.some((table) => table.kind === kind);

  leaveOut(reason: string) {
    this.leftOut.set(reason, (this.leftOut.get(reason) ?? 0) + 1);
  }

  skipped(): Entry[] {
    return [
      ...this.faults,
      ...[...this.leftOut].map(([reason, count]): Entry => ({ kind: "left-out", reason, count })),
    ];
  }

  /** Visits every row of a kind. `visit` may answer with what is wrong with the row. */
  async scan<Kind extends ImdbKind>(kind: Kind, visit: (row: ImdbRow<Kind>) => string | void) {
    for (const table of this.tables.filter((each) => each.kind === kind)) {
      await this.scanFile(table, visit as (row: string[]) => string | void).catch(
        (error: Error) => {
          throw new Error(`${table.file.label}: ${error.message}`, { cause: error });
        },
      );
      this.scanned.add(table);
    }
  }

  private async scanFile(table: ImdbTable, visit: (row: string[]) => string | void) {
    const { kind, file, layout } = table;
    const isFirstScan = !this.scanned.has(table);
    const onRead = isFirstScan ? this.onRead : undefined;
    const places = COLUMNS[kind].map((name) => layout.columns.indexOf(name));
    const fewest = Math.max(...places) + 1;
    const faultOf = (cells: string[] | null) => {
      if (!cells) return NOT_UTF8;
      const row = places.map((at) => (cells[at] === "\\N" ? "" : (cells[at]?.trim() ?? "")));
      if (!ID.test(row[0] ?? "")) return cells.join("").trim() && "no IMDb id";
      return cells.length < fewest ? "too few columns" : visit(row);
    };

    let line = 0;
    const batches =
      layout.delimiter === "\t" && !layout.isQuoted
        ? readTabSeparated(file, onRead)
        : [await readSheet(file, layout, onRead)];
    for await (const rows of batches) {
      for (const cells of rows) {
        const reason = ++line > layout.headerLine && faultOf(cells);
        if (!reason || !isFirstScan) continue;
        if (this.faults.length >= MAX_FAULTS) this.leaveOut(reason);
        else this.faults.push({ kind: "fault", place: `${file.label}, line ${line}`, reason });
      }
    }
  }
}
