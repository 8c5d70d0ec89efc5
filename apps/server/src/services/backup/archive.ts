import { existsSync } from "node:fs";
import { chmod, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { create, extract } from "tar";
import { z } from "zod";

import { isIntact } from "@tracker/db/files";
import { NewerDataError } from "@tracker/db/open";

import { DATA_FILES, DATABASE_FILES } from "./data-files";

// A backup is a tar file: a manifest, both databases and, once there is one, the secret.

const FORMAT = 1;
const MANIFEST = "tv-movie-tracker-backup.json";
const ENTRIES = [MANIFEST, ...DATA_FILES];

const manifestSchema = z.object({ format: z.literal(FORMAT), createdAt: z.string() });

/** A tar file begins with its first entry's name. */
export const isArchive = async (file: string) =>
  (await Bun.file(file).slice(0, MANIFEST.length).text()) === MANIFEST;

/** Packs the data files of a folder into a private file in that folder, and gives its path. */
export async function pack(folder: string, now: number) {
  const manifest = { format: FORMAT, createdAt: new Date(now).toISOString() };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
  const file = join(folder, "archive");
  const entries = ENTRIES.filter((name) => existsSync(join(folder, name)));
  await create({ file, cwd: folder, portable: true, strict: true }, entries);
  await chmod(file, 0o600);
  return file;
}

/** Unpacks a backup that is whole, and gives its manifest. */
export async function unpack(file: string, folder: string) {
  const damaged = new Error(`${file} is damaged or incomplete. Nothing was changed.`);
  await extract({
    file,
    cwd: folder,
    strict: true,
    filter: (path, entry) => ENTRIES.includes(path) && "type" in entry && entry.type === "File",
  }).catch((error) => {
    throw error.code?.startsWith("TAR_") ? damaged : error;
  });

  const written = await Bun.file(join(folder, MANIFEST))
    .json()
    .catch(() => undefined);
  if (written?.format > FORMAT) throw new NewerDataError();
  const manifest = manifestSchema.safeParse(written).data;
  if (!manifest || !DATABASE_FILES.every((name) => isIntact(join(folder, name)))) throw damaged;
  return manifest;
}
