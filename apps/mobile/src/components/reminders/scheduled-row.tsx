import { useLingui } from "@lingui/react/macro";
import IconListDetails from "@tabler/icons-react-native/IconListDetails";
import { router } from "expo-router";
import { useAtomValue } from "jotai";

import { Row } from "@/components/ui/row-group";
import { reminderRowsAtom } from "@/state/collection/reminders";
import { showMenu } from "@/state/menu";
import { formatInstant, formatNumber } from "@tracker/i18n/format";

/** How many reminders are pending, and a sheet that lists them. */
export function ScheduledRow() {
  const { t } = useLingui();
  const pending = useAtomValue(reminderRowsAtom).filter(({ sent }) => !sent);
  const list = () =>
    showMenu({
      title: t`Scheduled reminders`,
      message: pending.length ? undefined : t`Nothing that you're waiting for has a date yet`,
      items: pending.map(({ titleId: id, heading, body, fireAt }) => ({
        label: heading,
        hint: `${formatInstant(fireAt, { dateStyle: "medium", timeStyle: "short" })} · ${body}`,
        onPress: () => router.push({ pathname: "/title/[id]", params: { id } }),
      })),
    });
  return (
    <Row
      icon={IconListDetails}
      label={t`Scheduled`}
      value={formatNumber(pending.length)}
      onPress={list}
    />
  );
}
