import type { Icon as Glyph } from "@tabler/icons-react-native";
import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, View, type PressableProps } from "react-native";

import { haptics } from "@/platform/haptics";

import { Icon } from "./icon";
import { Text } from "./text";

interface Props extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  count?: number;
  selected?: boolean;
  icon?: Glyph;
  /** After the label: a chevron for a dropdown, a cross for a removable chip. */
  endIcon?: Glyph;
  onPress: () => void;
}

/** A pill in a 44-point target. Give it `role="tab"` or `"radio"` when it is one of a set. */
export function Chip({ label, count, selected, icon, endIcon, onPress, ...props }: Props) {
  const tone = selected ? "on-accent" : "ink";
  const role = props.role ?? (selected === undefined ? "button" : "checkbox");
  return (
    <Pressable
      {...props}
      role={role}
      aria-selected={role === "tab" ? selected : undefined}
      aria-checked={role === "checkbox" || role === "radio" ? selected : undefined}
      onPress={() => {
        haptics.light();
        onPress();
      }}
      className={clsx(
        "min-h-11 min-w-11 justify-center rounded-full py-1 active:opacity-70",
        props.disabled && "opacity-40",
        props.className,
      )}
    >
      <View
        className={clsx(
          "flex-row items-center justify-center gap-1.5 rounded-full border border-edge px-3.5 py-1.5",
          selected ? "bg-accent" : "bg-chip",
        )}
      >
        {icon && <Icon icon={icon} size={15} tone={selected ? tone : "accent"} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="badge" tone={selected ? tone : "quiet"}>
            {count}
          </Text>
        )}
        {endIcon && <Icon icon={endIcon} size={14} tone={selected ? tone : "quiet"} />}
      </View>
    </Pressable>
  );
}

/** A row of chips that scrolls sideways, from gutter to gutter. */
export function ChipStrip(props: PropsWithChildren<{ role?: "tablist" | "radiogroup" }>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <View role={props.role} className="flex-row items-center gap-2 px-4">
        {props.children}
      </View>
    </ScrollView>
  );
}
