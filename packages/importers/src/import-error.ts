export const MAX_UNPACKED_MB = 200;

export type ImportProblem =
  | "empty"
  | "unknown-format"
  | "damaged"
  | "password"
  | "too-large"
  | "workbook"
  | "date-order"
  | "renamed"
  | "newer-version";

const SENTENCES: Record<ImportProblem, string> = {
  empty: "has no titles in it",
  "unknown-format": "is not an export that we know",
  damaged: "is damaged or cut short",
  password: "is protected by a password; unzip it and import the files inside",
  "too-large": `is over ${MAX_UNPACKED_MB} MB unpacked`,
  workbook: "is a spreadsheet workbook; save it as CSV",
  "date-order": "has dates whose day and month cannot be told apart",
  renamed: "could be Letterboxd's watched.csv, watchlist.csv or films.csv; give it its name back",
  "newer-version": "was written by a newer version",
};

/** Why files were refused. The app words `problem` itself; `message` is for the command line. */
export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    readonly file: string,
    readonly detail?: string,
  ) {
    super(`${file} ${SENTENCES[problem]}${detail ? ` (${detail})` : ""}`);
  }
}

export function refuseOversized(file: string, bytes: number): void {
  if (bytes > MAX_UNPACKED_MB * 1024 * 1024) throw new ImportError("too-large", file);
}
