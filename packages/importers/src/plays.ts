import type { PlayDate } from "./history";

/** `count` plays, of which only one has a known date. */
export function repeatPlays(count: number, date: PlayDate = null): PlayDate[] {
  // A count in the thousands is a corrupt cell, and must not become that many events.
  const length = Math.min(Math.max(count, 0), 1000);
  return Array.from({ length }, (_, index) => (index === 0 ? date : null));
}

/**
 * Pairs two accounts of one item's plays, nearest dates first. Whatever is left in `extra` is what
 * `incoming` adds, so the higher count wins. `dated` gives dates to held plays that had none.
 */
export function comparePlays(held: readonly PlayDate[], incoming: readonly PlayDate[]) {
  if (held.length === 0) return { extra: [...incoming], dated: [] };
  const heldDates = held.filter((date) => date !== null);
  const distance = (date: number) => Math.min(...heldDates.map((own) => Math.abs(own - date)));

  const exact = [...heldDates];
  const others = incoming.filter((date): date is number => {
    const twin = date === null ? -1 : exact.indexOf(date);
    if (twin >= 0) exact.splice(twin, 1);
    return date !== null && twin < 0;
  });
  // Held dates with no exact twin stand for the incoming dates closest to them.
  const fresh = others.sort((a, b) => distance(a) - distance(b) || a - b).slice(exact.length);
  const dated = fresh.splice(0, held.length - heldDates.length);
  const undated = Math.max(0, incoming.length - held.length - fresh.length);
  return { extra: [...fresh, ...repeatPlays(undated)], dated };
}

/** One account of an item's plays from two: the higher count, with every date that fits. */
export function mergePlays(held: readonly PlayDate[], incoming: readonly PlayDate[]): PlayDate[] {
  const { extra, dated } = comparePlays(held, incoming);
  return [...held.map((date) => date ?? dated.shift() ?? null), ...extra];
}
