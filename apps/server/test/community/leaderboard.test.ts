import { expect, test } from "vitest";

import { addMembers, statusOf, freshCommunity } from "./support";

const world = freshCommunity();
const NONE = { movies: 0, episodes: 0, ratings: 0, achievements: 0 };
const read = ({ client }) => client.community.leaderboard.read();

async function join({ client }, counts, choices = {}) {
  await client.account.update({ leaderboardOptIn: true, ...choices });
  return client.community.leaderboard.submit({ ...NONE, ...counts });
}

test("the server works out the score, whatever score is sent", async () => {
  const counts = { movies: 3, episodes: 7, ratings: 2, achievements: 1, score: 999_999 };
  expect(await join(world.ada, counts)).toEqual({ score: 30 + 14 + 10 + 20 });
});

test("counts are bounded", async () => {
  const { ada } = world;
  const huge = { movies: 1e6, episodes: 1e6, ratings: 1e6, achievements: 1e6 };
  expect(await join(ada, huge)).toEqual({ score: 200_000 + 300_000 + 150_000 + 400 });
  for (const movies of [-1, 1.5, 1e12, "many"])
    expect(await statusOf(join(ada, { movies }))).toBe(400);
});

test("opting out removes the entry at once, and opting in again does not bring it back", async () => {
  const { server, ada } = world;
  await join(ada, { movies: 1 });
  expect((await read(server)).items).toHaveLength(1);

  await ada.client.account.update({ leaderboardOptIn: false });
  expect(await statusOf(ada.client.community.leaderboard.submit(NONE))).toBe(403);
  expect(await read(ada)).toEqual({ items: [], memberCount: 0 });
  await ada.client.account.update({ leaderboardOptIn: true });
  expect(await read(ada)).toEqual({ items: [], memberCount: 0 });
});

test("it shows the top with shared ranks, and the viewer's own rank below it", async () => {
  const { server, ada } = world;
  for (const [index, member] of addMembers(server, 55).entries())
    await join(member, { movies: Math.min(100 - index, 99) });
  await join(ada, { movies: 1 });

  const { items, own, memberCount } = await read(ada);
  expect(items.slice(0, 4).map(({ rank }) => rank)).toEqual([1, 1, 3, 4]);
  expect([items.length, memberCount]).toEqual([50, 56]);
  expect(own).toEqual({ rank: 56, score: 10, member: { id: ada.id, displayName: "Ada" } });
  expect(await read(server)).toEqual({ items, memberCount });
});

test.each([
  ["ada@example.com", "Member"],
  ["Ada <ada@example.com>", "Ada"],
  ["@ada", "@ada"],
])("the display name %s is shown as %s", async (displayName, shown) => {
  await join(world.ada, {}, { displayName });
  expect((await read(world.server)).items[0].member.displayName).toBe(shown);
});
