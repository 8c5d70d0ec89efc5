import { t } from "@lingui/core/macro";

import { formatEpisodeCode } from "@tracker/i18n/format";
import type { Release } from "@tracker/library/reminders/releases";

/** A reminder's text, under its title's name. */
export function reminderText({ episodes, timed }: Release): string {
  if (!episodes) return t`Out today`;
  const { first, count, wholeSeason } = episodes;
  const { season } = first;
  const code = formatEpisodeCode(first);
  if (wholeSeason) return timed ? t`Season ${season} is complete` : t`Season ${season} ends today`;
  if (count === 1) return timed ? t`${code} is out` : t`${code} is out today`;
  return timed
    ? t`${count} new episodes are out, from ${code}`
    : t`${count} new episodes are out today, from ${code}`;
}

/** A calendar event's name. */
export function releaseName({ titleName, episodes }: Release): string {
  if (!episodes) return titleName;
  const { count } = episodes;
  const code = formatEpisodeCode(episodes.first);
  return count === 1 ? t`${titleName} ${code}` : t`${titleName}: ${count} episodes from ${code}`;
}
