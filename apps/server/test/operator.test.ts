import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterEach, beforeEach, expect, test } from "vitest";

import { markTitle } from "@tracker/library/actions/marks";

import { movie } from "../../../packages/library/test/support/titles";
import { clientFor } from "./client";
import { runCli, spawnCli } from "./command-line";
import { PASSWORD, watchOn } from "./members";
import { signInFlow } from "./sign-in-flow";
import { phoneOf } from "./sync/devices";

const account = { name: "Ada", email: "ada@example.com", password: PASSWORD };

let folder, env, file, child, url, token;
const ada = { id: "", email: account.email, client: undefined };

async function serve() {
  child = spawnCli(["serve"], { ...env, PORT: "0" });
  const { value } = await child.stdout.getReader().read();
  [url] = /http\S+/.exec(new TextDecoder().decode(value));
  token ??= await signInFlow(url, { prompt: "create" }).tokenFor(account);
  ada.client = clientFor(url, token);
  ada.id = (await ada.client.account.profile()).id;
}

function kill() {
  child.kill("SIGKILL");
  return child.exited;
}

const storedIds = async () => (await ada.client.sync.pull({})).items.map(({ id }) => id).sort();
const cli = (...args) => runCli(args, env);

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "operator-"));
  env = { DATA_DIR: join(folder, "data"), LOG_LEVEL: "error" };
  file = join(folder, "backup.tar");
  token = undefined;
  await serve();
});
afterEach(async () => {
  await kill();
  rmSync(folder, { recursive: true });
});

test("acknowledged writes and sessions survive killing the server mid-stream", async () => {
  const acknowledged = [];
  for (let count = 0; count < 30; count++) {
    await watchOn(ada, [`title-${count}`]);
    acknowledged.push(`title-${count}`);
  }
  await Promise.allSettled([watchOn(ada, ["in flight"]), kill()]);
  await serve();
  expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged));
});

test("a backup of a running server restores elsewhere, and a device sends what is newer", async () => {
  const phone = await phoneOf(ada);
  await phone.change(movie("before"), markTitle());
  await phone.sync(ada);
  expect(await cli("backup", file)).toMatchObject({ status: 0 });
  expect(statSync(file).mode & 0o077).toBe(0);
  await phone.change(movie("after"), markTitle());
  await phone.sync(ada);
  expect((await cli("restore", file)).stderr).toContain("Stop the server");

  await kill();
  env.DATA_DIR = join(folder, "new machine");
  expect(await cli("restore", file)).toMatchObject({ status: 0 });
  // A journal would mean that the databases were moved while open.
  expect(readdirSync(env.DATA_DIR).sort()).toEqual(["catalog.db", "members.db", "secret"]);
  await serve();
  expect(await storedIds()).toEqual(["before"]);
  await phone.sync(ada);
  expect(await storedIds()).toEqual(["after", "before"]);
});

test("restore refuses a bad file, mends damaged data, and keeps what it replaces", async () => {
  await watchOn(ada, ["kept"]);
  await cli("backup", file);
  await kill();

  const other = join(folder, "other");
  writeFileSync(other, readFileSync(file).subarray(0, 20_000));
  expect((await cli("restore", other)).stderr).toContain("damaged or incomplete");
  writeFileSync(other, "someone's notes");
  expect((await cli("restore", other)).stderr).toContain('not a file that "backup" wrote');
  expect((await cli("backup", other)).stderr).toContain("is not a backup");

  writeFileSync(join(env.DATA_DIR, "members.db"), "damaged");
  const [, setAside] = /is in (.+)\.$/m.exec((await cli("restore", file)).stdout);
  expect(existsSync(join(setAside, "members.db"))).toBe(true);
  await serve();
  expect(await storedIds()).toEqual(["kept"]);
});

test("user promote and user reset-password act on a running server", async () => {
  expect(await cli("user", "promote", "nobody@example.com")).toMatchObject({ status: 1 });
  await cli("user", "promote", "ADA@example.com");
  expect((await ada.client.account.profile()).role).toBe("moderator");

  const password = (await cli("user", "reset-password", account.email)).stdout.trim();
  await expect(ada.client.account.profile()).rejects.toMatchObject({ status: 401 });
  expect((await signInFlow(url).submit(account)).status).toBe(400);
  expect((await signInFlow(url).submit({ ...account, password })).status).toBe(303);
});
