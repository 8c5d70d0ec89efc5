const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not take apart into a plain one and an accent. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
};
const UNPLAIN = /[ßæœøłđðþı]/g;
const APOSTROPHES = /['’`´]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/i;
const LEADING_ARTICLE = /^(?:the|an?) (?=.)/;

/** Lower-case words with single spaces, without accents or punctuation: how text is compared everywhere. */
export function foldText(text: string): string {
  // Most names, and a catalog's load folds millions.
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(UNPLAIN, (letter) => PLAIN[letter] ?? letter)
    .replaceAll("&", " and ")
    .replace(APOSTROPHES, "")
    .replace(SEPARATORS, " ")
    .trim();
}

/** `foldText` without a leading article, so that "Godfather" is "The Godfather". */
export function foldName(name: string): string {
  return foldText(name).replace(LEADING_ARTICLE, "");
}
