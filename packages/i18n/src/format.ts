import { t } from "@lingui/core/macro";

import { i18n } from "./i18n";

const MINUTE = 60_000;
const AGE_UNITS = [
  ["year", 365 * 24 * 60 * MINUTE],
  ["month", 30 * 24 * 60 * MINUTE],
  ["week", 7 * 24 * 60 * MINUTE],
  ["day", 24 * 60 * MINUTE],
  ["hour", 60 * MINUTE],
  ["minute", MINUTE],
] as const;

const FULL_DATE: Intl.DateTimeFormatOptions = { year: "numeric", month: "short", day: "numeric" };

/** "2 h 10 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** "S2E5"; "S2" for an imported watch whose episode has no known number. */
export function formatEpisodeCode({ season, number }: { season: number; number: number }): string {
  return number < 0 ? t`S${season}` : t`S${season}E${number}`;
}

/** A `YYYY-MM-DD` date, which reads the same in every time zone, or a bare `YYYY`. */
export function formatDay(day: string, style = FULL_DATE): string {
  return day.length === 4 ? day : i18n.date(new Date(day), { ...style, timeZone: "UTC" });
}

/** An instant, on the viewer's own calendar and clock. */
export function formatInstant(instant: number | string, style = FULL_DATE): string {
  // Not Lingui's cached formatter, which would keep the zone that the app started in.
  return new Date(instant).toLocaleString(i18n.locale, style);
}

let ageFormat: Intl.RelativeTimeFormat | undefined;

/** "3 hours ago". */
export function formatAge(instant: number, now: number): string {
  const unit = AGE_UNITS.find(([, length]) => now - instant >= length);
  if (!unit) return t`just now`;
  ageFormat ??= new Intl.RelativeTimeFormat(i18n.locale);
  return ageFormat.format(-Math.floor((now - instant) / unit[1]), unit[0]);
}

export const formatNumber = (value: number) => i18n.number(value);
