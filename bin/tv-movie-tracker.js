#!/usr/bin/env node
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

const bunManifest = createRequire(import.meta.url).resolve("bun/package.json");
const fromBun = createRequire(bunManifest);

// Bun's install script moves the program out of its platform package, and npm may skip that script.
const unmoved = Object.keys(fromBun(bunManifest).optionalDependencies).flatMap((name) =>
  fromBun.resolve
    .paths(name)
    .map((modules) => join(modules, name, "bin", process.platform === "win32" ? "bun.exe" : "bun")),
);
const bun = unmoved.find(existsSync) ?? join(dirname(bunManifest), "bin", "bun.exe");

const program = fileURLToPath(new URL("../apps/server/dist/main.js", import.meta.url));
if (!existsSync(program)) {
  console.error(
    "This copy was never built. Install it from git without --ignore-scripts, or from the file that npm pack writes.",
  );
  process.exit(1);
}

const child = spawn(bun, [program, ...process.argv.slice(2)], { stdio: "inherit" });
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => child.kill(signal));
child.on("error", ({ message }) => {
  console.error(`Bun could not be started. Install the package again. (${message})`);
  process.exit(1);
});
child.on("exit", (code) => process.exit(code ?? 1));
