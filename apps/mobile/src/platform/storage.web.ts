import { openDB, unwrap } from "idb";

import type { KeyValueStorage } from "@tracker/library/store/storage";

import type { StoreName } from "./store-names";

const VALUES = "values";

/** IndexedDB stands in for MMKV, whose web version is localStorage and too small for a large library. */
export function openStorage(name: StoreName): KeyValueStorage {
  const connect = () =>
    openDB<{ values: { key: string; value: string } }>(`tracker-${name}`, 1, {
      upgrade: (database) => void database.createObjectStore(VALUES),
      // Safari drops the connections of a tab that is long in the background.
      terminated: () => void (opened = connect()),
    });
  let opened = connect();
  const otherTabs = new BroadcastChannel(`tracker-${name}`);

  return {
    keys: async (prefix) =>
      (await opened).getAllKeys(VALUES, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),

    async read(keys) {
      const { store } = (await opened).transaction(VALUES);
      return Promise.all(keys.map((key) => store.get(key)));
    },

    async readRun(keys) {
      if (keys.length === 0) return [];
      const { store } = (await opened).transaction(VALUES);
      const range = IDBKeyRange.bound(keys[0], keys.at(-1));
      const [found, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      const byKey = new Map(found.map((key, index) => [key, values[index]]));
      return keys.map((key) => byKey.get(key));
    },

    async update(keys, decide) {
      const transaction = (await opened).transaction(VALUES, "readwrite");
      const { store } = transaction;
      const write = (values: (string | undefined)[]) => {
        try {
          const writes = decide(values);
          // Plain requests, since the transaction's end reports their outcome.
          for (const [key, value] of writes) {
            if (value === null) unwrap(store).delete(key);
            else unwrap(store).put(value, key);
          }
          transaction.commit();
          return writes.map(([key]) => key);
        } catch (error) {
          // Requests made before the failure would otherwise commit.
          transaction.abort();
          throw error;
        }
      };
      const [written] = await Promise.all([
        Promise.all(keys.map((key) => store.get(key))).then(write),
        transaction.done,
      ]);
      // oxlint-disable-next-line unicorn/require-post-message-target-origin -- a channel takes none
      if (written.length > 0) otherTabs.postMessage(written);
    },

    watch(listener) {
      otherTabs.addEventListener("message", (event) => listener(event.data));
    },
  };
}
