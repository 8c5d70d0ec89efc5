import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Post } from "@tracker/contract/community/common";

import { hiddenLabel } from "./wording";

/** Tells an author or a moderator that others cannot see a post. */
export function HiddenNotice({ visibility }: Pick<Post, "visibility">) {
  if (visibility === "shown") return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={IconEyeOff} size={14} tone="danger" />
      <Text variant="badge" tone="danger" className="shrink">
        {hiddenLabel(visibility)}
      </Text>
    </View>
  );
}
