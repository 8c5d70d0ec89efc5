import { reloadAppAsync } from "expo";
import { createMMKV } from "react-native-mmkv";

import { secureStore } from "./secure-store";
import { SECRET_NAMES, STORE_NAMES } from "./store-names";

/** Deletes all that the app has stored, and starts it again as if newly installed. */
export async function wipeAndRestart() {
  await Promise.all(SECRET_NAMES.map(secureStore.remove));
  for (const id of [...STORE_NAMES, "preferences"]) {
    const store = createMMKV({ id });
    store.clearAll();
    store.trim();
  }
  await reloadAppAsync();
}
