import type { Page } from "@playwright/test";

import { markTitle } from "@tracker/library/actions/marks";

import { signInFrom, switchOn } from "./support/account";
import { actAs, addMember, type Member } from "./support/community";
import { seedLibrary } from "./support/library";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const BOARD = "/community?tab=leaderboard";
/** One movie, and the achievement for a first movie. */
const FIRST_MOVIE = 30;

const counts = (movies: number) => ({ movies, episodes: 0, ratings: 0, achievements: 0 });
const standing = (page: Page, label: string) => page.getByRole("group", { name: label });
const scoreOf = async (member: Member) => (await member.leaderboard.read()).own?.score;

test("a visitor joins through sign-in, sees their rank, and is gone the moment they leave", async ({
  page,
  server,
}) => {
  const bob = await addMember(server, "Bob", { leaderboardOptIn: true });
  await bob.leaderboard.submit(counts(50));
  await seedLibrary(page, [["heat-1995", markTitle()]], BOARD);
  await expect(standing(page, "Rank 1: Bob, score 500")).toBeVisible();

  await signInFrom(button(page, "Join the leaderboard"), { email: "ada@example.com", name: "Ada" });
  await expect(standing(page, `Rank 2: Ada, score ${FIRST_MOVIE}`)).toBeVisible();
  await expect(shown(page, "2 of 2")).toBeVisible();
  expect(await page.content()).not.toContain("@example.com");

  await button(page, "Leave the leaderboard").click();
  await expect(standing(page, "Ada")).toHaveCount(0);
  expect((await bob.leaderboard.read()).memberCount).toBe(1);
});

test("the switch in Settings opts in and out, and the score follows the library", async ({
  page,
  server,
}) => {
  const ada = await addMember(server, "Ada");
  await actAs(page, ada, "/settings");
  await switchOn(page, "Leaderboard");
  await expect.poll(() => scoreOf(ada)).toBe(0);

  await page.goto("/title/heat-1995");
  await button(page, "Mark watched").click();
  await expect.poll(() => scoreOf(ada)).toBe(FIRST_MOVIE);

  await page.goto("/settings");
  await page.getByRole("switch", { name: /^Leaderboard/ }).click();
  await expect.poll(() => scoreOf(ada)).toBeUndefined();
});

test("signing in on another device changes no score until the member says its library is theirs", async ({
  page,
  server,
}) => {
  const bob = await addMember(server, "Bob", { leaderboardOptIn: true });
  await bob.leaderboard.submit(counts(50));
  await seedLibrary(page, [["heat-1995", markTitle()]]);
  await actAs(page, bob, BOARD);
  await button(page, "Use this library").click();
  expect(await scoreOf(bob)).toBe(500);
  await button(page, "Use it for my score").click();
  await expect(standing(page, `Rank 1: Bob, score ${FIRST_MOVIE}`)).toBeVisible();

  await actAs(page, await addMember(server, "Cy"), BOARD);
  await button(page, "Join the leaderboard").click();
  await expect(shown(page, "Is this library yours?")).toBeVisible();
});
