import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

test("case 22: an unwatched episode's synopsis is nowhere in the page until it is asked for or watched", async ({
  page,
}) => {
  const { episodes } = await (await page.request.get("/api/titles/chernobyl-2019")).json();
  const [fourth, fifth] = episodes.slice(3).map(({ synopsis }) => synopsis);
  await page.goto("/title/chernobyl-2019/episode/1/4");
  await button(page, "Show synopsis").click();
  await expect(shown(page, fourth)).toBeVisible();

  await button(page, "Next").click();
  await expect(shown(page, "S1E5")).toBeVisible();
  await expect(button(page, "Show synopsis")).toBeVisible();
  expect(await page.locator("body").innerHTML()).not.toContain(fifth.slice(0, 20));
  await page.getByRole("switch", { name: "Watched" }).click();
  await expect(shown(page, fifth)).toBeVisible();
});

test("the mark button stays under the finger from one episode to the next", async ({
  page,
  server,
}) => {
  const episodes = [1, 2, 1000].map((number) => ({ id: `e${number}`, season: 1, number }));
  await server.load([
    { id: "soap", type: "show", name: "Soap", year: 1990, ended: true, episodes },
  ]);
  await page.goto("/title/soap");
  await button(page, "Mark S1E1 watched").click();
  const { x, y } = await button(page, "Mark S1E2 watched").boundingBox();
  await button(page, "Mark S1E2 watched").click();
  expect(await button(page, "Mark S1E1000 watched").boundingBox()).toMatchObject({ x, y });
});

test("an episode counts its rewatches", async ({ page }) => {
  await page.goto("/title/chernobyl-2019/episode/1/1");
  await page.getByRole("switch", { name: "Watched" }).click();
  const count = page.getByRole("group", { name: "Rewatches" }).getByRole("status");
  await button(page, "Add a rewatch").click();
  await expect(count).toHaveText("1");
  await button(page, "Remove a rewatch").click();
  await expect(count).toHaveText("0");
  await expect(page.getByRole("switch", { name: "Watched" })).toBeChecked();
});

test("a rating and a favorite last, and track the title", async ({ page }) => {
  await page.goto("/title/heat-1995");
  await button(page, "Rate").click();
  await page.getByRole("radio", { name: "Rate 9 out of 10" }).click();
  await page.getByRole("checkbox", { name: "Favorite" }).click();
  await expect(page.getByRole("checkbox", { name: "Favorite" })).toBeChecked();
  await page.reload();
  await expect(button(page, "Rated 9/10")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Favorite" })).toBeChecked();
  await expect(button(page, "Planned")).toBeVisible();
});

test("a long season opens at the part with the next episode", async ({ page, server }) => {
  const episodes = Array.from({ length: 1100 }, (_, index) => ({
    id: `voyage-${index + 1}`,
    season: 1,
    number: index + 1,
    name: `Port ${index + 1}`,
    airDate: "2020-01-01",
  }));
  await server.load([
    { id: "voyage", type: "show", name: "The Long Voyage", year: 2020, episodes },
  ]);
  await page.goto("/title/voyage");
  await button(page, "Mark season watched").click();
  await page.getByRole("tab", { name: "53–78" }).click();
  await page.getByRole("checkbox", { name: "S1E60 watched" }).click();
  await expect(button(page, "Season 1, 1099 of 1100 watched")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("tab", { name: "53–78", selected: true })).toBeVisible();
});

for (const fault of [500, "timeout"] as const) {
  test(`with a server ${fault}, a page seen before shows under the Offline banner`, async ({
    page,
    server,
  }) => {
    await page.goto("/title/heat-1995");
    await expect(shown(page, "Al Pacino")).toBeVisible();
    // The cache is saved at most once a second.
    await page.waitForTimeout(2500);
    await server.setFault("/api", fault);
    await page.reload();
    await expect(shown(page, "Al Pacino")).toBeVisible();
    await expect(shown(page, /^Offline$/)).toBeVisible();
    await button(page, "Mark watched").click();
    await expect(button(page, "Completed")).toBeVisible();

    await server.setFault("/api", null);
    await button(page, "Retry").click();
    await expect(page.getByText("Offline", { exact: true })).toHaveCount(0);
  });
}

test("a link to nothing has a way forward", async ({ page }) => {
  await page.goto("/title/nothing-here");
  await button(page, "Search for it").click();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await page.goto("/no/such/screen");
  await button(page, "Go to Home").click();
  await expect(shown(page, "Search to add your first title")).toBeVisible();
});

test("a screen that crashes has a way back, and the library is untouched", async ({ page }) => {
  await page.goto("/title/up-2009");
  await button(page, "Add").click();
  await expect(button(page, "Planned")).toBeVisible();
  await page.route("**/api/titles/heat-1995", (route) =>
    route.fulfill({ json: { id: "heat-1995", name: "Heat" } }),
  );
  await page.goto("/title/heat-1995");
  await expect(shown(page, "This screen stopped working")).toBeVisible();
  await button(page, "Go to Home").click();
  await expect(page.getByTestId("up-next-card")).toHaveText([/Up/]);
});

test("a title's page carries the credit line that its source asks for", async ({
  page,
  server,
}) => {
  const attribution = "Data from the Harbour Film Club, CC BY 4.0.";
  await server.load([
    { id: "salt-road", type: "movie", name: "Salt Road", year: 1997, attribution },
  ]);
  await page.goto("/title/salt-road");
  await expect(shown(page, attribution)).toBeVisible();
  await page.goto("/title/heat-1995");
  await expect(button(page, "Rate")).toBeVisible();
  await expect(shown(page, attribution)).toHaveCount(0);
});
