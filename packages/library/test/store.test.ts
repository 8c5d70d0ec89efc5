import { expect, test } from "vitest";

import { addTitle, rateTitle, removeTitle, setNote } from "@tracker/library/actions/choices";
import { markNext, markTitle, unmarkTitle } from "@tracker/library/actions/marks";
import { storageOver } from "@tracker/library/store/storage";
import { refOf } from "@tracker/library/title-facts";

import { DAY, exchange, NOW, openDevice, queued } from "./support/device";
import { episode, movie, seasons, show } from "./support/titles";

const [heat, wire] = [movie("heat"), show("wire", seasons(5))];

/** Storage whose writes start to fail after `writes` of them: one time, or for good, as in a crash. */
function failing(stored, writes, forGood) {
  const gate = () => {
    if (forGood ? writes-- <= 0 : writes-- === 0) throw new Error("No space left");
  };
  return storageOver({
    getAllKeys: () => [...stored.keys()],
    getString: (key) => stored.get(key),
    set: (key, value) => (gate(), stored.set(key, value)),
    remove: (key) => (gate(), stored.delete(key)),
  });
}

const many = Array.from({ length: 120 }, (_, index) => movie(`m${index}`));
const addMany = (library, options) =>
  library.apply(
    many.map((title) => ({
      kind: "title",
      id: title.id,
      fields: { title: refOf(title), addedAt: NOW },
    })),
    options,
  );

test("a mark rewrites its title's record and nothing else, and is there after a restart", async () => {
  const library = await openDevice();
  await library.change(heat, addTitle);
  await library.change(wire, markNext);
  const before = new Map(library.stored);
  await library.change(wire, markNext);
  expect(
    [...library.stored].filter(([key, text]) => before.get(key) !== text).map(([key]) => key),
  ).toEqual(["record:title:wire"]);
  const again = await library.restart();
  expect(queued(again).toSorted()).toEqual(["heat", "wire S1E3"]);
  expect(again.waitingCount()).toBe(2);
});

test("a title added from a card gets its episodes later, and its page works offline", async () => {
  const library = await openDevice();
  await library.change({ id: "a", type: "show", name: "A", year: 2020, genres: [] }, addTitle);
  const detail = show("a", [episode(1, 1, { synopsis: "It begins." })], { plot: "A plot." });
  await library.saveDetails([detail, wire]);
  const again = await library.restart();
  expect(await again.readDetail("a")).toEqual(detail);
  expect(await again.readDetail("wire")).toBeUndefined();
});

test.each([0, 1, 2, 3])(
  "a failure at write %i of a change is reported and leaves nothing",
  async (writes) => {
    const stored = new Map();
    const library = await openDevice({ storage: failing(stored, writes + 1) });
    const before = new Map(stored);
    const failure = await library.change(wire, markTitle()).catch((error) => error.code);
    // The change has three writes, so the fourth failure comes too late for it.
    expect(failure === "write-failed").toBe(writes < 3);
    expect([stored.size, library.titles().length]).toEqual(
      writes < 3 ? [before.size, 0] : [before.size + 3, 1],
    );
  },
);

test("a crash at any point of a bulk change leaves all of it or none", async () => {
  const sizes = new Set();
  for (let writes = 0; writes < 130; writes++) {
    const stored = new Map();
    await addMany(await openDevice({ storage: failing(stored, writes, true) })).catch(() => {});
    const again = await openDevice({ stored, clock: { now: NOW + DAY } });
    sizes.add(again.titles().length);
    expect([...stored.keys()].filter((key) => /^(stage|commit):/.test(key))).toEqual([]);
  }
  expect([...sizes]).toEqual([0, 120]);
});

test("a bulk change can be cancelled before its commit, and undone after it", async () => {
  const library = await openDevice();
  await library.change(many[0], rateTitle(7));
  const before = new Map(library.stored);
  const cancel = new AbortController();
  expect(
    await addMany(library, { signal: cancel.signal, onProgress: () => cancel.abort() }),
  ).toBeUndefined();
  expect(library.stored).toEqual(before);

  await library.apply(await addMany(library));
  expect(library.titles()).toMatchObject([{ id: "m0", rating: 7 }]);
});

test("a value past its limit is refused", async () => {
  const library = await openDevice();
  await expect(library.change(heat, setNote("x".repeat(2001)))).rejects.toMatchObject({
    code: "invalid",
  });
  await expect(library.change(heat, rateTitle(11))).rejects.toMatchObject({ code: "invalid" });
  expect(library.titles()).toEqual([]);
});

test.each([
  "{not json",
  "null",
  '{"record":{"kind":"title","id":"wire","fields":{"rating":3}}}',
  '{"record":{"kind":"title","id":"wire","fields":{},"entries":{"1:1/a":["x",7]}}}',
])("the record %s is set aside and the rest opens", async (damaged) => {
  const library = await openDevice();
  await library.change(heat, addTitle);
  library.stored.set("record:title:wire", damaged);
  const again = await library.restart();
  expect(queued(again)).toEqual(["heat"]);
  expect((await again.unreadable()).map((key) => again.stored.get(key))).toEqual([damaged]);
  expect((await again.change(wire, markNext)).after.status).toBe("watching");
});

test.each(["{not json", '{"name":"x","genres":[],"episodes":[null]}'])(
  "the damaged facts %s cost no watch",
  async (damaged) => {
    const library = await openDevice();
    await library.change(wire, markNext);
    library.stored.set("facts:wire", damaged);
    const again = await library.restart();
    await again.saveDetails([wire]);
    expect([again.opening().state, ...queued(again)]).toEqual(["open", "wire S1E2"]);
  },
);

test("a library from a newer release is refused and left untouched", async () => {
  const stored = new Map([
    ["format", "2"],
    ["record:title:heat", "a shape to come"],
  ]);
  const before = new Map(stored);
  const library = await openDevice({ stored });
  expect(library.opening().state).toBe("newer-format");
  await expect(library.change(heat, addTitle)).rejects.toMatchObject({ code: "newer-format" });
  await expect(library.openWhole()).rejects.toMatchObject({ code: "newer-format" });
  await library.saveHead();
  expect(stored).toEqual(before);
});

test("two windows on one storage build on each other's marks", async () => {
  const one = await openDevice();
  await one.change(wire, markNext);
  const two = await one.restart();
  for (const window of [one, two, one]) await window.change(wire, markNext);
  expect(queued(await one.restart())).toEqual(["wire S1E5"]);
});

test("one mark on a show of 1,762 episodes uploads well under 1 kB, and an edit during the upload stays waiting", async () => {
  const library = await openDevice();
  const long = show("long", seasons(1760));
  await library.change(long, markTitle());
  await exchange(library);
  await library.saveDetails([show("long", seasons(1762), { revision: 2 })]);
  await library.change(long, markNext);
  const uploads = [...library.waiting()];
  expect(JSON.stringify(uploads).length).toBeLessThan(300);
  await library.change(long, markNext);
  await library.acknowledge(uploads);
  expect(library.waitingCount()).toBe(1);
});

test("a removal deletes earlier marks everywhere, while a later mark and Undo outlive it", async () => {
  const [a, b] = [await openDevice(), await openDevice()];
  await a.change(wire, markNext);
  await exchange(a, b);
  a.travel(NOW + 1000);
  const { undo } = await a.change(wire, removeTitle);
  b.travel(NOW + 2000);
  await b.change(wire, markNext);
  await exchange(a, b);
  expect(a.title("wire").watches).toMatchObject([{ number: 2 }]);
  await a.apply(undo);
  await exchange(a, b);
  expect(queued(b)).toEqual(["wire S1E3"]);
});

test.each([DAY, -DAY])(
  "a clock off by %i ms neither loses its own later edit nor beats another's",
  async (skew) => {
    const [right, wrong] = [await openDevice(), await openDevice({ clock: { now: NOW + skew } })];
    for (const [device, rating] of [
      [right, 1],
      [wrong, 2],
      [right, 3],
    ]) {
      await device.change(heat, rateTitle(rating));
      await exchange(right, wrong);
      expect([right.title("heat").rating, wrong.title("heat").rating]).toEqual([rating, rating]);
    }
  },
);

test.each([DAY, -DAY])(
  "a clock off by %i ms, once corrected, loses no mark to an earlier unmark",
  async (skew) => {
    const [right, wrong] = [await openDevice(), await openDevice({ clock: { now: NOW + skew } })];
    await wrong.correctClock(NOW);
    const [first, second] = skew > 0 ? [wrong, right] : [right, wrong];
    await first.change(heat, addTitle);
    await first.change(heat, unmarkTitle);
    second.travel(second.clock.now + 60_000);
    await second.change(heat, markTitle());
    await exchange(right, wrong);
    expect(right.title("heat").status).toBe("completed");
  },
);
