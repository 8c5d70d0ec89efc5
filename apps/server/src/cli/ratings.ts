import { Command } from "commander";

import { withContext } from "./with-context";

const MAX_FAULTS_SHOWN = 20;

export const ratingsCommand = new Command("ratings").description("Teach the cloud engine");

ratingsCommand
  .command("load")
  .description("Load a CSV file of userId,titleId,rating,timestamp, with ratings from 1 to 10")
  .argument("<file>", "replaces what a file of the same name gave before")
  .action((path: string) =>
    withContext(async (context) => {
      const { loadRatings } = await import("../services/picks/load-ratings");
      const { ratings, people, titles, unknown, faults } = await loadRatings(context, path).catch(
        (error: Error) => Promise.reject(new Error(`${path}: ${error.message}`)),
      );
      for (const fault of faults.slice(0, MAX_FAULTS_SHOWN)) console.error(`${path}, ${fault}`);
      console.log(
        `${ratings} ratings of ${titles} titles by ${people} people, ${faults.length} rows skipped`,
      );
      if (unknown.length > 0) {
        console.log(
          `${unknown.length} of the titles are not in the catalog, such as ${unknown[0]}`,
        );
      }
    }),
  );
