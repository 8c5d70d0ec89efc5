import { type PropsWithChildren, startTransition, useEffect, useState } from "react";

/** Turns true after the caller's first frame, in a render that gives way to taps and frames. */
export function useIsPainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}

/** Draws what starts out of sight after the rest. */
export const BelowFold = ({ children }: PropsWithChildren) => useIsPainted() && children;
