import { afterEach, expect, test } from "vitest";

import { addMember } from "./members";
import { startStandIn } from "./stand-in";

let server;
afterEach(() => server.stop());

const post = (body) =>
  fetch(`${server.url}/api/titles/refresh`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body,
  });

const statuses = async (headersOfEach) => {
  const answers = [];
  for (const headers of headersOfEach)
    answers.push((await fetch(`${server.url}/api/health`, { headers })).status);
  return answers;
};
const from = (address) => ({ "x-forwarded-for": address });

test("a body over the limit is refused with the limit named", async () => {
  server = await startStandIn();
  const response = await post(JSON.stringify({ held: [], padding: "x".repeat(4 * 1024 * 1024) }));
  expect(response.status).toBe(413);
  expect(await response.json()).toMatchObject({
    code: "PAYLOAD_TOO_LARGE",
    message: expect.stringContaining("4 MB"),
  });
});

test.each([17, 100_000])("a body nested %i levels deep is refused", async (levels) => {
  server = await startStandIn();
  const response = await post(`{"held":[],"extra":${"[".repeat(levels)}${"]".repeat(levels)}}`);
  expect(response.status).toBe(400);
  expect((await post('{"held":[]}')).status).toBe(200);
});

test("a very long list and a large form are refused before they are looked at", async () => {
  server = await startStandIn();
  const list = await post(JSON.stringify({ held: Array(50_001).fill(0) }));
  expect([list.status, (await list.json()).message]).toEqual([
    400,
    "A list may hold at most 50000 items.",
  ]);
  const form = await fetch(`${server.url}/api/titles/refresh`, {
    method: "POST",
    body: new URLSearchParams({ padding: "x".repeat(17_000) }),
  });
  expect([form.status, (await form.json()).message]).toEqual([
    413,
    expect.stringContaining("16 kB"),
  ]);
});

test("sync counts by session, and a made-up token counts against its address", async () => {
  server = await startStandIn({ env: { RATE_LIMIT: "1" } });
  const { token } = await addMember(server);
  const answers = [];
  for (const each of ["one", "two", token, token]) {
    const headers = { authorization: `Bearer ${each}` };
    answers.push((await fetch(`${server.url}/api/sync`, { headers })).status);
  }
  expect(answers).toEqual([401, 429, 200, 429]);
});

test("requests past the rate are refused, whatever address the client claims", async () => {
  server = await startStandIn({ env: { RATE_LIMIT: "2" } });
  expect(await statuses([from("a"), from("b"), from("c")])).toEqual([200, 200, 429]);
  const refused = await fetch(`${server.url}/api/health`);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await refused.json()).message).toContain("2 requests a minute");
});

test("behind a trusted proxy, each address that it reports has its own rate", async () => {
  server = await startStandIn({ env: { RATE_LIMIT: "1", TRUST_PROXY: "true" } });
  expect(await statuses([from("a"), from("b"), from("claimed, a")])).toEqual([200, 200, 429]);
});

test("answers carry security headers and allow no other origin", async () => {
  server = await startStandIn();
  const { headers } = await fetch(`${server.url}/api/health`, {
    headers: { origin: "https://other.example" },
  });
  expect(headers.get("access-control-allow-origin")).toBeNull();
  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test("HEAD is answered as GET is, without the body", async () => {
  server = await startStandIn();
  const response = await fetch(`${server.url}/api/health`, { method: "HEAD" });
  expect([response.status, await response.text()]).toEqual([200, ""]);
});
