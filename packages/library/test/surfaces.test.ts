import fc from "fast-check";
import { expect, test } from "vitest";

import * as choices from "@tracker/library/actions/choices";
import * as marks from "@tracker/library/actions/marks";
import { followRewatch, rewatchSeries } from "@tracker/library/actions/rewatches";
import { addDays } from "@tracker/library/aired";
import { comingUp } from "@tracker/library/coming-up";
import { DEFAULT_SORT, QUEUE_SORT_KEYS } from "@tracker/library/queue";
import { memoryStorage } from "@tracker/library/store/storage";
import { entryOf, markViewing, viewingSchema } from "@tracker/library/surfaces/entry";
import { snapshotAt, snapshotOf, snapshotSchema } from "@tracker/library/surfaces/snapshot";
import { createMarkReceiver } from "@tracker/library/surfaces/watch-marks";
import * as watching from "@tracker/library/surfaces/watching";

import { DAY, NOW, openDevice, queued } from "./support/device";
import { at, code, episode, movie, seasons, show } from "./support/titles";

const MINUTE = 60_000;
const snapshotFrom = (device, sort = DEFAULT_SORT) =>
  snapshotOf(device.queue(), comingUp(device.titles()), sort);
const listed = (entries) => entries.map((e) => [e.titleId, code(e.episode)].join(" ").trim());

async function deviceWith(...steps) {
  const device = await openDevice();
  for (const [title, ...actions] of steps) {
    for (const action of actions) await device.change(title, action);
    device.clock.now += 1000;
  }
  return device;
}

test("a snapshot holds the front of the queue and what is coming, and stays small", async () => {
  const weekly = Array.from({ length: 30 }, (_, week) =>
    episode(1, week + 2, { airDate: addDays("2027-03-12", week * 7) }),
  );
  const device = await deviceWith(
    ...Array.from({ length: 40 }, (_, index) => [movie(`movie-${index}`), choices.addTitle]),
    [show("weekly", [episode(1, 1), ...weekly]), choices.startWatching],
  );
  const snapshot = snapshotFrom(device);
  const text = JSON.stringify(snapshot);

  expect(listed(snapshot.upNext)).toEqual(queued(device).slice(0, 10));
  expect(snapshot.upNext[0]).toMatchObject({ minutes: 40, progress: { watched: 0, total: 1 } });
  expect(snapshot.comingUp[0]).toMatchObject({ name: "weekly", due: { airDate: "2027-03-12" } });
  expect(snapshot.hasMore).toBe(true);
  expect(text.length).toBeLessThan(4000);
  expect(snapshotSchema.parse(JSON.parse(text))).toEqual(snapshot);
  expect(snapshotSchema.safeParse({ ...snapshot, version: 2 }).success).toBe(false);
});

test("case 22: a snapshot holds no episode's name or synopsis, and no plot or note", async () => {
  const secret = { name: "Secret twist", synopsis: "Secret ending" };
  const title = show(
    "mystery",
    [...seasons(4), episode(1, 5, secret), episode(1, 6, { ...secret, airDate: "2027-04-01" })],
    { plot: "Secret plot" },
  );
  const device = await deviceWith([
    title,
    marks.markEarlier(at(title, 1, 5)),
    choices.setNote("Secret note"),
  ]);
  const snapshot = snapshotFrom(device);
  expect(listed([...snapshot.upNext, ...snapshot.comingUp])).toEqual([
    "mystery S1E5",
    "mystery S1E6",
  ]);
  const session = watching.watchingOf(device.title("mystery"), NOW);
  expect(JSON.stringify([snapshot, session])).not.toMatch(/secret/i);
});

test("an old snapshot lists at any later time what the app would list then", async () => {
  const someDay = fc.integer({ min: -3, max: 20 }).map((days) => addDays("2027-03-10", days));
  const airing = fc.oneof(
    someDay.map((airDate) => ({ airDate })),
    someDay.map((airDate) => ({ airDate, airsAt: `${airDate}T02:00:00Z` })),
  );
  const action = fc.constantFrom(choices.addTitle, choices.startWatching, marks.markTitle());
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.boolean(), airing, action), { maxLength: 10 }),
      fc.record({ by: fc.constantFrom(...QUEUE_SORT_KEYS), descending: fc.boolean() }),
      fc.integer({ min: 0, max: 25 * 24 }),
      async (titles, sort, hours) => {
        const device = await deviceWith(
          ...titles.map(([isShow, when, act], index) =>
            isShow
              ? [show(`show-${index}`, [episode(1, 1), episode(1, 2, when)]), act]
              : [movie(`movie-${index}`, { releaseDate: when.airDate }), choices.addTitle],
          ),
        );
        device.setSort(sort);
        const before = snapshotFrom(device, sort);
        device.travel(device.clock.now + hours * 60 * MINUTE);
        const [closed, open] = [before, snapshotFrom(device, sort)].map((snapshot) =>
          snapshotAt(snapshot, device.moment()),
        );
        const ready = device.queue().filter(({ unreleased }) => !unreleased);
        expect(listed(closed.upNext)).toEqual(queued({ queue: () => ready }).slice(0, 10));
        expect(closed.comingUp).toEqual(open.comingUp);
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

async function pairedWatch(title = show("show", seasons(3)), device?) {
  device ??= await deviceWith([title, watching.putInQueue]);
  let ids = [];
  const receive = createMarkReceiver(device, { read: () => ids, write: (all) => (ids = all) });
  const tap = (id, time = NOW) => {
    const viewing = viewingSchema.parse(snapshotFrom(device).upNext[0]);
    return JSON.stringify({ version: 1, id, at: time, viewing });
  };
  const watched = () => device.view(title).watches.map((watch) => code(watch.episode));
  return { title, device, receive, tap, watched, receipts: () => ids };
}

test("a watch's mark counts once, however often it comes, and is dated to its tap", async () => {
  const { device, receive, tap, watched, receipts } = await pairedWatch();
  const message = tap("a", NOW + 0.4);
  device.travel(NOW + DAY);
  await Promise.all([receive(message), receive(message)]);
  await receive(message);
  expect(watched()).toEqual(["S1E1"]);
  expect(device.title("show").watches[0].at).toBe(NOW);
  expect(receipts()).toEqual(["a"]);
});

test("a late mark leaves the next episode alone, and a repeat does not undo an unmark", async () => {
  const { title, device, receive, tap, watched, receipts } = await pairedWatch();
  const late = tap("late");
  await device.change(title, marks.markNext);
  await receive(late);
  expect(watched()).toEqual(["S1E1"]);

  const second = tap("second");
  await receive(second);
  await device.change(title, marks.unmarkEpisode(at(title, 1, 2)));
  await receive(second);
  expect(watched()).toEqual(["S1E1"]);
  expect(receipts()).toEqual(["late", "second"]);
});

test("a mark follows its episode through a renumbering, and brings no removed title back", async () => {
  const { title, device, receive, tap } = await pairedWatch();
  const [moved, removed] = [tap("moved"), tap("removed")];
  const shifted = title.episodes.map((old) => ({ ...old, number: old.number + 1 }));
  await device.saveDetails([
    { ...title, revision: 2, episodes: [episode(1, 1, { id: "new" }), ...shifted] },
  ]);
  await receive(moved);
  expect(device.title("show").watches.map((watch) => watch.episode.id)).toEqual(["s1e1"]);

  await device.change(title, choices.removeTitle);
  await receive(removed);
  expect(device.titles()).toEqual([]);
});

test("in a followed rewatch, two taps on one row add one rewatch", async () => {
  const { title, device, receive, tap, watched } = await pairedWatch();
  for (const action of [marks.markTitle(), rewatchSeries, followRewatch(true)])
    await device.change(title, action);
  await Promise.all([tap("a"), tap("b")].map(receive));
  expect(watched()).toEqual(["S1E1", "S1E1", "S1E2", "S1E3"]);
  expect(queued(device)).toEqual(["show S1E2"]);
});

test("a message that is damaged, newer or not stored gets no receipt, and stops no later one", async () => {
  const storage = memoryStorage(new Map());
  let full = false;
  const update = (...args) => (full ? Promise.reject(new Error("full")) : storage.update(...args));
  const title = show("show", seasons(3));
  const device = await openDevice({ storage: { ...storage, update } });
  await device.change(title, watching.putInQueue);
  const { receive, tap, watched, receipts } = await pairedWatch(title, device);

  await receive("{");
  await receive(tap("newer").replace('"version":1', '"version":2'));
  full = true;
  await receive(tap("a"));
  expect([watched(), receipts()]).toEqual([[], []]);
  full = false;
  await receive(tap("a"));
  expect([watched(), receipts()]).toEqual([["S1E1"], ["a"]]);
});

test("Watching now lasts the runtime, or a usual one, and counts whole minutes down", async () => {
  const unknown = movie("unknown", { runtimeMin: undefined });
  const device = await deviceWith([show("show", seasons(2)), watching.putInQueue]);
  const session = watching.watchingOf(device.title("show"), NOW);
  const after = [-5, 0, 0.5, 1, 39.9, 40, 500].map((minutes) => NOW + minutes * MINUTE);
  expect(after.map((now) => watching.minutesLeft(session, now))).toEqual([40, 40, 40, 39, 1, 0, 0]);
  expect(watching.untilNextMinute(session, NOW + 15_000)).toBe(45_000);
  expect(watching.untilNextMinute(session, session.endsAt)).toBeUndefined();
  expect(watching.watchingOf(device.view(unknown), NOW).endsAt).toBe(NOW + 120 * MINUTE);
  expect(watching.canWatchNow(device.view(movie("soon", { releaseDate: "2028-01-01" })))).toBe(
    false,
  );
});

test("a watched movie that is watched again gains one rewatch, dated no later than now", async () => {
  const title = movie("heat");
  const device = await deviceWith([title, marks.markTitle(NOW - 2 * DAY)]);
  const mark = markViewing(entryOf(device.title("heat"), undefined), NOW + DAY);
  await device.change(title, mark);
  await device.change(title, mark);
  expect(device.title("heat").watches.map((w) => w.at)).toEqual([NOW - 2 * DAY, device.clock.now]);
});
