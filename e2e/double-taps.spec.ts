import type { Locator, Page } from "@playwright/test";

import { markNext, markTitle } from "@tracker/library/actions/marks";

import { actAs, addMember } from "./support/community";
import { seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

/** Taps `first`, and then wherever `second` has come to be, a tenth of a second later by the page's clock. */
async function doubleTap(page: Page, first: Locator, second: Locator) {
  await first.click({ trial: true });
  await page.clock.pauseAt("2027-03-10T12:10:00Z");
  await first.click();
  await expect(async () => {
    await page.clock.runFor(5);
    await expect(second).toBeVisible({ timeout: 200 });
  }).toPass();
  await page.clock.runFor(100);
  await second.click({ force: true });
  await page.clock.resume();
}

test("a double tap does not answer the question that it opens", async ({ page }) => {
  await seedLibrary(page, [["heat-1995", markTitle()]], "/settings");
  await doubleTap(page, button(page, /^Erase/), button(page.getByRole("dialog"), "Erase"));
  await button(page, "Close").click();
  await page.goto("/history");
  await expect(shown(page, "Heat")).toBeVisible();
});

test("a double tap marks a season, and does not unmark it", async ({ page }) => {
  await seedLibrary(page, [["breaking-bad-2008", markNext]], "/title/breaking-bad-2008");
  await doubleTap(page, button(page, "Mark season watched"), button(page, "Mark season unwatched"));
  await page.reload();
  await expect(shown(page, "7 of 62 watched")).toBeVisible();
});

test("a moderator's double tap decides one case", async ({ page, server }) => {
  const [ada, mo] = [
    await addMember(server, "Ada"),
    await addMember(server, "Mo", { role: "moderator" }),
  ];
  for (const words of ["One", "Two"]) {
    const { id } = await ada.comment("heat-1995", words);
    await mo.moderation.report({ kind: "comment", id, reason: "abuse" });
  }
  await actAs(page, mo, "/community/moderation");
  const hide = button(page, "Hide");
  await expect(hide).toHaveCount(2);
  await doubleTap(page, hide.first(), button(page.locator("[data-index='0']:last-child"), "Hide"));
  await page.reload();
  await expect(hide).toHaveCount(1);
});
