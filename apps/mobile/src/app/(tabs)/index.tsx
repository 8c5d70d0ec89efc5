import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { Home } from "@/components/home/home";
import { HeaderMenu } from "@/components/shell/header-menu";
import { Screen } from "@/components/shell/screen";

export default function HomeRoute() {
  const { t } = useLingui();
  // A link to another screen mounts Home behind it, where it would only slow that screen down.
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  return (
    <Screen tab title={t`Home`} actions={<HeaderMenu />}>
      {visited && <Home />}
    </Screen>
  );
}
