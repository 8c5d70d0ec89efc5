import { dateOfDay, dayCounter } from "./stats/calendar-days";
import type { TrackedTitle } from "./title-view";
import type { Watch } from "./watches";

export interface HistoryEntry {
  view: TrackedTitle;
  watch: Watch;
}

export interface HistoryDay {
  /** On the viewer's calendar. Absent for the watches whose date is unknown. */
  date?: string;
  entries: HistoryEntry[];
}

const latestFirst = ({ view: a, watch: x }: HistoryEntry, { view: b, watch: y }: HistoryEntry) =>
  (y.at ?? 0) - (x.at ?? 0) ||
  (a === b ? 0 : a.id < b.id ? -1 : 1) ||
  (y.season ?? 0) - (x.season ?? 0) ||
  (y.number ?? 0) - (x.number ?? 0);

/** The latest `most` watches by day, newest first, with the undated ones last. */
export function historyOf(library: readonly TrackedTitle[], most = Infinity): HistoryDay[] {
  const byDay = new Map<number, HistoryEntry[]>();
  const dayOf = dayCounter();
  for (const view of library)
    for (const watch of view.watches) {
      const day = watch.at === null ? -Infinity : dayOf(watch.at);
      const entries = byDay.get(day);
      if (entries) entries.push({ view, watch });
      else byDay.set(day, [{ view, watch }]);
    }
  const days: HistoryDay[] = [];
  let room = most;
  for (const [day, all] of [...byDay].sort(([a], [b]) => b - a)) {
    if (room <= 0) break;
    const entries = all.sort(latestFirst).slice(0, room);
    days.push({ date: day === -Infinity ? undefined : dateOfDay(day), entries });
    room -= entries.length;
  }
  return days;
}
