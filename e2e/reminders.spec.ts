import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { addTitle } from "@tracker/library/actions/choices";
import { markTitle } from "@tracker/library/actions/marks";

import { seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const toggle = (page: Page) => page.getByRole("switch", { name: /^Release reminders/ });

const storedRows = (page: Page) =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => /^preferences\W+reminders$/.test(name));
    return JSON.parse(localStorage.getItem(key ?? "") ?? "[]");
  });

test.beforeEach(({ page }) =>
  seedLibrary(page, [
    ["the-long-thaw-2027", addTitle],
    ["harbor-lights-2026", markTitle()],
  ]),
);

test("check 9: with notifications denied, reminders give guidance and make no rows", async ({
  page,
  context,
}) => {
  // Whatever is not granted here is denied.
  await context.grantPermissions([]);
  await page.goto("/settings");
  await toggle(page).click();
  await expect(toggle(page)).toContainText("Allow notifications in system settings");
  await expect(toggle(page)).not.toBeChecked();
  expect(await storedRows(page)).toEqual([]);

  await context.grantPermissions(["notifications"]);
  await toggle(page).click();
  await expect(toggle(page)).toBeChecked();
  await expect.poll(() => storedRows(page)).toHaveLength(2);
  await toggle(page).click();
  await expect.poll(() => storedRows(page)).toEqual([]);
});

test("a reminder comes at air time, names no episode and opens its title", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.addInitScript(() => {
    const made: Notification[] = [];
    Object.assign(window, { made });
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        made.push(this);
      }
    };
  });
  await page.clock.install({ time: "2027-03-18T01:50:00Z" });
  await page.goto("/settings");
  await expect(shown(page, "reminders come only while this app is open")).toBeVisible();
  await toggle(page).click();
  await button(page, "Scheduled 2").click();
  await expect(button(page, /^Harbor Lights Mar 17, 2027, 10:00.PM/)).toBeVisible();
  await button(page, "Close").click();

  await page.clock.fastForward("11:00");
  await expect
    .poll(() => page.evaluate("made.map(({ title, body }) => [title, body])"))
    .toEqual([["Harbor Lights", "S2E2 is out"]]);
  await page.evaluate("made[0].dispatchEvent(new Event('click'))");
  await expect(page).toHaveURL(/title\/harbor-lights-2026/);
});

test("reminders that are switched off in one tab are off in the other", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.goto("/settings");
  await toggle(page).click();
  await expect(button(page, "Scheduled 2")).toBeVisible();
  const other = await context.newPage();
  await other.goto("/settings");
  await toggle(other).click();
  await expect(toggle(page)).not.toBeChecked();
});

test("reminders follow the choice of whole seasons, and a removal", async ({ page, context }) => {
  await context.grantPermissions(["notifications"]);
  await page.goto("/settings");
  await toggle(page).click();
  await button(page, /^Remind me/).click();
  await page.getByRole("radio", { name: "Only when the season is complete" }).click();
  await button(page, "Scheduled 1").click();
  await button(page, /^The Long Thaw/).click();
  await button(page, "Planned").click();
  await button(page, "Remove").click();
  await expect.poll(() => storedRows(page)).toEqual([]);
});

test("upcoming releases are saved as an iCalendar file", async ({ page }) => {
  await page.goto("/settings");
  const saved = page.waitForEvent("download");
  await button(page, /^Save upcoming releases/).click();
  const lines = (await readFile(await (await saved).path(), "utf8")).split("\r\n");
  expect(lines.filter((line) => /^(DTSTART|SUMMARY)/.test(line))).toEqual([
    "DTSTART:20270318T020000Z",
    "SUMMARY:Harbor Lights S2E2",
    "DTSTART;VALUE=DATE:20270416",
    "SUMMARY:The Long Thaw",
  ]);
});
