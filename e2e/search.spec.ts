import type { Page } from "@playwright/test";

import { button, longPress, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const field = (page: Page) => page.getByRole("searchbox");
const selectedTab = (page: Page, name: string) =>
  page.getByRole("tab", { name, exact: true, selected: true });

test("the browser's Back returns to the search that the app was launched on", async ({ page }) => {
  await page.goto("/search");
  await page.getByRole("searchbox").fill("collateral");
  await button(page, /^Collateral, Movie/).click();
  await expect(button(page, "More actions")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("collateral");
});

test("asks once the typing pauses, and from two characters", async ({ page }) => {
  const asked = new Set();
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === "/api/search") asked.add(searchParams.get("q"));
  });
  await page.goto("/search");
  await field(page).fill("u");
  await page.waitForTimeout(500);
  await expect(shown(page, "Popular movies")).toBeVisible();

  await page.clock.pauseAt("2027-03-10T13:00:00Z");
  await field(page).pressSequentially("p 2009");
  await page.clock.runFor(290);
  expect([...asked]).toEqual([]);
  await page.clock.resume();
  await expect(button(page, "Up, Movie, 2009")).toBeVisible();
  expect([...asked]).toEqual(["up 2009"]);
});

test("opens the tab that holds the answer, and keeps one that the viewer picks", async ({
  page,
}) => {
  await page.goto("/search");
  await field(page).fill("breakng bad");
  await expect(button(page, "Breaking Bad, Show, 2008")).toBeVisible();
  await expect(selectedTab(page, "Shows")).toBeVisible();

  await openTab(page, "Movies");
  await expect(shown(page, "No movies match “breakng bad”")).toBeVisible();
  await expect(button(page, "Add it yourself")).toBeVisible();

  await field(page).fill("dark");
  await expect(button(page, "The Dark Knight, Movie, 2008")).toBeVisible();
  await field(page).fill("pacino");
  await expect(button(page, /^Al Pacino, The Godfather/)).toBeVisible();
});

test("a long-press adds to Plan to Watch, and a second one offers the title's menu", async ({
  page,
}) => {
  await page.goto("/search?q=heat");
  await longPress(button(page, "Heat, Movie, 1995"));
  await expect(shown(page, "Added Heat to Plan to Watch")).toBeVisible();
  await longPress(button(page, "Heat, Movie, 1995, Planned"));
  await expect(shown(page, "Mark watched")).toBeVisible();
});

test("keeps results behind a title, and recent searches over a restart", async ({ page }) => {
  await page.goto("/search");
  await field(page).fill("dune 1984");
  await button(page, "Dune, Movie, 1984").click();
  await expect(page).toHaveURL(/title\/dune-1984/);
  await button(page, "Back").click();
  await expect(field(page)).toHaveValue("dune 1984");

  await page.reload();
  await button(page, "dune 1984").click();
  await expect(button(page, "Dune, Movie, 1984")).toBeVisible();
  await button(page, "Clear search").click();
  await button(page, "Clear recent searches").click();
  await expect(button(page, "dune 1984")).toBeHidden();
});

test("searches what is cached while the server fails, and the catalog once it is back", async ({
  page,
  server,
}) => {
  await server.load([
    {
      id: "a",
      type: "movie",
      name: "Solaris",
      year: 1972,
      credits: [{ name: "Natalya Bondarchuk", role: "cast" }],
    },
  ]);
  await page.goto("/search?q=solaris");
  await button(page, "Solaris, Movie, 1972").click();
  await expect(shown(page, "Natalya Bondarchuk")).toBeVisible();
  await button(page, "Back").click();

  // In this order, since "More like this" may still be fetching titles for the device to keep.
  await server.setFault("/api", 500);
  await server.load([{ id: "b", type: "movie", name: "Solaris", year: 2002 }]);
  await field(page).fill("bondarchuk");
  await expect(button(page, "Natalya Bondarchuk")).toBeVisible();
  await field(page).fill("solarsi");
  await expect(button(page, "Solaris, Movie, 1972")).toBeVisible();
  await expect(shown(page, /only what this device has saved/)).toBeVisible();
  await expect(button(page, "Solaris, Movie, 2002")).toBeHidden();

  await server.setFault("/api", null);
  await button(page, "Retry").click();
  await expect(button(page, "Solaris, Movie, 2002")).toBeVisible();
});
