import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { addTitle, startWatching } from "@tracker/library/actions/choices";

import { PASSWORD, signIn, signInFrom, switchOn } from "./support/account";
import { markButton, queueNames, queueRow, seedLibrary } from "./support/library";
import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const ada = { email: "ada@example.com", name: "Ada" };
const bob = { email: "bob@example.com", name: "Bob" };

async function syncAs(page: Page, account: { email: string; name?: string }) {
  await signIn(page, account);
  await switchOn(page, "Cloud sync");
  await expect(shown(page, "Synced just now")).toBeVisible();
}

/** By taps, which work offline. */
async function openSettings(page: Page) {
  await openTab(page, "Home");
  await button(page, "Account").click();
  await button(page, "Settings").click();
}

async function expectQueue(page: Page, names: string[]) {
  await page.goto("/ready");
  await expect.poll(async () => (await queueNames(page)).sort()).toEqual(names);
}

test.beforeEach(({ page }) => seedLibrary(page, [["chernobyl-2019", startWatching]]));

test("check 8: a mark made in airplane mode reaches a second device", async ({
  page,
  newDevice,
}) => {
  await syncAs(page, ada);
  const second = await newDevice();
  await syncAs(second, { email: ada.email });
  await second.goto("/ready");
  await expect(queueRow(second, "Chernobyl")).toContainText("S1E1");

  await page.goto("/ready");
  await expect(queueRow(page, "Chernobyl")).toBeVisible();
  await page.context().setOffline(true);
  await markButton(page, "Chernobyl").click();
  await expect(queueRow(page, "Chernobyl")).toContainText("S1E2");
  await openSettings(page);
  await expect(shown(page, "1 change waiting")).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, /^Synced just now/)).toBeVisible();
  await second.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(queueRow(second, "Chernobyl")).toContainText("S1E2");
});

test("changes wait through a failing server, a restart and a 401", async ({ page, server }) => {
  await syncAs(page, ada);
  await server.setFault("/api/sync", 500);
  await page.goto("/ready");
  for (const next of ["S1E2", "S1E3", "S1E4"]) {
    await markButton(page, "Chernobyl").click();
    await expect(queueRow(page, "Chernobyl")).toContainText(next);
  }
  await page.goto("/settings");
  await expect(shown(page, "3 changes waiting")).toBeVisible();
  await expect(shown(page, "Sync keeps trying")).toBeVisible();

  await server.setFault("/api/sync", 401);
  await expect(shown(page, `Sign in as ${ada.email}`)).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, "3 changes waiting")).toBeVisible();

  await server.setFault("/api/sync", null);
  await page.reload();
  await signInFrom(button(page, "Sign in"), { email: ada.email });
  await expect(shown(page, /^Synced just now/)).toBeVisible();
});

test("a refused record is named, and the rest are synced", async ({ page, newDevice }) => {
  await seedLibrary(page, [["heat-1995", addTitle]]);
  await page.route("**/api/sync", (route) =>
    route.continue({
      postData: route.request().postData()?.replace('"id":"heat-1995"', '"id":""'),
    }),
  );
  await signIn(page, ada);
  await switchOn(page, "Cloud sync");
  await expect(shown(page, "The server refused 1 item")).toBeVisible();
  await expect(shown(page, /^Heat$/)).toBeVisible();

  const second = await newDevice();
  await syncAs(second, { email: ada.email });
  await expectQueue(second, ["Chernobyl"]);
});

test("another account gets the library only when the viewer says so", async ({ page }) => {
  await syncAs(page, ada);
  await button(page, "Sign out").click();
  const uploads = [];
  page.on("request", (request) => request.method() === "PUT" && uploads.push(request));
  await signIn(page, bob);
  await page.getByRole("switch", { name: "Cloud sync" }).click();
  await expect(shown(page, `last synced with ${ada.email}`)).toBeVisible();
  expect(uploads).toEqual([]);

  await button(page, /^Add it to this account/).click();
  await expect(shown(page, /^Synced just now/)).toBeVisible();
  expect(uploads).toHaveLength(1);
});

test("erasing a device leaves the account's library whole", async ({ page }) => {
  await syncAs(page, ada);
  await button(page, "Erase this device").click();
  await button(page, "Erase").click();
  await page.waitForURL("/");
  await openTab(page, "Ready to Watch");
  await expect(shown(page, "Search to add your first title")).toBeVisible();

  await syncAs(page, { email: ada.email });
  await expectQueue(page, ["Chernobyl"]);
});

test("a member exports their data and deletes their account", async ({ page }) => {
  await syncAs(page, ada);
  const download = page.waitForEvent("download");
  await button(page, /^Export my data/).click();
  expect(JSON.parse(await readFile(await (await download).path(), "utf8"))).toMatchObject({
    profile: { email: ada.email },
    records: [{ id: "chernobyl-2019" }],
  });

  await button(page, "Delete my account").click();
  await page.getByLabel("Current password").fill(PASSWORD);
  await button(page, "Delete account").click();
  await expect(shown(page, "Your account is deleted")).toBeVisible();
  await expectQueue(page, ["Chernobyl"]);
});
