import { useLingui } from "@lingui/react/macro";

import { HistoryButton } from "@/components/history/history-button";
import { OnceRead } from "@/components/library/once-read";
import { Screen } from "@/components/shell/screen";
import { StatsReport } from "@/components/stats/stats-report";

export default function StatsRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Stats`} actions={<HistoryButton />}>
      <OnceRead>
        <StatsReport />
      </OnceRead>
    </Screen>
  );
}
