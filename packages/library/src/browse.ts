import { z } from "zod";

import { foldName, foldText } from "@tracker/contract/fold";
import { type TitleSummary, titleTypeSchema } from "@tracker/contract/titles";

import type { CustomList } from "./lists";
import type { Status, TrackedTitle } from "./title-view";

/** A title in a Library tab or a custom list. A list's titles need not be tracked. */
export interface BrowseItem {
  title: TitleSummary;
  addedAt: number;
  rating?: number;
  lastWatchedAt?: number;
  /** Its place in a custom list. */
  order?: number;
}

export const browseFilterSchema = z.object({
  text: z.string().optional(),
  type: titleTypeSchema.optional(),
  genre: z.string().optional(),
  /** The lowest rating to show, or 0 for titles without one. */
  rating: z.int().min(0).max(10).optional(),
});
export type BrowseFilter = z.infer<typeof browseFilterSchema>;

export const browseSortSchema = z.object({
  by: z.enum(["order", "added", "watched", "title", "year", "rating", "runtime"]),
  descending: z.boolean(),
});
export type BrowseSort = z.infer<typeof browseSortSchema>;

export type TitleGroup = Status | "favorites";

export function groupTitles(library: readonly TrackedTitle[]) {
  const groups: Record<TitleGroup, TrackedTitle[]> = {
    planned: [],
    watching: [],
    completed: [],
    dropped: [],
    favorites: [],
  };
  for (const view of library) {
    groups[view.status].push(view);
    if (view.favorite) groups.favorites.push(view);
  }
  return groups;
}

/** A list's titles, each with what the library knows of it if it is tracked. */
export function listItems(
  list: Pick<CustomList, "items">,
  library: readonly TrackedTitle[],
): BrowseItem[] {
  const tracked = new Map(library.map((view) => [view.id, view]));
  return list.items.map((item) => {
    const { title = item.title, rating, lastWatchedAt } = tracked.get(item.title.id) ?? {};
    return { ...item, title, rating, lastWatchedAt };
  });
}

// Folding is the dearest step of a sort or a keystroke, and a title's name seldom changes.
function perTitle(fold: (name: string) => string) {
  const folded = new WeakMap<TitleSummary, string>();
  return (title: TitleSummary) => {
    let name = folded.get(title);
    if (name === undefined) folded.set(title, (name = fold(title.name)));
    return name;
  };
}
const searchName = perTitle((name) => foldText(name).replaceAll(" ", ""));
const sortName = perTitle((name) =>
  foldName(name).replace(/\d+/g, (digits) => digits.padStart(6, "0")),
);

export function filterItems<Item extends BrowseItem>(items: readonly Item[], filter: BrowseFilter) {
  const words = foldText(filter.text ?? "").match(/\S+/g) ?? [];
  return items.filter(
    ({ title, rating = 0 }) =>
      (!filter.type || title.type === filter.type) &&
      (!filter.genre || title.genres.includes(filter.genre)) &&
      (filter.rating === 0 ? rating === 0 : rating >= (filter.rating ?? 0)) &&
      words.every((word) => searchName(title).includes(word)),
  );
}

const SORT_VALUES: Record<BrowseSort["by"], (item: BrowseItem) => number | string | undefined> = {
  order: (item) => item.order,
  added: (item) => item.addedAt,
  watched: (item) => item.lastWatchedAt,
  title: (item) => sortName(item.title),
  year: (item) => item.title.year || undefined,
  rating: (item) => item.rating,
  runtime: (item) => item.title.runtimeMin,
};

const compare = (a: number | string, b: number | string) => (a === b ? 0 : a < b ? -1 : 1);

/** Titles without the value come last in either direction, and ties go by name. */
export function sortItems<Item extends BrowseItem>(items: readonly Item[], sort: BrowseSort) {
  const direction = sort.descending ? -1 : 1;
  return items
    .map((item) => ({ item, value: SORT_VALUES[sort.by](item) }))
    .sort(
      (a, b) =>
        (a.value === undefined || b.value === undefined
          ? Number(a.value === undefined) - Number(b.value === undefined)
          : compare(a.value, b.value) * direction) ||
        compare(sortName(a.item.title), sortName(b.item.title)) ||
        compare(a.item.title.id, b.item.title.id),
    )
    .map(({ item }) => item);
}

export const genresOf = (items: readonly BrowseItem[]) =>
  [...new Set(items.flatMap(({ title }) => title.genres))].sort();
