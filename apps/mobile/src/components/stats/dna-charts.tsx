import { useLingui } from "@lingui/react/macro";
import { clsx } from "clsx";
import { View } from "react-native";

import { titleCount } from "@/components/library/title-count";
import { Text } from "@/components/ui/text";
import { formatDay, formatNumber } from "@tracker/i18n/format";
import type { ViewingDna } from "@tracker/library/stats/viewing-dna";

import { BarChart, ChartCard, ColumnChart } from "./charts";
import { formatHours, formatShare } from "./figures";

const GENRES_SHOWN = 8;

type Props = { dna: ViewingDna };

export function GenreChart({ dna }: Props) {
  const { t } = useLingui();
  if (dna.genres.length === 0) return null;
  const data = dna.genres.slice(0, GENRES_SHOWN).map(({ genre, titles }) => ({
    label: genre,
    value: titles,
    figure: formatShare(titles / dna.titleCount),
  }));
  return (
    <ChartCard title={t`Genres`} caption={t`Share of titles watched`}>
      <BarChart data={data} />
    </ChartCard>
  );
}

export function DecadeChart({ dna }: Props) {
  const { t } = useLingui();
  if (dna.decades.length === 0) return null;
  const data = dna.decades.map(({ decade, titles }) => ({
    label: t`${decade}s`,
    value: titles,
    figure: formatNumber(titles),
  }));
  return (
    <ChartCard title={t`Decades`} caption={t`Titles watched`}>
      <BarChart data={data} />
    </ChartCard>
  );
}

export function BalanceChart({ dna: { balance } }: Props) {
  const { t } = useLingui();
  const by = balance.movie.minutes + balance.show.minutes > 0 ? "minutes" : "titles";
  const total = balance.movie[by] + balance.show[by];
  const sides = [
    { ...balance.movie, label: t`Movies`, tone: "completed", fill: "bg-completed" },
    { ...balance.show, label: t`Shows`, tone: "planned", fill: "bg-planned" },
  ] as const;
  return (
    <ChartCard
      title={t`Movies and shows`}
      caption={by === "minutes" ? t`Share of time` : t`Share of titles watched`}
    >
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {sides
          .filter((side) => side[by] > 0)
          .map((side) => (
            <View key={side.label} className={side.fill} style={{ flex: side[by] / total }} />
          ))}
      </View>
      <View className="flex-row gap-3">
        {sides.map((side, index) => {
          const hours = formatHours(side.minutes);
          return (
            <View key={side.label} accessible className="flex-1">
              <Text variant="label" tone={side.tone} className={clsx(index && "text-right")}>
                {side.label} {formatShare(side[by] / total)}
              </Text>
              <Text variant="meta" tone="quiet" className={clsx(index && "text-right")}>
                {titleCount(side.titles)} · {t`${hours} h`}
              </Text>
            </View>
          );
        })}
      </View>
    </ChartCard>
  );
}

export function WeekdayChart({ dna }: Props) {
  const { t } = useLingui();
  if (!dna.weekdays.some(Boolean)) return null;
  const data = dna.weekdays.map((value, index) => {
    // 2024 began on a Monday.
    const day = `2024-01-0${index + 1}`;
    const label = formatDay(day, { weekday: "long" });
    return { label, short: formatDay(day, { weekday: "narrow" }), value };
  });
  return (
    <ChartCard title={t`Days of the week`} caption={t`Watches`}>
      <ColumnChart data={data} />
    </ChartCard>
  );
}
