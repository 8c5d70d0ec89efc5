import type { Page } from "@playwright/test";

import { signIn, switchOn } from "./support/account";
import { chips, engineOption, openEngines, picks, reply, say } from "./support/assistant";
import { button } from "./support/steps";
import { expect, test } from "./support/test";

const ADA = { email: "ada@example.com", name: "Ada" };

async function useCloud(page: Page) {
  await signIn(page, ADA);
  await switchOn(page, "Cloud AI");
  await page.goto("/assistant");
  await openEngines(page);
  await engineOption(page, "Cloud").click();
}

/** Stands in for the browser's Prompt API. It answers by the prompt, and never to one it lacks. */
const scriptModel = (page: Page, status: string, answers: Record<string, string> = {}) =>
  page.addInitScript(
    (script) =>
      Object.assign(globalThis, {
        LanguageModel: {
          availability: async () => script.status,
          create: async () => {
            script.status = "available";
            return {
              prompt: async (text: string) => script.answers[text] ?? new Promise(() => {}),
              destroy() {},
            };
          },
        },
      }),
    { status, answers },
  );

test("check 7: signed out, Cloud is disabled with a message to sign in and opt in", async ({
  page,
}) => {
  await page.goto("/assistant");
  await openEngines(page);
  await expect(engineOption(page, "Cloud")).toBeDisabled();
  await expect(engineOption(page, "Cloud")).toContainText("Sign in and opt in to Cloud AI");
  await expect(engineOption(page, "Local picks")).toBeChecked();
});

test("signed in, Cloud still waits for the opt-in", async ({ page }) => {
  await signIn(page, ADA);
  await page.goto("/assistant");
  await openEngines(page);
  await expect(engineOption(page, "Cloud")).toBeDisabled();
  await expect(engineOption(page, "Cloud")).toContainText("Opt in to Cloud AI");
});

test("Cloud answers, and local picks carry on the same request when it fails or stalls", async ({
  page,
  server,
}) => {
  test.slow();
  await useCloud(page);
  const call = page.waitForResponse("**/api/picks/cloud");
  await say(page, "thrillers");
  expect((await call).status()).toBe(200);
  await expect(reply(page)).not.toContainText("local picks");

  for (const [fault, prompt] of [
    [500, "only movies"],
    ["timeout", "no horror"],
  ] as const) {
    await server.setFault("/api/picks/cloud", fault);
    await say(page, prompt);
    await expect(reply(page)).toContainText("Cloud didn't answer, so these are local picks.");
    await expect(picks(page).first()).toBeVisible();
  }
  await expect(chips(page)).toHaveText(["Thriller", "Movies", "No Horror"]);
});

test("a 403 greys Cloud and says why", async ({ page, server }) => {
  await useCloud(page);
  await server.setFault("/api/picks/cloud", 403);
  await say(page, "thrillers");
  await expect(picks(page).first()).toBeVisible();
  await openEngines(page);
  await expect(engineOption(page, "Cloud")).toBeDisabled();
  await expect(engineOption(page, "Cloud")).toContainText("doesn't allow Cloud for your account");

  await button(page, "Try Cloud again").click();
  await expect(button(page, "Engine: Cloud")).toBeVisible();
});

test("a 401 signs out and leaves local picks working", async ({ page, server }) => {
  await useCloud(page);
  await server.setFault("/api/picks/cloud", 401);
  await say(page, "thrillers");
  await expect(reply(page)).toContainText("Cloud needs you to sign in");
  await expect(picks(page).first()).toBeVisible();
  await openEngines(page);
  await expect(engineOption(page, "Cloud")).toContainText("Sign in and opt in");
});

test("On-device is hidden where the browser has no model", async ({ page }) => {
  await scriptModel(page, "unavailable");
  await page.goto("/assistant");
  await openEngines(page);
  await expect(page.getByRole("radio")).toHaveText([/^Cloud/, /^Local picks/]);
});

test("On-device is greyed until its model is downloaded, then reads requests and falls back", async ({
  page,
}) => {
  await scriptModel(page, "downloadable", {
    "peplum for the young'uns": '{"type":"movie","genres":["Animation"]}',
    "no comedy": "I recommend The Invented Film!",
  });
  await page.goto("/assistant");
  await openEngines(page);
  await expect(engineOption(page, "On-device")).toBeDisabled();
  await expect(engineOption(page, "On-device")).toContainText("has to download");
  await button(page, "Download the model").click();
  await expect(button(page, "Engine: On-device")).toBeVisible();

  await say(page, "peplum for the young'uns");
  await expect(chips(page)).toHaveText(["Animation", "Movies"]);

  for (const prompt of ["no comedy", "no horror"]) {
    await say(page, prompt);
    await expect(reply(page)).toContainText("The language model gave no usable answer");
  }
  await expect(chips(page)).toHaveText(["Animation", "Movies", "No Comedy", "No Horror"]);
});
