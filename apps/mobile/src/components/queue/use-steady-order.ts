import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { library } from "@/state/library/library";
import { heldOrder } from "@tracker/library/held-order";
import type { TrackedTitle } from "@tracker/library/title-view";

/** A little longer than the toast's Undo. */
const HOLD_MS = 7500;

interface Hold {
  ids: readonly string[];
  /** The queue that `ids` were made from. Until it changes they need no checking. */
  live: readonly TrackedTitle[];
  arrangement: string;
}

function orderOf(live: readonly TrackedTitle[], held: Hold | undefined) {
  if (!held) return live.map(({ id }) => id);
  return held.live === live ? held.ids : heldOrder(held.ids, live, library.title);
}

/**
 * The ids of the rows to draw. After `hold`, no row moves or leaves until the viewer has paused,
 * left the screen or changed the `arrangement`, so a run of taps stays on one title.
 */
export function useSteadyOrder(live: readonly TrackedTitle[], arrangement: string) {
  const [held, setHeld] = useState<Hold>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (held && held.arrangement !== arrangement) setHeld(undefined);
  const ids = orderOf(live, held);

  useFocusEffect(useCallback(() => () => setHeld(undefined), []));

  function hold() {
    if (held?.ids !== ids) setHeld({ ids, live, arrangement });
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(undefined), HOLD_MS);
  }

  return { ids, hold };
}
