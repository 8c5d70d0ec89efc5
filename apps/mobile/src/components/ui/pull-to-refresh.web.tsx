import { useLingui } from "@lingui/react/macro";
import { type TouchEvent, useRef, useState } from "react";
import { ActivityIndicator, type RefreshControlProps, View } from "react-native";

import { colors } from "@/theme/colors";

/** How far the spinner has come down when letting go refreshes. It moves half as far as the finger. */
const READY_AT = 56;
const SPINNER_SIZE = 40;

/** React Native for Web draws nothing for a refresh control, but does wrap the scroll view in it. */
export function PullToRefresh({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const { t } = useLingui();
  const start = useRef<{ x: number; y: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin({ touches, currentTarget }: TouchEvent) {
    const finger = touches.length === 1 ? touches[0] : undefined;
    const atTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    start.current = finger && atTop ? { x: finger.clientX, y: finger.clientY } : undefined;
  }
  function move({ touches }: TouchEvent) {
    if (!start.current || !touches[0]) return;
    const down = touches[0].clientY - start.current.y;
    const sideways = Math.abs(touches[0].clientX - start.current.x);
    // A swipe along a shelf, or up the page, is not a pull however it ends.
    if (pulled === 0 && down < sideways) start.current = undefined;
    else setPulled(Math.max(0, Math.min(down / 2, READY_AT)));
  }
  function end() {
    if (pulled === READY_AT) onRefresh?.();
    setPulled(0);
  }
  const touch: object = {
    onTouchStart: begin,
    onTouchMove: move,
    onTouchEnd: end,
    onTouchCancel: () => setPulled(0),
  };

  const offset = refreshing ? READY_AT : pulled;
  return (
    <View style={style} className="overflow-hidden" {...touch}>
      {children}
      {offset > 0 && (
        <View
          className="pointer-events-none absolute size-10 items-center justify-center self-center rounded-full border border-divider bg-raised"
          style={{ top: offset - SPINNER_SIZE, opacity: offset / READY_AT }}
        >
          <ActivityIndicator
            aria-label={t`Refreshing`}
            animating={offset === READY_AT}
            hidesWhenStopped={false}
            color={colors.accent}
          />
        </View>
      )}
    </View>
  );
}
