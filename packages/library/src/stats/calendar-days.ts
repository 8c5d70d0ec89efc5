const DAY_MS = 24 * 60 * 60 * 1000;

/** Days since 1970 on the viewer's calendar, so that consecutive dates differ by one. */
export const dayNumber = (time: number) =>
  Math.floor((time - new Date(time).getTimezoneOffset() * 60_000) / DAY_MS);

/** A date whose UTC parts are those of the day. */
export const utcDateOf = (day: number) => new Date(day * DAY_MS);

/** `YYYY-MM-DD`. */
export const dateOfDay = (day: number) => utcDateOf(day).toISOString().slice(0, -14);

/** For each of some ascending days, the length of the unbroken run that ends on it. */
export function runLengths(days: readonly { day: number }[]): number[] {
  let length = 0;
  return days.map(({ day }, index) => (length = days[index - 1]?.day === day - 1 ? length + 1 : 1));
}
