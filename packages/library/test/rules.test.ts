import { describe, expect, test } from "vitest";

import * as choices from "@tracker/library/actions/choices";
import { importedEntries, moveTitle } from "@tracker/library/actions/history";
import * as marks from "@tracker/library/actions/marks";
import * as rewatches from "@tracker/library/actions/rewatches";
import { airedTest } from "@tracker/library/aired";
import { watchesOf } from "@tracker/library/title-view";

import { DAY, exchange, NOW, openDevice, queued } from "./support/device";
import { at, code, episode, movie, seasons, show } from "./support/titles";

describe("aired", () => {
  const moment = { now: NOW, today: "2027-03-10" };
  const undated = { airDate: undefined };
  test.each([
    ["a year that is over", { airDate: "2026" }, {}, true],
    ["this year", { airDate: "2027" }, {}, false],
    ["no date", undated, {}, false],
    ["no date, but votes", { ...undated, released: true }, {}, true],
    ["no date in an ended show", undated, { ended: true }, true],
    ["no date in a show added by hand", undated, { id: "private-1" }, true],
    ["no date before an aired episode", undated, { later: episode(2, 1) }, true],
    [
      "no date before a future episode",
      undated,
      { later: episode(2, 1, { airDate: "2028-01-01" }) },
      false,
    ],
    [
      "a future date before an aired episode",
      { airDate: "2027-03-11" },
      { later: episode(2, 1), ended: true },
      false,
    ],
  ])("%s", (_name, dates, { later, ...more }, aired) => {
    const asked = episode(1, 1, dates);
    expect(airedTest(show("a", later ? [asked, later] : [asked], more), moment)(asked)).toBe(aired);
  });
});

describe("status", () => {
  const title = show("a", seasons(2), { ended: true });

  test("moves from planned through watching to completed, and back to watching", async () => {
    const library = await openDevice();
    const statuses = [];
    for (const action of [
      choices.addTitle,
      marks.markNext,
      marks.markNext,
      marks.unmarkEpisode(at(title, 1, 2)),
      marks.unmarkSeason(1),
      marks.unmarkTitle,
      choices.removeTitle,
    ]) {
      statuses.push((await library.change(title, action)).after.status);
    }
    expect(statuses).toEqual([
      "planned",
      "watching",
      "completed",
      "watching",
      "watching",
      "planned",
      undefined,
    ]);
  });

  test("undoing a first mark returns a show to planned, or out of the library", async () => {
    const library = await openDevice();
    await library.apply((await library.change(title, marks.markNext)).undo);
    expect(library.title("a")).toBeUndefined();
    await library.change(title, choices.addTitle);
    await library.apply((await library.change(title, marks.markNext)).undo);
    expect(library.title("a").status).toBe("planned");
  });

  test("a special alone does not start a show", async () => {
    const library = await openDevice();
    const { after } = await library.change(
      show("b", [episode(0, 1), ...seasons(1)]),
      marks.markSeason(0),
    );
    expect(after).toMatchObject({ status: "planned", progress: { watched: 0, total: 1 } });
  });

  test("a show without a list completes only once the viewer enters counts, and keeps its watches when the list comes", async () => {
    const library = await openDevice();
    const unknown = show("b", []);
    expect((await library.change(unknown, choices.startWatching)).after.status).toBe("watching");
    await library.change(unknown, choices.setEpisodeCounts([{ season: 1, count: 2 }]));
    expect(queued(library)).toEqual(["b S1E1"]);
    expect((await library.change(unknown, marks.markTitle())).after.status).toBe("completed");
    await library.saveDetails([show("b", seasons(3), { revision: 2 })]);
    expect(queued(library)).toEqual(["b S1E3"]);
  });

  test("adding a title again starts clean", async () => {
    const library = await openDevice();
    for (const action of [
      marks.markTitle(),
      choices.rateTitle(9),
      choices.dropTitle,
      choices.removeTitle,
      choices.addTitle,
    ])
      await library.change(title, action);
    expect(library.title("a")).toMatchObject({ status: "planned", rating: undefined, watches: [] });
  });

  test("order is season then number, whatever the dates and the order sent", async () => {
    const library = await openDevice();
    const byYear = show("b", [
      episode(2024, 1, { airDate: "2019-01-01" }),
      episode(2023, 10),
      episode(2023, 9),
    ]);
    const marked = [];
    for (const _ of byYear.episodes)
      marked.push(code((await library.change(byYear, marks.markNext)).before.next));
    expect(marked).toEqual(["S2023E9", "S2023E10", "S2024E1"]);
  });

  test("five quick marks take successive episodes and stop when the show runs out", async () => {
    const library = await openDevice();
    const short = show("short", seasons(3));
    await library.change(movie("other"), choices.addTitle);
    const outcomes = await Promise.all(
      [1, 2, 3, 4, 5].map(() => library.change(short, marks.markNext)),
    );
    expect(outcomes.map((outcome) => code(outcome?.before.next))).toEqual([
      "S1E1",
      "S1E2",
      "S1E3",
      undefined,
      undefined,
    ]);
    expect(queued(library)).toEqual(["other"]);
  });
});

describe("watches", () => {
  const heat = movie("heat");
  const dates = (library, id = "heat") => library.title(id).watches.map((watch) => watch.at);

  test("rewatches count up and down, and unmarking deletes them all", async () => {
    const library = await openDevice();
    const counts = [];
    for (const action of [
      marks.markTitle(),
      marks.addWatch(),
      marks.addWatch(),
      rewatches.removeRewatch(),
      marks.unmarkTitle,
    ]) {
      counts.push((await library.change(heat, action)).after.watches.length);
    }
    expect(counts).toEqual([1, 2, 3, 2, 0]);
    expect(library.title("heat").status).toBe("planned");
  });

  test("unmarking one episode resets the series count, and Undo restores both with their dates", async () => {
    const library = await openDevice();
    const title = show("a", seasons(2));
    await library.change(title, marks.markTitle(NOW - 90 * DAY));
    await library.change(title, rewatches.rewatchSeries);
    const { after, undo } = await library.change(title, marks.unmarkEpisode(at(title, 1, 1)));
    expect(after.seriesRewatchCount).toBe(0);
    await library.apply(undo);
    expect(library.title("a").seriesRewatchCount).toBe(1);
    expect(dates(library, "a")).toEqual([NOW - 90 * DAY, NOW - 90 * DAY]);
  });

  test("a changed date reorders first watch and rewatch, and can be unknown", async () => {
    const library = await openDevice();
    await library.change(heat, marks.markTitle(NOW - DAY));
    const { key } = (await library.change(heat, marks.addWatch())).after.watches[1];
    await library.change(heat, rewatches.changeWatchDate(key, null));
    expect(library.title("heat").watches).toMatchObject([
      { key, at: null, isRewatch: false },
      { at: NOW - DAY, isRewatch: true },
    ]);
  });

  test("after two episodes swap numbers, unmarking one leaves the other", async () => {
    const library = await openDevice();
    const title = show("a", seasons(2));
    await library.change(title, marks.markTitle());
    const swapped = [episode(1, 1, { id: "s1e2" }), episode(1, 2, { id: "s1e1" })];
    await library.saveDetails([{ ...title, revision: 2, episodes: swapped }]);
    const { after } = await library.change(title, marks.unmarkEpisode(swapped[0]));
    expect(swapped.map((one) => watchesOf(after, one).length)).toEqual([0, 1]);
  });

  test("an episode inserted where a watched one stood can be marked on its own", async () => {
    const library = await openDevice();
    const title = show("a", seasons(1));
    await library.change(title, marks.markNext);
    await library.saveDetails([
      {
        ...title,
        revision: 2,
        episodes: [episode(1, 1, { id: "new" }), episode(1, 2, { id: "s1e1" })],
      },
    ]);
    expect(queued(library)).toEqual(["a S1E1"]);
    expect((await library.change(title, marks.markNext)).after.progress).toMatchObject({
      watched: 2,
      total: 2,
    });
  });

  test.each([
    ["within a week are one", NOW - 7 * DAY, [NOW - 7 * DAY]],
    ["further apart are a watch and a rewatch", NOW - 8 * DAY, [NOW - 8 * DAY, NOW]],
    ["are one when either is undated", null, [NOW]],
  ])("two devices' first watches %s", async (_name, other, expected) => {
    const [a, b] = [await openDevice(), await openDevice()];
    await a.change(heat, marks.markTitle());
    await b.change(heat, marks.markTitle(other));
    await exchange(a, b);
    expect([dates(a), dates(b)]).toEqual([expected, expected]);
    await a.change(heat, rewatches.removeWatch(a.title("heat").watches[0].key));
    expect(dates(a)).toEqual(expected.slice(1));
  });

  test("two devices that mark the same episode of a followed rewatch add one watch", async () => {
    const [a, b] = [await openDevice(), await openDevice()];
    const title = show("a", seasons(3));
    for (const action of [
      marks.markTitle(),
      rewatches.rewatchSeries,
      rewatches.followRewatch(true),
    ])
      await a.change(title, action);
    await exchange(a, b);
    for (const device of [a, b]) await device.change(title, marks.markNext);
    await exchange(a, b);
    expect([queued(b), b.title("a").watches.length]).toEqual([["a S1E2"], 4]);
  });

  test("an import keeps the higher count, and two devices that run it write the same watches", async () => {
    const [a, b] = [await openDevice(), await openDevice()];
    const bring = (device, ...times) =>
      device.change(heat, (view) => ({
        entries: importedEntries(
          view,
          times.map((time) => ({ at: time })),
        ),
      }));
    for (const device of [a, a, b]) await bring(device, 1000, 1000, null);
    await exchange(a, b);
    expect(dates(a)).toEqual([null, 1000, 1000]);
    await bring(a, 1000, 1000, null, 5000);
    expect(dates(a)).toEqual([null, 1000, 1000, 5000]);
  });

  test("a private title's history moves to the catalog's title", async () => {
    const library = await openDevice();
    const [mine, real] = [show("private-1", []), show("real", seasons(3))];
    for (const action of [
      choices.setEpisodeCounts([{ season: 1, count: 2 }]),
      marks.markTitle(5000),
      choices.rateTitle(8),
    ])
      await library.change(mine, action);
    await library.apply(moveTitle(library.title("private-1"), library.view(real), []), {
      titles: [real],
    });
    expect(queued(library)).toEqual(["real S1E3"]);
    expect(library.titles()).toMatchObject([
      { id: "real", rating: 8, watches: [{ at: 5000 }, { at: 5000 }] },
    ]);
  });
});
