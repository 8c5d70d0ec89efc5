import { useLingui } from "@lingui/react/macro";
import IconX from "@tabler/icons-react-native/IconX";
import { useIsFocused } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Cover } from "@/components/art/cover";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useTrackedTitle } from "@/state/library/hooks";
import { openTitle } from "@/state/open-title";
import {
  finishCommand,
  minutesLeftAtom,
  stopWatchingNow,
  watchingAtom,
} from "@/state/surfaces/watching-now";
import { showToast, toastLiftAtom } from "@/state/toast";
import { entryKind, entryName, timeLeftWords } from "@/widgets/entry-words";
import { minutesLeft, type Watching } from "@tracker/library/surfaces/watching";

const COVER_WIDTH = 26;

/** Mounted when the time is up. Where another screen covers the bar, a toast makes its offer. */
function Offer({ watching }: { watching: Watching }) {
  const { t } = useLingui();
  const inSight = useIsFocused();
  const finish = finishCommand(watching);
  const name = entryName(watching);
  const ask = useEffectEvent(() => {
    const message = t`Finished ${name}?`;
    if (inSight) AccessibilityInfo.announceForAccessibility(message);
    else showToast({ message, actions: [finish] });
  });
  useEffect(() => ask(), []);
  return <Chip {...finish} role="button" selected />;
}

function Bar({ watching }: { watching: Watching }) {
  const { t } = useLingui();
  const liftToasts = useSetAtom(toastLiftAtom);
  useEffect(() => () => liftToasts(0), [liftToasts]);
  const left = useAtomValue(minutesLeftAtom);
  const title = useTrackedTitle(watching.titleId)?.title;
  const [name, time] = [entryName(watching), timeLeftWords(left)];
  return (
    <View
      role="region"
      aria-label={t`Watching now`}
      className="bg-raised"
      onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height)}
    >
      <ProgressBar
        value={1 - left / minutesLeft(watching, watching.startedAt)}
        className="h-0.5! rounded-none!"
      />
      <View className="flex-row flex-wrap items-center justify-end py-0.5 pr-1">
        <Tappable
          label={`${name}, ${time}`}
          onPress={() => title && openTitle(title)}
          className="min-h-12 shrink grow basis-36 flex-row items-center gap-3 pr-2 pl-4"
        >
          <Cover title={title ?? { id: watching.titleId, name }} width={COVER_WIDTH} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {watching.name}
            </Text>
            <Text variant="meta" tone="quiet" numberOfLines={1}>
              {watching.episode && (
                <Text variant="badge" tone="accent">
                  {`${entryKind(watching)} · `}
                </Text>
              )}
              {time}
            </Text>
          </View>
        </Tappable>
        <View className="flex-row items-center">
          {left === 0 ? (
            <Offer watching={watching} />
          ) : (
            <IconButton
              {...finishCommand(watching)}
              label={t`Mark ${name} watched`}
              tone="accent"
            />
          )}
          <IconButton
            label={t`Stop without marking`}
            icon={IconX}
            tone="quiet"
            onPress={stopWatchingNow}
          />
        </View>
      </View>
    </View>
  );
}

/** The slim bar above the tabs while something is being watched. */
export function WatchingNowBar() {
  const watching = useAtomValue(watchingAtom);
  return watching && <Bar watching={watching} />;
}
