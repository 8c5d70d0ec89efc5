import type { Context } from "../../context";
import { rateLimit } from "../rate-limit";
import { authOf } from "./better-auth";
import { bearerTokenFor } from "./sessions";

export interface Credentials {
  email: string;
  password: string;
}

// The tightest limit is per account and address, so that a stranger cannot easily lock a member out.
const failuresByPair = rateLimit(10, 15);
const failuresByAddress = rateLimit(50, 15);
const failuresByAccount = rateLimit(200, 60);
const signUpsByAddress = rateLimit(30, 60);

/** Turns one of Better Auth's refusals into `undefined`, and lets any other error through. */
const refusedWith = (code: string) => (error: { body?: { code?: string } }) => {
  if (error.body?.code !== code) throw error;
  return undefined;
};

/** A new session's bearer token, or `undefined` for a wrong e-mail address or password. */
export async function signIn(context: Context, from: string, { email, password }: Credentials) {
  const limits = [
    [failuresByAddress, from],
    [failuresByPair, `${from} ${email}`],
    [failuresByAccount, email],
  ] as const;
  // Counted before the check, or guesses sent all at once would pass uncounted.
  for (const [limit, key] of limits) limit.spend(context, key);
  const { api } = await authOf(context);
  const session = await api
    .signInEmail({ body: { email, password } })
    .catch(refusedWith("INVALID_EMAIL_OR_PASSWORD"));
  if (!session) return undefined;
  for (const [limit, key] of limits) limit.refund(context, key);
  return bearerTokenFor(context, session.token);
}

/** A new member's bearer token, or `undefined` when the e-mail address has an account. */
export async function signUp(
  context: Context,
  from: string,
  { email, password, name }: Credentials & { name: string },
) {
  signUpsByAddress.spend(context, from);
  const { api } = await authOf(context);
  const session = await api
    .signUpEmail({ body: { email, password, name } })
    .catch(refusedWith("USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL"));
  return session?.token ? bearerTokenFor(context, session.token) : undefined;
}
