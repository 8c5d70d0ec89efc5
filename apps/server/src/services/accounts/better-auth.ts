import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@tracker/contract/account";
import { credentials, members, sessions, verifications } from "@tracker/db/members/schema/accounts";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../context";
import { secretOf } from "./secret";
import { SESSION_LIFETIME_MS } from "./sessions";

async function configure(context: Context) {
  // Loaded at the first sign-in, since it would otherwise be most of the server's start.
  const { betterAuth } = await import("better-auth/minimal");
  const { drizzleAdapter } = await import("better-auth/adapters/drizzle");
  return betterAuth({
    // None of its own HTTP routes is served, so it never builds a link from this.
    baseURL: "http://localhost",
    secret: secretOf(context),
    database: drizzleAdapter(context.members, {
      provider: "sqlite",
      schema: {
        user: members,
        session: sessions,
        account: credentials,
        verification: verifications,
      },
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
    },
    session: { expiresIn: SESSION_LIFETIME_MS / 1000 },
    telemetry: { enabled: false },
    // Only the message: its details may hold a query's parameters.
    logger: { level: "error", log: (_level, message) => context.log.error(message) },
  });
}

const instances = new WeakMap<Db, ReturnType<typeof configure>>();

export function authOf(context: Context) {
  const auth = instances.get(context.members) ?? configure(context);
  instances.set(context.members, auth);
  return auth;
}
