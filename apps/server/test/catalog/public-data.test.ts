import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { workbench } from "./workbench";

const table = (text) =>
  `${text.trim().replace(/^ +/gm, "").replaceAll("|", "\t").replaceAll("~", "\\N")}\n`;

const IMDB = {
  basics: table(`
    tconst|titleType|primaryTitle|originalTitle|isAdult|startYear|endYear|runtimeMinutes|genres
    tt0000010|movie|"Quoted" Harbour|Le Port|0|1999|~|101|Drama,Sci-Fi
    tt0000011|movie|Blue Nights|Blue Nights|1|1999|~|70|Adult
    tt0000012|movie|Unseen|Unseen|0|1999|~|~|~
    tt0000013|movie|Awaited|Awaited|0|2028|~|~|~
    tt0000014|videoGame|Harbour Quest|Harbour Quest|0|2001|~|~|~
    tt0000015|movie|Someday|Someday|0|~|~|~|~
    tt0000020|tvSeries|The Pier|The Pier|0|2019|2020|45|Reality-TV
    tt0000021|tvEpisode|Arrival|Arrival|0|2019|~|44|Drama
    tt0000022|tvEpisode|Episode #1.2|Episode #1.2|0|~|~|~|Drama
    tt0000030|movie`),
  ratings: table(`
    tconst|averageRating|numVotes
    tt0000010|7.4|90000
    tt0000011|5.0|900
    tt0000012|6.0|12
    tt0000020|8.1|4000
    tt0000022|8.0|9`),
  episode: table(`
    tconst|parentTconst|seasonNumber|episodeNumber
    tt0000022|tt0000020|1|2
    tt0000021|tt0000020|1|1
    tt0000023|tt0000020|~|~
    tt0000024|tt0000099|1|1`),
  principals: table(`
    tconst|ordering|nconst|category|job|characters
    tt0000010|2|nm0000002|actor|~|["Pilot","Ghost"]
    tt0000010|1|nm0000001|actress|~|["Captain"]
    tt0000010|3|nm0000004|composer|~|~
    tt0000020|1|nm0000003|writer|created by|~`),
  crew: table(`
    tconst|directors|writers
    tt0000010|nm0000003|~`),
  names: table(`
    nconst|primaryName|birthYear|deathYear|primaryProfession|knownForTitles
    nm0000001|Ann Lee|~|~|actress|~
    nm0000002|Sam Roy|~|~|actor|~
    nm0000003|Sam Roy|~|~|director|~`),
  akas: table(`
    titleId|ordering|title|region|language|types|attributes|isOriginalTitle
    tt0000010|1|Гавань|RU|~|imdbDisplay|~|0
    tt0000010|2|Untitled Boat Film|US|~|working|~|0`),
};

const PIER = {
  id: 7,
  name: "The Pier",
  type: "Animation",
  genres: ["Science-Fiction"],
  status: "Running",
  premiered: "2019-03-01",
  weight: 90,
  externals: { imdb: "tt0000020", thetvdb: null },
  summary: "<p><b>The Pier</b> &amp; its people.</p>",
  _embedded: {
    episodes: [
      {
        id: 1,
        season: 1,
        number: 1,
        name: "Arrival",
        airdate: "2019-03-01",
        airtime: "21:00",
        airstamp: "2019-03-02T02:00:00+00:00",
      },
      {
        id: 2,
        season: 1,
        number: null,
        name: "Making Of",
        airdate: "",
        airtime: "",
        airstamp: null,
      },
      {
        id: 3,
        season: 1,
        number: 2,
        name: "Storm",
        airdate: "2019-03-08",
        airtime: "",
        airstamp: "2019-03-08T12:00:00+00:00",
      },
    ],
    cast: [
      {
        person: { id: 5, name: "Ann Lee", image: { medium: "https://example.com/ann.jpg" } },
        character: { name: "Keeper" },
      },
    ],
  },
};

test("IMDb's files, plain or gzipped and under any names, make whole titles", async () => {
  const bench = await workbench();
  const files = { ...IMDB, basics: gzipSync(IMDB.basics) };
  expect(await bench.load(files)).toMatchObject({
    added: 3,
    messages: ["IMDb, basics, line 11: too few columns"],
    skipped: {
      adult: 1,
      "fewer than 100 votes": 1,
      "neither a movie nor a show": 1,
      "no year": 1,
      "episode without a number": 1,
      "episode of a show that is not loaded": 1,
    },
  });
  expect(await bench.title("tt0000010")).toMatchObject({
    name: '"Quoted" Harbour',
    altNames: ["Le Port", "Гавань"],
    score: 7.4,
    attributions: [expect.stringContaining("IMDb")],
    credits: [
      { id: "nm0000003", role: "director" },
      { id: "nm0000001", character: "Captain" },
      { id: "nm0000002", character: "Pilot / Ghost" },
    ],
  });
  const show = await bench.title("tt0000020");
  expect(show).toMatchObject({ ended: true, genres: ["Reality"], credits: [{ role: "creator" }] });
  expect(show.episodes).toEqual([
    { id: "tt0000021", season: 1, number: 1, name: "Arrival", airDate: "2019", runtimeMin: 44 },
    { id: "tt0000022", season: 1, number: 2, name: "Episode 2", released: true },
  ]);
  expect(await bench.load(files)).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
  expect(await bench.load(files, { minVotes: 0 })).toMatchObject({ added: 1 });
});

test("some of IMDb's files update the titles already loaded, and take nothing away", async () => {
  const bench = await workbench();
  await bench.load(IMDB);
  await bench.load({
    ratings: IMDB.ratings.replace("7.4", "7.9"),
    crew: IMDB.crew,
    names: IMDB.names,
  });
  const title = await bench.title("tt0000010");
  expect([title.score, title.credits.length, title.genres]).toEqual([7.9, 3, ["Drama", "Sci-Fi"]]);
});

test("a download that was cut short is named, and changes nothing", async () => {
  const bench = await workbench();
  const report = await bench.load({ basics: gzipSync(IMDB.basics).subarray(0, 150) });
  expect(report).toMatchObject({
    added: 0,
    failed: 1,
    messages: [expect.stringMatching(/basics: the gzip file is cut short/)],
  });
});

test("no title is added while title.ratings cannot be read, though it may be left out", async () => {
  const bench = await workbench();
  const cut = gzipSync(IMDB.ratings).subarray(0, 20);
  expect(await bench.load({ basics: IMDB.basics, "title.ratings.tsv.gz": cut })).toMatchObject({
    added: 0,
    skipped: { "votes unknown, since title.ratings could not be read": 4 },
  });
  expect(await bench.load({ basics: IMDB.basics, crew: IMDB.crew })).toMatchObject({
    added: 4,
    skipped: { "credit without name.basics in the same load": 1 },
  });
});

test("TVmaze's shows keep their times, specials and cast", async () => {
  const bench = await workbench();
  const list = [PIER, { id: 8, name: "In Development", premiered: null }];
  expect(await bench.load({ shows: JSON.stringify(list) })).toMatchObject({
    added: 1,
    skipped: { "no year": 1 },
  });
  const show = await bench.title("tt0000020");
  expect(show).toMatchObject({
    id: "tvmaze-7",
    plot: "The Pier & its people.",
    ended: false,
    genres: ["Sci-Fi", "Animation"],
    credits: [{ name: "Ann Lee", character: "Keeper", photoUrl: "https://example.com/ann.jpg" }],
    attributions: [expect.stringContaining("TVmaze")],
  });
  expect(show.episodes).toEqual([
    { id: "tvmaze-e2", season: 0, number: 1, name: "Making Of" },
    {
      id: "tvmaze-e1",
      season: 1,
      number: 1,
      name: "Arrival",
      airDate: "2019-03-01",
      airsAt: "2019-03-02T02:00:00Z",
    },
    { id: "tvmaze-e3", season: 1, number: 2, name: "Storm", airDate: "2019-03-08" },
  ]);
});

test("the starter, IMDb and TVmaze become one show and one person, and reloading is quiet", async () => {
  const bench = await workbench();
  const credits = [{ name: "Ann Lee", role: "cast" }];
  await bench.starter({
    id: "pier",
    type: "show",
    name: "The Pier",
    year: 2019,
    credits,
    seasons: [{ year: 2019, episodes: 2 }],
  });
  const files = { ...IMDB, show: JSON.stringify(PIER, null, 2) };
  await bench.load(files);
  expect(await bench.load(files)).toMatchObject({ added: 0, updated: 0 });

  expect(await bench.search("pier")).toEqual(["pier"]);
  expect(await bench.search("ann lee")).toEqual(["person-ann-lee"]);
  const { episodes, attributions } = await bench.title("pier");
  expect(episodes.map(({ id, airDate }) => [id, airDate])).toEqual([
    ["tvmaze-e2", undefined],
    ["pier-s1e1", "2019-03-01"],
    ["pier-s1e2", "2019-03-08"],
  ]);
  expect(attributions).toHaveLength(2);
});

test("a load large enough to take the bulk path merges as a small one does, and keeps its indexes", async () => {
  const bench = await workbench();
  const credits = [{ name: "Ann Lee", role: "cast" }];
  await bench.starter({ id: "ours", type: "movie", name: "Film 21999", year: 2000, credits });
  const indexes = bench.indexes();
  const ids = Array.from({ length: 22_000 }, (_, at) => at);
  const rows = (like, row) => [like.split("\n")[0], ...ids.map(row)].join("\n");
  const report = await bench.load({
    basics: rows(IMDB.basics, (at) => `tt${at}\tmovie\tFilm ${at}\t\t0\t2000\t\t\tDrama`),
    principals: rows(IMDB.principals, (at) => `tt${at}\t1\tnm${at}\tactor\t\t`),
    names: rows(IMDB.names, (at) => `nm${at}\t${at === 21_999 ? "Ann Lee" : `Extra ${at}`}`),
  });
  expect(report).toMatchObject({ added: 21_999, updated: 1, messages: [] });
  expect(await bench.title("tt21999")).toMatchObject({
    id: "ours",
    credits: [{ id: "person-ann-lee" }],
  });
  expect((await bench.title("tt12345")).credits).toMatchObject([{ name: "Extra 12345" }]);
  expect(bench.indexes()).toEqual(indexes);
});
