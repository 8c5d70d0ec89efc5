import { Command } from "commander";

import { catalogCommand } from "./catalog";
import { previewCommand } from "./preview";
import { serveCommand } from "./serve";
import { userCommand } from "./user";

const program = new Command("tv-movie-tracker")
  .description("Runs and looks after a TV and movie tracker's server.")
  .addCommand(previewCommand)
  .addCommand(serveCommand)
  .addCommand(userCommand)
  .addCommand(catalogCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
