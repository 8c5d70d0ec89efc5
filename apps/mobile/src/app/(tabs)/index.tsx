import { useLingui } from "@lingui/react/macro";

import { Home } from "@/components/home/home";
import { HeaderMenu } from "@/components/shell/header-menu";
import { Screen } from "@/components/shell/screen";

export default function HomeRoute() {
  const { t } = useLingui();
  return (
    <Screen tab title={t`Home`} actions={<HeaderMenu />}>
      <Home />
    </Screen>
  );
}
