import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";

import { OnceRead } from "@/components/library/once-read";
import { RecapReport } from "@/components/recap/recap-report";
import { Screen } from "@/components/shell/screen";

export default function RecapRoute() {
  const { t } = useLingui();
  const { year } = useLocalSearchParams<{ year: string }>();
  return (
    <Screen title={t`Yearly recap`}>
      <OnceRead>
        <RecapReport year={Number(year)} />
      </OnceRead>
    </Screen>
  );
}
