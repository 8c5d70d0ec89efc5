import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

// The page's viewport setting makes the browser resize the app around its keyboard.
export function AboveKeyboard({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}

export const FormScrollView = ScrollView;
