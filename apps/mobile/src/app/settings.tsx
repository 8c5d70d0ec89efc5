import { useLingui } from "@lingui/react/macro";

import { AccountSection } from "@/components/account/account-section";
import { DataSection } from "@/components/account/data-section";
import { OptInSection } from "@/components/account/opt-in-section";
import { SyncSection } from "@/components/account/sync-section";
import { HomeSettings } from "@/components/home/home-settings";
import { ReminderSettings } from "@/components/reminders/reminder-settings";
import { DeviceSection } from "@/components/settings/device-section";
import { Screen, ScreenScroll } from "@/components/shell/screen";
import { WidgetSettings } from "@/components/surfaces/widget-settings";
import { TransferSection } from "@/components/transfer/transfer-section";

export default function SettingsRoute() {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <ScreenScroll>
        <AccountSection />

        <SyncSection />

        <OptInSection />

        <ReminderSettings />

        <HomeSettings />

        <WidgetSettings />

        <DeviceSection />

        <TransferSection />

        <DataSection />
      </ScreenScroll>
    </Screen>
  );
}
