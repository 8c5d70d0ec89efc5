import { findTitleHeading } from "@tracker/db/catalog/titles";
import { similarity } from "@tracker/recommend/rank/similarity";

import type { Context } from "../../context";
import { currentAudience, trainAudience } from "./audience";
import { catalogCorpus } from "./corpus";

/** Gives the function that scores two titles, by any id that the catalog knows them under. */
export async function openComparer(context: Context) {
  await trainAudience(context);
  const { index, include } = await catalogCorpus(context.catalog, { whole: true });

  function entryOf(anyId: string) {
    const id = findTitleHeading(context.catalog, anyId)?.id;
    if (!id) throw new Error(`The catalog has no title ${anyId}.`);
    include([id]);
    return index.byId.get(id)!;
  }
  return (a: string, b: string) =>
    similarity(index, entryOf(a), entryOf(b), currentAudience(context));
}
