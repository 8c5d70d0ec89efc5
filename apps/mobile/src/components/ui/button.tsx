import type { Icon as Glyph } from "@tabler/icons-react-native";
import { clsx } from "clsx";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { useJustChanged } from "@/hooks/use-just-changed";
import { colors, type Tone } from "@/theme/colors";

import { Icon } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  solid: { box: "bg-accent", tone: "on-accent" },
  tinted: { box: "border", tone: "accent" },
  plain: { box: "border border-edge bg-raised", tone: "ink" },
  ghost: { box: "", tone: "accent" },
  danger: { box: "border", tone: "danger" },
} as const;

interface Props extends Omit<PressableProps, "children" | "style"> {
  label: string;
  icon?: Glyph;
  variant?: keyof typeof VARIANTS;
  /** The colour of a tinted button. */
  tone?: Tone;
  small?: boolean;
  /** Less padding, for buttons that stretch to share a row. */
  snug?: boolean;
  busy?: boolean;
  /** For a button that turns into another, such as its opposite: which one it is now. */
  meaning?: unknown;
}

export function Button({
  label,
  icon,
  variant = "solid",
  small,
  snug,
  busy,
  meaning,
  ...props
}: Props) {
  const hasJustTurned = useJustChanged(meaning);
  const { box, tone: usualTone } = VARIANTS[variant];
  const tone = props.tone ?? usualTone;
  const tint = { borderColor: `${colors[tone]}40`, backgroundColor: `${colors[tone]}1a` };
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      pointerEvents={hasJustTurned ? "none" : undefined}
      {...props}
      disabled={props.disabled || busy}
      style={(variant === "tinted" || variant === "danger") && tint}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70",
        small ? "min-h-11 px-3" : ["min-h-12", snug ? "px-2.5" : "px-5"],
        props.disabled && "opacity-40",
        box,
        props.className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[tone]} />}
      {!busy && icon && <Icon icon={icon} size={small ? 16 : 18} tone={tone} />}
      <Text variant={small ? "label" : "row"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
