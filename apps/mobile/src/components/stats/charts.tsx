import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTextWidth } from "@/hooks/use-text-width";
import { formatNumber } from "@tracker/i18n/format";

const COLUMN_HEIGHT = 88;

export function ChartCard(props: PropsWithChildren<{ title: string; caption: string }>) {
  return (
    <Card className="mx-4 gap-3 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={3} variant="row">
          {props.title}
        </Text>
        <Text variant="meta" tone="quiet">
          {props.caption}
        </Text>
      </View>
      {props.children}
    </Card>
  );
}

interface Datum {
  label: string;
  value: number;
}

const highest = (data: readonly Datum[]) => Math.max(1, ...data.map(({ value }) => value));
const fill = (value: number, most: number) => (value === most ? "bg-accent" : "bg-accent/45");

/** One bar a row, each with its name and figure. */
export function BarChart({ data }: { data: (Datum & { figure: string })[] }) {
  const most = highest(data);
  const [labelWidth, figureWidth] = [useTextWidth(80), useTextWidth(36)];
  return (
    <View className="gap-2.5">
      {data.map(({ label, value, figure }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${figure}`}
          className="flex-row items-center gap-3"
        >
          <Text variant="label" numberOfLines={1} style={{ width: labelWidth }}>
            {label}
          </Text>
          <View className="flex-1">
            <View
              className={clsx("h-2.5 min-w-1 rounded-full", fill(value, most))}
              style={{ width: `${(value / most) * 100}%` }}
            />
          </View>
          <Text variant="badge" tone="quiet" className="text-right" style={{ width: figureWidth }}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Columns over short labels. Only the tallest shows its figure; a screen reader hears them all. */
export function ColumnChart({ data }: { data: (Datum & { short: string })[] }) {
  const most = highest(data);
  const tallest = data.findIndex(({ value }) => value === most);
  return (
    <View className="flex-row items-end gap-1.5">
      {data.map(({ label, short, value }, index) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${formatNumber(value)}`}
          className="flex-1 items-center gap-1"
        >
          {index === tallest && (
            <Text variant="badge" tone="accent" className="w-20 text-center">
              {formatNumber(value)}
            </Text>
          )}
          <View
            className={clsx("w-full max-w-10 rounded-t", value ? fill(value, most) : "bg-field")}
            style={{ height: Math.max(2, (value / most) * COLUMN_HEIGHT) }}
          />
          <Text variant="meta" tone="quiet">
            {short}
          </Text>
        </View>
      ))}
    </View>
  );
}
