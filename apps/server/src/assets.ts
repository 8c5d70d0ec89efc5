import { fileURLToPath } from "node:url";

// This file and the bundle (apps/server/dist) both lie three folders below the package's root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** What the server reads besides its own code. */
export const assets = {
  manifest: fromRoot("package.json"),
  migrations: fromRoot("packages/db/drizzle"),
  starterCatalog: fromRoot("packages/catalog/starter"),
  webBuild: fromRoot("apps/mobile/dist"),
};
