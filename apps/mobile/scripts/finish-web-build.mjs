// Adds the service worker to the web export, and compresses its files once for the server to send.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { generateSW } from "workbox-build";

const DIST = "dist";

await generateSW({
  globDirectory: DIST,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
  globIgnores: [],
  swDest: join(DIST, "service-worker.js"),
  dontCacheBustURLsMatching: /[-.][\da-f]{32}\./,
  maximumFileSizeToCacheInBytes: 20_000_000,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/api\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

const compressors = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
};
const files = await readdir(DIST, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(html|js|css|ttf)$/.test(file))
    .flatMap((file) =>
      Object.entries(compressors).map(async ([ending, compress]) =>
        writeFile(
          join(DIST, `${file}.${ending}`),
          await compress(await readFile(join(DIST, file))),
        ),
      ),
    ),
);
