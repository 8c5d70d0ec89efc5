import { expect, test } from "vitest";

import { contract } from "@tracker/contract/contract";

import { callsOf, invoke } from "../calls";
import { listCopy, MOVIE, newComment, post, publish, freshCommunity, versionAt } from "./support";

const world = freshCommunity();
const ROLES = ["visitor", "member", "owner", "moderator"] as const;
const COUNTS = { movies: 1, episodes: 0, ratings: 0, achievements: 0 };

const nothing = () => undefined;
const theList = ({ list }) => ({ id: list.id });
const theComment = ({ comment }) => ({ kind: "comment", id: comment.id });

/** Each call's input, about what Ada owns, and the status that each of `ROLES` gets. */
const TABLE = {
  "lists.browse": [() => ({}), 200, 200, 200, 200],
  "lists.read": [theList, 200, 200, 200, 200],
  "lists.followed": [nothing, 401, 200, 200, 200],
  "lists.follow": [theList, 401, 200, 403, 200],
  "lists.unfollow": [theList, 401, 200, 200, 200],
  "lists.own": [nothing, 401, 200, 200, 200],
  // For anyone but Ada, this publishes a list of their own.
  "lists.publish": [() => listCopy({ name: "Mine", version: versionAt(1) }), 401, 200, 200, 200],
  "lists.unpublish": [() => ({ listId: listCopy().listId }), 401, 404, 200, 404],
  "discussions.browse": [() => ({}), 200, 200, 200, 200],
  "discussions.thread": [() => ({ titleId: MOVIE }), 200, 200, 200, 200],
  "discussions.comments": [() => ({ titleId: MOVIE }), 200, 200, 200, 200],
  "discussions.post": [() => newComment(), 401, 200, 200, 200],
  "discussions.delete": [theComment, 401, 403, 200, 403],
  "leaderboard.read": [nothing, 200, 200, 200, 200],
  // Only Ada has opted in.
  "leaderboard.submit": [() => COUNTS, 401, 403, 200, 403],
  "moderation.report": [(own) => ({ ...theComment(own), reason: "abuse" }), 401, 200, 403, 200],
  "moderation.queue": [() => ({}), 401, 403, 403, 200],
  "moderation.decide": [(own) => ({ ...theComment(own), decision: "hide" }), 401, 403, 403, 200],
  "moderation.blocked": [nothing, 401, 200, 200, 200],
  "moderation.block": [() => ({ id: world.ada.id }), 401, 200, 403, 200],
  "moderation.unblock": [() => ({ id: world.ada.id }), 401, 200, 200, 200],
};

test("the table has every call", () => {
  expect(Object.keys(TABLE).sort()).toEqual(callsOf(contract.community).sort());
});

const cases = Object.entries(TABLE).flatMap(([call, [input, ...statuses]]) =>
  ROLES.map((role, column) => ({ call, role, input, status: statuses[column] })),
);

test.each(cases)("$call answers $status to the $role", async ({ call, role, input, status }) => {
  const { server, ada, bob, moderator } = world;
  await ada.client.account.update({ leaderboardOptIn: true });
  await ada.client.community.leaderboard.submit(COUNTS);
  const own = { list: await publish(ada), comment: await post(ada) };
  const { client } = { visitor: server, member: bob, owner: ada, moderator }[role];
  const adasPosts = async () => {
    const { name } = await ada.client.community.lists.read(own.list);
    const { items } = await ada.client.community.discussions.comments({ titleId: MOVIE });
    return [name, items.find(({ id }) => id === own.comment.id)?.body];
  };

  const outcome = await invoke(client.community, call, input(own));
  expect(outcome.status).toBe(status);
  expect(JSON.stringify(outcome)).not.toContain("@");
  if (role !== "owner") expect(await adasPosts()).toEqual([own.list.name, own.comment.body]);
});
