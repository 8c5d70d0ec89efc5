import type { RecordOf } from "@tracker/contract/records";
import type { TitleSummary } from "@tracker/contract/titles";

import type { Edit } from "./edit";
import { latestStamp, own } from "./merge";
import { stampTime } from "./stamp";
import { refOf, summaryOfRef } from "./title-facts";

export interface CustomList {
  id: string;
  name: string;
  description?: string;
  published: boolean;
  createdAt: number;
  updatedAt: number;
  /** Its place among the lists: newest first, until the viewer moves one. */
  order: number;
  /** In the viewer's order. */
  items: { title: TitleSummary; order: number; addedAt: number }[];
  record: RecordOf<"list">;
}

/** The list that a record holds, unless it was deleted. */
export function listOf(record: RecordOf<"list">): CustomList | undefined {
  const { name, description, published, createdAt, order } = record.fields;
  if (!name?.[1]) return undefined;
  const items = Object.entries(record.entries ?? {})
    .flatMap(([id, [, item]]) => (item ? [{ ...item, title: summaryOfRef(id, item.title) }] : []))
    .sort((a, b) => a.order - b.order || (a.title.id < b.title.id ? -1 : 1));
  return {
    id: record.id,
    name: name[1],
    description: description?.[1] ?? undefined,
    published: !!published?.[1],
    createdAt: createdAt?.[1] ?? 0,
    order: order?.[1] ?? -(createdAt?.[1] ?? 0),
    updatedAt: stampTime(latestStamp(record)),
    items,
    record,
  };
}

export const listHas = (list: CustomList, titleId: string) =>
  !!own(list.record.entries, titleId)?.[1];

/** Moves the list at `from` to `to`. Places count from zero, so a list made later still comes first. */
export function moveList(lists: readonly CustomList[], from: number, to: number): Edit<"list">[] {
  const moved = [...lists];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap(({ id, order }, place) =>
    order === place ? [] : { kind: "list", id, fields: { order: place } },
  );
}

export function addToList(list: CustomList, title: TitleSummary, now: number): Edit<"list"> {
  const order = (list.items.at(-1)?.order ?? 0) + 1;
  const item = own(list.record.entries, title.id)?.[1] ?? {
    title: refOf(title),
    order,
    addedAt: now,
  };
  return { kind: "list", id: list.id, entries: { [title.id]: item } };
}

export const removeFromList = (list: CustomList, titleId: string): Edit<"list"> => ({
  kind: "list",
  id: list.id,
  entries: { [titleId]: null },
});

/** Moves one title to `index`. Only its entry is rewritten, unless its new neighbours leave no room. */
export function moveInList(list: CustomList, titleId: string, index: number): Edit<"list"> {
  const items = list.items.filter((item) => item.title.id !== titleId);
  const moved = list.items.find((item) => item.title.id === titleId);
  if (!moved) return { kind: "list", id: list.id };
  const place = Math.max(0, Math.min(index, items.length));
  const low = items[place - 1]?.order ?? (items[0]?.order ?? 0) - 2;
  const high = items[place]?.order ?? low + 2;
  const order = (low + high) / 2;
  items.splice(place, 0, moved);
  const rewritten =
    low < order && order < high
      ? [{ ...moved, order }]
      : items.map((item, rank) => ({ ...item, order: rank }));
  const entries = rewritten.map((item) => [item.title.id, { ...item, title: refOf(item.title) }]);
  return { kind: "list", id: list.id, entries: Object.fromEntries(entries) };
}
