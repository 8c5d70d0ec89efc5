import { afterAll, beforeAll, expect, test } from "vitest";

import { startStandIn } from "../stand-in";

let server;
beforeAll(async () => {
  server = await startStandIn();
  const names = [
    "Heat Wave",
    "Spider-Man",
    "M*A*S*H",
    "Blade Runner 2049",
    "Das weiße Band",
    "Брат",
    "1917",
    "Ocean's Eleven",
    "Law & Order",
    "Old Boy",
    "Rocky II",
    "Saw 3",
    "Star Wars: Episode IV - A New Hope",
  ];
  await server.load([
    ...names.map((name) => ({ id: name, type: "movie", name, year: 2000 })),
    { id: "obscure-alien", type: "movie", name: "Alien", year: 2011 },
    { id: "obscure-matrix", type: "movie", name: "Matrix Lover", year: 2011 },
    { id: "obscure-toy", type: "movie", name: "The Toy", year: 1982 },
  ]);
});
afterAll(() => server.stop());

const search = async (q, type?) =>
  (await server.client.catalog.search({ q, type })).items.map(({ id }) => id);

test.for([
  ["AMELIE", "amelie-2001"],
  ["godfather", "the-godfather-1972"],
  ["Godfather, The", "the-godfather-1972"],
  ["the heat", "heat-1995"],
  ["up", "up-2009"],
  ["spiderman", "Spider-Man"],
  ["mash", "M*A*S*H"],
  ["rocky 2", "Rocky II"],
  ["saw iii", "Saw 3"],
  ["star wars 4", "Star Wars: Episode IV - A New Hope"],
  ["oldboy", "Old Boy"],
  ["oceans eleven", "Ocean's Eleven"],
  ["law and order", "Law & Order"],
  ["weisse band", "Das weiße Band"],
  ["брат", "Брат"],
  ["千尋", "spirited-away-2001"],
  ["sen to chihiro", "spirited-away-2001"],
  ["dune 2021", "dune-2021"],
  ["Dune (1984)", "dune-1984"],
  ["heat 1996", "heat-1995"],
  ["blade runner 2049", "Blade Runner 2049"],
  ["1917", "1917"],
  ["back to the f", "back-to-the-future-1985"],
  ["incepton", "inception-2010"],
  ["breaking bed", "breaking-bad-2008"],
  ["stragner thinggs", "stranger-things-2016"],
  ["dnue 1984", "dune-1984"],
  ["пбрат", "Брат"],
  ["al pachino", "person-al-pacino"],
])("%s finds %s first", async ([query, id]) => {
  expect((await search(query))[0]).toBe(id);
});

test("an exact name comes first, then popularity", async () => {
  expect(await search("toy", "movie")).toEqual(["obscure-toy", "toy-story-1995"]);
  expect(await search("alien", "movie")).toEqual(["alien-1979", "obscure-alien"]);
  expect(await search("matr", "movie")).toEqual(["the-matrix-1999", "obscure-matrix"]);
});

test("a page of matching movies does not hide a better known show or person", async () => {
  await server.load(
    Array.from({ length: 40 }, (_, at) => ({
      id: `m${at}`,
      type: "movie",
      name: `Stranger Pacino ${at}`,
      year: 2000,
    })),
  );
  expect((await search("stranger"))[0]).toBe("stranger-things-2016");
  expect((await search("pacino"))[0]).toBe("person-al-pacino");
});

test("a type narrows the results", async () => {
  expect(await search("dark", "show")).toEqual(["dark-2017"]);
  expect(await search("dark", "movie")).toEqual(["the-dark-knight-2008"]);
});

test("a query is only ever text, and one of the wrong length is refused", async () => {
  for (const query of ['zq" OR "heat', "NEAR(zq zq)", "%%", "¤§"])
    expect(await search(query)).toEqual([]);
  for (const query of ["a", "a".repeat(201)])
    await expect(search(query)).rejects.toMatchObject({ status: 400 });
});
