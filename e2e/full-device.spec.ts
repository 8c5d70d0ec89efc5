import type { Page } from "@playwright/test";

import { addTitle } from "@tracker/library/actions/choices";
import { markNext } from "@tracker/library/actions/marks";

import { signIn, switchOn } from "./support/account";
import { picks, say } from "./support/assistant";
import { readStore, smallDevice } from "./support/device";
import { chooseFiles } from "./support/importing";
import { markButton, queueRow, seedLibrary } from "./support/library";
import { button, openTab, shown } from "./support/steps";
import { test as base, expect } from "./support/test";

const test = base.extend<{ disk: Awaited<ReturnType<typeof smallDevice>> }>({
  disk: async ({ page, server }, provide) => {
    const disk = await smallDevice(page, server.url);
    await seedLibrary(page, [["chernobyl-2019", markNext]], "/ready");
    await expect(queueRow(page, "Chernobyl")).toBeVisible();
    await provide(disk);
  },
});

const warning = (page: Page, text: string | RegExp) =>
  page.getByRole("alert").filter({ hasText: text }).first();
const NOT_SAVED = "That wasn't saved. Free some space";

/** Opens a screen and waits out the cache's own warning, which would take another's place. */
async function openFull(page: Page, path: string) {
  await page.goto(path);
  await expect(warning(page, "pages aren't kept for offline use")).toBeVisible();
}

test("a mark is refused in words, and goes through once there is room", async ({ page, disk }) => {
  await disk.fill();
  await openFull(page, "/title/chernobyl-2019");
  await button(page, "Mark S1E2 watched").click();
  await expect(warning(page, NOT_SAVED)).toBeVisible();
  await expect(page.getByText(/^Marked /)).toHaveCount(0);

  await page.goto("/ready");
  await expect(queueRow(page, "Chernobyl")).toContainText("S1E2");
  await disk.free();
  await markButton(page, "Chernobyl").click();
  await expect(queueRow(page, "Chernobyl")).toContainText("S1E3");
});

test("a note and a list keep their text until they can be saved", async ({ page, disk }) => {
  await disk.fill();
  await page.goto("/library?tab=lists");
  await button(page, "New list").click();
  await page.getByLabel("Name", { exact: true }).fill("Sunday");
  await button(page, "Create list").click();
  await expect(warning(page, "That wasn't saved. Your text is kept")).toBeVisible();
  await expect(button(page, /^Sunday/)).toHaveCount(0);

  await openFull(page, "/title/heat-1995");
  await button(page, "Add a note").click();
  await page.getByRole("textbox", { name: "Your note" }).fill("The diner scene.");
  await button(page, "Save note").click();
  await expect(warning(page, "That wasn't saved. Your text is kept")).toBeVisible();
  await expect(warning(page, NOT_SAVED)).toBeVisible();
  await disk.free();
  await button(page, "Save note").click();
  await expect(button(page, "Your note The diner scene.")).toBeVisible();
});

test("an import and a title added by hand say so, and change nothing", async ({ page, disk }) => {
  await disk.fill();
  const before = await readStore(page, "library");
  await page.goto("/import");
  await chooseFiles(page, { "n.csv": "Title,Date\nHeat,2020-06-25\nUp,2020-06-26\n" });
  await button(page, "Import").click();
  await expect(warning(page, NOT_SAVED)).toBeVisible();
  await expect(button(page, /Undo last import/)).toHaveCount(0);

  await page.goto("/add-title?name=Our Summer");
  await button(page, "Add to library").click();
  await expect(warning(page, NOT_SAVED)).toBeVisible();
  await expect(page.getByLabel("Name")).toHaveValue("Our Summer");
  expect(await readStore(page, "library")).toEqual(before);
});

test("a download stops with a sentence, and finishes once there is room", async ({
  page,
  disk,
  newDevice,
}) => {
  await signIn(page, { email: "ada@example.com", name: "Ada" });
  await switchOn(page, "Cloud sync");
  await expect(shown(page, "Synced just now")).toBeVisible();
  await disk.fill();

  const other = await newDevice();
  await seedLibrary(other, [["heat-1995", addTitle]]);
  await signIn(other, { email: "ada@example.com" });
  await switchOn(other, "Cloud sync");
  await expect(shown(other, "Synced just now")).toBeVisible();

  await page.goto("/settings");
  await expect(shown(page, "out of space, so sync has stopped")).toBeVisible();
  await expect(page.getByText(/^Synced /)).toHaveCount(0);
  await disk.free();
  await page.goto("/ready");
  await expect(queueRow(page, "Heat")).toBeVisible();
});

test("a preference holds for now, with a warning", async ({ page, disk }) => {
  await disk.fill();
  await page.goto("/settings");
  await button(page, /^Region/).click();
  await page.getByRole("textbox", { name: "Find a country" }).fill("icel");
  await page.getByRole("radio", { name: "Iceland" }).click();
  await expect(warning(page, "lasts only until you close the app. Free some")).toBeVisible();
  await expect(button(page, /^Region.*Iceland/)).toBeVisible();
});

test("Home and the assistant work without their caches", async ({ page, disk }) => {
  await disk.fill();
  await openFull(page, "/");
  await expect(shown(page, "Featured today")).toBeVisible();
  await openTab(page, "Assistant");
  await say(page, "thrillers");
  await expect(picks(page).first()).toBeVisible();
  await expect(warning(page, /Free some/)).toBeVisible();
});
