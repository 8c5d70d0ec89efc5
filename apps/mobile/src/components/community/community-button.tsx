import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";

import { IconButton } from "@/components/ui/icon-button";
import { listPages } from "@/state/community/queries";
import { queryClient } from "@/state/query-client";

import { preloadScreens } from "./lazy-screen";

/** The first lists would otherwise be asked for only once the screen's code has come. */
function preload() {
  preloadScreens();
  void queryClient.prefetchInfiniteQuery(listPages("popular"));
}

export function CommunityButton() {
  const { t } = useLingui();
  return (
    <IconButton
      label={t`Community`}
      icon={IconUsers}
      onPressIn={preload}
      onPress={() => router.push("/community")}
    />
  );
}
