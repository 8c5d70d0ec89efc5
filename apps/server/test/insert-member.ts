import type { Profile } from "@tracker/contract/account";
import { updateMember } from "@tracker/db/members/accounts";
import { members, sessions } from "@tracker/db/members/schema/accounts";

import type { Context } from "../src/context";
import { bearerTokenFor, SESSION_LIFETIME_MS } from "../src/services/accounts/sessions";

export type Choices = Partial<Omit<Profile, "id" | "email">>;

/** A signed-in member without a password, since hashing one for each of many takes minutes. */
export function insertMember(context: Context, choices: Choices = {}) {
  const [id, key, now] = [crypto.randomUUID(), crypto.randomUUID(), context.clock()];
  const row = { id, createdAt: new Date(now), updatedAt: new Date(now) };
  const account = { name: "Member", email: `${id}@example.com` };
  const session = { userId: id, token: key, expiresAt: new Date(now + SESSION_LIFETIME_MS) };
  context.members
    .insert(members)
    .values({ ...row, ...account })
    .run();
  context.members
    .insert(sessions)
    .values({ ...row, ...session })
    .run();
  return {
    ...updateMember(context.members, id, choices, now),
    token: bearerTokenFor(context, key),
  };
}
