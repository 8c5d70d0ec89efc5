import { useLingui } from "@lingui/react/macro";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useDeferredValue } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { Shelf } from "@/components/ui/shelf";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { libraryReadAtom } from "@/state/library/atoms";
import { queueSortAtom } from "@/state/library/library";
import { upNextAtom } from "@/state/library/queue-view";
import { UP_NEXT_LENGTH } from "@tracker/library/queue";

import { BuildProgress } from "./build-progress";
import { EmptyQueue } from "./empty-queue";
import { CARD_WIDTH, STILL_HEIGHT, UpNextCard } from "./up-next-card";
import { useSteadyOrder } from "./use-steady-order";

/** Blank lines of the card's own type give the skeleton its height at any text size. */
function CardsSkeleton() {
  return (
    <Skeleton className="flex-row gap-3 overflow-hidden px-4">
      {[0, 1, 2].map((place) => (
        <View key={place} className="gap-2">
          <Bone style={{ width: CARD_WIDTH, height: STILL_HEIGHT }} />
          <View>
            <Bone className="w-32">
              <Text variant="row"> </Text>
            </Bone>
            <Text> </Text>
            <Text variant="meta" className="mt-0.5">
              {" "}
            </Text>
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** The first ten of the queue, for Home. */
export function UpNextShelf() {
  const { t } = useLingui();
  const read = useAtomValue(libraryReadAtom);
  // The cards are drawn in slices just after the screen, so that the launch is not one long task.
  const settled = useDeferredValue(true, false);
  const { ids, hold } = useSteadyOrder(
    useAtomValue(upNextAtom),
    JSON.stringify(useAtomValue(queueSortAtom)),
  );
  return (
    <View testID="up-next">
      <SectionHeader
        title={t`Up Next`}
        icon={IconPlayerPlay}
        onSeeAll={ids.length > 0 ? () => router.navigate("/ready") : undefined}
      />
      {ids.length > 0 && !settled && <CardsSkeleton />}
      {ids.length > 0 && settled && (
        <Shelf
          items={ids.slice(0, UP_NEXT_LENGTH)}
          itemWidth={CARD_WIDTH}
          keyOf={String}
          renderItem={(id) => <UpNextCard titleId={id} hold={hold} />}
        />
      )}
      {ids.length === 0 && (read ? <EmptyQueue compact /> : <CardsSkeleton />)}
      {/* In the gap under the shelf, so that nothing moves when it goes. */}
      <View className="absolute top-full right-4 left-4 pt-1">
        <BuildProgress />
      </View>
    </View>
  );
}
