import { plural, t } from "@lingui/core/macro";

import { formatDay, formatInstant } from "@tracker/i18n/format";
import { addDays, airDay, type Moment } from "@tracker/library/aired";
import { type Expected, type Snapshot, snapshotAt } from "@tracker/library/surfaces/snapshot";

import { entryDetail, entryKind } from "./entry-words";
import { appLink, titleLink } from "./links";

/** As app.json names them. A placed widget is lost if its name changes. */
export const WIDGET_NAMES = ["UpNext", "ComingUp"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface FaceItem {
  name: string;
  detail: string;
  link: string;
  day?: string;
  progress?: { watched: number; total: number };
}

/** What a widget says at one moment. */
export interface Face {
  heading: string;
  items: FaceItem[];
  /** Shown when there are no items. */
  empty: FaceItem;
}

function dayWords(day: string, today: string) {
  if (day === today) return t`Today`;
  if (day === addDays(today, 1)) return t`Tomorrow`;
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(
    day,
    thisYear ? { weekday: "short", month: "short", day: "numeric" } : undefined,
  );
}

function expectedItem(entry: Expected, today: string): FaceItem {
  const { name, titleId, due, episodeCount } = entry;
  const what = episodeCount > 1 ? plural(episodeCount, { other: "# episodes" }) : entryKind(entry);
  const time = due.airsAt && formatInstant(due.airsAt, { timeStyle: "short" });
  return {
    name,
    link: titleLink(titleId),
    day: dayWords(airDay(due) ?? "", today),
    detail: time ? `${what} · ${time}` : what,
  };
}

export function facesOf(snapshot: Snapshot, moment: Moment): Record<WidgetName, Face> {
  const { upNext, comingUp, hasMore } = snapshotAt(snapshot, moment);
  return {
    UpNext: {
      heading: t`Up Next`,
      items: upNext.map((entry) => ({
        name: entry.name,
        link: titleLink(entry.titleId),
        detail: entryDetail(entry),
        progress: entry.progress,
      })),
      empty: {
        name: t`Nothing queued`,
        detail: t`Find something to watch`,
        link: appLink("search"),
      },
    },
    ComingUp: {
      heading: t`Coming Up`,
      items: comingUp.map((entry) => expectedItem(entry, moment.today)),
      empty: {
        name: hasMore ? t`More to come` : t`No dates yet`,
        detail: hasMore ? t`Open the app to see what` : t`New episodes and releases go here`,
        link: appLink("coming-up"),
      },
    },
  };
}
