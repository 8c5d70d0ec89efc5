import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { momentAtom } from "@/state/clock";
import type { Post } from "@tracker/contract/community/common";
import { formatAge } from "@tracker/i18n/format";

/** Who posted something, and when. Children sit at its end. */
export function Byline({ post, children }: PropsWithChildren<{ post: Post }>) {
  const { now } = useAtomValue(momentAtom);
  const { displayName } = post.author;
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar name={displayName} size={32} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="meta" tone="quiet">
          {formatAge(Date.parse(post.createdAt), now)}
        </Text>
      </View>
      {children}
    </View>
  );
}
