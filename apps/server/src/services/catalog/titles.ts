import { attributionsOf } from "@tracker/catalog/sources";
import type { TitleDetail } from "@tracker/contract/titles";
import { findTitle, findTitleHeading } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

import { mapInSlices } from "../in-slices";

export function titleDetail(catalog: Db, id: string): TitleDetail | undefined {
  const found = findTitle(catalog, id);
  if (!found) return undefined;
  const { sources, ...title } = found;
  return { ...title, attributions: attributionsOf(sources) };
}

/** Of the titles that a device holds, those that the catalog has in another revision. */
export async function changedTitles(
  catalog: Db,
  held: readonly { id: string; revision: number }[],
) {
  const changed = await mapInSlices(held, ({ id, revision }) => {
    const current = findTitleHeading(catalog, id);
    return current && current.revision !== revision ? titleDetail(catalog, id) : undefined;
  });
  return changed.filter((title) => title !== undefined);
}
