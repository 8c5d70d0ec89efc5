import { Command } from "commander";

import { fromCaller } from "../locations";
import { readSettings } from "../settings";

// Neither opens the context: that would migrate a running server's data, or fail on damaged data.

export const backupCommand = new Command("backup")
  .description("Copy all data to one file; safe while the server runs")
  .argument("<file>")
  .action(async (file) => {
    if (/[/\\]$/.test(file)) throw new Error(`Name a file, such as ${file}backup.tar.`);
    const { backUp } = await import("../services/backup/back-up");
    await backUp(readSettings(process.env).DATA_DIR, fromCaller(file), Date.now());
    console.log(`Backed up to ${fromCaller(file)}.`);
  });

export const restoreCommand = new Command("restore")
  .description("Replace all data with a backup's; stop the server first")
  .argument("<file>")
  .action(async (file) => {
    const { restore } = await import("../services/backup/restore");
    const done = await restore(readSettings(process.env).DATA_DIR, fromCaller(file));
    console.log(`Restored the backup of ${done.createdAt}. Devices will send what is newer.`);
    if (done.setAside) console.log(`The data that it replaced is in ${done.setAside}.`);
  });
