import { stemmer } from "stemmer";

import { foldText } from "@tracker/contract/fold";

/** "I" and "same" are not among them, for the sake of "World War I" and "the same day". */
const FUNCTION_WORDS = new Set(
  `a about after again against all along also although among an and another any are around as at be
  because been before being between both but by can cannot could did do does during each either even
  ever every for from had has have having he her here hers herself hes him himself his how however
  if in into is it its itself just may me might more most much must my no nor not now of off on once
  only onto or other our over own she shes should since so some soon still such than that the
  their them themselves then there these they theyre this those though through to too toward towards
  until upon us very via was we were what when where whether which while who whom whose why will with
  within without would yet you your`.split(/\s+/),
);

/** Porter's rules would make these one word with another: anime and animal, boxing and box. */
const KEPT_APART =
  /^(?:anime|animal|boxing|university|communism|marine|racing|organ|witness|skiing|wedding|dating|acting|generation|conservation|colonial|nature|sexuality|titanic)(?=s?$)/;

/** Each becomes one word, since a loan shark is no shark and a con artist no artist. */
const FIGURE_OF_SPEECH = new RegExp(
  `\\b(?:${`cat and mouse, cat burglar, fat cat, dog eat dog, hot dog, top dog, fish out of water, rat race,
    loan shark, pool shark, card shark, black sheep, lone wolf, guinea pig, wild goose, dark horse,
    cold turkey, stool pigeon, cash cow, party animal, witch hunt, ghost writer, ghost town,
    star crossed, monster truck, illegal alien, office space, parking space, con artist, scam artist,
    escape artist, pickup artist, martial artist, martial art, drama queen, drag queen, prom queen,
    homecoming queen, beauty queen, food chain, trial and error, basketball court, tennis court,
    television pilot, tv pilot, pilot episode, baby boomer, shotgun wedding, rock bottom`
    .replace(/,\s+/g, "|")
    .replaceAll(" ", "[ -]")})s?\\b`,
  "gi",
);
const fused = (text: string) =>
  text.replace(FIGURE_OF_SPEECH, (figure) => figure.replace(/[ -]/g, ""));

const WORD_BREAKS = /[^\p{L}\p{N}\p{M}'’.!?]+/u;
const SENTENCE_END = /[.!?]$/;
const MAX_STORY_WORDS = 200;
const MAX_REMEMBERED = 200_000;

const remembered = new Map<string, string[]>();

/** The stems of a word or short phrase, without words such as "the". */
export function stemsOf(text: string): string[] {
  let stems = remembered.get(text);
  if (stems) return stems;
  stems = fused(foldText(text))
    .split(" ")
    .filter((word) => word && !FUNCTION_WORDS.has(word))
    .map((word) => KEPT_APART.exec(word)?.[0] ?? stemmer(word));
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  remembered.set(text, stems);
  return stems;
}

export const asName = (stem: string) => stem.charAt(0).toUpperCase() + stem.slice(1);

/** A plot as stems, in which proper names keep a capital: sharing a "Jack" says little. */
export function storyOf(plot: string): string {
  const story: string[] = [];
  let startsSentence = true;
  for (const word of fused(plot).split(WORD_BREAKS)) {
    const isName = !startsSentence && word.charAt(0) !== word.charAt(0).toLowerCase();
    for (const stem of stemsOf(word)) {
      story.push(isName ? asName(stem) : stem);
    }
    startsSentence = SENTENCE_END.test(word);
  }
  return story.slice(0, MAX_STORY_WORDS).join(" ");
}
