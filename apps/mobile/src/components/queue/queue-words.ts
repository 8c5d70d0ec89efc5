import { plural, t } from "@lingui/core/macro";

import { formatDay, formatDuration, formatEpisodeCode, formatNumber } from "@tracker/i18n/format";
import { type Highlight, highlightsOf } from "@tracker/library/highlights";
import { isQueued } from "@tracker/library/queue";
import { nextRuntime, providersOf } from "@tracker/library/queue-filters";
import type { TrackedTitle } from "@tracker/library/title-view";

export const dotted = (...parts: (string | number | false | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

export const highlightLabel = (highlight: Highlight) =>
  ({ new: t`New`, premiere: t`Premiere`, finale: t`Finale` })[highlight];

/** Past this many hours, minutes are noise. */
const MANY_HOURS = 10;

export function timeLeft(minutes: number) {
  const hours = formatNumber(Math.round(minutes / 60));
  return minutes >= MANY_HOURS * 60 ? t`${hours} h` : formatDuration(minutes);
}

function leftLine({ progress: { total, watched, minutesLeft } }: TrackedTitle) {
  if (watched === total) return plural(total, { one: "# episode", other: "All # episodes" });
  const [count, time] = [formatNumber(total - watched), timeLeft(minutesLeft)];
  return minutesLeft > 0 ? t`${count} left, ${time}` : t`${count} left`;
}

function finishedLine({ title, caughtUp }: TrackedTitle) {
  if (title.type === "movie") return t`Watched`;
  return caughtUp ? t`You're caught up` : t`You finished it`;
}

/** What a row or a card says about a queued title, or one that was just finished. */
export function queueWords(item: TrackedTitle, today: string, region: string) {
  const { title, next, rating } = item;
  const finished = !isQueued(item);
  const runtime = nextRuntime(item);
  const date = item.unreleased && formatDay(title.releaseDate ?? String(title.year));
  const highlights = finished ? [] : highlightsOf(item, today);
  const words = {
    /** Set off in the accent colour before `subject`. */
    lead: finished
      ? finishedLine(item)
      : next
        ? formatEpisodeCode(next)
        : date
          ? t`Out ${date}`
          : undefined,
    subject:
      finished || date ? "" : next ? next.name : dotted(t`Movie`, title.year, title.genres[0]),
    facts: finished
      ? rating
        ? t`You rated it ${rating} out of 10`
        : t`How was it? Rate it`
      : dotted(
          item.rewatching && t`Rewatch`,
          runtime && formatDuration(runtime),
          providersOf(item, region)[0],
        ),
    left: title.type === "show" ? leftLine(item) : undefined,
  };
  const spoken = [
    title.name,
    words.lead,
    words.subject,
    ...highlights.map(highlightLabel),
    words.facts,
    words.left,
  ];
  return { ...words, finished, highlights, label: spoken.filter(Boolean).join(", ") };
}

export type QueueWords = ReturnType<typeof queueWords>;
