import type { Page } from "@playwright/test";

import { rss, startFeedServer } from "../apps/server/test/feed-server";
import { button, openTab, shown } from "./support/steps";
import { test as base, expect } from "./support/test";

const section = (page: Page, name: string | RegExp) =>
  page.getByRole("region", { name, exact: true });
const addButtons = (within: ReturnType<typeof section>) => button(within, /^Add /);
const stories = (page: Page) => page.getByTestId("story").filter({ visible: true });
const SPOILER = "‘Breaking Bad’ finale: who walks away";

const test = base.extend<{ publisher: Awaited<ReturnType<typeof startFeedServer>> }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  publisher: async ({}, provide) => {
    const publisher = await startFeedServer({ "/down": 500, "/broken": "<rss><chan", "/reel": "" });
    publisher.answers["/reel"] = rss("Reel News", [
      {
        title: "Cinemas report a busy weekend",
        link: `${publisher.url}/article`,
        date: "2027-03-10T11:00:00Z",
      },
      { title: SPOILER, description: "One of them does not." },
      { title: "Al Pacino joins a stage revival", date: "2027-03-09T11:00:00Z" },
    ]);
    publisher.answers["/article"] = "The article";
    await provide(publisher);
    publisher.stop();
  },
  serverOptions: ({ publisher }, provide) =>
    provide({ catalog: "starter", env: { NEWS_FEEDS: publisher.feeds } }),
});

test("first launch is full in spite of two failing feeds, and three taps make it personal", async ({
  page,
}) => {
  await page.goto("/");
  await expect(button(page, "Search to add your first title")).toBeVisible();
  await expect(stories(page).first()).toContainText("Cinemas report a busy weekend");
  await expect(section(page, "Featured today")).toBeVisible();
  for (const name of ["Trending", "Upcoming", "Popular shows"])
    await expect(addButtons(section(page, name)).first()).toBeVisible();
  await expect(section(page, "Upcoming")).toContainText("Mar 19");
  await expect(section(page, "Picks for you")).toHaveCount(0);

  const starters = section(page, "Popular titles to add");
  for (let added = 1; added <= 3; added++) {
    const add = addButtons(starters).first();
    const label = (await add.getAttribute("aria-label")) ?? "";
    await add.click();
    await expect(button(starters, label)).toHaveCount(0);
  }
  await expect(starters).toContainText("That's three");
  await expect(addButtons(section(page, "Picks for you")).first()).toBeVisible();
});

test("case 22: a story about a show the viewer is behind on rises, covered until tapped", async ({
  page,
}) => {
  await page.goto("/title/breaking-bad-2008");
  await expect(section(page, "In the news")).toContainText(SPOILER);
  await button(page, "Mark S1E1 watched").click();
  await expect(section(page, "In the news")).toContainText("May spoil Breaking Bad");

  await page.goto("/");
  const first = stories(page).first();
  await expect(first).toContainText("May spoil Breaking Bad");
  expect(await page.content()).not.toMatch(/walks away|One of them/);
  await button(first, /^May spoil/).click();
  await expect(first).toContainText(SPOILER);
  await button(first, "Breaking Bad").click();
  await expect(page).toHaveURL(/title\/breaking-bad-2008/);
});

test("a followed person gets a shelf, and their stories are in For you", async ({
  page,
  server,
}) => {
  const credits = [{ name: "Al Pacino", role: "cast" }];
  await server.load([{ id: "encore", type: "movie", name: "Encore", year: 2027, credits }]);
  await page.goto("/person/person-al-pacino");
  await button(page, "Follow").click();
  await expect(button(page, "Following")).toBeVisible();
  await page.goto("/");
  await expect(section(page, "From people you follow")).toContainText("Al Pacino · 2027");
  await button(page, "See all: Buzz").click();
  await page.getByRole("tab", { name: "For you" }).click();
  await expect(page.getByRole("main").last().getByTestId("story").first()).toContainText(
    "stage revival",
  );
});

test("a story opens in the browser and is then read, and its source can be muted", async ({
  page,
}) => {
  await page.goto("/buzz");
  const opened = page.context().waitForEvent("page");
  await button(page, /^Cinemas report/).click();
  await expect(await opened).toHaveURL(/\/article$/);
  await expect(button(page, /^Cinemas report.*, Read$/)).toBeVisible();

  await button(page, /^More: Cinemas report/).click();
  await shown(page, "Mute “Reel News”").click();
  await page.reload();
  await expect(stories(page).first()).toContainText("From the catalog");
  await expect(stories(page).filter({ hasText: "Reel News" })).toHaveCount(0);
});

test("with the server gone, Home and its grids show what was cached", async ({ page, server }) => {
  await page.goto("/");
  await expect(addButtons(section(page, "Trending")).first()).toBeVisible();
  await expect.poll(() => page.evaluate(cachedText)).toMatch(/popularShows/);
  await expect.poll(() => page.evaluate(cachedText)).toMatch(/Reel News/);
  await server.setFault("/api", 500);
  await page.clock.setSystemTime("2027-03-11T12:00:00Z");
  await page.reload();
  await expect(shown(page, "Offline")).toBeVisible();
  await expect(stories(page).first()).toContainText("Cinemas report a busy weekend");
  await button(page, "See all: Upcoming").click();
  await expect(page.getByRole("main").last()).toContainText("Mar 19");
});

/** What the query cache has written to the device so far. */
function cachedText() {
  return new Promise<string>((resolve) => {
    const opening = indexedDB.open("tracker-queries");
    opening.addEventListener("success", () => {
      const reading = opening.result.transaction("values").objectStore("values").getAll();
      reading.addEventListener("success", () => resolve(reading.result.join()));
    });
  });
}

test("a failing section retries alone, in its own space", async ({ page, server }) => {
  await server.setFault("/api/news", 500);
  await page.goto("/");
  const buzz = section(page, "Buzz");
  await expect(button(buzz, "Try again")).toBeVisible();
  await expect(addButtons(section(page, "Trending")).first()).toBeVisible();
  const height = (await buzz.boundingBox())?.height;

  await server.setFault("/api/news", null);
  await button(buzz, "Try again").click();
  await expect(stories(page).first()).toBeVisible();
  expect((await buzz.boundingBox())?.height).toBe(height);
});

test("the shelves that share a request say once that it failed", async ({ page, server }) => {
  await server.setFault("/api/shelves", 500);
  await page.goto("/");
  await expect(button(page, "Customize Home")).toBeVisible();
  await expect(button(page, "Try again")).toHaveCount(1);
  await server.setFault("/api/shelves", null);
  await button(section(page, "Trending"), "Try again").click();
  await expect(addButtons(section(page, "Popular shows")).first()).toBeVisible();
});

test("Buzz opened by its link is there later without the server", async ({ page, server }) => {
  await page.goto("/buzz");
  await expect(stories(page).first()).toContainText("Cinemas report a busy weekend");
  // The cache is written at most once a second.
  await page.waitForTimeout(2500);
  await server.setFault("/api", 500);
  await page.reload();
  await expect(stories(page).first()).toContainText("Cinemas report a busy weekend");
});

test("in a wide window a mouse moves a shelf with arrows", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  const trending = section(page, "Trending");
  const first = addButtons(trending).first();
  await first.hover();
  await expect(button(trending, "Scroll back")).toHaveCount(0);
  await button(trending, "Scroll on").click();
  await expect(first).not.toBeInViewport();
  await button(trending, "Scroll back").click();
  await expect(first).toBeInViewport();
});

test("pulling down refreshes Home", async ({ page, server }) => {
  await page.goto("/");
  await expect(section(page, "Upcoming")).toContainText("Mar 19");
  await server.load([
    { id: "soon", type: "movie", name: "Soon", year: 2027, releaseDate: "2027-03-12" },
  ]);
  const home = page.getByTestId("home");
  const finger = (clientY: number) => [{ identifier: 0, clientX: 100, clientY }];
  const touch = (type: string, y: number) =>
    home.dispatchEvent(type, {
      touches: type === "touchend" ? [] : finger(y),
      changedTouches: finger(y),
    });
  await touch("touchstart", 100);
  await touch("touchmove", 260);
  await expect(page.getByLabel("Refreshing")).toBeVisible();
  await touch("touchend", 260);
  await expect(section(page, "Upcoming")).toContainText("Mar 12");
});

test("sections can be hidden and moved, and chosen services get a shelf", async ({
  page,
  server,
}) => {
  const providers = { US: ["Lantern+"] };
  await server.load([{ id: "pulp", type: "movie", name: "Pulp Fiction", year: 1994, providers }]);
  await page.goto("/");
  await button(page, "Customize Home").click();
  await page.getByRole("checkbox", { name: "Lantern+" }).click();
  await page.getByRole("switch", { name: "Show Upcoming" }).click();
  await button(page, "Move Buzz down").click();
  await page.goto("/");
  await expect(section(page, "On your services")).toContainText("Pulp Fiction");
  await expect(section(page, "Upcoming")).toHaveCount(0);
  await expect(section(page, /^(Buzz|Featured today)$/).first()).toContainText("Featured today");
});

test("See all opens a grid that filters and pages", async ({ page }) => {
  await page.goto("/search");
  await openTab(page, "Home");
  await button(page, "See all: Popular shows").click();
  const grid = page.getByRole("main").last();
  await expect(grid.getByRole("radio", { name: "Shows" })).toBeChecked();
  await grid.getByRole("radio", { name: "Movies" }).click();
  await grid.getByRole("checkbox", { name: "Comedy" }).click();
  await expect(button(grid, /^Shrek,/)).toBeVisible();
  await expect(button(grid, /^The Dark Knight,/)).toHaveCount(0);
  const secondPage = page.waitForResponse(/offset=48/);
  await button(grid, /^Shrek,/).hover();
  await page.mouse.wheel(0, 5000);
  expect((await secondPage).ok()).toBe(true);
});
