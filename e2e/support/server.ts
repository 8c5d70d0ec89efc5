import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const STAND_IN = fileURLToPath(new URL("../../apps/server/test/stand-in.ts", import.meta.url));
const BUN = fileURLToPath(new URL("../../node_modules/.bin/bun", import.meta.url));

/** The stand-in's clock, which browsers start from too. */
export const NOW = "2027-03-10T12:00:00Z";

export interface ServerOptions {
  catalog?: "fixture" | "starter" | "empty";
  env?: Record<string, string>;
}

/** Runs the real server on in-memory databases, in a process of its own. */
export async function spawnServer({ catalog = "fixture", env }: ServerOptions = {}) {
  const child = spawn(BUN, [STAND_IN, "--catalog", catalog], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const [url] = (await Promise.race([
    once(createInterface(child.stdout), "line"),
    exited.then(() => [undefined]),
  ])) as [string?];
  if (!url) throw new Error("The stand-in stopped before it printed its address.");

  async function control(name: string, body: string) {
    const response = await fetch(`${url}/test/${name}`, { method: "POST", body });
    if (!response.ok) throw new Error(`/test/${name}: ${await response.text()}`);
    return response;
  }

  return {
    url,
    control,
    setFault: (prefix: string, fault: "timeout" | 500 | 401 | 403 | null) =>
      control("fault", JSON.stringify({ prefix, fault })),
    setClock: (now: string) => control("clock", JSON.stringify({ now })),
    load: (lines: object[]) =>
      control("catalog", lines.map((line) => JSON.stringify(line)).join("\n")),
    async stop() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}

export type Server = Awaited<ReturnType<typeof spawnServer>>;
