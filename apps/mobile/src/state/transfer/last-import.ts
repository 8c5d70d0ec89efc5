import { t } from "@lingui/core/macro";
import { getDefaultStore } from "jotai";
import { z } from "zod";

import { pause } from "@/platform/pause";
import { openStorage } from "@/platform/storage";
import type { Edit } from "@tracker/library/edit";
import { batches, countEntries } from "@tracker/library/store/batches";
import type { KeyValueStorage } from "@tracker/library/store/storage";

import { editLibrary } from "../library/perform";
import { preferenceAtom } from "../preferences";
import { showToast } from "../toast";

const atoms = getDefaultStore();
let opened: KeyValueStorage | undefined;
const undoStorage = () => (opened ??= openStorage("import-undo"));
const partKey = (index: number) => `v1:${index}`;

/** The import that can still be undone, and in how many parts its undo is stored. */
export const lastImportAtom = preferenceAtom(
  "last-import",
  z.object({ source: z.string(), at: z.number(), parts: z.int() }).nullable(),
  null,
);

/** Also kept in memory, so that a device too full to store it can still undo. */
let latestUndo: Edit[] | undefined;

/** Replaces the stored undo. It gives up as soon as a later import or an undo supersedes it. */
async function store(source: string, undo: Edit[] | undefined) {
  latestUndo = undo;
  atoms.set(lastImportAtom, null);
  const storage = undoStorage();
  const keys = await storage.keys("");
  await storage.update([], () => keys.map((key) => [key, null]));
  if (!undo) return;

  const parts = batches(undo, countEntries);
  for (const [index, part] of parts.entries()) {
    await storage.update([], () => [[partKey(index), JSON.stringify(part)]]);
    await pause();
    if (latestUndo !== undo) return;
  }
  atoms.set(lastImportAtom, { source, at: Date.now(), parts: parts.length });
}

export const rememberImport = (source: string, undo: Edit[]) =>
  void store(source, undo).catch(() => {});

export const forgetLastImport = () => store("", undefined);

async function storedUndo(): Promise<Edit[]> {
  const storage = undoStorage();
  const edits: Edit[] = [];
  for (let index = 0; index < (atoms.get(lastImportAtom)?.parts ?? 0); index++) {
    const [text = "[]"] = await storage.read([partKey(index)]);
    edits.push(...(JSON.parse(text) as Edit[]));
    await pause();
  }
  return edits;
}

export async function undoLastImport(): Promise<boolean> {
  if (!(await editLibrary(latestUndo ?? (await storedUndo())))) return false;
  await forgetLastImport();
  showToast({ message: t`The import was undone` });
  return true;
}
