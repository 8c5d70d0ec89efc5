import { expect, test } from "vitest";

import { addTitle } from "@tracker/library/actions/choices";
import { markEpisode, markSeason, markTitle, unmarkEpisode } from "@tracker/library/actions/marks";
import { copyOf, setPublished, stepFor } from "@tracker/library/community/publication";
import { countSeen, furthestWatched, hasSeen } from "@tracker/library/community/seen";
import { listOf } from "@tracker/library/lists";
import { latestStamp } from "@tracker/library/merge";

import { exchange, openDevice } from "./support/device";
import { at, code, movie, seasons, show } from "./support/titles";

const SHOW = show("show", seasons(4, 4));
const S2E3 = at(SHOW, 2, 3);

test("a spoiler is seen only by who has watched that very item", async () => {
  const device = await openDevice();
  const sees = (id, spoiler) => hasSeen(device.title(id), spoiler);
  await device.change(movie("planned"), addTitle);
  await device.change(movie("watched"), markTitle());
  expect(["unknown", "planned", "watched"].map((id) => sees(id, "movie"))).toEqual([
    false,
    false,
    true,
  ]);

  await device.change(SHOW, markEpisode(S2E3));
  const around = [
    S2E3,
    { season: 2, number: 2 },
    { season: 2, number: 4 },
    { season: 1, number: 3 },
  ];
  expect(around.map((tag) => sees("show", tag))).toEqual([true, false, false, false]);
  await device.change(SHOW, markSeason(1));
  expect(code(furthestWatched(device.title("show")))).toBe("S2E3");
  expect(countSeen(["unknown", "planned", "watched", "show"], device.title)).toBe(1);

  await device.change(SHOW, unmarkEpisode(S2E3));
  expect(sees("show", S2E3)).toBe(false);
});

const recordOn = (device) => device.records("list")[0];
const edit = (device, fields) => device.apply([{ kind: "list", id: "list", fields }]);

/** A device with a published list, and that list's publication as the server holds it. */
async function published() {
  const device = await openDevice();
  await edit(device, { name: "Heists", published: true });
  const version = latestStamp(recordOn(device));
  return { device, live: { version, copy: {} }, withdrawn: { version } };
}

test("a published list's edits are sent, without its private titles", async () => {
  const { device, live } = await published();
  const entry = (order) => ({ title: { type: "movie", name: "A", year: 1 }, order, addedAt: 0 });
  const entries = { second: entry(2), "private-tape": entry(3), first: entry(1) };
  await device.apply([{ kind: "list", id: "list", entries }]);
  const copy = copyOf(listOf(recordOn(device)));
  expect(copy.titleIds).toEqual(["first", "second"]);
  expect(stepFor(recordOn(device), live)).toEqual({ action: "update", copy });
});

test("a list that another device unpublished stays private, whatever is edited", async () => {
  const { device, withdrawn } = await published();
  await edit(device, { name: "Capers" });
  expect(stepFor(recordOn(device), withdrawn)).toEqual({ action: "mark-private" });
});

test("deleting a list unpublishes it, and undoing that publishes it again", async () => {
  const { device, live } = await published();
  const undo = await device.apply([{ kind: "list", id: "list", remove: true }]);
  const { action, version } = stepFor(recordOn(device), live);
  expect([action, stepFor(recordOn(device), { version })]).toEqual(["unpublish", undefined]);
  await device.apply(undo);
  expect(stepFor(recordOn(device), { version }).action).toBe("update");
});

test("unpublishing offline wins over a later edit on another device", async () => {
  const { device } = await published();
  const other = await openDevice({ clock: device.clock });
  await exchange(device, other);
  await device.apply([setPublished("list", false)]);
  device.clock.now += 1000;
  await edit(other, { name: "Capers" });
  const live = { version: latestStamp(recordOn(other)), copy: {} };
  await exchange(device, other);
  expect(stepFor(recordOn(device), live).action).toBe("unpublish");
});

test("a device that is behind, or holds an imported copy, leaves a publication alone", async () => {
  const [behind, imported] = [await openDevice(), await openDevice()];
  await edit(behind, { name: "Heists", published: false });
  await edit(imported, { name: "Heists" });
  const live = { version: "z".repeat(21), copy: {} };
  expect([behind, imported].map((device) => stepFor(recordOn(device), live))).toEqual([
    undefined,
    undefined,
  ]);
});
