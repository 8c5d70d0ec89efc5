import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { updateMember } from "@tracker/db/members/accounts";
import { latestRaters } from "@tracker/db/members/ratings";
import { itemsOf, memoryStorage } from "@tracker/library/store/storage";
import { openLocalEngine } from "@tracker/recommend/local/local-engine";
import { createPoolCache } from "@tracker/recommend/local/pool-cache";
import { personalShelves } from "@tracker/recommend/local/shelves";
import { tasteOf } from "@tracker/recommend/rank/taste";

import { openAsker } from "../src/services/picks/ask";
import { currentAudience, trainAudience } from "../src/services/picks/audience";
import { openComparer } from "../src/services/picks/compare";
import { catalogCorpus, HEAD_SIZE } from "../src/services/picks/corpus";
import { loadRatings } from "../src/services/picks/load-ratings";
import { pacerOf } from "../src/services/picks/pacer";
import { addMember, watchOn } from "./members";
import { startStandIn } from "./stand-in";

const PLACE = { region: "US", today: "2027-03-10" };
const idsOf = ({ cards }) => cards.map(({ title }) => title.id);

let server;
beforeEach(async () => void (server = await startStandIn()));
afterEach(() => server.stop());

describe("on the device", () => {
  const offline = () => Promise.reject(new Error("offline"));
  const OFFLINE = { pool: offline, names: offline, lookUp: offline };
  const viewer = {
    ...PLACE,
    taste: tasteOf([{ titleId: "heat-1995", status: "completed", rating: 9 }]),
    describe: async (id) => (id === "heat-1995" ? server.client.catalog.title({ id }) : undefined),
  };
  const poolOn = (storage, calls = server.client.picks) =>
    createPoolCache({ storage: itemsOf(storage), fetchPage: calls.pool });

  test("the pool is fetched again only when it grows a tier or the catalog changes", async () => {
    const pool = poolOn(memoryStorage());
    const changes = [];
    for (const tier of ["first", "first", "full", "full", "first"])
      changes.push(await pool.refresh(tier));
    expect(changes).toEqual([true, false, true, false, false]);
    await server.load([{ id: "new", type: "movie", name: "New", year: 2020 }]);
    expect(await pool.refresh("first")).toBe(true);
    expect(await pool.held()).toMatchObject({ tier: "full" });
  });

  test("a stored pool fills Home's shelves offline after a restart", async () => {
    const storage = memoryStorage();
    await poolOn(storage).refresh("first");
    const engine = await openLocalEngine(poolOn(storage, OFFLINE), OFFLINE, pacerOf());
    const { picks, onServices, becauseYouWatched } = await personalShelves(engine, viewer, [
      "Netflix",
    ]);
    expect(picks.map(({ id }) => id)).not.toContain("heat-1995");
    expect(becauseYouWatched[0].seed.name).toBe("Heat");
    expect(becauseYouWatched[0].titles[0].genres).toContain("Crime");
    expect(onServices.length).toBeGreaterThan(0);
    for (const { providers } of onServices) expect(providers.US).toContain("Netflix");
  });

  test("a device that cannot store the pool still answers", async () => {
    const pool = poolOn({ ...memoryStorage(), update: () => Promise.reject(new Error("full")) });
    await pool.refresh("full");
    const engine = await openLocalEngine(pool, OFFLINE, pacerOf());
    expect((await engine.pick(viewer, { wishes: [], excludeIds: [] })).cards).toHaveLength(20);
  });

  test("a look-up brings what the pool lacks, is kept, and is told nothing of the library", async () => {
    const storage = memoryStorage();
    const pool = poolOn(storage);
    await pool.refresh("full");
    await server.load([
      { id: "rare", type: "movie", name: "Rare", year: 2001, keywords: ["curling"] },
    ]);
    const sent = [];
    const lookUp = (input) => (sent.push(input), server.client.picks.lookUp(input));
    const request = {
      wishes: [{ kind: "subject", label: "curling", anyOf: ["curling"] }],
      excludeIds: [],
    };

    const online = await openLocalEngine(pool, { ...OFFLINE, lookUp }, pacerOf());
    expect(idsOf(await online.portsFor(viewer).recommend(request))).toEqual(["rare"]);
    expect(sent).toEqual([{ wishes: request.wishes, ...PLACE }]);
    const restarted = await openLocalEngine(poolOn(storage, OFFLINE), OFFLINE, pacerOf());
    expect(idsOf(await restarted.portsFor(viewer).recommend(request))).toEqual(["rare"]);
  });
});

describe("the cloud engine", () => {
  const question = {
    ...PLACE,
    input: { kind: "prompt", text: "like Heat" },
    history: [{ titleId: "collateral-2004", status: "planned" }],
    unwantedIds: ["baby-driver-2017"],
  };

  test("case 21: it answers only members who opted in, and never with what they track or turned down", async () => {
    await expect(server.client.picks.cloud(question)).rejects.toMatchObject({ status: 401 });
    await expect((await addMember(server)).client.picks.cloud(question)).rejects.toMatchObject({
      status: 403,
    });
    const { client } = await addMember(server, { cloudAiOptIn: true });
    const ids = idsOf((await client.picks.cloud(question)).result);
    expect(ids[0]).toBe("the-town-2010");
    for (const id of ["heat-1995", "collateral-2004", "baby-driver-2017"])
      expect(ids).not.toContain(id);
  });

  test("it learns from opted-in libraries alone, and forgets one that opts out", async () => {
    const members = [];
    for (const cloudAiOptIn of [true, true, true, false, false, false]) {
      members.push(await addMember(server, { cloudAiOptIn }));
      await watchOn(members.at(-1), ["heat-1995", cloudAiOptIn ? "up-2009" : "alien-1979"]);
    }
    await trainAudience(server.context);
    expect(["up-2009", "alien-1979"].map(currentAudience(server.context).knows)).toEqual([
      true,
      false,
    ]);

    updateMember(server.context.members, members[0].id, { cloudAiOptIn: false }, 0);
    await trainAudience(server.context);
    expect(currentAudience(server.context).knows("up-2009")).toBe(false);
  });
});

test("a catalog larger than the index gives its least known titles to whatever asks for them", async () => {
  const crowd = Array.from({ length: HEAD_SIZE.show }, (_, at) => ({
    id: `f${at}`,
    name: `F${at}`,
    genres: ["Drama"],
    popularity: 1000 + at,
    providers: { BR: ["Netflix"] },
  }));
  const by = (name) => ({ credits: [{ name, role: "creator" }] });
  const rare = [
    { id: "named", name: "Quiet Ice", genres: ["Drama"], ...by("Ada Obscura") },
    { id: "related", name: "Loud Fire", genres: ["Drama"], ...by("Ada Obscura") },
    { id: "credited", name: "Slow Water", ...by("Una Known") },
    { id: "plotted", name: "Dry Land", plot: "Two rivals take up falconry." },
    { id: "labelled", name: "Thin Air", keywords: ["competitive falconry"] },
    { id: "filtered", name: "Old Dust", year: 1931, genres: ["Western"], runtimeMin: 12 },
    { id: "streamed", name: "Far Shore", providers: { US: ["Netflix"] } },
  ];
  await server.load(
    [...crowd, ...rare].map((title) => ({ type: "show", year: 1990, popularity: 1, ...title })),
  );
  const { index } = await catalogCorpus(server.context.catalog);
  expect(rare.filter(({ id }) => index.byId.has(id))).toEqual([]);

  const answer = async (engine, prompt) => {
    const ask = await openAsker(server.context, engine, "US");
    return idsOf((await ask({ prompts: [prompt] }))[0].result);
  };
  expect(await answer("cloud", "like Quiet Ice")).toContain("related");
  expect(await answer("local", "by una known")).toEqual(["credited"]);
  expect(await answer("local", "shows about falconry")).toEqual(["labelled", "plotted"]);
  expect(await answer("cloud", "a 1930s western series under 20 minutes")).toEqual(["filtered"]);
  expect(await answer("cloud", "shows on Netflix")).toContain("streamed");
}, 60_000);

describe("the operator's commands", () => {
  async function load(text) {
    const folder = mkdtempSync(join(tmpdir(), "ratings-"));
    writeFileSync(join(folder, "ratings.csv"), text);
    return loadRatings(server.context, join(folder, "ratings.csv")).finally(() =>
      rmSync(folder, { recursive: true }),
    );
  }
  const stored = () => [...latestRaters(server.context.members, 10)];

  test("ratings are read as a spreadsheet saves them, and loading again replaces them", async () => {
    await load("userId,titleId,rating,timestamp\n1,up-2009,3,5\n2,up-2009,9,5\n");
    const report = await load(
      "\uFEFFOur ratings\r\nUser ID;Title ID;Rating;Timestamp\r\n7;up-2009;8,5;2020-01-02\r\n;;;\r\n" +
        "7;nowhere;9;1000\r\n7;up-2009;2;2019-01-01\r\n7;alien-1979;11;1000\r\n",
    );
    expect(report).toMatchObject({
      people: 1,
      unknown: ["nowhere"],
      faults: ['line 7: the rating "11" is not from 1 to 10'],
    });
    expect(stored()).toEqual([
      [
        ["nowhere", 9],
        ["up-2009", 8.5],
      ],
    ]);
  });

  test("a file in five stars, or without the columns, is refused", async () => {
    await expect(load("userId,titleId,rating\n1,a,5\n2,a,4.5\n")).rejects.toThrow("double");
    await expect(load("a,b,c\n1,2,3\n")).rejects.toThrow("userId, titleId and rating");
    expect(stored()).toEqual([]);
  });

  test("loaded ratings raise a pair's similarity, by any of a title's ids", async () => {
    const before = await (await openComparer(server.context))("heat-1995", "up-2009");
    const rows = [1, 2, 3, 4].map((person) => `${person},tt0113277,9\n${person},up-2009,9`);
    await load(`userId,titleId,rating\n${rows.join("\n")}`);
    const compare = await openComparer(server.context);
    expect(await compare("tt0113277", "up-2009")).toBeGreaterThan(before);
    await expect(compare("nowhere", "up-2009")).rejects.toThrow("no title nowhere");
  });

  test.each(["local", "cloud"])("ask plays a conversation to the %s engine", async (engine) => {
    const ask = await openAsker(server.context, engine, "US");
    const history = [{ titleId: "tt0113277", rating: 10, watchedAt: "2026-01-01T00:00:00Z" }];
    const [first, second] = await ask({ history, prompts: ["recommend something", "only shows"] });
    expect(first.result.cards[0].title.genres).toContain("Crime");
    expect(idsOf(first.result)).not.toContain("heat-1995");
    expect(new Set(second.result.cards.map(({ title }) => title.type))).toEqual(new Set(["show"]));
    await expect(ask({ prompts: ["x".repeat(501)] })).rejects.toThrow("at most 500");
  });
});
