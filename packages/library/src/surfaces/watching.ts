import { z } from "zod";

import { addTitle, resumeTitle, startWatching } from "../actions/choices";
import type { TitleAction } from "../actions/title-action";
import type { TitleView } from "../title-view";
import { entryOf, entrySchema } from "./entry";

const MINUTE_MS = 60_000;
/** For a title whose runtime the catalog lacks. */
const USUAL_MINUTES = { movie: 120, show: 45 };

/** "Watching now": a viewing with a start and an end. */
export const watchingSchema = entrySchema.extend({
  version: z.literal(1),
  startedAt: z.number(),
  endsAt: z.number(),
});
export type Watching = z.infer<typeof watchingSchema>;

/** A movie that is out, or a show with a next episode. */
export const canWatchNow = ({ title, unreleased, next }: TitleView) =>
  title.type === "movie" ? !unreleased : !!next;

export function watchingOf(view: TitleView, now: number): Watching {
  const entry = entryOf(view, view.next);
  const minutes = entry.minutes || USUAL_MINUTES[view.title.type];
  return { ...entry, version: 1, startedAt: now, endsAt: now + minutes * MINUTE_MS };
}

/** What is being watched belongs in the queue, so that it is not lost if it is never marked. */
export const putInQueue: TitleAction = (view, context) => {
  if (view.status === "dropped") return resumeTitle(view, context);
  const unstarted = view.title.type === "show" && (view.status ?? "planned") === "planned";
  return (unstarted ? startWatching : addTitle)(view, context);
};

/** Rounded up, so it is 0 only once the time is up. */
export const minutesLeft = ({ startedAt, endsAt }: Watching, now: number) =>
  Math.max(0, Math.ceil((endsAt - Math.max(now, startedAt)) / MINUTE_MS));

/** How long until `minutesLeft` next changes. */
export const untilNextMinute = ({ endsAt }: Watching, now: number) =>
  now < endsAt ? (endsAt - now) % MINUTE_MS || MINUTE_MS : undefined;
