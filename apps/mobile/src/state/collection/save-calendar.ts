import { t } from "@lingui/core/macro";

import { saveFile } from "@/platform/save-file";
import { upcomingReleases } from "@tracker/library/reminders/releases";

import { library } from "../library/library";
import { showToast } from "../toast";
import { releaseName } from "./release-words";

export async function saveCalendar() {
  await library.open();
  const releases = upcomingReleases(library.titles(), "episode", Date.now());
  if (releases.length === 0)
    return showToast({ message: t`Nothing that you're waiting for has a date yet` });
  try {
    const { calendarFile } = await import("@tracker/library/reminders/calendar-file");
    const content = calendarFile(releases, releaseName, Date.now());
    await saveFile({ name: "upcoming-releases.ics", mimeType: "text/calendar", content });
  } catch {
    showToast({ tone: "error", message: t`The calendar file couldn't be saved. Try again.` });
  }
}
