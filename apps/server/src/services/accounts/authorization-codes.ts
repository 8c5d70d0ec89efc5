import { createHash, randomBytes } from "node:crypto";

import type { Context } from "../../context";
import { perServer } from "../../per-server";

const CODE_LIFETIME_MS = 60_000;

interface Grant {
  bearerToken: string;
  challenge: string;
  redirectUri: string;
}

const pendingOf = perServer(() => new Map<string, Grant & { expiresAt: number }>());

function liveGrants(context: Context) {
  const pending = pendingOf(context);
  for (const [code, { expiresAt }] of pending)
    if (expiresAt <= context.clock()) pending.delete(code);
  return pending;
}

export function issueCode(context: Context, grant: Grant) {
  const code = randomBytes(32).toString("base64url");
  liveGrants(context).set(code, { ...grant, expiresAt: context.clock() + CODE_LIFETIME_MS });
  return code;
}

/** The code's bearer token, for the app that holds its PKCE verifier. Any attempt uses the code up. */
export function redeemCode(context: Context, code: string, verifier: string, redirectUri: string) {
  const pending = liveGrants(context);
  const grant = pending.get(code);
  pending.delete(code);
  const challenge = createHash("sha256").update(verifier).digest("base64url");
  return grant?.challenge === challenge && grant.redirectUri === redirectUri
    ? grant.bearerToken
    : undefined;
}
