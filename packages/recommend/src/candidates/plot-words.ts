import type { PlotWords } from "../names/title-names";
import type { CandidateIndex } from "./candidate-index";
import { stemsOf } from "./stems";

const PLOTS_READ = 40;
/** A word is still an everyday one when plots use it as a name this many times as often. */
const NAME_RATIO = 3;

/** The plots of an index as a dictionary, which tells "crown" from "Bourne" and from "matirx". */
export const plotWords = (index: CandidateIndex): PlotWords => ({
  has: (word) => stemsOf(word).every((stem) => index.terms.has(stem)),

  isEveryday(word) {
    const [stem] = stemsOf(word);
    if (!stem) return true;
    const uses = (index.terms.get(stem)?.positions ?? [])
      .slice(0, PLOTS_READ)
      .flatMap((position) => index.entries[position]?.title.story.split(" ") ?? [])
      .filter((used) => used.toLowerCase() === stem);
    const plain = uses.filter((used) => used === stem).length;
    return plain > 0 && plain * NAME_RATIO >= uses.length - plain;
  },
});
