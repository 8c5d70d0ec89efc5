import { Command } from "commander";

import { serveCommand } from "./serve";

const program = new Command("tv-movie-tracker")
  .description("Runs and looks after a TV and movie tracker's server.")
  .addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
