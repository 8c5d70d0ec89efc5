import { clsx } from "clsx";
import { Text as NativeText, type TextProps } from "react-native";

import type { Tone } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/layout";

const VARIANTS = {
  display: "font-display text-[30px] leading-[36px]",
  hero: "font-display text-2xl web:text-[length:min(1.5rem,30px)]",
  heading: "font-display text-xl",
  row: "font-medium text-base",
  label: "font-medium text-sm",
  body: "font-regular text-sm",
  meta: "font-regular text-xs",
  badge: "font-medium text-xs",
  caps: "font-strong text-[0.6875rem] uppercase tracking-wider",
};

/** Text that is large already stops at 30 points, where it still fits a narrow phone. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = { display: 1, hero: 1.25 };

const TONES: Record<Tone, string> = {
  ink: "text-ink",
  quiet: "text-quiet",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  planned: "text-planned",
  watching: "text-watching",
  completed: "text-completed",
  danger: "text-danger",
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = "body", tone = "ink", className, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? MAX_TEXT_SCALE}
      // Without `min-w-0`, a long word pushes its neighbours out of a row in a browser.
      className={clsx("min-w-0", VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}
