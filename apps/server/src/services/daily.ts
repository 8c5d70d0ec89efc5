import { catalogVersion } from "@tracker/db/catalog/marks";
import type { Db } from "@tracker/db/open";

import type { Context } from "../context";
import { perServer } from "../per-server";
import { dayAt } from "./days";

/** Keeps what is built until the catalog changes, or the clock reaches another period. */
export function kept<T>(
  build: (context: Context) => T,
  periodAt: (time: number) => string | number,
) {
  const slotFor = perServer((): { key?: string; value?: T } => ({}));
  return (context: Context) => {
    const key = `${periodAt(context.clock())} ${catalogVersion(context.catalog)}`;
    const slot = slotFor(context);
    if (slot.key !== key) Object.assign(slot, { value: build(context), key });
    return slot.value as T;
  };
}

/** Keeps what is built from the catalog for the day. */
export const daily = <T>(build: (catalog: Db, today: string) => T) =>
  kept(({ catalog, clock }) => build(catalog, dayAt(clock())), dayAt);
