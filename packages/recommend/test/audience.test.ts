import fc from "fast-check";
import { expect, test } from "vitest";

import { trainAudience } from "@tracker/recommend/audience/audience";
import { learnAudience } from "@tracker/recommend/audience/learn";
import { tasteOf } from "@tracker/recommend/rank/taste";
import { runAtOnce } from "@tracker/recommend/slices";

import { namesFor, pick } from "./support/shelf";

const IDS = ["a", "b", "c", "d", "e"];
const LAMBDA = 2;

/** EASE as published: P = (XᵀX + λI)⁻¹ by Gauss-Jordan, and Bᵢⱼ = -Pᵢⱼ / Pⱼⱼ. */
function publishedWeights(people) {
  const rows = IDS.map((a) => [
    ...IDS.map(
      (b) =>
        people.filter((ids) => ids.includes(a) && ids.includes(b)).length + (a === b ? LAMBDA : 0),
    ),
    ...IDS.map((b) => Number(a === b)),
  ]);
  for (const i of IDS.keys()) {
    rows[i] = rows[i].map((value) => value / rows[i][i]);
    for (const k of IDS.keys()) {
      if (k !== i) rows[k] = rows[k].map((value, j) => value - rows[k][i] * rows[i][j]);
    }
  }
  return (i, j) => -rows[i][IDS.length + j] / rows[j][IDS.length + j];
}

test("solving over people gives the weights of EASE over titles", () => {
  const crowds = fc.array(fc.subarray(IDS, { minLength: 1 }), { minLength: 1, maxLength: 12 });
  const property = fc.property(crowds, (people) => {
    const likes = people.map((ids) => ids.map((id) => [id, 1]));
    const weight = publishedWeights(people);
    const { titleIds, predict } = runAtOnce(
      trainAudience(likes, { lambda: LAMBDA, leastPeople: 1 }),
    );
    const predicted = new Map(predict([["a", 1]]).map((value, at) => [titleIds[at], value]));
    for (const j of [1, 2, 3, 4]) expect(predicted.get(IDS[j]) ?? 0).toBeCloseTo(weight(0, j), 9);
  });
  fc.assert(property, { seed: 4 });
});

const crowd = (size, ...ids) =>
  Array.from({ length: size }, () =>
    ids.map((titleId) => ({ titleId, status: "completed", rating: 9 })),
  );

test("an audience finds a link that content cannot, and says so", () => {
  const others = crowd(8, "Toy Box", "Night Fare", "Bank Street", "Loose Change");
  const audience = runAtOnce(learnAudience([...crowd(8, "Cold Vault", "Spirit Bath"), ...others]));
  const taste = tasteOf(crowd(1, "Cold Vault")[0]);
  expect(namesFor([], { taste }).slice(0, 3)).not.toContain("Spirit Bath");
  const { cards } = pick([], { taste, audience });
  expect(cards.slice(0, 3).find(({ title }) => title.id === "Spirit Bath").reasons).toContainEqual({
    kind: "audience",
    of: "Cold Vault",
  });
});

test("what only two people liked is not learnt", () => {
  const audience = runAtOnce(learnAudience([...crowd(2, "a", "b"), ...crowd(1, "a", "c")]));
  expect(IDS.filter(audience.knows)).toEqual(["a"]);
});
