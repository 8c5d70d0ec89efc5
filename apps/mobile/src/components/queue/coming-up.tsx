import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { todayAtom } from "@/state/clock";
import { comingUpAtom } from "@/state/library/queue-view";
import { addDays } from "@tracker/library/aired";
import { arrivingBefore } from "@tracker/library/coming-up";

import { arrivalKey, ArrivalRow } from "./arrival-row";

/** The next episodes and releases of tracked titles, by day. Draws nothing when there are none. */
export function ComingUp({ days, most = 8 }: { days?: number; most?: number }) {
  const { t } = useLingui();
  const all = useAtomValue(comingUpAtom);
  const today = useAtomValue(todayAtom);
  const arrivals = (days ? arrivingBefore(all, addDays(today, days + 1)) : all).slice(0, most);
  if (arrivals.length === 0) return null;
  return (
    <View testID="coming-up">
      <SectionHeader
        title={t`Coming up`}
        icon={IconCalendarEvent}
        onSeeAll={all.length > arrivals.length ? () => router.push("/coming-up") : undefined}
      />
      {arrivals.map((arrival, index) => (
        <ArrivalRow
          key={arrivalKey(arrival)}
          arrival={arrival}
          previous={arrivals[index - 1]}
          headingLevel={3}
        />
      ))}
    </View>
  );
}
