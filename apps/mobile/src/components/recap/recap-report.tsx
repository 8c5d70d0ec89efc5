import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconCalendarOff from "@tabler/icons-react-native/IconCalendarOff";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { router } from "expo-router";
import { View } from "react-native";

import { ScreenScroll } from "@/components/shell/screen";
import { ChartCard, ColumnChart } from "@/components/stats/charts";
import { BalanceChart, GenreChart } from "@/components/stats/dna-charts";
import { StatTiles } from "@/components/stats/stat-tiles";
import { BelowFold } from "@/components/ui/below-fold";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { trackedTitlesAtom } from "@/state/library/atoms";
import { formatDay, formatNumber } from "@tracker/i18n/format";
import { type Recap, recapOf } from "@tracker/library/stats/recap";

import { shareRecap } from "./share-recap";
import { TopTitles } from "./top-titles";

function MonthChart({ months }: Pick<Recap, "months">) {
  const { t } = useLingui();
  const data = months.map((value, index) => {
    const month = `2024-${String(index + 1).padStart(2, "0")}-01`;
    const label = formatDay(month, { month: "long" });
    return { label, short: formatDay(month, { month: "narrow" }), value };
  });
  return (
    <ChartCard title={t`Month by month`} caption={t`Watches`}>
      <ColumnChart data={data} />
    </ChartCard>
  );
}

export function RecapReport({ year }: { year: number }) {
  const { t } = useLingui();
  const recap = recapOf(useFocusedAtom(trackedTitlesAtom), year);
  if (!recap) {
    return (
      <EmptyState
        icon={IconCalendarOff}
        title={t`No recap for that year`}
        hint={t`A year has a recap once a watch is dated in it.`}
        action={{ label: t`See your stats`, onPress: () => router.dismissTo("/stats") }}
      />
    );
  }
  return (
    <ScreenScroll>
      <View className="flex-row flex-wrap items-center justify-between gap-3 px-4">
        <Text role="heading" aria-level={2} variant="display">{t`Your ${year}`}</Text>
        <Button small icon={IconShare2} label={t`Share`} onPress={() => void shareRecap(recap)} />
      </View>
      <StatTiles totals={recap.totals} />
      <TopTitles heading={t`Top shows`} icon={IconDeviceTv} titles={recap.topShows} />
      <TopTitles heading={t`Top movies`} icon={IconMovie} titles={recap.topMovies} />
      <BelowFold>
        <View className="gap-3">
          <MonthChart months={recap.months} />
          <GenreChart dna={recap.dna} />
          <BalanceChart dna={recap.dna} />
          <RowGroup>
            <Row label={t`Days with a watch`} value={formatNumber(recap.activeDays)} />
            <Row
              label={t`Longest streak`}
              value={plural(recap.longestStreak, { one: "# day", other: "# days" })}
            />
            <Row
              label={t`Biggest day`}
              value={formatDay(recap.busiestDay, { month: "long", day: "numeric" })}
            />
          </RowGroup>
        </View>
      </BelowFold>
    </ScreenScroll>
  );
}
