import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { openTitle } from "@/state/open-title";
import type { TitleSummary } from "@tracker/contract/titles";

type Presses = Pick<ComponentProps<typeof Tappable>, "label" | "onPress" | "onLongPress">;

interface Props extends PropsWithChildren<Presses> {
  title: TitleSummary;
  /** Beside what is tapped. */
  end?: ReactNode;
}

/** A title's cover and name, with its children as further lines. It opens the title, and brings its own gutters. */
export function CoverRow({ title, end, children, onPress, ...presses }: Props) {
  return (
    <View className="flex-row items-center pr-3">
      <Tappable
        {...presses}
        onPress={onPress ?? (() => openTitle(title))}
        className="flex-1 flex-row items-center gap-3 py-2 pr-2 pl-4"
      >
        <Cover title={title} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2}>
            {title.name}
          </Text>
          {children}
        </View>
      </Tappable>
      {end}
    </View>
  );
}
