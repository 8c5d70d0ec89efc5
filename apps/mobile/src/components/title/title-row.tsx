import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { showTitleMenu } from "@/state/library/title-menu";
import type { MenuItem } from "@/state/menu";
import { openTitle } from "@/state/open-title";
import type { TitleSummary } from "@tracker/contract/titles";

import { StatusDisc } from "./status-disc";
import { spokenTitle, typeAndYear } from "./wording";

interface Props {
  title: TitleSummary;
  /** A third line. */
  caption?: string;
  /** In place of the add or status button. */
  end?: ReactNode;
  /** In place of opening the title. */
  onPress?: () => void;
  /** In place of the title's menu. */
  onLongPress?: () => void;
  menuExtras?: MenuItem[];
}

/** Brings its own gutters. */
export function TitleRow({ title, caption, end, onPress, onLongPress, menuExtras }: Props) {
  const tracked = useTrackedTitle(title.id);
  const openMenu = () => showTitleMenu(title, menuExtras);
  return (
    <View className="flex-row items-center pr-3">
      <Tappable
        label={spokenTitle(title, tracked, caption)}
        onPress={onPress ?? (() => openTitle(title))}
        onLongPress={onLongPress ?? openMenu}
        className="flex-1 flex-row items-center gap-3 py-2 pr-2 pl-4"
      >
        <Cover title={title} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2}>
            {title.name}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {[typeAndYear(title), title.genres.slice(0, 2).join(", ")].filter(Boolean).join(" · ")}
          </Text>
          {caption && (
            <Text variant="meta" tone="accent" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </View>
      </Tappable>
      {end === undefined ? (
        <StatusDisc title={title} tracked={tracked} variant="plain" onOpenMenu={openMenu} />
      ) : (
        end
      )}
    </View>
  );
}
