import { buildQueue, isQueued, placeIn, type QueueSort } from "./queue";
import { isTracked, type TitleView, type TrackedTitle } from "./title-view";

/** The tracked titles and their queue. A change to one title moves that title and no other. */
export function createTitleIndex(initialSort: QueueSort) {
  const byId = new Map<string, TrackedTitle>();
  let sort = initialSort;
  let queue: TrackedTitle[] = [];
  // Readers get copies, which stay the same objects until something changes.
  let titlesCopy: TrackedTitle[] | undefined;
  let queueCopy: TrackedTitle[] | undefined;

  const titles = (): readonly TrackedTitle[] => (titlesCopy ??= [...byId.values()]);

  return {
    get: (id: string) => byId.get(id),
    size: () => byId.size,
    titles,
    queue: (): readonly TrackedTitle[] => (queueCopy ??= queue.slice()),

    put(id: string, view: TitleView | undefined) {
      const before = byId.get(id);
      if (before && isQueued(before)) {
        queue.splice(placeIn(queue, before, sort), 1);
        queueCopy = undefined;
      }
      if (isTracked(view)) {
        byId.set(id, view);
        if (isQueued(view)) {
          queue.splice(placeIn(queue, view, sort), 0, view);
          queueCopy = undefined;
        }
      } else byId.delete(id);
      titlesCopy = undefined;
    },

    setSort(next: QueueSort) {
      sort = next;
      queue = buildQueue(queue, sort);
      queueCopy = undefined;
    },
  };
}
