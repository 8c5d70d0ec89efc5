import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { RevealProps } from "./motion";

// CSS runs these off the main thread, and keeps Reanimated out of the launch.
const DELAYS = ["", "delay-100", "delay-200", "delay-300"];

export function Reveal({ order = 0, className, children }: RevealProps) {
  return (
    <View
      className={clsx(
        "motion-safe:transition motion-safe:duration-300 motion-safe:starting:translate-y-4 motion-safe:starting:opacity-0",
        DELAYS[order] ?? "delay-300",
        className,
      )}
    >
      {children}
    </View>
  );
}

export function Pulse({ children }: PropsWithChildren) {
  return <View className="motion-safe:animate-pulse">{children}</View>;
}
