import { type PropsWithChildren, startTransition, useEffect, useState } from "react";

/** Draws what starts out of sight after the frame that shows the rest, and in slices. */
export function BelowFold({ children }: PropsWithChildren) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn && children;
}
