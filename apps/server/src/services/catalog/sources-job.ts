import type { Job } from "../../jobs";
import { inOwnProcess } from "./own-process";

export const catalogSourcesJob: Job = {
  name: "catalog sources",
  schedule: "17 */12 * * *",
  async run({ settings, log }, stopping) {
    if (!settings.CATALOG_SOURCES.length) return;
    const load = await inOwnProcess(["catalog", "load", "--no-progress"], settings, stopping);
    if (load.succeeded) log.info(load.output, "Read the catalog's sources");
    else log.warn(load.output, "Some of the catalog's sources could not be read");
  },
};
