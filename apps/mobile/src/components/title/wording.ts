import { t } from "@lingui/core/macro";

import type { CreditRole, Episode, TitleSummary } from "@tracker/contract/titles";
import { formatDay } from "@tracker/i18n/format";
import { airDay } from "@tracker/library/aired";
import type { TrackedTitle } from "@tracker/library/title-view";

const typeLabel = ({ type }: Pick<TitleSummary, "type">) => (type === "movie" ? t`Movie` : t`Show`);

export function statusLabel({ status, caughtUp }: Pick<TrackedTitle, "status" | "caughtUp">) {
  if (caughtUp) return t`Caught up`;
  return {
    planned: t`Planned`,
    watching: t`Watching`,
    completed: t`Completed`,
    dropped: t`Dropped`,
  }[status];
}

export const statusTone = ({ status }: Pick<TrackedTitle, "status">) =>
  status === "dropped" ? "quiet" : status;

/** "Movie · 1995". A private title's year may be unknown. */
export const typeAndYear = (title: Pick<TitleSummary, "type" | "year">) =>
  [typeLabel(title), title.year].filter(Boolean).join(" · ");

/** All that a card or a row says, as one label for screen readers. */
export const spokenTitle = (
  title: TitleSummary,
  tracked: TrackedTitle | undefined,
  ...more: (string | undefined)[]
) =>
  [title.name, typeLabel(title), title.year, tracked && statusLabel(tracked), ...more]
    .filter(Boolean)
    .join(", ");

export const seasonLabel = (season: number) => (season === 0 ? t`Specials` : t`Season ${season}`);

export const episodeName = ({ name, number }: { name: string; number: number }) =>
  name || t`Episode ${number}`;

export const roleLabel = (role: CreditRole) =>
  ({ cast: t`Cast`, director: t`Director`, writer: t`Writer`, creator: t`Creator` })[role];

export function airLabel(episode: Episode, aired: boolean) {
  const day = airDay(episode);
  const date = day && formatDay(day);
  if (aired) return date;
  return date ? t`Airs ${date}` : t`Date to be announced`;
}
