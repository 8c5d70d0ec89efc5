const between = (first: string, last: string) =>
  Array.from({ length: last.charCodeAt(0) - first.charCodeAt(0) + 1 }, (_, at) =>
    String.fromCharCode(first.charCodeAt(0) + at),
  );

/** Latin, Cyrillic, Greek, Arabic and Hebrew. */
const ALPHABETS = [
  between("a", "z"),
  between("а", "я"),
  between("α", "ω"),
  between("ا", "ي"),
  between("א", "ת"),
];

/** Every spelling one slip away: a letter dropped, added, changed, or swapped with the next. */
export function oneSlipFrom(word: string): string[] {
  const alphabet = ALPHABETS.find((letters) => letters.some((letter) => word.includes(letter)));
  if (!alphabet) return [];
  const spellings = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [before, here, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    spellings.add(before + after).add(before + after.charAt(0) + here + after.slice(1));
    for (const letter of alphabet)
      spellings.add(before + letter + after).add(before + letter + here + after);
  }
  spellings.delete(word);
  return [...spellings];
}
