import * as SecureStore from "expo-secure-store";

// Readable when a widget or the watch wakes the app on a locked phone, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets, in the Keychain or the Keystore. Keys are letters, digits, `.`, `-` and `_`. */
export const secureStore = {
  get(key: string): string | null {
    try {
      return SecureStore.getItem(key, OPTIONS);
    } catch {
      // Android cannot decrypt what was restored from another phone.
      return null;
    }
  },
  set: async (key: string, value: string) => SecureStore.setItem(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Reports changes that another window made; a phone has none. */
  watch(_key: string, _listener: () => void) {},
};
