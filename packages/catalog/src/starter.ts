import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { catalogEntry } from "./read/catalog-line";
import { readJsonLines } from "./read/json-lines";
import type { Feed } from "./records";

/** The starter catalog in a folder. Its version is its content's hash, so no edit can go unnoticed. */
export function readStarter(folder: string): { version: string; feed: Feed } {
  const files = readdirSync(folder).filter((file) => file.endsWith(".jsonl"));
  const text = files
    .toSorted()
    .map((file) => readFileSync(join(folder, file), "utf8").trimEnd())
    .join("\n");
  return {
    version: createHash("sha256").update(text).digest("hex"),
    feed: {
      source: "starter",
      label: "starter catalog",
      batches: readJsonLines([text], catalogEntry),
    },
  };
}
