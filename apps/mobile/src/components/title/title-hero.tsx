import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import { LinearGradient } from "expo-linear-gradient";
import { useAtomValue } from "jotai";
import { Pressable, StyleSheet, View } from "react-native";

import { Artwork, Cover } from "@/components/art/cover";
import { coverPalette } from "@/components/art/cover-design";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextWidth } from "@/hooks/use-text-width";
import { openLink } from "@/platform/open-link";
import { todayAtom } from "@/state/clock";
import { useContentWidth } from "@/theme/layout";
import type { TitleDetail, TitleSummary } from "@tracker/contract/titles";
import { formatDay, formatDuration } from "@tracker/i18n/format";
import { isFullDate } from "@tracker/library/aired";

import { typeAndYear } from "./wording";

const BACKDROP_HEIGHT = 300;

interface Props {
  title: TitleSummary;
  detail: TitleDetail | undefined;
}

function TrailerButton({ title, detail }: Props) {
  const { t } = useLingui();
  const words = encodeURIComponent(`${title.name} ${title.year || ""} trailer`);
  const address = detail?.trailerUrl ?? `https://www.youtube.com/results?search_query=${words}`;
  return (
    <Pressable
      role="link"
      onPress={() => openLink(address)}
      className="min-h-11 justify-center self-start active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full border border-divider bg-raised px-3 py-1.5">
        <Icon icon={IconPlayerPlayFilled} size={13} color={coverPalette(title).glow} />
        <Text variant="badge">{detail?.trailerUrl ? t`Play trailer` : t`Find trailer`}</Text>
      </View>
    </Pressable>
  );
}

function useFacts({ title, detail }: Props) {
  const { t } = useLingui();
  const today = useAtomValue(todayAtom);
  const seasons = new Set(detail?.episodes.map(({ season }) => season).filter(Boolean)).size;
  const date =
    isFullDate(title.releaseDate) && title.releaseDate > today && formatDay(title.releaseDate);
  return [
    date && t`Coming ${date}`,
    seasons > 0 && plural(seasons, { one: "# season", other: "# seasons" }),
    title.runtimeMin && formatDuration(title.runtimeMin),
    title.ended && t`Ended`,
    title.score && `★ ${title.score.toFixed(1)}`,
  ].flatMap((fact) => (fact ? fact.replaceAll(" ", "\u00a0") : []));
}

export function TitleHero({ title, detail }: Props) {
  const width = useContentWidth();
  const nameWidth = useTextWidth(150);
  const { glow, haze } = coverPalette(title);
  const facts = useFacts({ title, detail });
  return (
    <View>
      <View className="absolute">
        <Artwork
          subject={title}
          imageUrl={detail?.backdropUrl}
          width={width}
          height={BACKDROP_HEIGHT}
        />
        <LinearGradient
          colors={["#00000040", "#00000026", "#000000cc", "#000000"]}
          locations={[0, 0.3, 0.62, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-row flex-wrap items-end gap-4 px-4 pt-44">
        <View className="rounded-xl" style={{ boxShadow: `0 8px 32px -6px ${haze}` }}>
          <Cover title={title} width={100} />
        </View>
        {/* Goes under the cover where large text would break its words. */}
        <View className="-mb-1.5 max-w-full grow gap-1" style={{ flexBasis: nameWidth }}>
          <Text variant="caps" style={{ color: glow }}>
            {typeAndYear(title)}
          </Text>
          <Text role="heading" aria-level={1} variant="hero">
            {title.name}
          </Text>
          {facts.length > 0 && <Text tone="quiet">{facts.join(" · ")}</Text>}
          <TrailerButton title={title} detail={detail} />
        </View>
      </View>
      {title.genres.length > 0 && (
        <View className="mt-4 flex-row flex-wrap gap-1.5 px-4">
          {title.genres.map((genre) => (
            <View key={genre} className="rounded-full bg-chip px-2.5 py-1">
              <Text variant="badge" tone="quiet">
                {genre}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
