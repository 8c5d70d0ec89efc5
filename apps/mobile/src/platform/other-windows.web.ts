export function watchPreference(key: string, listener: () => void) {
  // As MMKV names it in localStorage.
  const stored = `preferences\\${key}`;
  window.addEventListener("storage", (event) => event.key === stored && listener());
}
