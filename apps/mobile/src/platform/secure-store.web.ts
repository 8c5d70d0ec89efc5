const named = (key: string) => `secure.${key}`;

/** A browser has no keychain; its storage is private to the app's own origin. */
export const secureStore = {
  get: (key: string) => localStorage.getItem(named(key)),
  set: async (key: string, value: string) => localStorage.setItem(named(key), value),
  remove: async (key: string) => localStorage.removeItem(named(key)),
  watch(key: string, listener: () => void) {
    window.addEventListener("storage", (event) => {
      if (event.key === named(key) || event.key === null) listener();
    });
  },
};
