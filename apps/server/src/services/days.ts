/** Days here are `YYYY-MM-DD` in UTC, since a shelf or a story is the same for every viewer. */
export const DAY_MS = 86_400_000;

export const dayAt = (time: number) => new Date(time).toISOString().slice(0, 10);
export const yearOf = (day: string) => Number(day.slice(0, 4));

/** Starts the list `step` items further along each day, so that its head is new every morning. */
export function rotateDaily<T>(items: T[], day: string, step = 1): T[] {
  const start = ((Date.parse(day) / DAY_MS) * step) % items.length;
  return [...items.slice(start), ...items.slice(0, start)];
}
