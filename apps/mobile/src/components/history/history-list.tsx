import { useLingui } from "@lingui/react/macro";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NameFilter } from "@/components/library/name-filter";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { Text } from "@/components/ui/text";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { todayAtom } from "@/state/clock";
import { trackedTitlesAtom } from "@/state/library/atoms";
import { formatDay } from "@tracker/i18n/format";
import { addDays } from "@tracker/library/aired";
import { filterItems } from "@tracker/library/browse";
import { type HistoryDay, type HistoryEntry, historyOf } from "@tracker/library/watch-history";

import { HistoryRow } from "./history-row";

/** The list lays out every row that it is given, and a long history has tens of thousands. */
const ROWS_AT_A_TIME = 400;

type Line = HistoryDay | HistoryEntry;

const keyOf = (line: Line) =>
  "watch" in line ? `${line.view.id}/${line.watch.key}` : (line.date ?? "undated");

function DayHeading({ date }: HistoryDay) {
  const { t } = useLingui();
  const today = useAtomValue(todayAtom);
  const named = { [today]: t`Today`, [addDays(today, -1)]: t`Yesterday` };
  return (
    <Text role="heading" aria-level={2} variant="caps" tone="accent" className="px-4 pt-5 pb-1">
      {date ? (named[date] ?? formatDay(date, { dateStyle: "full" })) : t`Date unknown`}
    </Text>
  );
}

export function HistoryList({ titleId }: { titleId?: string }) {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState("");
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  const text = useDeferredValue(typed);
  const titles = useFocusedAtom(trackedTitlesAtom);
  const days = historyOf(
    titleId ? titles.filter(({ id }) => id === titleId) : filterItems(titles, { text }),
    count,
  );
  const lines = days.flatMap((day): Line[] => [day, ...day.entries]);
  return (
    <>
      {!titleId && (lines.length > 0 || typed !== "") && (
        <View className="flex-row pr-3 pb-1 pl-4">
          <NameFilter text={typed} onChange={setTyped} />
        </View>
      )}
      <LongList
        key={text}
        data={lines}
        keyExtractor={keyOf}
        getItemType={(line) => ("watch" in line ? "watch" : "day")}
        renderItem={({ item }) =>
          "watch" in item ? <HistoryRow {...item} /> : <DayHeading {...item} />
        }
        onEndReached={() =>
          lines.length - days.length === count && setCount(count + ROWS_AT_A_TIME)
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        ListEmptyComponent={
          <EmptyState
            icon={IconHistory}
            title={text ? t`No matches` : t`Nothing watched yet`}
            hint={
              text
                ? t`You haven't watched a title with that name.`
                : t`What you mark watched is listed here by day.`
            }
            action={
              text
                ? { label: t`Show everything`, onPress: () => setTyped("") }
                : { label: t`See what's ready to watch`, onPress: () => router.dismissTo("/ready") }
            }
          />
        }
      />
    </>
  );
}
