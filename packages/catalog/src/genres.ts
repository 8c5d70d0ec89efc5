import { foldText } from "@tracker/contract/fold";

const SPELLINGS: Record<string, string[]> = {
  "sci fi": ["Sci-Fi"],
  scifi: ["Sci-Fi"],
  "science fiction": ["Sci-Fi"],
  "sci fi and fantasy": ["Sci-Fi", "Fantasy"],
  "action and adventure": ["Action", "Adventure"],
  "war and politics": ["War"],
  "film noir": ["Film-Noir"],
  noir: ["Film-Noir"],
  sports: ["Sport"],
  children: ["Family"],
  childrens: ["Family"],
  kids: ["Family"],
  animated: ["Animation"],
  historical: ["History"],
  "reality tv": ["Reality"],
  "reality show": ["Reality"],
  talk: ["Talk Show"],
  diy: ["DIY"],
  "no genres listed": [],
};

const capitalised = (words: string) =>
  words.replace(/(?<=^| )./gu, (letter) => letter.toUpperCase());

/** One spelling for each genre, whichever source names it. */
export function spellGenres(genres: readonly string[]): string[] {
  const spelt = genres.flatMap((genre) => {
    const folded = foldText(genre);
    if (Object.hasOwn(SPELLINGS, folded)) return SPELLINGS[folded] ?? [];
    return (
      capitalised(
        genre
          .toLowerCase()
          .replace(/[\s_-]+/g, " ")
          .trim(),
      ) || []
    );
  });
  return [...new Set(spelt)];
}
