import fc from "fast-check";
import { expect, test } from "vitest";

import { mergeEpisodes } from "../src/merge/episodes";

const slotOf = ({ season, number }) => `${season} ${number}`;

const listing = fc.record({
  source: fc.constantFrom("starter", "imdb", "tvmaze", "file:a"),
  episodes: fc.uniqueArray(
    fc.record({
      id: fc.nat(9),
      season: fc.nat(2),
      number: fc.integer({ min: 1, max: 4 }),
      name: fc.constantFrom("Episode 1", "Arrival"),
      airDate: fc.constantFrom(undefined, "2019", "2019-03-01"),
    }),
    { selector: slotOf, minLength: 1, maxLength: 8 },
  ),
});

test("whatever sources say, numbers and ids stay distinct, and no other source's episode or date is lost", () => {
  const holds = fc.property(fc.array(listing, { maxLength: 6 }), (listings) => {
    let held = [];
    for (const { source, episodes } of listings) {
      const merged = mergeEpisodes(
        held,
        episodes.map((each) => ({ ...each, id: `${source}-${each.id}` })),
        source,
      );
      const byId = new Map(merged.map((each) => [each.id, each]));
      expect([byId.size, new Set(merged.map(slotOf)).size]).toEqual([merged.length, merged.length]);

      const lost = held.filter(({ id }) => !byId.has(id));
      expect(lost.filter((each) => each.source !== source || each.aliases)).toEqual([]);
      const vaguer = held.filter(
        ({ id, airDate = "" }) =>
          byId.has(id) && (byId.get(id).airDate ?? "").length < airDate.length,
      );
      expect(vaguer).toEqual([]);
      held = merged;
    }
  });
  fc.assert(holds, { seed: 6, numRuns: 500 });
});
