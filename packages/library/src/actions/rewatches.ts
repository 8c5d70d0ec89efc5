import type { Episode } from "@tracker/contract/titles";

import { slotOfKey } from "../merge";
import { type TitleView, watchesOf } from "../title-view";
import { SERIES_SLOT, seriesRewatches, type Watch } from "../watches";
import { erased, unmarkEpisode } from "./marks";
import type { TitleAction } from "./title-action";

/** Takes back the latest rewatch of an episode or the movie, never its first watch. */
export const removeRewatch =
  (episode?: Episode): TitleAction =>
  (view) => {
    const latest = watchesOf(view, episode).at(-1);
    return latest?.isRewatch ? { entries: erased([latest]) } : undefined;
  };

const findWatch = (view: TitleView, key: string) => view.watches.find((watch) => watch.key === key);

const sameItem = (a: Watch, b: Watch) =>
  a.episode === b.episode && (!!a.episode || slotOfKey(a.key) === slotOfKey(b.key));

/** Removes one watch. Removing an episode's only watch unmarks it. */
export const removeWatch =
  (key: string): TitleAction =>
  (view, context) => {
    const watch = findWatch(view, key);
    if (!watch) return undefined;
    if (watch.episode && watchesOf(view, watch.episode).length === 1)
      return unmarkEpisode(watch.episode)(view, context);
    return { entries: erased([watch]) };
  };

/** Gives one watch another date, or `null` for unknown. */
export const changeWatchDate =
  (key: string, at: number | null): TitleAction =>
  (view) => {
    const watch = findWatch(view, key);
    const stored = view.record?.entries ?? {};
    const before = stored[key]?.[1];
    if (!watch || !before) return undefined;
    // Moved next to another device's first watch, it must not turn into a copy of it.
    const besideAFirst = view.watches.some(
      (other) => other !== watch && sameItem(other, watch) && !stored[other.key]?.[1]?.again,
    );
    return {
      entries: {
        ...erased([watch]),
        [key]: { ...before, at, again: before.again ?? (besideAFirst || undefined) },
      },
    };
  };

/** Adds one to a completed show's series count. */
export const rewatchSeries: TitleAction = (view, { moment, newId }) =>
  view.status === "completed" && view.title.type === "show"
    ? {
        entries: { [`${SERIES_SLOT}/${newId()}`]: { at: moment.now } },
        fields: { following: null },
      }
    : undefined;

export const removeSeriesRewatch: TitleAction = (view) => {
  const latest = seriesRewatches(view.record).at(-1);
  return latest && { entries: erased([latest]) };
};

/** Has the queue follow the latest series rewatch episode by episode, or stop following it. */
export const followRewatch =
  (follow: boolean): TitleAction =>
  (view) => {
    const latest = seriesRewatches(view.record).at(-1);
    return (
      latest && { fields: { following: follow ? latest.key.slice(SERIES_SLOT.length + 1) : null } }
    );
  };
