import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { removeTitle } from "@tracker/library/actions/choices";
import { addWatch, unmarkEpisode } from "@tracker/library/actions/marks";

import { startStandIn, type StandIn } from "../../../apps/server/test/stand-in";
import { mediaTracker } from "../src/outside/media-tracker";
import { syncOutside } from "../src/outside/sync";
import { catalogShow, openDevice, traktEpisode, traktMovie } from "./support/importing";
import { startMediaTracker, TOKEN } from "./support/media-tracker";

const KNOWN = [
  { title: "Salt Road", tmdbId: 1, releaseDate: "2011-01-01", userRating: { rating: 4.5 } },
  { title: "Next Winter", tmdbId: 2, onWatchlist: true },
  { title: "Tidewater", tmdbId: 1, seasons: [[{}, {}, {}]] },
  { title: "Long Pilot", tmdbId: 3, seasons: [[{}, {}, {}, { imdbId: "tt0000042" }, {}]] },
  ...Array.from({ length: 45 }, (_, n) => ({ title: `Filler ${n}`, tmdbId: 100 + n })),
];

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ catalog: "empty" });
  const pilot = catalogShow("pilot", "Long Pilot", [3], { externalIds: { tmdb: "3" } });
  pilot.episodes[1].id = "tt0000042";
  await server.load([
    { id: "salt", type: "movie", name: "Salt Road", year: 2011, externalIds: { tmdb: "1" } },
    catalogShow("tide", "Tidewater", [3], { externalIds: { tmdb: "1" } }),
    pilot,
  ]);
});
afterAll(() => server.stop());

async function connected(shared?) {
  const there = shared ?? (await startMediaTracker(KNOWN));
  onTestFinished(there.stop);
  const device = await openDevice(server);
  const links = new Map();
  const sync = (thorough = false) =>
    syncOutside({
      ...device.context,
      tracker: mediaTracker({ address: there.address, token: TOKEN, fetch }),
      links,
      saveLink: async (id, link) =>
        void (link ? links.set(id, JSON.parse(JSON.stringify(link))) : links.delete(id)),
      thorough,
    });
  const change = (name: string, action) =>
    device.library.change(device.named(name).title, action(device.named(name).title.episodes));
  return { ...device, there, links, sync, change };
}

it("names what is wrong with an address or a token", async () => {
  const { there } = await connected();
  const identify = (address: string, token = TOKEN) =>
    mediaTracker({ address, token, fetch })
      .identify()
      .catch(({ problem }) => problem);
  expect(await identify(there.address)).toBe("viewer");
  expect(await identify(there.address, "wrong")).toBe("token");
  expect(await identify(server.url)).toBe("not-a-tracker");
  there.state.fault = () => "drop";
  expect(await identify(there.address)).toBe("unreachable");
});

it("imports every page on connecting, with dates, ratings and the watchlist", async () => {
  const { there, sync, shelf, dates } = await connected();
  for (let n = 0; n < 45; n++) there.watch(`Filler ${n}`, null);
  for (const day of ["2019-01-01", "2019-01-01", null]) there.watch("Salt Road", day);
  await sync();
  expect(shelf().slice(44)).toEqual([
    "Filler 9: completed x1",
    "Next Winter: planned x0",
    "Salt Road: completed x3 9/10",
  ]);
  expect(dates("Salt Road")).toEqual([null, "2019-01-01", "2019-01-01"]);
  expect(await sync(true)).toEqual({ received: 0, sent: 0, removed: 0, unsent: [] });
});

it("sends what the tracker lacks with its dates, and names what it cannot take", async () => {
  const { there, sync, bring } = await connected();
  await bring({
    "h.json": [
      traktMovie("Salt Road", 2011, { tmdb: 1 }, "2018-02-03T12:00:00Z"),
      traktMovie("Home Video", 2011, {}, "2018-02-03T12:00:00Z"),
      traktEpisode({ title: "Tidewater", ids: { tmdb: 1 } }, 1, 2, "2018-02-04T12:00:00Z"),
    ],
  });
  expect(await sync()).toMatchObject({ sent: 2, unsent: ["Home Video"] });
  expect(there.history("Salt Road")).toMatchObject([{ date: Date.UTC(2018, 1, 3, 12) }]);
  expect(there.history("Tidewater")).toMatchObject([
    { episodeId: there.titled("Tidewater").seasons[0].episodes[1].id },
  ]);
});

it("case 9: a rewatch joins three imported plays on both sides", async () => {
  const { there, sync, change, dates } = await connected();
  for (const day of ["2019-01-01", "2020-01-01", "2027-03-09"]) there.watch("Tidewater", day, 1, 1);
  await sync();
  await change("Tidewater", ([first]) => addWatch(first));
  await sync();
  await sync(true);
  expect(dates("Tidewater")).toEqual(["2019-01-01", "2020-01-01", "2027-03-09", "2027-03-10"]);
  expect(there.history("Tidewater")).toHaveLength(4);
});

it("case 10: a removal reaches the tracker and another device, and stays", async () => {
  const a = await connected();
  const b = await connected(a.there);
  a.there.watch("Filler 0", "2019-01-01");
  await a.sync();
  await b.sync();
  await a.change("Filler 0", () => removeTitle);
  await a.change("Next Winter", () => removeTitle);
  a.there.watch("Salt Road", null);
  for (const device of [a, b, a, b]) await device.sync(true);
  expect(a.there.history("Filler 0")).toEqual([]);
  for (const { shelf } of [a, b]) expect(shelf()).toEqual(["Salt Road: completed x1 9/10"]);
});

it("carries single marks and unmarks both ways, and takes one viewing marked twice for one", async () => {
  const { there, sync, change, places } = await connected();
  there.watch("Tidewater", "2019-01-01", 1, 1);
  there.watch("Tidewater", "2019-01-02", 1, 2);
  await sync();
  there.state.seen.shift();
  there.watch("Tidewater", "2027-03-09", 1, 3);
  await change("Tidewater", ([, second]) => unmarkEpisode(second));
  await change("Tidewater", (episodes) => addWatch(episodes[2]));
  await sync();
  expect(places("Tidewater")).toEqual(["1x3"]);
  expect(there.history("Tidewater")).toHaveLength(1);
});

it("case 13: matches episodes by id, and reports a season of another length", async () => {
  const { there, sync, places, links, change } = await connected();
  there.watch("Long Pilot", "2019-01-01", 1, 2);
  there.watch("Long Pilot", "2019-01-02", 1, 4);
  await sync();
  await change("Long Pilot", (episodes) => addWatch(episodes[2]));
  await sync();
  expect(places("Long Pilot")).toEqual(["1x2", "1x3"]);
  expect(there.history("Long Pilot")).toHaveLength(2);
  expect([...links.values()].flatMap(({ mismatches }) => mismatches)).toEqual([
    { season: 1, ours: 3, theirs: 5 },
  ]);
});

it("never doubles a watch whose reply was lost", async () => {
  const { there, sync, change, dates } = await connected();
  await sync();
  await change("Next Winter", () => addWatch());
  there.state.fault = (call) => (call === "PUT /api/seen" ? "drop" : undefined);
  await expect(sync()).rejects.toMatchObject({ problem: "unreachable" });
  there.state.fault = () => undefined;
  await sync();
  expect(there.history("Next Winter")).toHaveLength(1);
  expect(dates("Next Winter")).toHaveLength(1);
});

it.each([
  ["an empty list", "GET /api/items", [200, { data: [], totalPages: 0 }]],
  ["an empty body", "GET /api/items", [200, ""]],
  ["a failure", "GET /api/details", [500, "Error"]],
  ["a missing title", "GET /api/details", [404]],
  ["details without a history", "GET /api/details", [200, { id: 1, mediaType: "movie" }]],
  [
    "an empty history of a watched title",
    "GET /api/details/1",
    [200, { id: 1, tmdbId: 1, mediaType: "movie", seenHistory: [] }],
  ],
  ["a revoked token", "GET", [401, "Unauthorized"]],
])("deletes nothing after %s", async (_, prefix, reply) => {
  const { there, sync, shelf } = await connected();
  there.watch("Salt Road", "2019-01-01");
  await sync();
  const before = shelf();
  there.state.fault = (call) => (call.startsWith(prefix) ? reply : undefined);
  await sync(true).catch(() => {});
  expect(shelf()).toEqual(before);
  there.state.fault = () => undefined;
  await sync(true);
  expect([shelf(), there.history("Salt Road").length]).toEqual([before, 1]);
});

it("deletes nothing there when this device's library is erased", async () => {
  const { there, sync, library, dates } = await connected();
  there.watch("Salt Road", "2019-01-01");
  await sync();
  await library.erase();
  await sync();
  expect(there.history("Salt Road")).toHaveLength(1);
  expect(dates("Salt Road")).toEqual(["2019-01-01"]);
});
