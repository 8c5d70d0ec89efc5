import { findTitleHeading } from "@tracker/db/catalog/titles";
import { similarity } from "@tracker/recommend/rank/similarity";

import type { Context } from "../../context";
import { currentAudience, trainAudience } from "./audience";
import { catalogCorpus } from "./corpus";

/** Gives the function that scores two titles, by any id that the catalog knows them under. */
export async function openComparer(context: Context) {
  await trainAudience(context);

  function idOf(anyId: string) {
    const id = findTitleHeading(context.catalog, anyId)?.id;
    if (!id) throw new Error(`The catalog has no title ${anyId}.`);
    return id;
  }
  return async (first: string, second: string) => {
    const [a, b] = [idOf(first), idOf(second)];
    const { index, includeIds } = await catalogCorpus(context.catalog);
    await includeIds([a, b]);
    return similarity(index, index.byId.get(a)!, index.byId.get(b)!, currentAudience(context));
  };
}
