import { Command, InvalidArgumentError, Option } from "commander";

import type { DateOrder } from "@tracker/importers/files/dates";

import { fromCaller } from "../locations";
import { withContext } from "./with-context";

function parseNow(text: string): number {
  const now = Date.parse(text);
  if (Number.isNaN(now)) throw new InvalidArgumentError("Write it as 2027-03-10T12:00:00Z.");
  return now;
}

export const previewCommand = new Command("preview")
  .description(
    "Import another tracker's export into an empty library in memory, and print the result",
  )
  .argument("<files...>", "a zip, or loose files")
  .option("--now <iso>", "the instant at which to work out the queue", parseNow)
  .addOption(
    new Option("--dates <order>", "for a file whose day and month cannot be told apart").choices([
      "day-first",
      "month-first",
    ]),
  )
  .action((paths: string[], options: { now?: number; dates?: DateOrder }) =>
    withContext(async ({ catalog, clock }) => {
      const { previewImport } = await import("../services/preview");
      const now = options.now ?? clock();
      const { result, omissions } = await previewImport(
        catalog,
        paths.map(fromCaller),
        now,
        options.dates,
      );
      for (const omission of omissions) console.error(omission);
      await Bun.write(Bun.stdout, `${JSON.stringify(result)}\n`);
    }),
  );
