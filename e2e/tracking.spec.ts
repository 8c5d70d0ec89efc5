import type { Page } from "@playwright/test";

import { addTitle, startWatching } from "@tracker/library/actions/choices";
import { markNext, markTitle } from "@tracker/library/actions/marks";

import { putInBrowser } from "../bench/support/libraries";
import { markButton, queueRow, seedLibrary } from "./support/library";
import { button, longPress, shown } from "./support/steps";
import { expect, test } from "./support/test";

async function markLateEpisode(page: Page) {
  await page.goto("/title/breaking-bad-2008");
  await button(page, /^Season 5,/).click();
  await page.getByRole("checkbox", { name: "S5E1 watched" }).click();
}

for (const [offer, confirmation] of [
  ["Start from here", "Breaking Bad starts at S5E1 for you"],
  ["Mark earlier episodes watched", "Marked 46 earlier episodes watched"],
] as const) {
  test(`case 1: marking past a gap offers "${offer}"`, async ({ page }) => {
    await markLateEpisode(page);
    await button(page, offer).click();
    await expect(shown(page, confirmation)).toBeVisible();
    await page.goto("/ready");
    await expect(queueRow(page, "Breaking Bad")).toContainText("S5E2");
  });
}

test("case 1: a gap that was let pass keeps the earliest episode next, and the row still offers the ways round it", async ({
  page,
}) => {
  await markLateEpisode(page);
  await expect(button(page, "Undo")).toBeVisible();
  await page.goto("/ready");
  await expect(queueRow(page, "Breaking Bad")).toContainText("S1E1");
  await button(page, "More actions: Breaking Bad").click();
  await button(page, "Start from here").click();
  await expect(queueRow(page, "Breaking Bad")).toContainText("S5E2");
});

test("case 2: including specials queues the special of a caught-up show", async ({ page }) => {
  await seedLibrary(page, [["harbor-lights-2026", markTitle()]], "/title/harbor-lights-2026");
  await button(page, "Caught up").click();
  await button(page, "Include specials").click();
  await expect(button(page, "Watching")).toBeVisible();
  await page.goto("/ready");
  await expect(queueRow(page, "Harbor Lights")).toContainText("S0E1");
});

test("case 8: a series rewatch can be followed in the queue", async ({ page }) => {
  await seedLibrary(page, [["chernobyl-2019", markTitle()]], "/title/chernobyl-2019");
  await button(page, "Rewatch series").click();
  await button(page.getByRole("status"), "Follow in my queue").click();
  await expect(shown(page, "Following in your queue")).toBeVisible();
  await page.goto("/ready");
  await markButton(page, "Chernobyl").click();
  await expect(queueRow(page, "Chernobyl")).toContainText(/S1E2.*Rewatch.*4 left/);
});

test("a watch's date can be typed, is checked, and can be unknown", async ({ page }) => {
  await seedLibrary(page, [["heat-1995", markTitle()]], "/title/heat-1995");
  await button(page, "Change watch date").click();
  await button(page, "Another date").click();
  for (const [typed, answer] of [
    ["2019-02-30", "Enter a year, month and day"],
    ["2030-01-01", "That day hasn't come yet."],
    ["20190704", "Watched Jul 4, 2019"],
  ] as const) {
    await page.getByRole("textbox", { name: "Date" }).fill(typed);
    await button(page, "Save date").click();
    await expect(shown(page, answer)).toBeVisible();
  }
  await button(page, "Change watch date").click();
  await button(page, "Date unknown").click();
  await expect(shown(page, "Watched, date unknown")).toBeVisible();
});

test("a show without an episode list joins the queue once its counts are entered", async ({
  page,
}) => {
  await seedLibrary(page, [["columbo-1971", startWatching]], "/ready");
  await button(page, /^1 show has no episode list/).click();
  await button(page, /^Columbo/).click();
  await page.getByRole("textbox", { name: "Episodes in season 1" }).fill("7");
  await button(page, "Add a season").click();
  await page.getByRole("textbox", { name: "Episodes in season 2" }).fill("8");
  await button(page, "Save").click();
  await expect(queueRow(page, "Columbo")).toContainText(/S1E1.*15 left/);
});

test("a show added from a card gets its episodes, and can be started from the empty queue", async ({
  page,
}) => {
  await page.goto("/discover/popular?type=show");
  await longPress(button(page, /^Chernobyl, Show/));
  await button(page.getByRole("dialog"), "Add to Plan to Watch").click();
  await expect(shown(page, "Added Chernobyl to Plan to Watch")).toBeVisible();
  await page.goto("/ready");
  await button(page, "Start a show").click();
  await button(page.getByRole("dialog"), /^Chernobyl/).click();
  await expect(queueRow(page, "Chernobyl")).toContainText("S1E1");
});

test("an offline mark survives closing the tab at once", async ({ page, context }) => {
  await seedLibrary(page, [["chernobyl-2019", markNext]], "/ready");
  await markButton(page, "Chernobyl").waitFor();
  await context.setOffline(true);
  await markButton(page, "Chernobyl").click();
  await queueRow(page, "S1E3").waitFor();
  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto("/ready");
  await expect(queueRow(reopened, "Chernobyl")).toContainText("S1E3");
});

test("two tabs see each other's marks and lose none", async ({ page, context }) => {
  await seedLibrary(page, [["breaking-bad-2008", markNext]], "/ready");
  const tabs = [page, await context.newPage()];
  await tabs[1]!.goto("/ready");
  await Promise.all(tabs.map((tab) => markButton(tab, "Breaking Bad").click({ clickCount: 2 })));
  for (const tab of tabs) await expect(queueRow(tab, "Breaking Bad")).toContainText("S1E6");
});

test("an unreadable record is reported once, and the rest of the library opens", async ({
  page,
}) => {
  await seedLibrary(page, [["heat-1995", addTitle]]);
  await putInBrowser(page, new Map([["record:title:up-2009", "{broken"]]));
  await page.goto("/ready");
  await expect(page.getByRole("dialog")).toContainText("1 item couldn't be read");
  await page.reload();
  await markButton(page, "Heat").click();
  await expect(shown(page, "Marked Heat watched")).toBeVisible();
});

test("a season of a 1,762-episode show is marked in one tap", async ({ page, server }) => {
  const episodes = Array.from({ length: 1762 }, (_, index) => ({
    id: `daily-${index}`,
    season: index < 1700 ? 1 : 2,
    number: (index % 1700) + 1,
    airDate: "2020-01-01",
  }));
  await server.load([{ id: "daily", type: "show", name: "Daily", year: 2020, episodes }]);
  await page.goto("/title/daily");
  await button(page, "Mark season watched").click();
  await expect(shown(page, "Marked 1,700 episodes of Daily watched")).toBeVisible();
  await page.goto("/ready");
  await expect(queueRow(page, "Daily")).toContainText(/S2E1.*62 left/);
});
