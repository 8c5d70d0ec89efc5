import { expect, test } from "vitest";

import { addTitle, dropTitle, startWatching } from "@tracker/library/actions/choices";
import { markNext } from "@tracker/library/actions/marks";
import { comingUp } from "@tracker/library/coming-up";
import { heldOrder } from "@tracker/library/held-order";
import { highlightsOf } from "@tracker/library/highlights";
import {
  filterChoices,
  filterQueue,
  minutesLeft,
  NO_FILTERS,
} from "@tracker/library/queue-filters";

import { DAY, NOW, openDevice } from "./support/device";
import { code, episode, movie, seasons, show } from "./support/titles";

const on = (...providers) => ({ providers: { US: providers } });
const TITLES = {
  wire: show("wire", seasons(3), {
    name: "The Wire",
    runtimeMin: 60,
    genres: ["Crime"],
    ...on("Max"),
  }),
  heat: movie("heat", {
    name: "Heat",
    releaseDate: "1995-12-15",
    runtimeMin: 170,
    genres: ["Crime"],
    ...on("Max", "Hulu"),
  }),
  soon: movie("soon", { name: "Aftermath", year: 2027, releaseDate: "2027-04-01", runtimeMin: 20 }),
  vague: movie("vague", { name: "Announced", year: 2027 }),
  bluey: show("bluey", [episode(1, 1, { airDate: "2025-01-01", runtimeMin: 7 })], {
    name: "Bluey",
    genres: ["Family"],
  }),
};

async function filled() {
  const library = await openDevice();
  for (const title of Object.values(TITLES)) {
    library.travel(library.clock.now + 1000);
    await library.change(title, title.type === "show" ? startWatching : addTitle);
  }
  library.travel(NOW + DAY);
  await library.change(TITLES.wire, markNext);
  return library;
}

const ids = (items) => items.map(({ id }) => id);

test.each([
  ["recent", ["heat", "bluey", "wire"]],
  ["airDate", ["heat", "wire", "bluey"]],
  ["title", ["bluey", "heat", "wire"]],
  ["added", ["wire", "heat", "bluey"]],
])("the %s sort runs either way, with unreleased movies last", async (by, ascending) => {
  const library = await filled();
  library.setSort({ by, descending: false });
  expect(ids(library.queue())).toEqual([...ascending, "soon", "vague"]);
  library.setSort({ by, descending: true });
  expect(ids(library.queue())).toEqual([...ascending.toReversed(), "soon", "vague"]);
});

test.each([
  [{ type: "show" }, "US", ["wire", "bluey"]],
  [{ providers: ["Hulu"] }, "US", ["heat"]],
  [{ providers: ["Hulu"] }, "GB", []],
  [{ genres: ["Crime", "Family"] }, "US", ["wire", "bluey", "heat"]],
  [{ minutes: 30 }, "US", ["bluey"]],
  [{ minutes: 60, genres: ["Crime"] }, "US", ["wire"]],
])("filter %j in %s", async (filters, region, expected) => {
  expect(ids(filterQueue((await filled()).queue(), { ...NO_FILTERS, ...filters }, region))).toEqual(
    expected,
  );
});

test("counts follow the other filters, and the total leaves out what is not out", async () => {
  const queue = (await filled()).queue();
  expect(
    filterChoices(queue, { ...NO_FILTERS, type: "show", providers: ["Hulu"] }, "US", "providers"),
  ).toEqual([
    { name: "Max", count: 1 },
    { name: "Hulu", count: 0 },
  ]);
  expect(minutesLeft(queue)).toBe(2 * 60 + 170 + 7);
});

test("New, Premiere and Finale are said only where true", async () => {
  const library = await openDevice();
  const title = show("a", [
    ...seasons(3),
    episode(2, 1, { airDate: "2027-03-03" }),
    episode(2, 2, { airDate: "2027-03-04" }),
  ]);
  const said = [];
  for (const _ of title.episodes)
    said.push(highlightsOf((await library.change(title, markNext)).before, "2027-03-10"));
  expect(said).toEqual([["premiere"], [], ["finale"], ["premiere"], ["new"]]);
});

test("Coming up lists releases by day, one line for a same-day drop, and nothing dropped or undated", async () => {
  const library = await filled();
  const airDates = ["2027-03-20", "2027-03-20", "2027-05-01", undefined];
  const episodes = airDates.map((airDate, index) => episode(1, index + 1, { airDate }));
  await library.change(show("new", episodes), addTitle);
  await library.change(show("quit", episodes), dropTitle);
  expect(
    comingUp(library.titles()).map(({ day, item, episodes: due }) =>
      [day, item.id, ...due.map(code)].join(" "),
    ),
  ).toEqual(["2027-03-20 new S1E1 S1E2", "2027-04-01 soon", "2027-05-01 new S1E3", "2027 vague"]);
});

test("a held order keeps a finished title in place, lets a dropped one go and puts newcomers last", async () => {
  const library = await filled();
  const held = ids(library.queue());
  await library.change(TITLES.bluey, markNext);
  expect(heldOrder(held, library.queue(), library.title)).toBe(held);
  await library.change(TITLES.wire, dropTitle);
  await library.change(movie("up"), addTitle);
  expect(heldOrder(held, library.queue(), library.title)).toEqual([
    "bluey",
    "heat",
    "soon",
    "vague",
    "up",
  ]);
});
