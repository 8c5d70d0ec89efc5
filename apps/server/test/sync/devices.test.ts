import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { addTitle, rateTitle, removeTitle, setNote } from "@tracker/library/actions/choices";
import { importedEntries } from "@tracker/library/actions/history";
import {
  addWatch,
  markEpisode,
  markSeason,
  markTitle,
  unmarkTitle,
} from "@tracker/library/actions/marks";
import { editOf } from "@tracker/library/edit";
import { dismiss, follow } from "@tracker/library/interests";
import { addToList, listOf } from "@tracker/library/lists";
import { AppTooOldError } from "@tracker/library/sync/round";
import { privateId } from "@tracker/library/title-facts";

import { DAY, NOW, queued } from "../../../../packages/library/test/support/device";
import { at, movie, seasons, show } from "../../../../packages/library/test/support/titles";
import { addMember } from "../members";
import { startStandIn } from "../stand-in";
import { backUp, openPhone, phoneOf, syncAll } from "./devices";

const [heat, up] = [movie("heat"), movie("up")];
const wire = show("wire", seasons(3, 2));
const pilot = at(wire, 1, 1);

let server, ada, a, b, time;

/** A clock that follows the test's, and is wrong by `skew`. */
const clockWrongBy = (skew) => ({
  get now() {
    return time + skew;
  },
});
function wait(span = 60_000) {
  time += span;
  server.setClock(new Date(time).toISOString());
}

beforeEach(async () => {
  time = NOW;
  server = await startStandIn({ catalog: "empty" });
  ada = await addMember(server);
  a = await phoneOf(ada, { clock: clockWrongBy(0) });
  b = await phoneOf(ada, { clock: clockWrongBy(0) });
});
afterEach(() => server.stop());

const dates = (phone, { id }) => phone.title(id)?.watches.map((watch) => watch.at);
const tracked = (phone) =>
  phone
    .titles()
    .map(({ id }) => id)
    .sort();
const onServer = async (member) => tracked(await phoneOf(member));

test("case 9: a rewatch adds to imported plays, on both sides", async () => {
  const plays = [1, 2, 3].map((years) => ({ season: 1, number: 1, at: NOW - years * 365 * DAY }));
  await a.change(wire, (view) => ({ entries: importedEntries(view, plays) }));
  await syncAll(ada, a, b);
  await b.change(wire, addWatch(pilot));
  await syncAll(ada, a, b);
  expect(dates(a, wire)).toEqual([...plays.map((play) => play.at).reverse(), NOW]);
  expect(dates(b, wire)).toEqual(dates(a, wire));
});

test("case 10: a removal stays when an untouched copy syncs later", async () => {
  await a.change(heat, markTitle());
  await syncAll(ada, a, b);
  await a.change(heat, removeTitle);
  await a.sync(ada);
  wait(365 * DAY);
  await b.resendAll();
  await syncAll(ada, b, a);
  expect([tracked(a), tracked(b), await onServer(ada)]).toEqual([[], [], []]);
});

test("case 11: a watch that arrives before its episode counts once the catalog has loaded", async () => {
  await b.change(show("wire", seasons(3)), markSeason(1));
  await a.change(wire, markEpisode(at(wire, 2, 1)));
  await syncAll(ada, a, b);
  await b.saveDetails([{ ...wire, revision: 2 }]);
  expect(queued(b)).toEqual(["wire S2E2"]);
});

test("case 12: an export imported after a removal reaches both devices with its dates", async () => {
  await a.change(wire, markSeason(1, NOW - 30 * DAY));
  const exported = structuredClone(a.records("title"));
  await syncAll(ada, a, b);
  await b.change(wire, removeTitle);
  await syncAll(ada, b, a);
  await a.apply(exported.map(editOf));
  await syncAll(ada, a, b);
  for (const phone of [a, b]) expect(dates(phone, wire)).toEqual(Array(3).fill(NOW - 30 * DAY));
});

test("every kind of record travels, and edits to different parts of one all survive", async () => {
  const list = (phone) => listOf(phone.records("list")[0]);
  await a.change(movie(privateId("home video")), addTitle);
  await a.apply([
    { kind: "list", id: "l", fields: { name: "Heists", createdAt: NOW } },
    follow({ targetType: "person", targetId: "mann", name: "Michael Mann", createdAt: NOW }),
    dismiss(up, NOW),
  ]);
  await a.change(heat, addTitle);
  await syncAll(ada, a, b);
  for (const kind of ["title", "list", "follow", "dismissal"]) {
    expect(b.records(kind)).not.toEqual([]);
    expect(b.records(kind)).toEqual(a.records(kind));
  }

  await a.change(heat, rateTitle(9));
  await b.change(heat, setNote("The diner."));
  await a.apply([addToList(list(a), heat, NOW)]);
  await b.apply([addToList(list(b), up, NOW)]);
  await syncAll(ada, a, b);
  for (const phone of [a, b]) {
    expect(phone.title("heat")).toMatchObject({ rating: 9, note: "The diner." });
    expect(list(phone).items).toHaveLength(2);
  }
});

describe("uploads", () => {
  const long = show("long", seasons(...Array(6).fill(1000)));
  async function requestsOf(phone) {
    const sizes = [];
    await phone.sync(ada, (send, input) => (sizes.push(JSON.stringify(input).length), send()));
    return sizes;
  }

  test("a long history goes in several requests, and one more mark in a single small one", async () => {
    for (const season of [1, 2, 3, 4, 5]) await a.change(long, markSeason(season));
    const sizes = await requestsOf(a);
    expect(sizes.length).toBeGreaterThan(1);
    expect(Math.max(...sizes)).toBeLessThan(250_000);

    await a.change(long, markEpisode(at(long, 6, 1)));
    const [size, ...more] = await requestsOf(a);
    expect([size < 1000, more]).toEqual([true, []]);
    await b.sync(ada);
    expect(dates(b, long)).toHaveLength(5001);
  });

  test("a history that is cut off between its requests goes on waiting", async () => {
    for (const season of [1, 2, 3, 4, 5]) await a.change(long, markSeason(season));
    let sent = 0;
    await expect(
      a.sync(ada, (send) => (sent++ ? Promise.reject(new Error("Offline")) : send())),
    ).rejects.toThrow("Offline");
    await syncAll(ada, a, b);
    expect(dates(b, long)).toHaveLength(5000);
  });

  test("waiting changes outlive failures and a restart", async () => {
    for (const episode of wire.episodes.slice(0, 3)) await a.change(wire, markEpisode(episode));
    for (const fault of [500, 401]) {
      server.setFault("/api/sync", fault);
      await expect(a.sync(ada)).rejects.toMatchObject({ status: fault });
    }
    server.setFault("/api/sync", null);
    a = await a.restart();
    expect(a.waitingEdits()).toBe(3);
    await syncAll(ada, a, b);
    expect([a.waitingEdits(), dates(b, wire).length]).toEqual([0, 3]);
  });

  test("an answer that is not the server's confirms nothing", async () => {
    await a.change(heat, markTitle());
    await expect(a.sync(ada, async () => "<h1>Log in to the hotel's network</h1>")).rejects.toThrow(
      /expected object/,
    );
    await expect(a.sync(ada, async (send) => ({ ...(await send()), format: 2 }))).rejects.toThrow(
      AppTooOldError,
    );
    expect(a.waitingEdits()).toBe(1);
  });

  test("a refused record is reported and kept, and the rest go through", async () => {
    await a.change(heat, markTitle());
    await a.change(up, markTitle());
    await a.sync(ada, (send, input) => {
      input.items[0] = "garbled";
      return send();
    });
    expect(a.client.refusals()).toMatchObject([{ record: { id: "heat" }, reason: "invalid" }]);
    expect([a.client.hasChangesToSend(), await onServer(ada)]).toEqual([false, ["up"]]);

    await a.change(heat, rateTitle(8));
    await syncAll(ada, a, b);
    expect([a.client.refusals(), dates(b, heat)]).toEqual([[], [NOW]]);
  });
});

describe("turning sync on", () => {
  test("merges both libraries, and neither side's old deletions touch the other", async () => {
    const c = await openPhone({ clock: clockWrongBy(0) });
    await a.change(heat, markTitle());
    await c.change(wire, markSeason(1));
    await c.change(up, markTitle());
    wait();
    await c.change(heat, addTitle);
    await c.change(heat, removeTitle);
    await a.change(wire, addTitle);
    await a.change(wire, removeTitle);
    await a.change(up, markTitle());
    await a.change(up, unmarkTitle);
    await a.sync(ada);

    wait();
    await c.turnOn(ada);
    await syncAll(ada, c, a);
    for (const phone of [a, c])
      expect([heat, wire, up].map((title) => dates(phone, title))).toEqual([
        [NOW],
        [NOW, NOW, NOW],
        [NOW],
      ]);
  });

  test("again for the same account carries deletions made while it was off", async () => {
    await a.change(heat, markTitle());
    await syncAll(ada, a, b);
    await a.client.turnOff();
    await a.change(heat, removeTitle);
    await syncAll(ada, a, b);
    expect(tracked(b)).toEqual(["heat"]);
    await a.turnOn(ada);
    await syncAll(ada, a, b);
    expect(tracked(b)).toEqual([]);
  });

  test.each([
    ["merge", ["heat", "up"]],
    ["replace", ["up"]],
  ])("for someone else uploads nothing until they choose to %s", async (handover, expected) => {
    const bob = await addMember(server);
    const bobs = await phoneOf(bob);
    await bobs.change(up, addTitle);
    await bobs.sync(bob);
    await a.change(heat, markTitle());
    await a.sync(ada);

    expect(await a.turnOn(bob)).toBe(false);
    await a.sync(bob);
    expect([tracked(a), await onServer(bob)]).toEqual([["heat"], ["up"]]);

    await a.turnOn(bob, handover);
    await a.sync(bob);
    expect([tracked(a), await onServer(bob), await onServer(ada)]).toEqual([
      expected,
      expected,
      ["heat"],
    ]);
  });

  test("shows the progress of a large download, and resumes one that is cut off", async () => {
    const many = Array.from({ length: 1200 }, (_, index) => `title-${index}`);
    await a.apply(many.map((id) => dismiss(movie(id), NOW)));
    await a.sync(ada);

    const reports = [];
    const c = await openPhone({ onProgress: ({ done, total }) => reports.push([done, total]) });
    await c.turnOn(ada);
    await expect(
      c.sync(ada, (send, { since }) => (since ? Promise.reject(new Error("Offline")) : send())),
    ).rejects.toThrow("Offline");
    await c.sync(ada);
    expect(reports).toEqual([
      [0, 1200],
      [0, 700],
    ]);
    expect(c.records("dismissal")).toHaveLength(1200);
  });
});

describe("recovery", () => {
  test.each([DAY, -DAY])(
    "a clock that is %i ms wrong neither wins nor loses by it",
    async (skew) => {
      const wrong = await phoneOf(ada, { clock: clockWrongBy(skew) });
      for (const [title, first, second] of [
        [heat, a, wrong],
        [up, wrong, a],
      ]) {
        await first.change(title, addTitle);
        await first.change(title, removeTitle);
        wait();
        await second.change(title, markTitle());
      }
      await syncAll(ada, a, wrong);
      expect([tracked(a), tracked(wrong)]).toEqual([
        ["heat", "up"],
        ["heat", "up"],
      ]);
    },
  );

  describe("a clock that goes wrong while offline", () => {
    let wrong;
    async function jump(skew) {
      let wrongBy = 0;
      const clock = {
        get now() {
          return time + wrongBy;
        },
      };
      wrong = await phoneOf(ada, { clock });
      await a.change(wire, markEpisode(pilot));
      await syncAll(ada, a, wrong);
      wait();
      wrongBy = skew;
    }
    const watched = (phone) => phone.title("wire")?.watches.map(({ number }) => number);

    test.each([DAY, -DAY])("by %i ms loses no mark that it made later", async (skew) => {
      await jump(skew);
      await a.change(wire, removeTitle);
      await a.sync(ada);
      wait();
      await wrong.change(wire, markEpisode(at(wire, 1, 2)));
      await syncAll(ada, wrong, a);
      expect([watched(a), watched(wrong)]).toEqual([[2], [2]]);
    });

    test("by falling behind removes no mark made later elsewhere", async () => {
      await jump(-DAY);
      await wrong.change(wire, removeTitle);
      wait();
      await a.change(wire, markEpisode(at(wire, 1, 2)));
      await a.sync(ada);
      wait();
      await syncAll(ada, wrong, a);
      expect([watched(a), watched(wrong)]).toEqual([[2], [2]]);
    });

    test("brings back nothing old that was removed, when it resends to a restored server", async () => {
      const restore = backUp(server);
      await jump(-DAY);
      restore();
      await a.change(wire, removeTitle);
      await syncAll(ada, a, wrong);
      expect([watched(a), watched(wrong)]).toEqual([undefined, undefined]);
    });
  });

  test("an answer that was held up for hours does not set the clock back", async () => {
    await b.sync(ada, (send) => send().finally(() => wait(DAY / 4)));
    await a.change(heat, rateTitle(3));
    wait();
    await b.change(heat, rateTitle(9));
    await syncAll(ada, a, b);
    expect(a.title("heat").rating).toBe(9);
  });

  test("a restored server gets back what it lost from any device that had it", async () => {
    await a.change(up, markTitle());
    await syncAll(ada, a, b);
    const restore = backUp(server);
    await a.change(heat, markTitle());
    await a.change(up, removeTitle);
    await syncAll(ada, a, b);

    restore();
    // New writes carry the server's timestamp past b's before b next asks.
    wait(DAY);
    const c = await phoneOf(ada);
    await c.change(wire, markSeason(1));
    await syncAll(ada, c, b);
    for (const phone of [b, c]) expect(tracked(phone)).toEqual(["heat", "wire"]);
  });

  test("a record that is damaged on the device comes back", async () => {
    await a.change(heat, markTitle());
    await a.sync(ada);
    a.stored.set("record:title:heat", "{damaged");
    a = await a.restart();
    expect(tracked(a)).toEqual([]);
    await a.sync(ada);
    expect(dates(a, heat)).toEqual([NOW]);
  });
});
