import { z } from "zod";

import { addDays, airDay, airedByItself, dueDate, type Moment, momentAt } from "../aired";
import type { Arrival } from "../coming-up";
import { buildQueue, type QueueSort, UP_NEXT_LENGTH } from "../queue";
import type { TrackedTitle } from "../title-view";
import { entryOf, entrySchema } from "./entry";

const MOST_ARRIVALS = 10;

const dueSchema = z.object({ airDate: z.string().optional(), airsAt: z.string().optional() });

const queuedSchema = entrySchema.extend({
  /** Of a show's episodes. */
  progress: z.object({ watched: z.int(), total: z.int() }).optional(),
  /** Set on one that joins the queue only then. */
  due: dueSchema.optional(),
});

const expectedSchema = entrySchema.extend({ due: dueSchema, episodeCount: z.int() });
export type Expected = z.infer<typeof expectedSchema>;

/** All that widgets and the watch are told. It holds dates, and never words such as "Tomorrow". */
export const snapshotSchema = z.object({
  version: z.literal(1),
  upNext: z.array(queuedSchema),
  comingUp: z.array(expectedSchema),
  /** Whether more is coming than `comingUp` has room for. */
  hasMore: z.boolean(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

function dueOf({ day, episodes: [first] }: Arrival): Expected["due"] {
  return first?.airsAt ? { airsAt: first.airsAt } : { airDate: day };
}

/** A planned movie, or a show that the viewer has caught up on. */
const joinsQueue = ({ item }: Arrival) =>
  item.unreleased || (!item.next && item.status !== "planned");

/** A title as it will stand in the queue once this has arrived. */
function arrived({ item, episodes }: Arrival): TrackedTitle {
  if (item.unreleased) return { ...item, unreleased: false };
  const progress = { ...item.progress, total: item.progress.total + episodes.length };
  return { ...item, status: "watching", next: episodes[0], progress };
}

export function snapshotOf(
  queue: readonly TrackedTitle[],
  allArrivals: readonly Arrival[],
  sort: QueueSort,
): Snapshot {
  const arrivals = allArrivals.slice(0, MOST_ARRIVALS);
  // Reversed, so that each title is left with its first arrival.
  const joining = new Map(
    arrivals
      .filter(joinsQueue)
      .reverse()
      .map((arrival) => [arrival.item.id, arrival]),
  );
  const ready = queue.slice(0, UP_NEXT_LENGTH).filter((item) => !item.unreleased);
  return {
    version: 1,
    upNext: buildQueue([...ready, ...[...joining.values()].map(arrived)], sort).map((item) => {
      const { watched, total } = item.progress;
      const arrival = joining.get(item.id);
      return {
        ...entryOf(item, item.next),
        progress: item.next && { watched, total },
        due: arrival && dueOf(arrival),
      };
    }),
    comingUp: arrivals.map((arrival) => ({
      ...entryOf(arrival.item, arrival.episodes[0]),
      due: dueOf(arrival),
      episodeCount: arrival.episodes.length,
    })),
    hasMore: allArrivals.length > arrivals.length,
  };
}

export const EMPTY_SNAPSHOT: Snapshot = { version: 1, upNext: [], comingUp: [], hasMore: false };

/** The snapshot as it reads at a later moment: what has aired since has left Coming Up for Up Next. */
export function snapshotAt(snapshot: Snapshot, moment: Moment): Snapshot {
  return {
    ...snapshot,
    upNext: snapshot.upNext
      .filter(({ due }) => !due || airedByItself(due, moment))
      .slice(0, UP_NEXT_LENGTH),
    comingUp: snapshot.comingUp.filter(({ due }) => !airedByItself(due, moment)),
  };
}

/** A date and time without an offset is read in the device's zone. */
const startOf = (date: string) => new Date(`${date}T00:00:00`).getTime();

/** Now, and each later moment at which something becomes tomorrow's, today's or out. */
export function turningPoints({ comingUp }: Snapshot, now: number): Moment[] {
  const times = comingUp.flatMap(({ due }) => {
    const day = dueDate(airDay(due) ?? "");
    return [startOf(addDays(day, -1)), startOf(day), due.airsAt ? Date.parse(due.airsAt) : now];
  });
  return [now, ...new Set(times.filter((time) => time > now))].sort((a, b) => a - b).map(momentAt);
}
