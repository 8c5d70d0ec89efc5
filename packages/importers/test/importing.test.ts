import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { rateTitle } from "@tracker/library/actions/choices";
import { recapOf } from "@tracker/library/stats/recap";

import { startStandIn, type StandIn } from "../../../apps/server/test/stand-in";
import { isUnresolved, privateTitles } from "../src/private-titles";
import { rematch } from "../src/rematch";
import { CATALOG, exported, netflix, salt, TIDE } from "./support/catalog";
import { lines, openDevice, traktEpisode } from "./support/importing";

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ catalog: "empty" });
  await server.load(CATALOG);
});
afterAll(() => server.stop());

describe("matching", () => {
  it.each([
    [
      "an id of its own type",
      { type: "show", names: [], externalIds: { tvdb: "70", tmdb: "70" } },
      "tide",
    ],
    ["a name and year", { type: "movie", names: ["SALT ROAD!"], year: 2011 }, "salt"],
    ["a release a year apart", { type: "movie", names: ["Salt Road"], year: 2012 }, "salt"],
    ["its second name", { type: "movie", names: ["Salzweg", "salt road"] }, "salt"],
    ["its article", { type: "movie", names: ["Moth"] }, "moth-1966"],
    ["no namesake of another year", { type: "movie", names: ["Salt Road"], year: 1980 }, undefined],
    [
      "no namesake with another id",
      { type: "movie", names: ["Salt Road"], year: 2011, externalIds: { tmdb: "9" } },
      undefined,
    ],
    ["neither of two namesakes", { type: "movie", names: ["Twins"], year: 1996 }, undefined],
    [
      "nothing made after the watch",
      { type: "movie", names: ["The Moth"], latestYear: 2015 },
      undefined,
    ],
  ])("finds %s", async (_, query, id) => {
    const { items } = await server.client.matching.match({ queries: [query] });
    expect(items[0]?.title.id).toBe(id);
  });

  it("refuses a batch past its limit", async () => {
    const queries = Array.from({ length: 501 }, () => ({ type: "movie", names: ["x"] }));
    await expect(server.client.matching.match({ queries })).rejects.toMatchObject({ status: 400 });
  });

  it("splits Netflix's rows by the catalog", async () => {
    const device = await openDevice(server);
    const { summary } = await device.bring(
      netflix(
        "Star Path: The Return",
        "Star Path: Tale 1b",
        "Tidewater: The Thaw: Tale 2a",
        "Tidewater: Season 2: Lost Reel",
        "Star Path: Voyage: Pilot",
      ),
    );
    expect(device.named("Star Path: The Return").id).toBe("path");
    expect(device.places("Star Path")).toEqual(["1x2"]);
    expect(
      device
        .named("Tidewater")
        .watches.map(({ episode }) => episode?.id)
        .sort(),
    ).toEqual(["tide-2-1", undefined]);
    expect(summary).toMatchObject({ unlistedEpisodes: 1, unmatched: ["Star Path: Voyage: Pilot"] });
  });

  it("places translated episodes once they make a whole season, without doubling", async () => {
    const device = await openDevice(server);
    const rows = ["Tres", "Dos", "Uno"].map((name) => `Tidewater: Temporada 1: ${name}`);
    await device.bring(netflix(...rows.slice(1)));
    expect(device.named("Tidewater").progress.watched).toBe(0);
    await device.bring(netflix(...rows));
    expect(device.places("Tidewater")).toEqual(["1x1", "1x2", "1x3"]);
  });

  it("case 17: an unknown title goes to no namesake, stays listed, and the other rows import", async () => {
    const device = await openDevice(server);
    const header = "series_tvdb_id,title,season,episode,is_watched,watched_at";
    const rows = ["555,Tidewater,2023,1", "556,Star Path,2023,1", "100,Serial 0,1,1"];
    const { summary } = await device.bring({
      "e.csv": lines(header, ...rows.map((row) => `${row},true,2023-01-01 10:00:00`)),
    });
    expect(summary.unmatched).toEqual(["Tidewater", "Star Path"]);
    expect(
      device.library
        .titles()
        .map(({ id }) => id.split("-")[0])
        .sort(),
    ).toEqual(["private", "private", "s0"]);
    expect((await rematch(device.context)).merged).toBe(0);
    expect(privateTitles(device.library).filter(isUnresolved)).toHaveLength(2);
  });
});

describe("an import", () => {
  it("case 14: keeps a watch in the year when it happened", async () => {
    const device = await openDevice(server);
    await device.bring(salt("2019-06-01"));
    expect(recapOf(device.library.titles(), 2019)?.topMovies).toHaveLength(1);
    expect(recapOf(device.library.titles(), 2027)).toBeUndefined();
  });

  it("case 15: counts undated episodes, in no year", async () => {
    const device = await openDevice(server);
    const episodes = Array.from({ length: 60 }, (_, index) => ({
      number: index + 1,
      watched_at: index % 2 ? null : "1970-01-01T00:00:01Z",
    }));
    await device.bring({
      "s.json": {
        shows: [{ show: { title: "Long", ids: {} }, seasons: [{ number: 1, episodes }] }],
      },
    });
    expect(device.dates("Long")).toEqual(Array(60).fill(null));
    for (const year of [1969, 1970, 2027])
      expect(recapOf(device.library.titles(), year)).toBeUndefined();
  });

  it("case 16: adds nothing the second time, and the third play of a later file", async () => {
    const device = await openDevice(server);
    await device.bring(salt("2019-06-01", "2019-06-02"));
    expect((await device.bring(salt("2019-06-01", "2019-06-02"))).edits).toEqual([]);
    await device.bring(salt("2019-06-01", "2019-06-02", "2021-01-01"));
    expect(device.dates("Salt Road")).toEqual(["2019-06-01", "2019-06-02", "2021-01-01"]);
  });

  it("case 19: leads the queue with recent shows, and leaves dropped ones out", async () => {
    const device = await openDevice(server);
    const show = (n: number) => ({ title: "?", ids: { tvdb: 100 + n } });
    await device.bring({
      "watched-history.json": Array.from({ length: 83 }, (_, n) =>
        traktEpisode(
          show(n),
          1,
          1,
          n >= 40 && n < 43 ? `2027-03-0${n - 39}T12:00:00Z` : "2016-01-01T12:00:00Z",
        ),
      ),
      "hidden-progress-watched.json": [
        { hidden_at: "2027-03-09T00:00:00Z", type: "show", show: show(0) },
      ],
      "tvtime-series.json": [{ id: { tvdb: 101 }, title: "?", status: "stopped" }],
      "simkl.json": { shows: [{ status: "Dropped", show: show(2) }] },
    });
    const queue = device.library.queue().map(({ id }) => id);
    expect(queue.slice(0, 3)).toEqual(["s42", "s41", "s40"]);
    expect(queue).toHaveLength(80);
    expect(queue.filter((id) => ["s0", "s1", "s2"].includes(id))).toEqual([]);
  });

  it("dates an undated watch, and keeps the viewer's own rating", async () => {
    const device = await openDevice(server);
    const imdb = { "r.csv": lines("Const,Your Rating,Title", "tt0000001,4,Salt Road") };
    await device.bring(imdb);
    await device.library.change(device.named("Salt Road").title, rateTitle(9));
    await device.bring({ ...salt("2019-06-01"), ...imdb });
    expect(device.shelf()).toEqual(["Salt Road: completed x1 9/10"]);
    expect(device.dates("Salt Road")).toEqual(["2019-06-01"]);
  });

  it("expands a finished Simkl show over the catalog's seasons", async () => {
    const device = await openDevice(server);
    await device.bring({
      "s.json": { shows: [{ status: "completed", last_watched: "S02E04", show: TIDE }] },
    });
    expect(device.shelf()).toEqual(["Tidewater: completed x7"]);
  });

  it("changes nothing when cancelled, and is undone whole", async () => {
    const device = await openDevice(server);
    await device.bring(salt("2019-06-01"));
    const before = await exported(device);
    const more = {
      ...salt("2019-06-01", "2020-06-01"),
      ...netflix("Unknown"),
      "l.csv": lines("Position,Name,Year,URL", "1,Elsewhere,2000,u"),
    };
    const { edits, titles } = await device.plan(more);
    const cancel = new AbortController();
    await device.library.apply(edits, {
      titles,
      signal: cancel.signal,
      onProgress: () => cancel.abort(),
    });
    expect(await exported(device)).toBe(before);

    const { undo } = await device.bring(more);
    expect(device.shelf()).toEqual(["Salt Road: completed x2", "Unknown: completed x1"]);
    await device.library.apply(undo);
    expect(await exported(device)).toBe(before);
  });
});
