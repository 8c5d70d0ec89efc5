import type { Position, RecordOf, StoredWatch } from "@tracker/contract/records";

import { type Edit, editOf } from "../edit";
import { own } from "../merge";
import { refOf } from "../title-facts";
import type { TitleView, TrackedTitle } from "../title-view";
import { compareTimes, seriesRewatches, slotOf, type Watch } from "../watches";
import { trackingFields } from "./title-action";

/** A viewing that comes from elsewhere. Without a position it is of the movie. */
export interface Play extends Partial<Position> {
  at: number | null;
  episodeId?: string;
}

function bySlot<Item>(items: readonly Item[], positionOf: (item: Item) => Partial<Position>) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const { season, number } = positionOf(item);
    const slot = slotOf(
      season === undefined || number === undefined ? undefined : { season, number },
    );
    const group = groups.get(slot);
    if (group) group.push(item);
    else groups.set(slot, [item]);
  }
  return groups;
}

/**
 * The entries that bring plays into a title, keeping the higher count for each item. An entry's id
 * is its date and ordinal, so two devices that import one history write the same entries.
 */
export function importedEntries(
  view: TitleView,
  plays: readonly Play[],
): Record<string, StoredWatch> {
  const entries: Record<string, StoredWatch> = {};
  const heldBySlot = bySlot<Watch>(view.watches, (watch) => watch.episode ?? watch);
  for (const [slot, incoming] of bySlot(plays, (play) => play)) {
    const held = heldBySlot.get(slot) ?? [];
    const unpaired = held.map((watch) => watch.at);
    const unseen = incoming
      .sort((a, b) => compareTimes(a.at, b.at))
      .filter((play) => {
        const index = unpaired.indexOf(play.at);
        if (index >= 0) unpaired.splice(index, 1);
        return index < 0;
      });
    // A held watch with another date stands for the play nearest to it.
    for (const at of unpaired) {
      const distances = unseen.map((play) => Math.abs((play.at ?? 0) - (at ?? 0)));
      unseen.splice(distances.indexOf(Math.min(...distances)), 1);
    }
    unseen.forEach(({ at, episodeId }, index) => {
      const keyAt = (ordinal: number) =>
        `${slot}/i${at === null ? "" : Math.floor(at).toString(36)}.${ordinal}`;
      let ordinal = 0;
      while (entries[keyAt(ordinal)] || view.record?.entries?.[keyAt(ordinal)]?.[1]) ordinal++;
      entries[keyAt(ordinal)] = { at, episodeId, again: held.length + index > 0 || undefined };
    });
  }
  return entries;
}

/** Hands a title's watches, choices and places in lists to another id. What `to` already has stays. */
export function moveTitle(
  from: TrackedTitle,
  to: TitleView,
  lists: readonly RecordOf<"list">[],
): Edit[] {
  const { fields: chosen = {} } = editOf(from.record) as Edit<"title">;
  const kept = to.status ? to.record?.fields : undefined;
  const carried = Object.entries(chosen).filter(
    ([name, value]) =>
      value != null &&
      !["title", "origin", "declinedMatch"].includes(name) &&
      own(kept, name)?.[1] == null,
  );
  const entries = importedEntries(
    to,
    from.watches.map(({ at, season, number }) => ({ at, season, number })),
  );
  for (const { key, at } of seriesRewatches(from.record)) entries[key] = { at };

  const listEdits = lists.flatMap(({ id, entries: items }): Edit<"list">[] => {
    const item = own(items, from.id)?.[1];
    if (!item) return [];
    const moved = own(items, to.id)?.[1] ?? { ...item, title: refOf(to.title) };
    return [{ kind: "list", id, entries: { [from.id]: null, [to.id]: moved } }];
  });
  const fields = { ...trackingFields(to, from.addedAt), ...Object.fromEntries(carried) };
  return [
    { kind: "title", id: to.id, fields, entries },
    { kind: "title", id: from.id, remove: true },
    ...listEdits,
  ];
}
