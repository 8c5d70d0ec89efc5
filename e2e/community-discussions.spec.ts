import type { Page } from "@playwright/test";

import { markEpisode, markSeason, markTitle } from "@tracker/library/actions/marks";

import { signIn, signInFrom } from "./support/account";
import { actAs, addMember, commentBox, LIGHTHOUSE } from "./support/community";
import { seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const THREAD = `/community/thread/${LIGHTHOUSE.id}`;
const HEAT = "/community/thread/heat-1995";
const ADA = { email: "ada@example.com", name: "Ada" };

const watchedThroughS2E = (last: number) => [
  markSeason(1),
  ...LIGHTHOUSE.episodes
    .filter(({ season, number }) => season === 2 && number <= last)
    .map((episode) => markEpisode(episode)),
];

const comments = (page: Page) => page.getByRole("article").filter({ visible: true });
const cover = (page: Page, what: string) => button(page, new RegExp(`^Spoilers for ${what}.*Tap`));

/** Neither drawn, nor hidden in the page, nor in any label. */
const expectNowhere = async (page: Page, words: string) =>
  expect(await page.content()).not.toContain(words);

test.beforeEach(({ server }) => server.load([LIGHTHOUSE]));

test("check 10: a comment tagged S2E3 is collapsed for members who have not watched S2E3", async ({
  page,
  newDevice,
}) => {
  await signIn(page, ADA);
  await page.goto(`/title/${LIGHTHOUSE.id}`);
  await button(page, /^Discussion/).click();
  await commentBox(page).fill("The keeper was the ghost all along.");
  await button(page, "Contains spoilers?").click();
  await page.getByRole("radio", { name: "Season 2" }).click();
  await page.getByRole("radio", { name: "E3" }).click();
  await button(page, "Tag S2E3").click();
  await button(page, "Post").click();
  await expect(comments(page)).toContainText(["The keeper was the ghost all along."]);
  await expect(commentBox(page)).toHaveValue("");

  const bob = await newDevice();
  await seedLibrary(bob, [[LIGHTHOUSE.id, ...watchedThroughS2E(2)]]);
  await signIn(bob, { email: "bob@example.com", name: "Bob" });
  await bob.goto("/");
  await button(bob, "Community").click();
  await bob.getByRole("tab", { name: "Discussions" }).click();
  await expect(shown(bob, "Spoilers for S2E3")).toBeVisible();
  await expectNowhere(bob, "ghost all along");
  await button(bob, /^The Lighthouse Keepers, 1 comment/).click();
  await expect(cover(bob, "S2E3")).toBeVisible();
  await button(bob, "More: comment by Ada").click();
  await expect(button(bob, "Report")).toBeVisible();
  await expectNowhere(bob, "ghost all along");

  await bob.goto(`/title/${LIGHTHOUSE.id}/episode/2/3`);
  await bob.getByRole("switch", { name: "Watched" }).click();
  await button(bob, /^Discussion/).click();
  await expect(comments(bob)).toContainText(["The keeper was the ghost all along."]);
});

test("case 23: watched through S2E3, its spoilers are open and those of S2E4 open with one tap", async ({
  page,
  server,
}) => {
  const ada = await addMember(server, "Ada");
  await ada.comment(LIGHTHOUSE.id, "The lamp goes out.", { season: 2, number: 3 });
  await ada.comment(LIGHTHOUSE.id, "The ship comes back.", { season: 2, number: 4 });
  await seedLibrary(page, [[LIGHTHOUSE.id, ...watchedThroughS2E(3)]], THREAD);

  await expect(shown(page, "The lamp goes out.")).toBeVisible();
  await expectNowhere(page, "The ship comes back.");
  await cover(page, "S2E4").click();
  await expect(shown(page, "The ship comes back.")).toBeVisible();
});

test("a visitor's comment leads through sign-in and is posted, tagged for a whole movie", async ({
  page,
  newDevice,
}) => {
  await page.goto(HEAT);
  await expect(shown(page, "No comments yet")).toBeVisible();
  // Signing in asks for the thread again. That answer is from before the post, and comes after it.
  const posted = page.waitForResponse(
    (response) => response.url().endsWith("/comments") && response.request().method() === "POST",
  );
  await page.route(
    "**/comments",
    async (route) => {
      if (route.request().method() === "POST") return route.fallback();
      await posted;
      await route.fulfill({ json: { items: [] } });
    },
    { times: 1 },
  );
  await commentBox(page).fill("<b>He doesn't walk away.</b>");
  await page.getByRole("checkbox", { name: "Contains spoilers?" }).click();
  await signInFrom(button(page, "Post"), ADA);
  await expect(comments(page)).toContainText(["<b>He doesn't walk away.</b>"]);

  const other = await newDevice();
  await other.goto(HEAT);
  await expect(cover(other, "the movie")).toBeVisible();
  await seedLibrary(other, [["heat-1995", markTitle()]], HEAT);
  await expect(shown(other, "He doesn't walk away.")).toBeVisible();

  await button(page, "More: comment by Ada").click();
  await button(page, "Delete comment").click();
  await expect(shown(page, "This can't be undone.")).toBeVisible();
  await button(page, "Delete comment").click();
  await expect(shown(page, "No comments yet")).toBeVisible();
});

test("a comment begun from an episode is tagged with it, also where the episodes are unknown", async ({
  page,
}) => {
  await page.goto(`/title/${LIGHTHOUSE.id}/episode/1/4`);
  await button(page, /^Discussion/).click();
  await button(page, "Spoilers for S1E4").click();
  await button(page, "No spoilers").click();
  await expect(button(page, "Contains spoilers?")).toBeVisible();

  await page.goto("/community/thread/columbo-1971");
  await button(page, "Contains spoilers?").click();
  await button(page, "Later season").click();
  await button(page, "Tag S2E1").click();
  await expect(button(page, "Spoilers for S2E1")).toBeVisible();
});

const loseAnswersToPosts = (page) =>
  page.route(
    (url) => url.pathname.endsWith("/comments"),
    async (route) => {
      if (route.request().method() !== "POST") return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );

test("a draft survives a post whose answer is lost, and a restart, and is posted once", async ({
  page,
  server,
}) => {
  await actAs(page, await addMember(server, "Ada"), HEAT);
  await loseAnswersToPosts(page);
  await commentBox(page).fill("That diner scene.");
  await button(page, "Post").click();
  await expect(shown(page, /can't be reached.* Your comment is kept\./)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(commentBox(page)).toHaveValue("That diner scene.");
  await button(page, "Post").click();
  await expect(commentBox(page)).toHaveValue("");
  await commentBox(page).fill("And the street.");
  await button(page, "Post").click();
  await expect(comments(page)).toContainText(["And the street.", "That diner scene."]);
  await expect(comments(page)).toHaveCount(2);
});

test("a post that lands after the thread was left and opened again empties the box", async ({
  page,
  server,
}) => {
  await actAs(page, await addMember(server, "Ada"), "/title/heat-1995");
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await page.route("**/comments", async (route) => {
    if (route.request().method() === "POST") await arrival;
    await route.continue();
  });
  await button(page, /^Discussion/).click();
  await commentBox(page).fill("Once.");
  await button(page, "Post").click();
  await button(page, "Back").click();
  await button(page, /^Discussion/).click();
  await expect(commentBox(page)).toHaveValue("Once.");
  arrive();
  await expect(commentBox(page)).toHaveValue("");
  await expect(comments(page)).toHaveCount(1);
});

test("an untagged draft takes the tag of the episode that leads to it", async ({ page }) => {
  await page.goto(THREAD);
  await commentBox(page).fill("That ending");
  await page.goto(`${THREAD}?season=2&number=3`);
  await expect(commentBox(page)).toHaveValue("That ending");
  await expect(button(page, /Spoilers for S2E3/)).toBeVisible();
});

test("new words over a lost answer's draft are a new comment, and no other member sees a draft", async ({
  page,
  server,
}) => {
  const ada = await addMember(server, "Ada");
  await actAs(page, ada, HEAT);
  await loseAnswersToPosts(page);
  await commentBox(page).fill("That diner scene.");
  await button(page, "Post").click();
  await expect(shown(page, /Your comment is kept\./)).toBeVisible();
  await page.unrouteAll();

  await actAs(page, await addMember(server, "Bob"), HEAT);
  await expect(comments(page)).toHaveCount(1);
  await expect(commentBox(page)).toHaveValue("");

  await actAs(page, ada, HEAT);
  await expect(comments(page)).toHaveCount(1);
  await expect(commentBox(page)).toHaveValue("That diner scene.");
  await commentBox(page).fill("And the street.");
  await button(page, "Post").click();
  await expect(comments(page)).toContainText(["And the street.", "That diner scene."]);
});

test("a comment that is too long, or one too many, is refused with a reason and kept", async ({
  page,
  server,
}) => {
  const ada = await addMember(server, "Ada");
  await actAs(page, ada, HEAT);
  await commentBox(page).fill("x".repeat(1002));
  await expect(shown(page, "2 characters too long. The limit is 1,000.")).toBeVisible();
  await expect(button(page, "Post")).toBeDisabled();

  for (let index = 0; index < 10; index++) await ada.comment("up-2009", "Again.");
  await commentBox(page).fill("One more.");
  await button(page, "Post").click();
  await expect(shown(page, "You're commenting quickly. Wait a minute")).toBeVisible();
  await expect(commentBox(page)).toHaveValue("One more.");
});

test("a long thread is read to its end, and stays readable offline", async ({ page, server }) => {
  for (let writer = 0; writer < 4; writer++) {
    const member = await addMember(server, `Writer ${writer}`);
    for (let index = 0; index < 10; index++)
      await member.comment("heat-1995", `Thought ${writer}-${index}`);
  }
  await page.goto("/community?tab=discussions");
  await button(page, /^Heat, 40 comments/).click();
  await expect(async () => {
    await comments(page).last().scrollIntoViewIfNeeded();
    await expect(shown(page, "Thought 0-0")).toBeVisible({ timeout: 200 });
  }).toPass();

  await button(page, "Back").click();
  await page.context().setOffline(true);
  await button(page, /^Heat, 40 comments/).click();
  await expect(shown(page, "Offline")).toBeVisible();
  await expect(comments(page).first()).toContainText("Thought 3-9");
});

test("with a keyboard's worth of screen gone, the box, its tag and a comment stay in view", async ({
  page,
  server,
}) => {
  await (await addMember(server, "Ada")).comment("heat-1995", "That diner scene.");
  await page.setViewportSize({ width: 375, height: 400 });
  await page.goto(HEAT);
  await commentBox(page).fill("A line\n".repeat(20));
  const tag = page.getByRole("checkbox", { name: "Contains spoilers?" });
  for (const part of [commentBox(page), button(page, "Post"), tag])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(comments(page)).toBeInViewport();
});
