import { basename } from "node:path";

import { Command } from "commander";

import { catalogEntry } from "@tracker/catalog/read/catalog-line";
import { readJsonLines } from "@tracker/catalog/read/json-lines";
import { fileSource } from "@tracker/catalog/sources";

import { fromCaller } from "../locations";
import { loadFeeds } from "../services/catalog/load";
import { withContext } from "./with-context";

export const catalogCommand = new Command("catalog").description("Fill the catalog");

catalogCommand
  .command("load")
  .description("Load catalog files")
  .argument("<path...>")
  .action((paths: string[]) =>
    withContext(async (context) => {
      const feeds = paths.map((path) => ({
        source: fileSource(basename(path)),
        label: path,
        batches: readJsonLines(
          Bun.file(fromCaller(path)).stream().pipeThrough(new TextDecoderStream()),
          catalogEntry,
        ),
      }));
      const report = await loadFeeds(context, feeds, { onFault: console.error });
      console.log(report);
      if (report.failed) process.exitCode = 1;
    }),
  );
