import { useLingui } from "@lingui/react/macro";

import { DeviceSection } from "@/components/settings/device-section";
import { Screen, ScreenScroll } from "@/components/shell/screen";

export default function SettingsRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <ScreenScroll>
        {/* account */}

        {/* sync */}

        {/* reminders */}

        {/* home */}

        <DeviceSection />

        {/* widgets */}

        {/* import and export */}

        {/* your data */}
      </ScreenScroll>
    </Screen>
  );
}
