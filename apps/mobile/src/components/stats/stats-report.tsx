import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconCalendarStats from "@tabler/icons-react-native/IconCalendarStats";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconDna2 from "@tabler/icons-react-native/IconDna2";
import { router } from "expo-router";
import { View } from "react-native";

import { ScreenScroll } from "@/components/shell/screen";
import { BelowFold } from "@/components/ui/below-fold";
import { Chip, ChipStrip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useFocusedAtom } from "@/hooks/use-focused-atom";
import { statsAtom } from "@/state/collection/stats";
import type { Stats } from "@tracker/library/stats/stats";

import { AchievementGrid } from "./achievement-grid";
import { BalanceChart, DecadeChart, GenreChart, WeekdayChart } from "./dna-charts";
import { ScoreCard } from "./score-card";
import { StatTiles } from "./stat-tiles";

function Gaps({ untimed, undated }: Pick<Stats, "untimed" | "undated">) {
  const notes = [
    untimed > 0 &&
      plural(untimed, {
        one: "# watch has no known runtime and adds no hours.",
        other: "# watches have no known runtime and add no hours.",
      }),
    undated > 0 &&
      plural(undated, {
        one: "# watch has no date and is in no year's recap.",
        other: "# watches have no date and are in no year's recap.",
      }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="meta" tone="quiet" className="px-5 pt-2">
      {notes.join(" ")}
    </Text>
  );
}

function RecapYears({ years }: Pick<Stats, "years">) {
  const { t } = useLingui();
  if (years.length === 0) return null;
  return (
    <View>
      <SectionHeader icon={IconCalendarStats} title={t`Yearly recap`} />
      <ChipStrip>
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            aria-label={t`${year} recap`}
            endIcon={IconChevronRight}
            onPress={() => router.push(`/recap/${year}`)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

function Dna({ dna }: Pick<Stats, "dna">) {
  const { t } = useLingui();
  if (dna.titleCount === 0) {
    return (
      <EmptyState
        icon={IconDna2}
        title={t`Nothing watched yet`}
        hint={t`Mark a movie or an episode watched, and your Viewing DNA takes shape here.`}
        action={{ label: t`Find a title`, onPress: () => router.dismissTo("/search") }}
      />
    );
  }
  return (
    <View>
      <SectionHeader icon={IconDna2} title={t`Viewing DNA`} />
      <View className="gap-3">
        <GenreChart dna={dna} />
        <BalanceChart dna={dna} />
        <WeekdayChart dna={dna} />
        <DecadeChart dna={dna} />
      </View>
    </View>
  );
}

export function StatsReport() {
  const stats = useFocusedAtom(statsAtom);
  return (
    <ScreenScroll tabIndex={0}>
      <View>
        <StatTiles totals={stats.totals} />
        <Gaps untimed={stats.untimed} undated={stats.undated} />
      </View>
      <RecapYears years={stats.years} />
      <Dna dna={stats.dna} />
      <BelowFold>
        <ScoreCard counts={stats.scoreCounts} />
        <AchievementGrid achievements={stats.achievements} />
      </BelowFold>
    </ScreenScroll>
  );
}
