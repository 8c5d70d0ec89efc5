import type { Page } from "@playwright/test";

import { rateTitle } from "@tracker/library/actions/choices";
import { addWatch, markTitle } from "@tracker/library/actions/marks";

import { seedLibrary } from "./support/library";
import { button, longPress, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

async function expectFigures(page: Page, ...figures: string[]) {
  for (const name of figures)
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
}

async function openStats(page: Page) {
  await openTab(page, "Home");
  await button(page, "Account").click();
  await button(page, "Stats").click();
}

// Heat is 170 minutes, seen twice. Chernobyl is five episodes of 62, on New Year's Eve in New York.
test.beforeEach(({ page }) =>
  seedLibrary(page, [
    ["chernobyl-2019", markTitle(Date.parse("2027-01-01T03:00:00Z"))],
    ["heat-1995", markTitle(Date.parse("2026-06-01T23:00:00Z")), addWatch(), rateTitle(9)],
  ]),
);

test("removing a title takes its watches out of Stats", async ({ page }) => {
  await page.goto("/");
  await openStats(page);
  // 10 + 5 × 2 + 5, and 20 each for a first movie, episode, finale, rewatch and rating.
  await expectFigures(page, "Hours: 10.8", "Episodes: 5", "Movies: 1", "Score: 125");
  await expect(page.getByRole("img", { name: "Thursday: 5" })).toBeVisible();
  await expect(page.getByRole("listitem").filter({ hasText: "Finale" })).toContainText(
    "Unlocked Dec 31, 2026",
  );

  await button(page, "Back").click();
  await openTab(page, "Library");
  await page.getByRole("tab", { name: /^Completed/ }).click();
  await longPress(button(page, /^Chernobyl, /));
  await button(page, "Remove").click();
  await openStats(page);
  await expectFigures(page, "Hours: 5.7", "Episodes: 0", "Movies: 1", "Score: 75");
  await expect(page.getByRole("listitem").filter({ hasText: "Finale" })).toContainText("0 of 1");
});

test("a recap follows the viewer's zone and can be shared", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/stats");
  await button(page, "2026 recap").click();
  await expectFigures(page, "Hours: 8", "Episodes: 5", "Movies: 1");
  await button(page, "Share").click();
  await expect(shown(page, "Recap copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "My 2026 in movies and TV\n8 h: 1 movie and 5 episodes\nTop show: Chernobyl\nTop movie: Heat",
  );
  await page.goto("/recap/1970");
  await button(page, "See your stats").click();
  await expect(button(page, /^\d{4} recap$/)).toHaveText(["2027", "2026"]);
});

test("History changes one watch's date and removes another, and Stats follows", async ({
  page,
}) => {
  await page.goto("/stats");
  await button(page, "History").click();
  await expect(shown(page, "Thursday, December 31, 2026")).toBeVisible();
  await button(page, "Change or remove: Chernobyl S1E1").click();
  await button(page, "Another date").click();
  await page.getByLabel("Date", { exact: true }).fill("2019-05-07");
  await button(page, "Save date").click();
  await expect(shown(page, "Tuesday, May 7, 2019")).toBeVisible();

  await page.getByLabel("Filter by name").fill("heat");
  await expect(button(page, /^Change or remove/)).toHaveCount(2);
  await longPress(button(page, "Heat, Movie, Rewatch"));
  await button(page, "Remove this watch").click();
  await expect(button(page, /^Change or remove/)).toHaveCount(1);
  await button(page, "Back").click();
  await expectFigures(page, "Hours: 8", "Rewatches: 0");
  await expect(button(page, /^\d{4} recap$/)).toHaveText(["2026", "2019"]);
});

test("a title's page leads to its own watches", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await button(page, "Watch history 2").click();
  await expect(button(page, /^Change or remove/)).toHaveCount(2);
});
