import type { Audience } from "../audience/audience";
import { byGenres, type CandidateIndex, type Entry } from "../candidates/candidate-index";
import { overlapWithAll } from "../candidates/space";
import { toneCosine } from "../candidates/tone";

/**
 * A likeness is in log-odds. The weights are rounded from a logistic fit to pairs that people judged,
 * with people and audience lowered, lest a list be one director's work or all blockbusters.
 */
const WEIGHT = { story: 12, tone: 2.8, people: 2.6, years: 0.35, register: 0.4, audience: 2 };
const EVEN_ODDS = 1.1;
const YEARS_SCALE = 5;

/** Genres that set how a title speaks to its audience, whatever it is about. */
export const REGISTERS = ["Comedy", "Family", "Animation", "Horror", "Documentary", "Reality"];

/** How like `seed` any title is: 0 for an even chance that people call them similar. */
export function likenessTo(index: CandidateIndex, seed: Entry, audience?: Audience) {
  const story = overlapWithAll(seed.terms, index.entries.length);
  const people = overlapWithAll(seed.people, index.entries.length);
  const coLiking = audience?.coLikingWith(seed.title.id);
  const otherRegisters = byGenres(
    (genres) =>
      REGISTERS.filter((genre) => genres.includes(genre) !== seed.genres.includes(genre)).length,
  );
  const axes = index.genres.axes.size;

  const likeness = (entry: Entry) =>
    WEIGHT.story * story[entry.position]! +
    WEIGHT.people * Math.sqrt(people[entry.position]!) +
    WEIGHT.tone * toneCosine(seed.tone, entry.tone, axes) +
    WEIGHT.audience * (coLiking?.(entry.title.id) ?? 0) -
    WEIGHT.years * Math.log(1 + Math.abs(seed.title.year - entry.title.year) / YEARS_SCALE) -
    WEIGHT.register * otherRegisters(entry) -
    EVEN_ODDS;
  return { likeness, story, people };
}

/** The score behind "Similar to…", from 0 to 1, the same both ways and comparable across pairs. */
export const similarity = (index: CandidateIndex, a: Entry, b: Entry, audience?: Audience) =>
  1 / (1 + Math.exp(-likenessTo(index, a, audience).likeness(b)));
