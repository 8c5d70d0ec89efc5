import type { Settings } from "../../settings";

/**
 * Runs one of this program's commands on the server's data, in a process of its own, so that it takes
 * neither the server's thread nor its memory. The server sees the result through the database.
 */
export async function inOwnProcess(args: string[], settings: Settings, stopping: AbortSignal) {
  const child = Bun.spawn([process.execPath, Bun.main, ...args], {
    env: {
      ...process.env,
      DATA_DIR: settings.DATA_DIR,
      CATALOG_SOURCES: settings.CATALOG_SOURCES.join(","),
    },
    stderr: "pipe",
    signal: stopping,
  });
  const [summary, faults, status] = await Promise.all([
    new Response(child.stdout).text(),
    new Response(child.stderr).text(),
    child.exited,
  ]);
  stopping.throwIfAborted();
  return {
    succeeded: status === 0,
    output: { summary: summary.trim(), faults: faults.split("\n", 20).filter(Boolean) },
  };
}
