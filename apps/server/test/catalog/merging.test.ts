import { expect, onTestFinished, test } from "vitest";

import { catalogEntry } from "@tracker/catalog/read/catalog-line";

import { loadFeeds } from "../../src/services/catalog/load";
import { startStandIn } from "../stand-in";
import { jsonLines, workbench } from "./workbench";

const directed = (name) => [{ name, role: "director" }];
const emma = (id, more = {}) => ({ id, type: "movie", name: "Emma", year: 1996, ...more });
const show = (id, more = {}) => ({ id, type: "show", name: "The Pier", year: 2019, ...more });
const listed = ({ episodes }) =>
  episodes.map(({ id, season, number }) => `${id} ${season}x${number}`);

test.for(["before", "after"])(
  "the starter, merged %s a file, makes no double and overrides nothing",
  async (when) => {
    const bench = await workbench();
    const starter = () =>
      bench.starter(
        show("pier", {
          plot: "Rough.",
          runtimeMin: 50,
          keywords: ["cosy"],
          seasons: [
            { year: 2019, episodes: 2, names: ["Arrival", "Storm"] },
            { year: 2021, episodes: 1 },
          ],
        }),
      );
    const episodes = [
      { id: "e1", season: 1, number: 1, name: "The Arrival", airDate: "2019-03-01" },
      { id: "e2", season: 1, number: 2 },
    ];
    if (when === "before") await starter();
    await bench.load({
      "a.jsonl": jsonLines(show("tt1", { name: "Pier", plot: "Exact.", episodes })),
    });
    if (when === "after") await starter();

    const id = when === "before" ? "pier" : "tt1";
    expect(await bench.search("pier")).toEqual([id]);
    const title = await bench.title("tt1");
    expect(title).toMatchObject({
      id,
      name: "Pier",
      plot: "Exact.",
      runtimeMin: 50,
      keywords: ["cosy"],
    });
    expect(title.episodes).toMatchObject([
      { id: when === "before" ? "pier-s1e1" : "e1", name: "The Arrival", airDate: "2019-03-01" },
      { name: "Storm", airDate: "2019" },
      { id: "pier-s2e1" },
    ]);
  },
);

test("namesakes from one source stay apart, and neither takes a title that could be either", async () => {
  const bench = await workbench();
  await bench.starter(emma("ours"));
  await bench.load({ "a.jsonl": jsonLines(emma("one"), emma("two")) });
  expect((await bench.search("emma")).toSorted()).toEqual(["one", "ours", "two"]);
});

test("a shared credit tells namesakes apart, and excuses a year's difference", async () => {
  const bench = await workbench();
  await bench.starter(emma("ours", { credits: directed("Douglas McGrath") }));
  await bench.load({
    "a.jsonl": jsonLines(
      emma("tv", { credits: directed("Diarmuid Lawrence") }),
      emma("cinema", { year: 1997, credits: directed("Douglas McGrath") }),
    ),
  });
  expect([(await bench.title("cinema")).id, (await bench.title("tv")).id]).toEqual(["ours", "tv"]);
});

test("an external id merges across names, within a type, unless another id disagrees", async () => {
  const bench = await workbench();
  await bench.load({
    "a.jsonl": jsonLines(emma("a", { externalIds: { imdb: "tt1", tmdb: "5" } })),
  });
  const report = await bench.load({
    "b.jsonl": jsonLines(
      emma("other", { externalIds: { imdb: "tt2", tmdb: "5" } }),
      show("series", { externalIds: { tmdb: "5" } }),
      emma("same", { name: "Jane Austen's Emma", externalIds: { tmdb: "5", imdb: "tt1" } }),
      show("a"),
    ),
  });
  expect(report).toMatchObject({
    added: 2,
    updated: 1,
    skipped: { "its id belongs to a different title": 1 },
  });
  expect(await bench.title("same")).toMatchObject({ id: "a", altNames: ["Emma"] });
});

test.for([0, -1, "N/A", "tt0000000"])("the placeholder id %s joins no titles", async (none) => {
  const bench = await workbench();
  const externalIds = { imdb: none, tmdb: none };
  const report = await bench.load({
    "a.jsonl": jsonLines(emma("a", { externalIds })),
    "b.jsonl": jsonLines(emma("b", { name: "Persuasion", externalIds })),
  });
  expect(report).toMatchObject({ added: 2, updated: 0 });
});

test("another file's id joins a title only if the record bears it out", async () => {
  const bench = await workbench();
  await bench.load({ "a.jsonl": jsonLines(...["1", "2", "c", "d"].map((id) => emma(id))) });
  const report = await bench.load({
    "b.jsonl": jsonLines(
      emma("1", { name: "Robot Party" }),
      emma("2", { year: 2020 }),
      emma("c", { name: "Jane Austen's Emma" }),
      emma("d", { name: "Robot Party", year: 2024 }),
    ),
  });
  expect(report.messages).toEqual(
    [1, 4].map((line) => `b.jsonl, line ${line}: its id belongs to a different title`),
  );
  expect([report.updated, (await bench.title("1")).name]).toEqual([2, "Emma"]);
});

test("a precise fact is never replaced by a vaguer one", async () => {
  const bench = await workbench();
  const first = {
    id: "e",
    season: 1,
    number: 1,
    name: "Arrival",
    airDate: "2019-03-01",
    airsAt: "2019-03-02T02:00:00Z",
  };
  await bench.load({
    "a.jsonl": jsonLines(show("s", { releaseDate: "2019-03-01", episodes: [first] })),
  });
  const vague = { season: 1, number: 1, name: "Episode 1", airDate: "2019" };
  await bench.load({ "b.jsonl": jsonLines(show("s", { releaseDate: "2019", episodes: [vague] })) });
  expect(await bench.title("s")).toMatchObject({ releaseDate: "2019-03-01", episodes: [first] });
});

test("case 7: a source may merge, renumber and add episodes, and the others keep their ids", async () => {
  const bench = await workbench();
  const load = (...episodes) =>
    bench.load({
      "a.jsonl": jsonLines(
        show("s", { episodes: episodes.map(([id, season, number]) => ({ id, season, number })) }),
      ),
    });
  await load(["a", 1, 9], ["b", 1, 10], ["c", 1, 11], ["d", 1, 12]);
  await load(["a", 1, 9], ["c", 1, 10], ["d", 2, 1], ["e", 2, 2]);
  expect(listed(await bench.title("s"))).toEqual(["a 1x9", "c 1x10", "d 2x1", "e 2x2"]);
});

test("seasons numbered by year take over the starter's episodes in running order", async () => {
  const bench = await workbench();
  await bench.starter(show("s", { seasons: [{ year: 2019, episodes: 2 }] }));
  const episodes = [
    [2019, 1],
    [2020, 1],
    [2020, 2],
  ].map(([season, number], at) => ({ id: `e${at}`, season, number }));
  await bench.load({ "a.jsonl": jsonLines(show("t", { episodes })) });
  expect(listed(await bench.title("s"))).toEqual(["s-s1e1 2019x1", "s-s1e2 2020x1", "e2 2020x2"]);
});

test("a new version of the starter corrects its own facts", async () => {
  const bench = await workbench();
  await bench.starter(emma("e", { runtimeMin: 12, genres: ["Horror"] }));
  await bench.starter(emma("e", { runtimeMin: 120, genres: ["Romance"] }));
  expect(await bench.title("e")).toMatchObject({ runtimeMin: 120, genres: ["Romance"] });
});

test("a long load sees a title that another load added between its batches", async () => {
  const { context, client, load, stop } = await startStandIn({ catalog: "empty" });
  onTestFinished(stop);
  const line = (id, name = id) => ({ id, type: "movie", name, year: 2000 });
  async function* batches() {
    yield Array.from({ length: 20_001 }, (_, at) => catalogEntry(line(`filler ${at}`), ""));
    await load([line("theirs", "Salt Road")]);
    yield [catalogEntry(line("ours", "Salt Road"), "")];
  }
  await loadFeeds(context, [{ source: "file:long", label: "long", batches: batches() }]);
  expect((await client.catalog.search({ q: "salt road" })).items).toMatchObject([{ id: "theirs" }]);
});
