import { Command } from "commander";

import { askCommand } from "./ask";
import { backupCommand, restoreCommand } from "./backup";
import { catalogCommand } from "./catalog";
import { previewCommand } from "./preview";
import { ratingsCommand } from "./ratings";
import { serveCommand } from "./serve";
import { similarityCommand } from "./similarity";
import { userCommand } from "./user";

const program = new Command("tv-movie-tracker")
  .description("Runs and looks after a TV and movie tracker's server.")
  .addCommand(previewCommand)
  .addCommand(serveCommand)
  .addCommand(userCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(catalogCommand)
  .addCommand(ratingsCommand)
  .addCommand(askCommand)
  .addCommand(similarityCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
