import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { similarity } from "@tracker/recommend/rank/similarity";
import { tasteOf } from "@tracker/recommend/rank/taste";

import { index, like, namesFor, pick, TITLES } from "./support/shelf";

const subject = (label, not = false) => ({ kind: "subject", label, anyOf: [label], not });
const genre = (name, not = false) => ({ kind: "genre", anyOf: [name], not });
const seen = (titleId, more = {}) => ({ titleId, status: "completed", ...more });
const reasonsOf = (picks, name) => picks.cards.find(({ title }) => title.name === name).reasons;

describe("filters", () => {
  const not = fc.boolean();
  const oneOf = (...values) => fc.constantFrom(...values).map((value) => [value]);
  const wish = fc.oneof(
    fc.record({ kind: fc.constant("type"), type: fc.constantFrom("movie", "show") }),
    fc.record({ kind: fc.constant("genre"), anyOf: oneOf("Crime", "Comedy", "War"), not }),
    fc.record({ kind: fc.constant("person"), anyOf: oneOf("Tom Hart", "Mia Mann"), not }),
    fc.record({ kind: fc.constant("provider"), anyOf: oneOf("Paramount", "Netflix"), not }),
    fc.record({ kind: fc.constant("years"), min: fc.integer({ min: 1990, max: 2016 }), not }),
    fc.record({ kind: fc.constant("runtime"), max: fc.integer({ min: 70, max: 190 }) }),
  );

  /** Written plainly, apart from the code under test. An unknown value meets nothing. */
  function meets(title, asked) {
    const among = (values) =>
      values.length > 0 && values.some((value) => value.startsWith(asked.anyOf[0])) !== asked.not;
    if (asked.kind === "type") return title.type === asked.type;
    if (asked.kind === "genre") return among(title.genres);
    if (asked.kind === "person") return among(title.people.map(({ name }) => name));
    if (asked.kind === "provider") return among(title.providers?.US ?? []);
    if (asked.kind === "years") return title.year >= asked.min !== asked.not;
    return title.runtimeMin <= asked.max;
  }

  test("case 21: an answer is exactly the released, untracked, wanted titles that meet every wish", () => {
    const ids = fc.subarray(
      TITLES.map(({ id }) => id),
      { maxLength: 6 },
    );
    const property = fc.property(
      fc.array(wish, { maxLength: 4 }),
      ids,
      ids,
      (wishes, tracked, unwanted) => {
        const taste = tasteOf(
          tracked.map((id) => seen(id)),
          unwanted,
        );
        const fitting = TITLES.filter(
          (title) =>
            title.year < 2027 &&
            ![...tracked, ...unwanted].includes(title.id) &&
            wishes.every((asked) => meets(title, asked)),
        );
        expect(namesFor(wishes, { taste }).sort()).toEqual(fitting.map(({ name }) => name).sort());

        const { cards, obstacle } = pick(wishes, { taste });
        expect(Boolean(obstacle)).toBe(cards.length === 0);
        if (!obstacle) return;
        const dropped = obstacle.together ? obstacle.wishes : obstacle.wishes.slice(0, 1);
        expect(
          namesFor(
            wishes.filter((_, at) => !dropped.includes(at)),
            { taste },
          ),
        ).not.toEqual([]);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  test("subjects match whole stemmed phrases, and keywords outrank plots", () => {
    expect(namesFor([subject("travelling through time")])).toEqual(["Again and Again"]);
    expect(namesFor([subject("World War I")])).toEqual(["Mud"]);
    expect(namesFor([subject("anime")])).toEqual(["Spirit Bath"]);
    expect(namesFor([genre("Animation"), subject("anime", true)])).toContain("Ant Hill");
    expect(namesFor([subject("love")])[0]).toBe("Two Letters");
  });

  test("what is not out yet is offered only when its year is asked for", () => {
    expect(namesFor([])).not.toContain("Next Summer");
    expect(namesFor([{ kind: "years", min: 2028 }])).toEqual(["Next Summer"]);
  });

  test("an obstacle says when everything that fits was seen, and when a seed is unknown", () => {
    const taste = tasteOf([seen("The Cellar")]);
    expect(pick([genre("Horror")], { taste }).obstacle).toMatchObject({
      wishes: [0],
      exhausted: true,
    });
    expect(pick([genre("Crime"), like("Nowhere")])).toMatchObject({
      cards: [],
      obstacle: { wishes: [1] },
    });
  });
});

describe("similar titles", () => {
  const score = (a, b) => similarity(index, index.byId.get(a), index.byId.get(b));

  test("the score is the same both ways, and orders pairs as a viewer would", () => {
    expect(score("Cold Vault", "Bank Street")).toBeCloseTo(score("Bank Street", "Cold Vault"), 6);
    expect(score("Cold Vault", "Bank Street")).toBeGreaterThan(0.5);
    expect(score("Cold Vault", "Paris in June")).toBeLessThan(0.5);
  });

  test("reasons name what the two titles share", () => {
    const picks = pick([like("Cold Vault")]);
    expect(
      namesFor([like("Cold Vault")])
        .slice(0, 2)
        .sort(),
    ).toEqual(["Bank Street", "Night Fare"]);
    expect(reasonsOf(picks, "Night Fare")).toEqual([
      { kind: "person", name: "Mia Mann", role: "director", of: "Cold Vault" },
      { kind: "subjects", subjects: [expect.stringMatching(/^los angeles$/i)], of: "Cold Vault" },
    ]);
    expect(reasonsOf(picks, "The Cellar")).toEqual([{ kind: "fits" }]);
  });

  test("a twist, and a second seed, move the answer", () => {
    expect(namesFor([like("Cold Vault"), { kind: "mood", mood: "funny" }])[0]).toBe("Loose Change");
    const both = namesFor([like("Cold Vault"), like("Paris in June")]);
    expect(both.indexOf("Loose Change")).toBeLessThan(both.indexOf("Bank Street"));
  });

  test("shows with only a plot find their spin-offs and their theme, and movies too", () => {
    expect(namesFor([like("Blue Cook")]).slice(0, 2)).toEqual(["The Lawyer", "Powder"]);
    expect(reasonsOf(pick([like("Blue Cook")]), "The Lawyer")[0].kind).toBe("franchise");
    const [movie] = pick([like("Powder"), { kind: "type", type: "movie" }]).cards;
    expect(movie.title.genres).toContain("Crime");
  });

  test("a franchise gets two places before the rest, unless it is what was asked for", () => {
    const isToyBox = (name) => name.startsWith("Toy Box");
    expect(
      namesFor([genre("Animation")])
        .slice(0, 4)
        .filter(isToyBox),
    ).toHaveLength(2);
    expect(namesFor([subject("toy box")]).filter(isToyBox)).toHaveLength(4);
  });
});

describe("taste", () => {
  const placeOf = (name, history) => namesFor([], { taste: tasteOf(history) }).indexOf(name);

  test("a liked title draws its kind, and is named as the reason", () => {
    const picks = pick([], { taste: tasteOf([seen("Cold Vault", { rating: 9 })]) });
    expect(picks.cards[0].title.genres).toContain("Crime");
    expect(reasonsOf(picks, "Night Fare")[0]).toMatchObject({ name: "Mia Mann", of: "Cold Vault" });
  });

  test.each([{ rating: 2 }, { status: "dropped" }])("%o counts against", (verdict) => {
    const base = [seen("Paris in June")];
    const disliked = [...base, seen("Cold Vault", verdict)];
    expect(placeOf("Bank Street", disliked)).toBeGreaterThan(placeOf("Bank Street", base));
    expect(
      JSON.stringify(pick([], { taste: tasteOf(disliked) }).cards.map(({ reasons }) => reasons)),
    ).not.toContain("Cold Vault");
  });

  test("the latest watch counts most, whatever the order given", () => {
    const history = (crimeAt) => [
      seen("Cold Vault", { watchedAt: crimeAt }),
      seen("Mud", { watchedAt: 5 }),
    ];
    expect(tasteOf(history(9)).opinions[0]).toMatchObject({ titleId: "Cold Vault", recency: 1 });
    expect(tasteOf(history(1)).opinions[1].recency).toBeLessThan(1);
  });
});
