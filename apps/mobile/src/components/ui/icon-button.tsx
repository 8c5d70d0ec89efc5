import type { Icon as Glyph } from "@tabler/icons-react-native";
import { clsx } from "clsx";
import { Pressable, View, type PressableProps } from "react-native";

import type { Tone } from "@/theme/colors";

import { Icon } from "./icon";

const DISCS = {
  bare: "",
  plain: "size-9 bg-raised",
  solid: "size-10 bg-accent",
  /** Over artwork. */
  glass: "size-8 border border-white/15 bg-black/60",
};

interface Props extends Omit<PressableProps, "children"> {
  label: string;
  icon: Glyph;
  variant?: keyof typeof DISCS;
  tone?: Tone;
}

/** An icon in a 44-point target. */
export function IconButton({ label, icon, variant = "bare", tone, className, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={clsx(
        "size-11 items-center justify-center rounded-full active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
    >
      <View className={clsx("items-center justify-center rounded-full", DISCS[variant])}>
        <Icon
          icon={icon}
          size={variant === "bare" ? 22 : 18}
          tone={tone ?? (variant === "solid" ? "on-accent" : "ink")}
        />
      </View>
    </Pressable>
  );
}
