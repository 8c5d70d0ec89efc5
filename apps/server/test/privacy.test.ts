import { afterEach, beforeEach, expect, test } from "vitest";

import { contract } from "@tracker/contract/contract";
import { accountData } from "@tracker/db/members/account-export";

import { callsOf, invoke } from "./calls";
import { listCopy, newComment, post, publish } from "./community/support";
import { addMember, addPasswordlessMember, PASSWORD, watchOn } from "./members";
import { type StandIn, startStandIn } from "./stand-in";

const SECRET = "known-only-to-ada";

/**
 * What another member, a moderator even, sends to each call that knows who is asking. A call that is added to the
 * contract fails here until it has a line, or proves to answer every caller alike.
 */
const MEMBERS_CALLS = {
  "sync.pull": () => ({ since: 0 }),
  "sync.push": () => ({
    items: [{ kind: "title", id: "heat-1995", removed: "z".repeat(21), fields: {} }],
  }),
  "account.profile": () => undefined,
  "account.update": () => ({ displayName: "Changed", leaderboardOptIn: true, role: "moderator" }),
  "account.changePassword": () => ({ currentPassword: PASSWORD, newPassword: "another password" }),
  "account.export": () => undefined,
  "account.signOut": () => undefined,
  "account.delete": () => ({ currentPassword: PASSWORD }),
  "picks.cloud": () => ({
    input: { kind: "prompt", text: "a heist movie" },
    history: [],
    unwantedIds: [],
    region: "US",
    today: "2027-03-10",
  }),
  "community.lists.followed": () => undefined,
  "community.lists.follow": () => publish(addPasswordlessMember(server)),
  "community.lists.unfollow": () => ({ id: "any" }),
  "community.lists.own": () => undefined,
  "community.lists.publish": () => listCopy({ name: "Changed" }),
  "community.lists.unpublish": (bob) => publish(bob).then(() => ({ listId: listCopy().listId })),
  "community.discussions.post": () => newComment(),
  "community.discussions.delete": (bob) => post(bob),
  "community.leaderboard.submit": () => ({ movies: 1, episodes: 1, ratings: 1, achievements: 1 }),
  "community.moderation.report": async () => ({ ...(await othersComment()), reason: "abuse" }),
  "community.moderation.queue": () => ({}),
  "community.moderation.decide": async () => ({ ...(await othersComment()), decision: "hide" }),
  "community.moderation.blocked": () => undefined,
  "community.moderation.block": () => ({ id: addPasswordlessMember(server).id }),
  "community.moderation.unblock": () => ({ id: "any" }),
};

async function othersComment() {
  return { kind: "comment", id: (await post(addPasswordlessMember(server))).id };
}

let server: StandIn;
let ada;
beforeEach(async () => {
  server = await startStandIn();
  ada = await addMember(server, { email: `${SECRET}@example.com`, cloudAiOptIn: true });
  await watchOn(ada, ["heat-1995", SECRET], { rating: 9 });
  await publish(ada);
  await post(ada);
});
afterEach(() => server.stop());

const everything = () => {
  const sqlite = server.context.members.$client;
  const tables = sqlite.query("select name from sqlite_master where type = 'table'").values();
  return tables.flatMap(([name]) => sqlite.query(`select * from "${name}"`).all());
};
const rowsOf = ({ id }) => everything().filter((row) => Object.values(row).includes(id));

test.each(callsOf(contract))("%s neither reads nor changes another account", async (call) => {
  const choices = { cloudAiOptIn: true, leaderboardOptIn: true, role: "moderator" };
  const bob = await addMember(server, choices);
  const input = { ...(await MEMBERS_CALLS[call]?.(bob)), memberId: ada.id, userId: ada.id };
  const before = rowsOf(ada);

  const visitor = await invoke(server.client, call, input);
  const member = await invoke(bob.client, call, input);
  if (call in MEMBERS_CALLS) expect([visitor.status, member.status]).toEqual([401, 200]);
  else expect(await invoke(ada.client, call, input)).toEqual(visitor);

  expect(JSON.stringify([visitor, member])).not.toContain(SECRET);
  expect(rowsOf(ada)).toEqual(before);
});

test("a member cannot give themselves a role", async () => {
  const profile = await ada.client.account.update({ role: "moderator" });
  expect(profile.role).toBe("member");
});

test("the export has the account's data, later tables included, and no key to it", async () => {
  const { members } = server.context;
  members.$client.run("create table added_later (member_id text, word text)");
  members.$client.run("insert into added_later values (?, 'hers'), ('other', 'theirs')", [ada.id]);

  const exported = await ada.client.account.export();
  expect(exported.records.map(({ id }) => id).sort()).toEqual(["heat-1995", SECRET]);
  expect(exported.tables.added_later).toEqual([{ member_id: ada.id, word: "hers" }]);
  const keys = rowsOf(ada).flatMap(({ token, password }) => token ?? password ?? []);
  expect(keys).toHaveLength(2);
  for (const key of keys) expect(JSON.stringify(exported)).not.toContain(key);
});

test("deleting an account takes its password, and leaves no row of it", async () => {
  const bob = await addMember(server);
  await watchOn(bob, ["heat-1995"]);
  const wrong = ada.client.account.delete({ currentPassword: "not the password" });
  await expect(wrong).rejects.toMatchObject({ status: 403 });

  await ada.client.account.delete({ currentPassword: PASSWORD });
  expect(rowsOf(ada)).toEqual([]);
  expect(JSON.stringify(everything())).not.toContain(SECRET);
  expect(accountData(server.context.members, bob.id).records).toHaveLength(1);
});

test("every table's reference to a member goes with the account", () => {
  const keys = server.context.members.$client
    .query(
      `select t.name, k.on_delete from sqlite_master t, pragma_foreign_key_list(t.name) k where k."table" = 'members'`,
    )
    .values();
  expect(keys.length).toBeGreaterThan(3);
  expect(keys.filter(([, onDelete]) => onDelete !== "CASCADE")).toEqual([]);
});
