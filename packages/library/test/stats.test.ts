import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { addTitle, rateTitle, removeTitle } from "../src/actions/choices";
import { importedEntries } from "../src/actions/history";
import { addWatch, markEpisode, markTitle, unmarkTitle } from "../src/actions/marks";
import { changeWatchDate, rewatchSeries } from "../src/actions/rewatches";
import { recapOf } from "../src/stats/recap";
import { scoreOf, scoreParts } from "../src/stats/score";
import { statsOf } from "../src/stats/stats";
import { historyOf } from "../src/watch-history";
import { aired, film, openViewer, series } from "./support/viewer";

beforeEach(() => void vi.stubEnv("TZ", "America/New_York"));
afterEach(() => void vi.unstubAllEnvs());

const NOW = "2027-03-10T12:00:00Z";
const at = (local: string) => new Date(local).getTime();

const heist = film("Heist", { year: 1995, runtimeMin: 170, genres: ["Crime", "Drama"] });
const moon = film("Moon", { year: 2009, runtimeMin: 97, genres: ["Drama", "Sci-Fi"] });
const reel = film("Reel", { year: 0 });
const harbor = series(
  "Harbor",
  { 1: [...aired(2), { airDate: "2015-01-01", runtimeMin: 60 }] },
  { year: 2002, runtimeMin: 45, genres: ["Crime"], ended: true },
);

/*
 * Sat 2025-12-27  Heist 170, Moon 97
 * Sun 2025-12-28  Harbor E1 45
 * Thu 2026-01-01  Harbor E2 45, E3 60
 * Fri 2026-01-02  Heist again 170, Harbor E1 again 45
 * undated         Reel, which has no runtime
 */
async function smallHistory() {
  const viewer = await openViewer(NOW);
  const [e1, e2, e3] = harbor.episodes;
  await viewer.change(heist, markTitle(at("2025-12-27T18:00")));
  await viewer.change(moon, markTitle(at("2025-12-27T21:30")));
  await viewer.change(harbor, markEpisode(e1, at("2025-12-28T20:00")));
  await viewer.change(harbor, markEpisode(e2, at("2026-01-01T20:00")));
  await viewer.change(harbor, markEpisode(e3, at("2026-01-01T21:00")));
  await viewer.change(heist, addWatch(undefined, at("2026-01-02T19:00")));
  await viewer.change(harbor, addWatch(e1, at("2026-01-02T23:00")));
  await viewer.change(reel, markTitle(null));
  await viewer.change(heist, rateTitle(9));
  await viewer.change(harbor, rateTitle(7));
  await viewer.change(film("Planned", { runtimeMin: 500, genres: ["Horror"] }), addTitle);
  return viewer;
}

const achievement = (viewer, key) =>
  statsOf(viewer.titles()).achievements.find((each) => each.key === key);

test("totals and Viewing DNA match a small history worked out on paper", async () => {
  expect(statsOf((await smallHistory()).titles())).toMatchObject({
    totals: { minutes: 632, movies: 3, episodes: 3, watches: 8, rewatches: 2 },
    untimed: 1,
    undated: 1,
    years: [2026, 2025],
    dna: {
      titleCount: 4,
      genres: [
        { genre: "Crime", titles: 2 },
        { genre: "Drama", titles: 2 },
        { genre: "Sci-Fi", titles: 1 },
      ],
      decades: [
        { decade: 1990, titles: 1 },
        { decade: 2000, titles: 2 },
      ],
      balance: { movie: { titles: 3, minutes: 437 }, show: { titles: 1, minutes: 195 } },
      weekdays: [0, 0, 0, 2, 2, 2, 1],
    },
  });
});

test("achievements carry the day on which their goal was met, and the score adds up", async () => {
  const viewer = await smallHistory();
  const { achievements, scoreCounts } = statsOf(viewer.titles());
  expect(achievements.filter((a) => a.unlocked).map((a) => [a.key, a.unlockedOn])).toEqual([
    ["openingNight", undefined],
    ["pilot", "2025-12-28"],
    ["finale", "2026-01-01"],
    ["doubleFeature", "2025-12-27"],
    ["encore", "2026-01-02"],
    ["firstVerdict", "2027-03-10"],
  ]);
  expect(Object.fromEntries(achievements.map((a) => [a.key, a.progress]))).toMatchObject({
    regular: 3,
    roundTheClock: 10,
    oneMore: 2,
    dailyHabit: 2,
    omnivore: 3,
    timeTraveler: 2,
    comfortShow: 0,
    critic: 2,
  });
  expect(scoreParts(scoreCounts).map(({ points }) => points)).toEqual([30, 6, 10, 120]);
  expect(scoreOf(scoreCounts)).toBe(166);

  await viewer.change(harbor, rewatchSeries);
  expect(achievement(viewer, "comfortShow").unlockedOn).toBe("2027-03-10");
});

test("a recap holds its own year's watches, and counts a rewatched movie in both years", async () => {
  const library = (await smallHistory()).titles();
  expect(recapOf(library, 2025).totals).toMatchObject({ minutes: 312, movies: 2, episodes: 1 });
  const recap = recapOf(library, 2026);
  expect(recap).toMatchObject({
    totals: { minutes: 320, movies: 1, episodes: 3, rewatches: 2 },
    months: [4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    activeDays: 2,
    longestStreak: 2,
    busiestDay: "2026-01-02",
  });
  expect(recapOf(library, 2025).topMovies.map(({ view }) => view.id)).toEqual(["heist", "moon"]);
  expect(recap.topShows).toMatchObject([{ minutes: 150, watches: 3 }]);
  for (const year of [2024, 2027, 26, Number.NaN]) expect(recapOf(library, year)).toBeUndefined();
});

test("removing or unmarking a title takes its watches, points and achievements back", async () => {
  const viewer = await smallHistory();
  await viewer.change(harbor, removeTitle);
  await viewer.change(heist, unmarkTitle);
  const stats = statsOf(viewer.titles());
  expect(stats).toMatchObject({ totals: { minutes: 97, movies: 2, episodes: 0 }, years: [2025] });
  expect(scoreOf(stats.scoreCounts)).toBe(2 * 10 + 5 + 2 * 20);
});

test("a watch belongs to the year and weekday of the viewer's zone", async () => {
  const viewer = await openViewer(NOW);
  await viewer.change(moon, markTitle(Date.parse("2026-01-01T03:00:00Z")));
  const weekday = () => statsOf(viewer.titles()).dna.weekdays.indexOf(1);
  expect([statsOf(viewer.titles()).years, weekday()]).toEqual([[2025], 2]);
  expect(recapOf(viewer.titles(), 2025).months[11]).toBe(1);
  vi.stubEnv("TZ", "Europe/Berlin");
  expect([statsOf(viewer.titles()).years, weekday()]).toEqual([[2026], 3]);
  expect(recapOf(viewer.titles(), 2025)).toBeUndefined();
});

test("a streak runs through a change of the clocks", async () => {
  const viewer = await openViewer(NOW);
  const show = series("Daily", { 1: aired(7) });
  for (const [index, episode] of show.episodes.entries())
    await viewer.change(show, markEpisode(episode, new Date(2026, 2, 5 + index, 0, 30).getTime()));
  expect(achievement(viewer, "dailyHabit").unlockedOn).toBe("2026-03-11");
  expect(achievement(viewer, "finale").unlocked).toBe(false);
});

test("case 14: an imported watch from 2019 is in that year's recap and not in this year's", async () => {
  const viewer = await openViewer(NOW);
  const plays = [{ at: at("2019-06-01T20:00") }];
  await viewer.change(moon, (view) => ({ entries: importedEntries(view, plays) }));
  expect(statsOf(viewer.titles()).years).toEqual([2019]);
  expect(recapOf(viewer.titles(), 2019).totals.movies).toBe(1);
  expect(recapOf(viewer.titles(), 2027)).toBeUndefined();
  expect(achievement(viewer, "openingNight").unlockedOn).toBe("2019-06-01");
});

test("case 15: undated episodes raise the totals and no year's recap", async () => {
  const viewer = await smallHistory();
  const recaps = () => [2025, 2026].map((year) => recapOf(viewer.titles(), year));
  const before = recaps();
  await viewer.change(series("Long", { 1: aired(60) }, { runtimeMin: 30 }), markTitle(null));
  expect(statsOf(viewer.titles())).toMatchObject({
    totals: { episodes: 63, minutes: 632 + 1800 },
    years: [2026, 2025],
  });
  expect(recaps()).toEqual(before);
  for (const year of [1969, 1970]) expect(recapOf(viewer.titles(), year)).toBeUndefined();
});

test("history lists days newest first and undated watches last, and follows a changed date", async () => {
  const viewer = await smallHistory();
  const days = (most?: number) =>
    historyOf(viewer.titles(), most).map(({ date, entries }) => [
      date,
      entries.map(({ view, watch }) => view.id + (watch.number ?? "")).join(" "),
    ]);
  expect(days()).toEqual([
    ["2026-01-02", "harbor1 heist"],
    ["2026-01-01", "harbor3 harbor2"],
    ["2025-12-28", "harbor1"],
    ["2025-12-27", "moon heist"],
    [undefined, "reel"],
  ]);
  expect(days(3)).toEqual([
    ["2026-01-02", "harbor1 heist"],
    ["2026-01-01", "harbor3"],
  ]);
  await viewer.change(moon, changeWatchDate(viewer.title("moon").watches[0].key, null));
  expect(days().slice(-2)).toEqual([
    ["2025-12-27", "heist"],
    [undefined, "moon reel"],
  ]);
});
