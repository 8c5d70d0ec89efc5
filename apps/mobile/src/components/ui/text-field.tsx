import type { Icon as Glyph } from "@tabler/icons-react-native";
import { clsx } from "clsx";
import type { PropsWithChildren, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { colors } from "@/theme/colors";
import { MAX_TEXT_SCALE } from "@/theme/layout";

import { Icon } from "./icon";
import { Text } from "./text";

interface Props extends PropsWithChildren<TextInputProps> {
  label: string;
  /** For a field whose purpose is plain, such as a search box; screen readers still get the label. */
  hideLabel?: boolean;
  icon?: Glyph;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Children sit inside the field at its end, for a clear or send button. */
export function TextField(props: Props) {
  const { label, hideLabel, icon, hint, error, className, children, ...input } = props;
  return (
    <View className={clsx("gap-1.5", className)}>
      {!hideLabel && (
        <Text variant="label" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          "flex-row items-center rounded-xl border bg-field",
          icon && "pl-3",
          error ? "border-danger" : "border-edge focus-within:border-accent",
        )}
      >
        {icon && <Icon icon={icon} size={18} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          textAlignVertical={input.multiline ? "top" : "center"}
          style={{ outlineWidth: 0 }}
          className={clsx(
            "min-w-0 flex-1 px-3 py-3 font-regular text-[1rem] text-ink",
            input.multiline ? "min-h-24" : "min-h-12",
          )}
          {...input}
        />
        {children}
      </View>
      {(error || hint) && (
        <Text variant="meta" tone={error ? "danger" : "quiet"} role={error ? "alert" : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}
