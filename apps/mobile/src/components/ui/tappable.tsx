import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { haptics } from "@/platform/haptics";

export interface TappableProps extends Omit<PressableProps, "onLongPress" | "style"> {
  style?: ViewProps["style"];
  label: string;
  onLongPress?: () => void;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 15, stiffness: 300, mass: 1 };

/** A card or row that shrinks under the finger and may have a long-press. Keep buttons beside it, not in it. */
export function Tappable({ label, onLongPress, className, style, ...props }: TappableProps) {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .runOnJS(true)
    .onStart(() => {
      haptics.medium();
      onLongPress?.();
    });
  return (
    <GestureDetector gesture={longPress}>
      <AnimatedPressable
        role="button"
        aria-label={label}
        accessibilityActions={onLongPress && [{ name: "longpress" }]}
        onAccessibilityAction={onLongPress}
        onPressIn={() => scale.set(withSpring(0.97, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        className={className}
        style={[style, shrink]}
        {...props}
      />
    </GestureDetector>
  );
}
