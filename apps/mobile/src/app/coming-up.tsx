import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { arrivalKey, ArrivalRow } from "@/components/queue/arrival-row";
import { Screen } from "@/components/shell/screen";
import { EmptyState } from "@/components/ui/empty-state";
import { LongList } from "@/components/ui/long-list";
import { libraryReadAtom } from "@/state/library/atoms";
import { comingUpAtom } from "@/state/library/queue-view";

export default function ComingUpRoute() {
  const { t } = useLingui();
  const arrivals = useAtomValue(comingUpAtom);
  const read = useAtomValue(libraryReadAtom);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={t`Coming up`}>
      {read && arrivals.length === 0 ? (
        <EmptyState
          icon={IconCalendarEvent}
          title={t`Nothing is scheduled`}
          hint={t`Episodes and releases of titles in your library appear here once they have a date.`}
          action={{ label: t`Search for a title`, onPress: () => router.navigate("/search") }}
        />
      ) : (
        <LongList
          data={arrivals}
          keyExtractor={arrivalKey}
          renderItem={({ item, index }) => (
            <ArrivalRow arrival={item} previous={arrivals[index - 1]} headingLevel={2} />
          )}
          contentContainerStyle={{ paddingTop: 8, paddingBottom: bottom + 32 }}
        />
      )}
    </Screen>
  );
}
