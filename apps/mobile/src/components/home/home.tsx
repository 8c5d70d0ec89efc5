import { useLingui } from "@lingui/react/macro";
import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { startTransition, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { queries } from "@/state/api";
import { refreshStories } from "@/state/buzz/stories";
import { useDiscovery } from "@/state/home/discovery";
import { shownSectionsAtom } from "@/state/home/layout";
import { libraryReadAtom } from "@/state/library/atoms";
import { refreshShelves } from "@/state/picks/shelves";
import { queryClient } from "@/state/query-client";

import { HomeSection } from "./home-section";
import { useVisit } from "./use-visit";

const FIRST_SECTIONS = 3;

/** Counts up to `total` a step at a time, so that what is below the fold never holds up a frame. */
function useDrawnCount(total: number, ready: boolean) {
  const [count, setCount] = useState(FIRST_SECTIONS);
  useEffect(() => {
    if (!ready || count >= total) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + 1)));
    return () => cancelAnimationFrame(frame);
  }, [count, total, ready]);
  return count;
}

const reload = () =>
  Promise.all([
    refreshStories(),
    refreshShelves(),
    queryClient.invalidateQueries({ queryKey: queries.shelves.key() }),
  ]);

export function Home() {
  const { t } = useLingui();
  const sections = useAtomValue(shownSectionsAtom);
  const discovery = useDiscovery();
  const refresh = useVisit(reload);
  const drawn = useDrawnCount(sections.length, useAtomValue(libraryReadAtom));

  return (
    <ScrollView
      testID="home"
      contentContainerClassName="gap-6 pb-8"
      refreshControl={<PullToRefresh {...refresh} />}
    >
      {sections.slice(0, drawn).map((id) => (
        <HomeSection key={id} id={id} discovery={discovery} />
      ))}
      {drawn >= sections.length && (
        <View className="flex-row flex-wrap justify-center gap-3 px-4 pt-2">
          <Button
            small
            variant="plain"
            label={t`Customize Home`}
            icon={IconAdjustmentsHorizontal}
            onPress={() => router.push("/customize-home")}
          />
          <Button
            small
            variant="plain"
            label={t`Refresh`}
            icon={IconRefresh}
            busy={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        </View>
      )}
    </ScrollView>
  );
}
