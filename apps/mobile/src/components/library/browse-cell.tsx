import { View } from "react-native";

import { TitleCard } from "@/components/title/title-card";
import { TitleRow } from "@/components/title/title-row";
import { Button } from "@/components/ui/button";
import type { Command } from "@/state/library/command";
import { GUTTER, useContentWidth } from "@/theme/layout";
import type { BrowseItem } from "@tracker/library/browse";

const GAP = 8;
const NARROWEST_CARD = 130;

/** What a collection adds to one of its titles. */
export interface ItemDetails {
  caption?: string;
  /** Shown as a button beside the title. */
  action?: Command;
  menuExtras?: Command[];
}

interface Props {
  item: BrowseItem;
  details: ItemDetails;
}

/** Three columns on a phone, and more where there is room. */
export function useGrid() {
  const width = useContentWidth();
  const columns = Math.max(3, Math.floor((width - 2 * GUTTER) / NARROWEST_CARD));
  const cardWidth = (width - 2 * GUTTER - GAP * (columns - 1)) / columns;
  return { columns, cardWidth, cellWidth: width / columns };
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
  const { caption, action, menuExtras } = details;
  return (
    <TitleRow
      title={title}
      caption={[rating && `★ ${rating}`, caption].filter(Boolean).join(" · ")}
      menuExtras={menuExtras}
      end={
        action && (
          <ActionButton action={action} name={title.name} className="mr-1 max-w-[5.75rem]" />
        )
      }
    />
  );
}

export function GridCell({ item: { title }, details, column }: Props & { column: number }) {
  const { caption, action, menuExtras } = details;
  const { cardWidth, cellWidth } = useGrid();
  // The list cuts its whole width into equal cells, so each card moves to where gutters and gaps put it.
  const marginStart = GUTTER + column * (cardWidth + GAP - cellWidth);
  return (
    <View className="py-2" style={{ width: cardWidth, marginStart }}>
      <TitleCard title={title} width={cardWidth} caption={caption} menuExtras={menuExtras} />
      {action && <ActionButton action={action} name={title.name} className="mt-2" />}
    </View>
  );
}
