import ICAL from "ical.js";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { addTitle, dropTitle, includeSpecials, removeTitle } from "../src/actions/choices";
import { markEpisode, markTitle } from "../src/actions/marks";
import { calendarFile } from "../src/reminders/calendar-file";
import { memoryNotifier } from "../src/reminders/notifier";
import { upcomingReleases } from "../src/reminders/releases";
import { createScheduler } from "../src/reminders/scheduler";
import { aired, film, openViewer, series } from "./support/viewer";

beforeEach(() => void vi.stubEnv("TZ", "Europe/Berlin"));
afterEach(() => void vi.unstubAllEnvs());

const on = (...days: string[]) => days.map((day) => ({ airDate: `2027-${day}` }));
const weekly = on("03-01", "03-08", "03-15", "03-22", "03-29", "04-05", "04-12", "04-19");
const returning = (episodes, name = "Harbor") => series(name, { 1: aired(2), 2: episodes });

/** A viewer who is caught up on `shows`, and has allowed notifications. */
async function setUp(...shows) {
  const viewer = await openViewer("2027-02-10T12:00:00Z");
  for (const show of shows) await viewer.change(show, markTitle());
  const notifier = memoryNotifier();
  notifier.permission = "granted";
  let stored = [];
  const rows = { read: () => stored, write: (next) => (stored = next) };
  const launch = () => createScheduler({ notifier, rows, describe: JSON.stringify });
  let schedule = launch();
  const releases = (cadence = "episode") =>
    upcomingReleases(viewer.titles(), cadence, viewer.now());
  return {
    viewer,
    notifier,
    rows,
    releases,
    relaunch: () => (schedule = launch()),
    /** Brings reminders up to date, and gives the times of those still to come. */
    async remind(cadence?) {
      await schedule(releases(cadence), viewer.now());
      return [...notifier.scheduled.values()]
        .filter(({ fireAt }) => fireAt > viewer.now())
        .map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16))
        .sort();
    },
  };
}

test("case 5: a reminder comes when the episode counts as aired, on the viewer's own day", async () => {
  const show = returning([{ airDate: "2027-02-17", airsAt: "2027-02-17T22:00:00-05:00" }]);
  const { viewer, remind, releases } = await setUp(show);
  viewer.travelTo("2027-02-17T23:00:00+01:00");
  expect([await remind(), viewer.queue().length]).toEqual([["02-18T03:00"], 0]);
  expect(releases()[0].date).toBe("2027-02-18");
  viewer.travelTo("2027-02-18T04:00:00+01:00");
  expect([await remind(), viewer.queue().length]).toEqual([[], 1]);
});

test("case 5: with only a date, the reminder is that morning in every zone, and comes once", async () => {
  const { viewer, remind, rows } = await setUp(returning(on("02-17")));
  expect(await remind()).toEqual(["02-17T08:00"]);
  vi.stubEnv("TZ", "Asia/Tokyo");
  viewer.travelTo("2027-02-17T00:30:00+09:00");
  expect(await remind()).toEqual(["02-17T00:00"]);
  vi.stubEnv("TZ", "America/Los_Angeles");
  viewer.travelTo("2027-02-17T08:00:00-08:00");
  expect(await remind()).toEqual([]);
  expect(rows.read()).toMatchObject([{ sent: true }]);
});

test("case 22: no reminder or release holds an episode's name or synopsis", async () => {
  const show = returning([{ airDate: "2027-03-01", synopsis: "Secret ending" }]);
  const { remind, notifier } = await setUp(show);
  await remind();
  const reminders = [...notifier.scheduled.values()];
  expect(reminders).toMatchObject([{ titleId: "harbor", episodeId: "Harbor-2-1" }]);
  expect(JSON.stringify(reminders)).not.toContain("Secret");
});

test("case 24: marking an episode, or dropping or removing its show, cancels its reminder", async () => {
  const shows = ["A", "B", "C"].map((name, index) => returning([weekly[index]], name));
  const { viewer, remind, rows } = await setUp(...shows);
  expect(await remind()).toHaveLength(3);
  await viewer.change(shows[0], markEpisode(shows[0].episodes[2]));
  expect(await remind()).toEqual(["03-08T08:00", "03-15T08:00"]);
  await viewer.change(shows[1], dropTitle);
  expect(await remind()).toEqual(["03-15T08:00"]);
  await viewer.change(shows[2], removeTitle);
  expect([await remind(), rows.read()]).toEqual([[], []]);
});

test("case 24: a planned show in season 6 sends nothing, and a planned movie its release", async () => {
  const { viewer, remind } = await setUp();
  const movie = film("Soon", { year: 2027, releaseDate: "2027-05-07" });
  await viewer.change(series("Old", { 1: aired(2), 6: weekly }), addTitle);
  await viewer.change(film("Someday", { year: 2028 }), addTitle);
  await viewer.change(film("Out", { releaseDate: "2000-05-07" }), addTitle);
  await viewer.change(movie, addTitle);
  expect(await remind()).toEqual(["05-07T07:00"]);
  await viewer.change(movie, markTitle());
  expect(await remind()).toEqual([]);
});

test("case 25: a whole season gives one reminder, and so do episodes released together", async () => {
  const spread = await setUp(returning(weekly));
  expect(await spread.remind()).toHaveLength(8);
  expect(await spread.remind("season")).toEqual(["04-19T07:00"]);
  spread.viewer.travelTo("2027-04-19T06:00:00Z");
  expect(await spread.remind("season")).toEqual(["04-19T07:00"]);

  const together = await setUp(returning(weekly.map(() => weekly[0])));
  expect(await together.remind()).toEqual(["03-01T08:00"]);
  expect(together.releases()[0].episodes).toMatchObject({ count: 8, first: { number: 1 } });
  expect(await together.remind("season")).toEqual(["03-01T08:00"]);
});

test("a season with an undated episode is not announced as complete", async () => {
  const { remind } = await setUp(returning([...on("03-01"), { airDate: "2027" }, {}]));
  expect(await remind("season")).toEqual([]);
  expect(await remind()).toEqual(["03-01T08:00"]);
});

test("two episodes on one evening give one reminder, also when the app opens between them", async () => {
  const evening = ["20", "21"].map((hour) => ({ airsAt: `2027-03-01T${hour}:00:00Z` }));
  const { viewer, remind } = await setUp(returning(evening));
  expect(await remind()).toEqual(["03-01T21:00"]);
  viewer.travelTo("2027-03-01T20:30:00Z");
  expect(await remind()).toEqual(["03-01T21:00"]);
});

test("specials are announced only when the viewer includes them", async () => {
  const show = series("Harbor", { 0: on("03-01"), 1: aired(1) });
  const { viewer, remind } = await setUp(show);
  expect(await remind()).toEqual([]);
  await viewer.change(show, includeSpecials(true));
  expect(await remind()).toEqual(["03-01T08:00"]);
});

test("a reminder follows a changed air date", async () => {
  const { viewer, remind } = await setUp(returning(on("03-01")));
  await remind();
  await viewer.saveDetails([{ ...returning(on("03-20")), revision: 2 }]);
  expect(await remind()).toEqual(["03-20T08:00"]);
});

test("only the soonest 60 are pending, and later ones move up", async () => {
  const daily = Array.from({ length: 100 }, (_, day) => ({
    airDate: new Date(Date.UTC(2027, 2, 1 + day)).toISOString().slice(0, 10),
  }));
  const { viewer, remind } = await setUp(returning(daily));
  expect([(await remind()).length, (await remind()).at(-1)]).toEqual([60, "04-29T07:00"]);
  viewer.travelTo("2027-03-10T12:00:00Z");
  expect([(await remind()).length, (await remind()).at(-1)]).toEqual([60, "05-09T07:00"]);
});

test("without permission there are no rows, also when it is withdrawn later", async () => {
  const { remind, notifier, rows } = await setUp(returning(weekly));
  notifier.permission = "denied";
  expect([await remind(), rows.read()]).toEqual([[], []]);
  notifier.permission = "granted";
  expect(await remind()).toHaveLength(8);
  notifier.permission = "denied";
  expect([await remind(), rows.read()]).toEqual([[], []]);
});

test("nothing is scheduled twice, but a launch or a failure schedules again", async () => {
  const { remind, notifier, relaunch } = await setUp(returning(on("03-01")));
  const schedule = vi.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("Busy"));
  await expect(remind()).rejects.toThrow("Busy");
  await Promise.all([remind(), remind()]);
  expect(schedule).toHaveBeenCalledTimes(2);
  notifier.scheduled.clear();
  relaunch();
  expect(await remind()).toEqual(["03-01T08:00"]);
});

test("the calendar file has all-day and timed events, and a name stays text", async () => {
  const name = `Rain, Sleet; Snow\\ 雪\r\nEND:VEVENT ${"é".repeat(80)}`;
  const show = returning([...on("03-01"), { airsAt: "2027-03-08T22:00:00-05:00" }], name);
  const { viewer, releases } = await setUp(show);
  const file = calendarFile(releases(), ({ titleName }) => titleName, viewer.now());
  expect(file).toContain("\r\nDTSTART;VALUE=DATE:20270301\r\n");
  expect(file).toContain("\r\nDTSTART:20270309T030000Z\r\n");
  expect(file).toContain("SUMMARY:Rain\\, Sleet\\; Snow\\\\ 雪 END");
  const events = ICAL.Component.fromString(file).getAllSubcomponents("vevent");
  const summaries = events.map((event) => event.getFirstPropertyValue("summary"));
  expect(summaries).toEqual(Array(2).fill(name.replace("\r\n", " ")));
});
