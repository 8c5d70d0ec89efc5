import { t } from "@lingui/core/macro";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { getDefaultStore } from "jotai";

import { type Profile, SIGN_IN } from "@tracker/contract/account";

import { api, fetchInTime } from "../api";
import { isOfflineAtom, serverAddressAtom } from "../connection";
import { errorMessage } from "../error-message";
import { showToast } from "../toast";
import { memberAtom, sessionAtom, setSession } from "./session";

const atoms = getDefaultStore();

function failureMessage(error: unknown) {
  switch ((error as { code?: string } | undefined)?.code) {
    case "ERR_WEB_BROWSER_BLOCKED":
      return t`Your browser blocked the sign-in window. Allow pop-ups for this site and try again.`;
    case "ERR_CRYPTO_UNAVAILABLE":
      return t`Signing in needs a secure connection. Open the app at an https:// address.`;
    default:
      return errorMessage(error);
  }
}

async function authorize(server: string) {
  const { clientId, appScheme, returnRoute, pagePath } = SIGN_IN;
  const redirectUri = makeRedirectUri({
    native: `${appScheme}://${returnRoute}`,
    path: returnRoute,
  });
  const request = new AuthRequest({ clientId, redirectUri });
  // The page sets no cookie, and an ephemeral session spares iOS's question about sharing them.
  const result = await request.promptAsync(
    { authorizationEndpoint: server + pagePath },
    { preferEphemeralSession: true },
  );
  if (result.type !== "success" || server !== atoms.get(serverAddressAtom)) return null;
  const { access_token: token, profile } = await api.account.token({
    grant_type: "authorization_code",
    code: result.params.code ?? "",
    code_verifier: request.codeVerifier ?? "",
    redirect_uri: redirectUri,
  });
  setSession({ server, token, profile });
  return profile;
}

/**
 * Opens the sign-in page over the current screen, unless signed in already. Resolves to the member,
 * or to `null` if they closed the page or it failed, which it reports. Call it straight from a tap.
 */
export async function signIn(): Promise<Profile | null> {
  const member = atoms.get(memberAtom);
  if (member) return member;
  if (atoms.get(isOfflineAtom)) {
    showToast({ tone: "error", message: t`You're offline. Connect to sign in.` });
    return null;
  }
  try {
    return await authorize(atoms.get(serverAddressAtom));
  } catch (error) {
    showToast({ tone: "error", message: failureMessage(error) });
    return null;
  }
}

/** Takes effect at once, also offline. The library and its waiting changes stay. */
export function signOut() {
  const session = atoms.get(sessionAtom);
  if (!session) return;
  setSession(null);
  const request = new Request(`${session.server}/api/auth/sign-out`, {
    method: "POST",
    headers: { authorization: `Bearer ${session.token}` },
    keepalive: true,
  });
  // If the server cannot be told, no copy of the token is left, and its session expires.
  fetchInTime(request).catch(() => {});
}
