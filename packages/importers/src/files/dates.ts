import { isExists } from "date-fns/isExists";
import { parse } from "date-fns/parse";

export type DateOrder = "day-first" | "month-first";

interface WrittenDate {
  year: number;
  /** 1-12. */
  month: number;
  day: number;
  /** Milliseconds from that day's midnight UTC, when a time is given. */
  time?: number;
}

const DAY_MS = 86_400_000;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const TIME =
  /[T\s,]+(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\b/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)\w*/i;
const NAMED_MONTH = ["MMMM d y", "d MMMM y", "y MMMM d"];
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function readTime([, hour, minute, second, half, sign, zoneHour, zoneMinute]: RegExpExecArray) {
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const zone = (sign === "-" ? -1 : 1) * (Number(zoneHour ?? 0) * 60 + Number(zoneMinute ?? 0));
  const seconds = Number(second?.replace(",", ".") ?? 0);
  return Math.round(((hours * 60 + Number(minute) - zone) * 60 + seconds) * 1000);
}

function fromInstant(instant: number): WrittenDate {
  const date = new Date(instant);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  return { year, month, day, time: instant % DAY_MS || undefined };
}

function readCalendarDay(text: string, order: DateOrder): WrittenDate | undefined {
  const iso = YEAR_FIRST.exec(text);
  if (iso) {
    return { year: Number(iso[1]), month: Number(iso[2] ?? iso[4]), day: Number(iso[3] ?? iso[5]) };
  }
  const local = YEAR_LAST.exec(text);
  if (local) {
    const [month, day] = order === "day-first" ? [local[2], local[1]] : [local[1], local[2]];
    return { year: Number(local[3]), month: Number(month), day: Number(day) };
  }
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(",", ".")) * DAY_MS) / 1000);
    return fromInstant(SPREADSHEET_EPOCH + seconds * 1000);
  }
  if (/^\d{9,10}$/.test(text)) return fromInstant(Number(text) * 1000);
  if (/^\d{12,13}$/.test(text)) return fromInstant(Number(text));

  const words = text.replace(WEEKDAY, "").replace(/(\d)(?:st|nd|rd|th)\b/gi, "$1");
  const plain = words.replace(/[\s,./-]+/g, " ").trim();
  for (const pattern of NAMED_MONTH) {
    const date = parse(plain, pattern, 0);
    if (Number.isNaN(date.getTime())) continue;
    return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
  }
  return undefined;
}

function readWritten(text: string, order: DateOrder): WrittenDate | undefined {
  const time = TIME.exec(text);
  const date = readCalendarDay(time ? text.replace(time[0], " ").trim() : text, order);
  if (!date) return undefined;
  if (date.year < 100) date.year += date.year < 69 ? 2000 : 1900;
  if (time) date.time = readTime(time);
  return isExists(date.year, date.month - 1, date.day) ? date : undefined;
}

/** Noon keeps a day without a time on that day in the viewer's zone. */
const localNoon = ({ year, month, day }: WrittenDate) =>
  new Date(year, month - 1, day, 12).getTime();

/**
 * An instant; null for the values that trackers write for "unknown"; undefined if unreadable.
 * A time with no zone is UTC. With `dayOnly`, a time that a spreadsheet added is ignored.
 */
export function readDate(text: string, order: DateOrder = "month-first", dayOnly = false) {
  // Nearly every date in an export has this form, which the engine reads itself.
  const instant = !dayOnly && ISO_INSTANT.test(text) ? Date.parse(text) : NaN;
  if (instant > 2 * DAY_MS) return instant;
  if (/^0$|^0000-|(^|[ /.-])0001\b/.test(text)) return null;
  const date = readWritten(text, order);
  if (!date) return undefined;
  const midnight = Date.UTC(date.year, date.month - 1, date.day);
  if (Math.abs(midnight) <= DAY_MS) return null;
  return dayOnly || date.time === undefined ? localNoon(date) : midnight + date.time;
}

/** The order that a file's dates prove, or else one of them that could be read both ways. */
export function inferDateOrder(values: string[]): { order?: DateOrder; doubtful?: string } {
  const proven = new Set<DateOrder>();
  let doubtful: string | undefined;
  for (const value of values) {
    const [, first, second] = YEAR_LAST.exec(value) ?? [];
    if (!first || Number(first) === Number(second)) continue;
    if (Number(first) > 12) proven.add("day-first");
    else if (Number(second) > 12) proven.add("month-first");
    else doubtful ??= value;
  }
  // A spreadsheet swaps only the dates that it can, so a file that proves both orders proves neither.
  return proven.size === 1 ? { order: [...proven][0] } : { doubtful };
}

/** The order that one value proves by itself. */
export const ownDateOrder = (value: string) => inferDateOrder([value]).order;
