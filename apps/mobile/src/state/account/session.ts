import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { z } from "zod";

import { secureStore } from "@/platform/secure-store";
import { profileSchema } from "@tracker/contract/account";
import { parseJson } from "@tracker/library/store/format";

import { bearerTokenAtom, serverAddressAtom } from "../connection";
import { queryClient } from "../query-client";
import { showToast } from "../toast";

const KEY = "session-1";
const atoms = getDefaultStore();

const sessionSchema = z.object({ server: z.string(), token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

const heldAtom = atom<Session | null>(null);

export const sessionAtom = atom((get) => get(heldAtom));

/** The signed-in member's profile, or `null`. Known at once at launch, and offline. */
export const memberAtom = atom((get) => get(heldAtom)?.profile ?? null);

function hold(offered: Session | null) {
  // A token is only ever sent to the server that issued it.
  const session = offered?.server === atoms.get(serverAddressAtom) ? offered : null;
  const before = atoms.get(memberAtom);
  atoms.set(heldAtom, session);
  atoms.set(bearerTokenAtom, session?.token ?? null);
  if (before?.id !== session?.profile.id)
    void queryClient.resetQueries({ predicate: (query) => query.meta?.personal === true });
}

/** Begins, changes or ends the session on this device. */
export function setSession(session: Session | null) {
  hold(session);
  const saved = session ? secureStore.set(KEY, JSON.stringify(session)) : secureStore.remove(KEY);
  saved.catch(() =>
    showToast({ tone: "error", message: t`This device couldn't store the change of account.` }),
  );
}

const readStored = () =>
  hold(sessionSchema.safeParse(parseJson(secureStore.get(KEY) ?? undefined)).data ?? null);

// At import, so that the first screen's calls already carry the token.
readStored();
secureStore.watch(KEY, readStored);
atoms.sub(serverAddressAtom, () => setSession(null));
atoms.sub(bearerTokenAtom, () => {
  if (atoms.get(bearerTokenAtom) !== null || !atoms.get(heldAtom)) return;
  setSession(null);
  showToast({ message: t`You've been signed out. Your library is still on this device.` });
});
