import { createWriteStream, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { basename, join } from "node:path";
import { pipeline } from "node:stream/promises";

import { DAY_MS } from "../days";

const MAX_BYTES = 4 * 1024 ** 3;
const TIMEOUT_MS = 60 * 60_000;

/** A folder for one load's downloads. It also clears out what killed loads left a day ago. */
export function downloadFolder(dataDir: string) {
  const all = join(dataDir, "downloads");
  mkdirSync(all, { recursive: true });
  for (const earlier of readdirSync(all).map((name) => join(all, name))) {
    if (Date.now() - statSync(earlier).mtimeMs > DAY_MS) rmSync(earlier, { recursive: true });
  }
  return mkdtempSync(join(all, "load-"));
}

/** Saves what an address serves below `folder`, since readers go through a file more than once. */
export async function download(address: string, folder: string): Promise<string> {
  const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);

  const { hostname, pathname } = new URL(address);
  const path = join(mkdtempSync(join(folder, "source-")), basename(pathname) || hostname);
  async function* limited(body: AsyncIterable<Uint8Array>) {
    let size = 0;
    for await (const chunk of body) {
      if ((size += chunk.length) > MAX_BYTES) throw new Error("it is larger than 4 GB");
      yield chunk;
    }
  }
  await pipeline(limited(response.body), createWriteStream(path));
  return path;
}
