import type { Icon as Glyph } from "@tabler/icons-react-native";
import { View } from "react-native";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

interface Props {
  icon: Glyph;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <View className="items-center gap-2 px-8 py-12">
      <Icon icon={icon} size={48} tone="quiet" />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {hint && (
        <Text tone="quiet" className="max-w-80 text-center">
          {hint}
        </Text>
      )}
      {action && <Button variant="tinted" className="mt-3" {...action} />}
    </View>
  );
}
