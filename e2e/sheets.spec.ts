import { button } from "./support/steps";
import { expect, test } from "./support/test";

test("a save that fails under a sheet says so in the sheet", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await button(page, "Add to list").click();
  await button(page, "New list").click();
  await page.getByLabel("Name", { exact: true }).fill("Heists");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await button(page, "Create list").click();
  await expect(page.getByRole("dialog").last()).toContainText(/space|full/);
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Heists");
});

test("the scrim and the browser's Back close a sheet", async ({ page }) => {
  await page.goto("/search?q=heat");
  await button(page, /^Heat, Movie/).click();
  await button(page, "More actions").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.click(195, 120);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "More actions").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
