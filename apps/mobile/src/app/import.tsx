import { useLingui } from "@lingui/react/macro";

import { Screen, ScreenScroll } from "@/components/shell/screen";
import { ImportSteps } from "@/components/transfer/import-steps";

export default function ImportRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Import`}>
      <ScreenScroll>
        <ImportSteps />
      </ScreenScroll>
    </Screen>
  );
}
