import { afterAll, expect, test } from "vitest";

import { addMember } from "./members";
import { startStandIn } from "./stand-in";

const completion = (content: string) => Response.json({ choices: [{ message: { content } }] });
const SCRIPT: Record<string, () => Response | Promise<Response>> = {
  "somewhat spacefaring": () => completion('{"type":"movie","genres":["Sci-Fi"]}'),
  "comedy movies": () => completion("You would love The Invented Film."),
  "comedy films": () => new Response("Out of memory", { status: 500 }),
  "comedy flicks": () => new Promise(() => {}),
};

const received: { path: string; key: string | null; body: object }[] = [];
const model = Bun.serve({
  hostname: "127.0.0.1",
  port: 0,
  async fetch(request) {
    const body = await request.json();
    received.push({
      path: new URL(request.url).pathname,
      key: request.headers.get("authorization"),
      body,
    });
    return SCRIPT[body.messages.at(-1).content]();
  },
});
const standIn = await startStandIn({
  env: { MODEL_URL: `${model.url}v1`, MODEL_NAME: "scripted", MODEL_KEY: "open sesame" },
});
const { client } = await addMember(standIn, { cloudAiOptIn: true });
afterAll(async () => {
  await standIn.stop();
  void model.stop(true);
});

const ask = (text: string) =>
  client.picks.cloud({
    input: { kind: "prompt", text },
    history: [{ titleId: "heat-1995", status: "completed" }],
    unwantedIds: [],
    region: "US",
    today: "2027-03-10",
  });

test("the operator's model reads the request, and learns nothing of the library", async () => {
  const { result, notes } = await ask("somewhat spacefaring");
  expect(notes).toEqual([]);
  expect(result.cards.map(({ title }) => title.name)).toContain("Interstellar");
  expect(result.cards.every(({ title }) => title.genres.includes("Sci-Fi"))).toBe(true);
  expect(received[0]).toMatchObject({
    path: "/v1/chat/completions",
    key: "Bearer open sesame",
    body: { model: "scripted" },
  });
  expect(JSON.stringify(received[0])).not.toContain("heat-1995");
});

test.each([
  ["talks nonsense", "comedy movies"],
  ["fails", "comedy films"],
  ["never answers", "comedy flicks"],
])("when it %s, the parser answers with a notice", { timeout: 20_000 }, async (_, prompt) => {
  const { result, notes } = await ask(prompt);
  expect(notes).toEqual([{ kind: "model-failed" }]);
  expect(result.cards.map(({ title }) => title.name)).toContain("Groundhog Day");
});
