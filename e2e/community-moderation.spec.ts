import { AxeBuilder } from "@axe-core/playwright";

import { signInFrom } from "./support/account";
import { actAs, addMember } from "./support/community";
import { button, shown } from "./support/steps";
import { expect, test } from "./support/test";

const HEAT = "/community/thread/heat-1995";

test("the fourth report hides a comment, its author is told, and a moderator restores it", async ({
  page,
  server,
  newDevice,
}) => {
  const ada = await addMember(server, "Ada");
  const { id } = await ada.comment("heat-1995", "He dies at the airport.");
  for (const name of ["Cy", "Di", "Ed"])
    await (
      await addMember(server, name)
    ).moderation.report({ kind: "comment", id, reason: "abuse" });

  await page.goto(HEAT);
  await button(page, "More: comment by Ada").click();
  await button(page, "Report").click();
  await signInFrom(button(page, "Unmarked spoilers"), { email: "bob@example.com", name: "Bob" });
  await expect(shown(page, "No comments yet")).toBeVisible();

  const author = await newDevice();
  await actAs(author, ada, HEAT);
  await expect(shown(author, "Hidden until a moderator reviews it")).toBeVisible();
  await author.goto("/community/moderation");
  await expect(shown(author, "For moderators only")).toBeVisible();

  const mo = await newDevice();
  await actAs(mo, await addMember(server, "Mo", { role: "moderator" }), "/community");
  await button(mo, "Moderation").click();
  await expect(shown(mo, "3 for abuse")).toBeVisible();
  expect(await mo.content()).not.toContain("airport");
  await button(mo, /^Reported for spoilers/).click();
  await expect(shown(mo, "He dies at the airport.")).toBeVisible();
  expect((await new AxeBuilder({ page: mo }).analyze()).violations).toEqual([]);
  await button(mo, "Restore").click();
  await expect(shown(mo, "Nothing to review")).toBeVisible();

  await page.reload();
  await button(page, "More: comment by Ada").click();
  await expect(button(page, "Reported")).toBeDisabled();
});

test("a reported list is hidden by a moderator, who can take that back", async ({
  page,
  server,
  newDevice,
}) => {
  const ada = await addMember(server, "Ada");
  await ada.publish("Rude words", ["heat-1995"]);
  await actAs(page, await addMember(server, "Mo", { role: "moderator" }), "/community");
  for (const step of ["More: Rude words", "Report", "Abuse"]) await button(page, step).click();
  await expect(shown(page, "Reported. A moderator will look at it.")).toBeVisible();
  await button(page, "Moderation").click();
  await button(page, "Hide").click();
  await expect(shown(page, "Nothing to review")).toBeVisible();

  const author = await newDevice();
  await actAs(author, ada, "/community");
  await expect(button(author, "Rude words, 1 title, Hidden by a moderator")).toBeVisible();

  await page.getByRole("tab", { name: "Hidden" }).click();
  await button(page, "Restore").click();
  await expect(shown(page, "Nothing is hidden")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Rude words, 1 title, 0 followers")).toBeVisible();
});

test("a blocked member's comments and lists go, also from screens seen before, until unblocked", async ({
  page,
  server,
}) => {
  const troll = await addMember(server, "Troll");
  await troll.comment("heat-1995", "You are all wrong.");
  await troll.publish("Bad takes", ["heat-1995"]);
  await actAs(page, await addMember(server, "Ada"), "/community");
  await expect(button(page, /^Bad takes/)).toBeVisible();
  await page.getByRole("tab", { name: "Discussions" }).click();
  for (const step of [/^Heat, /, "More: comment by Troll", "Block Troll"])
    await button(page, step).click();
  await expect(shown(page, "Block Troll?")).toBeVisible();
  await button(page, "Block Troll").click();
  await expect(shown(page, "No comments yet")).toBeVisible();

  await button(page, "Back").click();
  await expect(shown(page, "No discussions yet")).toBeVisible();
  // With no answer to replace it, an earlier one would show.
  await server.setFault("/api/community/lists", 500);
  await page.getByRole("tab", { name: "Lists" }).click();
  await expect(button(page, "Try again")).toBeVisible();
  await server.setFault("/api/community/lists", null);

  await button(page, "Community options").click();
  await button(page, "Blocked members").click();
  await button(page, "Unblock Troll").click();
  await expect(shown(page, "You haven't blocked anyone")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Bad takes/)).toBeVisible();
});
