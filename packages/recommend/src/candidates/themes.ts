import type { Candidate } from "@tracker/contract/candidates";

import { SUBJECTS } from "../understand/lexicon/themes";
import { stemsOf } from "./stems";

/** A keyword or a genre counts as this many mentions in a plot. */
export const LABEL_MENTIONS = 2;

/** Plots use these words whatever they are about. */
const TOO_COMMON = ["families", "children", "travel", "sequels"];

const signs = SUBJECTS.flatMap(([, meaning]) => (meaning.is === "wishes" ? meaning.wishes : []))
  .filter((wish) => wish.kind === "subject")
  .filter(({ label }) => !TOO_COMMON.includes(label))
  .flatMap(({ label, anyOf }) => anyOf.map((phrase) => ({ label, stems: stemsOf(phrase) })));

const signsByFirstStem = new Map<string | undefined, typeof signs>();
for (const sign of signs) {
  signsByFirstStem.set(sign.stems[0], [...(signsByFirstStem.get(sign.stems[0]) ?? []), sign]);
}

/**
 * How often a title touches each subject that the assistant knows. It joins "cartel" with "cocaine",
 * and stands in for keywords where a title has only a plot.
 */
export function themesOf({
  story,
  keywords,
  genres,
}: Pick<Candidate, "story" | "keywords" | "genres">): Map<string, number> {
  const mentions = new Map<string, number>();
  function read(stems: string[], weight: number) {
    for (let at = 0; at < stems.length; at++) {
      const starting = signsByFirstStem.get(stems[at]);
      if (!starting) continue;
      let counted: string | undefined;
      for (const { label, stems: sign } of starting) {
        if (label === counted || sign.some((stem, offset) => stem !== stems[at + offset])) continue;
        mentions.set(label, (mentions.get(label) ?? 0) + weight);
        counted = label;
      }
    }
  }
  read(story.toLowerCase().split(" "), 1);
  for (const label of [...keywords, ...genres]) read(stemsOf(label), LABEL_MENTIONS);
  return mentions;
}

const themesIn = (words: string) => [
  ...stemsOf(words),
  ...themesOf({ story: "", keywords: [words], genres: [] }).keys(),
  words,
];

/** Whether naming both would be saying one thing twice, as with "cartel" and "drugs". */
export const sayTheSame = (a: string, b: string) =>
  themesIn(a).some((theme) => themesIn(b).includes(theme));
