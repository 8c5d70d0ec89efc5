import { ORPCError } from "@orpc/server";

import type { Profile } from "@tracker/contract/account";
import type { Post } from "@tracker/contract/community/common";
import { hasBlocked } from "@tracker/db/members/community/blocks";

import type { Context } from "../../context";

/** A call by anyone, signed in or not. */
export interface Visit extends Context {
  member: Profile | undefined;
}

export interface MemberVisit extends Context {
  member: Profile;
}

export const viewerOf = ({ member }: Visit) => member?.id ?? null;

export const notFound = (what: string) =>
  new ORPCError("NOT_FOUND", { message: `There is no such ${what}.` });

export const forbidden = (message: string) => new ORPCError("FORBIDDEN", { message });

/** Whether the caller may open a post. One that they may not is answered as if it did not exist. */
export function maySee({ members, member }: Visit, { author, visibility }: Post) {
  if (!member) return visibility === "shown";
  if (member.id === author.id || member.role === "moderator") return true;
  return visibility === "shown" && !hasBlocked(members, member.id, author.id);
}
