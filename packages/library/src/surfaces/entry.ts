import { z } from "zod";

import type { Episode } from "@tracker/contract/titles";

import { addWatch } from "../actions/marks";
import type { TitleAction } from "../actions/title-action";
import { comparePositions } from "../title-facts";
import { type TitleView, watchesOf } from "../title-view";

/** One particular viewing of a movie or an episode, which can be marked long after it was offered. */
export const viewingSchema = z.object({
  titleId: z.string(),
  /** Absent for a movie. */
  episode: z.object({ id: z.string(), season: z.int(), number: z.int() }).optional(),
  /** How often it had been watched before this viewing. */
  earlierWatches: z.int().min(0),
});
export type Viewing = z.infer<typeof viewingSchema>;

/** All that is said outside the app about a viewing. It has no episode name or synopsis, which can spoil. */
export const entrySchema = viewingSchema.extend({
  name: z.string(),
  minutes: z.number().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export function entryOf(view: TitleView, episode: Episode | undefined): Entry {
  return {
    titleId: view.id,
    name: view.title.name,
    episode: episode && { id: episode.id, season: episode.season, number: episode.number },
    minutes: episode?.runtimeMin ?? view.title.runtimeMin,
    earlierWatches: watchesOf(view, episode).length,
  };
}

/** As a stored watch finds its episode: by id, and else by position. */
function findEpisode({ title }: TitleView, named: NonNullable<Viewing["episode"]>) {
  return (
    title.episodes.find(({ id }) => id === named.id) ??
    title.episodes.find((episode) => comparePositions(episode, named) === 0)
  );
}

/** Whether the title is still in the library, and the viewing has not been marked by any means. */
export function isUnmarked(view: TitleView, viewing: Viewing): boolean {
  const episode = viewing.episode && findEpisode(view, viewing.episode);
  const exists = view.title.type === "movie" ? !viewing.episode : !!episode;
  return !!view.status && exists && watchesOf(view, episode).length <= viewing.earlierWatches;
}

/** Marks that viewing once, wherever the queue has moved since. */
export const markViewing =
  (viewing: Viewing, at: number): TitleAction =>
  (view, context) => {
    if (!isUnmarked(view, viewing)) return undefined;
    const episode = viewing.episode && findEpisode(view, viewing.episode);
    return addWatch(episode, Math.min(at, context.moment.now))(view, context);
  };
