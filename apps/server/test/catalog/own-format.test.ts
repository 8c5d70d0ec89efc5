import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { jsonLines, workbench } from "./workbench";

const movie = (id, more = {}) => ({ id, type: "movie", name: `Film ${id}`, year: 2001, ...more });

test("a bad line is reported with its number and reason, and the rest load", async () => {
  const bench = await workbench();
  const text = [
    "{oops",
    JSON.stringify(movie("a")),
    "",
    JSON.stringify({ id: "b", type: "movie", name: "No year" }),
    JSON.stringify(movie("c", { posterUrl: "javascript:alert(1)" })),
    JSON.stringify(movie("a")),
    JSON.stringify(movie("d", { name: "Caf\u00e9" })),
    JSON.stringify(movie("e", { plot: null })),
  ].join("\r\n");
  const report = await bench.load({ "mine.jsonl": Buffer.from(text, "latin1") });
  expect(report.added).toBe(2);
  expect(report.messages).toEqual([
    "mine.jsonl, line 1: not valid JSON",
    "mine.jsonl, line 4: year is missing",
    "mine.jsonl, line 5: posterUrl: must be an http(s) address",
    "mine.jsonl, line 6: its id was already given in this file",
    "mine.jsonl, line 7: not UTF-8 text",
  ]);
});

test("loading twice changes nothing, and a change reaches the devices that hold the title", async () => {
  const bench = await workbench();
  const credits = [{ name: "Ann Lee", role: "cast" }];
  const show = { id: "s", type: "show", name: "Show", year: 2020, popularity: 3, credits };
  const episodes = [{ season: 1, number: 1, airDate: "2020-01-05" }];
  const file = {
    "a.jsonl": jsonLines(movie("m", { popularity: 9, credits }), { ...show, episodes }),
  };
  await bench.load(file);
  const held = [await bench.title("m"), await bench.title("s")];

  expect(await bench.load(file)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect((await bench.client.catalog.refresh({ held })).items).toEqual([]);

  await bench.load({
    "a.jsonl": jsonLines({ ...show, episodes: [...episodes, { season: 1, number: 2 }] }),
  });
  const { items } = await bench.client.catalog.refresh({ held });
  expect(items.map((title) => title.episodes.map(({ name }) => name))).toEqual([
    ["Episode 1", "Episode 2"],
  ]);
});

test("a file reads the same gzipped, with a byte order mark, as an array or laid out", async () => {
  const titles = [movie("a", { name: "Amélie" }), movie("b")];
  const laidOut = titles.map((title) => JSON.stringify(title, null, 2)).join("\n");
  for (const content of [
    gzipSync(jsonLines(...titles)),
    `\ufeff${jsonLines(...titles)}`,
    JSON.stringify(titles, null, 1),
    laidOut,
  ]) {
    const bench = await workbench();
    expect(await bench.load({ data: content })).toMatchObject({ added: 2, messages: [] });
    expect((await bench.title("a")).name).toBe("Amélie");
  }
});

test("a truncated file leaves a working catalog, and loading it whole completes it", async () => {
  const bench = await workbench();
  const array = JSON.stringify([movie("a"), movie("b"), movie("c")]);
  const cut = await bench.load({ "a.json": array.slice(0, -20), "notes.txt": "Dear diary" });
  expect(cut).toMatchObject({ added: 2, failed: 2 });
  expect(cut.messages).toEqual([
    expect.stringMatching(/^notes.txt: it is not catalog JSON Lines/),
    "a.json: the JSON is cut short or damaged at record 3",
  ]);
  expect(await bench.search("film")).toEqual(["a", "b"]);
  expect(await bench.load({ "a.json": array })).toMatchObject({
    added: 1,
    unchanged: 2,
    failed: 0,
  });
});

test("genres get one spelling, and popularity one scale that keeps its order", async () => {
  const bench = await workbench();
  const genres = ["science fiction", "SCI-FI", "Sports", "Children's", "talk-show"];
  await bench.load({
    "a.jsonl": jsonLines(
      movie("a", { genres, popularity: 2e6 }),
      movie("b", { popularity: 5000 }),
      movie("c", { popularity: 2 }),
    ),
  });
  const [a, b, c] = await Promise.all(["a", "b", "c"].map(bench.title));
  expect(a.genres).toEqual(["Sci-Fi", "Sport", "Family", "Talk Show"]);
  const descending = [100, a.popularity, b.popularity, c.popularity, 0];
  expect([...new Set(descending)].toSorted((x, y) => y - x)).toEqual(descending);
});

test("a person's line joins their credits, and a file's credit line reaches its titles", async () => {
  const bench = await workbench();
  const credits = ["director", "cast"].map((role) => ({ name: "Ann Lee", role }));
  await bench.load({
    "a.jsonl": jsonLines(
      movie("old", { credits, attribution: "Plots: Example Wiki" }),
      movie("new", { year: 2020, credits: [{ name: "ANN LÉE", role: "writer" }] }),
      { type: "Person", id: "p1", name: "Ann Lee", bio: "Born at sea." },
    ),
  });
  const person = await bench.client.catalog.person({ id: "p1" });
  expect(person.bio).toBe("Born at sea.");
  expect(person.filmography.map(({ title, roles }) => [title.id, roles.toSorted()])).toEqual([
    ["new", ["writer"]],
    ["old", ["cast", "director"]],
  ]);
  expect((await bench.title("old")).attributions).toEqual(["Plots: Example Wiki"]);
});

test("an overlay's rows add up by title, whichever id and letter case they have", async () => {
  const bench = await workbench();
  const first = { externalIds: { imdb: "tt0000001" }, providers: { GB: ["Netflix"] } };
  await bench.load({ "titles.jsonl": jsonLines(movie("m", first)) });
  const rows = jsonLines(
    { id: "m", providers: { US: ["NETFLIX"] } },
    { imdb: "TT0000001", providers: { US: ["Hulu", "netflix"] } },
  );
  expect(await bench.load({ rows })).toMatchObject({ updated: 1, messages: [] });
  expect((await bench.title("m")).providers).toEqual({ GB: ["Netflix"], US: ["Netflix", "Hulu"] });
  expect(await bench.load({ rows })).toMatchObject({ updated: 0, unchanged: 1 });
});

test.for([
  [
    'id,region,providers\nm,US,"Max\nn,US,Max',
    "data: a quote on line 2 does not end with its cell",
  ],
  [
    Buffer.from(JSON.stringify([movie("é")]), "latin1"),
    "data: the JSON is not UTF-8 text at record 1",
  ],
])("a file that would be misread is refused with the cause (%#)", async ([data, message]) => {
  const bench = await workbench();
  await bench.load({ "titles.jsonl": jsonLines(movie("m")) });
  expect(await bench.load({ data })).toMatchObject({ updated: 0, failed: 1, messages: [message] });
});

test("an overlay sets providers and trailers by any id, and outlasts a reload", async () => {
  const bench = await workbench();
  const titles = jsonLines(
    movie("m", {
      externalIds: { imdb: "tt0000001", tmdb: "7" },
      providers: { US: ["Old"], FR: ["Canal+"] },
    }),
    {
      id: "s",
      type: "show",
      name: "Show",
      year: 2020,
      externalIds: { tmdb: "7" },
      providers: { US: ["Old"] },
    },
  );
  const sheet = [
    "Availability, March",
    "IMDb;TMDB;Type;Region;Providers;Trailer URL",
    "tt0000001;;;us;Netflix|Prime\u00a0Video;https://example.com/m",
    "tt0000001;;;US;Ciné+;",
    ";;;;;",
    ";7.0;Show;US;;",
    ";7;;GB;Now;",
    "tt9;;;US;Hulu;",
  ].join("\r\n");
  const report = await bench.load({
    "a.csv": Buffer.from(sheet, "latin1"),
    "b.jsonl": jsonLines({ id: "s", trailerUrl: "https://example.com/s" }),
    "titles.jsonl": titles,
  });
  expect(report.messages).toEqual([
    expect.stringMatching(/^a.csv, line 7: more than one title/),
    "a.csv, line 8: no loaded title has this id",
  ]);

  await bench.load({ "titles.jsonl": titles });
  const [m, s] = [await bench.title("m"), await bench.title("s")];
  expect([m.providers, m.trailerUrl]).toEqual([
    { US: ["Netflix", "Prime Video", "Ciné+"], FR: ["Canal+"] },
    "https://example.com/m",
  ]);
  expect([s.providers, s.trailerUrl]).toEqual([{ US: [] }, "https://example.com/s"]);
});
