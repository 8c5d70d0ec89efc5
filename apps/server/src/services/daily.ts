import { catalogVersion } from "@tracker/db/catalog/marks";
import type { Db } from "@tracker/db/open";

import type { Context } from "../context";
import { perServer } from "../per-server";
import { dayAt } from "./days";

/** Keeps what is built from the catalog until the day or the catalog changes. */
export function daily<T>(build: (catalog: Db, today: string) => T): (context: Context) => T {
  const slotFor = perServer((): { key?: string; value?: T } => ({}));
  return (context) => {
    const { catalog, clock } = context;
    const today = dayAt(clock());
    const key = `${today} ${catalogVersion(catalog)}`;
    const slot = slotFor(context);
    if (slot.key !== key) Object.assign(slot, { value: build(catalog, today), key });
    return slot.value as T;
  };
}
