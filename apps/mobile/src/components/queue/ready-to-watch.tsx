import { useLingui } from "@lingui/react/macro";
import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import { atom, useAtomValue, useSetAtom, useStore } from "jotai";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { LongList, type LongListHandle } from "@/components/ui/long-list";
import { Bone, Skeleton } from "@/components/ui/skeleton";
import { libraryReadAtom, queueAtom } from "@/state/library/atoms";
import { queueSortAtom } from "@/state/library/library";
import { filteredQueueAtom, queueFiltersAtom } from "@/state/library/queue-view";
import { NO_FILTERS } from "@tracker/library/queue-filters";

import { ComingUp } from "./coming-up";
import { EmptyQueue } from "./empty-queue";
import { FilterBar } from "./filter-bar";
import { QueueRow } from "./queue-row";
import { QueueSummary } from "./queue-summary";
import { UnlistedShows } from "./unlisted-shows";
import { useSteadyOrder } from "./use-steady-order";

const queueIsEmptyAtom = atom((get) => get(queueAtom).length === 0);
const arrangementAtom = atom((get) => JSON.stringify([get(queueSortAtom), get(queueFiltersAtom)]));

const ROW_HEIGHT = 126;
const NO_IDS: string[] = [];

function NoRows() {
  const { t } = useLingui();
  const read = useAtomValue(libraryReadAtom);
  const queueIsEmpty = useAtomValue(queueIsEmptyAtom);
  const setFilters = useSetAtom(queueFiltersAtom);
  if (!read) {
    return (
      <Skeleton className="gap-2 px-4">
        {[0, 1, 2, 3].map((place) => (
          <Bone key={place} className="h-29.5" />
        ))}
      </Skeleton>
    );
  }
  if (queueIsEmpty) return <EmptyQueue />;
  return (
    <EmptyState
      icon={IconFilterOff}
      title={t`No matches`}
      hint={t`Nothing in your queue fits all of these filters.`}
      action={{ label: t`Show everything`, onPress: () => setFilters(NO_FILTERS) }}
    />
  );
}

function Footer() {
  return (
    <View className="gap-6 pt-4 pb-8">
      <UnlistedShows />
      <ComingUp />
    </View>
  );
}

export function ReadyToWatch() {
  const arrangement = useAtomValue(arrangementAtom);
  const queueIsEmpty = useAtomValue(queueIsEmptyAtom);
  const { ids, hold } = useSteadyOrder(useAtomValue(filteredQueueAtom), arrangement);
  const list = useRef<LongListHandle>(null);
  // The first rows are drawn in slices just after the screen, so that opening it is not one long task.
  const drawsRows = useDeferredValue(ids.length > 0, false);
  // The footer is far below a long queue, and would be worked out again at every mark.
  const [reachedEnd, setReachedEnd] = useState(false);
  const atoms = useStore();
  useEffect(() => atoms.sub(arrangementAtom, () => list.current?.scrollToTop()), [atoms]);
  return (
    <>
      {(ids.length > 0 || !queueIsEmpty) && (
        <>
          <FilterBar />
          <QueueSummary />
        </>
      )}
      <LongList
        ref={list}
        data={drawsRows ? ids : NO_IDS}
        rowHeight={ROW_HEIGHT}
        keyExtractor={String}
        renderItem={({ item }) => <QueueRow titleId={item} hold={hold} />}
        onEndReached={() => setReachedEnd(true)}
        ListEmptyComponent={ids.length === 0 ? <NoRows /> : null}
        ListFooterComponent={reachedEnd || ids.length === 0 ? <Footer /> : null}
      />
    </>
  );
}
