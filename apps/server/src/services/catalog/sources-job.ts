import type { Context } from "../../context";

/**
 * Re-reads CATALOG_SOURCES. The load is a process of its own, so that it takes neither the server's
 * thread nor its memory; the server sees the result through the database.
 */
async function reloadSources({ settings, log }: Context, stopping: AbortSignal) {
  if (!settings.CATALOG_SOURCES.length) return;
  const load = Bun.spawn([process.execPath, Bun.main, "catalog", "load", "--no-progress"], {
    env: {
      ...process.env,
      DATA_DIR: settings.DATA_DIR,
      CATALOG_SOURCES: settings.CATALOG_SOURCES.join(","),
    },
    stderr: "pipe",
    signal: stopping,
  });
  const [summary, faults, status] = await Promise.all([
    new Response(load.stdout).text(),
    new Response(load.stderr).text(),
    load.exited,
  ]);
  if (stopping.aborted) return;
  const outcome = { summary: summary.trim(), faults: faults.split("\n", 20).filter(Boolean) };
  if (status === 0) log.info(outcome, "Read the catalog's sources");
  else log.warn(outcome, "Some of the catalog's sources could not be read");
}

export const catalogSourcesJob = {
  name: "catalog sources",
  schedule: "17 */12 * * *",
  run: reloadSources,
};
