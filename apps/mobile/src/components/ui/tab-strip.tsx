import { clsx } from "clsx";
import { useEffect, useRef } from "react";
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
  const row = useRef<View>(null);
  const selectedTab = useRef<View>(null);
  // Asked anew each time: a browser reports a tab's change of size, and not that it has moved.
  function showSelected() {
    if (!row.current) return;
    selectedTab.current?.measureLayout(row.current, (start) =>
      strip.current?.scrollTo({ x: Math.max(0, start - PEEK) }),
    );
  }
  useEffect(showSelected, [selected]);
  return (
    <View className="border-b border-divider">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={row} onLayout={showSelected} role="tablist" className="flex-row gap-5 px-4">
          {tabs.map(({ tab, label, count }) => (
            <Pressable
              key={tab}
              role="tab"
              aria-selected={tab === selected}
              ref={tab === selected ? selectedTab : undefined}
              onPress={() => {
                haptics.light();
                onSelect(tab);
              }}
              className={clsx(
                "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 border-b-2 active:opacity-70",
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
