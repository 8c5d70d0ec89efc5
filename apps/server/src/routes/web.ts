import { Hono } from "hono";
import { serveStatic } from "hono/bun";

import { assets } from "../assets";

/** The web build. Any other path is one of the app's own links, which its router opens. */
export const webRoutes = () =>
  new Hono()
    .get("*", serveStatic({ root: assets.webBuild }))
    .get("*", serveStatic({ root: assets.webBuild, path: "index.html" }));
