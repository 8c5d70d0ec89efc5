import { useLingui } from "@lingui/react/macro";

import { Screen, ScreenScroll } from "@/components/shell/screen";
import { OutsideTracker } from "@/components/transfer/outside-tracker";

export default function OutsideTrackerRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Outside tracker`}>
      <ScreenScroll>
        <OutsideTracker />
      </ScreenScroll>
    </Screen>
  );
}
