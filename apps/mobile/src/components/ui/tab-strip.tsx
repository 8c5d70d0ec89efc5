import { clsx } from "clsx";
import { useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { haptics } from "@/platform/haptics";
import { formatNumber } from "@tracker/i18n/format";

import { Text } from "./text";

/** How much of the tab before the selected one stays in view. */
const PEEK = 96;

interface Props<Tab> {
  tabs: { tab: Tab; label: string; count?: number }[];
  selected: Tab;
  onSelect: (tab: Tab) => void;
}

/** A screen's own tabs, underlined. They scroll sideways where they do not fit. */
export function TabStrip<Tab extends string>({ tabs, selected, onSelect }: Props<Tab>) {
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Tab, number>>>({});
  const start = starts[selected] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, start - PEEK) }), [start]);
  return (
    <View className="border-b border-divider">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row gap-5 px-4">
          {tabs.map(({ tab, label, count }) => (
            <Pressable
              key={tab}
              role="tab"
              aria-selected={tab === selected}
              onLayout={({ nativeEvent: { layout } }) =>
                setStarts((known) => ({ ...known, [tab]: layout.x }))
              }
              onPress={() => {
                haptics.light();
                onSelect(tab);
              }}
              className={clsx(
                "min-h-11 flex-row items-center gap-1.5 border-b-2 active:opacity-70",
                tab === selected ? "border-accent" : "border-transparent",
              )}
            >
              <Text variant="label" tone={tab === selected ? "accent" : "ink"}>
                {label}
              </Text>
              {count !== undefined && (
                <Text variant="badge" tone="quiet">
                  {formatNumber(count)}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
