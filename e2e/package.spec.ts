import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

import { expect, test } from "@playwright/test";

import { shown } from "./support/steps";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const run = (program: string, args: string[], cwd: string) =>
  execFileSync(program, args, { cwd, encoding: "utf8", stdio: "pipe" }).trim();

/** Lays the package out as npm would, beside the checkout's Bun, so that no registry is needed. */
function install(folder: string) {
  const installed = join(folder, "node_modules/tv-movie-tracker");
  mkdirSync(installed, { recursive: true });
  const tarball = run("npm", ["pack", "--ignore-scripts", "--pack-destination", folder], ROOT);
  run("tar", ["-xzf", join(folder, tarball), "--strip-components=1"], installed);
  symlinkSync(join(ROOT, "node_modules/bun"), join(folder, "node_modules/bun"));
  return installed;
}

test("the packed product runs outside the checkout, and keeps its data out of the package", async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), "tracker-package-"));
  const installed = install(folder);
  const files = () => readdirSync(installed, { recursive: true, encoding: "utf8" });
  const packed = files();
  expect(packed.filter((file) => /\.(?:tsx?|map)$|snapshot/.test(file))).toEqual([]);

  const program = join(installed, "bin/tv-movie-tracker.js");
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    XDG_DATA_HOME: join(folder, "data"),
    PORT: "0",
  };
  const server = spawn("node", [program, "serve"], { cwd: folder, env, detached: true });
  const exited = once(server, "exit");
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), "line"), exited]);
    expect(line).toMatch(/^Serving at http:\/\/127\.0\.0\.1:/);
    await page.goto(`${line.split(" ").at(-1)}/title/breaking-bad-2008`);
    await expect(shown(page, "Bryan Cranston")).toBeVisible();
    expect(run("node", [program, "serve", "--help"], folder)).toContain("DATA_DIR");

    // As Ctrl-C does: to the whole group, so that Bun hears it twice.
    process.kill(-server.pid!, "SIGINT");
    expect(await exited).toEqual([0, null]);
    expect(files()).toEqual(packed);
    expect(readdirSync(folder, { recursive: true })).toContainEqual(
      expect.stringMatching(/tv-movie-tracker\/catalog\.db$/),
    );
  } finally {
    server.kill();
    rmSync(folder, { recursive: true, force: true });
  }
});
