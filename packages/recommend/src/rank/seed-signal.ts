import type { Audience } from "../audience/audience";
import { byGenres, type CandidateIndex, type Entry } from "../candidates/candidate-index";
import { spinsOff } from "./franchise";
import { kinship, markedness } from "./kinship";
import { topIndexes } from "./selection";
import { grounds, NOTABLE_CO_LIKING, type Signal } from "./signal";
import { likenessTo, REGISTERS } from "./similarity";

const LIKE = 2;
const UNLIKE = 1;
/** So many titles that share most words with a seed, and most people, count however little known. */
const CLOSEST = 150;
const SPIN_OFF = 1.5;
const MISSING_GENRE = 2;
/** Someone who names a show is after a show, unless they say otherwise. */
const SAME_TYPE = 5;
/** With several seeds, the share of the score that comes from the one a title is least like. */
const ALL_OF_THEM = 0.3;
/** Among like titles it helps to be known and good, but not to be a blockbuster. */
const STANDING = { fame: 0.8, wellKnown: -2.3, merit: 0.6 };

/** Likeness, as someone who asks for more of `seed` means it: a comedy for a comedy, and its spin-offs. */
function appealTo(index: CandidateIndex, seed: Entry, audience?: Audience) {
  const { likeness, story, people } = likenessTo(index, seed, audience);
  const telling = seed.title.genres.map((genre) => {
    const marked = markedness(seed, genre, index.genres.axes);
    return { genre, weight: marked ** 2 + (REGISTERS.includes(genre) ? marked : 0) };
  });
  const lack = byGenres((genres) =>
    telling.reduce((sum, { genre, weight }) => sum + (genres.includes(genre) ? 0 : weight), 0),
  );
  const appeal = (entry: Entry) => {
    const value = likeness(entry);
    const isSpinOff = value > 0 && (spinsOff(entry, seed) || spinsOff(seed, entry));
    return value + (isSpinOff ? SPIN_OFF : 0) - MISSING_GENRE * lack(entry);
  };
  const closest = new Set([story, people].flatMap((overlaps) => topIndexes(overlaps, CLOSEST)));
  return { appeal, closest };
}

/** Raises what is like the seeds, and most what is like all of them. */
export function seedSignal(index: CandidateIndex, seeds: Entry[], audience?: Audience): Signal {
  const appeals = seeds.map((seed) => appealTo(index, seed, audience));
  const types = new Set(seeds.map(({ title }) => title.type));
  const coLikings = seeds.map(({ title }) => audience?.coLikingWith(title.id));

  return {
    score(entry) {
      let sum = 0;
      let least = Infinity;
      for (const { appeal } of appeals) {
        const value = appeal(entry);
        sum += value;
        least = Math.min(least, value);
      }
      const blended = (1 - ALL_OF_THEM) * (sum / seeds.length) + ALL_OF_THEM * least;
      const standing =
        STANDING.fame * Math.min(entry.fame, STANDING.wellKnown) + STANDING.merit * entry.merit;
      return LIKE * blended + standing + (types.has(entry.title.type) ? SAME_TYPE : 0);
    },
    favours: (position) => appeals.some(({ closest }) => closest.has(position)),
    explain(entry) {
      const values = appeals.map(({ appeal }) => appeal(entry));
      const nearest = values.indexOf(Math.max(...values));
      const seed = seeds[nearest]!;
      const isCoLiked = (coLikings[nearest]?.(entry.title.id) ?? 0) >= NOTABLE_CO_LIKING;
      return grounds(
        ...kinship(entry, seed, index.genres.axes),
        isCoLiked && { reason: { kind: "audience", of: seed.title.name }, strength: 1.5 },
      );
    },
  };
}

/** Lowers what is like a title that the viewer wants nothing like. */
export function unlikeSignal(index: CandidateIndex, seed: Entry): Signal {
  const { likeness } = likenessTo(index, seed);
  return { score: (entry) => -UNLIKE * Math.max(0, 1 + likeness(entry)), explain: () => [] };
}
