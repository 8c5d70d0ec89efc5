import { useLingui } from "@lingui/react/macro";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { atom, useAtom } from "jotai";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** Outside the rows, which a list recycles. It lasts until the app is closed. */
const openedAtom = atom<readonly string[]>([]);

interface Props extends PropsWithChildren {
  postId: string;
  /** Why the content is covered. Without a warning it is not. */
  warning: string | undefined;
}

/** Until it is tapped its children are not drawn at all, so screen readers do not find them either. */
export function SpoilerCover({ postId, warning, children }: Props) {
  const { t } = useLingui();
  const [opened, setOpened] = useAtom(openedAtom);
  if (!warning || opened.includes(postId)) return children;
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      onPress={() => setOpened([...opened, postId])}
      className="min-h-11 flex-row items-center gap-3 rounded-xl border border-edge bg-chip px-3 py-2 active:opacity-70"
    >
      <Icon icon={IconEyeOff} size={18} tone="accent" />
      <View className="flex-1">
        <Text variant="label">{warning}</Text>
        <Text variant="meta" tone="quiet">{t`Tap to show`}</Text>
      </View>
    </Pressable>
  );
}
