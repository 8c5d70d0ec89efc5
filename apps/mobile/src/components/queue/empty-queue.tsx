import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconArmchair from "@tabler/icons-react-native/IconArmchair";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { openingAtom, trackedTitlesAtom } from "@/state/library/atoms";
import { titleActions } from "@/state/library/title-actions";

import { chooseShow } from "./choose-show";

type Prompt = ComponentProps<typeof EmptyState>;

function usePrompt(): Prompt {
  const { t } = useLingui();
  const titles = useAtomValue(trackedTitlesAtom);
  const { state } = useAtomValue(openingAtom);
  const unstarted = titles.filter(
    ({ status, next, title }) => status === "planned" && (next || title.episodes.length === 0),
  );
  if (state === "newer-format" || state === "failed") {
    const hint =
      state === "failed"
        ? t`Nothing was changed. Close the app and open it again.`
        : t`A newer version of the app saved it. Update the app to see it.`;
    return { icon: IconAlertTriangle, title: t`Your library can't be opened`, hint };
  }
  if (titles.length === 0) {
    return {
      icon: IconSearch,
      title: t`Your queue starts here`,
      hint: t`Next episodes and planned movies line up, one tap from watched.`,
      action: {
        label: t`Search to add your first title`,
        onPress: () => router.navigate("/search"),
      },
    };
  }
  if (unstarted.length > 0) {
    const label = t`Start a show`;
    return {
      icon: IconPlayerPlay,
      title: t`Nothing under way`,
      hint: plural(unstarted.length, {
        one: "A show in Plan to Watch joins your queue once you start it.",
        other: "# shows in Plan to Watch join your queue once you start them.",
      }),
      action: {
        label,
        onPress: () => chooseShow(label, unstarted, (show) => titleActions(show).startWatching),
      },
    };
  }
  return {
    icon: IconArmchair,
    title: t`You're all caught up`,
    hint: t`New episodes appear here as they air.`,
    action: { label: t`Find something to watch`, onPress: () => router.navigate("/assistant") },
  };
}

/** Why the queue is empty and what to do next. `compact` is as high as the shelf that it stands in for. */
export function EmptyQueue({ compact }: { compact?: boolean }) {
  const prompt = usePrompt();
  if (!compact) return <EmptyState {...prompt} />;
  const { icon, title, hint, action } = prompt;
  return (
    <Card className="mx-4 min-h-[205px] items-center justify-center gap-1 p-4">
      <Icon icon={icon} size={28} tone="quiet" />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="max-w-72 text-center">
        {hint}
      </Text>
      <View className="mt-2">{action && <Button small {...action} />}</View>
    </Card>
  );
}
