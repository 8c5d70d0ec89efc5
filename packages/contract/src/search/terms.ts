import { foldName, foldText } from "../fold";

/** Thai, kana, Han and Hangul are written without spaces or searched by syllable: each character is a word. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const JOINED = /[\p{L}\p{N}]+(?:[-.·*/][\p{L}\p{N}]+)+/gu;

export const wordsOf = (folded: string) =>
  folded.replace(UNSPACED, " $& ").split(" ").filter(Boolean);

// Folding removes these two marks, so no word can be taken for such a term.
export const wholeNameTerm = (words: readonly string[]) => `¤${words.join("")}`;
export const yearTerm = (year: number | string) => `§${year}`;

/** What a title or a person is found by. `words` are the terms that a typo may be corrected to. */
export function indexTerms(names: readonly string[], year?: number) {
  const words = new Set<string>();
  const marked = new Set(year ? [yearTerm(year)] : []);
  for (const name of names) {
    for (const word of wordsOf(foldText(name))) words.add(word);
    // "Spider-Man" and "M*A*S*H" are also typed as one word.
    for (const joined of name.match(JOINED) ?? []) words.add(foldText(joined).replaceAll(" ", ""));
    marked.add(wholeNameTerm(wordsOf(foldName(name))));
  }
  return { words, terms: [...words, ...marked] };
}
