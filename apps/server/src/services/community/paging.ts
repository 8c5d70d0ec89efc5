import type { Page } from "@tracker/contract/community/common";

const PAGE_SIZE = 30;

/** Reads one row more than a page holds, which tells whether another page follows. */
export function readPage<Row>(
  read: (most: number) => Row[],
  cursorAfter: (last: Row) => number,
): Page<Row> {
  const rows = read(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? cursorAfter(items.at(-1)!) : undefined };
}

/** For an order that has no stable key, the cursor is an offset. */
export const readPageAt = <Row>(offset: number, read: (most: number) => Row[]) =>
  readPage(read, () => offset + PAGE_SIZE);
