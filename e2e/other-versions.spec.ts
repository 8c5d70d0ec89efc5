import { readFileSync } from "node:fs";

import { markNext } from "@tracker/library/actions/marks";

import { signIn, switchOn } from "./support/account";
import { pickNames, say, picks } from "./support/assistant";
import { readStore, restoreDevice } from "./support/device";
import { chooseFiles, undoLastImport } from "./support/importing";
import { markButton, queueRow, seedLibrary } from "./support/library";
import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const released = (name: string) =>
  readFileSync(
    new URL(`../packages/library/test/fixtures/release-1/${name}`, import.meta.url),
    "utf8",
  );

async function expectReleasedLibrary(page) {
  await page.goto("/ready");
  await expect(queueRow(page, "Breaking Bad")).toContainText("S1E3");
  await expect(queueRow(page, "Lantern Street")).toContainText("S1E2");
  const screens = {
    "/title/heat-1995": ["Completed", "9/10", '"Twice" 🎬'],
    "/library?tab=lists": ["Sunday"],
    "/unmatched": ["Der Salzweg"],
    "/not-interested": ["Collateral"],
    "/recap/2018": ["Alien"],
  };
  for (const [path, texts] of Object.entries(screens)) {
    await page.goto(path);
    for (const text of texts) await expect(shown(page, text)).toBeVisible();
  }
  await page.goto("/search");
  await openTab(page, "People");
  await expect(button(page, "Following Michael Mann")).toBeVisible();
}

test("all that release 1 stored on a device opens, with no server to help", async ({
  page,
  server,
}) => {
  const device = released("device.json").replace("http://127.0.0.1:3000", server.url);
  await restoreDevice(page, JSON.parse(device));
  await server.setFault("/api", 500);
  await expectReleasedLibrary(page);

  await page.goto("/settings");
  for (const text of ["ada@example.com", "1 change waiting", "Iceland"])
    await expect(shown(page, text)).toBeVisible();
  await page.goto("/customize-home");
  await expect(page.getByRole("switch", { name: "Show Upcoming" })).not.toBeChecked();
  await page.goto("/assistant");
  await expect.poll(() => pickNames(page)).toContain("The Town");

  await page.goto("/import");
  await undoLastImport(page);
  await page.goto("/history");
  await expect(shown(page, "Heat")).toBeVisible();
  await expect(page.getByText("Alien")).toHaveCount(0);

  await server.setFault("/api", null);
  await page.goto("/title/dune-2021");
  await button(page, /^Add a note Draft/).click();
  await expect(page.getByRole("textbox", { name: "Your note" })).toHaveValue("Half a thought");
  await page.goto("/assistant");
  await say(page, "only movies");
  await expect(picks(page).first()).toBeVisible();
});

test("an export of release 1 imports whole", async ({ page }) => {
  await page.goto("/import");
  await chooseFiles(page, { "library.json": released("export.json") });
  await button(page, "Import").click();
  await expect(shown(page, "Added 5 titles and 7 watches.")).toBeVisible();
  await expectReleasedLibrary(page);
});

test("a library from a newer release is refused by every action, and left as it is", async ({
  page,
}) => {
  const library = { ...JSON.parse(released("device.json")).stores.library, format: "2" };
  await restoreDevice(page, { stores: { library }, localStorage: {} });
  const refusal = page.getByRole("alert").filter({ hasText: "Update the app to use it." });
  const actions = {
    "/title/up-2009": () => button(page, "Mark watched").click(),
    "/settings": () => button(page, /Export library/).click(),
    "/import": () => chooseFiles(page, { "library.json": released("export.json") }),
  };
  for (const [path, act] of Object.entries(actions)) {
    await page.goto(path);
    await expect(page.getByRole("dialog")).toContainText("A newer version of the app saved this");
    await button(page, "OK").click();
    await act();
    await expect(refusal).toBeVisible();
  }
  expect(await readStore(page, "library")).toEqual(library);
});

test("an export from a newer release is refused by name", async ({ page }) => {
  await page.goto("/import");
  await chooseFiles(page, {
    "later.json": released("export.json").replace('"version":1', '"version":2'),
  });
  await expect(page.getByRole("alert")).toHaveText(/later.json was written by a newer version/);
  expect(Object.keys(await readStore(page, "library")).join()).not.toContain("record:");
});

test("records synced by a newer release stay on the server, and tracking goes on", async ({
  page,
}) => {
  await seedLibrary(page, [["chernobyl-2019", markNext]]);
  await signIn(page, { email: "ada@example.com", name: "Ada" });
  const methods = new Set();
  await page.route("**/api/sync*", async (route) => {
    methods.add(route.request().method());
    const answer = await (await route.fetch()).json();
    const items = [{ kind: "title", id: "heat-1995", fields: {}, yetToCome: true }];
    await route.fulfill({ json: { ...answer, format: 99, items } });
  });
  await switchOn(page, "Cloud sync");
  await expect(page.getByRole("alert")).toHaveText("Update the app to go on syncing.");

  await page.goto("/ready");
  await markButton(page, "Chernobyl").click();
  await expect(queueRow(page, "Chernobyl")).toContainText("S1E3");
  expect(JSON.stringify(await readStore(page, "library"))).not.toContain("heat-1995");
  expect([...methods]).toEqual(["GET"]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
