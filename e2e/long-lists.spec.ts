import { groupTitles, sortItems } from "@tracker/library/browse";

import { generateLibrary, putInBrowser } from "../bench/support/libraries";
import { NOW } from "./support/server";
import { button, openTab } from "./support/steps";
import { expect, test } from "./support/test";

test("long lists behind another screen draw no more rows than they did in front", async ({
  page,
}) => {
  await putInBrowser(page, (await generateLibrary(400, Date.parse(NOW))).stored);
  await page.goto("/ready");
  const queueRows = page.getByTestId("queue-row");
  const libraryRows = page.getByTestId("title-browser").locator("[aria-label*=', Movie, ']");
  await expect(queueRows.first()).toBeVisible();
  await openTab(page, "Library");
  await expect(libraryRows.first()).toBeVisible();

  await button(page, "History").click();
  await expect(button(page, /^Change or remove/).first()).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await queueRows.count()).toBeLessThan(40);
  expect(await libraryRows.count()).toBeLessThan(40);
  await button(page, "Back").click();
  await expect(libraryRows.first()).toBeInViewport();
});

test("the keyboard goes down a list in the order on screen, after a re-sort and past the first rows", async ({
  page,
}) => {
  const { library, stored } = await generateLibrary(100, Date.parse(NOW));
  await putInBrowser(page, stored);
  await page.goto("/library");
  await button(page, /^Sort/).click();
  await page.getByRole("radio", { name: "Title" }).click();

  const { planned } = groupTitles(library.titles());
  const sorted = sortItems(planned, { by: "title", descending: false }).slice(0, 25);
  const rowOf = ({ title }: { title: { name: string } }) =>
    button(page, new RegExp(`^${title.name}, Movie`));
  await rowOf(sorted[0]).focus();
  for (const item of sorted) {
    await expect(rowOf(item)).toBeFocused();
    await page.keyboard.press("Tab", { delay: 20 });
    await page.keyboard.press("Tab", { delay: 20 });
  }
});

test("a list keeps its place behind a title's page, and its last row can be reached", async ({
  page,
}) => {
  const { library, stored } = await generateLibrary(400, Date.parse(NOW));
  await putInBrowser(page, stored);
  await page.goto("/library");
  const { planned } = groupTitles(library.titles());
  const { name } = sortItems(planned, { by: "added", descending: true }).at(-1)!.title;
  const last = button(page, new RegExp(`^${name}, Movie`));
  await expect(async () => {
    await page.getByTestId("title-browser").hover();
    await page.mouse.wheel(0, 20_000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await button(page, "Back").click();
  await expect(last).toBeInViewport();
});
