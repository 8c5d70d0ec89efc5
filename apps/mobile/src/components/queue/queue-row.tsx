import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import { clsx } from "clsx";
import { View } from "react-native";

import { Cover } from "@/components/art/cover";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/platform/text-scale";
import { useTrackedTitle } from "@/state/library/hooks";
import { useContentWidth } from "@/theme/layout";
import type { TrackedTitle } from "@tracker/library/title-view";

import { MarkButton } from "./mark-button";
import { EpisodeLine, FactsLine, HighlightBadges } from "./queue-lines";
import { SwipeRow } from "./swipe-row";
import { useQueueItem } from "./use-queue-item";

const ROW_COVER_WIDTH = 64;
/** With less width than this for each unit of text size, the words need the cover's room. */
const NARROWEST_WITH_COVER = 280;

function Row({ item, hold }: { item: TrackedTitle; hold: () => void }) {
  const { t } = useLingui();
  const { words, mark, tappable } = useQueueItem(item, hold);
  const { title, progress } = item;
  const { name } = title;
  const hasCover = useContentWidth() / useTextScale() >= NARROWEST_WITH_COVER;
  return (
    <SwipeRow onSwipeRight={mark} onSwipeLeft={tappable.onLongPress}>
      <View
        className={clsx(
          "flex-row rounded-xl border bg-card",
          words.finished ? "border-completed/40" : "border-edge",
        )}
      >
        <Tappable {...tappable} className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5">
          {hasCover && <Cover title={title} width={ROW_COVER_WIDTH} />}
          <View className="flex-1 gap-0.5">
            <Text variant="row" numberOfLines={2}>
              {name}
            </Text>
            <EpisodeLine words={words} />
            <View className="flex-row items-center gap-1.5 overflow-hidden">
              <HighlightBadges highlights={words.highlights} />
              <FactsLine words={words} className="flex-1 py-0.5" />
            </View>
            {words.left && (
              <View className="mt-0.5 flex-row items-center gap-2">
                <ProgressBar
                  value={progress.watched / progress.total}
                  tone={words.finished ? "completed" : "accent"}
                  className="w-1/4"
                />
                <Text variant="meta" tone="quiet" numberOfLines={1} className="flex-1">
                  {words.left}
                </Text>
              </View>
            )}
          </View>
        </Tappable>
        <View className="items-center justify-between p-1">
          <MarkButton item={item} finished={words.finished} onPressIn={hold} onPress={mark} />
          <IconButton
            label={t`More actions: ${name}`}
            icon={IconDots}
            tone="quiet"
            onPress={tappable.onLongPress}
          />
        </View>
      </View>
    </SwipeRow>
  );
}

/** A row of Ready to Watch. It follows its own title, so a mark redraws no other row. */
export function QueueRow({ titleId, hold }: { titleId: string; hold: () => void }) {
  const item = useTrackedTitle(titleId);
  return (
    <View testID="queue-row" className="px-4 pb-2">
      {item && <Row item={item} hold={hold} />}
    </View>
  );
}
