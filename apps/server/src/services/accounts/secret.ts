import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { IN_MEMORY } from "@tracker/db/open";

import type { Context } from "../../context";
import { perServer } from "../../per-server";

export const SECRET_FILE = "secret";

const generate = () => randomBytes(32).toString("hex");

/** Signs bearer tokens. It lies outside the database, so that the database alone signs nobody in. */
export const secretOf: (context: Context) => string = perServer(({ DATA_DIR }) => {
  if (DATA_DIR === IN_MEMORY) return generate();
  const file = join(DATA_DIR, SECRET_FILE);
  if (!existsSync(file)) {
    // Renamed into place, so that a crash cannot leave an empty secret.
    writeFileSync(`${file}.new`, generate(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, "utf8");
});
