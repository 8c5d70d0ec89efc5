import type { Hono } from "hono";

import { closeDatabases } from "@tracker/db/open";

import { createApp } from "./app";
import type { Context } from "./context";
import { messageOf } from "./errors";
import { type Job, startJobs } from "./jobs";
import type { HttpEnv } from "./routes/api";
import type { Settings } from "./settings";

/** How long calls under way may take to finish at shutdown. */
const DRAIN_MS = 3000;

interface Parts {
  app?: Hono<HttpEnv>;
  /** Besides those of every server. */
  jobs?: Job[];
}

function listen({ HOST, PORT, TRUST_PROXY }: Settings, app: Hono<HttpEnv>) {
  // Only the last entry is the proxy's own word; a client can write the ones before it.
  const forwardedFor = (request: Request) =>
    TRUST_PROXY ? request.headers.get("x-forwarded-for")?.split(",").at(-1)?.trim() : undefined;
  try {
    return Bun.serve({
      hostname: HOST,
      port: PORT,
      development: false,
      // Bun shares a port outside development, which would hide a second server started by mistake.
      reusePort: false,
      idleTimeout: 30,
      fetch: (request, listener) =>
        app.fetch(request, {
          clientAddress: forwardedFor(request) ?? listener.requestIP(request)?.address,
        }),
    });
  } catch (error) {
    throw new Error(`Cannot listen on HOST ${HOST}, PORT ${PORT}. ${messageOf(error)}`, {
      cause: error,
    });
  }
}

/** Listens and runs the jobs, until `stop` ends both and closes the databases. */
export function startServer(context: Context, { app = createApp(context), jobs = [] }: Parts = {}) {
  const server = listen(context.settings, app);
  const stopJobs = startJobs(context, jobs);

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
