import { expect, test } from "vitest";

import { saveComment } from "@tracker/db/members/community/comments";

import { addMembers, MOVIE, newComment, post, SHOW, statusOf, freshCommunity } from "./support";

const world = freshCommunity();
const discussions = ({ client }) => client.community.discussions;
const bodiesOn = async (caller, titleId = MOVIE) =>
  (await discussions(caller).comments({ titleId })).items.map(({ body }) => body);

test.each([
  ["", 400],
  [" \n\t", 400],
  ["\u200b\u200e", 400],
  ["x", 200],
  ["x".repeat(1000), 200],
  ["🎬".repeat(1000), 200],
  ["x".repeat(1001), 400],
])("comment %# is judged by its length", async (body, status) => {
  expect(await statusOf(post(world.ada, { body }))).toBe(status);
});

test("a comment's text comes back as it was written", async () => {
  const body = `<script>alert(1)</script> **bold**\n'; drop table comments; -- \u0000 {name}`;
  await post(world.ada, { body });
  expect(await bodiesOn(world.server)).toEqual([body]);
});

test("a tag fits its title, and a thread needs a title of the catalog", async () => {
  const { ada } = world;
  const episode = { season: 2, number: 3 };
  expect(await post(ada, { titleId: SHOW, spoiler: episode })).toMatchObject({ spoiler: episode });
  expect(await post(ada, { spoiler: "movie" })).toMatchObject({ spoiler: "movie" });
  expect(await statusOf(post(ada, { spoiler: episode }))).toBe(400);
  expect(await statusOf(post(ada, { titleId: SHOW, spoiler: "movie" }))).toBe(400);
  expect(await statusOf(post(ada, { titleId: "private-diary" }))).toBe(404);
});

test("a title has one thread under all its ids", async () => {
  const { externalIds } = await world.server.client.catalog.title({ id: MOVIE });
  await post(world.ada, { titleId: externalIds.imdb, body: "By IMDb id" });
  expect(await bodiesOn(world.server)).toEqual(["By IMDb id"]);
});

test("a retry never posts twice, and counts toward no limit", async () => {
  const { ada, bob } = world;
  const draft = newComment();
  await Promise.all(Array.from({ length: 15 }, () => discussions(ada).post(draft)));
  expect(await bodiesOn(bob)).toEqual([draft.body]);

  await discussions(ada).post({ ...draft, body: "Reworded before the retry." });
  expect(await statusOf(discussions(bob).post({ ...draft, body: "Not his." }))).toBe(403);
  await bob.client.community.moderation.report({ kind: "comment", id: draft.id, reason: "abuse" });
  await discussions(ada).post({ ...draft, body: "Reworded after a report." });
  expect(await bodiesOn(bob)).toEqual(["Reworded before the retry."]);
});

test("posting is limited for each member, with a clear message", async () => {
  for (let index = 0; index < 10; index++) await post(world.ada);
  await expect(post(world.ada)).rejects.toMatchObject({
    status: 429,
    message: "Too many comments. Try again in 1 minute.",
  });
  expect(await statusOf(post(world.bob))).toBe(200);
});

test("pages neither skip nor repeat a comment while others are posted and deleted", async () => {
  const { server, ada } = world;
  const posted = [];
  for (const member of addMembers(server, 44)) posted.unshift(await post(member));
  const adas = await post(ada);

  const first = await discussions(server).comments({ titleId: MOVIE });
  await discussions(ada).delete(adas);
  await post(ada);
  await post(ada);
  const second = await discussions(server).comments({ titleId: MOVIE, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual([adas, ...posted]);
  expect(second.nextCursor).toBeUndefined();
});

test("threads are listed by latest comment, and a preview holds no tagged text", async () => {
  const { server, ada, bob } = world;
  await post(ada, { titleId: SHOW, body: "Good so far." });
  await post(ada, { body: "That diner scene." });
  await post(bob, { titleId: SHOW, body: "The bear!", spoiler: { season: 2, number: 3 } });

  const { items } = await discussions(server).browse({});
  expect(items).toMatchObject([
    { title: { id: SHOW }, commentCount: 2, latest: { spoiler: { season: 2, number: 3 } } },
    { title: { id: MOVIE }, commentCount: 1, latest: { body: "That diner scene." } },
  ]);
  expect(await discussions(server).thread({ titleId: SHOW })).toEqual(items[0]);
  expect(JSON.stringify(items)).not.toContain("The bear!");
});

test("a long thread is counted up to 1,000, and previews its newest comment", async () => {
  const { server, ada } = world;
  for (let index = 1; index <= 1001; index++)
    saveComment(server.context.members, newComment({ body: `No. ${index}` }), ada.id, index);
  expect(await discussions(server).thread({ titleId: MOVIE })).toMatchObject({
    commentCount: 1000,
    latest: { body: "No. 1001" },
  });
});

test("threads are paged", async () => {
  const { server } = world;
  const ids = Array.from({ length: 35 }, (_, index) => `movie-${index}`);
  await server.load(ids.map((id) => ({ id, type: "movie", name: id, year: 2000 })));
  for (const [index, member] of addMembers(server, 35).entries())
    await post(member, { titleId: ids[index] });

  const first = await discussions(server).browse({});
  const second = await discussions(server).browse({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ title }) => title.id)).toEqual(ids.reverse());
});
