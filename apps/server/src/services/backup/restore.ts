import { existsSync, statSync } from "node:fs";
import { mkdir, mkdtemp, rename } from "node:fs/promises";
import { join } from "node:path";

import { extract } from "tar";
import { z } from "zod";

import { isIntact, isInUse } from "@tracker/db/files";
import { closeDatabases, openDatabases } from "@tracker/db/open";

import { assets } from "../../assets";
import {
  BACKUP_FORMAT,
  DATA_FILES,
  DATABASE_FILES,
  flush,
  isBackup,
  MANIFEST,
  workFolder,
} from "./archive";

const manifestSchema = z.object({ format: z.int(), createdAt: z.string() });

/** A database's newest writes may still lie in the files beside it. */
const FILES_IN_PLACE = DATA_FILES.flatMap((name) => [name, `${name}-wal`, `${name}-shm`]);

/** Unpacks a backup and proves that this version can open it. */
async function unpack(file: string, folder: string) {
  const damaged = new Error(`${file} is damaged or incomplete. Nothing was changed.`);
  const wanted = new Set([MANIFEST, ...DATA_FILES]);
  await extract({
    file,
    cwd: folder,
    strict: true,
    filter: (path, entry) => wanted.has(path) && "type" in entry && entry.type === "File",
  }).catch((error) => {
    throw error.code?.startsWith("TAR_") ? damaged : error;
  });

  const manifest = await Bun.file(join(folder, MANIFEST))
    .json()
    .then(manifestSchema.parse)
    .catch(() => undefined);
  if (manifest && manifest.format > BACKUP_FORMAT)
    throw new Error(`${file} was written by a newer version. Upgrade to restore it.`);
  if (!manifest || !DATABASE_FILES.every((name) => isIntact(join(folder, name)))) throw damaged;
  closeDatabases(openDatabases(folder, assets.migrations));
  return manifest;
}

async function moveAll(from: string, to: string) {
  for (const name of FILES_IN_PLACE.filter((each) => existsSync(join(from, each)))) {
    await flush(join(from, name));
    await rename(join(from, name), join(to, name));
  }
}

/** Puts a backup in place of the data, which it moves aside and never deletes. */
export async function restore(dataDir: string, file: string) {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${file}.`);
  if (!(await isBackup(file))) throw new Error(`${file} is not a file that "backup" wrote.`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await using work = await workFolder(dataDir);
  const { createdAt } = await unpack(file, work.path);

  if (DATABASE_FILES.some((name) => isInUse(join(dataDir, name))))
    throw new Error(`The data in ${dataDir} is in use. Stop the server, then restore.`);
  const hasData = FILES_IN_PLACE.some((name) => existsSync(join(dataDir, name)));
  const setAside = hasData ? await mkdtemp(join(dataDir, "before-restore-")) : undefined;
  if (setAside) await moveAll(dataDir, setAside);
  await moveAll(work.path, dataDir);
  return { createdAt, setAside };
}
