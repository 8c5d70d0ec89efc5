import { t } from "@lingui/core/macro";
import { getDefaultStore } from "jotai";

import { fetchInTime } from "./api";
import { bearerTokenAtom, serverAddressAtom, serverAnswersAtom } from "./connection";
import { queryClient } from "./query-client";

const atoms = getDefaultStore();

/** Moves the app to the server at the typed address, or gives the reason why it cannot. */
export async function changeServer(typed: string): Promise<string | undefined> {
  const address = typed.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/\S+$/i.test(address))
    return t`Enter an address that starts with https:// or http://.`;
  try {
    const response = await fetchInTime(new Request(`${address}/api/health`));
    const answer: { status?: string } | null = await response.json().catch(() => null);
    if (answer?.status !== "ok")
      return t`Something answers at ${address}, but it isn't a tracker server.`;
  } catch {
    return t`Nothing answers at ${address}. Check the address, and that this phone can reach it.`;
  }
  if (address !== atoms.get(serverAddressAtom)) {
    // The session and the cached answers belong to the old server; the library stays.
    atoms.set(bearerTokenAtom, null);
    atoms.set(serverAddressAtom, address);
    void queryClient.resetQueries();
  }
  atoms.set(serverAnswersAtom, true);
  return undefined;
}
