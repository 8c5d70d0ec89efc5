import { createHmac, timingSafeEqual } from "node:crypto";

import { deleteExpiredSessions, extendSession, findSession } from "@tracker/db/members/accounts";

import type { Context } from "../../context";
import type { Job } from "../../jobs";
import { secretOf } from "./secret";

const DAY_MS = 24 * 60 * 60 * 1000;
/** Since its last use. Over a year, so that a device left in a drawer still syncs. */
export const SESSION_LIFETIME_MS = 400 * DAY_MS;
const RENEWAL_STEP_MS = 7 * DAY_MS;

export const bearerTokenFor = (context: Context, sessionToken: string) =>
  `${sessionToken}.${createHmac("sha256", secretOf(context)).update(sessionToken).digest("base64url")}`;

/**
 * The live session of a bearer token, with its member. Every signed-in call passes here, so this
 * is one prepared query on Better Auth's table, in place of its far slower `getSession`.
 */
export function sessionOf(context: Context, bearerToken: string) {
  const [sessionToken = ""] = bearerToken.split(".");
  const given = Buffer.from(bearerToken);
  const expected = Buffer.from(bearerTokenFor(context, sessionToken));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;

  const session = findSession(context.members, sessionToken);
  const now = context.clock();
  if (!session || session.expiresAt.getTime() <= now) return undefined;
  if (session.expiresAt.getTime() < now + SESSION_LIFETIME_MS - RENEWAL_STEP_MS)
    extendSession(context.members, session.id, new Date(now + SESSION_LIFETIME_MS));
  return session;
}

export const expireSessionsJob: Job = {
  name: "expire sessions",
  schedule: "@daily",
  run: ({ members, clock }) => deleteExpiredSessions(members, new Date(clock())),
};
