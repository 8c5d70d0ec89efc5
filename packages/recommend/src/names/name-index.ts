import type { Names } from "@tracker/contract/assistant-turn";
import type { Candidate } from "@tracker/contract/candidates";

import { isTelling, keyOf, wordsOf } from "./name-keys";
import { createNameTable } from "./name-table";
import { createPeopleNames } from "./people-names";
import { createTitleNames, type PlotWords } from "./title-names";

const LONGEST_NAME = 14;
const LONGEST_PERSON_OR_KEYWORD = 4;
const SHORTEST_MISSPELT_KEYWORD = 8;

/** The titles, people and keywords of a catalog, findable by what a viewer would type for them. */
export function createNameIndex(plots: PlotWords) {
  /** Those of the titles' names and keywords. */
  const words = new Set<string>();
  const isSpelt = (word: string) => words.has(word);
  const titles = createTitleNames(plots, isSpelt);
  const people = createPeopleNames(isSpelt);
  const keywords = createNameTable<string>();
  const keywordsSeen = new Set<string>();

  function learn(text: string): string[] {
    const learnt = wordsOf(text);
    for (const word of learnt) words.add(word);
    return learnt;
  }

  function add(title: Candidate) {
    titles.add(title, learn(title.name));
    people.add(title);
    for (const keyword of title.keywords) {
      if (keywordsSeen.has(keyword)) continue;
      keywordsSeen.add(keyword);
      const label = learn(keyword);
      keywords.addWhole(keyOf(label), keyword);
      // "Ice hockey" shows that "hockey" is a subject.
      if (label.length > 1) keywords.addPart(keyOf(label.slice(-1)), label.at(-1)!);
    }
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
      found.push(...keywords.findMisspelt(key));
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
          if (!isTelling(span.at(-1)!) || tried.has(span.join(" "))) continue;
          tried.add(span.join(" "));
          names.titles.push(...titles.find(span));
          if (span.length > LONGEST_PERSON_OR_KEYWORD || !isTelling(span[0]!)) continue;
          names.people.push(...people.find(span));
          names.keywords.push(...findKeyword(span));
        }
      }
    }
    return names;
  }

  return { add, find };
}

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
