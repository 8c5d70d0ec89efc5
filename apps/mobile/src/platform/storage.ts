import { createMMKV } from "react-native-mmkv";

import { type KeyValueStorage, storageOver } from "@tracker/library/store/storage";

import type { StoreName } from "./store-names";

/** Opens the device's store of that name. Each name is a file of its own. */
export const openStorage = (name: StoreName): KeyValueStorage =>
  storageOver(createMMKV({ id: name }));
