import { Trans } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconDots from "@tabler/icons-react-native/IconDots";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** How far a finger must go before the row follows it, and before letting go acts. */
export const SWIPE_SLOP = 14;
export const SWIPE_DISTANCE = 88;

export interface SwipeRowProps extends PropsWithChildren {
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
}

/** What lies under a row while it is swiped. */
export function SwipeHints() {
  return (
    <View aria-hidden className="absolute inset-0 flex-row overflow-hidden rounded-xl">
      <View className="flex-1 items-start justify-center bg-completed">
        <View className="items-center gap-1" style={{ width: SWIPE_DISTANCE }}>
          <Icon icon={IconCheck} size={24} tone="on-accent" />
          <Text variant="badge" tone="on-accent">
            <Trans>Watched</Trans>
          </Text>
        </View>
      </View>
      <View className="flex-1 items-end justify-center bg-raised">
        <View className="items-center gap-1" style={{ width: SWIPE_DISTANCE }}>
          <Icon icon={IconDots} size={24} />
          <Text variant="badge">
            <Trans>More</Trans>
          </Text>
        </View>
      </View>
    </View>
  );
}

/** The row stops short of the other side's hint. */
export function swipeOffset(distance: number) {
  "worklet";
  return Math.max(-1.5 * SWIPE_DISTANCE, Math.min(1.5 * SWIPE_DISTANCE, distance));
}
