import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { coverPalette } from "@/components/art/cover-design";
import { ShadedArt } from "@/components/art/shaded-art";
import { StatusDisc } from "@/components/title/status-disc";
import { spokenTitle, typeAndYear } from "@/components/title/wording";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { showTitleMenu } from "@/state/library/title-menu";
import { openTitle } from "@/state/open-title";
import { GUTTER, useContentWidth } from "@/theme/layout";
import type { FeaturedTitle } from "@tracker/contract/shelves";
import { formatDuration } from "@tracker/i18n/format";

const HEIGHT = 380;

export function Featured({ title }: { title: FeaturedTitle }) {
  const { t } = useLingui();
  const width = useContentWidth() - 2 * GUTTER;
  const tracked = useTrackedTitle(title.id);
  const openMenu = () => showTitleMenu(title);
  const facts = [
    typeAndYear(title),
    title.genres[0],
    title.type === "movie" && title.runtimeMin && formatDuration(title.runtimeMin),
    title.score && `★ ${title.score.toFixed(1)}`,
  ];
  return (
    <View role="region" aria-label={t`Featured today`} className="mx-4">
      <Tappable
        label={spokenTitle(title, tracked)}
        onPress={() => openTitle(title)}
        onLongPress={openMenu}
        className="overflow-hidden rounded-2xl"
      >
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
      </Tappable>
      <StatusDisc
        title={title}
        tracked={tracked}
        variant="glass"
        onOpenMenu={openMenu}
        className="absolute top-1.5 right-1.5"
      />
    </View>
  );
}

export function FeaturedSkeleton() {
  return (
    <Skeleton className="px-4">
      <Bone style={{ height: HEIGHT }} />
    </Skeleton>
  );
}
