import type { Library } from "../store/library";
import { failedWrite } from "../store/library-error";
import type { KeyValueStorage } from "../store/storage";
import { saysAnything, withoutDeletions } from "./first-merge";
import { type Link, readLink, writeLink } from "./link";
import {
  type Progress,
  pullAll,
  pushAll,
  type Refusal,
  type Round,
  sendable,
  type SyncServer,
} from "./round";

interface SyncOptions {
  library: Library;
  /** The library's own storage. */
  storage: KeyValueStorage;
  now: () => number;
  newId: () => string;
  /** Runs one piece of work at a time, across all windows that share the storage. */
  exclusively: <Result>(work: () => Promise<Result>) => Promise<Result>;
  onLink?: (link: Link) => void;
  onProgress?: (progress: Progress) => void;
}

/** What to do with a library that was last synced with another account. */
export type Handover = "merge" | "replace";

/** Longer than the app goes without syncing while it is open and online. */
const BREAK_MS = 2 * 60_000;

const FROM_THE_START = { since: 0, checkpoint: "" };

/** A device's side of sync. Any step may fail or be cut short, and the next `sync` picks it up. */
export function createSyncClient(options: SyncOptions) {
  const { library, storage, now, newId, onLink, onProgress = () => {} } = options;
  const refusals = new Map<string, Refusal>();

  function withLink<Result>(work: (link: Link | undefined) => Promise<Result>) {
    return options.exclusively(async () => {
      await library.openWhole();
      return work(await readLink(storage));
    });
  }

  async function store(link: Link) {
    await writeLink(storage, link).catch(failedWrite);
    onLink?.(link);
    return link;
  }

  async function exchange(round: Round) {
    // What was set aside as damaged can only come back from the start.
    const unreadable = (await library.unreadable()).length;
    if (unreadable !== round.link().unreadable) await round.save({ since: 0, unreadable });
    const { joining, wasSlow, syncedAt = 0 } = round.link();
    // An upload cannot be taken back, so after a break the clock is checked before it.
    const isAfterBreak = Math.abs(now() - syncedAt) > BREAK_MS && library.waitingCount() > 0;
    if (joining || wasSlow || isAfterBreak) {
      await pullAll(round);
      await round.save({ joining: false });
      await pushAll(round);
    } else if (await pushAll(round)) await pullAll(round);
  }

  return {
    /**
     * Resolves to false, with nothing changed, if the library is another account's and no
     * `handover` says what to do with it.
     */
    turnOn: (owner: Link["owner"], handover?: Handover) =>
      withLink(async (link) => {
        if (link?.owner.id === owner.id) return !!(await store({ ...link, on: true }));
        if (link && !handover) return false;
        if (handover === "replace") await library.erase();
        await library.resendAll(withoutDeletions, saysAnything);
        refusals.clear();
        return !!(await store({
          owner,
          on: true,
          joining: true,
          unreadable: 0,
          ...FROM_THE_START,
        }));
      }),

    turnOff: () => withLink(async (link) => link && store({ ...link, on: false })),

    /** One full exchange, if sync is on for this member; `server` must speak for them alone. */
    sync: (memberId: string, server: SyncServer) =>
      withLink(async (stored) => {
        if (!stored?.on || stored.owner.id !== memberId) return;
        let link = stored;
        async function save(changes: Partial<Link>) {
          const changed = { ...link, ...changes };
          if (JSON.stringify(changed) !== JSON.stringify(link)) link = await store(changed);
        }
        const round = { library, server, link: () => link, save, refusals, now, newId, onProgress };
        try {
          await exchange(round);
        } catch (error) {
          if ((error as { code?: string } | undefined)?.code !== "UNKNOWN_CHECKPOINT") throw error;
          // The server has gone back to a backup, and this device may hold the only copy.
          await library.resendAll();
          await save(FROM_THE_START);
          await exchange(round);
        }
        await save({ syncedAt: now(), wasSlow: undefined });
      }),

    hasChangesToSend: () => !sendable({ library, refusals }).next().done,

    refusals: () => [...refusals.values()],
    retryRefused: () => refusals.clear(),
  };
}
