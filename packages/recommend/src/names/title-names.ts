import type { Names, TitleRef } from "@tracker/contract/assistant-turn";
import type { Candidate } from "@tracker/contract/candidates";
import type { CreditRole } from "@tracker/contract/titles";

import { canEndPart, initialsOf, isTelling, keyOf, shortTitleKeys, wordsOf } from "./name-keys";
import { best, createNameTable, type Fit } from "./name-table";
import { isSlip, soundsLike } from "./spelling";

const LONGEST_MISSPELT = 10;
/** In a shorter name, one wrong letter makes another name: Hamnet and Hamlet. */
const ROOM_FOR_A_TYPO = 7;
const KNOWN_BY_INITIALS = 70;
const MOST_CREDITED = 2;

/** How much less a partial or misspelt match counts, in points of popularity. */
export const FIT_COST: Record<Fit, number> = { whole: 0, part: 25, typo: 25 };

export interface PlotWords {
  /** Whether any title uses the word, or another form of it. */
  has(word: string): boolean;
  /** Whether it is a plain word, and not just somebody's name. */
  isEveryday(word: string): boolean;
}

export const toTitleRef = ({ id, type, name, year, runtimeMin }: TitleRef): TitleRef => ({
  id,
  type,
  name,
  year,
  runtimeMin,
});

const figuresIn = (key: string) => key.replace(/\D/g, "").replace(/^1$/, "");

const credited = ({ people }: Candidate, ...roles: CreditRole[]) =>
  people
    .filter(({ role }) => roles.includes(role))
    .slice(0, MOST_CREDITED)
    .map(({ name }) => name);

/**
 * Titles by name. A near miss is far more often a title that the catalog lacks than a misspelling
 * of one that it has, so a part or a typo has to be plausible, and not merely close.
 */
export function createTitleNames(plots: PlotWords, isSpelt: (word: string) => boolean) {
  const table = createNameTable<Candidate>();

  /** "Shawshank" and the "Borat" of "Borat: ..." stand for a title; "Blade" is not "Blade Runner". */
  function isShortFor(span: string[], { name }: Candidate): boolean {
    const [word, ...others] = span.filter(isTelling);
    const isLead = keyOf(span) === keyOf(wordsOf(name.split(":")[0]!));
    if (isLead || others.length > 0 || !wordsOf(name).includes(word!)) return true;
    return word!.length > 2 && !plots.isEveryday(word!);
  }

  function isMisspelling(span: string[], meant: string, isPart: boolean): boolean {
    const typed = keyOf(span);
    if (figuresIn(typed) !== figuresIn(meant)) return false;
    const words = span.filter(isTelling);
    // "The Crown" is not "The Crow", though "Forest Gump" has lost a letter.
    const isWord = isSpelt(typed) || (plots.has(typed) && !soundsLike(typed, meant, 0));
    if (words.length === 1 && isWord) return false;
    if (isPart) return meant.length >= ROOM_FOR_A_TYPO && isSlip(typed, meant);
    const areWords = words.every((word) => isSpelt(word) || plots.has(word));
    const wrongLetters = areWords || typed.length < ROOM_FOR_A_TYPO ? 0 : 1;
    return isSlip(typed, meant) || soundsLike(typed, meant, wrongLetters);
  }

  function add(title: Candidate, name: string[]) {
    table.addWhole(keyOf(name), title);
    for (const key of shortTitleKeys(title.name, name)) table.addPart(key, title);
    if ((title.popularity ?? 0) >= KNOWN_BY_INITIALS) table.addPart(initialsOf(title.name), title);
    for (const altName of title.altNames) table.addWhole(keyOf(wordsOf(altName)), title);
  }

  function find(span: string[]): Names["titles"] {
    const key = keyOf(span);
    const endsWell = canEndPart(span.at(-1)!);
    const named = table.find(key);
    // Beside "Rocky" itself, "Rocky II" is part of what the word may mean.
    const isName = named.some(({ fit }) => fit === "whole");
    const found = named.filter(
      ({ item, fit }) => fit === "whole" || (endsWell && (isName || isShortFor(span, item))),
    );
    if (named.length === 0 && endsWell && span.length <= LONGEST_MISSPELT) {
      found.push(...table.findMisspelt(key, (meant, isPart) => isMisspelling(span, meant, isPart)));
    }
    const isUnusual = found.length > 0 && span.some((word) => !plots.isEveryday(word));
    return best(found, ({ item, fit }) => (item.popularity ?? 0) - FIT_COST[fit]).map(
      ({ item, fit }) => ({
        ...toTitleRef(item),
        said: span.join(" "),
        fit,
        popularity: item.popularity ?? 0,
        genres: item.genres,
        makers: credited(item, "director", "creator"),
        leads: credited(item, "cast"),
        isUnusual,
      }),
    );
  }

  return { add, find };
}
