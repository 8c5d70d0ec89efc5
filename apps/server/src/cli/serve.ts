import { Command, Option } from "commander";

import { tuneForLoading } from "@tracker/db/open";

import { openContext } from "../context";
import { messageOf } from "../errors";
import { isStarterWorthWaitingFor, mergeStarter, starterJob } from "../services/catalog/starter";
import { describeSettings } from "../settings";
import { withContext } from "./with-context";

async function serve() {
  const context = openContext(process.env);
  if (isStarterWorthWaitingFor(context))
    await mergeStarter(context).catch((error) => context.log.warn(messageOf(error)));
  // Imported here, so that other commands start without the HTTP stack.
  const { startServer } = await import("../server");
  const server = startServer(context, { jobs: [starterJob()] });

  // Ctrl-C arrives twice, from the terminal and from npm, and the second must not cut the first short.
  const told = Promise.withResolvers();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, told.resolve);
  console.log(`Serving at ${server.url}`);
  await told.promise;
  await server.stop();
  process.exit();
}

const mergeStarterOnly = () =>
  withContext((context) => {
    tuneForLoading(context.catalog);
    return mergeStarter(context);
  });

export const serveCommand = new Command("serve")
  .description("Serve the app and its API, with the starter catalog merged in")
  // How a running server has the merge done in a process of its own.
  .addOption(new Option("--starter-only").hideHelp())
  .addHelpText("after", () => `\nSettings, as environment variables:\n${describeSettings()}`)
  .action(({ starterOnly }) => (starterOnly ? mergeStarterOnly() : serve()));
