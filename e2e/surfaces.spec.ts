import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { addTitle } from "@tracker/library/actions/choices";
import { markNext, markTitle } from "@tracker/library/actions/marks";

import { markButton, queueRow, seedLibrary } from "./support/library";
import { NOW } from "./support/server";
import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const APP_TITLE = "Tv Movie Tracker";
const bar = (page: Page) => page.getByRole("region", { name: "Watching now" });
const chip = (page: Page) => page.getByRole("checkbox", { name: /^Watching now/ });
const badge = (page: Page) => page.evaluate(() => sessionStorage.getItem("badge"));

async function watchFromQueue(page: Page, name: string) {
  await button(page, `More actions: ${name}`).click();
  await button(page.getByRole("dialog"), "Watching now").click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: NOW });
  await page.addInitScript(() => {
    navigator.setAppBadge = async (count) => sessionStorage.setItem("badge", `${count ?? "dot"}`);
    navigator.clearAppBadge = async () => sessionStorage.removeItem("badge");
  });
  await seedLibrary(
    page,
    [
      ["breaking-bad-2008", markNext],
      ["heat-1995", addTitle],
      ["harbor-lights-2026", markTitle()],
      ["the-long-thaw-2027", addTitle],
    ],
    "/ready",
  );
});

test("Watching now counts down in the bar, the tab's title and the badge, then offers the mark", async ({
  page,
}) => {
  await watchFromQueue(page, "Heat");
  await expect(bar(page)).toContainText("2 h 50 min left");
  await expect(page).toHaveTitle("2 h 50 min left · Heat");
  expect(await badge(page)).toBe("170");

  await page.clock.fastForward("02:30:00");
  await page.reload();
  await openTab(page, "Library");
  await expect(bar(page)).toContainText("20 min left");
  await expect(page).toHaveTitle("20 min left · Heat");

  await page.clock.fastForward("23:00:00");
  await expect(page).toHaveTitle("Time's up · Heat");
  expect(await badge(page)).toBe("dot");
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(bar(page), "Mark watched").click();
  await expect(bar(page)).toBeHidden();
  await expect(page).toHaveTitle(APP_TITLE);
  expect(await badge(page)).toBeNull();

  // The offer was answered the next day, and the watch is dated to when the movie ended.
  await page.goto("/title/heat-1995");
  await expect(shown(page, /Mar 10, 2027/)).toBeVisible();
});

test("marking the episode anywhere ends Watching now, and stopping it marks nothing", async ({
  page,
}) => {
  await watchFromQueue(page, "Breaking Bad");
  await expect(bar(page)).toContainText("S1E2");
  await markButton(page, "Breaking Bad").click();
  await expect(bar(page)).toBeHidden();

  await watchFromQueue(page, "Breaking Bad");
  await expect(page).toHaveTitle(/Breaking Bad S1E3$/);
  await button(page, "Stop without marking").click();
  await expect(bar(page)).toBeHidden();
  await expect(queueRow(page, "Breaking Bad")).toContainText("S1E3");
});

test("Watching now starts and stops in every window", async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto("/ready");
  await expect(queueRow(other, "Heat")).toBeVisible();
  await watchFromQueue(page, "Heat");
  await button(bar(other), "Stop without marking").click();
  await expect(bar(page)).toBeHidden();
  await expect(page).toHaveTitle(APP_TITLE);
});

test("a title's page starts Watching now, tracks the title, and makes the offer without the bar", async ({
  page,
}) => {
  await page.goto("/title/chernobyl-2019");
  await chip(page).click();
  await expect(chip(page)).toBeChecked();
  await expect(button(page, "Watching")).toBeVisible();

  await page.clock.fastForward("03:00:00");
  const offer = page.getByRole("status").filter({ hasText: "Finished Chernobyl S1E1?" });
  await button(offer, "Mark watched").click();
  await expect(button(page, "Mark S1E2 watched")).toBeVisible();
  await expect(chip(page)).not.toBeChecked();

  await chip(page).click();
  await expect(chip(page)).toBeChecked();
  await page.clock.fastForward("03:00:00");
  await page.reload();
  await button(page, "Finished? Mark watched").click();
  await expect(button(page, "Mark S1E3 watched")).toBeVisible();
});

test("case 22: Settings previews the viewer's own widgets, which name no episode", async ({
  page,
}) => {
  await expect(queueRow(page, "Breaking Bad")).toContainText("Cat's in the Bag");
  await page.goto("/settings");
  const preview = (heading: string) => page.getByRole("img", { name: new RegExp(`^${heading}:`) });
  await expect(preview("Up Next")).toHaveText(/^UP NEXTBreaking BadS1E2 · \d+ min$/);
  await expect(preview("Coming Up")).toContainText("Harbor Lights");

  await page.getByRole("radio", { name: "Medium" }).click();
  await expect(preview("Up Next")).toHaveAccessibleName(
    /^Up Next: Breaking Bad, S1E2 · \d+ min\. Heat, Movie · 2 h 50 min$/,
  );
  await expect(preview("Up Next")).not.toContainText("Cat's in the Bag");
  // A browser has neither.
  await expect(page.getByText(/to the home screen|Apple Watch/)).toHaveCount(0);
});

test("the tab bar is a landmark that the keyboard moves along", async ({ page }) => {
  const tab = (name: string) => page.getByRole("navigation").getByRole("tab", { name });
  await tab("Home").press("ArrowLeft");
  await expect(tab("Search")).toBeFocused();
  for (const key of ["Home", "ArrowRight", "ArrowRight", "Space"]) await page.keyboard.press(key);
  await expect(tab("Library")).toHaveAttribute("aria-selected", "true");
});
