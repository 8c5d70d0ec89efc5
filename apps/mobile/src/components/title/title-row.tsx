import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { showTitleMenu } from "@/state/library/title-menu";
import type { MenuItem } from "@/state/menu";
import type { TitleSummary } from "@tracker/contract/titles";

import { CoverRow } from "./cover-row";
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
    <CoverRow
      title={title}
      label={spokenTitle(title, tracked, caption)}
      onPress={onPress}
      onLongPress={onLongPress ?? openMenu}
      end={
        end === undefined ? (
          <StatusDisc title={title} tracked={tracked} variant="plain" onOpenMenu={openMenu} />
        ) : (
          end
        )
      }
    >
      <Text variant="meta" tone="quiet" numberOfLines={1}>
        {[typeAndYear(title), title.genres.slice(0, 2).join(", ")].filter(Boolean).join(" · ")}
      </Text>
      {caption && (
        <Text variant="meta" tone="accent" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </CoverRow>
  );
}
