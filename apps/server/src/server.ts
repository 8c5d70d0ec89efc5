import type { Hono } from "hono";

import { closeDatabases } from "@tracker/db/open";

import { createApp } from "./app";
import type { Context } from "./context";
import { startJobs } from "./jobs";
import type { HttpEnv } from "./routes/api";

/** How long calls under way may take to finish at shutdown. */
const DRAIN_MS = 3000;

/** Listens and runs the jobs, until `stop` ends both and closes the databases. */
export function startServer(context: Context, app: Hono<HttpEnv> = createApp(context)) {
  // Only the last entry is the proxy's own word; a client can write the ones before it.
  const forwardedFor = (request: Request) =>
    context.settings.TRUST_PROXY
      ? request.headers.get("x-forwarded-for")?.split(",").at(-1)?.trim()
      : undefined;
  const server = Bun.serve({
    hostname: context.settings.HOST,
    port: context.settings.PORT,
    development: false,
    // Bun shares a port outside development, which would hide a second server started by mistake.
    reusePort: false,
    idleTimeout: 30,
    fetch: (request, listener) =>
      app.fetch(request, {
        clientAddress: forwardedFor(request) ?? listener.requestIP(request)?.address,
      }),
  });
  const stopJobs = startJobs(context);

  return {
    url: server.url.origin,
    async stop() {
      const drained = Promise.race([server.stop(), Bun.sleep(DRAIN_MS)]);
      await Promise.all([drained, stopJobs()]);
      await server.stop(true);
      closeDatabases(context);
    },
  };
}
