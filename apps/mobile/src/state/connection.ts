import { atom } from "jotai";
import { z } from "zod";

import { defaultServer } from "@/platform/default-server";

import { preferenceAtom } from "./preferences";

export const serverAddressAtom = preferenceAtom("server", z.string(), defaultServer);

/** The bearer token sent with every call. A 401 clears it. */
export const bearerTokenAtom = atom<string | null>(null);

export const hasNetworkAtom = atom(true);

/** False from a call that timed out, failed to connect or got a 5xx, until the server is well again. */
export const serverAnswersAtom = atom(true);

export const isOfflineAtom = atom((get) => !get(hasNetworkAtom) || !get(serverAnswersAtom));
