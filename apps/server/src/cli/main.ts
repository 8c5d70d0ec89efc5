import { Command } from "commander";

import { assets } from "../assets";
import { messageOf } from "../errors";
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
  .version((await Bun.file(assets.manifest).json()).version)
  .addCommand(serveCommand)
  .addCommand(catalogCommand)
  .addCommand(ratingsCommand)
  .addCommand(askCommand)
  .addCommand(similarityCommand)
  .addCommand(previewCommand)
  .addCommand(userCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addHelpText("after", '\nSettings are environment variables: "serve --help" lists them.');

try {
  await program.parseAsync();
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
