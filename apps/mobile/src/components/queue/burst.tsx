import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";

import { colors } from "@/theme/colors";

const TINTS = [colors.accent, colors.completed, colors.ink, colors.planned];
const SPARKS = Array.from({ length: 16 }, (_, index) => ({
  angle: `${index * 22.5}deg`,
  reach: index % 2 ? 38 : 52,
  color: TINTS[index % TINTS.length],
}));

/** Sparks that fly out once from the middle of the parent, unless motion is reduced. */
export function Burst() {
  const [flight] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fly = Animated.timing(flight, {
      toValue: 1,
      duration: 900,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || fly.start());
    return fly.stop;
  }, [flight]);
  const opacity = flight.interpolate({ inputRange: [0, 0.1, 0.8, 1], outputRange: [0, 1, 1, 0] });
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {SPARKS.map(({ angle, reach, color }) => (
        <Animated.View
          key={angle}
          style={{
            position: "absolute",
            width: 4,
            height: 8,
            borderRadius: 2,
            backgroundColor: color,
            opacity,
            transform: [{ rotate: angle }, { translateY: Animated.multiply(flight, -reach) }],
          }}
        />
      ))}
    </View>
  );
}
