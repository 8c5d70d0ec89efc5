import { ORPCError } from "@orpc/server";

import type { Context } from "../context";
import { sessionOf } from "../services/accounts/sessions";
import { api, type CallContext } from "./base";

export function sessionOfRequest(context: Context, { headers }: Request) {
  const token = /^Bearer (\S+)$/i.exec(headers.get("authorization") ?? "")?.[1];
  return token ? sessionOf(context, token) : undefined;
}

function requireSession(context: CallContext) {
  const session = sessionOfRequest(context, context.request);
  if (!session) throw new ORPCError("UNAUTHORIZED", { message: "Sign in to do that." });
  return session;
}

/** Calls for anyone, which know the member if there is one. A dead token still gets its 401. */
export const visitorApi = api.use(({ context, next }) => {
  const signedIn = context.request.headers.has("authorization");
  return next({ context: { member: signedIn ? requireSession(context).member : undefined } });
});

/** Calls that answer 401 unless signed in. */
export const memberApi = api.use(({ context, next }) => {
  const { member, id } = requireSession(context);
  return next({ context: { member, sessionId: id } });
});

/** Calls that answer 403 to a member who is no moderator. */
export const moderatorApi = memberApi.use(({ context, next }) => {
  if (context.member.role !== "moderator")
    throw new ORPCError("FORBIDDEN", { message: "Only moderators can do that." });
  return next();
});
