import { clsx } from "clsx";
import { Text as NativeText, type TextProps } from "react-native";

import type { Tone } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/layout";

const VARIANTS = {
  display: "font-display text-3xl",
  hero: "font-display text-2xl",
  heading: "font-display text-xl",
  row: "font-medium text-base",
  label: "font-medium text-sm",
  body: "font-regular text-sm",
  meta: "font-regular text-xs",
  badge: "font-medium text-xs",
  caps: "font-strong text-[0.6875rem] uppercase tracking-wider",
};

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
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={clsx(VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}
