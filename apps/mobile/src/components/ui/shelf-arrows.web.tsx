import { useLingui } from "@lingui/react/macro";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type PointerEvent, type PropsWithChildren, useRef, useState } from "react";

import { IconButton } from "./icon-button";

/** In a narrower window they would cover too much of the cards. */
const NARROWEST_SHELF = 560;
const SHARE_PER_PRESS = 0.8;

/** Arrows over a sideways scroller while a mouse, whose wheel cannot move it, is there. */
export function ShelfArrows({ children }: PropsWithChildren) {
  const { t } = useLingui();
  const frame = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState<{ before: boolean; after: boolean }>();
  const scroller = () => frame.current!.firstElementChild!;

  function measure() {
    const { scrollLeft, scrollWidth, clientWidth } = scroller();
    setRoom({ before: scrollLeft > 0, after: scrollLeft + clientWidth < scrollWidth - 1 });
  }
  function enter({ pointerType }: PointerEvent) {
    if (pointerType === "mouse" && scroller().clientWidth >= NARROWEST_SHELF) measure();
  }
  const move = (direction: number) =>
    scroller().scrollBy({
      left: direction * SHARE_PER_PRESS * scroller().clientWidth,
      behavior: matchMedia("(prefers-reduced-motion)").matches ? "instant" : "smooth",
    });

  // The Tab key goes through the cards themselves.
  const look = { variant: "solid", tabIndex: -1 } as const;
  return (
    <div
      ref={frame}
      className="relative flex flex-col"
      onPointerEnter={enter}
      onPointerLeave={() => setRoom(undefined)}
      onScrollCapture={room && measure}
    >
      {children}
      {room?.before && (
        <IconButton
          {...look}
          label={t`Scroll back`}
          icon={IconChevronLeft}
          onPress={() => move(-1)}
          className="absolute top-1/5 left-1"
        />
      )}
      {room?.after && (
        <IconButton
          {...look}
          label={t`Scroll on`}
          icon={IconChevronRight}
          onPress={() => move(1)}
          className="absolute top-1/5 right-1"
        />
      )}
    </div>
  );
}
