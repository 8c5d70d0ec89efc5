import { clsx } from "clsx";
import { View, type ViewProps } from "react-native";

export function Card({ className, style, ...props }: ViewProps) {
  return (
    <View
      className={clsx("overflow-hidden rounded-xl border border-edge bg-card", className)}
      style={[{ borderCurve: "continuous" }, style]}
      {...props}
    />
  );
}
