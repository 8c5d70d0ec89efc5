import type { SourceFile } from "@tracker/importers/files/archive";
import type { History } from "@tracker/importers/history";
import { ImportError } from "@tracker/importers/import-error";

import type { ExportReading } from "./read-export";
import type { WorkerMessage } from "./read-export-worker";

const startWorker = () => new Worker(new URL("./read-export-worker", window.location.href));
let standby: Worker | undefined;

export function prepareReading() {
  standby ??= startWorker();
  // One that failed to load is replaced at its turn, so that the failure is seen.
  standby.addEventListener("error", () => (standby = undefined));
  return () => {
    standby?.terminate();
    standby = undefined;
  };
}

/** Reads in a worker, where decoding and parsing one large file hold up nothing. */
export function readExport(files: SourceFile[], { signal, dateOrder, onProgress }: ExportReading) {
  const worker = standby ?? startWorker();
  standby = undefined;
  const parts: Omit<History, "formats" | "lists"> = {
    titles: [],
    captions: [],
    records: [],
    omissions: [],
  };

  return new Promise<History>((resolve, reject) => {
    signal.addEventListener("abort", reject);
    worker.addEventListener("error", reject);
    worker.addEventListener("message", ({ data }: MessageEvent<WorkerMessage>) => {
      if (data.kind === "progress") onProgress?.(data.done, data.total);
      else if (data.kind === "part") (parts[data.key] as unknown[]).push(...data.items);
      else if (data.kind === "refused")
        reject(new ImportError(data.problem, data.file, data.detail));
      else {
        const lists = data.lists.map((list) => ({
          ...list,
          items: list.items.flatMap((at) => parts.titles[at] ?? []),
        }));
        resolve({ ...parts, formats: data.formats, lists });
      }
    });
    // oxlint-disable-next-line unicorn/require-post-message-target-origin -- a worker has no origin to name
    worker.postMessage({ files, dateOrder });
  }).finally(() => worker.terminate());
}
