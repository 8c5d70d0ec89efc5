import { mkdtemp, open, rm } from "node:fs/promises";
import { join } from "node:path";

import { databaseFile } from "@tracker/db/open";

import { SECRET_FILE } from "../accounts/secret";

// A backup is a tar file: a manifest, both databases and, once there is one, the secret.

export const BACKUP_FORMAT = 1;
export const MANIFEST = "tv-movie-tracker-backup.json";

export const DATABASE_FILES = (["members", "catalog"] as const).map((name) =>
  databaseFile("", name),
);
export const DATA_FILES = [...DATABASE_FILES, SECRET_FILE];

/** A tar file begins with its first entry's name. */
export const isBackup = async (file: string) =>
  (await Bun.file(file).slice(0, MANIFEST.length).text()) === MANIFEST;

/** A private folder that `await using` removes. What it holds can be renamed into `parent` at once. */
export async function workFolder(parent: string) {
  const path = await mkdtemp(join(parent, ".tv-movie-tracker-"));
  return { path, [Symbol.asyncDispose]: () => rm(path, { recursive: true, force: true }) };
}

/** Waits until the file is on disk, so that a power cut cannot leave an empty one under its final name. */
export async function flush(file: string) {
  await using handle = await open(file, "r+");
  await handle.sync();
}
