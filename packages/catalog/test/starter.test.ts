import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

import { foldName } from "@tracker/contract/fold";

import { readStarter } from "../src/starter";

const { feed } = readStarter(fileURLToPath(new URL("../starter", import.meta.url)));
const entries = (await Array.fromAsync(feed.batches)).flat();
const titles = entries.flatMap((entry) => entry.title ?? []);
const [movies, shows] = ["movie", "show"].map((type) =>
  titles.filter((title) => title.type === type),
);
const failing = (some, holds) => some.filter((title) => !holds(title)).map(({ id }) => id);

test("every line is a title, and none is there twice", () => {
  expect(entries.filter(({ kind }) => kind !== "title")).toEqual([]);
  expect(new Set(titles.map(({ id }) => id)).size).toBe(titles.length);
  expect(
    new Set(titles.map(({ type, name, year }) => `${type} ${foldName(name)} ${year}`)).size,
  ).toBe(titles.length);
});

test("it holds 600 movies and 150 shows, across decades and genres, some yet to come", () => {
  expect(movies.length).toBeGreaterThanOrEqual(600);
  expect(shows.length).toBeGreaterThanOrEqual(150);
  expect(titles.map(({ name }) => name)).toEqual(
    expect.arrayContaining(["The Godfather", "Up", "Breaking Bad"]),
  );
  expect(new Set(movies.map(({ year }) => Math.floor(year / 10))).size).toBeGreaterThanOrEqual(10);
  expect(new Set(titles.flatMap(({ genres }) => genres)).size).toBeGreaterThanOrEqual(20);
  expect(titles.filter(({ year }) => year >= 2027).length).toBeGreaterThanOrEqual(5);
});

test("each title is described well enough to browse and to recommend", () => {
  expect(failing(titles, ({ keywords }) => keywords.length >= 5 && keywords.length <= 10)).toEqual(
    [],
  );
  expect(
    failing(titles, (title) => title.genres.length && title.plot && title.credits.length),
  ).toEqual([]);
  expect(failing(titles, ({ rawPopularity }) => rawPopularity > 0 && rawPopularity <= 100)).toEqual(
    [],
  );
  // What was still to come when it was written has no known length.
  const released = titles.filter(({ year }) => year < 2026);
  expect(
    failing(
      released,
      (title) => title.runtimeMin && (title.type === "movie" || title.episodes.length),
    ),
  ).toEqual([]);
});

test("it guesses no ids, scores or links", () => {
  const guesses = (title) => [
    title.score,
    title.posterUrl,
    title.backdropUrl,
    title.trailerUrl,
    ...Object.values(title.externalIds),
  ];
  expect(failing(titles, (title) => !guesses(title).some(Boolean))).toEqual([]);
});

test("Breaking Bad has its true seasons", () => {
  const { episodes } = shows.find(({ name }) => name === "Breaking Bad");
  expect(
    [...Map.groupBy(episodes, ({ season }) => season).values()].map(({ length }) => length),
  ).toEqual([7, 13, 13, 13, 16]);
});
