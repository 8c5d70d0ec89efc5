import { Hono } from "hono";
import { serveStatic } from "hono/bun";

import { assets } from "../assets";

/** Files under these folders carry a hash of their content in their name. */
const HASHED = /^\/(_expo\/static|assets)\//;

/** The web build. Any other path is one of the app's own links, which its router opens. */
export function webRoutes(root = assets.webBuild) {
  return new Hono()
    .get("*", async (c, next) => {
      await next();
      const forever = c.res.ok && HASHED.test(c.req.path);
      c.header("Cache-Control", forever ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .get("*", serveStatic({ root, precompressed: true }))
    .get("*", (c, next) => (HASHED.test(c.req.path) ? c.notFound() : next()))
    .get("*", serveStatic({ root, path: "index.html", precompressed: true }));
}
