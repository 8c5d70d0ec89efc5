import { fileURLToPath } from "node:url";

// This file and the bundle (apps/server/dist) both lie three folders below the package's root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** The folders that the server reads besides its own code. */
export const assets = {
  migrations: fromRoot("packages/db/drizzle"),
  starterCatalog: fromRoot("packages/catalog/starter"),
  webBuild: fromRoot("apps/mobile/dist"),
};
