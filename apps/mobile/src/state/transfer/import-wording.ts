import { plural, t } from "@lingui/core/macro";

import type { FormatName, Omission } from "@tracker/importers/history";
import { ImportError, MAX_UNPACKED_MB } from "@tracker/importers/import-error";
import type { ImportSummary } from "@tracker/importers/plan/plan";

const MAX_ROWS_NAMED = 5;

export const sourceName = (formats: FormatName[]) =>
  formats.map((format) => (format === "Tracker" ? t`your export` : format)).join(", ");

export function additions({ newTitles, newWatches }: ImportSummary) {
  const titles = plural(newTitles, { one: "# title", other: "# titles" });
  const watches = plural(newWatches, { one: "# watch", other: "# watches" });
  if (newTitles > 0) return newWatches > 0 ? t`${titles} and ${watches}` : titles;
  return newWatches > 0 ? watches : t`lists and other details`;
}

export function matchOutcome({ matched, unmatched }: ImportSummary) {
  const found = plural(matched, {
    0: "",
    one: "# title is in the catalog.",
    other: "# titles are in the catalog.",
  });
  const missing = plural(unmatched.length, {
    0: "",
    one: "The catalog lacks # title, which is kept all the same.",
    other: "The catalog lacks # titles, which are kept all the same.",
  });
  return `${found} ${missing}`.trim() || undefined;
}

export function refusalMessage(error: unknown): string {
  if (!(error instanceof ImportError)) return t`That file couldn't be read. Nothing was changed.`;
  const { file } = error;
  switch (error.problem) {
    case "empty":
      return t`${file} has no titles in it.`;
    case "damaged":
      return t`${file} is damaged or cut short. Download it again.`;
    case "password":
      return t`${file} is protected by a password. Unzip it with that password, then choose the files inside.`;
    case "too-large":
      return t`${file} is over ${MAX_UNPACKED_MB} MB unpacked, which is more than can be imported at once.`;
    case "workbook":
      return t`${file} is a spreadsheet workbook. Save it as CSV, then choose that.`;
    case "renamed":
      return t`${file} could be Letterboxd's watched.csv, watchlist.csv or films.csv. Give it its name back, or choose the whole zip.`;
    case "newer-version":
      return t`${file} was written by a newer version. Update the app to import it.`;
    default:
      return t`${file} isn't an export from any of the trackers below, or its columns were changed.`;
  }
}

function describe(omission: Omission, count: number): string {
  switch (omission.kind) {
    case "episode-rating":
      return plural(count, {
        one: "# rating of an episode or season stays behind: only titles are rated here.",
        other: "# ratings of episodes or seasons stay behind: only titles are rated here.",
      });
    case "not-a-title":
      return plural(count, {
        one: "# row is neither a movie nor a show.",
        other: "# rows are neither movies nor shows.",
      });
    case "list-item":
      return plural(count, {
        one: "# list item names no movie or show.",
        other: "# list items name no movie or show.",
      });
    case "long-note":
      return plural(count, {
        one: "# long note is shortened.",
        other: "# long notes are shortened.",
      });
    case "incomplete-export":
      return t`Trakt marked this export as incomplete. A new one may hold more.`;
    case "file": {
      const { file } = omission;
      return t`${file} isn't an export we know, and is left out.`;
    }
    default: {
      const { file, row, value } = omission;
      return omission.kind === "row"
        ? t`Row ${row} of ${file} can't be read, and is left out.`
        : t`“${value}” in row ${row} of ${file} can't be read. The rest of the row is kept.`;
    }
  }
}

/** A sentence for each kind of thing that does not carry over, and for the first few unreadable rows. */
export function omissionNotes(omissions: Omission[]): string[] {
  const located = omissions.filter((omission) => "file" in omission);
  const counts = new Map<Omission["kind"], [Omission, number]>();
  for (const omission of omissions) {
    if (!("file" in omission))
      counts.set(omission.kind, [omission, (counts.get(omission.kind)?.[1] ?? 0) + 1]);
  }
  const more = located.length - MAX_ROWS_NAMED;
  return [
    ...located.slice(0, MAX_ROWS_NAMED).map((omission) => describe(omission, 1)),
    ...(more > 0
      ? [
          plural(more, {
            one: "# more has the same trouble.",
            other: "# more have the same trouble.",
          }),
        ]
      : []),
    ...[...counts.values()].map(([omission, count]) => describe(omission, count)),
  ];
}
