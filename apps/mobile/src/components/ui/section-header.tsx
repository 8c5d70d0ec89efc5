import { useLingui } from "@lingui/react/macro";
import type { Icon as Glyph } from "@tabler/icons-react-native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

type Props = PropsWithChildren<{ title: string; icon?: Glyph; onSeeAll?: () => void }>;

/** Brings its own gutters. Children sit at its end. */
export function SectionHeader({ title, icon, onSeeAll, children }: Props) {
  const { t } = useLingui();
  return (
    <View className="mb-1 min-h-11 flex-row items-center gap-2 px-4">
      {icon && <Icon icon={icon} tone="accent" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          className="max-w-full"
        >
          {title}
        </Text>
        {children}
      </View>
      {onSeeAll && (
        <Button
          small
          variant="ghost"
          label={t`See all`}
          aria-label={t`See all: ${title}`}
          onPress={onSeeAll}
          className="-mr-3"
        />
      )}
    </View>
  );
}
