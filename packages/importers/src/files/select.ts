import { ImportError, refuseOversized } from "../import-error";
import { type ArchiveEntry, isArchive, listArchive, type SourceFile } from "./archive";

/** The files of each tracker's archive that hold viewing history. */
const HISTORY_FILES = [
  /^(watched-(history|movies|shows)|ratings-\w+|lists-.+|notes-(movies|shows)|hidden-(progress-watched|dropped))(-\d+)?\.json$/,
  /^(diary|watched|watchlist|ratings|reviews|likes\/films|lists\/[^/]+)\.csv$/,
  /^(tracking-prod-records(-v2)?|followed_tv_show|ratings-live-votes|lists-prod-lists)\.csv$/,
  /^(shows|movies|favorites|lists|_errors)\.json$/,
  /^(tvtime-|simkl|seriesguide-|sofa-export|netflixviewinghistory|tracker-)[^/]*\.(csv|json)$/,
];
const PERSONAL =
  /^(profile|comments?|user|network|account|auth|device|ip|e-?mail)([-_][^/]*)?\.\w+$|^likes-/;
const DISCARDED = /(^|\/)(deleted\/|orphaned\/|likes\/(reviews|lists)|__macosx\/|\._)/;
/** An archive of this few tables is one that the viewer made, under any names they like. */
const HANDFUL = 3;

export const baseName = (path: string) => path.slice(path.search(/[^/\\]*$/));

function isHistoryFile(path: string): boolean {
  const inFolder = path.split("/").slice(-2).join("/");
  return HISTORY_FILES.some((pattern) => pattern.test(baseName(path)) || pattern.test(inFolder));
}

function selectFromArchive(archive: string, entries: ArchiveEntry[]): ArchiveEntry[] {
  if (entries.some(({ name }) => name === "xl/workbook.xml" || name === "content.xml")) {
    throw new ImportError("workbook", archive);
  }
  const data = entries.filter(
    ({ name }) => /\.(csv|tsv|json)$/i.test(name) && !DISCARDED.test(name.toLowerCase()),
  );
  const known = data.filter(({ name }) => isHistoryFile(name.toLowerCase()));
  if (known.length > 0) return known;
  if (data.length > HANDFUL) return [];
  return data.filter(({ name }) => !PERSONAL.test(baseName(name).toLowerCase()));
}

/** The files worth reading among those picked. Sizes are checked before anything is unpacked. */
export function selectFiles(picked: SourceFile[]): ArchiveEntry[] {
  let total = 0;
  return picked.flatMap((file) => {
    const archived = isArchive(file.bytes);
    const entries = archived
      ? listArchive(file)
      : [{ name: file.name, size: file.bytes.length, read: () => file.bytes }];
    for (const { size } of entries) total += size;
    refuseOversized(file.name, total);
    return archived ? selectFromArchive(file.name, entries) : entries;
  });
}
