import { plural, t } from "@lingui/core/macro";

import { formatDay, formatInstant } from "@tracker/i18n/format";
import { addDays, airDay, type Moment } from "@tracker/library/aired";
import { type Expected, type Snapshot, snapshotAt } from "@tracker/library/surfaces/snapshot";

import { entryDetail, entryKind } from "./entry-words";
import { appLink, titleLink } from "./links";

/** As app.json names them. A placed widget is lost if its name changes. */
export const WIDGET_NAMES = ["UpNext", "ComingUp"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

/** The most that a medium widget has room for. */
const MOST_ITEMS = 4;

export interface FaceItem {
  name: string;
  detail: string;
  link: string;
  day?: string;
  time?: string;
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

const formattedTimes = new WeakMap<Expected["due"], string>();

/** Formatting is slow, and a timeline says the same time in many of its faces. */
function timeWords(due: Expected["due"]) {
  if (due.airsAt && !formattedTimes.has(due))
    formattedTimes.set(due, formatInstant(due.airsAt, { timeStyle: "short" }));
  return formattedTimes.get(due);
}

function expectedItem(entry: Expected, today: string): FaceItem {
  const { name, titleId, due, episodeCount } = entry;
  return {
    name,
    link: titleLink(titleId),
    detail: episodeCount > 1 ? plural(episodeCount, { other: "# episodes" }) : entryKind(entry),
    day: dayWords(airDay(due) ?? "", today),
    time: timeWords(due),
  };
}

const upNextFace = ({ upNext }: Snapshot): Face => ({
  heading: t`Up Next`,
  items: upNext.slice(0, MOST_ITEMS).map((entry) => ({
    name: entry.name,
    link: titleLink(entry.titleId),
    detail: entryDetail(entry),
    progress: entry.progress,
  })),
  empty: { name: t`Nothing queued`, detail: t`Find something to watch`, link: appLink("search") },
});

const comingUpFace = ({ comingUp, hasMore }: Snapshot, today: string): Face => ({
  heading: t`Coming Up`,
  items: comingUp.slice(0, MOST_ITEMS).map((entry) => expectedItem(entry, today)),
  empty: {
    name: hasMore ? t`More to come` : t`No dates yet`,
    detail: hasMore ? t`Open the app to see what` : t`New episodes will show here`,
    link: appLink("coming-up"),
  },
});

export function faceOf(name: WidgetName, snapshot: Snapshot, moment: Moment): Face {
  const current = snapshotAt(snapshot, moment);
  return name === "UpNext" ? upNextFace(current) : comingUpFace(current, moment.today);
}
