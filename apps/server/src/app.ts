import { Hono } from "hono";
import { compress } from "hono/compress";

import type { Context } from "./context";
import { apiRoutes, type HttpEnv } from "./routes/api";
import { limitCalls, limitFiles, limitSize } from "./routes/limits";
import { securityHeaders } from "./routes/security-headers";
import { signInRoutes } from "./routes/sign-in/routes";
import { storyPages } from "./routes/story-pages";
import { webRoutes } from "./routes/web";

export function createApp(context: Context) {
  const app = new Hono<HttpEnv>();
  app.onError((error, c) => {
    context.log.error({ path: c.req.path, stack: error.stack }, "A request failed");
    return c.text("Something went wrong on the server.", 500);
  });

  app.use(securityHeaders);
  app.use("/api/*", limitCalls(context), limitSize, compress());

  app.route("/", signInRoutes(context));
  app.route("/", storyPages(context));
  app.route("/", apiRoutes(context));
  // Last, since it answers every path.
  app.use(limitFiles());
  app.route("/", webRoutes());
  return app;
}
