import { expect, onTestFinished, test } from "vitest";

import { addMember, watchOn } from "./members";
import { NOW, startStandIn } from "./stand-in";

const DAY = 86_400_000;
const idsOf = (titles: { id: string }[]) => titles.map(({ id }) => id);

async function start(catalog: "fixture" | "starter") {
  const server = await startStandIn({ catalog });
  onTestFinished(server.stop);
  return server;
}

test("a new server's shelves are full, mix movies and shows, and put the soonest first", async () => {
  const { client } = await start("starter");
  const home = await client.shelves.home({});
  expect(new Set(home.trending.slice(0, 3).map(({ type }) => type)).size).toBe(2);
  expect(home.trending.filter(({ releaseDate = "" }) => releaseDate > NOW)).toEqual([]);
  expect(home.popularShows.map(({ type }) => type)).toEqual(Array(40).fill("show"));
  const dates = home.upcoming.map(({ arrival }) => arrival!.date.padEnd(10, "~"));
  expect(dates).toEqual(dates.toSorted());
  expect(dates[0]).toMatch(/^2027-03-[123]/);
});

test("watches count toward Trending from the fifth member on, and fade", async () => {
  const server = await start("starter");
  const trendingAfter = async (time: number) => {
    server.setClock(new Date(Date.parse(NOW) + time).toISOString());
    return idsOf((await server.client.shelves.home({})).trending);
  };
  const before = await trendingAfter(0);
  for (let count = 0; count < 4; count++) await watchOn(await addMember(server), ["memento-2000"]);
  expect(await trendingAfter(100_000)).toEqual(before);

  await watchOn(await addMember(server), ["memento-2000"]);
  expect((await trendingAfter(200_000))[0]).toBe("memento-2000");
  expect((await trendingAfter(20 * DAY)).indexOf("memento-2000")).toBeGreaterThan(0);
  expect(await trendingAfter(30 * DAY)).not.toContain("memento-2000");
}, 30_000);

test("a grid pages without repeats and keeps to its filters", async () => {
  const { client } = await start("starter");
  const filter = { ranking: "popular", type: "movie", genre: "Drama" } as const;
  const first = await client.shelves.page(filter);
  const second = await client.shelves.page({ ...filter, offset: first.nextOffset });
  const titles = [...first.items, ...second.items];
  expect(new Set(idsOf(titles)).size).toBe(96);
  expect(titles.every(({ type, genres }) => type === "movie" && genres.includes("Drama"))).toBe(
    true,
  );
  expect(first.genres).toContain("Horror");
});

test("a load shows at once: new seasons, and new titles of followed people", async () => {
  const server = await start("fixture");
  const home = () => server.client.shelves.home({ people: ["person-al-pacino"] });
  await home();
  const credits = [{ name: "Al Pacino", role: "cast" }];
  const episodes = [{ id: "t31", season: 3, number: 1, name: "Again", airDate: "2027-03-11" }];
  await server.load([
    { id: "encore", type: "movie", name: "Encore", year: 2028, credits },
    { id: "tide", type: "show", name: "Tide", year: 2020, episodes },
  ]);
  const { people, upcoming } = await home();
  expect(people[0]).toMatchObject({ id: "encore", person: "Al Pacino" });
  expect(idsOf(people)).not.toContain("heat-1995");
  expect(upcoming[0]).toMatchObject({ id: "tide", arrival: { date: "2027-03-11", season: 3 } });
});
