import { View } from "react-native";

import { Artwork } from "@/components/art/cover";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/platform/text-scale";
import { useContentWidth } from "@/theme/layout";
import type { Story } from "@tracker/contract/news";

import { Byline, StoryFoot, Veil } from "./story-parts";
import { useStoryView } from "./use-story-view";

const PICTURE_SIZE = 88;
const NARROWEST_WITH_PICTURE = 280;

/** `on` is the title whose page the row is on, which needs no chip. */
export function StoryRow({ story, on }: { story: Story; on?: string }) {
  const view = useStoryView(story);
  const room = useContentWidth() / useTextScale();
  const links = view.links.filter(({ id }) => id !== on);
  return (
    <View testID="story" className="mx-4 border-b border-divider pt-4 pb-1">
      <Tappable
        label={view.label}
        onPress={view.onPress}
        onLongPress={view.openMenu}
        className="flex-row gap-3"
      >
        <View className="flex-1 gap-1">
          <Byline view={view} />
          <Text variant="row" tone={view.read ? "quiet" : "ink"} numberOfLines={4}>
            {view.headline}
          </Text>
          {view.summary !== "" && (
            <Text tone="quiet" numberOfLines={2}>
              {view.summary}
            </Text>
          )}
        </View>
        {room >= NARROWEST_WITH_PICTURE && (
          <View className="self-start overflow-hidden rounded-lg">
            <Artwork
              subject={view.subject}
              imageUrl={view.imageUrl}
              width={PICTURE_SIZE}
              height={PICTURE_SIZE}
            />
            <Veil view={view} className="justify-center" />
          </View>
        )}
      </Tappable>
      <View className="-mr-2.5 mt-1">
        <StoryFoot view={{ ...view, links }} chips={room > 480 ? 2 : 1} />
      </View>
    </View>
  );
}
