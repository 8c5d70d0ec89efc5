import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { clientFor } from "./client";
import { addMember, PASSWORD } from "./members";
import { signInFlow } from "./sign-in-flow";
import { type StandIn, startStandIn } from "./stand-in";

let server: StandIn;
beforeEach(async () => void (server = await startStandIn({ catalog: "empty" })));
afterEach(() => server.stop());

const ada = { name: "Ada", email: "ada@example.com", password: PASSWORD };
const signUpFlow = () => signInFlow(server.url, { prompt: "create" });

describe("the sign-in page", () => {
  test("signs up, returns to the app with its state, and the code gives a token", async () => {
    const flow = signUpFlow();
    const back = new URL((await flow.submit(ada)).headers.get("location"));
    expect(back.href).toMatch(/^tvmovietracker:\/\/signed-in\?/);
    expect(back.searchParams.get("state")).toBe("a state");

    const { access_token, profile } = await flow.exchange(back.searchParams.get("code"));
    expect(profile).toMatchObject({
      email: ada.email,
      displayName: "Ada",
      role: "member",
      cloudAiOptIn: false,
      leaderboardOptIn: false,
    });
    expect(await clientFor(server.url, access_token).account.profile()).toEqual(profile);
  });

  test("signs in whatever the e-mail's letter case and padding", async () => {
    const { id } = await addMember(server, { email: ada.email });
    const token = await signInFlow(server.url).tokenFor({ ...ada, email: " ADA@Example.com " });
    expect((await clientFor(server.url, token).account.profile()).id).toBe(id);
  });

  test("answers a wrong password and an unknown e-mail alike", async () => {
    await addMember(server, { email: ada.email });
    for (const wrong of [{ password: "not the password" }, { email: "nobody@example.com" }]) {
      const response = await signInFlow(server.url).submit({ ...ada, ...wrong });
      expect(response.status).toBe(400);
      expect(await response.text()).toContain("Wrong email or password.");
    }
  });

  test("explains each bad field, and an e-mail that is taken", async () => {
    const page = await (await signUpFlow().submit({ name: " ", email: "x", password: "1" })).text();
    expect(page.match(/<small[^>]*role="alert"/g)).toHaveLength(3);
    await addMember(server, { email: ada.email });
    expect(await (await signUpFlow().submit(ada)).text()).toContain("already has an account");
  });

  test("gives a new member no role or opt-in that the form asks for", async () => {
    const token = await signUpFlow().tokenFor({ ...ada, role: "moderator", cloudAiOptIn: "true" });
    const profile = await clientFor(server.url, token).account.profile();
    expect(profile).toMatchObject({ role: "member", cloudAiOptIn: false });
  });

  test("shows typed text as text, never the password, and allows no script", async () => {
    const markup = '"><b>bold</b>';
    const flow = signInFlow(server.url, { prompt: "create", state: markup });
    const response = await flow.submit({ name: markup, email: markup, password: PASSWORD });
    const page = await response.text();
    expect(page).toContain("&quot;&gt;&lt;b&gt;bold");
    expect(page).not.toMatch(/<b>|<script|correct horse/);
    expect(response.headers.get("content-security-policy")).toContain("default-src 'none'");
  });

  test.each([
    { redirect_uri: "https://elsewhere.example/signed-in" },
    { redirect_uri: "http://127.0.0.1@elsewhere.example/signed-in" },
    { redirect_uri: "http://127.0.0.1/signed-in/../other" },
    { redirect_uri: "otherapp://signed-in" },
    { code_challenge_method: "plain" },
    { code_challenge: "" },
    { client_id: "another-app" },
  ])("refuses a request with %o", async (fault) => {
    const response = await signInFlow(server.url, { prompt: "create", ...fault }).submit(ada);
    expect([response.status, response.headers.get("location")]).toEqual([400, null]);
  });

  test("with PUBLIC_URL set, returns only to the web app at that address", async () => {
    const hosted = await startStandIn({
      catalog: "empty",
      env: { PUBLIC_URL: "https://tv.example" },
    });
    const statusFor = async (origin) =>
      (await fetch(signInFlow(hosted.url, { redirect_uri: `${origin}/signed-in` }).page)).status;
    expect(await statusFor("https://tv.example")).toBe(200);
    expect(await statusFor("http://tv.example")).toBe(400);
    expect(await statusFor(hosted.url)).toBe(400);
    await hosted.stop();
  });

  test("allows ten wrong guesses, even at once, and leaves other members alone", async () => {
    await addMember(server, { email: ada.email });
    const other = await addMember(server);
    const flow = signInFlow(server.url);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => flow.submit({ ...ada, password: "a wrong guess" })),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(await (await flow.submit(ada)).text()).toContain("Try again in 15 minutes.");
    expect((await flow.submit({ ...ada, email: other.email })).status).toBe(303);
  });
});

describe("a code", () => {
  const refusal = { status: 400 };

  test("works once", async () => {
    const flow = signUpFlow();
    const code = await flow.codeFor(ada);
    await flow.exchange(code);
    await expect(flow.exchange(code)).rejects.toMatchObject(refusal);
  });

  test.each([{ code_verifier: "v".repeat(43) }, { redirect_uri: "http://localhost/signed-in" }])(
    "is refused with the wrong %o",
    async (wrong) => {
      const flow = signUpFlow();
      await expect(flow.exchange(await flow.codeFor(ada), wrong)).rejects.toMatchObject(refusal);
    },
  );

  test("expires after a minute", async () => {
    const flow = signUpFlow();
    const code = await flow.codeFor(ada);
    server.setClock("2027-03-10T12:01:00Z");
    await expect(flow.exchange(code)).rejects.toMatchObject(refusal);
  });
});

describe("a session", () => {
  const signedOut = { status: 401 };

  test("ends at sign-out", async () => {
    const { client } = await addMember(server);
    await client.account.signOut();
    await expect(client.account.profile()).rejects.toMatchObject(signedOut);
  });

  test("cannot be made from what the database holds", async () => {
    const [stored] = (await addMember(server)).token.split(".");
    await expect(clientFor(server.url, stored).account.profile()).rejects.toMatchObject(signedOut);
  });

  test("lasts while it is used once a year", async () => {
    const { client, id } = await addMember(server);
    const inYears = (years) => new Date(Date.now() + years * 365 * 86_400_000).toISOString();
    for (const years of [1, 2]) {
      server.setClock(inYears(years));
      expect((await client.account.profile()).id).toBe(id);
    }
    server.setClock(inYears(4));
    await expect(client.account.profile()).rejects.toMatchObject(signedOut);
  });
});
