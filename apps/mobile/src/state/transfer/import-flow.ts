import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";

import { pickFiles } from "@/platform/pick-files";
import { prepareReading, readExport } from "@/platform/read-export";
import type { SourceFile } from "@tracker/importers/files/archive";
import type { DateOrder } from "@tracker/importers/files/dates";
import type { History } from "@tracker/importers/history";
import { ImportError, refuseOversized } from "@tracker/importers/import-error";
import type { Matcher } from "@tracker/importers/match/matcher";
import type { ImportPlan, ImportSummary } from "@tracker/importers/plan/plan";
import { LibraryError } from "@tracker/library/store/library-error";

import { library, publishLibrary } from "../library/library";
import { saveFailureMessage } from "../library/perform";
import { createPacer, loadEngine, openContext } from "./context";
import { refusalMessage, sourceName } from "./import-wording";
import { rememberImport } from "./last-import";

export type Stage = "reading" | "matching" | "saving";

/** It lives outside the screen, so an import goes on while the viewer looks elsewhere. */
export type ImportStep =
  | { step: "start"; failure?: string }
  | { step: "working"; stage: Stage; share: number }
  | { step: "date-order"; files: SourceFile[]; file: string; example: string }
  | { step: "no-catalog"; history: History }
  | { step: "preview"; plan: ImportPlan }
  | { step: "done"; summary: ImportSummary };

export const importStepAtom = atom<ImportStep>({ step: "start" });

/** Drawing every step of the bar would slow the import that it shows. */
const PROGRESS_EVERY_MS = 150;
const atoms = getDefaultStore();
let running = new AbortController();

function begin(stage: Stage) {
  running.abort();
  const { signal } = (running = new AbortController());
  let shownAt = -Infinity;
  const show = (step: ImportStep) => void (signal.aborted || atoms.set(importStepAtom, step));
  function progress(share: number) {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    show({ step: "working", stage, share });
  }
  progress(0);
  return { signal, show, progress };
}

/** Loads the importer while the viewer picks files. If that fails, the import itself says so. */
export function prepareImport() {
  loadEngine().catch(() => {});
  return prepareReading();
}

export function resetImport() {
  running.abort();
  atoms.set(importStepAtom, { step: "start" });
}

const noCatalog: Matcher = async (queries) => queries.map(() => null);

export async function matchHistory(history: History, { offline = false } = {}) {
  const { signal, show, progress } = begin("matching");
  let isUnanswered = false;
  try {
    const [{ planImport }, context] = await Promise.all([loadEngine(), openContext(signal)]);
    const asked: Matcher = (queries) =>
      context.matcher(queries).catch((error: unknown) => {
        isUnanswered = true;
        throw error;
      });
    const matcher = offline ? noCatalog : asked;
    show({
      step: "preview",
      plan: await planImport(history, { ...context, matcher, onProgress: progress }),
    });
  } catch (error) {
    const failure =
      error instanceof LibraryError
        ? saveFailureMessage(error)
        : t`That couldn't be imported. Nothing was changed.`;
    show(isUnanswered ? { step: "no-catalog", history } : { step: "start", failure });
  }
}

export async function readFiles(load: () => Promise<SourceFile[]>, dateOrder?: DateOrder) {
  const { signal, show, progress } = begin("reading");
  let files: SourceFile[] = [];
  try {
    files = await load();
    const onProgress = (done: number, total: number) => progress(done / total);
    const history = await readExport(files, {
      signal,
      dateOrder,
      onProgress,
      pause: createPacer(signal),
    });
    if (!signal.aborted) await matchHistory(history);
  } catch (error) {
    if (error instanceof ImportError && error.problem === "date-order") {
      show({ step: "date-order", files, file: error.file, example: error.detail ?? "" });
    } else show({ step: "start", failure: refusalMessage(error) });
  }
}

export async function chooseFiles() {
  const picked = await pickFiles();
  if (picked.length === 0) return;
  await readFiles(() => {
    let total = 0;
    for (const { name, size } of picked) refuseOversized(name, (total += size));
    return Promise.all(picked.map(async ({ name, read }) => ({ name, bytes: await read() })));
  });
}

export async function carryOut({ edits, titles, summary }: ImportPlan) {
  const { signal, progress } = begin("saving");
  try {
    const undo = await library.apply(edits, { titles, signal, onProgress: progress });
    if (!undo) return;
    publishLibrary();
    void rememberImport(sourceName(summary.formats), undo);
    // A cancel that came after the commit was too late, so the summary shows regardless.
    atoms.set(importStepAtom, { step: "done", summary });
  } catch (error) {
    atoms.set(importStepAtom, { step: "start", failure: saveFailureMessage(error) });
  }
}
