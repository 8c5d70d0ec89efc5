import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    include: ["{apps,packages}/*/{src,test}/**/*.test.ts"],
    // Vitest runs on Bun, so that tests meet the real bun:sqlite.
    deps: { interopDefault: false },
    testTimeout: 60_000,
  },
});
