import { readFileSync } from "node:fs";
import { join } from "node:path";

import { AppState, DeviceEventEmitter, NativeModules } from "react-native";

import { library } from "@/state/library/library";
import { markNext } from "@tracker/library/actions/marks";
import { watchMarkSchema } from "@tracker/library/surfaces/watch-marks";

import { DAY } from "../../../../../packages/library/test/support/device";
import { episode, show } from "../../../../../packages/library/test/support/titles";
import {
  choose,
  HEAT,
  MASH,
  NOW,
  runSurfaces,
  settle,
  time,
  trackTitles,
  valuesOf,
} from "../support/viewer";

const { NativeVoltra: voltra, WatchConnectivity: watch } = NativeModules;
const MASH_AS_MARKDOWN = String.raw`M\*A\*S\*H`;
const MASH_LINK = "tvmovietracker://title/mash%204077%2F%C3%A9";

/** What WidgetKit would show at a time, from the last timeline that it was given. */
function widget(name, at = Date.now()) {
  const [, timeline] = voltra.scheduleWidget.mock.calls.findLast(([id]) => id === name);
  const { json, deepLinkUrl } = JSON.parse(timeline).entries.findLast(({ date }) => date <= at);
  const { systemSmall, systemMedium } = JSON.parse(json);
  return {
    small: valuesOf(systemSmall, "c"),
    medium: valuesOf(systemMedium, "c"),
    links: valuesOf(systemMedium, "dest"),
    link: deepLinkUrl,
  };
}

const watchFace = () => JSON.parse(watch.updateApplicationContext.mock.lastCall[0].json);

jest.useFakeTimers();
runSurfaces();

test("widgets start empty, follow the queue, and link each title", async () => {
  expect(widget("UpNext")).toMatchObject({
    small: ["UP NEXT", "Nothing queued", "Find something to watch"],
    link: "tvmovietracker://search",
  });
  expect(widget("ComingUp").medium).toContain("No dates yet");

  await trackTitles();
  expect(widget("UpNext")).toEqual({
    small: ["UP NEXT", MASH_AS_MARKDOWN, "S1E1 · 40 min"],
    medium: ["UP NEXT", MASH_AS_MARKDOWN, "S1E1 · 40 min", "Heat", "Movie · 2 h 50 min"],
    links: [MASH_LINK, "tvmovietracker://title/heat-1995"],
    link: MASH_LINK,
  });

  voltra.scheduleWidget.mockClear();
  await library.change(MASH, markNext);
  await library.change(MASH, markNext);
  expect(voltra.scheduleWidget).not.toHaveBeenCalled();
  await settle();
  expect(voltra.scheduleWidget.mock.calls.map(([name]) => name)).toEqual(["UpNext"]);
  expect(widget("UpNext").small).toContain("S1E3 · 40 min");

  await library.erase();
  await settle();
  expect(widget("UpNext").small).toContain("Nothing queued");
  expect(watchFace().rows).toEqual([]);
});

test("dates stay true while the app is closed, and what airs moves to Up Next", async () => {
  await trackTitles();
  const lead = (at) => widget("ComingUp", time(at)).small.slice(1, 3);
  expect(lead("10T23:59")).toEqual(["Fri, Mar 12", "The Long Thaw"]);
  expect(lead("11T00:00")).toEqual(["Tomorrow", "The Long Thaw"]);
  expect(lead("12T20:59")).toEqual(["Today", "The Long Thaw"]);
  expect(lead("12T21:00")).toEqual(["Sat, Mar 20", "Dunes"]);
  expect(lead("19T08:00")).toEqual(["Tomorrow", "Dunes"]);
  expect(lead("20T00:00")[0]).toBe("No dates yet");
  expect(widget("UpNext", time("12T20:59")).medium).not.toContain("The Long Thaw");
  expect(widget("UpNext", time("12T21:00")).medium).toContain("The Long Thaw");
});

test("a crowded calendar fits Voltra's size for a timeline, and says so when it runs out", async () => {
  for (let index = 0; index < 30; index++) {
    const airsAt = new Date(time("12T21:00") + index * 3 * DAY).toISOString();
    const episodes = [episode(1, 1), episode(1, 2, { airsAt })];
    await library.change(show(`a-show-with-a-long-name-${index}`, episodes), markNext);
  }
  await settle();
  for (const [, timeline] of voltra.scheduleWidget.mock.calls)
    expect(Buffer.byteLength(timeline)).toBeLessThan(100_000);
  expect(widget("ComingUp", NOW + 60 * DAY).small).toContain("More to come");
});

test("leaving the app publishes at once, even when nothing has changed", async () => {
  voltra.scheduleWidget.mockClear();
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background"));
  expect(voltra.scheduleWidget).toHaveBeenCalledTimes(2);
});

test("Watching now is a live activity with a timer, until its episode is marked", async () => {
  await trackTitles();
  const endsAt = Date.now() + 40 * 60_000;
  choose(MASH, "Watching now");
  await settle();
  const [payload, options] = voltra.startLiveActivity.mock.lastCall;
  const { ls, isl_exp_b, isl_cmp_l, isl_cmp_t, isl_min } = JSON.parse(payload);
  expect(options).toMatchObject({ deepLinkUrl: MASH_LINK, staleDate: endsAt });
  expect(valuesOf(ls, "c")).toEqual(["Watching now · S1E1", MASH_AS_MARKDOWN]);
  expect(valuesOf(isl_exp_b, "c")).toEqual(valuesOf(ls, "c"));
  for (const timed of [ls, isl_cmp_t]) expect(JSON.stringify(timed)).toContain(String(endsAt));
  expect(isl_cmp_l && isl_min).toBeTruthy();
  // ActivityKit's limit.
  expect(Buffer.byteLength(payload)).toBeLessThan(4096);

  voltra.endAllLiveActivities.mockClear();
  await library.change(MASH, markNext);
  await settle();
  expect(voltra.endAllLiveActivities).toHaveBeenCalledTimes(1);
});

test("with live activities turned off, Watching now still runs in the app", async () => {
  voltra.startLiveActivity.mockRejectedValueOnce(new Error("not enabled"));
  choose(HEAT, "Watching now");
  await settle();
  expect(library.title(HEAT.id).status).toBe("planned");
  choose(HEAT, "Stop watching now");
  expect(library.title(HEAT.id).watches).toEqual([]);
});

test("the watch lists Up Next, and its mark counts once though it comes by both routes", async () => {
  await trackTitles();
  const { rows } = watchFace();
  expect(rows.map(({ name, detail }) => `${name}: ${detail}`)).toEqual([
    "M*A*S*H: S1E1 · 40 min",
    "Heat: Movie · 2 h 50 min",
  ]);
  const json = JSON.stringify({ version: 1, id: "tap", at: NOW, viewing: rows[0].viewing });
  DeviceEventEmitter.emit("WatchReceiveMessage", { json });
  DeviceEventEmitter.emit("WatchUserInfoReceived", { id: "1", userInfo: { json } });
  // No timer may be needed: a message can wake the app for only a moment.
  await settle(0);
  expect(library.title(MASH.id).watches).toHaveLength(1);
  expect(watchFace().receipts).toEqual(["tap"]);
  expect(watchFace().rows.find(({ name }) => name === MASH.name).detail).toBe("S1E2 · 40 min");
});

test("the watch's Swift names the same fields as the phone's messages", async () => {
  await trackTitles();
  const swift = readFileSync(join(__dirname, "../../../targets/watch/Messages.swift"), "utf8");
  const fields = (name) =>
    new Set(swift.match(new RegExp(`struct ${name}:[^}]*`))[0].match(/(?<=let )\w+/g));
  const face = watchFace();
  const [row] = face.rows;
  const shapes = {
    Face: face,
    Row: row,
    Viewing: row.viewing,
    Episode: row.viewing.episode,
    Mark: watchMarkSchema.shape,
  };
  for (const [name, shape] of Object.entries(shapes))
    expect(fields(name)).toEqual(new Set(Object.keys(shape)));
});

test("case 22: no widget, live activity or watch message holds an episode's name or synopsis", async () => {
  await trackTitles();
  choose(MASH, "Watching now");
  await settle();
  for (const sent of [
    voltra.scheduleWidget,
    voltra.startLiveActivity,
    watch.updateApplicationContext,
  ]) {
    expect(JSON.stringify(sent.mock.calls)).toContain("S1E1");
    expect(JSON.stringify(sent.mock.calls)).not.toMatch(/secret/i);
  }
});
