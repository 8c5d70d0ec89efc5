import type { Names, TitleRef } from "@tracker/contract/assistant-turn";
import type { CreditRole } from "@tracker/contract/titles";

import {
  canEndName,
  canEndPart,
  initialsOf,
  keyOf,
  personKeys,
  shortTitleKeys,
  wordsOf,
} from "./name-keys";
import { createNameTable, type Fit } from "./name-table";

const LONGEST_NAME = 14;
const LONGEST_PERSON_OR_KEYWORD = 4;
const LONGEST_MISSPELT = 6;
const SHORTEST_MISSPELT_KEYWORD = 8;
const MATCHES_KEPT = 5;
const KNOWN_BY_INITIALS = 70;
const MAIN_ROLE_SHARE = 0.7;

/** How much less a partial or misspelt match counts, in points of popularity. */
export const FIT_COST: Record<Fit, number> = { whole: 0, part: 25, typo: 25 };

interface Named extends TitleRef {
  popularity?: number;
  genres: string[];
  altNames?: string[];
  keywords?: string[];
  people?: { name: string; role: CreditRole }[];
}

interface Person {
  name: string;
  first?: string;
  renown: number;
  roles: CreditRole[];
}

export const toTitleRef = ({ id, type, name, year, runtimeMin }: TitleRef): TitleRef => ({
  id,
  type,
  name,
  year,
  runtimeMin,
});

function mainRole({ roles }: Person): CreditRole | undefined {
  const share = (role: CreditRole) => roles.filter((held) => held === role).length / roles.length;
  return (["cast", "director"] as const).find((role) => share(role) >= MAIN_ROLE_SHARE);
}

function best<Match>(matches: Match[], worth: (match: Match) => number): Match[] {
  return matches.sort((a, b) => worth(b) - worth(a)).slice(0, MATCHES_KEPT);
}

/** The titles, people and keywords of a catalog, findable by what a viewer would type for them. */
export function createNameIndex(initial: Iterable<Named> = []) {
  const titles = createNameTable<Named>();
  const people = createNameTable<Person>();
  const keywords = createNameTable<string>();
  const peopleByName = new Map<string, Person>();
  const keywordsSeen = new Set<string>();
  const words = new Set<string>();

  function learn(text: string): string[] {
    const learnt = wordsOf(text);
    for (const word of learnt) words.add(word);
    return learnt;
  }

  function personNamed(name: string): Person {
    let person = peopleByName.get(name);
    if (person) return person;
    const { whole, surname, first } = personKeys(wordsOf(name));
    person = { name, first, renown: 0, roles: [] };
    peopleByName.set(name, person);
    for (const key of whole) people.addWhole(key, person);
    for (const key of [surname, first]) if (key) people.addPart(key, person);
    return person;
  }

  function add(title: Named) {
    const name = learn(title.name);
    titles.addWhole(keyOf(name), title);
    for (const key of shortTitleKeys(title.name, name)) titles.addPart(key, title);
    if ((title.popularity ?? 0) >= KNOWN_BY_INITIALS) titles.addPart(initialsOf(title.name), title);
    for (const altName of title.altNames ?? []) titles.addWhole(keyOf(wordsOf(altName)), title);
    for (const credit of title.people ?? []) {
      const person = personNamed(credit.name);
      person.renown += title.popularity ?? 1;
      person.roles.push(credit.role);
    }
    for (const keyword of title.keywords ?? []) {
      if (keywordsSeen.has(keyword)) continue;
      keywordsSeen.add(keyword);
      const label = learn(keyword);
      keywords.addWhole(keyOf(label), keyword);
      // "Ice hockey" shows that "hockey" is a subject.
      if (label.length > 1) keywords.addPart(keyOf(label.slice(-1)), label.at(-1)!);
    }
  }

  function findTitles(span: string[]): Names["titles"] {
    const key = keyOf(span);
    const endsWell = canEndPart(span.at(-1)!);
    const found = titles.find(key).filter(({ fit }) => fit === "whole" || endsWell);
    if (found.length === 0 && endsWell && span.length <= LONGEST_MISSPELT) {
      found.push(...titles.findMisspelt(key));
    }
    return best(found, ({ item, fit }) => (item.popularity ?? 0) - FIT_COST[fit]).map(
      ({ item, fit }) => ({
        ...toTitleRef(item),
        said: span.join(" "),
        fit,
        popularity: item.popularity ?? 0,
        genres: item.genres,
      }),
    );
  }

  function findPeople(span: string[]): Names["people"] {
    const key = keyOf(span);
    const found = [...people.find(key), ...people.find(key.replace(/s$/, ""))];
    const isPlainWord = span.length === 1 && words.has(key);
    if (found.length === 0 && !isPlainWord) found.push(...people.findMisspelt(key));
    const ranked = best(found, ({ item }) => item.renown);
    // A first name stands for someone only when nobody else comes close: Keanu, but not Tom.
    const standsAlone =
      (ranked[0]?.item.renown ?? 0) >
      3 * (ranked.find(({ item }) => item !== ranked[0]?.item)?.item.renown ?? 0);
    return ranked
      .filter(
        ({ item, fit }, rank) =>
          fit === "whole" || item.first !== key || (rank === 0 && standsAlone),
      )
      .map(({ item, fit }) => ({
        said: span.join(" "),
        fit,
        name: item.name,
        renown: item.renown,
        role: mainRole(item),
      }));
  }

  function findKeyword(span: string[]): Names["keywords"] {
    const key = keyOf(span);
    const forms = [key, key.replace(/s$/, ""), key.replace(/ies$/, "y"), `${key}s`];
    const found = forms.flatMap(keywords.find);
    if (
      found.length === 0 &&
      span.length === 1 &&
      key.length >= SHORTEST_MISSPELT_KEYWORD &&
      !words.has(key)
    ) {
      found.push(...keywords.findMisspelt(key).filter(({ item }) => item[0] === key[0]));
    }
    return found.slice(0, 1).map(({ item, fit }) => ({ said: span.join(" "), fit, keyword: item }));
  }

  /** Everything that any run of words in the phrases could name. */
  function find(phrases: string[]): Names {
    const names: Names = { titles: [], people: [], keywords: [], words: [] };
    const tried = new Set<string>();
    for (const phrase of phrases.map(wordsOf)) {
      names.words.push(
        ...phrase.filter((word) => words.has(word) || words.has(word.replace(/s$/, ""))),
      );
      for (let from = 0; from < phrase.length; from++) {
        for (let to = from + 1; to <= Math.min(phrase.length, from + LONGEST_NAME); to++) {
          const span = phrase.slice(from, to);
          if (!canEndName(span.at(-1)!) || tried.has(span.join(" "))) continue;
          tried.add(span.join(" "));
          names.titles.push(...findTitles(span));
          if (span.length > LONGEST_PERSON_OR_KEYWORD || !canEndName(span[0]!)) continue;
          names.people.push(...findPeople(span));
          names.keywords.push(...findKeyword(span));
        }
      }
    }
    return names;
  }

  for (const title of initial) add(title);
  return { add, find };
}
export type NameIndex = ReturnType<typeof createNameIndex>;

/** What the whole catalog found, followed by what only the cached titles know. */
export function mergeNames(catalog: Names, cached: Names): Names {
  const join = <Match extends { said: string }>(first: Match[], second: Match[]) => {
    const answered = new Set(first.map(({ said }) => said));
    return [...first, ...second.filter(({ said }) => !answered.has(said))];
  };
  return {
    titles: join(catalog.titles, cached.titles),
    people: join(catalog.people, cached.people),
    keywords: join(catalog.keywords, cached.keywords),
    words: [...catalog.words, ...cached.words],
  };
}
