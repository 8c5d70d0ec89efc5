import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Browsers need neither a gesture root nor a keyboard provider, so the launch skips both libraries. */
export function AppRoot({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}
