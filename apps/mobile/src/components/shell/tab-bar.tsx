import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconBooks from "@tabler/icons-react-native/IconBooks";
import IconHome from "@tabler/icons-react-native/IconHome";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Pressable, Text, View } from "react-native";

import { haptics } from "@/platform/haptics";
import { tabListKeys } from "@/platform/tab-list-keys";
import { colors } from "@/theme/colors";

export const TABS = [
  { name: "index", label: msg`Home`, icon: IconHome },
  { name: "ready", label: msg`Ready to Watch`, icon: IconPlayerPlay },
  { name: "library", label: msg`Library`, icon: IconBooks },
  { name: "assistant", label: msg`Assistant`, icon: IconSparkles },
  { name: "search", label: msg`Search`, icon: IconSearch },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { i18n, t } = useLingui();
  return (
    <View
      role="navigation"
      aria-label={t`Main`}
      className="border-t border-divider bg-page"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="flex-row px-1" {...tabListKeys}>
        {TABS.map(({ name, label, icon: Glyph }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = state.routes[state.index] === route;
          const color = selected ? colors.accent : colors.quiet;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={i18n._(label)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={i18n._(label)}
              className="h-14 grow items-center justify-center gap-0.5 active:opacity-60"
              onPress={() => {
                haptics.light();
                navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
                if (!selected) navigation.navigate(name, route?.params);
              }}
            >
              <Glyph size={24} color={color} strokeWidth={selected ? 2 : 1.6} />
              {/* As in the system's tab bars, labels keep their size; a long-press enlarges them. */}
              <Text allowFontScaling={false} className="font-medium text-[11px]" style={{ color }}>
                {i18n._(label)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
