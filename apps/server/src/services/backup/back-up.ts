import { existsSync, statSync } from "node:fs";
import { chmod, copyFile, mkdir, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { create } from "tar";

import { snapshotDatabase } from "@tracker/db/files";

import { SECRET_FILE } from "../accounts/secret";
import {
  BACKUP_FORMAT,
  DATA_FILES,
  DATABASE_FILES,
  flush,
  isBackup,
  MANIFEST,
  workFolder,
} from "./archive";

async function checkTarget(file: string) {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && (existing.size === 0 || (await isBackup(file)))))
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
}

/** Safe while the server runs. An earlier backup of that name stays until the new one is whole. */
export async function backUp(dataDir: string, file: string, now: number) {
  if (!DATABASE_FILES.every((name) => existsSync(join(dataDir, name))))
    throw new Error(`${dataDir} holds no data to back up. Check DATA_DIR.`);
  await checkTarget(file);
  await mkdir(dirname(file), { recursive: true });
  await using work = await workFolder(dirname(file));

  const manifest = { format: BACKUP_FORMAT, createdAt: new Date(now).toISOString() };
  await writeFile(join(work.path, MANIFEST), JSON.stringify(manifest));
  // Members first: the catalog only grows, so the later copy has every title that they name.
  for (const name of DATABASE_FILES) snapshotDatabase(join(dataDir, name), join(work.path, name));
  if (existsSync(join(dataDir, SECRET_FILE)))
    await copyFile(join(dataDir, SECRET_FILE), join(work.path, SECRET_FILE));

  const archive = join(work.path, "archive");
  const entries = [MANIFEST, ...DATA_FILES].filter((name) => existsSync(join(work.path, name)));
  await create({ file: archive, cwd: work.path, portable: true, strict: true }, entries);
  await chmod(archive, 0o600);
  await flush(archive);
  await rename(archive, file);
}
