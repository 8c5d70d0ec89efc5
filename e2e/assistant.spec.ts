import * as choices from "@tracker/library/actions/choices";

import { chips, chooseFromMenu, pickNames, picks, press, reply, say } from "./support/assistant";
import { seedLibrary } from "./support/library";
import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

test("check 6: results and scroll position are the same after opening one and going back", async ({
  page,
}) => {
  await page.goto("/assistant");
  await say(page, "thrillers");
  await say(page, "only movies");
  const fourth = picks(page).nth(3).getByRole("button").first();
  await fourth.scrollIntoViewIfNeeded();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -60);
  await expect(picks(page).nth(5)).toBeAttached();
  await fourth.hover();
  const names = (await pickNames(page)).slice(0, 6);
  const place = await fourth.boundingBox();

  await fourth.click();
  await expect(page).toHaveURL(/\/title\//);
  await expect(page.getByRole("heading", { name: names[3] }).first()).toBeVisible();
  await button(page, "Back").click();

  await expect.poll(() => fourth.boundingBox()).toEqual(place);
  expect((await pickNames(page)).slice(0, 6)).toEqual(names);
});

test("it says what it understood and why, and quick actions and chips refine it", async ({
  page,
}) => {
  await page.goto("/assistant");
  await say(page, "somthing like HEAT, no comedy");
  await expect(chips(page)).toHaveText(["Like Heat", "No Comedy"]);
  await expect(picks(page).filter({ hasText: "Collateral" })).toContainText("Also by Michael Mann");

  await press(page, button(page, "Only movies"));
  await press(page, button(page, "Shorter"));
  await press(page, button(page, "Newer"));
  await expect(chips(page)).toHaveText([
    "Like Heat",
    "No Comedy",
    "Movies",
    /^(Under|Up to) /,
    /or later$/,
  ]);

  await press(page, button(page, "Remove Like Heat"));
  await expect(chips(page)).toHaveCount(4);
  await say(page, "start over");
  await expect(chips(page)).toHaveCount(0);
});

test.describe("with a real keyboard", () => {
  test.use({ isMobile: false, hasTouch: false });

  test("typing goes on after each answer, and a refinement can be taken back", async ({ page }) => {
    const field = page.getByLabel("Ask the assistant");
    await page.goto("/assistant");
    await say(page, "thrillers, no comedy");
    await expect(field).toBeFocused();

    await button(page, "Remove No Comedy").press("Enter");
    await expect(chips(page)).toHaveText(["Thriller"]);
    await expect(field).toBeFocused();
    await say(page, "undo that");
    await expect(chips(page)).toHaveText(["Thriller", "No Comedy"]);
  });
});

test("it names what is in the way and offers to drop it, and admits what it does not know", async ({
  page,
}) => {
  await page.goto("/assistant");
  await say(page, "similar to Zorblax Rising");
  await expect(reply(page)).toContainText("I don't know a title called “Zorblax Rising”");
  await say(page, "qwrtzp");
  await expect(reply(page)).toContainText("I didn't catch that");

  await say(page, "horror from the 1950s");
  await expect(picks(page)).toHaveCount(0);
  await press(page, button(reply(page), "Drop “1950s”"));
  expect(await pickNames(page)).toContain("Alien");
});

test("an ambiguous title takes the likeliest and offers the other", async ({ page }) => {
  await page.goto("/assistant");
  await say(page, "like dune");
  await expect(reply(page)).toContainText("I went with Dune (2021)");
  await press(page, button(reply(page), "Dune · Movie · 1984"));
  await expect(shown(page, "I meant Dune (1984)")).toBeVisible();
  await expect(chips(page)).toHaveText(["Like Dune"]);
});

test("suggestions and the title picker come from the library, favorites first", async ({
  page,
}) => {
  await seedLibrary(page, [
    ["up-2009", choices.addTitle],
    ["heat-1995", choices.addTitle, choices.setFavorite(true)],
  ]);
  await page.goto("/assistant");
  await expect(button(page, "Similar to Heat")).toBeVisible();

  await button(page, "Similar to…").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("button", { name: /, Movie, / })).toHaveText([/^Heat/, /^Up/]);
  await sheet.getByLabel("Find a title").fill("incep");
  await press(page, button(sheet, /^Inception, /));
  await expect(chips(page)).toHaveText(["Like Inception"]);
});

test("case 21: what is added, seen or turned down is not offered again, until that is undone", async ({
  page,
}) => {
  await page.goto("/assistant");
  await say(page, "comedy movies");
  const [added, seen, unwanted] = await pickNames(page);
  await button(reply(page), `Add ${added}`).click();
  await button(reply(page), `Seen it: ${seen}`).click();
  await expect(button(reply(page), `Seen it: ${seen}`)).toBeDisabled();
  await button(reply(page), `Not interested: ${unwanted}`).click();
  await expect.poll(() => pickNames(page)).not.toContain(unwanted);
  await button(page, "Undo").click();
  await button(reply(page), `Not interested: ${unwanted}`).click();
  await expect.poll(() => pickNames(page)).not.toContain(unwanted);

  await page.reload();
  await say(page, "comedy movies");
  const offered = await pickNames(page);
  expect(offered.length).toBeGreaterThan(0);
  expect(offered.filter((name) => [added, seen, unwanted].includes(name))).toEqual([]);

  await page.goto("/history");
  await expect(shown(page, seen!)).toBeVisible();
  await expect(page.getByText(unwanted!, { exact: true })).toHaveCount(0);

  await page.goto("/assistant");
  await chooseFromMenu(page, "Not interested");
  await button(page, `Restore ${unwanted}`).click();
  await expect(shown(page, "Nothing turned down")).toBeVisible();
  await button(page, "Back").click();
  await say(page, "comedy movies");
  expect(await pickNames(page)).toContain(unwanted);
});

test("a card leads on to more like it, and an answer opens as a list", async ({ page }) => {
  await page.goto("/assistant");
  await say(page, "movies");
  const [first] = await pickNames(page);
  await press(page, button(reply(page), `More like this: ${first}`));
  await expect(chips(page)).toHaveText(["Movies", `Like ${first}`]);

  await button(reply(page), "See all 20").click();
  await page.reload();
  await expect(page.getByRole("button", { name: /, Movie, \d{4}, / })).toHaveCount(20);
});

test("conversations survive a restart, and can be reopened and cleared", async ({ page }) => {
  await page.goto("/assistant");
  await say(page, "crime shows");
  const names = await pickNames(page);
  await page.reload();
  await expect.poll(() => pickNames(page)).toEqual(names);

  await chooseFromMenu(page, "New conversation");
  await say(page, "cartoons");
  await expect(chips(page)).toHaveText(["Animation"]);
  await chooseFromMenu(page, "Conversations");
  await button(page.getByRole("dialog"), /^crime shows/).click();
  await expect(chips(page)).toHaveText(["Crime", "Shows"]);

  await chooseFromMenu(page, "Conversations");
  await button(page, "Clear all").click();
  await expect(shown(page, "Cleared all conversations")).toBeVisible();
  await page.reload();
  await expect(shown(page, "What are you in the mood for?")).toBeVisible();
});

test("a request over 500 characters is refused, and kept to be shortened", async ({ page }) => {
  await page.goto("/assistant");
  const field = page.getByLabel("Ask the assistant");
  await field.fill("a".repeat(503));
  await field.press("Enter");
  await expect(page.getByRole("alert")).toHaveText(
    "A request can be at most 500 characters. This is 3 over.",
  );
  await expect(field).toHaveValue("a".repeat(503));
});

test("local picks need the server once, and then work without it", async ({ page, server }) => {
  await server.setFault("/api", 500);
  await page.goto("/assistant");
  await button(page, "A gripping crime series").click();
  await expect(shown(page, "I couldn't get any titles to choose from")).toBeVisible();
  await server.setFault("/api", null);
  await press(page, button(page, "Try again").last());

  await server.setFault("/api", 500);
  await page.goto("/");
  await openTab(page, "Assistant");
  await say(page, "forget that, movies by christopher nolan");
  expect(await pickNames(page)).toContain("Inception");
});
