import type { Page } from "@playwright/test";

import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

async function findAndOpen(page: Page, name: string, kind: "Movies" | "Shows") {
  await page.goto("/");
  await openTab(page, "Search");
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("tab", { name: kind, exact: true }).click();
  await button(page, new RegExp(`^${name}, `))
    .first()
    .click();
}

const count = (page: Page, name: string) =>
  page.getByRole("group", { name, exact: true }).getByRole("status");
const episode = (page: Page, code: string) =>
  page.getByRole("checkbox", { name: `${code} watched` });
const queueRows = (page: Page) => page.getByTestId("queue-row").filter({ visible: true });
const upNext = (page: Page) => page.getByTestId("up-next-card");
const libraryTab = (page: Page, name: string) =>
  page.getByRole("tab", { name: new RegExp(`^${name}`) });

test("check 1: a movie that is searched and added is planned and ready to watch", async ({
  page,
}) => {
  await findAndOpen(page, "Heat", "Movies");
  await button(page, "Add").click();
  await expect(button(page, "Planned")).toBeVisible();
  await button(page, "Back").click();

  await openTab(page, "Library");
  await libraryTab(page, "Plan to Watch").click();
  await expect(button(page, "Heat, Movie, 1995, Planned")).toBeVisible();
  await openTab(page, "Ready to Watch");
  await expect(queueRows(page)).toHaveText([/Heat/]);
});

test("check 2: marking S1E1 puts S1E2 on Home and in Ready to Watch, over a restart", async ({
  page,
}) => {
  await findAndOpen(page, "Breaking Bad", "Shows");
  await button(page, "Add").click();
  await expect(button(page, "Planned")).toBeVisible();
  await episode(page, "S1E1").click();
  await expect(button(page, "Watching")).toBeVisible();
  await button(page, "Back").click();

  for (const restart of [false, true]) {
    if (restart) await page.reload();
    await openTab(page, "Home");
    await expect(upNext(page)).toHaveText([/S1E2/]);
    await openTab(page, "Ready to Watch");
    await expect(queueRows(page)).toHaveText([/Breaking Bad.*S1E2/]);
  }
});

test("check 3: a movie counts its rewatches until it is marked unwatched", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await button(page, "Mark watched").click();
  await button(page, "Add a rewatch").click();
  await button(page, "Add a rewatch").click();
  await expect(count(page, "Rewatches")).toHaveText("2");

  await button(page, "Mark unwatched").click();
  await expect(button(page, "Planned")).toBeVisible();
  await expect(count(page, "Rewatches")).toHaveText("0");
  await button(page, "Mark watched").click();
  await expect(button(page, "Completed")).toBeVisible();
  await expect(count(page, "Rewatches")).toHaveText("0");
});

test("check 4: marking a season skips its unaired and undated episodes", async ({ page }) => {
  await page.goto("/title/harbor-lights-2026");
  await button(page, /^Season 2, /).click();
  await button(page, "Mark season watched").click();
  await expect(episode(page, "S2E1")).toBeChecked();
  await expect(episode(page, "S2E2")).not.toBeChecked();
  await expect(episode(page, "S2E3")).not.toBeChecked();

  await page.goto("/stats");
  await expect(page.getByRole("group", { name: "Episodes: 1", exact: true })).toBeVisible();
});

test("check 5: a series rewatch counts until an episode is unmarked", async ({ page }) => {
  await page.goto("/title/chernobyl-2019");
  await button(page, "Mark season watched").click();
  await button(page, "Rewatch series").click();
  await expect(count(page, "Series rewatches")).toHaveText("1");
  await expect(button(page, "Completed")).toBeVisible();

  await episode(page, "S1E3").click();
  await expect(button(page, "Watching")).toBeVisible();
  await expect(count(page, "Series rewatches")).toHaveText("0");
});

test("check 11: a region without providers says so", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await expect(shown(page, "Netflix")).toBeVisible();

  await page.goto("/settings");
  await button(page, /^Region/).click();
  await page.getByRole("textbox", { name: "Find a country" }).fill("icel");
  await page.getByRole("radio", { name: "Iceland" }).click();
  await page.goto("/title/heat-1995");
  await expect(shown(page, "Not available to stream in your region")).toBeVisible();
  await expect(page.getByText("no streaming data")).toHaveCount(0);

  await page.goto("/title/up-2009");
  await expect(shown(page, "The catalog has no streaming data for this title.")).toBeVisible();
});

test("check 12: a removed title leaves every view, and its watches leave Stats", async ({
  page,
}) => {
  await page.goto("/title/breaking-bad-2008");
  await button(page, "Mark season watched").click();
  await page.getByRole("checkbox", { name: "Favorite" }).click();
  await expect(page.getByRole("checkbox", { name: "Favorite" })).toBeChecked();
  await page.goto("/stats");
  await expect(page.getByRole("group", { name: "Episodes: 7", exact: true })).toBeVisible();

  await page.goto("/title/breaking-bad-2008");
  await button(page, "Watching").click();
  await button(page, "Remove").click();
  await expect(button(page, "Add")).toBeVisible();
  await expect(episode(page, "S2E1")).not.toBeChecked();
  await button(page, "Back").click();
  await expect(shown(page, "Search to add your first title")).toBeVisible();
  for (const tab of ["Ready to Watch", "Library"]) {
    await openTab(page, tab);
    await expect(page.getByRole("heading", { name: tab, exact: true })).toBeVisible();
    await expect(button(page, /^Breaking Bad, .*(Watching|Planned)/)).toHaveCount(0);
    await expect(queueRows(page)).toHaveCount(0);
  }
  await page.goto("/stats");
  await expect(page.getByRole("group", { name: "Episodes: 0", exact: true })).toBeVisible();
  await page.goto("/history");
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
  await expect(page.getByText("Breaking Bad").filter({ visible: true })).toHaveCount(0);
});
