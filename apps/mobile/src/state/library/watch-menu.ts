import { t } from "@lingui/core/macro";
import IconBroadcast from "@tabler/icons-react-native/IconBroadcast";
import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconCalendarQuestion from "@tabler/icons-react-native/IconCalendarQuestion";
import IconTrash from "@tabler/icons-react-native/IconTrash";

import { formatEpisodeCode, formatInstant } from "@tracker/i18n/format";
import { changeWatchDate, removeWatch } from "@tracker/library/actions/rewatches";
import { addDays, airDay, isFullDate, localDate, timeOnDate } from "@tracker/library/aired";
import type { KnownTitle } from "@tracker/library/store/editor";
import type { Watch } from "@tracker/library/watches";

import { currentMoment } from "../clock";
import { showMenu } from "../menu";
import { command, offered } from "./command";
import { showDialog } from "./dialog";
import { perform } from "./perform";

/** "Watched Mar 4, 2026", or that the date is unknown. */
export function watchLabel({ at, isRewatch }: Watch): string {
  if (at === null) return isRewatch ? t`Rewatched, date unknown` : t`Watched, date unknown`;
  const date = formatInstant(at);
  return isRewatch ? t`Rewatched ${date}` : t`Watched ${date}`;
}

/** Changes the date of one watch, or removes it. */
export function showWatchMenu(title: KnownTitle, watch: Watch) {
  const { now, today } = currentMoment();
  const name = watch.episode ? `${title.name} ${formatEpisodeCode(watch.episode)}` : title.name;
  const moveTo = (at: number | null) =>
    perform(title, changeWatchDate(watch.key, at), () => watchLabel({ ...watch, at }));
  const [watchedOn, yesterday] = [watch.at === null ? "" : localDate(watch.at), addDays(today, -1)];
  const cameOut = watch.episode
    ? airDay(watch.episode)
    : title.type === "movie"
      ? title.releaseDate
      : undefined;
  showMenu({
    title: name,
    message: watchLabel(watch),
    items: offered([
      watchedOn !== today && command(t`Today`, IconCalendar, () => moveTo(now)),
      watchedOn !== yesterday &&
        command(t`Yesterday`, IconCalendar, () => moveTo(timeOnDate(yesterday))),
      isFullDate(cameOut) &&
        cameOut < yesterday &&
        command(t`The day it came out`, IconBroadcast, () => moveTo(timeOnDate(cameOut))),
      command(t`Another date`, IconCalendarEvent, () =>
        showDialog({ kind: "date", at: watch.at, onPick: moveTo }),
      ),
      watch.at !== null && command(t`Date unknown`, IconCalendarQuestion, () => moveTo(null)),
      {
        ...command(t`Remove this watch`, IconTrash, () =>
          perform(title, removeWatch(watch.key), () => t`Removed one watch of ${name}`),
        ),
        destructive: true,
      },
    ]),
  });
}

/** Leads to the menu of one of an item's watches, asking which when there are several. */
export const changeDateAction = (title: KnownTitle, watches: readonly Watch[]) =>
  command(t`Change watch date`, IconCalendarEvent, () => {
    const [only, second] = watches;
    if (only && !second) return showWatchMenu(title, only);
    const items = watches.map((watch, index) => {
      const [ordinal, total] = [index + 1, watches.length];
      return {
        label: watchLabel(watch),
        hint: t`${ordinal} of ${total}`,
        onPress: () => showWatchMenu(title, watch),
      };
    });
    showMenu({ title: t`Which watch?`, items });
  });
