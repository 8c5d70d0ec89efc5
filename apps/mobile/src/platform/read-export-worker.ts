import type { SourceFile } from "@tracker/importers/files/archive";
import type { DateOrder } from "@tracker/importers/files/dates";
import { decodeText } from "@tracker/importers/files/text";
import type { FormatName, HistoryList } from "@tracker/importers/history";
import { ImportError } from "@tracker/importers/import-error";
import { readHistory } from "@tracker/importers/read-history";

const PARTS = ["titles", "captions", "records", "omissions"] as const;
/** The page unpacks each message in one task, so none may be large. */
const PART_LENGTH = 100;

export type WorkerMessage =
  | { kind: "progress"; done: number; total: number }
  | { kind: "part"; key: (typeof PARTS)[number]; items: unknown[] }
  | ({ kind: "refused" } & Pick<ImportError, "problem" | "file" | "detail">)
  | {
      kind: "done";
      formats: FormatName[];
      lists: (Omit<HistoryList, "items"> & { items: number[] })[];
    };

const send: (message: WorkerMessage) => void = postMessage;

async function read({ files, dateOrder }: { files: SourceFile[]; dateOrder?: DateOrder }) {
  const onProgress = (done: number, total: number) => send({ kind: "progress", done, total });
  const history = await readHistory(files, { dateOrder, onProgress });
  for (const key of PARTS) {
    for (let start = 0; start < history[key].length; start += PART_LENGTH) {
      send({ kind: "part", key, items: history[key].slice(start, start + PART_LENGTH) });
    }
  }
  const places = new Map(history.titles.map((title, index) => [title, index]));
  const lists = history.lists.map((list) => ({
    ...list,
    items: list.items.flatMap((item) => places.get(item) ?? []),
  }));
  send({ kind: "done", formats: history.formats, lists });
}

// The detector unpacks its models on first use, which can happen before any file is picked.
decodeText(new TextEncoder().encode("Title,Date\nAmélie,2001-04-25"));

addEventListener("message", ({ data }) => {
  read(data).catch((error: unknown) => {
    if (!(error instanceof ImportError)) return reportError(error);
    send({ kind: "refused", problem: error.problem, file: error.file, detail: error.detail });
  });
});
