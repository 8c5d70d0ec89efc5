import { t } from "@lingui/core/macro";
import { atom } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { createMMKV } from "react-native-mmkv";
import type { ZodType } from "zod";

import { showToast } from "./toast";

const preferences = createMMKV({ id: "preferences" });

function read<T>(key: string, schema: ZodType<T>, fallback: T): T {
  const stored = preferences.getString(key);
  if (stored === undefined) return fallback;
  try {
    return schema.parse(JSON.parse(stored));
  } catch {
    return fallback;
  }
}

/** A small value that this device remembers, readable at once. It is not synced. */
export function preferenceAtom<T>(key: string, schema: ZodType<T>, fallback: NoInfer<T>) {
  const current = atomWithLazy(() => read(key, schema, fallback));
  return atom(
    (get) => get(current),
    (get, set, update: T | ((previous: T) => T)) => {
      const value =
        typeof update === "function" ? (update as (previous: T) => T)(get(current)) : update;
      set(current, value);
      try {
        preferences.set(key, JSON.stringify(value));
      } catch {
        showToast({
          tone: "error",
          message: t`This device is out of space, so the change lasts only until you close the app.`,
        });
      }
    },
  );
}
