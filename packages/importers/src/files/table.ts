import Papa from "papaparse";

import type { Omission } from "../history";
import { ImportError } from "../import-error";
import type { Pause } from "../pause";
import { type DateOrder, inferDateOrder, ownDateOrder, readDate } from "./dates";
import { columnKey, readFlag, readNumber } from "./values";

const DELIMITERS = [",", ";", "\t", "|"];
/** How far below titles and blank lines a header may sit. */
const HEADER_DEPTH = 30;
const CHUNK_LENGTH = 100_000;
const MISSING = /^(?:null|n\/a|#n\/a|na|nan|none|-|–|—|\\n)$/i;

export interface Header {
  delimiter: string;
  line: number;
  columns: string[];
  /** The rows above it. */
  preamble: string[][];
}

/** The first row, under any common separator, that `recognise` takes for a header. */
export function findHeader<T>(text: string, recognise: (columns: string[]) => T | undefined) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      preview: HEADER_DEPTH,
    });
    for (const [line, cells] of data.entries()) {
      const columns = cells.map(columnKey);
      const format = recognise(columns);
      const header: Header = { delimiter, line, columns, preamble: data.slice(0, line) };
      if (format) return { format, header };
    }
  }
  return undefined;
}

function parseRecords(file: string, text: string, delimiter: string, pause: Pause) {
  return new Promise<string[][]>((resolve, reject) => {
    const records: string[][] = [];
    Papa.parse<string[]>(text, {
      delimiter,
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        for (const record of data) records.push(record);
        parser.pause();
        if (errors.some(({ code }) => code === "MissingQuotes")) {
          reject(new ImportError("damaged", file, `row ${records.length}: unclosed quote`));
          return;
        }
        Promise.resolve()
          .then(pause)
          .then(() => parser.resume(), reject);
      },
      complete: () => resolve(records),
    });
  });
}

interface Sheet {
  file: string;
  positions: Map<string, number>;
  order?: DateOrder;
  omissions: Omission[];
}

/** Reads cells by column key. A value that cannot be read is reported, and the row still counts. */
export class Row {
  constructor(
    private readonly sheet: Sheet,
    private readonly line: number,
    private readonly cells: string[],
  ) {}

  /** The first of these columns that is filled. */
  text(...columns: string[]): string | undefined {
    for (const column of columns) {
      const cell = this.cells[this.sheet.positions.get(column) ?? -1]?.trim();
      if (cell) return cell;
    }
    return undefined;
  }

  /** A code such as `up_to_date`, however it is cased or spaced. */
  word(column: string): string {
    return columnKey(this.text(column) ?? "");
  }

  flag(column: string): boolean {
    return readFlag(this.text(column));
  }

  number(...columns: string[]): number | undefined {
    return this.value(columns, readNumber);
  }

  instant(...columns: string[]): number | undefined {
    return this.date(columns, false);
  }

  day(...columns: string[]): number | undefined {
    return this.date(columns, true);
  }

  /** Reports a row that cannot be used. */
  skip(): void {
    this.report("row", this.cells.join(",").slice(0, 80));
  }

  private date(columns: string[], dayOnly: boolean) {
    const read = (text: string) => readDate(text, ownDateOrder(text) ?? this.sheet.order, dayOnly);
    return this.value(columns, read) ?? undefined;
  }

  private value<T>(columns: string[], read: (text: string) => T | undefined) {
    const text = this.text(...columns);
    if (!text || MISSING.test(text)) return undefined;
    const value = read(text);
    if (value === undefined) this.report("value", text.slice(0, 80));
    return value;
  }

  private report(kind: "row" | "value", value: string) {
    this.sheet.omissions.push({ kind, file: this.sheet.file, row: this.line, value });
  }
}

export interface TableRequest {
  file: string;
  text: string;
  header: Header;
  /** Columns that hold dates: together they show whether the day or the month comes first. */
  dateColumns: string[];
  /** The viewer's answer, used only where the file leaves doubt. */
  dateOrder?: DateOrder;
  omissions: Omission[];
  pause: Pause;
}

export async function readRows(request: TableRequest): Promise<Row[]> {
  const { file, header, omissions } = request;
  const records = await parseRecords(file, request.text, header.delimiter, request.pause);
  const positions = new Map(header.columns.map((column, index) => [column, index]));
  const sheet: Sheet = { file, positions, omissions };

  const isHeader = (cells: string[]) =>
    cells.every((cell, index) => columnKey(cell) === header.columns[index]);
  const rows: Row[] = [];
  records.forEach((cells, index) => {
    if (index <= header.line || cells.every((cell) => !cell.trim()) || isHeader(cells)) return;
    rows.push(new Row(sheet, index + 1, cells));
  });

  const dates = request.dateColumns.flatMap((column) => rows.map((row) => row.text(column) ?? ""));
  const { order = request.dateOrder, doubtful } = inferDateOrder(dates);
  if (!order && doubtful) throw new ImportError("date-order", file, doubtful);
  sheet.order = order;
  return rows;
}
