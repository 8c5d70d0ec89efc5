import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { AppState, Platform } from "react-native";
import { z } from "zod";

import { exclusively } from "@/platform/exclusive";
import { secureStore } from "@/platform/secure-store";
import { openStorage } from "@/platform/storage";
import type { Link } from "@tracker/importers/outside/sync-title";
import { TrackerError } from "@tracker/importers/outside/tracker";
import { nextStamp } from "@tracker/library/stamp";
import { failedWrite, LibraryError } from "@tracker/library/store/library-error";
import { emptyStorage, type KeyValueStorage } from "@tracker/library/store/storage";

import { fetchInTime } from "../api";
import { library, publishLibrary } from "../library/library";
import { saveFailureMessage } from "../library/perform";
import { preferenceAtom } from "../preferences";
import { isDownloadingAtom } from "../sync/client";
import { loadEngine, openContext } from "./context";
import { forgetLastImport } from "./last-import";

const TOKEN_KEY = "outside-tracker-token";
const LINKS = "v1:";
const AFTER_CHANGE_MS = 5000;
const THOROUGH_EVERY_MS = 24 * 3_600_000;
const atoms = getDefaultStore();
let opened: KeyValueStorage | undefined;
const linkStorage = () => (opened ??= openStorage("outside-tracker"));

const connectionSchema = z.object({
  address: z.string(),
  account: z.string(),
  syncedAt: z.number().optional(),
  thoroughAt: z.number().optional(),
  /** Titles that the tracker could not take, and seasons that it numbers differently. */
  unsent: z.array(z.string()).default([]),
  mismatches: z
    .array(z.object({ name: z.string(), season: z.int(), ours: z.int(), theirs: z.int() }))
    .default([]),
});
export type TrackerConnection = z.infer<typeof connectionSchema>;

export const trackerAtom = preferenceAtom("outside-tracker", connectionSchema.nullable(), null, {
  inAllWindows: true,
});
export const trackerSyncAtom = atom<{ share?: number; failure?: string }>({});

export function trackerFailure(error: unknown): string {
  if (error instanceof LibraryError) return saveFailureMessage(error);
  switch (error instanceof TrackerError && error.problem) {
    case "unreachable":
      return Platform.OS === "web"
        ? t`MediaTracker can't be reached. Check the address. A browser also needs that server to allow this site (CORS), which MediaTracker doesn't by itself: allow it in a proxy in front, or use the phone app.`
        : t`MediaTracker can't be reached. Check the address, and that this phone is on its network.`;
    case "not-a-tracker":
      return t`Something answers at that address, but it isn't MediaTracker.`;
    case "token":
      return t`MediaTracker doesn't accept the token. Make a new one under Settings, Application tokens.`;
    case false:
      return t`Our server can't be reached to match titles. Nothing was lost.`;
    default:
      return t`MediaTracker is having trouble. Nothing was lost.`;
  }
}

async function readLinks() {
  const storage = linkStorage();
  const keys = await storage.keys(LINKS);
  const texts = await storage.read(keys);
  return new Map(
    keys.map((key, index) => [key.slice(LINKS.length), JSON.parse(texts[index] ?? "") as Link]),
  );
}

const saveLink = (id: string, link: Link | undefined) =>
  linkStorage()
    .update([], () => [[LINKS + id, link ? JSON.stringify(link) : null]])
    .catch(failedWrite);

async function runSync(connection: TrackerConnection, asked: boolean, signal: AbortSignal) {
  const startedAt = Date.now();
  const thorough = asked || startedAt - (connection.thoroughAt ?? 0) > THOROUGH_EVERY_MS;
  const [engine, context] = await Promise.all([loadEngine(), openContext(signal)]);
  const token = secureStore.get(TOKEN_KEY) ?? "";
  const { unsent } = await engine.syncOutside({
    ...context,
    tracker: engine.mediaTracker({ address: connection.address, token, fetch: fetchInTime }),
    links: await readLinks(),
    saveLink,
    thorough,
    offeredUntil: nextStamp(undefined, connection.syncedAt ?? 0, ""),
    onProgress: (share) => atoms.set(trackerSyncAtom, { share }),
  });
  const mismatches = [...(await readLinks()).values()].flatMap((link) =>
    link.mismatches.map((seasons) => ({
      ...seasons,
      name: library.title(link.titleId)?.title.name ?? "",
    })),
  );
  if (signal.aborted) return;
  atoms.set(trackerAtom, {
    ...connection,
    syncedAt: startedAt,
    thoroughAt: thorough ? startedAt : connection.thoroughAt,
    unsent: thorough ? unsent : [...new Set([...connection.unsent, ...unsent])],
    mismatches,
  });
}

let queue = Promise.resolve();
let session = new AbortController();

/** Syncs after any sync under way. One that the viewer `asked` for reads every title. */
export function syncTracker({ asked = false } = {}): Promise<void> {
  const { signal } = session;
  queue = queue.then(async () => {
    const connection = atoms.get(trackerAtom);
    // Watches that are still to arrive would be imported from the tracker as well.
    if (!connection || signal.aborted || atoms.get(isDownloadingAtom)) return;
    atoms.set(trackerSyncAtom, { share: 0 });
    const failure = await exclusively("outside-tracker", () =>
      runSync(connection, asked, signal),
    ).catch(trackerFailure);
    atoms.set(trackerSyncAtom, signal.aborted || !failure ? {} : { failure });
    publishLibrary();
  });
  return queue;
}

/** Forgets the token and the synced state. Both libraries stay as they are. */
export async function disconnectTracker() {
  session.abort();
  session = new AbortController();
  atoms.set(trackerAtom, null);
  await secureStore.remove(TOKEN_KEY);
  await queue;
  await emptyStorage(linkStorage());
}

export async function connectTracker(typed: { address: string; token: string }) {
  const address = typed.address.trim().replace(/\/*(#.*)?$/, "");
  const token = typed.token.trim();
  const { mediaTracker } = await loadEngine();
  const account = await mediaTracker({ address, token, fetch: fetchInTime }).identify();
  // A new token for the same account keeps the synced state, and with it the removals still to send.
  const held = atoms.get(trackerAtom);
  const isNew = held?.address !== address || held.account !== account;
  // Undoing an earlier import would count as removing its watches, the tracker's own copies too.
  if (isNew) await Promise.all([disconnectTracker(), forgetLastImport()]).catch(failedWrite);
  await secureStore.set(TOKEN_KEY, token).catch(failedWrite);
  if (isNew) atoms.set(trackerAtom, { address, account, unsent: [], mismatches: [] });
  void syncTracker({ asked: true });
}

/** Syncs shortly after launch, a return to the app, and any change to the library. */
export function keepTrackerInStep() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function syncSoon() {
    clearTimeout(timer);
    if (atoms.get(trackerAtom)) timer = setTimeout(syncTracker, AFTER_CHANGE_MS);
  }
  syncSoon();
  const stops = [
    library.subscribe((keys) => keys.length > 0 && syncSoon()),
    atoms.sub(isDownloadingAtom, syncSoon),
  ];
  const appState = AppState.addEventListener("change", (state) => state === "active" && syncSoon());
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    appState.remove();
  };
}
