import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { coverPalette } from "@/components/art/cover-design";
import { ShadedArt } from "@/components/art/shaded-art";
import { TitleTile } from "@/components/title/title-tile";
import { typeAndYear } from "@/components/title/wording";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { GUTTER, useContentWidth } from "@/theme/layout";
import type { FeaturedTitle } from "@tracker/contract/shelves";
import { formatDuration } from "@tracker/i18n/format";

const HEIGHT = 380;

export function Featured({ title }: { title: FeaturedTitle }) {
  const { t } = useLingui();
  const width = useContentWidth() - 2 * GUTTER;
  const tracked = useTrackedTitle(title.id);
  const facts = [
    typeAndYear(title),
    title.genres[0],
    title.type === "movie" && title.runtimeMin && formatDuration(title.runtimeMin),
    title.score && `★ ${title.score.toFixed(1)}`,
  ];
  return (
    <TitleTile
      title={title}
      tracked={tracked}
      role="region"
      aria-label={t`Featured today`}
      className="mx-4"
    >
      <View className="overflow-hidden rounded-2xl">
        <ShadedArt
          subject={title}
          imageUrl={title.backdropUrl ?? title.posterUrl}
          width={width}
          height={HEIGHT}
        >
          <View className="items-center gap-1.5 px-2 pb-2">
            <Text variant="caps" style={{ color: coverPalette(title).glow }}>
              {t`Featured today`}
            </Text>
            <Text variant="display" numberOfLines={2} className="text-center">
              {title.name}
            </Text>
            <Text variant="badge" className="text-center">
              {facts.filter(Boolean).join(" · ")}
            </Text>
            {title.plot && (
              <Text numberOfLines={3} className="max-w-110 text-center opacity-80">
                {title.plot}
              </Text>
            )}
          </View>
        </ShadedArt>
        <View className="absolute inset-0 rounded-2xl border border-divider" />
      </View>
    </TitleTile>
  );
}

export function FeaturedSkeleton() {
  return (
    <Skeleton className="px-4">
      <Bone style={{ height: HEIGHT }} />
    </Skeleton>
  );
}
