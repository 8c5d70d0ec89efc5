// Voltra calls components outside React, where the compiler's hooks would throw.
"use no memo";

import { Voltra } from "@use-voltra/ios-client";

import { colors, type Tone } from "@/theme/colors";

interface Props {
  text: string;
  size: number;
  tone: Tone;
  lines?: number;
  serif?: boolean;
  tracking?: number;
}

/** SwiftUI reads Voltra's text as Markdown, which would set M*A*S*H in italics and make links of names. */
const literal = (text: string) => text.replace(/[\\`*_~[\]<>&]/g, "\\$&");

/** iOS knows a font by its PostScript name. */
export const iosTextStyle = ({ size, tone, serif, tracking = 0 }: Omit<Props, "text">) => ({
  fontFamily: serif ? "DMSerifDisplay-Regular" : "DMSans-Medium",
  fontSize: size,
  color: colors[tone],
  letterSpacing: tracking,
});

export function IosText({ text, lines = 1, ...look }: Props) {
  return (
    <Voltra.Text numberOfLines={lines} style={iosTextStyle(look)}>
      {literal(text)}
    </Voltra.Text>
  );
}
