import type { OverlayRecord } from "@tracker/catalog/records";
import { titleStore } from "@tracker/db/catalog/title-store";
import { findTitleKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

import type { Refusal } from "./load-step";

export type OverlayFacts = Pick<OverlayRecord, "providers" | "trailerUrl">;

/** Adds a row to its title's sum, whichever id names it, so that a file may give one provider a row. */
export function gatherOverlay(
  db: Db,
  sums: Map<number, OverlayFacts>,
  { id, type, externalIds, providers = {}, trailerUrl }: OverlayRecord,
): Refusal | undefined {
  const byId = id === undefined ? undefined : findTitleKey(db, id);
  const [titleKey, other] =
    byId === undefined ? titleStore(db).keysByExternalId(externalIds, type) : [byId];
  if (titleKey === undefined) return { refused: "no loaded title has this id" };
  if (other !== undefined)
    return { refused: "more than one title has this id; give the type, or our id" };

  const sum = sums.get(titleKey) ?? {};
  sums.set(titleKey, sum);
  sum.trailerUrl = trailerUrl ?? sum.trailerUrl;
  for (const [region, names] of Object.entries(providers))
    sum.providers = { ...sum.providers, [region]: [...(sum.providers?.[region] ?? []), ...names] };
  return undefined;
}
