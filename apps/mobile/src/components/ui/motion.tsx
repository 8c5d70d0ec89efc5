import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, { FadeInDown, useReducedMotion } from "react-native-reanimated";

export type RevealProps = PropsWithChildren<{ order?: number; className?: string }>;

/** Fades and slides its content in; `order` staggers neighbours. */
export function Reveal({ order = 0, className, children }: RevealProps) {
  return (
    <Animated.View className={className} entering={FadeInDown.duration(300).delay(order * 100)}>
      {children}
    </Animated.View>
  );
}

export function Pulse({ children }: PropsWithChildren) {
  if (useReducedMotion()) return <View>{children}</View>;
  return (
    <Animated.View
      style={{
        animationName: { from: { opacity: 0.4 }, to: { opacity: 1 } },
        animationDuration: 800,
        animationDirection: "alternate",
        animationIterationCount: "infinite",
      }}
    >
      {children}
    </Animated.View>
  );
}
