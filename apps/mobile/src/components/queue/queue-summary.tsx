import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconSortAscending from "@tabler/icons-react-native/IconSortAscending";
import IconSortDescending from "@tabler/icons-react-native/IconSortDescending";
import { useAtom, useAtomValue } from "jotai";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { queueSortAtom } from "@/state/library/library";
import { buildProgressAtom, filteredQueueAtom } from "@/state/library/queue-view";
import { showMenu } from "@/state/menu";
import { QUEUE_SORT_KEYS } from "@tracker/library/queue";
import { minutesLeft } from "@tracker/library/queue-filters";

import { BuildProgress } from "./build-progress";
import { dotted, timeLeft } from "./queue-words";

function Totals() {
  const { t } = useLingui();
  const queue = useAtomValue(filteredQueueAtom);
  const minutes = minutesLeft(queue);
  const time = timeLeft(minutes);
  return (
    <Text variant="meta" tone="quiet" numberOfLines={1}>
      {dotted(
        plural(queue.length, { one: "# title", other: "# titles" }),
        minutes > 0 && t`${time} left`,
      )}
    </Text>
  );
}

function SortButtons() {
  const { t } = useLingui();
  const [sort, setSort] = useAtom(queueSortAtom);
  const names = {
    recent: t`Recently watched`,
    airDate: t`Air date`,
    title: t`Title`,
    added: t`Date added`,
  };
  const name = names[sort.by];
  const [ascending, descending] =
    sort.by === "title" ? [t`A to Z`, t`Z to A`] : [t`oldest first`, t`newest first`];
  const direction = sort.descending ? descending : ascending;
  const ask = () =>
    showMenu({
      title: t`Sort by`,
      items: QUEUE_SORT_KEYS.map((by) => ({
        label: names[by],
        selected: by === sort.by,
        onPress: () => setSort(by === sort.by ? sort : { by, descending: by !== "title" }),
      })),
    });
  return (
    <View className="ml-auto flex-row items-center">
      <Button
        small
        variant="ghost"
        label={name}
        aria-label={t`Sort by: ${name}`}
        onPress={ask}
        className="-mr-2"
      />
      <IconButton
        label={t`Reverse the order, now ${direction}`}
        icon={sort.descending ? IconSortDescending : IconSortAscending}
        tone="accent"
        onPress={() => setSort({ ...sort, descending: !sort.descending })}
      />
    </View>
  );
}

/** The line over the rows: how much there is and in what order, or how far the build has got. */
export function QueueSummary() {
  const building = useAtomValue(buildProgressAtom);
  return (
    <View className="min-h-11 flex-row flex-wrap items-center pr-2 pl-4">
      {/* A fixed basis, so that a total which changes length never wraps the line and moves the rows. */}
      <View className="shrink grow basis-[9rem] pr-2">
        {building ? <BuildProgress /> : <Totals />}
      </View>
      {!building && <SortButtons />}
    </View>
  );
}
