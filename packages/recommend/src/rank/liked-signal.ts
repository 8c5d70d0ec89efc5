import type { CandidateIndex, Entry } from "../candidates/candidate-index";
import { blend, overlapWithAll, type Vector } from "../candidates/space";
import { toneCosine } from "../candidates/tone";
import { kinship } from "./kinship";
import { topIndexes } from "./selection";
import { FAVOURED, logShare, type Signal } from "./signal";
import { CLEARLY_LIKED, type Known, weightOf } from "./taste";

const PEOPLE_SHARE = 0.3;
/** Only so many of the viewer's most telling titles are compared, by so many of their features. */
const MOST = { titles: 80, features: 600, cited: 16 };
/** A term in more than this share of a large index costs much to follow, and tone covers it. */
const COMMON = { share: 0.04, titles: 100 };
const NEAR_ENOUGH = 0.04;
/** A reason from the library says less than one from a title that was just named. */
const REASON_SHARE = 0.65;

function telling({ features, weights }: Vector, titleCount: number): Vector {
  const most = Math.max(COMMON.titles, COMMON.share * titleCount);
  const sizes = weights.map((weight, i) =>
    features[i]!.count > most ? -Infinity : Math.abs(weight),
  );
  const kept = topIndexes(sizes, MOST.features);
  return { features: kept.map((i) => features[i]!), weights: kept.map((i) => weights[i]!) };
}

/** The title that shares most with `entry`, if any shares enough to be worth naming. */
function nearestOf(titles: Entry[], entry: Entry, axes: number): Entry | undefined {
  const own = new Map(
    [entry.terms, entry.people].flatMap(({ features, weights }) =>
      features.map((feature, i) => [feature, weights[i]!] as const),
    ),
  );
  const nearness = titles.map((other) => {
    let sum = 0;
    for (const { features, weights } of [other.terms, other.people]) {
      for (let i = 0; i < features.length; i++) sum += (own.get(features[i]!) ?? 0) * weights[i]!;
    }
    return sum * toneCosine(other.tone, entry.tone, axes);
  });
  const most = Math.max(...nearness);
  return most >= NEAR_ENOUGH ? titles[nearness.indexOf(most)] : undefined;
}

/** Subjects and people shared with what the viewer liked, less those shared with what they did not. */
export function likedSignal(index: CandidateIndex, known: Known[], closed: Uint8Array): Signal {
  const size = index.entries.length;
  const strongest = topIndexes(
    known.map((opinion) => Math.abs(weightOf(opinion))),
    MOST.titles,
  ).map((i) => known[i]!);
  const overlapOf = (space: "terms" | "people") => {
    const parts = strongest.map((opinion) => ({
      vector: opinion.entry[space],
      weight: weightOf(opinion),
    }));
    return overlapWithAll(telling(blend(parts), size), size);
  };
  const overlaps = overlapOf("terms");
  const people = overlapOf("people");
  for (let at = 0; at < size; at++) overlaps[at]! += PEOPLE_SHARE * people[at]!;
  const scaled = logShare(overlaps, closed);

  const cited = strongest
    .filter(({ liking }) => liking >= CLEARLY_LIKED)
    .slice(0, MOST.cited)
    .map(({ entry }) => entry);
  return {
    score: ({ position }) => scaled(overlaps[position]!),
    favours: (position) => overlaps[position]! > 0 && scaled(overlaps[position]!) > FAVOURED,
    explain(entry) {
      const nearest = nearestOf(cited, entry, index.genres.axes.size);
      return (nearest ? kinship(entry, nearest, index.genres.axes) : [])
        .filter(({ reason }) => reason.kind !== "genres")
        .map(({ reason, strength }) => ({ reason, strength: REASON_SHARE * strength }));
    },
  };
}
