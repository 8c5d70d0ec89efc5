import { expect, test } from "vitest";

import { rateTitle } from "@tracker/library/actions/choices";
import { addWatch, unmarkTitle } from "@tracker/library/actions/marks";
import { addToList, listOf } from "@tracker/library/lists";

import { privateTitles } from "../src/private-titles";
import { rematch } from "../src/rematch";
import { concerning, reversalsOf, undoEdits } from "../src/undo";
import { CATALOG, netflix, salt, withOwnServer } from "./support/catalog";
import { lines, openDevice } from "./support/importing";

const pause = () => {};
const RATED = { "r.csv": lines("Name,Year,Letterboxd URI,Rating", "Salt Road,2011,u,4") };
const LISTED = { "l.csv": lines("Position,Name,Year,URL", "1,Salt Road,2011,u") };

/** Imports as the app does, which keeps the undo as text. */
async function imported({ library, bring, context }, files) {
  const keep = async (undo) => JSON.parse(JSON.stringify(await reversalsOf(undo, library, pause)));
  const reversals = await keep((await bring(files)).undo);
  return {
    async rematch() {
      const { undo } = await rematch(context);
      reversals.unshift(...(await keep(concerning(reversals, undo, library))));
    },
    undo: async () => library.apply(await undoEdits(reversals, library, pause)),
  };
}

test("undoing an import takes back titles that have merged since, and no other merge", () =>
  withOwnServer(async (server) => {
    const device = await openDevice(server);
    await device.bring(netflix("Star Path: Season 1: Tale 1a"));
    const last = await imported(device, { ...RATED, ...LISTED });
    await server.load(CATALOG);
    await last.rematch();
    expect(device.library.title("salt").rating).toBe(8);

    await last.undo();
    expect(device.library.titles().map(({ id }) => id)).toEqual(["star"]);
    expect([privateTitles(device.library), device.lists()]).toEqual([[], [[null, []]]]);
  }));

test.each(["before", "after"])("a watch and a rating made %s the merge stay", (when) =>
  withOwnServer(async (server) => {
    const device = await openDevice(server);
    const last = await imported(device, { ...RATED, ...salt("2019-06-01") });
    await server.load(CATALOG);
    if (when === "after") await last.rematch();
    for (const action of [addWatch(), rateTitle(3)])
      await device.library.change(device.named("Salt Road").title, action);
    if (when === "before") await last.rematch();

    await last.undo();
    await last.rematch();
    expect(device.library.title("salt")).toMatchObject({ rating: 3 });
    expect(device.dates("Salt Road")).toEqual(["2027-03-10"]);
  }),
);

test("an imported list stays with the titles that the viewer put on it", async () => {
  const device = await openDevice();
  await device.bring(netflix("Own Choice"));
  const last = await imported(device, LISTED);
  const list = listOf(device.library.records("list")[0]);
  await device.library.apply([addToList(list, device.named("Own Choice").title, 1)]);
  await last.undo();
  expect(device.lists()).toEqual([["l", ["Own Choice"]]]);
});

test("a watch that the import dated, and the viewer then unmarked, does not come back", async () => {
  const device = await openDevice();
  await device.bring(RATED);
  const last = await imported(device, salt("2019-06-01"));
  await device.library.change(device.named("Salt Road").title, unmarkTitle);
  await last.undo();
  expect(device.shelf()).toEqual(["Salt Road: planned x0 8/10"]);
});
