import { useLingui } from "@lingui/react/macro";

import { NotInterested } from "@/components/assistant/not-interested";
import { Screen } from "@/components/shell/screen";

export default function NotInterestedRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Not interested`}>
      <NotInterested />
    </Screen>
  );
}
