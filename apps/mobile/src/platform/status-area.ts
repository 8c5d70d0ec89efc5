import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";

import { colors } from "@/theme/colors";
import { entryName } from "@/widgets/entry-words";
import { formatInstant } from "@tracker/i18n/format";

import type { StatusArea } from "./surface-types";

/** Both the channel and the notification. One notification replaces another of the same id. */
const ID = "watching-now";

/** Android's ongoing notification. It names the time of the end, which stays true with no updates. */
export const statusArea: StatusArea = {
  async start(watching) {
    await Notifications.setNotificationChannelAsync(ID, {
      name: t`Watching now`,
      importance: Notifications.AndroidImportance.LOW,
      showBadge: false,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return;
    const end = formatInstant(watching.endsAt, { timeStyle: "short" });
    const content = {
      title: entryName(watching),
      data: { titleId: watching.titleId },
      color: colors.accent,
      sound: false,
    };
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { ...content, body: t`Watching until ${end}`, sticky: true, autoDismiss: false },
      trigger: { channelId: ID },
    });
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { ...content, body: t`Finished? Open the app to mark it watched.` },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: watching.endsAt,
        channelId: ID,
      },
    });
  },
  async end() {
    await Notifications.cancelScheduledNotificationAsync(ID);
    await Notifications.dismissNotificationAsync(ID);
  },
};
