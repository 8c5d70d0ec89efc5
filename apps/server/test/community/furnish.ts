import { publicLists } from "@tracker/db/members/schema/community";

import type { Context } from "../../src/context";
import { postComment } from "../../src/services/community/discussions";
import { submitScore } from "../../src/services/community/leaderboard";
import { block, report } from "../../src/services/community/moderation";
import { insertMember } from "../insert-member";

/** Puts something on every screen of Community, and gives a moderator. The list's id is `heists`. */
export function furnishCommunity(context: Context) {
  const displayName = "Maximiliana Featherstonehaugh-Cholmondel";
  const member = insertMember(context, { displayName, leaderboardOptIn: true });
  const visit = { ...context, member };
  const say = (body: string, spoiler?: { season: number; number: number }) =>
    postComment(visit, { id: crypto.randomUUID(), titleId: "breaking-bad-2008", body, spoiler });

  say("The ending is earned.", { season: 5, number: 16 });
  say("The pilot sets it all up.", { season: 1, number: 1 });
  say("Worth the slow start.");
  submitScore(visit, { movies: 1200, episodes: 9000, ratings: 40, achievements: 12 });
  context.members
    .insert(publicLists)
    .values({
      id: "heists",
      memberId: member.id,
      listId: "heists",
      version: "",
      published: true,
      createdAt: context.clock(),
      updatedAt: context.clock(),
      name: "One last job, and everything that goes wrong with it",
      description: "Crews, plans and double crosses.",
      titleIds: ["heat-1995", "the-town-2010", "baby-driver-2017"],
    })
    .run();

  const { token, ...profile } = insertMember(context, { displayName: "Mo", role: "moderator" });
  const moderating = { ...context, member: profile };
  report(moderating, { kind: "list", id: "heists" }, "abuse");
  block(moderating, insertMember(context, { displayName: "Bartholomew Quixote-Llewellyn" }).id);
  return { token, profile };
}
