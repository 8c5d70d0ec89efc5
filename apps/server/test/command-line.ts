import { fileURLToPath } from "node:url";

import type { Environment } from "../src/settings";

const MAIN = fileURLToPath(new URL("../src/cli/main.ts", import.meta.url));

/** Starts the real command line in a process of its own. */
export const spawnCli = (args: string[], env: Environment, cwd?: string) =>
  Bun.spawn([process.execPath, MAIN, ...args], {
    env: { ...process.env, ...env },
    cwd,
    stderr: "pipe",
  });

export async function runCli(args: string[], env: Environment, cwd?: string) {
  const child = spawnCli(args, env, cwd);
  const [stdout, stderr, status] = await Promise.all([
    new Response(child.stdout).text(),
    new Response(child.stderr).text(),
    child.exited,
  ]);
  return { stdout, stderr, status, peakBytes: child.resourceUsage()?.maxRSS ?? Number.NaN };
}

/** Runs `serve` on a free port until it has printed its address. */
export async function serveCli(env: Environment) {
  const child = spawnCli(["serve"], { PORT: "0", ...env });
  let log = "";
  const logged = Array.fromAsync(child.stderr, (chunk) => void (log += Buffer.from(chunk)));
  const { value } = await child.stdout.getReader().read();
  const url = /http\S+/.exec(new TextDecoder().decode(value))?.[0];
  if (!url) throw new Error(`The server did not start: ${await logged.then(() => log)}`);
  return {
    url,
    log: () => log,
    stop() {
      child.kill();
      return child.exited;
    },
  };
}
