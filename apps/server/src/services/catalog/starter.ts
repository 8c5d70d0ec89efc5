import { readStarter } from "@tracker/catalog/starter";
import { readMark, writeMark } from "@tracker/db/catalog/marks";

import { assets } from "../../assets";
import type { Context } from "../../context";
import { loadFeeds } from "./load";

/** Merges the starter catalog in, unless this version of it has been already. */
export async function mergeStarter(context: Context, folder = assets.starterCatalog) {
  const { version, feed } = readStarter(folder);
  if (readMark(context.catalog, "starter") === version) return;
  const { added, updated, failed } = await loadFeeds(context, [feed], {
    onFault: (message) => context.log.warn(message),
  });
  if (!failed) writeMark(context.catalog, "starter", version);
  context.log.info({ added, updated }, "Merged the starter catalog");
}
