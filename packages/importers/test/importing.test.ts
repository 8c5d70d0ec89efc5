import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { rateTitle, removeTitle } from "@tracker/library/actions/choices";
import { addWatch } from "@tracker/library/actions/marks";
import { recapOf } from "@tracker/library/stats/recap";

import { startStandIn, type StandIn } from "../../../apps/server/test/stand-in";
import { exportHistory, exportLibrary } from "../src/export";
import {
  addOwnTitle,
  declineMatch,
  isUnresolved,
  ownTitleFields,
  privateTitles,
} from "../src/private-titles";
import { mergeTitles, rematch } from "../src/rematch";
import { catalogShow, lines, openDevice, traktEpisode, traktMovie } from "./support/importing";

const movie = (id: string, name: string, year: number, externalIds = {}) => ({
  id,
  type: "movie",
  name,
  year,
  externalIds,
});
const TIDE = { title: "Tidewater", year: 2010, ids: { tvdb: 70 } };
const CATALOG = [
  movie("salt", "Salt Road", 2011, { imdb: "tt0000001", tmdb: "70" }),
  movie("twin-a", "Twins", 1996, { tmdb: "1" }),
  movie("twin-b", "Twins", 1996, { tmdb: "2" }),
  movie("moth-1966", "Moth", 1966),
  movie("the-moth-2022", "The Moth", 2022),
  movie("path", "Star Path: The Return", 1982),
  catalogShow("tide", "Tidewater", [3, 4], { ended: true, externalIds: { tvdb: "70" } }),
  catalogShow("star", "Star Path", [3]),
  ...Array.from({ length: 83 }, (_, n) =>
    catalogShow(`s${n}`, `Serial ${n}`, [2], { externalIds: { tvdb: `${100 + n}` } }),
  ),
];
const salt = (...days: string[]) => ({
  "watched-history.json": days.map((day) =>
    traktMovie("Salzweg", 2011, { tmdb: 70 }, `${day}T12:00:00Z`),
  ),
});
const netflix = (...titles: string[]) => ({
  "n.csv": lines("Title,Date", ...titles.map((title) => `"${title}",2020-06-25`)),
});
const exported = async ({ library }) => (await exportLibrary(library, 0, () => {})).join("");

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ catalog: "empty" });
  await server.load(CATALOG);
});
afterAll(() => server.stop());

async function withOwnServer(test: (own: StandIn) => Promise<void>) {
  const own = await startStandIn({ catalog: "empty" });
  await test(own).finally(own.stop);
}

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
    });
    const queue = device.library.queue().map(({ id }) => id);
    expect(queue.slice(0, 3)).toEqual(["s42", "s41", "s40"]);
    expect(queue).toHaveLength(82);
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

describe("our own export", () => {
  const NOTE = 'First line.\n\n"Quoted", with a comma 🎬';
  async function filled() {
    const device = await openDevice(server);
    await device.bring({
      ...salt("2019-06-01", "2019-06-02"),
      ...netflix("=SUM(A1)", "Lost: Season 1: Somewhere"),
      "h.json": [traktEpisode(TIDE, 1, 1, "2018-01-01T12:00:00Z")],
      "l.csv": lines("Position,Name,Year,URL", "1,Elsewhere,2000,u", "2,Salt Road,2011,u"),
    });
    await device.library.apply([
      { kind: "title", id: "salt", fields: { note: NOTE, rating: 7 } },
      { kind: "title", id: "tide", fields: { specials: true }, entries: { "series/a": { at: 5 } } },
      {
        kind: "follow",
        id: "person:p",
        fields: { follow: { targetType: "person", targetId: "p", name: "P", createdAt: 1 } },
      },
      {
        kind: "dismissal",
        id: "path",
        fields: {
          title: { type: "movie", name: "Star Path: The Return", year: 1982 },
          dismissedAt: 1,
        },
      },
    ]);
    return device;
  }

  it("case 18: imports back identically, with a note's blank line, quotes and emoji", async () => {
    const text = await exported(await filled());
    const other = await openDevice(server);
    await other.bring({ "x.json": text });
    expect(await exported(other)).toBe(text);
    expect(other.named("Salt Road").note).toBe(NOTE);
    expect(other.named("Tidewater").next?.number).toBe(2);
    expect((await other.bring({ "x.json": text })).edits).toEqual([]);
  });

  it("case 12: brings a removed show back to both devices, with its dates", async () => {
    const [a, b] = [await filled(), await openDevice(server)];
    async function sync() {
      const uploads = [...a.library.waiting()];
      await b.library.receive(uploads.map(({ record }) => record));
      await a.library.acknowledge(uploads);
    }
    const lastWeek = await exported(a);
    await a.library.change(a.named("Tidewater").title, removeTitle);
    await sync();
    expect(b.named("Tidewater")).toBeUndefined();
    await a.bring({ "x.json": lastWeek });
    await sync();
    expect([a.dates("Tidewater"), b.dates("Tidewater")]).toEqual([["2018-01-01"], ["2018-01-01"]]);
  });

  it("matches again on a server with other ids", () =>
    withOwnServer(async (own) => {
      await own.load([
        movie("m1", "Der Salzweg", 2011, { imdb: "tt0000001" }),
        catalogShow("t1", "Tidewater", [3]),
      ]);
      const device = await filled();
      const restored = await openDevice(own);
      await restored.bring({ "x.json": await exported(device) });
      await rematch({ ...device.context, matcher: restored.context.matcher }, { newServer: true });
      for (const { library, lists } of [restored, device]) {
        expect(library.title("m1")).toMatchObject({ rating: 7, note: NOTE, watches: [{}, {}] });
        expect(library.title("t1")).toMatchObject({
          next: { id: "t1-1-2" },
          seriesRewatchCount: 1,
        });
        expect(library.title("salt")).toBeUndefined();
        expect(lists()[0][1]).toContain("Der Salzweg");
      }
    }));

  it("writes the history as CSV that runs no formula and imports back", async () => {
    const device = await filled();
    const csv = (await exportHistory(device.library, () => {})).join("");
    expect(csv).toContain(`movie,"'=SUM(A1)"`);
    const other = await openDevice(server);
    await other.bring({ "h.csv": csv });
    expect(other.shelf()).toEqual(device.shelf());
    expect((await device.bring({ "h.csv": csv })).summary.newWatches).toBe(0);
  });
});

describe("titles that the catalog lacks", () => {
  it("match by themselves when it grows, with episodes placed by name and by count", () =>
    withOwnServer(async (own) => {
      const device = await openDevice(own);
      const history = {
        ...netflix("Star Path: Season 1: Tale 1a"),
        "s.json": {
          shows: [
            { status: "completed", last_watched: "S02E04", watched_episodes_count: 7, show: TIDE },
          ],
        },
        "l.csv": lines("Position,Name,Year,URL", "1,Salt Road,2011,u"),
      };
      await device.bring(history);
      await own.load(CATALOG);
      expect((await rematch(device.context)).merged).toBe(3);
      expect(device.shelf()).toEqual(["Star Path: watching x1", "Tidewater: completed x7"]);
      expect(device.library.title("star")?.next?.number).toBe(2);
      expect(privateTitles(device.library)).toEqual([]);
      expect((await device.bring(history)).edits).toEqual([]);
    }));

  it("stay resolved when the same file is imported again", async () => {
    const device = await openDevice(server);
    await device.bring(netflix("Salzweg"));
    const [match] = await device.context.matcher([{ type: "movie", id: "salt", names: [] }]);
    const undo = await mergeTitles(
      [[privateTitles(device.library)[0], match.title]],
      device.context,
    );
    await device.bring(netflix("Salzweg"));
    expect(device.shelf()).toEqual(["Salt Road: completed x1"]);
    await device.library.apply(undo);
    expect(device.shelf()).toEqual(["Salzweg: completed x1"]);
  });

  it("are one title when two trackers name them", async () => {
    const device = await openDevice(server);
    await device.bring({
      "ratings.csv": lines("Name,Year,Letterboxd URI,Rating", "Unheard Of,2001,u,4"),
    });
    await device.bring({
      "h.json": [traktMovie("Unheard Of", 2001, { tmdb: 999 }, "2019-06-01T12:00:00Z")],
    });
    expect(device.shelf()).toEqual(["Unheard Of: completed x1 8/10"]);
  });

  it("are only offered a merge when added by hand", async () => {
    const device = await openDevice(server);
    const typed = ownTitleFields.parse({
      type: "show",
      name: " Tidewater ",
      year: "2010",
      episodeCounts: "2, 3",
    });
    await device.library.apply([addOwnTitle(typed, "k", 1)]);
    const { title, id } = device.named("Tidewater");
    await device.library.change(title, addWatch(title.episodes[0]));
    expect(device.named("Tidewater")).toMatchObject({
      progress: { total: 5 },
      next: { number: 2 },
    });

    expect(await rematch(device.context)).toMatchObject({
      merged: 0,
      offers: [{ id, match: { id: "tide" } }],
    });
    await device.library.apply([declineMatch(id, "tide")]);
    expect((await rematch(device.context)).offers).toEqual([]);
  });
});
