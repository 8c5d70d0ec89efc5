import type { Page } from "@playwright/test";

import { markTitle } from "@tracker/library/actions/marks";
import { privateId } from "@tracker/library/title-facts";

import { clientFor } from "../apps/server/test/client";
import { putInBrowser } from "../bench/support/libraries";
import { PASSWORD, signIn, signInFrom, switchOn } from "./support/account";
import { actAs, addMember } from "./support/community";
import { seedLibrary, storedLibrary } from "./support/library";
import type { Server } from "./support/server";
import { button, openTab, shown } from "./support/steps";
import { expect, test } from "./support/test";

const LIST = "/list/heists";
const entry = (name: string, order: number) => ({
  title: { type: "movie" as const, name, year: 2000 },
  order,
  addedAt: 0,
});

/** A list to publish, with a private title in it, and a list to keep private. */
async function seedLists(page: Page) {
  const entries = { "heat-1995": entry("Heat", 1), [privateId("tape")]: entry("Wedding tape", 2) };
  const stored = await storedLibrary(
    page,
    [],
    [
      { kind: "list", id: "heists", fields: { name: "Heists", createdAt: 1 }, entries },
      { kind: "list", id: "guilty", fields: { name: "Guilty pleasures", createdAt: 2 } },
    ],
  );
  await putInBrowser(page, stored);
}

async function choose(page: Page, ...steps: (string | RegExp)[]) {
  for (const step of steps) await button(page, step).click();
}

async function publish(page: Page) {
  await choose(page, "List options", "Publish list", /^Publish as /);
  await expect(button(page, "Public · 0 followers")).toBeVisible();
}

async function publishAsAda(page: Page, server: Server) {
  const ada = await addMember(server, "Ada");
  await seedLists(page);
  await actAs(page, ada, LIST);
  await publish(page);
  return ada;
}

async function rename(page: Page, name: string) {
  await choose(page, "List options", "Edit list");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(name);
  await choose(page, "Save list");
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

const expectPublic = ({ url }: Server, lists: string[]) =>
  expect
    .poll(async () => {
      const { items } = await clientFor(url).community.lists.browse({});
      return items.map((list) => `${list.name} by ${list.author.displayName}: ${list.titleCount}`);
    })
    .toEqual(lists);

test("a list is published through sign-in, follows its edits, and is unpublished", async ({
  page,
  server,
}) => {
  const sent: string[] = [];
  page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`));
  await seedLists(page);
  await page.goto(LIST);
  await choose(page, "List options");
  await signInFrom(button(page, "Publish list"), { email: "ada@example.com", name: "Ada" });
  await choose(page, "Publish as Ada");
  await expectPublic(server, ["Heists by Ada: 1"]);

  await rename(page, "Capers");
  await page.goto("/title/up-2009");
  await choose(page, "Add to list");
  await page.getByRole("checkbox", { name: /^Capers/ }).click();
  await expectPublic(server, ["Capers by Ada: 2"]);

  await page.goto(LIST);
  await choose(page, "List options", "Unpublish list");
  await expectPublic(server, []);
  await expect(page.getByText(/^Public/)).toHaveCount(0);
  const toCommunity = sent.filter((request) => request.includes("/api/community/")).join("\n");
  expect(toCommunity).toContain("Capers");
  expect(toCommunity).not.toMatch(/Guilty|Wedding|private-tape/);
});

test("edits and unpublishing done offline follow later, as do a deletion and its undo", async ({
  page,
  server,
}) => {
  await publishAsAda(page, server);

  await page.context().setOffline(true);
  await rename(page, "Capers");
  await page.context().setOffline(false);
  await expectPublic(server, ["Capers by Ada: 1"]);

  await page.context().setOffline(true);
  await choose(page, "List options", "Unpublish list");
  await expect(shown(page, "Capers turns private as soon as the server answers.")).toBeVisible();
  await page.context().setOffline(false);
  await expectPublic(server, []);

  await publish(page);
  await choose(page, "List options", "Delete list");
  await expectPublic(server, []);
  await choose(page, "Undo");
  await expectPublic(server, ["Capers by Ada: 1"]);
});

test("another member who signs in on the device publishes nothing by doing so", async ({
  page,
  server,
}) => {
  await publishAsAda(page, server);

  await actAs(page, await addMember(server, "Bob"), LIST);
  await expect(shown(page, "Published from another account")).toBeVisible();
  const checked = page.waitForResponse("**/api/community/own-lists");
  await rename(page, "Bob's now");
  await checked;
  await expectPublic(server, ["Heists by Ada: 1"]);
});

test("a list is unpublished from a device that lacks it, and its own device learns of that", async ({
  page,
  server,
  newDevice,
}) => {
  const ada = await publishAsAda(page, server);

  const other = await newDevice();
  await actAs(other, ada, "/community");
  await other.getByRole("radio", { name: "Yours" }).click();
  await choose(other, "More: Heists", "Unpublish list");
  await expect(shown(other, "You have no public lists")).toBeVisible();

  await rename(page, "Still private");
  await expect(page.getByText(/^Public/)).toHaveCount(0);
  await expectPublic(server, []);
});

test("an edit on a second device that syncs reaches the public copy", async ({
  page,
  server,
  newDevice,
}) => {
  const ada = await publishAsAda(page, server);
  await page.goto("/settings");
  await switchOn(page, "Cloud sync");
  await expect(shown(page, /^Synced/)).toBeVisible();
  await page.close();

  const other = await newDevice();
  await actAs(other, ada, "/settings");
  await switchOn(other, "Cloud sync");
  await expect(shown(other, /^Synced/)).toBeVisible();
  await other.goto(LIST);
  await rename(other, "Capers");
  await expectPublic(server, ["Capers by Ada: 1"]);
});

test("deleting the account takes the public copy, and the list stays as a private one", async ({
  page,
  server,
}) => {
  await seedLists(page);
  await signIn(page, { email: "ada@example.com", name: "Ada" });
  await page.goto(LIST);
  await publish(page);

  await page.goto("/settings");
  await choose(page, "Delete my account");
  await page.getByLabel(/password/i).fill(PASSWORD);
  await choose(page, "Delete account");
  await expect(shown(page, "Your account is deleted.")).toBeVisible();
  await expectPublic(server, []);
  await page.goto("/library?tab=lists");
  await expect(button(page, "Heists, 2 titles")).toBeVisible();
});

test("followed lists are there offline, and leave with the member", async ({ page, server }) => {
  const bob = await addMember(server, "Bob");
  await bob.lists.follow(await (await addMember(server, "Ada")).publish("Heists", ["heat-1995"]));
  const row = button(page, "Heists, 1 title, Seen 0 of 1");
  await actAs(page, bob, "/library?tab=lists");
  await expect(row).toBeVisible();
  await server.setFault("/api", 500);
  // The cache is saved at most once a second.
  await page.waitForTimeout(2500);
  await page.reload();
  await expect(shown(page, "Offline")).toBeVisible();
  await expect(row).toBeVisible();

  await page.goto("/settings");
  await choose(page, "Sign out");
  await page.goto("/library?tab=lists");
  await expect(shown(page, "No lists yet")).toBeVisible();
});

test("a followed list is counted, and shows in the Library with how much was seen", async ({
  page,
  server,
}) => {
  const ada = await addMember(server, "Ada");
  const heists = await ada.publish("Heists", ["heat-1995", "the-town-2010", "baby-driver-2017"]);
  await ada.publish("Newer", ["up-2009"]);
  await seedLibrary(page, [["heat-1995", markTitle()]], "/");
  await choose(page, "Community", /^Heists, 3 titles/);
  await signInFrom(button(page, "Follow"), { email: "bob@example.com", name: "Bob" });
  await expect(button(page, "Following")).toBeVisible();
  await expect(shown(page, "3 titles · 1 follower")).toBeVisible();

  await choose(page, "Back");
  const rows = button(page, /, \d titles?, /);
  await expect(rows).toContainText(["Heists", "Newer"]);
  await page.getByRole("radio", { name: "Recent" }).click();
  await expect(rows).toContainText(["Newer", "Heists"]);

  await choose(page, "Back");
  await openTab(page, "Library");
  await page.getByRole("tab", { name: /^Custom Lists/ }).click();
  await expect(button(page, "Heists, 3 titles, Seen 1 of 3")).toBeVisible();

  await ada.lists.unpublish(heists);
  await choose(page, /^Heists/);
  await expect(shown(page, "This list isn't available")).toBeVisible();
  await choose(page, "Back");
  await expect(shown(page, "No lists yet")).toBeVisible();
});
