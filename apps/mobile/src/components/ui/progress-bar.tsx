import { clsx } from "clsx";
import { View } from "react-native";

import { colors, type Tone } from "@/theme/colors";

interface Props {
  /** 0 to 1. */
  value: number;
  /** Leave out where text beside the bar already says it. */
  label?: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ value, label, tone = "accent", className }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      {...(label
        ? { role: "progressbar", "aria-label": label, "aria-valuenow": percent }
        : { "aria-hidden": true })}
      className={clsx("h-1 overflow-hidden rounded-full bg-field", className)}
    >
      <View className="h-full" style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}
