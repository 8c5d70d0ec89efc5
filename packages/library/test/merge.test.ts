import fc from "fast-check";
import { expect, test } from "vitest";

import { libraryRecordSchema } from "@tracker/contract/records";
import { stampEdit } from "@tracker/library/edit";
import { changesSince, latestStamp, mergeRecords as merge } from "@tracker/library/merge";
import { nextStamp } from "@tracker/library/stamp";

const SETTINGS = { seed: 20_270_310, numRuns: 1500 };

// Few stamps and keys, so that ties and collisions are the rule.
const stamp = fc
  .tuple(fc.nat(4), fc.constantFrom("a", "b"))
  .map(([time, device]) => nextStamp(undefined, time, device));
const title = fc.record({
  type: fc.constant("show"),
  name: fc.constantFrom("A", "B"),
  year: fc.constant(2000),
});
const edit = fc.record({
  remove: fc.nat(5).map((roll) => roll === 0),
  clear: fc.subarray(["1:1", "1:2", "series"], { maxLength: 1 }),
  fields: fc.record(
    { title, rating: fc.option(fc.integer({ min: 1, max: 3 })), favorite: fc.boolean() },
    { requiredKeys: [] },
  ),
  entries: fc.dictionary(
    fc.constantFrom("1:1/a", "1:1/b", "1:2/a", "series/a"),
    fc.option(fc.record({ at: fc.option(fc.nat(2)) })),
  ),
});
const record = fc
  .array(fc.tuple(edit, stamp), { minLength: 1, maxLength: 4 })
  .map((parts) =>
    parts
      .map(([part, at]) => stampEdit({ kind: "title", id: "t", ...part }, at))
      .reduce(merge, undefined),
  );

test("merging is commutative, associative and idempotent, and gives valid records", () => {
  fc.assert(
    fc.property(record, record, record, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      expect(merge(a, a)).toEqual(a);
      expect(libraryRecordSchema.parse(merge(a, b))).toEqual(merge(a, b));
    }),
    SETTINGS,
  );
});

test("the changes since an edit's stamp carry that edit to any other copy", () => {
  fc.assert(
    fc.property(record, record, edit, (held, other, change) => {
      const at = nextStamp(latestStamp(held), 0, "c");
      const edited = merge(held, stampEdit({ kind: "title", id: "t", ...change }, at));
      const server = merge(held, other);
      expect(merge(server, changesSince(edited, at))).toEqual(merge(server, edited));
    }),
    SETTINGS,
  );
});

test("a stamp is later than the one it follows, whatever the clock says", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e12, max: 4e12 })), (clocks) => {
      let last = "0000000a0zzzzzzzzzzzz";
      for (const now of [0, ...clocks]) {
        const next = nextStamp(last, now, "device");
        expect([next > last, next.length]).toEqual([true, 21]);
        last = next;
      }
    }),
    SETTINGS,
  );
});

test("a list entry may have any title id", () => {
  const entry = (id) =>
    stampEdit({ kind: "list", id: "l", entries: { [id]: null } }, nextStamp(undefined, 1, "a"));
  expect(Object.keys(merge(entry("toString"), entry("constructor")).entries)).toEqual([
    "toString",
    "constructor",
  ]);
});
