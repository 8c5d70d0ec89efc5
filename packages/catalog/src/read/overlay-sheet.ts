import type { Entry } from "../records";
import { overlayEntry } from "./catalog-line";
import type { InputFile, OnRead } from "./input-file";
import { readSheet, type TableLayout } from "./table";

const BATCH = 2000;

const ID_COLUMNS = {
  id: ["id", "titleid"],
  imdb: ["imdb", "imdbid", "tconst"],
  tmdb: ["tmdb", "tmdbid"],
  tvdb: ["tvdb", "tvdbid"],
  tvmaze: ["tvmaze", "tvmazeid"],
};
const FACT_COLUMNS = {
  providers: ["providers", "provider"],
  trailerUrl: ["trailerurl", "trailer"],
};
const COLUMNS = { ...ID_COLUMNS, ...FACT_COLUMNS, type: ["type"], region: ["region", "country"] };

export const isOverlayHeader = (columns: string[]) =>
  [ID_COLUMNS, FACT_COLUMNS].every((group) =>
    Object.values(group)
      .flat()
      .some((name) => columns.includes(name)),
  );

function rowEntry(row: string[], columns: string[], place: string): Entry {
  const cells = Object.entries(COLUMNS).map(([field, names]) => {
    const cell = row[columns.findIndex((column) => names.includes(column))];
    return [field, cell?.trim() || undefined] as const;
  });
  const { region, providers, ...line } = Object.fromEntries(cells);
  if (providers && !region) return { kind: "fault", place, reason: "providers need a region" };
  if (row.slice(columns.length).some((cell) => cell.trim())) {
    return {
      kind: "fault",
      place,
      reason: "more cells than the header has; put | between providers",
    };
  }
  const names = providers?.split(/[|;,]/).flatMap((name) => name.trim() || []) ?? [];
  // A region with no provider says that the title has left them all there.
  const listsProviders = region && FACT_COLUMNS.providers.some((name) => columns.includes(name));
  return overlayEntry(
    { ...line, providers: listsProviders ? { [region]: names } : undefined },
    place,
  );
}

export async function* readOverlaySheet(
  file: InputFile,
  layout: TableLayout,
  onRead?: OnRead,
): AsyncGenerator<Entry[]> {
  const entries = (await readSheet(file, layout, onRead)).flatMap((row, at) =>
    at < layout.headerLine || row.every((cell) => !cell.trim())
      ? []
      : rowEntry(row, layout.columns, `line ${at + 1}`),
  );
  while (entries.length) yield entries.splice(0, BATCH);
}
