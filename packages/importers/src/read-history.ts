import type { SourceFile } from "./files/archive";
import type { DateOrder } from "./files/dates";
import { baseName, selectFiles } from "./files/select";
import { findHeader, readRows } from "./files/table";
import { decodeText } from "./files/text";
import type { Reading } from "./formats/format";
import { JSON_FORMATS, tableFormatOf } from "./formats/formats";
import type { FormatName, History } from "./history";
import { HistoryBuilder } from "./history-builder";
import { ImportError } from "./import-error";
import { forEachPaced, type Pause } from "./pause";

export interface ReadOptions {
  pause?: Pause;
  /** The answer to a `date-order` problem. */
  dateOrder?: DateOrder;
  onProgress?: (done: number, total: number) => void;
}

type Outcome = FormatName | "empty" | "unknown";

function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError("damaged", file, error instanceof Error ? error.message : undefined);
  }
}

async function readJson(text: string, reading: Reading): Promise<Outcome> {
  const json = parseJson(reading.file, text);
  if (Array.isArray(json) && json.length === 0) return "empty";
  if (baseName(reading.file) === "_errors.json") {
    reading.history.omissions.push({ kind: "incomplete-export" });
    return "Trakt";
  }
  const format = JSON_FORMATS.find((each) => each.recognises(json));
  await format?.read(json, reading);
  return format?.name ?? "unknown";
}

async function readTable(raw: string, reading: Reading, dateOrder?: DateOrder): Promise<Outcome> {
  // The parser takes one kind of line end for a whole file, and edited files mix them.
  const text = raw.replace(/\r\n?/g, "\n");
  const found = findHeader(text, tableFormatOf);
  if (!found) return "unknown";
  const { format, header } = found;
  const { file, pause, history } = reading;
  const { dateColumns } = format;
  const { omissions } = history;
  const rows = await readRows({ file, text, header, dateColumns, dateOrder, omissions, pause });
  await forEachPaced(rows, pause, format.open(reading, header));
  return format.name;
}

async function readFile(bytes: Uint8Array, reading: Reading, dateOrder?: DateOrder) {
  const text = decodeText(bytes)?.trimStart();
  await reading.pause();
  if (text === undefined) return "unknown";
  if (text === "") return "empty";
  return /^[[{]/.test(text) ? readJson(text, reading) : readTable(text, reading, dateOrder);
}

/** Reads a zip or loose files of any known tracker. Throws an `ImportError` that names the cause. */
export async function readHistory(
  picked: SourceFile[],
  options: ReadOptions = {},
): Promise<History> {
  const { pause = () => {}, dateOrder, onProgress } = options;
  const history = new HistoryBuilder();
  const shared = new Map<string, unknown>();
  const lastSteps: (() => void)[] = [];
  const afterwards = (step: () => void) => void lastSteps.push(step);
  const formats = new Set<FormatName>();

  const files = selectFiles(picked);
  let unknown = files.length === 0;
  for (const [index, { name: file, read }] of files.entries()) {
    const reading = { file, account: `file ${index}`, history, pause, shared, afterwards };
    const outcome = await readFile(read(), reading, dateOrder);
    if (outcome === "unknown") {
      unknown = true;
      history.omissions.push({ kind: "file", file });
    } else if (outcome !== "empty") formats.add(outcome);
    onProgress?.(index + 1, files.length);
  }
  await forEachPaced(lastSteps, pause, (step) => step());

  const read = await history.finish(pause);
  if ([read.titles, read.captions, read.lists, read.records].every(({ length }) => length === 0)) {
    const names = picked.map(({ name }) => name).join(", ");
    throw new ImportError(unknown && formats.size === 0 ? "unknown-format" : "empty", names);
  }
  return { formats: [...formats], ...read };
}
