import * as SecureStore from "expo-secure-store";

import type { SecretName } from "./store-names";

// Readable when a widget or the watch wakes the app on a locked phone, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets, in the Keychain or the Keystore. */
export const secureStore = {
  get(key: SecretName): string | null {
    try {
      return SecureStore.getItem(key, OPTIONS);
    } catch {
      // Android cannot decrypt what was restored from another phone.
      return null;
    }
  },
  set: async (key: SecretName, value: string) => SecureStore.setItem(key, value, OPTIONS),
  remove: (key: SecretName) => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Reports changes that another window made; a phone has none. */
  watch(_key: SecretName, _listener: () => void) {},
};
