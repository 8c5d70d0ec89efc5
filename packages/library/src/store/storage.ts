/** A key and its new text, or `null` to delete it. */
export type Write = readonly [key: string, value: string | null];

export interface KeyValueStorage {
  keys(prefix: string): Promise<string[]>;
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Like `read`, for sorted keys with few others between them, which some stores fetch faster. */
  readRun(keys: readonly string[]): Promise<(string | undefined)[]>;
  /**
   * Reads `keys` and makes the writes that `decide` returns, with no other writer in between.
   * It resolves once they are stored, and a failure leaves none of them. A crash may leave only
   * the first few, so the write that matters goes last.
   */
  update(
    keys: readonly string[],
    decide: (values: (string | undefined)[]) => readonly Write[],
  ): Promise<void>;
  /** Reports keys that another window wrote. */
  watch(listener: (keys: string[]) => void): void;
}

/** A store with immediate calls and no transactions, such as MMKV. */
export interface PlainStore {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
}

export function storageOver(store: PlainStore): KeyValueStorage {
  const put = ([key, value]: Write) => (value === null ? store.remove(key) : store.set(key, value));
  const read = async (keys: readonly string[]) => keys.map((key) => store.getString(key));
  return {
    keys: async (prefix) => store.getAllKeys().filter((key) => key.startsWith(prefix)),
    read,
    readRun: read,
    async update(keys, decide) {
      const rollback: Write[] = [];
      try {
        for (const write of decide(keys.map((key) => store.getString(key)))) {
          const before = store.getString(write[0]) ?? null;
          put(write);
          rollback.push([write[0], before]);
        }
      } catch (error) {
        rollback.reverse().forEach(put);
        throw error;
      }
    },
    watch() {},
  };
}

export const memoryStorage = (values = new Map<string, string>()) =>
  storageOver({
    getAllKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
  });

/** One value at a time, in the shape that TanStack Query's persister and Jotai expect. */
export const itemsOf = (storage: KeyValueStorage) => ({
  getItem: async (key: string) => (await storage.read([key]))[0] ?? null,
  setItem: (key: string, value: string) => storage.update([], () => [[key, value]]),
  removeItem: (key: string) => storage.update([], () => [[key, null]]),
});

export async function emptyStorage(storage: KeyValueStorage) {
  const keys = await storage.keys("");
  await storage.update([], () => keys.map((key) => [key, null]));
}
