import type { Icon as Glyph } from "@tabler/icons-react-native";
import { useWindowDimensions, View } from "react-native";

import { colors, type Tone } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/layout";

interface Props {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  /** For a colour outside the theme, such as a title's own accent. */
  color?: string;
}

/** A decorative icon that grows with the text beside it. */
export function Icon({ icon: Drawing, size = 20, tone = "ink", color = colors[tone] }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <Drawing size={size * Math.min(fontScale, MAX_TEXT_SCALE)} color={color} />
    </View>
  );
}
