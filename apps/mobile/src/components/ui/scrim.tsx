import { Pressable } from "react-native";

/** What lies behind a sheet, and closes it when tapped. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden className="absolute inset-0" onPress={onPress} />;
}
