import { t } from "@lingui/core/macro";

import type { ShelfTitle } from "@tracker/contract/shelves";
import { formatDay } from "@tracker/i18n/format";

/** Why a title is on its shelf: when it arrives, or who is in it. */
export function shelfCaption({ arrival, person, year }: ShelfTitle, today: string) {
  if (person) return `${person} · ${year}`;
  if (!arrival) return undefined;
  const { date, season } = arrival;
  const thisYear = date.startsWith(today.slice(0, 4));
  const day =
    date === today
      ? t`Today`
      : formatDay(date, thisYear ? { month: "short", day: "numeric" } : undefined);
  return season ? t`${day} · Season ${season}` : day;
}
