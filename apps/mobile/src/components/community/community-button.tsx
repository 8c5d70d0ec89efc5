import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { listPages } from "@/state/community/queries";
import { libraryReadAtom } from "@/state/library/atoms";
import { queryClient } from "@/state/query-client";

import { preloadScreens } from "./lazy-screen";

/** As the finger comes down, so that the first lists are on their way when it lifts. */
const askForLists = () => void queryClient.prefetchInfiniteQuery(listPages("popular"));

export function CommunityButton() {
  const { t } = useLingui();
  const launchIsOver = useAtomValue(libraryReadAtom);
  useEffect(() => {
    if (launchIsOver) preloadScreens();
  }, [launchIsOver]);
  return (
    <IconButton
      label={t`Community`}
      icon={IconUsers}
      onPressIn={askForLists}
      onPress={() => router.push("/community")}
    />
  );
}
