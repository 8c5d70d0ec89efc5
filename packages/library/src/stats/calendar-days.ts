const DAY_MS = 24 * 60 * 60 * 1000;
const WEEK_MS = 7 * DAY_MS;

const offsetAt = (time: number) => new Date(time).getTimezoneOffset() * 60_000;

/** Days since 1970 on the viewer's calendar, so that consecutive dates differ by one. */
export const dayNumber = (time: number, offset = offsetAt(time)) =>
  Math.floor((time - offset) / DAY_MS);

/** `dayNumber` for one pass over many times. It asks for the zone's offset by the week, which is dear. */
export function dayCounter() {
  const offsets = new Map<number, number | undefined>();
  return (time: number) => {
    const week = Math.floor(time / WEEK_MS);
    if (!offsets.has(week)) {
      const offset = offsetAt(week * WEEK_MS);
      offsets.set(week, offset === offsetAt((week + 1) * WEEK_MS) ? offset : undefined);
    }
    return dayNumber(time, offsets.get(week));
  };
}

/** A date whose UTC parts are those of the day. */
export const utcDateOf = (day: number) => new Date(day * DAY_MS);

/** `YYYY-MM-DD`. */
export const dateOfDay = (day: number) => utcDateOf(day).toISOString().slice(0, -14);

/** For each of some ascending days, the length of the unbroken run that ends on it. */
export function runLengths(days: readonly { day: number }[]): number[] {
  let length = 0;
  return days.map(({ day }, index) => (length = days[index - 1]?.day === day - 1 ? length + 1 : 1));
}
