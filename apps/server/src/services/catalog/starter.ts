import { readStarter } from "@tracker/catalog/starter";
import { readMark, writeMark } from "@tracker/db/catalog/marks";
import { countTitles } from "@tracker/db/catalog/titles";
import { isBeingWritten } from "@tracker/db/open";

import { assets } from "../../assets";
import type { Context } from "../../context";
import type { Job } from "../../jobs";
import { loadFeeds } from "./load";
import { inOwnProcess } from "./own-process";

/** A catalog of this many titles is worth serving without the starter for a moment. */
const FULL_CATALOG = 50_000;

const isMerged = ({ catalog }: Context, version: string) =>
  readMark(catalog, "starter") === version;

/** Merges the starter catalog in, unless this version of it has been already. */
export async function mergeStarter(context: Context, folder = assets.starterCatalog) {
  const { version, feed } = readStarter(folder);
  if (isMerged(context, version)) return;
  const { added, updated, failed } = await loadFeeds(context, [feed], {
    onFault: (message) => context.log.warn(message),
  });
  if (failed) throw new Error("The starter catalog could not be merged.");
  writeMark(context.catalog, "starter", version);
  context.log.info({ added, updated }, "Merged the starter catalog");
}

/** Whether a server should merge before it listens, so that its first search finds starter titles. */
export const isStarterWorthWaitingFor = ({ catalog }: Context) =>
  countTitles(catalog, FULL_CATALOG) < FULL_CATALOG && !isBeingWritten(catalog);

/** Merges beside a running server, and tries again until that has worked: a load may be in the way. */
export function starterJob(): Job {
  const { version } = readStarter(assets.starterCatalog);
  return {
    name: "starter catalog",
    schedule: "* * * * *",
    async run(context, stopping) {
      if (isMerged(context, version)) return;
      const merge = await inOwnProcess(["serve", "--starter-only"], context.settings, stopping);
      if (merge.succeeded) context.log.info("Merged the starter catalog");
      else context.log.warn(merge.output, "The starter catalog is not merged yet");
    },
  };
}
