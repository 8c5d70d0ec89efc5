import { createHash, randomBytes } from "node:crypto";

import { clientFor } from "./client";

/** What the app does to sign in, over plain HTTP. */
export function signInFlow(url: string, overrides: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString("base64url");
  const query = {
    client_id: "tv-movie-tracker",
    response_type: "code",
    redirect_uri: "tvmovietracker://signed-in",
    state: "a state",
    code_challenge: createHash("sha256").update(verifier).digest("base64url"),
    code_challenge_method: "S256",
    ...overrides,
  };
  const page = `${url}/api/auth/authorize?${new URLSearchParams(query)}`;
  const submit = (fields: Record<string, string>) =>
    fetch(page, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
  const codeFor = async (fields: Record<string, string>) =>
    URL.parse((await submit(fields)).headers.get("location") ?? "")?.searchParams.get("code") ?? "";
  const exchange = (code: string, changes = {}) =>
    clientFor(url).account.token({
      grant_type: "authorization_code",
      code,
      code_verifier: verifier,
      redirect_uri: query.redirect_uri,
      ...changes,
    });
  const tokenFor = async (fields: Record<string, string>) =>
    (await exchange(await codeFor(fields))).access_token;
  return { page, submit, codeFor, exchange, tokenFor };
}
