import { MultiBar, Presets } from "cli-progress";
import { Command, InvalidArgumentError } from "commander";

import type { LoadListener, LoadReport } from "../services/catalog/load";
import { withContext } from "./with-context";

/** More than these would scroll the first, and likeliest to explain the rest, out of sight. */
const MAX_FAULTS_SHOWN = 1000;

function wholeNumber(value: string) {
  if (!/^\d+$/.test(value)) throw new InvalidArgumentError("It must be a whole number.");
  return Number(value);
}

/** A progress bar on standard error, with faults printed above it. */
function progressDisplay(withBar: boolean) {
  const { isTTY } = process.stderr;
  const format = "{stage} {bar} {percentage}% {duration_formatted}";
  const bars = new MultiBar(
    { format, noTTYOutput: withBar, notTTYSchedule: 5000 },
    Presets.shades_classic,
  );
  const bar = withBar ? bars.create(1, 0, { stage: "Reading" }) : undefined;
  let faults = 0;
  let drawnAt = performance.now();

  const listener: LoadListener = {
    onFault(message) {
      if (++faults > MAX_FAULTS_SHOWN) return;
      if (bar && isTTY) bars.log(`${message}\n`);
      else console.error(message);
    },
    onProgress(stage, done, total) {
      bar?.setTotal(total);
      bar?.update(done, { stage });
      // Indexing does not yield to the bar's own timer.
      if (!bar || performance.now() - drawnAt < (isTTY ? 100 : 5000)) return;
      drawnAt = performance.now();
      bars.update();
    },
  };
  function finish() {
    if (!bar) return;
    if (isTTY) bars.update();
    bars.stop();
  }
  return { listener, finish };
}

function summaryOf({ added, updated, unchanged, skipped }: LoadReport): string {
  const reasons = [...skipped].sort((a, b) => b[1] - a[1]);
  const total = reasons.reduce((sum, [, count]) => sum + count, 0);
  return [
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${total} skipped`,
    ...reasons.map(([reason, count]) => `  ${count} skipped: ${reason}`),
  ].join("\n");
}

export const catalogCommand = new Command("catalog").description("Fill the catalog from files");

catalogCommand
  .command("load")
  .description(
    "Load catalog JSON Lines, IMDb data set files, TVmaze JSON or overlays, each recognised by its content",
  )
  .argument(
    "[path...]",
    "files, folders or http(s) addresses, plain or gzipped (default: CATALOG_SOURCES)",
  )
  .option(
    "--min-votes <count>",
    "leave out IMDb titles with fewer votes (default: CATALOG_MIN_VOTES, or 100)",
    wholeNumber,
  )
  .option("--no-progress", "show no progress bar")
  .action((paths: string[], { minVotes, progress }: { minVotes?: number; progress: boolean }) =>
    withContext(async (context) => {
      const locations = paths.length ? paths : context.settings.CATALOG_SOURCES;
      if (!locations.length)
        throw new Error("Name a file or folder to load, or set CATALOG_SOURCES.");
      const { loadFiles } = await import("../services/catalog/load-files");
      const { listener, finish } = progressDisplay(progress);
      const report = await loadFiles(context, locations, { minVotes, ...listener }).finally(finish);
      console.log(summaryOf(report));
      const stored = report.added + report.updated + report.unchanged;
      if (report.failed || (report.faults && !stored)) process.exitCode = 1;
    }),
  );
