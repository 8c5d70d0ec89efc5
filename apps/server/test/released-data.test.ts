import { Database } from "bun:sqlite";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";

import { create, extract } from "tar";
import { expect, onTestFinished, test } from "vitest";

import { folderWith } from "./catalog/workbench";
import { runCli } from "./command-line";
import { PASSWORD } from "./members";
import { signInFlow } from "./sign-in-flow";
import { startStandIn } from "./stand-in";

// Written by release 1.0.0, and never to be made again: its data folder, its backup of that folder, and
// what its server answered to a member.
const fixture = (name) => fileURLToPath(new URL(`fixtures/1.0.0/${name}`, import.meta.url));
const { token, answers } = JSON.parse(readFileSync(fixture("answers.json"), "utf8"));

function unpacked(name) {
  const folder = folderWith();
  extract({ file: fixture(name), cwd: folder, sync: true });
  return folder;
}

function rowCounts(folder) {
  const counts = {};
  for (const name of ["members.db", "catalog.db"]) {
    using db = new Database(join(folder, name));
    const tables =
      "select name from pragma_table_list where type = 'table' and name not glob '*_migrations' and name not glob 'sqlite*'";
    for (const [table] of db.query(tables).values())
      counts[table] = db.query(`select count(*) from ${table}`).values()[0][0];
  }
  return counts;
}

async function expectWhole(folder) {
  // The stories of a feed that is not listed would be dropped.
  const env = { DATA_DIR: folder, NEWS_FEEDS: "/feeds/harbour.xml" };
  const { url, client, stop } = await startStandIn({ catalog: "empty", env });
  onTestFinished(stop);
  expect(rowCounts(folder)).toMatchObject(rowCounts(unpacked("data.tar.gz")));

  for (const [path, answer] of Object.entries(answers)) {
    const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
    expect(await response.json(), path).toMatchObject(answer);
  }
  expect((await client.news({})).items).toContainEqual(
    expect.objectContaining({
      source: "Harbour News",
      titles: [expect.objectContaining({ id: "salt-road-1997" })],
    }),
  );
  const signIn = await signInFlow(url).submit({ email: "ben@example.com", password: PASSWORD });
  expect(signIn.status).toBe(303);
}

const contents = (folder) =>
  Object.fromEntries(
    readdirSync(folder).map((name) => [name, Bun.hash(readFileSync(join(folder, name)))]),
  );

function makeNewer(file) {
  using db = new Database(file);
  db.run("insert into __drizzle_migrations (hash, created_at) values ('later', 9e15)");
}

test("the data folder of 1.0.0 opens whole", () => expectWhole(unpacked("data.tar.gz")));

test("a backup of 1.0.0 restores whole", async () => {
  const file = join(
    folderWith({ backup: gunzipSync(readFileSync(fixture("backup.tar.gz"))) }),
    "backup",
  );
  const folder = folderWith();
  expect(await runCli(["restore", file], { DATA_DIR: folder })).toMatchObject({ status: 0 });
  await expectWhole(folder);
});

test.for(["members.db", "catalog.db"])(
  "a newer %s is refused, and all data left untouched",
  async (name) => {
    const folder = unpacked("data.tar.gz");
    makeNewer(join(folder, name));
    const before = contents(folder);
    const { status, stderr } = await runCli(["serve"], { DATA_DIR: folder, PORT: "0" });
    expect([status, stderr]).toEqual([
      1,
      expect.stringContaining(`${name} was written by a newer version`),
    ]);
    expect(contents(folder)).toEqual(before);
  },
);

const MANIFEST = "tv-movie-tracker-backup.json";

test.for(
  Object.entries({
    format: (folder) => writeFileSync(join(folder, MANIFEST), '{"format":2}'),
    database: (folder) => makeNewer(join(folder, "members.db")),
  }),
)("a backup with a newer %s is refused, and all data left untouched", async ([, change]) => {
  const parts = unpacked("backup.tar.gz");
  change(parts);
  const file = join(parts, "newer");
  create({ file, cwd: parts, sync: true }, [MANIFEST, "members.db", "catalog.db", "secret"]);

  const folder = unpacked("data.tar.gz");
  const before = contents(folder);
  const { status, stderr } = await runCli(["restore", file], { DATA_DIR: folder });
  expect([status, stderr]).toEqual([
    1,
    `${file} was written by a newer version. Upgrade to restore it.\n`,
  ]);
  expect(contents(folder)).toEqual(before);
});
