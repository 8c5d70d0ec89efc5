import { useSyncExternalStore } from "react";

import { library } from "@/state/library/library";
import { countSeen } from "@tracker/library/community/seen";

export const useSeenCount = (titleIds: readonly string[]) =>
  useSyncExternalStore(library.subscribe, () => countSeen(titleIds, library.title));
