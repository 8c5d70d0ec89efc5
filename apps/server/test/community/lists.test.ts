import { expect, test } from "vitest";

import { MAX_PUBLIC_LIST_TITLES } from "@tracker/contract/community/lists";
import { deleteMember } from "@tracker/db/members/accounts";
import { stampEdit } from "@tracker/library/edit";

import {
  addMembers,
  listCopy,
  MOVIE,
  publish,
  statusOf,
  freshCommunity,
  versionAt,
} from "./support";

const world = freshCommunity();
const lists = ({ client }) => client.community.lists;
const namesIn = ({ items }) => items.map(({ name }) => name);

test("a published list can be read by anyone, and later edits follow", async () => {
  const { server, ada } = world;
  const { id } = await publish(ada, { description: "One last job." });
  server.setClock("2027-03-11T00:00:00Z");
  await publish(ada, { version: versionAt(1), name: "Capers", titleIds: ["up-2009", MOVIE] });

  const list = await lists(server).read({ id });
  expect(list).toMatchObject({ name: "Capers", author: { displayName: "Ada" }, titleCount: 2 });
  expect(list.titles.map(({ name }) => name)).toEqual(["Up", "Heat"]);
  expect(list.updatedAt).toBe("2027-03-11T00:00:00.000Z");
  expect(list).not.toHaveProperty("description");
  expect(list).not.toHaveProperty("listId");
});

test("sending a list again as it is, or as it was, changes nothing", async () => {
  const { server, ada } = world;
  const list = await publish(ada, { version: versionAt(5) });
  server.setClock("2027-03-11T00:00:00Z");
  expect(await publish(ada, { version: versionAt(6) })).toEqual(list);
  expect(await publish(ada, { version: versionAt(4), name: "Older" })).toEqual(list);
});

test("private titles, unknown titles and repeats stay out of the public copy", async () => {
  const { id } = await publish(world.ada, { titleIds: ["private-diary", MOVIE, "nope", MOVIE] });
  const list = await lists(world.server).read({ id });
  expect([list.titleCount, list.titles.length]).toEqual([1, 1]);
  expect(JSON.stringify(await world.ada.client.account.export())).not.toContain("private-diary");
});

test("syncing a list never publishes it", async () => {
  const { ada, bob } = world;
  const edit = { kind: "list", id: "mine", fields: { name: "Secret", published: true } };
  await ada.client.sync.push({ items: [stampEdit(edit, versionAt(0))] });
  expect(await lists(bob).browse({})).toEqual({ items: [] });
  expect(await statusOf(lists(bob).read({ id: "mine" }))).toBe(404);
});

test("an unpublished list is erased for everyone, and a late update does not revive it", async () => {
  const { server, ada, bob, moderator } = world;
  const { id } = await publish(ada);
  await lists(bob).follow({ id });
  await bob.client.community.moderation.report({ kind: "list", id, reason: "abuse" });
  await lists(ada).unpublish({ listId: "heists" });
  await publish(ada);

  for (const caller of [server, bob, moderator]) {
    expect(await statusOf(lists(caller).read({ id }))).toBe(404);
    expect((await lists(caller).browse({})).items).toEqual([]);
  }
  expect((await lists(bob).followed()).items).toEqual([]);
  expect((await moderator.client.community.moderation.queue({})).items).toEqual([]);
  expect(JSON.stringify(await ada.client.account.export())).not.toMatch(/Heists|heat-1995/);

  expect(await publish(ada, { version: versionAt(1) })).toMatchObject({ id, followerCount: 1 });
});

test("the follower count is of distinct members who still follow", async () => {
  const { server, ada, bob } = world;
  const { id } = await publish(ada);
  const [leaves, isDeleted] = addMembers(server, 2);
  for (const member of [bob, bob, leaves, isDeleted]) await lists(member).follow({ id });
  expect((await lists(server).read({ id })).followerCount).toBe(3);

  await lists(leaves).unfollow({ id });
  await lists(leaves).unfollow({ id });
  deleteMember(server.context.members, isDeleted.id);
  expect(await lists(server).read({ id })).toMatchObject({ followerCount: 1, following: false });
  expect((await lists(bob).followed()).items).toMatchObject([
    { id, following: true, followerCount: 1, titleIds: listCopy().titleIds },
  ]);
});

test("lists are browsed by followers or by age, page by page", async () => {
  const { server, bob } = world;
  const published = [];
  for (const [index, member] of addMembers(server, 35).entries())
    published.push(await publish(member, { name: `List ${index}` }));
  await lists(bob).follow(published[2]);

  const popular = await lists(server).browse({ sort: "popular" });
  expect(namesIn(popular).slice(0, 2)).toEqual(["List 2", "List 34"]);
  const first = await lists(server).browse({ sort: "recent" });
  const second = await lists(server).browse({ sort: "recent", cursor: first.nextCursor });
  expect([...namesIn(first), ...namesIn(second)]).toEqual(namesIn({ items: published }).reverse());
  expect(second.nextCursor).toBeUndefined();
});

test("publishing is limited in size and rate, but editing is not held up", async () => {
  const { ada } = world;
  const titleIds = Array.from({ length: MAX_PUBLIC_LIST_TITLES + 1 }, (_, index) => `t${index}`);
  expect(await statusOf(publish(ada, { titleIds }))).toBe(400);
  expect(await statusOf(publish(ada, { name: " " }))).toBe(400);

  for (let index = 0; index < 10; index++) await publish(ada, { listId: `list-${index}` });
  await expect(publish(ada)).rejects.toThrow("Too many lists. Try again in 1 minute.");
  expect((await publish(ada, { listId: "list-0", name: "Renamed" })).name).toBe("Renamed");
});
