import type { RecordKind, RecordOf, TitleRecord } from "@tracker/contract/records";
import type { TitleDetail } from "@tracker/contract/titles";

import { runAction, type TitleAction } from "../actions/title-action";
import type { Moment } from "../aired";
import { isWithin } from "../aired";
import type { Edit } from "../edit";
import { DEFAULT_SORT, type QueueSort, UP_NEXT_LENGTH } from "../queue";
import { factsOf, isFromCatalog, isPrivateId, summaryOfRef } from "../title-facts";
import { createTitleIndex } from "../title-index";
import { type TitleView, viewTitle } from "../title-view";
import { batches } from "./batches";
import { createEditor, type KnownTitle } from "./editor";
import {
  CLOCK_KEY,
  detailOf,
  EXTRAS,
  FACTS,
  factsWrites,
  FORMAT_KEY,
  FORMAT_VERSION,
  HEAD_KEY,
  headSchema,
  parseJson,
  recordKey,
  RECORDS,
  TITLE_RECORDS,
  titleIdOf,
  UNREADABLE,
} from "./format";
import { LibraryError } from "./library-error";
import { createOutbox } from "./outbox";
import type { KeyValueStorage } from "./storage";
import { createVault } from "./vault";

const TITLES_PER_READ = 40;
/** Smaller differences from the server's clock are the network's delay. */
const CLOCK_TOLERANCE_MS = 5000;

export interface LibraryOptions {
  storage: KeyValueStorage;
  moment: () => Moment;
  /** A new UUID. */
  newId: () => string;
  /** Lets other work run between the slices of a long job. */
  pause?: () => Promise<void>;
  sort?: QueueSort;
}

export interface Opening {
  state: "reading" | "open" | "newer-format" | "failed";
  /** Tracked titles read so far, and in all. */
  done: number;
  total: number;
}

export interface TitleOutcome {
  before: TitleView;
  after: TitleView;
  undo: Edit[];
}

export type Library = ReturnType<typeof createLibrary>;

/** A viewer's library over a key-value storage. Reads are immediate; a write shows once it is stored. */
export function createLibrary({
  storage,
  moment,
  newId,
  pause = async () => {},
  sort = DEFAULT_SORT,
}: LibraryOptions) {
  const index = createTitleIndex(sort);
  const listeners = new Set<(keys: readonly string[]) => void>();
  const byKind = new Map<string, readonly unknown[]>();
  let opening: Opening = { state: "reading", done: 0, total: 0 };
  let opened: Promise<void> | undefined;
  let clockOffset = 0;
  const clock = () => moment().now + clockOffset;

  const announce = (keys: readonly string[]) => listeners.forEach((listener) => listener(keys));
  const recordOf = (id: string) =>
    vault.records.get(TITLE_RECORDS + id)?.record as TitleRecord | undefined;

  function heldFacts(id: string, record = recordOf(id)) {
    const ref = record?.fields.title?.[1];
    return vault.facts.get(id) ?? (ref ? factsOf(summaryOfRef(id, ref)) : undefined);
  }

  function derive(id: string, at: Moment) {
    const [record, facts] = [recordOf(id), heldFacts(id)];
    index.put(id, record && facts && viewTitle(record, facts, at));
  }

  function viewOf(title: KnownTitle, record = recordOf(title.id)): TitleView {
    const tracked = index.get(title.id);
    const held = tracked && tracked.record === record ? tracked : undefined;
    const facts = heldFacts(title.id, record);
    const knowsMore = isFromCatalog(title) && !(tracked && isFromCatalog(tracked.title));
    const at = moment();
    if (held && !knowsMore && isWithin(held.quiet, at)) return held;
    return viewTitle(record, facts && !knowsMore ? facts : factsOf(title), at);
  }

  const vault = createVault(storage, (keys) => {
    const at = moment();
    for (const id of new Set(keys.map(titleIdOf))) if (id !== undefined) derive(id, at);
    for (const key of keys) if (key.startsWith(RECORDS)) byKind.delete(key.split(":")[1] ?? "");
    announce(keys);
  });
  const editor = createEditor({
    storage,
    vault,
    isTracked: (id) => !!index.get(id),
    clock,
    device: newId(),
    newId,
    pause,
  });

  function report(state: Opening["state"], total: number) {
    opening = { state, done: Math.min(index.size(), total), total };
    announce([]);
  }

  const untrackedIds = () =>
    [...vault.records.keys()].flatMap((key) => titleIdOf(key) ?? []).filter((id) => !index.get(id));

  async function readAll() {
    const [format, offset, headText] = await storage.read([FORMAT_KEY, CLOCK_KEY, HEAD_KEY]);
    if (Number(format) > FORMAT_VERSION) return report("newer-format", 0);
    clockOffset = Number(offset) || 0;
    storage.watch((keys) => {
      const records = keys.map((key) =>
        key.startsWith(FACTS) ? TITLE_RECORDS + titleIdOf(key) : key,
      );
      void vault.load(records.filter((key) => key.startsWith(RECORDS)));
    });

    const head = headSchema.parse(parseJson(headText));
    await vault.load(head.titleIds.map((id) => TITLE_RECORDS + id));
    const keys = await storage.keys(RECORDS);
    const total = Math.max(
      0,
      keys.filter((key) => key.startsWith(TITLE_RECORDS)).length - head.untracked,
    );
    const unread = keys.filter((key) => !vault.records.has(key)).sort();
    for (let start = 0; start < unread.length; start += TITLES_PER_READ) {
      report("reading", total);
      await pause();
      await vault.loadRun(unread.slice(start, start + TITLES_PER_READ));
    }

    // Full storage must not keep the library shut, and this tidying is tried again at each launch.
    await editor
      .recover()
      .then(dropUnusedFacts)
      .catch(() => {});
    report("open", index.size());
  }

  /** Facts outlive a removal until the next launch, so that Undo has them. */
  const dropUnusedFacts = () =>
    vault.transact([], (draft) => {
      for (const id of untrackedIds())
        if (vault.facts.has(id)) draft.write([FACTS + id, null], [EXTRAS + id, null]);
    });

  const open = () => (opened ??= readAll().catch(() => report("failed", 0)));

  /** Reads a title, or a few, ahead of their turn. */
  async function readTitle(...ids: string[]) {
    const unread = ids.filter((id) => !recordOf(id));
    if (opening.state !== "reading" || unread.length === 0) return;
    // Storage that cannot be read fails the opening too, which reports it.
    await vault.load(unread.map((id) => TITLE_RECORDS + id)).catch(() => {});
  }

  return {
    ...createOutbox(vault, newId, pause),
    apply: editor.apply,

    /** Reads the library, the front of the queue first. Resolves when all of it is in memory. */
    open,
    /** Like `open`, for work that would take a library that did not open for an empty one. */
    async openWhole() {
      await open();
      const { state } = opening;
      if (state !== "open") throw new LibraryError(state === "newer-format" ? state : "unopened");
    },
    opening: () => opening,
    readTitle,

    /** Calls `listener` after every change, with the storage keys that it touched. */
    subscribe(listener: (keys: readonly string[]) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    title: index.get,
    titles: index.titles,
    queue: index.queue,
    /** The view of any title, tracked or not. */
    view: (title: KnownTitle) => viewOf(title),

    /** One record, deleted or not. */
    record: (which: Pick<Edit, "kind" | "id">) => vault.records.get(recordKey(which))?.record,

    /** Every record of a kind, deleted ones included. The same array until one of them changes. */
    records<Kind extends RecordKind>(kind: Kind) {
      if (!byKind.has(kind)) {
        byKind.set(
          kind,
          [...vault.records.values()].flatMap(({ record }) => (record.kind === kind ? record : [])),
        );
      }
      return byKind.get(kind) as readonly RecordOf<Kind>[];
    },

    /** Runs an action on a title as it stands once all earlier ones are done. `undefined` if nothing changed. */
    async change(title: KnownTitle, action: TitleAction): Promise<TitleOutcome | undefined> {
      void readTitle(title.id);
      const key = TITLE_RECORDS + title.id;
      let done: Omit<TitleOutcome, "after"> | undefined;
      await vault.transact([key], (draft) => {
        const before = viewOf(title, draft.get(key)?.record as TitleRecord | undefined);
        const edit = runAction(before, action, { moment: moment(), newId });
        if (!edit) return;
        editor.writeNewFacts(draft, title);
        done = { before, undo: [editor.writeEdit(draft, edit)] };
      });
      return done && { ...done, after: viewOf(title) };
    },

    setSort(next: QueueSort) {
      index.setSort(next);
      announce([]);
    },

    /** Brings titles up to the clock: those with an episode or a release between then and now. */
    tick() {
      const at = moment();
      const stale = index.titles().filter((title) => !isWithin(title.quiet, at));
      for (const { id } of stale) derive(id, at);
      if (stale.length > 0) announce([]);
    },

    /** Stores the catalog's fresh answers for the titles among them that are tracked. */
    async saveDetails(details: readonly TitleDetail[]) {
      const changed = details.filter(
        ({ id, revision }) =>
          (index.get(id) || vault.facts.has(id)) &&
          !isPrivateId(id) &&
          vault.facts.get(id)?.revision !== revision,
      );
      for (const batch of batches(
        changed,
        (detail) => detail.episodes.length + detail.credits.length,
      )) {
        await vault.transact([], (draft) => draft.write(...batch.flatMap(factsWrites)));
        await pause();
      }
    },

    /** All that the device knows about a tracked or private title, for its page when offline. */
    async readDetail(id: string): Promise<TitleDetail | undefined> {
      await readTitle(id);
      const facts = heldFacts(id);
      return facts && detailOf(facts, (await storage.read([EXTRAS + id]))[0]);
    },

    /** Notes the front of the queue, for the next launch to read first. */
    async saveHead() {
      if (opening.state !== "open") return;
      const titleIds = index
        .queue()
        .slice(0, UP_NEXT_LENGTH)
        .map(({ id }) => id);
      await storage.update([], () => [
        [HEAD_KEY, JSON.stringify({ titleIds, untracked: untrackedIds().length })],
      ]);
    },

    /** The keys of records that could not be read. Their text is kept under them. */
    unreadable: () => storage.keys(UNREADABLE),

    /** The time in this device's stamps. */
    stampClock: clock,

    /** Has stamps follow the server's time, so that a wrong clock here outvotes no other device. */
    async correctClock(serverNow: number) {
      if (Math.abs(serverNow - clock()) < CLOCK_TOLERANCE_MS) return;
      const offset = (clockOffset = serverNow - moment().now);
      await vault.transact([], (draft) => draft.write([CLOCK_KEY, String(offset)]));
    },

    /** Empties this device's library without tombstones, so other devices keep theirs. */
    async erase() {
      await open();
      const keys = await storage.keys("");
      await vault.transact([], (draft) => keys.forEach((key) => draft.write([key, null])));
      await vault.load([...vault.records.keys()]);
    },
  };
}
