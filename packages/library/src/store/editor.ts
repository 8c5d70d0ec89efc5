import { libraryRecordSchema } from "@tracker/contract/records";
import type { TitleDetail, TitleSummary } from "@tracker/contract/titles";

import { type Edit, inverseEdit, stampEdit } from "../edit";
import { latestStamp, mergeRecords } from "../merge";
import { nextStamp, stampTime } from "../stamp";
import { isFromCatalog, isPrivateId, type TitleFacts } from "../title-facts";
import { batches, countEntries } from "./batches";
import { factsWrites, parseJson, recordKey } from "./format";
import { LibraryError } from "./library-error";
import type { KeyValueStorage } from "./storage";
import type { Draft, Vault } from "./vault";

const STAGES = "stage:";
const COMMITS = "commit:";
/** Uncommitted stages younger than this may belong to an import in another window. */
const ABANDONED_MS = 60 * 60 * 1000;

export type KnownTitle = TitleSummary | TitleFacts | TitleDetail;

export interface BulkOptions {
  /** Catalog facts to store for the titles that the edits track. */
  titles?: readonly KnownTitle[];
  /** Aborting before the change is committed leaves the library as it was. After that it has no effect. */
  signal?: { readonly aborted: boolean };
  onProgress?: (share: number) => void;
}

/** An edit with its title's facts, or facts alone. */
type Step = { edit?: Edit; title?: KnownTitle };

const weigh = ({ edit, title }: Step) =>
  (edit ? countEntries(edit) : 0) + (title && "episodes" in title ? title.episodes.length : 0);

function stepsOf(edits: readonly Edit[], titles: readonly KnownTitle[]): Step[] {
  const unused = new Map(titles.map((title) => [title.id, title]));
  const steps = edits.map((edit) => {
    const title = edit.kind === "title" ? unused.get(edit.id) : undefined;
    if (title) unused.delete(title.id);
    return { edit, title };
  });
  return [...steps, ...[...unused.values()].map((title) => ({ title }))];
}

interface EditorParts {
  storage: KeyValueStorage;
  vault: Vault;
  isTracked: (titleId: string) => boolean;
  /** The time for stamps, and this device's mark in them. */
  clock: () => number;
  device: string;
  newId: () => string;
  pause: () => Promise<void>;
}

function checked(edit: Edit, stamp: string) {
  const result = libraryRecordSchema.safeParse(stampEdit(edit, stamp));
  if (!result.success) throw new LibraryError("invalid", result.error);
  return result.data;
}

/** Writes the viewer's own changes: stamped, marked for upload, and all or nothing. */
export function createEditor({
  storage,
  vault,
  isTracked,
  clock,
  device,
  newId,
  pause,
}: EditorParts) {
  /** Applies an edit within a transaction, and gives the edit that undoes it. */
  function writeEdit(draft: Draft, edit: Edit): Edit {
    const key = recordKey(edit);
    const { record, waiting } = draft.get(key) ?? {};
    const stamp = nextStamp(record && latestStamp(record), clock(), device);
    draft.set(key, {
      record: mergeRecords(record, checked(edit, stamp)),
      waiting: { since: stamp, ...waiting, edit: stamp },
    });
    return inverseEdit(record, edit);
  }

  /** Stores a title's facts, unless refreshes keep better ones current already. */
  function writeNewFacts(draft: Draft, title: KnownTitle) {
    const held = vault.facts.get(title.id);
    const better = !held || (isFromCatalog(title) && !(isFromCatalog(held) && isTracked(title.id)));
    if (better && !isPrivateId(title.id)) draft.write(...factsWrites(title));
  }

  const keysOf = (steps: readonly Step[]) =>
    steps.flatMap(({ edit }) => (edit ? recordKey(edit) : []));

  async function applyStage(key: string, steps: readonly Step[]) {
    const undo: Edit[] = [];
    await vault.transact([key, ...keysOf(steps)], (draft) => {
      if (draft.text(key) === undefined) return;
      for (const { edit, title } of steps) {
        if (title) writeNewFacts(draft, title);
        if (edit) undo.push(writeEdit(draft, edit));
      }
      draft.write([key, null]);
    });
    return undo;
  }

  const put = (key: string, text: string) =>
    vault.transact([], (draft) => draft.write([key, text]));
  const discard = (keys: readonly string[]) =>
    vault.transact([], (draft) => keys.forEach((key) => draft.write([key, null])));

  /** Stages every batch, commits them all with one key, and only then applies them. */
  async function applyStaged(all: Step[], { signal, onProgress }: BulkOptions) {
    const name = nextStamp(undefined, clock(), newId());
    const stages = batches(all, weigh).map((steps, index) => ({
      key: `${STAGES}${name}:${String(index).padStart(6, "0")}`,
      steps,
    }));
    let done = 0;
    const advance = async () => {
      onProgress?.(++done / (2 * stages.length));
      if (stages.length > 1) await pause();
    };
    let committed = false;
    try {
      let storing = Promise.resolve();
      for (const { key, steps } of stages) {
        for (const { edit } of steps) if (edit) checked(edit, name);
        // Facts are left out, since after a crash the catalog can send them again.
        const text = JSON.stringify(steps.map(({ edit }) => ({ edit })));
        // One stage is stored while the next is checked; its failure is met at the next `await`.
        await storing;
        (storing = put(key, text)).catch(() => {});
        await advance();
        if (signal?.aborted) return undefined;
      }
      await storing;
      if (signal?.aborted) return undefined;
      await put(COMMITS + name, "");
      committed = true;
    } finally {
      // What cannot be discarded now is abandoned, and goes at a later launch.
      if (!committed) await discard(stages.map(({ key }) => key)).catch(() => {});
    }
    try {
      const undo: Edit[] = [];
      for (const { key, steps } of stages) {
        undo.push(...(await applyStage(key, steps)));
        await advance();
      }
      await discard([COMMITS + name]);
      return undo.reverse();
    } catch (error) {
      throw new LibraryError("unfinished", error);
    }
  }

  return {
    writeEdit,
    writeNewFacts,

    /** Applies edits, all or none. Gives the edits that undo them, or `undefined` if it was aborted. */
    async apply(edits: readonly Edit[], options: BulkOptions = {}): Promise<Edit[] | undefined> {
      const [only] = edits;
      const { titles = [], signal } = options;
      if (signal?.aborted) return undefined;
      if (!only || edits.length > 1 || titles.length > 1)
        return applyStaged(stepsOf(edits, titles), options);
      const undo: Edit[] = [];
      await vault.transact([recordKey(only)], (draft) => {
        for (const title of titles) writeNewFacts(draft, title);
        undo.push(writeEdit(draft, only));
      });
      return undo;
    },

    /** Finishes the bulk changes that a crash cut short after their commit, and drops the others. */
    async recover() {
      const commits = await storage.keys(COMMITS);
      const abandoned: string[] = [];
      for (const key of (await storage.keys(STAGES)).sort()) {
        const name = key.split(":")[1] ?? "";
        if (commits.includes(COMMITS + name)) {
          const [text] = await storage.read([key]);
          await applyStage(key, (parseJson(text) ?? []) as Step[]);
          await pause();
        } else if (Math.abs(clock() - stampTime(name)) > ABANDONED_MS) abandoned.push(key);
      }
      if (abandoned.length + commits.length > 0) await discard([...abandoned, ...commits]);
    },
  };
}
