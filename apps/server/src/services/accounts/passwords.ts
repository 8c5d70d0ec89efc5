import { ORPCError } from "@orpc/server";

import { deleteSessionsOf } from "@tracker/db/members/accounts";

import type { Context } from "../../context";
import { rateLimit } from "../rate-limit";
import { authOf } from "./better-auth";

const wrongGuesses = rateLimit(10, 15);

/** A wrong password is a 403, since a 401 would sign the app out. */
export async function confirmPassword(context: Context, memberId: string, password: string) {
  wrongGuesses.spend(context, memberId);
  const auth = await (await authOf(context)).$context;
  const hash = (await auth.internalAdapter.findCredentialAccount(memberId))?.password;
  if (!hash || !(await auth.password.verify({ hash, password })))
    throw new ORPCError("FORBIDDEN", { message: "That is not the account's password." });
  wrongGuesses.refund(context, memberId);
}

/** Also ends the member's sessions, since whoever knew the old password may hold one. */
export async function setPassword(
  context: Context,
  memberId: string,
  password: string,
  keptSessionId?: string,
) {
  const auth = await (await authOf(context)).$context;
  await auth.internalAdapter.updatePassword(memberId, await auth.password.hash(password));
  deleteSessionsOf(context.members, memberId, keptSessionId);
}
