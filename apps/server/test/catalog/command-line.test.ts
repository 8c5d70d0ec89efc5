import { Database } from "bun:sqlite";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { clientFor } from "../client";
import { runCli, serveCli } from "../command-line";
import { folderWith, jsonLines } from "./workbench";

const ZORBLAT = jsonLines({ id: "z", type: "movie", name: "Zorblat", year: 2020 });

async function serve(env) {
  const server = await serveCli(env);
  onTestFinished(server.stop);
  const search = async (q) =>
    (await clientFor(server.url).catalog.search({ q })).items.map(({ id }) => id);
  return { ...server, search };
}

test("a running server has the starter, sees a load without a restart, and stops cleanly", async () => {
  const folder = folderWith({ "mine.jsonl": `${ZORBLAT}\nnonsense` });
  const env = { DATA_DIR: join(folder, "data") };
  const server = await serve(env);
  expect(await server.search("breaking bad")).toContain("breaking-bad-2008");

  // As under `npm run cli`, which moves to the package's root and says where it was called.
  const load = await runCli(["catalog", "load", "mine.jsonl"], {
    ...env,
    INIT_CWD: folder,
    npm_lifecycle_event: "cli",
  });
  expect(load).toMatchObject({
    status: 0,
    stdout: "1 added, 0 updated, 0 unchanged, 1 skipped\n  1 skipped: not valid JSON\n",
  });
  expect(load.stderr).toContain("mine.jsonl, line 2: not valid JSON");
  expect(await server.search("zorblat")).toEqual(["z"]);
  expect(await server.stop()).toBe(0);
});

test("a server answers while a load holds the write lock, and the starter lands after it", async () => {
  const folder = folderWith({ "mine.jsonl": ZORBLAT });
  const env = { DATA_DIR: folder };
  await runCli(["catalog", "load", join(folder, "mine.jsonl")], env);
  using load = new Database(join(folder, "catalog.db"));
  load.run("begin immediate");

  const server = await serve(env);
  expect(await server.search("zorblat")).toEqual(["z"]);
  expect(await server.search("breaking bad")).toEqual([]);
  load.run("commit");
  await expect
    .poll(() => server.search("breaking bad"), { timeout: 30_000 })
    .toContain("breaking-bad-2008");
});

test("CATALOG_SOURCES are read by the server, and one that fails does not stop the others", async () => {
  const files = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: ({ url }) =>
      url.endsWith("/all.jsonl") ? new Response(ZORBLAT) : new Response(null, { status: 404 }),
  });
  onTestFinished(() => files.stop(true));
  const server = await serve({
    DATA_DIR: folderWith(),
    CATALOG_SOURCES: `${files.url}gone, ${files.url}all.jsonl`,
  });
  await expect.poll(() => server.search("zorblat"), { timeout: 30_000 }).toEqual(["z"]);
});

test("a mistake fails its command, with the cause", async () => {
  const env = { DATA_DIR: folderWith() };
  const inMemory = { DATA_DIR: ":memory:", CATALOG_SOURCES: "all.jsonl" };
  for (const [args, cause, settings = env] of [
    [["catalog", "load", "nowhere.jsonl"], "nowhere.jsonl: there is no such file"],
    [["catalog", "load", folderWith()], "the folder holds no files"],
    [["ask", "--region", "USA"], "two-letter region code"],
    [["backup", `${folderWith()}/new/`], "Name a file"],
    [["serve"], "CATALOG_SOURCES: need a folder", inMemory],
  ]) {
    const { status, stderr } = await runCli(args, settings);
    expect([status, stderr]).toEqual([1, expect.stringContaining(cause)]);
  }
});

test.for([
  ["PORT", "eighty"],
  ["HOST", "not a host"],
  ["PUBLIC_URL", "example.com"],
  ["CATALOG_SOURCES", "ftp://example.com/a"],
])("a bad %s stops the start with its name", async ([name, value]) => {
  const { status, stderr } = await runCli(["serve"], { DATA_DIR: folderWith(), [name]: value });
  expect([status, stderr]).toEqual([1, expect.stringContaining(`Bad setting. ${name}:`)]);
});

test("a port in use and a DATA_DIR that is a file stop the start with their names", async () => {
  const { url } = await serve({ DATA_DIR: folderWith() });
  const { port } = new URL(url);
  const second = await runCli(["serve"], { DATA_DIR: folderWith(), PORT: port });
  expect([second.status, second.stderr]).toEqual([1, expect.stringContaining(`PORT ${port}`)]);
  const onFile = await runCli(["serve"], { DATA_DIR: join(folderWith({ file: "" }), "file") });
  expect([onFile.status, onFile.stderr]).toEqual([1, expect.stringContaining("DATA_DIR")]);
});
