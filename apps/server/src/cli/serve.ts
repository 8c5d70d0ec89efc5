import { Command } from "commander";

import { openContext } from "../context";
import { mergeStarter } from "../services/catalog/starter";

export const serveCommand = new Command("serve")
  .description("Serve the app and its API, with the starter catalog merged in")
  .action(async () => {
    const context = openContext(process.env);
    await mergeStarter(context);
    // Imported here, so that other commands start without the HTTP stack.
    const { startServer } = await import("../server");
    const server = startServer(context);
    console.log(`Serving at ${server.url}`);

    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.once(signal, async () => {
        await server.stop();
        process.exit();
      });
    }
  });
