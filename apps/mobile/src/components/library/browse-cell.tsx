import { View } from "react-native";

import { GridPlace, useCardGrid } from "@/components/title/card-grid";
import { TitleCard } from "@/components/title/title-card";
import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import { useTextWidth } from "@/hooks/use-text-width";
import type { Command } from "@/state/library/command";
import type { BrowseItem } from "@tracker/library/browse";

/** With less room than this, a row's button goes below it. */
const NARROWEST_ROW = 208;

/** What a collection adds to one of its titles. */
export interface ItemDetails {
  /** Short phrases. A grid has room for the first. */
  standing?: string[];
  /** Shown as a button beside the title. */
  action?: Command;
  menuExtras?: Command[];
}

interface Props {
  item: BrowseItem;
  details: ItemDetails;
}

function ActionButton(props: { action: Command; name: string; className: string }) {
  const { label, onPress } = props.action;
  return (
    <Button
      small
      variant="tinted"
      label={label}
      aria-label={`${label}: ${props.name}`}
      onPress={onPress}
      className={props.className}
    />
  );
}

export function RowCell({ item: { title, rating }, details }: Props) {
  const { standing = [], action, menuExtras } = details;
  const minWidth = useTextWidth(NARROWEST_ROW);
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="flex-1" style={{ minWidth: action && minWidth }}>
        <TitleRow
          title={title}
          caption={[rating && `★ ${rating}`, ...standing].filter(Boolean).join(" · ")}
          menuExtras={menuExtras}
          end={action && null}
        />
      </View>
      {action && <ActionButton action={action} name={title.name} className="mr-4" />}
    </View>
  );
}

export function GridCell({ item: { title }, details, index }: Props & { index: number }) {
  const { standing, action, menuExtras } = details;
  const { cardWidth } = useCardGrid();
  return (
    <GridPlace index={index}>
      <TitleCard title={title} width={cardWidth} caption={standing?.[0]} menuExtras={menuExtras} />
      {action && <ActionButton action={action} name={title.name} className="mt-2" />}
    </GridPlace>
  );
}
