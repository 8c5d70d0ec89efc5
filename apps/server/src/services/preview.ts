import { basename } from "node:path";

import type { Db } from "@tracker/db/open";
import type { DateOrder } from "@tracker/importers/files/dates";
import type { Omission } from "@tracker/importers/history";
import { ImportError, refuseOversized } from "@tracker/importers/import-error";
import { planImport } from "@tracker/importers/plan/plan-import";
import { readHistory } from "@tracker/importers/read-history";
import { momentAt } from "@tracker/library/aired";
import { createLibrary } from "@tracker/library/store/library";
import { memoryStorage } from "@tracker/library/store/storage";

import { matchTitles } from "./matching";

async function readFile(path: string) {
  const file = Bun.file(path);
  if (!(await file.exists())) throw new Error(`${path} is not a file.`);
  refuseOversized(basename(path), file.size);
  return { name: basename(path), bytes: await file.bytes() };
}

function describe(omission: Omission): string[] {
  if (omission.kind === "file")
    return [`${omission.file} is not an export that we know; left out.`];
  if (!("row" in omission)) return [];
  const outcome = omission.kind === "row" ? "left out" : "could not read";
  return [`${omission.file}, row ${omission.row}: ${outcome} "${omission.value}".`];
}

function explainDateOrder(error: unknown): never {
  if (!(error instanceof ImportError && error.problem === "date-order")) throw error;
  throw new Error(`${error.message}. Pass --dates day-first or --dates month-first.`);
}

/** Runs the app's import against this catalog, into a library that lasts only for the call. */
export async function previewImport(
  catalog: Db,
  paths: string[],
  now: number,
  dateOrder?: DateOrder,
) {
  const files = await Promise.all(paths.map(readFile));
  const history = await readHistory(files, { dateOrder }).catch(explainDateOrder);
  const moment = momentAt(now);
  const newId = () => crypto.randomUUID();
  const library = createLibrary({ storage: memoryStorage(), moment: () => moment, newId });
  await library.open();

  const { edits, titles, summary } = await planImport(history, {
    library,
    moment,
    newId,
    matcher: (queries) => matchTitles(catalog, queries),
    pause: () => {},
  });
  await library.apply(edits, { titles });

  const result = {
    titles: library.titles().map(({ id, status, watches, rating = null }) => {
      return { id, status, events: watches.length, rating };
    }),
    queue: library.queue().map(({ id, next }) => {
      return { titleId: id, season: next?.season ?? null, number: next?.number ?? null };
    }),
    unmatched: summary.unmatched,
  };
  const omissions = summary.omissions.flatMap(describe);
  const ratings = summary.omissions.filter(({ kind }) => kind === "episode-rating").length;
  if (ratings > 0) omissions.push(`Ratings of episodes and seasons left out: ${ratings}.`);
  return { result, omissions };
}
