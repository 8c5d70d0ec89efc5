import { rmSync } from "node:fs";

import type { ImdbOptions } from "@tracker/catalog/read/imdb/choose";
import { filesAt, type InputFile } from "@tracker/catalog/read/input-file";
import { feedsOf } from "@tracker/catalog/read/recognise";
import { titleStore } from "@tracker/db/catalog/title-store";
import { findTitleKey, summaryByKey } from "@tracker/db/catalog/titles";
import { tuneForLoading } from "@tracker/db/open";

import type { Context } from "../../context";
import { messageOf } from "../../errors";
import { fromCaller, isAddress, locationLabel } from "../../locations";
import { download, downloadFolder } from "./download";
import { loadFeeds, type LoadListener } from "./load";

const COLLECT_EVERY_MS = 700;

/** Left alone, Bun lets garbage grow with the machine's memory, to several times what a load needs. */
function collectingGarbage(
  onProgress: LoadListener["onProgress"],
): NonNullable<LoadListener["onProgress"]> {
  let collectedAt = performance.now();
  return (stage, done, total) => {
    onProgress?.(stage, done, total);
    if (performance.now() - collectedAt < COLLECT_EVERY_MS) return;
    Bun.gc(true);
    collectedAt = performance.now();
  };
}

function imdbOptions(
  { catalog, clock }: Context,
  minVotes: number,
  failures: string[],
): ImdbOptions {
  return {
    minVotes,
    thisYear: new Date(clock()).getUTCFullYear(),
    hasLostRatings: () => failures.some((failure) => /title\W?ratings/i.test(failure)),
    heldIds: titleStore(catalog).imdbIds,
    heldTitle(id) {
      const title = summaryByKey(catalog, findTitleKey(catalog, id) ?? 0);
      return title && { type: title.type, name: title.name, year: title.year };
    },
  };
}

/** Loads files, folders and addresses. One that cannot be read is reported, and the others load. */
export async function loadFiles(
  context: Context,
  locations: readonly string[],
  {
    minVotes = context.settings.CATALOG_MIN_VOTES,
    ...listener
  }: LoadListener & { minVotes?: number } = {},
) {
  tuneForLoading(context.catalog);
  let downloads: string | undefined;
  try {
    const files: InputFile[] = [];
    const failures: string[] = [];
    for (const location of locations) {
      const label = locationLabel(location);
      try {
        const path = isAddress(location)
          ? await download(location, (downloads ??= downloadFolder(context.settings.DATA_DIR)))
          : fromCaller(location);
        const found = filesAt(path, label);
        if (found.length === 0) throw new Error("the folder holds no files");
        files.push(...found);
      } catch (error) {
        failures.push(`${label}: ${messageOf(error).replaceAll(location, label)}`);
      }
    }

    const total = files.reduce((sum, { size }) => sum + size, 0);
    const onProgress = collectingGarbage(listener.onProgress);
    let read = 0;
    const { feeds, unreadable } = await feedsOf(files, imdbOptions(context, minVotes, failures), {
      onRead: (bytes) => onProgress("Reading", (read += bytes), total),
      onAssembled: (done, titles) => onProgress("Storing", done, titles),
    });
    failures.push(...unreadable);
    for (const message of failures) listener.onFault?.(message);

    const report = await loadFeeds(context, feeds, { ...listener, onProgress });
    return { ...report, failed: report.failed + failures.length };
  } finally {
    if (downloads) rmSync(downloads, { recursive: true, force: true });
  }
}
