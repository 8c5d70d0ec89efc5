import { catalogVersion } from "@tracker/db/catalog/marks";
import type { Db } from "@tracker/db/open";

/** Builds something on first need, and again after the catalog changes, the build fails or it `isSpent`. */
export function perCatalog<Built>(
  build: (catalog: Db) => Promise<Built>,
  isSpent?: (built: Built) => boolean,
) {
  const held = new WeakMap<Db, { version: number; built: Promise<Built> }>();
  return (catalog: Db): Promise<Built> => {
    const version = catalogVersion(catalog);
    if (held.get(catalog)?.version !== version)
      held.set(catalog, { version, built: build(catalog) });
    const { built } = held.get(catalog)!;
    const forget = () => held.get(catalog)?.built === built && held.delete(catalog);
    built.then((value) => isSpent?.(value) && forget(), forget);
    return built;
  };
}
