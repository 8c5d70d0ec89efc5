import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  SWIPE_DISTANCE,
  SWIPE_SLOP,
  SwipeHints,
  swipeOffset,
  type SwipeRowProps,
} from "./swipe-hints";

/** A row that acts when swiped far enough to either side, and slides back. */
export function SwipeRow({ onSwipeRight, onSwipeLeft, children }: SwipeRowProps) {
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(swipeOffset(translationX)))
    .onEnd(({ translationX }, released) => {
      if (released && Math.abs(translationX) >= SWIPE_DISTANCE)
        scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
      offset.set(
        withTiming(0, { duration: 200 }, (home) => home && scheduleOnRN(setSwiping, false)),
      );
    });
  return (
    <View>
      {swiping && <SwipeHints />}
      <GestureDetector gesture={pan}>
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
