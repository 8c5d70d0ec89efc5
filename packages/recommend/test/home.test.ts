import fc from "fast-check";
import { expect, test } from "vitest";

import type { Story } from "@tracker/contract/news";

import { shelfArranger } from "../src/home/arrange-shelves";
import { rankStories } from "../src/home/rank-stories";
import { spoiledShow } from "../src/home/spoilers";

const show = { id: "show", type: "show" as const, name: "Tide", year: 2020, genres: [] };
const story = (title: string, more: Partial<Story> = {}): Story => ({
  id: title,
  title,
  summary: "",
  url: "https://news.example",
  publishedAt: "2027-03-10T00:00:00Z",
  source: "A",
  titles: [],
  people: [],
  ...more,
});

test("no title is on two shelves' first screens, and no unwanted one is on any", () => {
  const shelves = fc.array(fc.uniqueArray(fc.nat(30).map(String), { maxLength: 25 }));
  fc.assert(
    fc.property(shelves, (all) => {
      const trim = shelfArranger((id) => id === "7");
      const trimmed = all.map((ids) => trim(ids.map((id) => ({ id }))).map(({ id }) => id));
      const first = trimmed.flatMap((ids) => ids.slice(0, 6));
      expect(new Set(first).size).toBe(first.length);
      expect(trimmed.flat()).not.toContain("7");
    }),
    { seed: 5 },
  );
});

test("the viewer's titles and people rise, read stories sink, and no source takes over", () => {
  const stories = [
    ...["read", "a1", "a2", "a3"].map((id) => story(id)),
    story("b", { source: "B" }),
    story("tracked", { titles: [show] }),
    story("followed", { people: [{ id: "ada", name: "Ada" }] }),
  ];
  const interests = { titleIds: new Set(["show"]), personIds: new Set(["ada"]) };
  const ranked = rankStories(stories, interests, new Set(["read"]));
  expect(ranked.map(({ id }) => id).join(" ")).toBe("tracked followed a1 a2 b a3 read");
});

test.each([
  ["watching", "Tide star on that goodbye", true],
  ["watching", "Tide season 2, episode 4 recap", true],
  ["watching", "Tide season 2 wraps", true],
  ["watching", "A season 1 clue explains the latest twist", true],
  ["watching", "Tide S2E3 recap", false],
  ["watching", "Looking back at season 1", false],
  ["planned", "Tide finale explained", true],
  ["planned", "Tide is renewed", false],
  ["completed", "Tide finale explained", false],
])("%s, with S2E4 next: “%s” is covered: %s", (status, headline, covered) => {
  const standing = { status, next: { season: 2, number: 4 } };
  expect(!!spoiledShow(story(headline, { titles: [show] }), () => standing)).toBe(covered);
});
