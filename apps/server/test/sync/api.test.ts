import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { optedInLibraries, watcherCounts } from "@tracker/db/members/watching";
import { stampEdit } from "@tracker/library/edit";
import { nextStamp } from "@tracker/library/stamp";

import { addMember, type Member, PASSWORD, watchOn } from "../members";
import { NOW, type StandIn, startStandIn } from "../stand-in";

const now = Date.parse(NOW);
const DAY = 86_400_000;

let server: StandIn;
let ada: Member;
beforeEach(async () => {
  server = await startStandIn({ catalog: "empty" });
  ada = await addMember(server);
});
afterEach(() => server.stop());

const edit = (id, change, time = now) =>
  stampEdit({ kind: "title", id, ...change }, nextStamp(undefined, time, "test"));
const rated = (id, rating, time?) => edit(id, { fields: { rating } }, time);
const ids = ({ items }) => items.map(({ id }) => id);

test("a pull gives what changed since the server's timestamp, even if its clock steps back", async () => {
  const { since } = await ada.client.sync.push({ items: [rated("a", 1), rated("b", 2)] });
  server.setClock("2027-03-09T12:00:00Z");
  await ada.client.sync.push({ items: [rated("c", 3)] });
  expect(ids(await ada.client.sync.pull({ since }))).toEqual(["c"]);
  expect(ids(await ada.client.sync.pull({}))).toEqual(["a", "b", "c"]);
});

test("the last writer wins per field, whatever the order of arrival", async () => {
  await ada.client.sync.push({ items: [rated("a", 9, now + 2)] });
  await ada.client.sync.push({ items: [edit("a", { fields: { rating: 3, note: "kept" } })] });
  const { fields } = (await ada.client.sync.pull({})).items[0];
  expect([fields.rating[1], fields.note[1]]).toEqual([9, "kept"]);
});

test("a repeated push changes nothing", async () => {
  const first = await ada.client.sync.push({ items: [rated("a", 1)] });
  const again = await ada.client.sync.push({ items: [rated("a", 1)] });
  expect(again.checkpoint).toBe(first.checkpoint);
  expect((await ada.client.sync.pull({ since: first.since })).items).toEqual([]);
});

test("pages cover every record, one that changes midway included", async () => {
  const all = Array.from({ length: 400 }, (_, index) => `title-${index}`);
  const note = "n".repeat(2000);
  await ada.client.sync.push({ items: all.map((id) => edit(id, { fields: { note } })) });

  let page = await ada.client.sync.pull({});
  expect(page.remaining).toBe(400 - page.items.length);
  expect(page.remaining).toBeGreaterThan(200);
  await ada.client.sync.push({ items: [rated("title-0", 5)] });
  const seen = ids(page);
  while (page.remaining > 0) {
    page = await ada.client.sync.pull({ since: page.since, checkpoint: page.checkpoint });
    seen.push(...ids(page));
  }
  expect(seen).toEqual([...all, "title-0"]);
});

test("a bad record is refused alone", async () => {
  const items = [rated("a", 1), rated("b", 11), { kind: "unheard-of" }, null, rated("c", 3)];
  const { refused } = await ada.client.sync.push({ items });
  expect(refused).toEqual([1, 2, 3].map((index) => ({ index, reason: "invalid" })));
  expect(ids(await ada.client.sync.pull({}))).toEqual(["a", "c"]);
});

test("a record cannot grow without end, and can still be removed", async () => {
  const manyWatches = (batch) =>
    edit("a", {
      entries: Object.fromEntries(
        Array.from({ length: 10_000 }, (_, n) => [
          `movie/${batch}${n}`.padEnd(200, "x"),
          { at: 1 },
        ]),
      ),
    });
  const { refused } = await ada.client.sync.push({ items: [manyWatches("p")] });
  expect(refused).toEqual([]);
  expect((await ada.client.sync.push({ items: [manyWatches("q")] })).refused).toEqual([
    { index: 0, reason: "record-too-large" },
  ]);
  await ada.client.sync.push({ items: [edit("a", { remove: true }, now + 1)] });
  expect((await ada.client.sync.pull({})).items[0].entries).toBeUndefined();
});

test("a full library refuses what would grow it", async () => {
  await ada.client.sync.push({ items: [rated("a", 1)] });
  server.context.members.$client.run(
    "update sync_checkpoints set library_bytes = 100 * 1024 * 1024",
  );
  const { refused } = await ada.client.sync.push({
    items: [rated("b", 1), rated("a", 2, now + 1)],
  });
  expect(refused).toEqual([{ index: 0, reason: "library-full" }]);
});

test("records in a newer format are refused whole", async () => {
  const pushed = ada.client.sync.push({ format: 2, items: [rated("a", 1)] });
  await expect(pushed).rejects.toMatchObject({ code: "NEWER_FORMAT" });
  expect((await ada.client.sync.pull({})).items).toEqual([]);
});

describe("what a library feeds", () => {
  const thisWeek = () =>
    watcherCounts(server.context.members, { from: now - 7 * DAY, to: now }, 10);

  test("Trending counts each member once, for dated watches, and only in a crowd", async () => {
    const crowd = [ada, await addMember(server), await addMember(server)];
    for (const member of crowd) {
      await watchOn(member, ["hit", "hit", "fading"]);
      await watchOn(member, ["old"], { at: now - 8 * DAY });
      await watchOn(member, ["undated"], { at: null });
    }
    await watchOn(ada, ["hers alone"]);
    await ada.client.sync.push({ items: [edit("fading", { remove: true }, now + 1)] });
    expect(thisWeek()).toEqual([{ titleId: "hit", watchers: 3 }]);

    await ada.client.account.delete({ currentPassword: PASSWORD });
    expect(thisWeek()).toEqual([]);
  });

  test("the cloud engine learns only from members who are opted in", async () => {
    const libraries = () => [...optedInLibraries(server.context.members)];
    await watchOn(ada, ["heat"], { rating: 9 });
    await ada.client.sync.push({ items: [edit("planned", { fields: { addedAt: now } })] });
    expect(libraries()).toEqual([]);

    await ada.client.account.update({ cloudAiOptIn: true });
    expect(libraries()).toMatchObject([[{ titleId: "heat", rating: 9, watchedAt: now }]]);
    await ada.client.account.update({ cloudAiOptIn: false });
    expect(libraries()).toEqual([]);
  });
});
