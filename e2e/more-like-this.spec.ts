import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const shelfOn = (page) =>
  page.getByRole("region", { name: "More like this" }).filter({ visible: true });
const cardOf = (page, name: string) => button(shelfOn(page), new RegExp(`^${name}, `));

test("a title's page offers like titles, and never a tracked one", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await expect(cardOf(page, "The Town")).toBeVisible();
  await expect(cardOf(page, "Heat")).toHaveCount(0);

  await button(shelfOn(page), /^Add Collateral/).click();
  await expect(shown(page, /Collateral.*Plan to Watch/)).toBeVisible();
  await expect(cardOf(page, "Collateral")).toBeVisible();

  await page.reload();
  await cardOf(page, "The Town").waitFor();
  await expect(cardOf(page, "Collateral")).toHaveCount(0);
  await cardOf(page, "The Town").click();
  await expect(page).toHaveURL(/the-town-2010/);
});

test("the shelf comes from the cached pool when the server fails", async ({ page, server }) => {
  await server.setFault("/api/picks/look-up", 500);
  await page.goto("/title/heat-1995");
  await cardOf(page, "Collateral").waitFor();
  await server.setFault("/api/picks", 500);
  await page.goto("/title/breaking-bad-2008");
  await expect(cardOf(page, "Better Call Saul")).toBeVisible();
});
