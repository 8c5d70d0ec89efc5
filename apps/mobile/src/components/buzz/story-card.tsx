import { useLingui } from "@lingui/react/macro";
import IconArrowUpRight from "@tabler/icons-react-native/IconArrowUpRight";
import { View } from "react-native";

import { ShadedArt } from "@/components/art/shaded-art";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Bone } from "@/components/ui/skeleton";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/platform/text-scale";
import type { Story } from "@tracker/contract/news";

import { Byline, StoryFoot, Veil } from "./story-parts";
import { useStoryView } from "./use-story-view";

/** The headline lies on the picture, which therefore grows with the text. */
const usePictureHeight = () => 216 + (useTextScale() - 1) * 140;

/** Two lines high whatever it holds, so that cards and their skeleton are one height at any text size. */
function Summary({ text }: { text?: string }) {
  return (
    <View className="mx-3 mt-2.5">
      <Text aria-hidden>{"\u00a0\n\u00a0"}</Text>
      <Text tone="quiet" numberOfLines={2} className="absolute inset-x-0 top-0">
        {text}
      </Text>
    </View>
  );
}

export function StoryCard({ story, width }: { story: Story; width: number }) {
  const { t } = useLingui();
  const view = useStoryView(story);
  const height = usePictureHeight();
  return (
    <Card testID="story" style={{ width }}>
      <Tappable label={view.label} onPress={view.onPress} onLongPress={view.openMenu}>
        <ShadedArt
          subject={view.subject}
          imageUrl={view.imageUrl}
          width={width}
          height={height}
          overlay={<Veil view={view} className="pt-12" />}
        >
          <Byline view={view} />
          <Text variant="heading" tone={view.read ? "quiet" : "ink"} numberOfLines={3}>
            {view.headline}
          </Text>
        </ShadedArt>
        {view.badge && (
          <View className="absolute top-3 left-3 rounded-full border border-white/15 bg-black/70 px-2.5 py-1">
            <Text variant="caps">{view.badge}</Text>
          </View>
        )}
        <Summary text={view.summary} />
      </Tappable>
      <View className="py-1 pl-3">
        <StoryFoot view={view} chips={width > 400 ? 2 : 1}>
          <Chip
            label={t`Read the story`}
            icon={IconArrowUpRight}
            onPress={view.onPress}
            className="shrink"
          />
        </StoryFoot>
      </View>
    </Card>
  );
}

export function StoryCardBones({ width }: { width: number }) {
  return (
    <Card style={{ width }}>
      <Bone style={{ height: usePictureHeight() }} />
      <Summary />
      <View className="h-13" />
    </Card>
  );
}
