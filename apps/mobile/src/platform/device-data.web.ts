import { openStorage } from "./storage";
import { STORE_NAMES } from "./store-names";

// Another tab has wiped the storage, and this one must not write back what it still remembers.
window.addEventListener("storage", ({ key }) => key === null && window.location.replace("/"));

export async function wipeAndRestart() {
  for (const storage of STORE_NAMES.map(openStorage)) {
    const keys = await storage.keys("");
    await storage.update([], () => keys.map((key) => [key, null]));
  }
  localStorage.clear();
  window.location.replace("/");
}
