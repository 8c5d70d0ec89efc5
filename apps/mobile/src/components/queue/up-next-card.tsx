import { View } from "react-native";

import { Artwork } from "@/components/art/cover";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import type { TrackedTitle } from "@tracker/library/title-view";

import { MarkButton } from "./mark-button";
import { EpisodeLine, FactsLine, HighlightBadges } from "./queue-lines";
import { useQueueItem } from "./use-queue-item";

export const CARD_WIDTH = 240;
export const STILL_HEIGHT = 135;

function Card({ item, hold }: { item: TrackedTitle; hold: () => void }) {
  const { words, mark, tappable } = useQueueItem(item, hold);
  const { title, progress } = item;
  return (
    <>
      <Tappable {...tappable} className="gap-2">
        <View className="overflow-hidden rounded-xl border border-edge">
          <Artwork
            subject={title}
            imageUrl={title.backdropUrl ?? title.posterUrl}
            width={CARD_WIDTH - 2}
            height={STILL_HEIGHT - 2}
          />
          <View className="absolute top-2 left-2 flex-row gap-1">
            <HighlightBadges highlights={words.highlights} />
          </View>
          {words.left && (
            <View className="absolute right-16 bottom-3 left-3 items-start gap-1.5">
              <View className="max-w-full rounded-lg bg-black/70 px-1.5 py-0.5">
                <Text variant="badge" numberOfLines={1}>
                  {words.left}
                </Text>
              </View>
              <ProgressBar
                value={progress.watched / progress.total}
                tone={words.finished ? "completed" : "accent"}
                className="w-full"
              />
            </View>
          )}
        </View>
        <View>
          <Text variant="row" numberOfLines={1}>
            {title.name}
          </Text>
          <EpisodeLine words={words} />
          <FactsLine words={words} className="mt-0.5" />
        </View>
      </Tappable>
      <View
        className="absolute right-1 justify-end pb-1"
        style={{ height: STILL_HEIGHT }}
        pointerEvents="box-none"
      >
        <MarkButton solid item={item} finished={words.finished} onPressIn={hold} onPress={mark} />
      </View>
    </>
  );
}

export function UpNextCard({ titleId, hold }: { titleId: string; hold: () => void }) {
  const item = useTrackedTitle(titleId);
  return (
    <View testID="up-next-card" style={{ width: CARD_WIDTH }}>
      {item && <Card item={item} hold={hold} />}
    </View>
  );
}
