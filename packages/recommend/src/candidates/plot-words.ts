import type { PlotWords } from "../names/title-names";
import type { CandidateIndex } from "./candidate-index";
import type { Feature } from "./space";
import { asName, stemsOf } from "./stems";

const PLOTS_READ = 40;
/** A word is still an everyday one when plots use it as a name this many times as often. */
const NAME_RATIO = 3;

function isUsedPlainly({ entries }: CandidateIndex, { key, positions }: Feature): boolean {
  const stories = positions.slice(0, PLOTS_READ).map((at) => entries[at]?.title.story ?? "");
  const using = (word: string) =>
    stories.filter((story) => ` ${story} `.includes(` ${word} `)).length;
  const plain = using(key);
  return plain > 0 && plain * NAME_RATIO >= using(asName(key));
}

/** The plots of an index as a dictionary, which tells "crown" from "Bourne" and from "matirx". */
export const plotWords = (index: CandidateIndex): PlotWords => ({
  has: (word) => stemsOf(word).every((stem) => index.terms.has(stem)),

  isEveryday: (word) =>
    stemsOf(word).every(
      (stem) => index.terms.has(stem) && isUsedPlainly(index, index.terms.get(stem)!),
    ),
});
