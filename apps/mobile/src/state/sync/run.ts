import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";
import { AppState } from "react-native";

import { RECORDS } from "@tracker/library/store/format";
import { LibraryError } from "@tracker/library/store/library-error";
import { AppTooOldError, type SyncServer } from "@tracker/library/sync/round";

import { memberAtom } from "../account/session";
import { api } from "../api";
import { hasNetworkAtom, isOfflineAtom, serverAnswersAtom } from "../connection";
import { library, publishLibrary } from "../library/library";
import { showToast } from "../toast";
import { recheckServer } from "../watch-connection";
import { failureAtom, progressAtom, refusalsAtom, syncClient, syncingMemberAtom } from "./client";
import { createSchedule } from "./schedule";
import { failureHint } from "./status";

const atoms = getDefaultStore();

let exchange = new AbortController();
let schedule: ReturnType<typeof createSchedule> | undefined;

/** Cuts short the exchange under way. Nothing is lost by that. */
export const interruptSync = () => exchange.abort();

/** The API sends whichever token is current, so every call first checks that it is this member's. */
function serverFor(memberId: string, signal: AbortSignal): SyncServer {
  async function call(send: () => Promise<unknown>) {
    if (signal.aborted || atoms.get(memberAtom)?.id !== memberId) throw new Error("Interrupted");
    return send();
  }
  return {
    pull: (input) => call(() => api.sync.pull(input, { signal })),
    push: (input) => call(() => api.sync.push(input, { signal })),
  };
}

function reportRefusals() {
  const told = new Set(atoms.get(refusalsAtom).map(({ record }) => record.id));
  const refusals = syncClient.refusals();
  atoms.set(refusalsAtom, refusals);
  if (refusals.every(({ record }) => told.has(record.id))) return;
  showToast({
    tone: "error",
    message: plural(refusals.length, {
      one: "The server refused # item. It's safe on this device.",
      other: "The server refused # items. They're safe on this device.",
    }),
    actions: [{ label: t`Details`, onPress: () => router.navigate("/settings") }],
  });
}

const needsViewer = (error: unknown) =>
  error instanceof AppTooOldError ||
  (error instanceof LibraryError && error.code === "write-failed");

/** A failure that only the viewer can mend is announced once. The rest show in Settings. */
function reportFailure(error: unknown) {
  if (needsViewer(error) && !needsViewer(atoms.get(failureAtom)?.error))
    showToast({ tone: "error", message: failureHint(error) });
  atoms.set(failureAtom, { error });
}

/** Resolves to false if it should be tried again soon. */
async function attempt(): Promise<boolean> {
  const memberId = atoms.get(syncingMemberAtom);
  const isIdle = AppState.currentState !== "active" && !syncClient.hasChangesToSend();
  if (!memberId || isIdle || !atoms.get(hasNetworkAtom)) return true;
  const { signal } = (exchange = new AbortController());
  try {
    await syncClient.sync(memberId, serverFor(memberId, signal));
    atoms.set(failureAtom, undefined);
    if (!atoms.get(serverAnswersAtom)) void recheckServer();
    return true;
  } catch (error) {
    if (!signal.aborted) reportFailure(error);
    return signal.aborted;
  } finally {
    publishLibrary();
    atoms.set(progressAtom, undefined);
    reportRefusals();
  }
}

/** Syncs at once, and offers refused records again. */
export function syncNow() {
  syncClient.retryRefused();
  schedule?.now();
}

/** Syncs after a change, on reconnecting, on leaving or returning to the front, and now and then. */
export function keepInSync() {
  const { now, afterChange, stop } = (schedule = createSchedule(attempt));
  const appState = AppState.addEventListener("change", now);
  const stops = [
    stop,
    () => appState.remove(),
    atoms.sub(hasNetworkAtom, now),
    atoms.sub(isOfflineAtom, () => atoms.get(isOfflineAtom) || now()),
    atoms.sub(syncingMemberAtom, () => {
      interruptSync();
      atoms.set(failureAtom, undefined);
      now();
    }),
    library.subscribe((keys) => {
      if (!atoms.get(syncingMemberAtom)) return;
      if (keys.some((key) => key.startsWith(RECORDS)) && syncClient.hasChangesToSend())
        afterChange();
    }),
  ];
  now();
  return () => stops.forEach((end) => end());
}
