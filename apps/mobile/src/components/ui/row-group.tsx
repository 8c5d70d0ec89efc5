import type { Icon as Glyph } from "@tabler/icons-react-native";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { haptics } from "@/platform/haptics";

import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

/** A titled card of `Row`s with hairlines between them. Brings its own gutters. */
export function RowGroup(props: PropsWithChildren<{ title?: string; footer?: string }>) {
  return (
    <View className="gap-2 px-4">
      {props.title && (
        <Text role="heading" aria-level={2} variant="caps" tone="quiet" className="px-1">
          {props.title}
        </Text>
      )}
      <Card>
        {/* Hides the first row's hairline. */}
        <View className="-mt-px">{props.children}</View>
      </Card>
      {props.footer && (
        <Text variant="meta" tone="quiet" className="px-1">
          {props.footer}
        </Text>
      )}
    </View>
  );
}

interface RowProps extends Omit<PressableProps, "children"> {
  label: string;
  hint?: string;
  value?: string;
  icon?: Glyph;
  destructive?: boolean;
  /** Replaces the chevron. */
  end?: ReactNode;
}

export function Row({ label, hint, value, icon, destructive, end, ...props }: RowProps) {
  const Box = props.onPress ? Pressable : View;
  return (
    <Box
      {...(props.onPress && { role: "button", ...(props as object) })}
      className={clsx(
        "min-h-13 flex-row items-center gap-3 border-t border-edge px-4 py-3",
        props.onPress && "active:bg-raised",
      )}
    >
      {icon && <Icon icon={icon} size={18} tone={destructive ? "danger" : "quiet"} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant="row"
            tone={props.disabled ? "quiet" : destructive ? "danger" : "ink"}
            className="max-w-full"
          >
            {label}
          </Text>
          {value && (
            <Text tone="quiet" numberOfLines={1} className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {hint && (
          <Text variant="meta" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      {end === undefined && props.onPress && !destructive ? (
        <Icon icon={IconChevronRight} size={16} tone="quiet" />
      ) : (
        end
      )}
    </Box>
  );
}

interface SwitchRowProps extends Pick<RowProps, "label" | "hint" | "icon" | "disabled"> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so that its target is large and it is one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => {
        haptics.light();
        onChange(!on);
      }}
      end={
        <View
          className={clsx(
            "h-7 w-12 rounded-full p-0.5",
            on ? "items-end bg-accent" : "bg-white/25",
          )}
        >
          <View className={clsx("size-6 rounded-full", on ? "bg-on-accent" : "bg-ink")} />
        </View>
      }
    />
  );
}
