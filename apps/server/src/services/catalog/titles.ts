import { attributionsOf } from "@tracker/catalog/sources";
import type { TitleDetail } from "@tracker/contract/titles";
import { findTitle, findTitleHeading } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

export function titleDetail(catalog: Db, id: string): TitleDetail | undefined {
  const found = findTitle(catalog, id);
  if (!found) return undefined;
  const { sources, ...title } = found;
  return { ...title, attributions: attributionsOf(sources) };
}

/** Of the titles that a device holds, those that the catalog has in another revision. */
export function changedTitles(catalog: Db, held: readonly { id: string; revision: number }[]) {
  return held.flatMap(({ id, revision }) => {
    const current = findTitleHeading(catalog, id);
    return current && current.revision !== revision ? (titleDetail(catalog, id) ?? []) : [];
  });
}
