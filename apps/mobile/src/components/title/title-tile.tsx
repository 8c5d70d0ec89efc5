import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Tappable } from "@/components/ui/tappable";
import { showTitleMenu } from "@/state/library/title-menu";
import type { MenuItem } from "@/state/menu";
import { openTitle } from "@/state/open-title";
import type { TitleSummary } from "@tracker/contract/titles";
import type { TrackedTitle } from "@tracker/library/title-view";

import { StatusDisc } from "./status-disc";
import { spokenTitle } from "./wording";

interface Props extends ViewProps {
  title: TitleSummary;
  tracked: TrackedTitle | undefined;
  /** Spoken after the title. */
  caption?: string;
  menuExtras?: MenuItem[];
  children: ReactNode;
}

/** Art that opens its title, with the title's menu on a long-press and its status in the corner. */
export function TitleTile({ title, tracked, caption, menuExtras, children, ...frame }: Props) {
  const openMenu = () => showTitleMenu(title, menuExtras);
  return (
    <View {...frame}>
      <Tappable
        label={spokenTitle(title, tracked, caption)}
        onPress={() => openTitle(title)}
        onLongPress={openMenu}
      >
        {children}
      </Tappable>
      <StatusDisc
        title={title}
        tracked={tracked}
        variant="glass"
        onOpenMenu={openMenu}
        className="absolute top-0 right-0"
      />
    </View>
  );
}
