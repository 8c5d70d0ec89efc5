import { useLingui } from "@lingui/react/macro";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconCalendarDown from "@tabler/icons-react-native/IconCalendarDown";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import { useAtomValue } from "jotai";
import { Linking, Platform } from "react-native";

import { Row, RowGroup, SwitchRow } from "@/components/ui/row-group";
import { remindersStateAtom, switchReminders } from "@/state/collection/reminders";
import { saveCalendar } from "@/state/collection/save-calendar";

import { CadenceRow } from "./cadence-row";
import { ScheduledRow } from "./scheduled-row";

export function ReminderSettings() {
  const { t } = useLingui();
  const state = useAtomValue(remindersStateAtom);
  const inBrowser = Platform.OS === "web";
  return (
    <RowGroup
      title={t`Reminders`}
      footer={inBrowser ? t`In a browser, reminders come only while this app is open.` : undefined}
    >
      <SwitchRow
        icon={IconBell}
        label={t`Release reminders`}
        hint={
          state === "blocked"
            ? t`Allow notifications in system settings`
            : t`New episodes of your shows, and planned movies`
        }
        on={state === "on"}
        onChange={(on) => void switchReminders(on)}
      />
      {state === "blocked" && !inBrowser && (
        <Row
          icon={IconSettings}
          label={t`Open system settings`}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {state === "on" && <CadenceRow />}
      {state === "on" && <ScheduledRow />}
      <Row
        icon={IconCalendarDown}
        label={t`Save upcoming releases`}
        hint={t`An iCalendar file for your calendar app`}
        onPress={() => void saveCalendar()}
      />
    </RowGroup>
  );
}
