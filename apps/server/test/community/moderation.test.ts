import { describe, expect, test } from "vitest";

import { deleteMember } from "@tracker/db/members/accounts";

import {
  addMembers,
  MOVIE,
  post,
  publish,
  SHOW,
  statusOf,
  freshCommunity,
  versionAt,
} from "./support";

const world = freshCommunity();
const moderation = ({ client }) => client.community.moderation;
const queue = async (view = "open") => (await moderation(world.moderator).queue({ view })).items;

const KINDS = {
  comment: {
    create: post,
    seenBy: ({ client }) => client.community.discussions.comments({ titleId: MOVIE }),
  },
  list: { create: publish, seenBy: ({ client }) => client.community.lists.browse({}) },
};

async function reportBy(members, target, reason = "abuse") {
  for (const member of members) await moderation(member).report({ ...target, reason });
}

describe.each(Object.entries(KINDS))("a %s", (kind, { create, seenBy }) => {
  const created = async () => ({ kind, id: (await create(world.ada)).id });
  const visibilityFor = async (caller) => (await seenBy(caller)).items[0]?.visibility;
  const decide = (target, decision) => moderation(world.moderator).decide({ ...target, decision });

  test("is hidden by the fourth member's report, which its author is told", async () => {
    const { server, ada, bob } = world;
    const target = await created();
    await reportBy([bob, bob, bob, bob, ...addMembers(server, 2)], target);
    expect((await seenBy(bob)).items).toMatchObject([{ visibility: "shown", reported: true }]);
    expect((await seenBy(ada)).items).toMatchObject([{ visibility: "shown", reported: false }]);

    await reportBy(addMembers(server, 1), target, "spoilers");
    expect(await visibilityFor(server)).toBeUndefined();
    expect(await visibilityFor(bob)).toBeUndefined();
    expect(await visibilityFor(ada)).toBe("pending");
    expect(await queue()).toMatchObject([{ kind, reports: { abuse: 3, spoilers: 1 } }]);
    expect(JSON.stringify(await queue())).not.toContain(bob.id);
  });

  test("once restored, is hidden again only by four new members", async () => {
    const { server } = world;
    const target = await created();
    const [first, later] = [addMembers(server, 4), addMembers(server, 4)];
    await reportBy(first, target);
    await decide(target, "restore");
    expect(await queue()).toEqual([]);

    await reportBy([...first, ...later.slice(1)], target);
    expect(await visibilityFor(server)).toBe("shown");
    await reportBy(later.slice(0, 1), target);
    expect(await visibilityFor(server)).toBeUndefined();
  });

  test("is hidden by a moderator, who can take that back", async () => {
    const { server, ada, bob } = world;
    const target = await created();
    await reportBy([bob], target);
    expect(await queue()).toMatchObject([{ post: { id: target.id, visibility: "shown" } }]);

    await decide(target, "hide");
    expect([await visibilityFor(server), await visibilityFor(ada)]).toEqual([undefined, "hidden"]);
    expect([(await queue()).length, (await queue("hidden")).length]).toEqual([0, 1]);
    expect(await statusOf(reportBy([bob], target))).toBe(404);

    await decide(target, "restore");
    expect(await visibilityFor(server)).toBe("shown");
    expect([...(await queue()), ...(await queue("hidden"))]).toEqual([]);
  });

  test("still awaits a moderator when its reporters have left", async () => {
    const reporters = addMembers(world.server, 4);
    await reportBy(reporters, await created());
    for (const { id } of reporters) deleteMember(world.server.context.members, id);
    expect(await queue()).toMatchObject([{ post: { visibility: "pending" } }]);
  });

  test("is not shown to a member who blocked its author, until they unblock", async () => {
    const { server, ada, bob } = world;
    await created();
    await moderation(bob).block(ada);
    expect([await visibilityFor(bob), await visibilityFor(server)]).toEqual([undefined, "shown"]);
    expect((await moderation(bob).blocked()).items).toEqual([{ id: ada.id, displayName: "Ada" }]);
    await moderation(bob).unblock(ada);
    expect(await visibilityFor(bob)).toBe("shown");
  });

  test("is in its author's export, and goes with their account", async () => {
    const { server, ada, bob } = world;
    const target = await created();
    await reportBy([bob], target);
    await moderation(bob).block(ada);
    const exported = JSON.stringify(await ada.client.account.export());
    expect(exported).toContain(target.id);
    expect(exported).not.toContain(bob.id);

    deleteMember(server.context.members, ada.id);
    expect([await visibilityFor(server), await queue()]).toEqual([undefined, []]);
    expect((await moderation(bob).blocked()).items).toEqual([]);
  });
});

test("a hidden list opens only for its owner and moderators, also when published anew", async () => {
  const { server, ada, bob, moderator } = world;
  const { id } = await publish(ada);
  await bob.client.community.lists.follow({ id });
  await moderation(moderator).decide({ kind: "list", id, decision: "hide" });
  await ada.client.community.lists.unpublish({ listId: "heists" });
  await publish(ada, { version: versionAt(1) });

  const opens = ({ client }) => statusOf(client.community.lists.read({ id }));
  expect(await Promise.all([server, bob, ada, moderator].map(opens))).toEqual([404, 404, 200, 200]);
  expect((await bob.client.community.lists.followed()).items).toEqual([]);
});

test("hidden comments and blocked members are in no preview or count", async () => {
  const { server, ada, bob, moderator } = world;
  const [troll] = addMembers(server, 1);
  await post(ada, { body: "Fine." });
  await post(troll, { body: "Blocked." });
  await post(troll, { titleId: SHOW, body: "Blocked, and alone in its thread." });
  const { id } = await post(ada, { body: "Hidden." });
  await moderation(moderator).decide({ kind: "comment", id, decision: "hide" });
  await moderation(bob).block(troll);

  const { discussions } = bob.client.community;
  const thread = { commentCount: 1, latest: { body: "Fine." } };
  expect((await discussions.browse({})).items).toMatchObject([thread]);
  expect(await discussions.thread({ titleId: MOVIE })).toMatchObject(thread);
});

test("blocking ends a follow, closes the list and leaves the member off the leaderboard", async () => {
  const { server, ada, bob } = world;
  const { lists, leaderboard } = bob.client.community;
  const { id } = await publish(ada);
  await ada.client.account.update({ leaderboardOptIn: true });
  await ada.client.community.leaderboard.submit({
    movies: 1,
    episodes: 0,
    ratings: 0,
    achievements: 0,
  });
  await lists.follow({ id });
  await moderation(bob).block(ada);

  expect((await server.client.community.lists.read({ id })).followerCount).toBe(0);
  expect([await statusOf(lists.read({ id })), await statusOf(lists.follow({ id }))]).toEqual([
    404, 404,
  ]);
  expect((await leaderboard.read()).items).toEqual([]);
  expect(await statusOf(moderation(bob).block({ id: "nobody" }))).toBe(404);
});

test("the queue puts what is hidden first, and is paged", async () => {
  const { server, moderator } = world;
  const members = addMembers(server, 33);
  const hidden = { kind: "list", id: (await publish(world.ada)).id };
  await reportBy(members.slice(0, 4), hidden);
  server.setClock("2027-03-11T00:00:00Z");
  for (const [index, member] of members.entries())
    await reportBy([members.at(index - 1)], { kind: "comment", id: (await post(member)).id });

  const first = await moderation(moderator).queue({});
  const second = await moderation(moderator).queue({ cursor: first.nextCursor });
  const ids = [...first.items, ...second.items].map((item) => item.post.id);
  expect([ids[0], ids.length, new Set(ids).size]).toEqual([hidden.id, 34, 34]);
});

test("reporting is limited, with a clear message", async () => {
  const targets = [];
  for (const member of addMembers(world.server, 11))
    targets.push({ kind: "comment", id: (await post(member)).id });
  for (const target of targets.slice(1)) await reportBy([world.bob], target);
  await expect(reportBy([world.bob], targets[0])).rejects.toMatchObject({
    status: 429,
    message: "Too many reports. Try again in 1 minute.",
  });
});

test("a restored comment keeps its words, and a restored list's new words can be reported again", async () => {
  const { server, ada, moderator } = world;
  const reporters = addMembers(server, 4);
  const [comment, list] = [await post(ada), await publish(ada)];
  const targets = [
    { kind: "comment", id: comment.id },
    { kind: "list", id: list.id },
  ];
  for (const target of targets) {
    await reportBy(reporters, target);
    await moderation(moderator).decide({ ...target, decision: "restore" });
  }
  expect((await post(ada, { id: comment.id, body: "Rude words." })).body).toBe(comment.body);

  await publish(ada, { version: versionAt(1), name: "Rude words" });
  await reportBy(reporters, targets[1]);
  expect(await queue()).toMatchObject([{ post: { id: list.id, visibility: "pending" } }]);
});
