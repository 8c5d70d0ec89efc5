import type { Entry } from "../candidates/candidate-index";
import { overlap } from "../candidates/space";
import { stemsOf, storyOf } from "../candidates/stems";

const SUBTITLE = /\s*(?::| - | – ).*$/;
const INSTALMENT = /\s+(?:(?:part|vol\.?|volume|chapter)\s+\w+|[1-9]|[IVX]{1,4})$|[²³]$/i;
const DERIVED = /\b(?:prequel|sequel|spinoff|spin)\b/i;
/** This many of the same people, telling nearly the same story, are a series whatever its names. */
const TROUPE = 3;
const SAME_STORY = 0.12;

const leadOf = (name: string) => stemsOf(name.replace(SUBTITLE, "").replace(INSTALMENT, ""));
const isInstalment = (name: string) => INSTALMENT.test(name.replace(SUBTITLE, ""));

function namesAgree(a: string, b: string): "same" | "start" | undefined {
  const [x, y] = [leadOf(a), leadOf(b)];
  const length = Math.min(x.length, y.length, 2);
  if (length === 0 || x.slice(0, length).join() !== y.slice(0, length).join()) return undefined;
  return x.join() === y.join() ? "same" : "start";
}

/** Whether a plot calls itself a sequel, prequel or spin-off, and names the other title. */
export function spinsOff({ title: { story } }: Entry, { title: origin }: Entry): boolean {
  if (!DERIVED.test(story)) return false;
  const name = storyOf(`of ${origin.name}`);
  return name !== "" && ` ${story} `.includes(` ${name} `);
}

/** Whether a title follows on from another: by its number, or as one of a seed's series. */
export const isSequel = (entry: Entry, seeds: Entry[]): boolean =>
  isInstalment(entry.title.name) || seeds.some((seed) => sameFranchise(entry, seed));

/** Whether two titles belong to one series. A catalog does not say, so it takes two signs. */
export function sameFranchise(a: Entry, b: Entry): boolean {
  if (spinsOff(a, b) || spinsOff(b, a)) return true;
  const names = namesAgree(a.title.name, b.title.name);
  const people = a.people.features.filter((person) => b.people.features.includes(person)).length;
  if (!names && people < TROUPE) return false;
  if (names && people > 0) return true;

  const story = overlap(a.terms, b.terms);
  if (!names) return story >= SAME_STORY;
  const numbered = [a, b].some(
    ({ title }) => isInstalment(title.name) || SUBTITLE.test(title.name),
  );
  const longLead = Math.min(leadOf(a.title.name).length, leadOf(b.title.name).length) > 1;
  return (longLead || (names === "same" && numbered)) && story >= SAME_STORY;
}
