import { createSpeller } from "./spelling";

const MATCHES_KEPT = 5;

export type Fit = "whole" | "part" | "typo";

export function best<Match>(matches: Match[], worth: (match: Match) => number): Match[] {
  return matches.sort((a, b) => worth(b) - worth(a)).slice(0, MATCHES_KEPT);
}

/** Things by their whole names and by parts of them, found in spite of a typo. */
export function createNameTable<Item>() {
  const wholes = new Map<string, Item[]>();
  const parts = new Map<string, Item[]>();
  const speller = createSpeller();

  function put(table: Map<string, Item[]>, key: string, item: Item) {
    if (!key) return;
    const items = table.get(key);
    if (!items) {
      if (!(table === wholes ? parts : wholes).has(key)) speller.add(key);
      table.set(key, [item]);
    } else if (items.at(-1) !== item) items.push(item);
  }

  const fitting = (items: Item[] | undefined, fit: Fit) =>
    (items ?? []).map((item) => ({ item, fit }));

  return {
    addWhole: (key: string, item: Item) => put(wholes, key, item),
    addPart: (key: string, item: Item) => put(parts, key, item),
    find: (key: string) => [
      ...fitting(wholes.get(key), "whole"),
      ...fitting(parts.get(key), "part"),
    ],
    findMisspelt: (key: string, isLikely = (_meant: string, _isPart: boolean) => true) =>
      speller
        .nearest(key)
        .filter((near) => isLikely(near, !wholes.has(near)))
        .flatMap((near) => fitting(wholes.get(near) ?? parts.get(near), "typo")),
  };
}
