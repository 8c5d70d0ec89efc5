import { existsSync, statSync } from "node:fs";
import { mkdir, mkdtemp } from "node:fs/promises";
import { join } from "node:path";

import { isInUse } from "@tracker/db/files";
import { closeDatabases, NewerDataError, openDatabases } from "@tracker/db/open";

import { assets } from "../../assets";
import { isArchive, unpack } from "./archive";
import { DATA_FILES, DATABASE_FILES, moveWhole, workFolder } from "./data-files";

/** A database's newest writes may still lie in the files beside it. */
const FILES_IN_PLACE = DATA_FILES.flatMap((name) => [name, `${name}-wal`, `${name}-shm`]);

/** Unpacks a backup and proves that this version can open it. */
async function prepare(file: string, folder: string) {
  try {
    const manifest = await unpack(file, folder);
    closeDatabases(openDatabases(folder, assets.migrations));
    return manifest;
  } catch (error) {
    if (!(error instanceof NewerDataError)) throw error;
    throw new Error(`${file} was written by a newer version. Upgrade to restore it.`, {
      cause: error,
    });
  }
}

async function moveAll(from: string, to: string) {
  for (const name of FILES_IN_PLACE.filter((each) => existsSync(join(from, each))))
    await moveWhole(join(from, name), join(to, name));
}

/** Puts a backup in place of the data, which it moves aside and never deletes. */
export async function restore(dataDir: string, file: string) {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${file}.`);
  if (!(await isArchive(file)))
    throw new Error(
      `${file} is not a file that "backup" wrote. If it was compressed since, unpack it.`,
    );
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await using work = await workFolder(dataDir);
  const { createdAt } = await prepare(file, work.path);

  if (DATABASE_FILES.some((name) => isInUse(join(dataDir, name))))
    throw new Error(`The data in ${dataDir} is in use. Stop the server, then restore.`);
  const hasData = FILES_IN_PLACE.some((name) => existsSync(join(dataDir, name)));
  const setAside = hasData ? await mkdtemp(join(dataDir, "before-restore-")) : undefined;
  if (setAside) await moveAll(dataDir, setAside);
  await moveAll(work.path, dataDir);
  return { createdAt, setAside };
}
