import { t } from "@lingui/core/macro";
import { atom, getDefaultStore } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { createMMKV } from "react-native-mmkv";
import type { ZodType } from "zod";

import { watchPreference } from "@/platform/other-windows";
import { parseJson } from "@tracker/library/store/format";

import { showToast } from "./toast";

const preferences = createMMKV({ id: "preferences" });

interface Options {
  /** Follows other tabs' changes at once. Otherwise each tab keeps its own, as suits a filter. */
  inAllWindows?: boolean;
  /** For the app's own notes, whose loss the viewer need not hear of. */
  silent?: boolean;
}

function reportFailure() {
  const message = t`This device is out of space, so that lasts only until you close the app. Free some and try again.`;
  // After whatever the action itself announces, which would take this one's place.
  setTimeout(() => showToast({ tone: "error", message }));
}

/** A small value that this device remembers, readable at once. It is not synced. */
export function preferenceAtom<T>(
  key: string,
  schema: ZodType<T>,
  fallback: NoInfer<T>,
  { inAllWindows, silent }: Options = {},
) {
  /** What was stored when this window last looked. */
  let text: string | undefined;
  function read() {
    const result = schema.safeParse(parseJson((text = preferences.getString(key))));
    return text !== undefined && result.success ? result.data : fallback;
  }
  const current = atomWithLazy(read);
  if (inAllWindows) watchPreference(key, () => getDefaultStore().set(current, read()));

  return atom(
    (get) => get(current),
    (get, set, update: T | ((previous: T) => T)) => {
      const held = get(current);
      // An update builds on what another tab has stored meanwhile.
      const previous = preferences.getString(key) === text ? held : read();
      const value =
        typeof update === "function" ? (update as (previous: T) => T)(previous) : update;
      set(current, value);
      try {
        const next = JSON.stringify(value);
        preferences.set(key, next);
        text = next;
      } catch {
        if (!silent) reportFailure();
      }
    },
  );
}
