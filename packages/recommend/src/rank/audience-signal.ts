import type { Audience } from "../audience/audience";
import type { CandidateIndex } from "../candidates/candidate-index";
import { FAVOURED, grounds, logShare, NOTABLE_CO_LIKING, type Signal } from "./signal";
import { CLEARLY_LIKED, type Known } from "./taste";

const WEIGHT = 2.5;
/** A title that nobody in the audience knows stands in by its fame, beside 1 for the best known. */
const UNKNOWN_SHARE = 0.7;
const MOST_CITED = 8;

const placed = new WeakMap<
  CandidateIndex,
  { audience: Audience; size: number; positions: number[] }
>();

/** Where the audience's titles are in the index, or -1. Looking them up costs more than predicting. */
function positionsIn(index: CandidateIndex, audience: Audience) {
  const [held, size] = [placed.get(index), index.entries.length];
  if (held?.audience === audience && held.size === size) return held.positions;
  const positions = audience.titleIds.map((id) => index.byId.get(id)?.position ?? -1);
  placed.set(index, { audience, size, positions });
  return positions;
}

/** What people with a like history went on to like. */
export function audienceSignal(
  index: CandidateIndex,
  audience: Audience,
  known: Known[],
  closed: Uint8Array,
): Signal | undefined {
  const liked = known.filter(({ liking }) => liking > 0);
  const covered = liked.filter(({ titleId }) => audience.knows(titleId));
  if (covered.length === 0) return undefined;

  const predicted = new Float32Array(index.entries.length);
  const isPredicted = new Uint8Array(index.entries.length);
  const values = audience.predict(
    covered.map(({ titleId, liking, recency }) => [titleId, liking * recency]),
  );
  positionsIn(index, audience).forEach((position, at) => {
    if (position < 0) return;
    predicted[position] = Math.max(0, values[at]!);
    isPredicted[position] = 1;
  });
  const scaled = logShare(predicted, closed);
  const weight = (WEIGHT * covered.length) / liked.length;

  const cited = covered
    .filter(({ liking }) => liking >= CLEARLY_LIKED)
    .slice(0, MOST_CITED)
    .map(({ entry: { title } }) => ({ of: title.name, coLiking: audience.coLikingWith(title.id) }));
  return {
    score: ({ position, fame }) =>
      weight *
      (isPredicted[position]
        ? scaled(predicted[position]!)
        : Math.log(1 + 10 * UNKNOWN_SHARE * Math.exp(0.6 * fame))),
    favours: (position) => predicted[position]! > 0 && scaled(predicted[position]!) > FAVOURED,
    explain({ title }) {
      const coLikings = cited.map(({ coLiking }) => coLiking?.(title.id) ?? 0);
      const most = Math.max(...coLikings);
      const source = most >= NOTABLE_CO_LIKING ? cited[coLikings.indexOf(most)] : undefined;
      return grounds(source && { reason: { kind: "audience", of: source.of }, strength: 1.25 });
    },
  };
}
