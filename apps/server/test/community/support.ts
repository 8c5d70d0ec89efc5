import { afterEach, beforeEach } from "vitest";

import { nextStamp } from "@tracker/library/stamp";

import { addPasswordlessMember, type Member } from "../members";
import { NOW, type StandIn, startStandIn } from "../stand-in";

export const MOVIE = "heat-1995";
export const SHOW = "breaking-bad-2008";

/** A fresh server for each test, with two members and a moderator. */
export function freshCommunity() {
  const world = {} as { server: StandIn; ada: Member; bob: Member; moderator: Member };
  beforeEach(async () => {
    const server = await startStandIn();
    world.server = server;
    world.ada = addPasswordlessMember(server, { displayName: "Ada" });
    world.bob = addPasswordlessMember(server, { displayName: "Bob" });
    world.moderator = addPasswordlessMember(server, { displayName: "Mo", role: "moderator" });
  });
  afterEach(() => world.server.stop());
  return world;
}

export const addMembers = (server: StandIn, count: number) =>
  Array.from({ length: count }, () => addPasswordlessMember(server));

/** A later `step` is a later stamp. */
export const versionAt = (step: number) => nextStamp(undefined, Date.parse(NOW) + step, "test");

export const listCopy = (changes = {}) => ({
  listId: "heists",
  version: versionAt(0),
  name: "Heists",
  titleIds: [MOVIE, "the-town-2010"],
  ...changes,
});

export const newComment = (changes = {}) => ({
  id: crypto.randomUUID(),
  titleId: MOVIE,
  body: "That diner scene.",
  ...changes,
});

export const publish = async ({ client }: Member, changes = {}) =>
  (await client.community.lists.publish(listCopy(changes))).copy!;

export const post = ({ client }: Member, changes = {}) =>
  client.community.discussions.post(newComment(changes));

export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    ({ status }) => status as number,
  );
