import { emptyStorage } from "@tracker/library/store/storage";

import { openStorage } from "./storage";
import { STORE_NAMES } from "./store-names";

// Another tab has wiped the storage, and this one must not write back what it still remembers.
window.addEventListener("storage", ({ key }) => key === null && window.location.replace("/"));

export async function wipeAndRestart() {
  for (const name of STORE_NAMES) await emptyStorage(openStorage(name));
  localStorage.clear();
  window.location.replace("/");
}
