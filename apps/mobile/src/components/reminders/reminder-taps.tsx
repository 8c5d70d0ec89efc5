import { router } from "expo-router";
import { useEffect } from "react";

import { onReminderTap } from "@/platform/notifier";

/** Opens a tapped reminder's title. It is mounted beside the navigator, which a launch must wait for. */
export function ReminderTaps() {
  useEffect(
    () => onReminderTap((id) => router.push({ pathname: "/title/[id]", params: { id } })),
    [],
  );
  return null;
}
