import { useEffect, useState } from "react";

/** A little over the longest gap that phones take for a double tap. */
const DOUBLE_TAP_MS = 350;

/**
 * True for a moment after `meaning` changes from `first`. A control that has just appeared or
 * flipped under the finger takes no taps meanwhile, so that a double tap acts once.
 */
export function useJustChanged(meaning: unknown, first = meaning) {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    if (settled === meaning) return undefined;
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [meaning, settled]);
  return settled !== meaning;
}
