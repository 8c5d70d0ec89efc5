import { t } from "@lingui/core/macro";

import { formatDuration, formatEpisodeCode } from "@tracker/i18n/format";
import type { Entry } from "@tracker/library/surfaces/entry";

/** "S1E2", or "Movie". */
export const entryKind = ({ episode }: Entry) => (episode ? formatEpisodeCode(episode) : t`Movie`);

/** "Breaking Bad S1E2", or "Heat". */
export const entryName = ({ name, episode }: Entry) =>
  episode ? `${name} ${formatEpisodeCode(episode)}` : name;

/** "S1E2 · 47 min". */
export const entryDetail = (entry: Entry) =>
  entry.minutes ? `${entryKind(entry)} · ${formatDuration(entry.minutes)}` : entryKind(entry);

export function timeLeftWords(minutes: number) {
  const time = formatDuration(minutes);
  return minutes > 0 ? t`${time} left` : t`Time's up`;
}
