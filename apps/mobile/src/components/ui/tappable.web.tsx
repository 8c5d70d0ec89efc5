import { clsx } from "clsx";
import type { MouseEvent } from "react";
import { Pressable } from "react-native";

import type { TappableProps } from "./tappable";

export function Tappable({ label, onLongPress, className, ...props }: TappableProps) {
  // A right-click and the keyboard's menu key count as a long-press.
  const contextMenu = onLongPress && {
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      const isTouch = (event.nativeEvent as PointerEvent).pointerType === "touch";
      if (!isTouch) onLongPress();
    },
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onLongPress={onLongPress}
      className={clsx(
        "select-none active:opacity-80 motion-safe:transition-transform motion-safe:active:scale-[0.97]",
        className,
      )}
      {...contextMenu}
      {...props}
    />
  );
}
