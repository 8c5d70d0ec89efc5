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
