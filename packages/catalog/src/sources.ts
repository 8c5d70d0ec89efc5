/** From the least trusted to the most: where two sources disagree, the later kind wins. */
const KINDS = ["starter", "imdb", "tvmaze", "file", "overlay"] as const;
export type SourceKind = (typeof KINDS)[number];

/** Each file in our own format is a source, with its own ids and its own unit of popularity. */
export const fileSource = (fileName: string) => `file:${fileName}`;

export const kindOf = (source: string) =>
  (source.startsWith("file:") ? "file" : source) as SourceKind;

export const trustOf = (source: string) => KINDS.indexOf(kindOf(source));

const ATTRIBUTIONS: Partial<Record<SourceKind, string>> = {
  imdb: "Information courtesy of IMDb (https://www.imdb.com). Used with permission.",
  tvmaze: "Data from TVmaze (https://www.tvmaze.com), CC BY-SA.",
};

/** The credit lines that these sources' terms ask for. A file states its own. */
export const attributionsOf = (
  sources: readonly { source: string; attribution?: string | null }[],
) => [
  ...new Set(
    sources.flatMap(({ source, attribution }) => attribution ?? ATTRIBUTIONS[kindOf(source)] ?? []),
  ),
];

/** IMDb's lists come from separate files, any of which may be missing or cut short, so they never take away. */
export const givesWholeLists = (source: string) => source !== "imdb";
