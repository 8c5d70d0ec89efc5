import ICAL from "ical.js";

import type { Release } from "./releases";

const utc = (time: number) => `${new Date(time).toISOString().slice(0, -5)}Z`;
const text = (name: string, value: string) => [name, {}, "text", value.replace(/\p{Cc}+/gu, " ")];

/** Releases as an iCalendar file. Ids survive a change of date, so a later file updates an earlier one. */
export function calendarFile(
  releases: readonly Release[],
  summarize: (release: Release) => string,
  now: number,
): string {
  const events = releases.map((release) => [
    "vevent",
    [
      text("uid", `${release.key}@tv-movie-tracker`),
      ["dtstamp", {}, "date-time", utc(now)],
      release.timed
        ? ["dtstart", {}, "date-time", utc(release.at)]
        : ["dtstart", {}, "date", release.date],
      text("summary", summarize(release)),
      text("transp", "TRANSPARENT"),
    ],
    [],
  ]);
  const header = [text("version", "2.0"), text("prodid", "-//tv-movie-tracker//Releases//EN")];
  return ICAL.stringify(["vcalendar", header, events]);
}
