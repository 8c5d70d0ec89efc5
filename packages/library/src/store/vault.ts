import type { TitleFacts } from "../title-facts";
import {
  FACTS,
  FORMAT_KEY,
  FORMAT_VERSION,
  parseFacts,
  parseStored,
  type Stored,
  titleIdOf,
  UNREADABLE,
} from "./format";
import { LibraryError } from "./library-error";
import type { KeyValueStorage, Write } from "./storage";

/** What one transaction can see and do. */
export interface Draft {
  get(key: string): Stored | undefined;
  set(key: string, stored: Stored): void;
  /** The text of one of the transaction's keys. */
  text(key: string): string | undefined;
  write(...writes: Write[]): void;
}

export type Vault = ReturnType<typeof createVault>;

/** Records and facts in storage, with a copy in memory that changes only after storage has. */
export function createVault(storage: KeyValueStorage, onChange: (keys: readonly string[]) => void) {
  const records = new Map<string, Stored>();
  const facts = new Map<string, TitleFacts>();
  /** The text behind the records last written, so that marks in a row skip parsing it. */
  let lastWritten = new Map<string, { text: string; stored: Stored }>();
  let tail: Promise<unknown> = Promise.resolve();

  /** Runs `work` after all earlier work, so that each change builds on the one before. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  }

  function holdFacts(titleId: string, text: string | undefined) {
    const parsed = parseFacts(text);
    if (parsed) facts.set(titleId, parsed);
    else facts.delete(titleId);
  }

  async function transactNow(keys: readonly string[], decide: (draft: Draft) => void) {
    const changed = new Map<string, Stored | undefined>();
    const written: typeof lastWritten = new Map();
    const writes: Write[] = [];
    try {
      await storage.update([FORMAT_KEY, ...keys], ([format, ...values]) => {
        if (Number(format) > FORMAT_VERSION) throw new LibraryError("newer-format");
        if (!format) writes.push([FORMAT_KEY, String(FORMAT_VERSION)]);
        const texts = new Map(keys.map((key, index) => [key, values[index]]));
        decide({
          get(key) {
            if (changed.has(key)) return changed.get(key);
            const [text, last] = [texts.get(key), lastWritten.get(key)];
            const stored = last && last.text === text ? last.stored : parseStored(text);
            if (text !== undefined && !stored) {
              writes.push([`${UNREADABLE}${key}:${text.length}`, text], [key, null]);
              changed.set(key, undefined);
            }
            return stored;
          },
          set(key, stored) {
            const text = JSON.stringify(stored);
            changed.set(key, stored);
            written.set(key, { text, stored });
            writes.push([key, text]);
          },
          text: (key) => texts.get(key),
          write: (...more) => void writes.push(...more),
        });
        return writes;
      });
    } catch (error) {
      throw error instanceof LibraryError ? error : new LibraryError("write-failed", error);
    }
    lastWritten = written;
    for (const [key, stored] of changed) {
      if (stored) records.set(key, stored);
      else records.delete(key);
    }
    for (const [key, text] of writes)
      if (key.startsWith(FACTS)) holdFacts(key.slice(FACTS.length), text ?? undefined);
    if (writes.length > 0) onChange(writes.map(([key]) => key));
  }

  async function loadNow(keys: readonly string[], read: KeyValueStorage["read"]) {
    const titleIds = keys.flatMap((key) => titleIdOf(key) ?? []);
    const [texts, factsTexts] = await Promise.all([
      read(keys),
      read(titleIds.map((id) => FACTS + id)),
    ]);
    titleIds.forEach((id, index) => holdFacts(id, factsTexts[index]));
    const damaged: string[] = [];
    keys.forEach((key, index) => {
      const stored = parseStored(texts[index]);
      if (stored) records.set(key, stored);
      else records.delete(key);
      if (!stored && texts[index] !== undefined) damaged.push(key);
    });
    onChange(keys);
    if (damaged.length === 0) return;
    // Reading a damaged record in a transaction sets it aside. If storage is full it stays put.
    await transactNow(damaged, (draft) => damaged.forEach(draft.get)).catch(() => {});
  }

  return {
    records: records as ReadonlyMap<string, Stored>,
    facts: facts as ReadonlyMap<string, TitleFacts>,

    /** Reads records, and their titles' facts, into memory. */
    load: (keys: readonly string[]) => inTurn(() => loadNow(keys, storage.read)),
    loadRun: (keys: readonly string[]) => inTurn(() => loadNow(keys, storage.readRun)),

    transact: (keys: readonly string[], decide: (draft: Draft) => void) =>
      inTurn(() => transactNow(keys, decide)),
  };
}
