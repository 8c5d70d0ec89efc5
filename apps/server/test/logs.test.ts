import { Database } from "bun:sqlite";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { folderWith } from "./catalog/workbench";
import { clientFor } from "./client";
import { serveCli } from "./command-line";
import { signInFlow } from "./sign-in-flow";

test("failures are logged without a token, password, key or prompt", async () => {
  // It quotes what it was sent, as many a failing service does.
  const failing = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: async (request) => new Response(request.url + (await request.text()), { status: 400 }),
  });
  onTestFinished(() => failing.stop(true));
  const DATA_DIR = folderWith();
  const server = await serveCli({
    DATA_DIR,
    LOG_LEVEL: "debug",
    MODEL_URL: `${failing.url}v1`,
    MODEL_NAME: "any",
    MODEL_KEY: "hush-model",
    NEWS_FEEDS: `http://me:hush-feed@${failing.url.host}/feed?key=hush-feed`,
    CATALOG_SOURCES: `${failing.url}titles?key=hush-catalog`,
  });
  onTestFinished(server.stop);

  const account = { name: "Ada", email: "ada@example.com", password: "hush-password" };
  const token = await signInFlow(server.url, { prompt: "create" }).tokenFor(account);
  await signInFlow(server.url).submit({ ...account, password: "hush-mistyped" });
  const client = clientFor(server.url, token);
  await client.account.update({ cloudAiOptIn: true });
  const input = { kind: "prompt", text: "a comedy, hush-prompt" };
  await client.picks.cloud({
    input,
    history: [],
    unwantedIds: [],
    region: "US",
    today: "2027-03-10",
  });

  using members = new Database(join(DATA_DIR, "members.db"));
  members.run("drop table sessions");
  await expect(client.account.profile()).rejects.toMatchObject({ status: 500 });
  await signInFlow(server.url).submit(account);

  for (const failure of ["MODEL_URL", "news feed", "catalog's sources", "A call failed"])
    await expect.poll(server.log, { timeout: 30_000 }).toContain(failure);
  expect(server.log()).not.toContain("hush");
  expect(server.log()).not.toContain(token.split(".")[0]);
});
