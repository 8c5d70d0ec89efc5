import { isQueued } from "./queue";
import type { TitleView } from "./title-view";

/**
 * The rows to show while a viewer is marking: the same titles in the same places, finished ones
 * included, and newcomers after them. Gives `held` itself when nothing came or went.
 */
export function heldOrder(
  held: readonly string[],
  live: readonly TitleView[],
  find: (id: string) => TitleView | undefined,
): readonly string[] {
  const kept = held.filter((id) => {
    const item = find(id);
    return item && (item.status === "completed" || isQueued(item));
  });
  const known = new Set(held);
  const newcomers = live.filter(({ id }) => !known.has(id)).map(({ id }) => id);
  return kept.length === held.length && newcomers.length === 0 ? held : [...kept, ...newcomers];
}
