import { existsSync, statSync } from "node:fs";
import { copyFile, mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";

import { snapshotDatabase } from "@tracker/db/files";

import { SECRET_FILE } from "../accounts/secret";
import { isArchive, pack } from "./archive";
import { DATABASE_FILES, moveWhole, workFolder } from "./data-files";

async function checkTarget(file: string) {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && (existing.size === 0 || (await isArchive(file)))))
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
}

/** Safe while the server runs. An earlier backup of that name stays until the new one is whole. */
export async function backUp(dataDir: string, file: string, now: number) {
  if (!DATABASE_FILES.every((name) => existsSync(join(dataDir, name))))
    throw new Error(`${dataDir} holds no data to back up. Check DATA_DIR.`);
  await checkTarget(file);
  await mkdir(dirname(file), { recursive: true });
  await using work = await workFolder(dirname(file));

  // Members first: the catalog only grows, so the later copy has every title that they name.
  for (const name of DATABASE_FILES) snapshotDatabase(join(dataDir, name), join(work.path, name));
  if (existsSync(join(dataDir, SECRET_FILE)))
    await copyFile(join(dataDir, SECRET_FILE), join(work.path, SECRET_FILE));

  await moveWhole(await pack(work.path, now), file);
}
