import { createMMKV } from "react-native-mmkv";

import { type KeyValueStorage, storageOver } from "@tracker/library/store/storage";

/** Opens the device's store of that name. Each name is a file of its own. */
export const openStorage = (name: string): KeyValueStorage => storageOver(createMMKV({ id: name }));
