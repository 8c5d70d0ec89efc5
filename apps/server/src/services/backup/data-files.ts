import { mkdtemp, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";

import { DATABASE_NAMES, databaseFile } from "@tracker/db/open";

import { SECRET_FILE } from "../accounts/secret";

export const DATABASE_FILES = DATABASE_NAMES.map((name) => databaseFile("", name));
export const DATA_FILES = [...DATABASE_FILES, SECRET_FILE];

/** A private folder that `await using` removes. What it holds can be moved into `parent` at once. */
export async function workFolder(parent: string) {
  const path = await mkdtemp(join(parent, ".tv-movie-tracker-"));
  return { path, [Symbol.asyncDispose]: () => rm(path, { recursive: true, force: true }) };
}

/** Waits until the file is on disk first, so that a power cut cannot leave an empty one at `target`. */
export async function moveWhole(file: string, target: string) {
  const handle = await open(file, "r+");
  await handle.sync().finally(() => handle.close());
  await rename(file, target);
}
