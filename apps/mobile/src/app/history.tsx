import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";

import { HistoryList } from "@/components/history/history-list";
import { OnceRead } from "@/components/library/once-read";
import { Screen } from "@/components/shell/screen";

export default function HistoryRoute() {
  const { t } = useLingui();
  const { title } = useLocalSearchParams<{ title?: string }>();
  return (
    <Screen title={t`History`}>
      <OnceRead>
        <HistoryList titleId={title} />
      </OnceRead>
    </Screen>
  );
}
