import { clsx } from "clsx";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Shelf } from "@/components/ui/shelf";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { showTitleMenu } from "@/state/library/title-menu";
import type { MenuItem } from "@/state/menu";
import { openTitle } from "@/state/open-title";
import type { TitleSummary } from "@tracker/contract/titles";

import { StatusDisc } from "./status-disc";
import { spokenTitle, typeAndYear } from "./wording";

const SHELF_CARD_WIDTH = 140;

/** About how high a row of cards is, with their words and the gap below. */
export const titleCardHeight = (width: number) => width * 1.5 + 60;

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
  const openMenu = () => showTitleMenu(title, menuExtras);
  const score = title.score ? ` · ★ ${title.score.toFixed(1)}` : "";
  return (
    <View style={{ width }}>
      <Tappable
        label={spokenTitle(title, tracked, caption)}
        onPress={() => openTitle(title)}
        onLongPress={openMenu}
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
