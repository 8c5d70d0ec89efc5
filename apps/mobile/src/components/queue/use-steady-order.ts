import { useFocusEffect } from "expo-router";
import { startTransition, useCallback, useRef, useState } from "react";

import { library } from "@/state/library/library";
import { heldOrder } from "@tracker/library/held-order";
import type { TrackedTitle } from "@tracker/library/title-view";

/** A little longer than the toast's Undo. */
const HOLD_MS = 7500;

interface Hold {
  ids: readonly string[];
  arrangement: string;
}

/**
 * The ids of the rows to draw. After `hold`, no row moves or leaves until the viewer has paused,
 * left the screen or changed the `arrangement`, so a run of taps stays on one title.
 */
export function useSteadyOrder(live: readonly TrackedTitle[], arrangement: string) {
  const [held, setHeld] = useState<Hold>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (held && held.arrangement !== arrangement) setHeld(undefined);
  const ids = held ? heldOrder(held.ids, live, library.title) : live.map(({ id }) => id);

  useFocusEffect(useCallback(() => () => setHeld(undefined), []));

  function hold() {
    // A transition, like the change of order that it holds back, so the marked row is drawn first.
    if (held?.ids !== ids) startTransition(() => setHeld({ ids, arrangement }));
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(undefined), HOLD_MS);
  }

  return { ids, hold };
}
