/** About as many watches and episodes as one task can read or write without holding up a tap. */
const BATCH_WEIGHT = 1500;
const ITEM_WEIGHT = 15;

/** Splits items into batches of about equal work, in order. */
export function batches<Item>(items: readonly Item[], weigh: (item: Item) => number): Item[][] {
  const all: Item[][] = [];
  let weight = Infinity;
  for (const item of items) {
    if (weight >= BATCH_WEIGHT) {
      all.push([]);
      weight = 0;
    }
    all.at(-1)?.push(item);
    weight += ITEM_WEIGHT + weigh(item);
  }
  return all;
}

export const countEntries = (item: { id: string; entries?: object }) =>
  Object.keys(item.entries ?? {}).length;
