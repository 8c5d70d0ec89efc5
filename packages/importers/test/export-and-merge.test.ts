import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { removeTitle } from "@tracker/library/actions/choices";
import { addWatch } from "@tracker/library/actions/marks";

import { startStandIn, type StandIn } from "../../../apps/server/test/stand-in";
import { exportHistory } from "../src/export";
import { addOwnTitle, declineMatch, ownTitleFields, privateTitles } from "../src/private-titles";
import { mergeTitles, rematch } from "../src/rematch";
import { CATALOG, exported, movie, netflix, salt, TIDE, withOwnServer } from "./support/catalog";
import { catalogShow, lines, openDevice, traktEpisode, traktMovie } from "./support/importing";

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ catalog: "empty" });
  await server.load(CATALOG);
});
afterAll(() => server.stop());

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
    await other.bring({ "h.csv": `${csv}Total,,,9,9,,,,,,1234,,` });
    expect(other.shelf()).toEqual(device.shelf());
    expect((await device.bring({ "h.csv": csv })).summary.newWatches).toBe(0);
  });
});

it("the history CSV adds nothing to its own library, where episodes have no number", async () => {
  const device = await openDevice(server);
  const show = { title: "Unlisted", ids: {} };
  await device.bring({
    "s.json": { shows: [{ last_watched: "S02E01", watched_episodes_count: 4, show }] },
    "r.csv": lines("Const,Your Rating,Title,Title Type", "tt0000099,8,Rare: Pilot,tvEpisode"),
  });
  const csv = { "h.csv": (await exportHistory(device.library, () => {})).join("") };
  expect((await device.bring(csv)).summary).toMatchObject({ watches: 5, newWatches: 0 });
  expect(device.shelf()).toEqual(["Rare: watching x1", "Unlisted: watching x4"]);
});

it("two lists of one name stay two, however often they are imported", async () => {
  const device = await openDevice(server);
  const list = (film) => lines("Name", "Mine", "", "Position,Name,Year,URL", `1,${film},2011,u`);
  const both = { "a.csv": list("Salt Road"), "b.csv": list("Elsewhere") };
  await device.bring(both);
  expect((await device.bring(both)).edits).toEqual([]);
  expect(device.lists()).toEqual([
    ["Mine", ["Salt Road"]],
    ["Mine", ["Elsewhere"]],
  ]);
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
