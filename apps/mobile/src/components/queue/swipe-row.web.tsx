import { type PointerEvent, useRef, useState } from "react";

import {
  SWIPE_DISTANCE,
  SWIPE_SLOP,
  SwipeHints,
  swipeOffset,
  type SwipeRowProps,
} from "./swipe-hints";

/** Pointer events do here what gesture-handler does on phones, and keep it out of the launch. */
export function SwipeRow({ onSwipeRight, onSwipeLeft, children }: SwipeRowProps) {
  const startX = useRef<number>(undefined);
  /** Set from the start of a swipe until the row is back. */
  const [offset, setOffset] = useState<number>();

  function follow(event: PointerEvent) {
    if (startX.current === undefined || event.buttons !== 1) return;
    const distance = event.clientX - startX.current;
    if (!offset && Math.abs(distance) < SWIPE_SLOP) return;
    // Capturing the pointer also keeps the end of a swipe from counting as a tap on the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(swipeOffset(distance));
  }

  function release({ type }: PointerEvent) {
    startX.current = undefined;
    if (!offset) return;
    setOffset(0);
    if (type === "pointerup" && Math.abs(offset) >= SWIPE_DISTANCE)
      (offset > 0 ? onSwipeRight : onSwipeLeft)();
  }

  return (
    <div className="relative">
      {offset !== undefined && <SwipeHints />}
      <div
        className="relative touch-pan-y touch-pinch-zoom"
        style={
          offset === undefined
            ? undefined
            : { translate: offset, transition: offset ? undefined : "translate 200ms" }
        }
        onPointerDown={({ clientX }) => (startX.current = clientX)}
        onPointerMove={follow}
        onPointerUp={release}
        onPointerCancel={release}
        onTransitionEnd={({ propertyName }) => propertyName === "translate" && setOffset(undefined)}
      >
        {children}
      </div>
    </div>
  );
}
