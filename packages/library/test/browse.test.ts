import { expect, test } from "vitest";

import { addTitle, dropTitle, setFavorite } from "../src/actions/choices";
import { markTitle } from "../src/actions/marks";
import { filterItems, genresOf, groupTitles, sortItems } from "../src/browse";
import { film, openViewer } from "./support/viewer";

const items = [
  { title: film("The Zone", { year: 1979, genres: ["Sci-Fi"] }), addedAt: 1, rating: 9 },
  { title: film("Amélie's Café", { year: 2001, genres: ["Comedy"] }), addedAt: 2, rating: 6 },
  { title: film("Spider-Man 10", { year: 0, genres: ["Sci-Fi"], type: "show" }), addedAt: 3 },
  { title: film("Spider-Man 2", { year: 2004, genres: ["Sci-Fi"] }), addedAt: 4 },
];
const order = (found) => found.map(({ addedAt }) => addedAt);

test.each([
  [{}, [1, 2, 3, 4]],
  [{ text: " CAFE amelies " }, [2]],
  [{ text: "spiderman" }, [3, 4]],
  [{ text: "spider man", type: "movie" }, [4]],
  [{ genre: "Sci-Fi", rating: 7 }, [1]],
  [{ rating: 6 }, [1, 2]],
  [{ rating: 0 }, [3, 4]],
  [{ text: "zones" }, []],
])("the filter %j", (filter, expected) => {
  expect(order(filterItems(items, filter))).toEqual(expected);
});

test.each([
  ["title", false, [2, 4, 3, 1]],
  ["added", true, [4, 3, 2, 1]],
  ["year", false, [1, 2, 4, 3]],
  ["year", true, [4, 2, 1, 3]],
  ["rating", false, [2, 1, 4, 3]],
  ["rating", true, [1, 2, 4, 3]],
])("sorting by %s, descending %s, leaves missing values last", (by, descending, expected) => {
  expect(order(sortItems(items, { by, descending }))).toEqual(expected);
});

test("each genre is offered once", () => {
  expect(genresOf(items)).toEqual(["Comedy", "Sci-Fi"]);
});

test("a title is in its status's group, and also among favorites", async () => {
  const viewer = await openViewer("2027-03-10T12:00:00Z");
  await viewer.change(film("A"), addTitle);
  await viewer.change(film("B"), markTitle());
  await viewer.change(film("B"), setFavorite(true));
  await viewer.change(film("C"), dropTitle);
  expect(groupTitles(viewer.titles())).toMatchObject({
    planned: [{ id: "a" }],
    watching: [],
    completed: [{ id: "b" }],
    favorites: [{ id: "b" }],
    dropped: [{ id: "c" }],
  });
});
