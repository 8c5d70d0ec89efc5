import { expect, test } from "vitest";

import { themesOf } from "../src/candidates/themes";

const themes = (keyword) => [...themesOf({ story: "", keywords: [keyword], genres: [] }).keys()];

test("a figure of speech gives no theme of its literal words", () => {
  expect(themes("cat")).toContain("cats");
  expect(themes("cat and mouse")).toEqual([]);
  expect(themes("Cat-and-mouse")).toEqual([]);
});
