import type { SourceFile } from "@tracker/importers/files/archive";
import type { History } from "@tracker/importers/history";
import type { ReadOptions } from "@tracker/importers/read-history";

export interface ExportReading extends ReadOptions {
  signal: AbortSignal;
}

/** Gets ready while the viewer picks files, and returns how to stand down. A phone has its code at hand. */
export const prepareReading = () => () => {};

/** Reads another tracker's files, in slices between which the screen draws. */
export async function readExport(files: SourceFile[], options: ExportReading): Promise<History> {
  // Expo's TextDecoder knows only UTF-8.
  const { TextDecoder } = await import("@exodus/bytes/encoding.js");
  Object.assign(globalThis, { TextDecoder });
  const { readHistory } = await import("@tracker/importers/read-history");
  return readHistory(files, options);
}
