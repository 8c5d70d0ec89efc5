import { catalogVersion } from "@tracker/db/catalog/marks";
import type { Db } from "@tracker/db/open";

/** Builds something on first need, and again after the catalog changes or the build fails. */
export function perCatalog<Built>(build: (catalog: Db) => Promise<Built>) {
  const held = new WeakMap<Db, { version: number; built: Promise<Built> }>();
  return (catalog: Db): Promise<Built> => {
    const version = catalogVersion(catalog);
    if (held.get(catalog)?.version !== version) {
      const built = build(catalog);
      held.set(catalog, { version, built });
      built.catch(() => held.delete(catalog));
    }
    return held.get(catalog)!.built;
  };
}
