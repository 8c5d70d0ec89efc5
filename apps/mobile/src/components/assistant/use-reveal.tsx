import { type Ref, useImperativeHandle, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps } from "react-native";

interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onReady: (view: ScrollView | null) => void;
}

/** The chat keeps its list's ref to itself, so this shares the scroll view's. */
export function Scroller({ ref, onReady, ...props }: ScrollerProps) {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => view.current!);
  useImperativeHandle(onReady, () => view.current!);
  return <ScrollView {...props} ref={view} />;
}

/** Scrolls the inverted thread so that its newest reply is read from the first line. */
export function useReveal() {
  const state = useRef({ view: null as ScrollView | null, room: 0, reply: 0, revealed: "" });

  function scroll() {
    const { view, room, reply } = state.current;
    if (room > 0) view?.scrollTo({ y: Math.max(0, reply - room), animated: false });
  }

  // A screen behind another measures zero, and must come back as it was left.
  return {
    onReady(view: ScrollView | null) {
      state.current.view = view;
    },
    onRoomLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.height === 0 || layout.height === state.current.room) return;
      state.current.room = layout.height;
      scroll();
    },
    onReplyLayout(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.height === 0 || key === state.current.revealed) return;
      Object.assign(state.current, { reply: layout.height, revealed: key });
      scroll();
    },
  };
}
