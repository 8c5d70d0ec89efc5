import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";

import type { Notifier } from "@tracker/library/reminders/notifier";

const CHANNEL = "releases";

/** Android files notifications under a channel, and asks for permission only once one exists. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Release reminders`,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const notifier: Notifier = {
  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? "granted" : "denied";
  },
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  async schedule({ id, titleId, fireAt, heading, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: heading, body, data: { titleId }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};

/** Calls `open` for a tapped reminder, the one that launched the app included. Returns how to stop. */
export function onReminderTap(open: (titleId: string) => void) {
  // Without a handler, a reminder that comes while the app is in front is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  function respond(response: Notifications.NotificationResponse | null) {
    const titleId = response?.notification.request.content.data?.titleId;
    if (typeof titleId !== "string") return;
    Notifications.clearLastNotificationResponse();
    open(titleId);
  }
  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => subscription.remove();
}
