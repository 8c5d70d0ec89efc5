import { clsx } from "clsx";
import { View } from "react-native";

import { colors, type Tone } from "@/theme/colors";

import { Text } from "./text";

/** A small tinted label, such as "New" or "Finale". */
export function Badge(props: { label: string; tone?: Tone; className?: string }) {
  const { label, tone = "accent", className } = props;
  return (
    <View
      className={clsx("rounded-full px-2 py-0.5", className)}
      style={{ backgroundColor: `${colors[tone]}1f` }}
    >
      <Text variant="caps" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
