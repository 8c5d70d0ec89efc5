import * as Notifications from "expo-notifications";
import { AppRegistry, NativeModules } from "react-native";

import { openStorage } from "@/platform/storage";
import { library } from "@/state/library/library";
import { removeTitle } from "@tracker/library/actions/choices";
import { markNext } from "@tracker/library/actions/marks";

import {
  choose,
  HEAT,
  MASH,
  runSurfaces,
  settle,
  time,
  trackTitles,
  valuesOf,
} from "../support/viewer";

const { drawWidgetById } = NativeModules.AndroidWidget;
const [SMALL, MEDIUM] = [1, 2];

// MMKV's stand-in forgets a store each time that it is opened.
jest.mock("@/platform/storage", () => {
  const real = jest.requireActual("@/platform/storage");
  const stores = {};
  return { openStorage: (name) => (stores[name] ??= real.openStorage(name)) };
});

const registration = jest.spyOn(AppRegistry, "registerHeadlessTask");
require("@/platform/widget-task");
const backgroundTask = registration.mock.lastCall[1]();

test("the background task sets the language itself, since it runs without the app", () => {
  jest.isolateModules(() => {
    require("@/platform/widget-task");
    expect(require("@lingui/core").i18n.locale).toBe("en");
  });
});

function widget(name, id) {
  const [{ light }] = drawWidgetById.mock.calls.findLast(
    (call) => call[1] === name && call[2] === id,
  );
  return {
    texts: valuesOf(light, "text"),
    links: [...new Set(valuesOf(light, "uri"))],
    labels: valuesOf(light, "accessibilityLabel"),
  };
}

/** What a widget shows when Android redraws it with the app closed. */
async function redrawn(widgetName, at) {
  jest.setSystemTime(time(at));
  drawWidgetById.mockClear();
  await backgroundTask({ widgetAction: "WIDGET_UPDATE", widgetName, widgetId: MEDIUM, width: 330 });
  return widget(widgetName, MEDIUM).texts;
}

jest.useFakeTimers();
runSurfaces();

test("widgets start empty, follow the queue, and link each title", async () => {
  expect(widget("UpNext", SMALL)).toMatchObject({
    texts: ["UP NEXT", "Nothing queued", "Find something to watch"],
    links: ["tvmovietracker://search"],
  });
  expect(widget("ComingUp", MEDIUM).texts).toContain("No dates yet");

  await trackTitles();
  await library.change(MASH, markNext);
  await settle();
  expect(widget("UpNext", SMALL).texts).toEqual(["UP NEXT", "M*A*S*H", "S1E2 · 40 min"]);
  expect(widget("UpNext", MEDIUM)).toEqual({
    texts: ["UP NEXT", "M*A*S*H", "S1E2 · 40 min", "Heat", "Movie · 2 h 50 min"],
    links: ["tvmovietracker://title/mash%204077%2F%C3%A9", "tvmovietracker://title/heat-1995"],
    labels: ["Up Next", "Up Next: M*A*S*H, S1E2 · 40 min", "Heat, Movie · 2 h 50 min"],
  });

  await library.erase();
  await settle();
  expect(await redrawn("UpNext", "10T13:00")).toContain("Nothing queued");
});

test("dates stay true while the app is closed, and what airs moves to Up Next", async () => {
  await trackTitles();
  const lead = async (at) => (await redrawn("ComingUp", at)).slice(1, 3);
  expect(await lead("10T23:59")).toEqual(["Fri, Mar 12", "The Long Thaw"]);
  expect(await lead("11T00:00")).toEqual(["Tomorrow", "The Long Thaw"]);
  expect(await lead("12T20:59")).toEqual(["Today", "The Long Thaw"]);
  expect(await lead("12T21:00")).toEqual(["Sat, Mar 20", "Dunes"]);
  expect(await redrawn("UpNext", "12T20:59")).not.toContain("The Long Thaw");
  expect(await redrawn("UpNext", "12T21:00")).toContain("The Long Thaw");
});

test.each([null, "{", '{"version":2}'])("a stored snapshot of %s draws as empty", async (text) => {
  await trackTitles();
  await openStorage("widgets").update([], () => [["snapshot", text]]);
  expect(await redrawn("UpNext", "10T13:00")).toContain("Nothing queued");
});

test("Watching now is an ongoing notification, which a question replaces when the time is up", async () => {
  jest.setSystemTime(time("10T20:00"));
  choose(MASH, "Watching now");
  await settle();
  const [[ongoing], [question]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(ongoing.content).toMatchObject({
    title: "M*A*S*H S1E1",
    body: expect.stringMatching(/^Watching until 8:40\sPM$/),
    sticky: true,
    data: { titleId: MASH.id },
  });
  expect(question).toMatchObject({
    identifier: ongoing.identifier,
    content: { body: expect.stringMatching(/^Finished\?/) },
    trigger: { date: time("10T20:40") },
  });
  expect(question.content.sticky).toBeUndefined();

  jest.clearAllMocks();
  await library.change(MASH, removeTitle);
  await settle();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(ongoing.identifier);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(ongoing.identifier);
});

test("with notifications refused, Watching now runs in the app alone", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  choose(HEAT, "Watching now");
  await settle();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  choose(HEAT, "Stop watching now");
});

test("case 22: no widget or notification holds an episode's name or synopsis", async () => {
  await trackTitles();
  choose(MASH, "Watching now");
  await settle();
  for (const sent of [drawWidgetById, Notifications.scheduleNotificationAsync]) {
    expect(JSON.stringify(sent.mock.calls)).toContain("S1E1");
    expect(JSON.stringify(sent.mock.calls)).not.toMatch(/secret/i);
  }
});
