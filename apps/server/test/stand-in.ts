import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";

import { Hono } from "hono";

import { catalogEntry } from "@tracker/catalog/read/catalog-line";
import { readJsonLines } from "@tracker/catalog/read/json-lines";
import { fileSource } from "@tracker/catalog/sources";
import { IN_MEMORY } from "@tracker/db/open";

import { createApp } from "../src/app";
import { openContext } from "../src/context";
import type { HttpEnv } from "../src/routes/api";
import { startServer } from "../src/server";
import { loadFeeds } from "../src/services/catalog/load";
import { mergeStarter } from "../src/services/catalog/starter";
import type { Environment } from "../src/settings";
import { clientFor } from "./client";
import { furnishCommunity } from "./community/furnish";
import { insertMember } from "./insert-member";

export const NOW = "2027-03-10T12:00:00Z";

const FIXTURE_CATALOG = fileURLToPath(new URL("fixtures/catalog", import.meta.url));

/** How calls under a path go wrong: they never answer, or answer with a status. */
export type Fault = "timeout" | 500 | 401 | 403;
const CODES = { 500: "INTERNAL_SERVER_ERROR", 401: "UNAUTHORIZED", 403: "FORBIDDEN" };

interface Options {
  catalog?: "fixture" | "starter" | "empty";
  env?: Environment;
}

/** The real server on in-memory databases and a fixed clock, with switches for tests. */
export async function startStandIn({ catalog = "fixture", env }: Options = {}) {
  let now = Date.parse(NOW);
  const context = openContext(
    { PORT: "0", DATA_DIR: IN_MEMORY, LOG_LEVEL: "error", ...env },
    () => now,
  );
  if (catalog === "fixture") await mergeStarter(context, FIXTURE_CATALOG);
  if (catalog === "starter") await mergeStarter(context);

  function loadText(text: string) {
    const batches = readJsonLines([text], catalogEntry);
    const onFault = (message: string) => context.log.error(message);
    return loadFeeds(context, [{ source: fileSource("test"), label: "test", batches }], {
      onFault,
    });
  }

  const faults = new Map<string, Fault>();
  const stopped = Promise.withResolvers<void>();
  const controls = {
    /** Breaks every call whose path starts with `prefix`; without a fault, mends them. */
    setFault(prefix: string, fault?: Fault | null) {
      if (fault) faults.set(prefix, fault);
      else faults.delete(prefix);
    },
    setClock(instant: string) {
      now = Date.parse(instant);
    },
    /** Merges in lines of the catalog format, which override the fixture's facts. */
    load: (lines: object[]) => loadText(lines.map((line) => JSON.stringify(line)).join("\n")),
  };

  const app = new Hono<HttpEnv>()
    .post("/test/fault", async (c) => {
      const { prefix, fault } = await c.req.json();
      controls.setFault(prefix, fault);
      return c.body(null, 204);
    })
    .post("/test/clock", async (c) => {
      controls.setClock((await c.req.json()).now);
      return c.body(null, 204);
    })
    .post("/test/member", async (c) => c.json(insertMember(context, await c.req.json())))
    .post("/test/community", (c) => c.json(furnishCommunity(context)))
    .post("/test/catalog", async (c) => c.json(await loadText(await c.req.text())))
    .use(async (c, next) => {
      const fault = [...faults].find(([prefix]) => c.req.path.startsWith(prefix))?.[1];
      if (!fault) return next();
      if (fault === "timeout") return stopped.promise.then(() => c.body(null, 504));
      const code = CODES[fault];
      return c.json({ defined: fault !== 500, code, status: fault, message: code }, fault);
    })
    .route("/", createApp(context));

  const server = startServer(context, { app });
  const stop = () => {
    stopped.resolve();
    return server.stop();
  };
  return { ...controls, url: server.url, client: clientFor(server.url), context, stop };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

if (import.meta.main) {
  const { values } = parseArgs({ options: { catalog: { type: "string" } } });
  const { NEWS_FEEDS, MODEL_URL, MODEL_NAME, MODEL_KEY } = process.env;
  const { url } = await startStandIn({
    catalog: values.catalog as Options["catalog"],
    env: { NEWS_FEEDS, MODEL_URL, MODEL_NAME, MODEL_KEY },
  });
  console.log(url);
}
