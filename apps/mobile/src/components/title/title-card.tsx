import { clsx } from "clsx";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Shelf } from "@/components/ui/shelf";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import type { MenuItem } from "@/state/menu";
import type { TitleSummary } from "@tracker/contract/titles";

import { TitleTile } from "./title-tile";
import { typeAndYear } from "./wording";

const SHELF_CARD_WIDTH = 140;

interface Props {
  title: TitleSummary;
  width?: number;
  /** In place of the type and year. */
  caption?: string;
  /** More items for the long-press menu. */
  menuExtras?: MenuItem[];
}

export function TitleCard({ title, width = SHELF_CARD_WIDTH, caption, menuExtras }: Props) {
  const tracked = useTrackedTitle(title.id);
  const score = title.score ? ` · ★ ${title.score.toFixed(1)}` : "";
  return (
    <TitleTile
      title={title}
      tracked={tracked}
      caption={caption}
      menuExtras={menuExtras}
      style={{ width }}
    >
      <View className="overflow-hidden rounded-xl">
        <Cover title={title} width={width} />
        <View
          className={clsx(
            "absolute inset-0 rounded-xl border",
            tracked ? "border-accent/25" : "border-edge",
          )}
        />
        {tracked?.status === "watching" && (
          <ProgressBar
            value={tracked.progress.watched / tracked.progress.total}
            className="absolute inset-x-0 bottom-0"
          />
        )}
      </View>
      <Text variant="label" numberOfLines={1} className="mt-2">
        {title.name}
      </Text>
      <Text variant="meta" tone="quiet" numberOfLines={1}>
        {caption ?? typeAndYear(title) + score}
      </Text>
    </TitleTile>
  );
}

export function TitleShelf<Title extends TitleSummary>(props: {
  titles: readonly Title[];
  captionOf?: (title: Title) => string | undefined;
}) {
  return (
    <Shelf
      items={props.titles}
      itemWidth={SHELF_CARD_WIDTH}
      keyOf={(title) => title.id}
      renderItem={(title) => <TitleCard title={title} caption={props.captionOf?.(title)} />}
    />
  );
}

/** As tall as a `TitleShelf` at any text size. */
export function TitleShelfSkeleton() {
  return (
    <Skeleton className="flex-row gap-3 overflow-hidden px-4">
      {[0, 1, 2, 3, 4].map((card) => (
        <View key={card} style={{ width: SHELF_CARD_WIDTH }}>
          <Bone style={{ height: SHELF_CARD_WIDTH * 1.5 }} />
          <Text variant="label" className="mt-2">
            {"\u00a0"}
          </Text>
          <Text variant="meta">{"\u00a0"}</Text>
        </View>
      ))}
    </Skeleton>
  );
}
