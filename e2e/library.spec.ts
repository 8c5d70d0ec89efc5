import type { Page } from "@playwright/test";

import { addTitle, dropTitle, rateTitle, setFavorite } from "@tracker/library/actions/choices";
import { markSeason, markTitle } from "@tracker/library/actions/marks";

import { seedLibrary } from "./support/library";
import { button, longPress, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
const choose = (page: Page, name: RegExp) => page.getByRole("radio", { name }).click();

/** The list reuses its rows, so their order in the page is not the order on screen. */
const expectInOrder = (page: Page, label: RegExp, names: string[]) =>
  expect
    .poll(() =>
      page.getByRole("button", { name: label }).evaluateAll((rows) =>
        rows
          .map((row) => ({ name: row.ariaLabel!.split(",")[0], box: row.getBoundingClientRect() }))
          .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
          .map(({ name }) => name),
      ),
    )
    .toEqual(names);

const expectTitles = (page: Page, names: string[]) =>
  expectInOrder(page, /, (Movie|Show), \d{4}/, names);

test.beforeEach(({ page }) =>
  seedLibrary(page, [
    ["collateral-2004", addTitle],
    ["harbor-lights-2026", markSeason(1), dropTitle],
    ["breaking-bad-2008", markSeason(1)],
    ["chernobyl-2019", markTitle()],
    ["up-2009", markTitle(), rateTitle(6)],
    ["heat-1995", markTitle(), rateTitle(9), setFavorite(true)],
  ]),
);

test("tabs count their titles, and a dropped show is found and resumed offline", async ({
  page,
  context,
}) => {
  await page.goto("/library");
  await expectTitles(page, ["Collateral"]);
  await context.setOffline(true);
  await tab(page, "Favorites 1").click();
  await expectTitles(page, ["Heat"]);
  await tab(page, "Dropped 1").click();
  await button(page, "Resume: Harbor Lights").click();
  await expect(shown(page, "Nothing dropped")).toBeVisible();
  await tab(page, "Watching 2").click();
  await expect(shown(page, "7 of 62 · Next S2E1")).toBeVisible();
  await expect(tab(page, "Dropped 0")).toHaveCount(0);
});

test("a change made on another tab shows on returning to the Library", async ({ page }) => {
  await page.goto("/library");
  await expect(tab(page, "Plan to Watch 1")).toBeVisible();
  await openTab(page, "Ready to Watch");
  await button(page, "Mark next watched: Collateral").click();
  await openTab(page, "Library");
  await expect(shown(page, "Nothing planned")).toBeVisible();
  await expect(tab(page, "Completed 4")).toBeVisible();
});

test("filters, sort, layout and tab are remembered, and no matches has a way out", async ({
  page,
}) => {
  await page.goto("/library");
  await tab(page, "Completed 3").click();
  await expectTitles(page, ["Chernobyl", "Up", "Heat"]);
  await button(page, /^Sort/).click();
  await choose(page, /^Your rating/);
  await expectTitles(page, ["Heat", "Up", "Chernobyl"]);
  await button(page, /^Sort/).click();
  await choose(page, /^Your rating/);
  await button(page, "Type").click();
  await choose(page, /^Movies 2 titles/);
  await button(page, "Show as grid").click();
  await expectTitles(page, ["Up", "Heat"]);

  await page.reload();
  await expectTitles(page, ["Up", "Heat"]);
  await expect(button(page, "Show as list")).toBeVisible();
  await button(page, "Rating").click();
  await choose(page, /^8 and up/);
  await expectTitles(page, ["Heat"]);
  await page.getByLabel("Filter by name").pressSequentially("chern");
  await expect(shown(page, "No matches")).toBeVisible();
  await button(page, "Clear filters").click();
  await button(page, "Genre").click();
  await choose(page, /^History/);
  await expectTitles(page, ["Chernobyl"]);
});

test("a completed show counts its series rewatches in the list and the grid", async ({ page }) => {
  await page.goto("/library?tab=completed");
  await expect(button(page, /^Rewatch series/)).toHaveCount(1);
  await button(page, "Rewatch series: Chernobyl").click();
  await expect(shown(page, "1 rewatch")).toBeVisible();
  await button(page, "Show as grid").click();
  await button(page, "Rewatch series: Chernobyl").click();
  await expect(shown(page, "2 rewatches")).toBeVisible();
});

async function createList(page: Page, name: string) {
  await button(page, "New list").click();
  await page.getByLabel("Name", { exact: true }).fill(name);
  await button(page, "Create list").click();
}

test("a list is filled, renamed, described, reordered, deleted and brought back", async ({
  page,
}) => {
  await page.goto("/title/dune-2021");
  await button(page, "Add to list").click();
  await createList(page, "Sunday");
  await expect(page.getByRole("checkbox", { name: /^Sunday/ })).toBeChecked();
  await page.goto("/library?tab=completed");
  await longPress(button(page, /^Heat, /));
  await button(page, "Add to list").click();
  await page.getByRole("checkbox", { name: /^Sunday/ }).click();
  await expect(shown(page, "2 titles")).toBeVisible();
  await button(page, "Close").click();
  await expect(tab(page, "Plan to Watch 1")).toBeAttached();
  await tab(page, "Custom Lists 1").click();
  await button(page, "Sunday, 2 titles").click();
  await expectTitles(page, ["Dune", "Heat"]);

  await button(page, "List options").click();
  await button(page, "Reorder titles").click();
  await button(page, "Move up: Heat").click();
  await button(page, "Done").click();
  await button(page, "List options").click();
  await button(page, "Edit list").click();
  await page.getByLabel("Name", { exact: true }).fill("<b>Rainy</b> day");
  await page.getByLabel("Description").fill("Long ones.");
  await button(page, "Save list").click();
  await expect(page.getByRole("heading", { name: "<b>Rainy</b> day" })).toBeVisible();
  await page.reload();
  await expect(shown(page, "Long ones.")).toBeVisible();
  await expectTitles(page, ["Heat", "Dune"]);

  await longPress(button(page, /^Dune, /));
  await button(page, "Remove from this list").click();
  await expectTitles(page, ["Heat"]);
  const link = page.url();
  await button(page, "List options").click();
  await button(page, "Delete list").click();
  await expect(shown(page, "Deleted <b>Rainy</b> day")).toBeVisible();
  await button(page, "Undo").click();
  await openTab(page, "Library");
  await expect(button(page, "<b>Rainy</b> day, 1 title")).toBeVisible();
  await page.goto(`${link}-gone`);
  await button(page, "See your lists").click();
  await expect(tab(page, "Custom Lists 1")).toHaveAttribute("aria-selected", "true");
});

test("a list's name is checked, and lists can be put in order", async ({ page }) => {
  await page.goto("/library?tab=lists");
  await createList(page, "  ");
  await expect(shown(page, "Give the list a name.")).toBeVisible();
  await page.getByLabel("Name", { exact: true }).fill("x".repeat(62));
  await button(page, "Create list").click();
  await expect(shown(page, "2 characters too long. The limit is 60.")).toBeVisible();
  await button(page, "Discard").click();

  for (const name of ["One", "Two", "Three"]) await createList(page, name);
  await expectInOrder(page, /, 0 titles$/, ["Three", "Two", "One"]);
  await button(page, "More: One").click();
  await button(page, "Move to top").click();
  await createList(page, "Four");
  await expectInOrder(page, /, 0 titles$/, ["Four", "One", "Three", "Two"]);
});

test("a half-typed note survives a restart, and one that is too long is refused whole", async ({
  page,
}) => {
  const field = page.getByRole("textbox", { name: "Your note" });
  await page.goto("/title/heat-1995");
  await button(page, "Add a note").click();
  await field.fill("The diner scene\n\nis 🎬");
  await page.reload();
  await button(page, /^Add a note Draft/).click();
  await expect(field).toHaveValue("The diner scene\n\nis 🎬");

  await field.fill("x".repeat(2001));
  await button(page, "Save note").click();
  await expect(shown(page, "1 character too long. The limit is 2,000.")).toBeVisible();
  await field.fill("The diner scene.");
  await button(page, "Save note").click();
  await expect(button(page, "Your note The diner scene.")).toBeVisible();
  await page.reload();
  await button(page, "Your note The diner scene.").click();
  await field.fill("");
  await button(page, "Save note").click();
  await expect(button(page, "Add a note")).toBeVisible();
});

test("a link to a far tab brings that tab into view", async ({ page }) => {
  await page.goto("/library?tab=lists");
  await expect(page.getByRole("tab", { name: /^Custom Lists/ })).toBeInViewport({ ratio: 1 });
});
