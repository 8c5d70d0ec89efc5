import { t } from "@lingui/core/macro";
import { getDefaultStore } from "jotai";
import { z } from "zod";

import { exclusively } from "@/platform/exclusive";
import { openStorage } from "@/platform/storage";
import type { Reversal } from "@tracker/importers/undo";
import type { Edit } from "@tracker/library/edit";
import { batches, countEntries } from "@tracker/library/store/batches";
import { emptyStorage, type KeyValueStorage } from "@tracker/library/store/storage";

import { library } from "../library/library";
import { editLibrary } from "../library/perform";
import { preferenceAtom } from "../preferences";
import { showToast } from "../toast";
import { createPacer, loadEngine } from "./context";

const atoms = getDefaultStore();
let opened: KeyValueStorage | undefined;
const undoStorage = () => (opened ??= openStorage("import-undo"));
const partKey = (index: number) => `v1:${index}`;

/** The import that can still be undone, and in how many parts its undo is stored. */
export const lastImportAtom = preferenceAtom(
  "last-import",
  z.object({ source: z.string(), at: z.number(), parts: z.int() }).nullable(),
  null,
  { inAllWindows: true },
);

/** The undo of an import on a device too full to store it. */
let unstored: Reversal[] | undefined;

const inTurn = <Result>(work: () => Promise<Result>) => exclusively("last-import", work);

async function forget() {
  unstored = undefined;
  atoms.set(lastImportAtom, null);
  await emptyStorage(undoStorage());
}

async function store(about: { source: string; at: number }, reversals: Reversal[]) {
  const pause = createPacer();
  const parts = batches(reversals, countEntries);
  try {
    await forget();
    for (const [index, part] of parts.entries()) {
      await undoStorage().update([], () => [[partKey(index), JSON.stringify(part)]]);
      await pause();
    }
    atoms.set(lastImportAtom, { ...about, parts: parts.length });
  } catch {
    unstored = reversals;
  }
}

async function read(): Promise<Reversal[]> {
  const last = atoms.get(lastImportAtom);
  if (!last) return unstored ?? [];
  const reversals: Reversal[] = [];
  for (let index = 0; index < last.parts; index++) {
    const [text = "[]"] = await undoStorage().read([partKey(index)]);
    reversals.push(...(JSON.parse(text) as Reversal[]));
  }
  return reversals;
}

export const rememberImport = (source: string, undo: Edit[]) =>
  inTurn(async () => {
    const { reversalsOf } = await loadEngine();
    await store({ source, at: Date.now() }, await reversalsOf(undo, library, createPacer()));
  });

/** Merges move imported watches to other titles, so undoing the import has to undo them first. */
export const rememberMerges = (undo: Edit[]) =>
  inTurn(async () => {
    const last = atoms.get(lastImportAtom);
    if (!last || undo.length === 0) return;
    const [{ concerning, reversalsOf }, imported] = await Promise.all([loadEngine(), read()]);
    const merges = await reversalsOf(concerning(imported, undo, library), library, createPacer());
    if (merges.length > 0) await store(last, [...merges, ...imported]);
  });

export const forgetLastImport = () => inTurn(forget);

export const undoLastImport = () =>
  inTurn(async () => {
    const [{ undoEdits }, reversals] = await Promise.all([loadEngine(), read(), library.open()]);
    if (reversals.length === 0) {
      showToast({ message: t`That import can no longer be undone.` });
      return true;
    }
    if (!(await editLibrary(await undoEdits(reversals, library, createPacer())))) return false;
    await forget();
    showToast({ message: t`The import was undone` });
    return true;
  });
