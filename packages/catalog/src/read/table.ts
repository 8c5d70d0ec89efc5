import Papa from "papaparse";

import { foldText } from "@tracker/contract/fold";
import { decodeText } from "@tracker/importers/files/text";

import { bytesOf, headOf, type InputFile, type OnRead } from "./input-file";
import { linesOf } from "./lines";

const DELIMITERS = ["\t", ",", ";", "|"];
const HEAD_BYTES = 32 * 1024;
const MAX_ROWS_ABOVE_HEADER = 30;
const MAX_SHEET_BYTES = 100 * 1024 * 1024;

export interface TableLayout {
  delimiter: string;
  /** Through `columnName`. */
  columns: string[];
  /** The header's line number. */
  headerLine: number;
  /** A spreadsheet has put quotes around its cells. */
  isQuoted: boolean;
}

/** Letter case, spaces and punctuation make no difference to a column's name. */
export const columnName = (name: string) => foldText(name).replaceAll(" ", "");

const parseRows = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), { delimiter, newline: "\n" });

/** Enough of a file's top to tell its format. That takes only ASCII, which UTF-16 spaces out with zeros. */
export async function peek(file: InputFile) {
  const bytes = (await headOf(file, HEAD_BYTES)).subarray(0, HEAD_BYTES);
  const head = bytes
    .toString()
    .replaceAll("\0", "")
    .replace(/[\ufeff\ufffd]/g, "");
  return { head, isUtf16: bytes.subarray(0, 8).includes(0) };
}

/** The first of a text's top lines that `isHeader` accepts, whichever way it is separated. */
export function findHeader(
  text: string,
  isHeader: (columns: string[]) => boolean,
): TableLayout | undefined {
  for (const [at, line] of text.split(/\r\n?|\n/, MAX_ROWS_ABOVE_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = parseRows(line, delimiter).data[0]?.map(columnName) ?? [];
      if (isHeader(columns))
        return { delimiter, columns, headerLine: at + 1, isQuoted: line.includes('"') };
    }
  }
  return undefined;
}

/** Every row of a table that a spreadsheet may have saved, in any encoding. It is read whole. */
export async function readSheet(file: InputFile, { delimiter }: TableLayout, onRead?: OnRead) {
  const bytes = await headOf(file, MAX_SHEET_BYTES + 1);
  if (bytes.length > MAX_SHEET_BYTES) throw new Error("a CSV file may hold at most 100 MB");
  onRead?.(file.size);
  const text = decodeText(bytes);
  if (text === undefined) throw new Error("it is not text");
  const { data, errors } = parseRows(text, delimiter);
  // The rows after an open quote would be read as part of its cell.
  const row = errors.find(({ type }) => type === "Quotes")?.row;
  if (row !== undefined) throw new Error(`a quote on line ${row + 1} does not end with its cell`);
  return data;
}

/** Tab-separated UTF-8 of any size, in which a quote is an ordinary character. */
export async function* readTabSeparated(file: InputFile, onRead?: OnRead) {
  for await (const lines of linesOf(bytesOf(file, onRead))) {
    yield lines.map((line) => line?.split("\t") ?? null);
  }
}
