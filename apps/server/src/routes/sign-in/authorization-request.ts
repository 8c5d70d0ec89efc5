import { z } from "zod";

import { SIGN_IN } from "@tracker/contract/account";

const requestSchema = z.object({
  client_id: z.literal(SIGN_IN.clientId),
  response_type: z.literal("code"),
  redirect_uri: z.string().max(500),
  state: z.string().min(1).max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});
export type AuthorizationRequest = z.infer<typeof requestSchema>;

const isLoopback = ({ hostname }: URL) => ["localhost", "127.0.0.1", "[::1]"].includes(hostname);

/** A code may go only to the phone app, or to the web app that this server hands out. */
function isOurApp(redirectUri: string, page: URL, publicUrl: string | undefined) {
  if (redirectUri === `${SIGN_IN.appScheme}://${SIGN_IN.returnRoute}`) return true;
  const target = URL.parse(redirectUri);
  if (!target || !/^https?:$/.test(target.protocol)) return false;
  if (redirectUri !== `${target.origin}/${SIGN_IN.returnRoute}`) return false;
  if (publicUrl) return target.origin === new URL(publicUrl).origin;
  // In development the web app has a port of its own.
  return target.host === page.host || (isLoopback(target) && isLoopback(page));
}

/** The request in the page's address, unless it is malformed or leads to someone else's app. */
export function readAuthorizationRequest(page: URL, publicUrl: string | undefined) {
  const { data } = requestSchema.safeParse(Object.fromEntries(page.searchParams));
  return data && isOurApp(data.redirect_uri, page, publicUrl) ? data : undefined;
}
