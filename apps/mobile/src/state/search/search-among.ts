import { type Match, runSearch } from "@tracker/contract/search/run";
import { indexTerms } from "@tracker/contract/search/terms";

import type { Found, Results, SearchTab } from "./results";

const SLICE = 200;

export type Searchable = Found & { altNames?: string[] };

/** Folding names is most of the work, and they seldom change between two searches. */
const termsByName = new Map<string, string[]>();

function termsOf(item: Searchable) {
  const names = [item.name, ...(item.altNames ?? [])];
  const year = item.type === "person" ? undefined : item.year;
  const key = `${year} ${names}`;
  const terms = termsByName.get(key) ?? indexTerms(names, year).terms;
  termsByName.set(key, terms);
  return terms;
}

const popularityOf = (item: Found) => (item.type === "person" ? 0 : (item.popularity ?? 0));

async function searchKind(query: string, items: Searchable[], pause: () => Promise<unknown>) {
  const holders = new Map<string, Found[]>();
  for (const [at, item] of items.entries()) {
    for (const term of termsOf(item)) if (!holders.get(term)?.push(item)) holders.set(term, [item]);
    if (at % SLICE === SLICE - 1) await pause();
  }

  const completions = (term: string) =>
    term.endsWith("*")
      ? [...holders.keys()].filter((word) => word.startsWith(term.slice(0, -1)))
      : [term];
  function find(match: Match) {
    const groups = match.map(
      (terms) => new Set(terms.flatMap(completions).flatMap((term) => holders.get(term) ?? [])),
    );
    return [...(groups[0] ?? [])]
      .filter((item) => groups.every((group) => group.has(item)))
      .sort((a, b) => popularityOf(b) - popularityOf(a));
  }
  return runSearch(query, {
    find,
    known: (spellings) => spellings.filter((word) => holders.has(word)),
    idOf: ({ id }) => id,
  });
}

/** The server's search, over what is in memory. `pause` lets the screen draw between slices of the work. */
export async function searchAmong(
  query: string,
  items: Searchable[],
  pause: () => Promise<unknown>,
): Promise<Results> {
  const search = (tab: SearchTab) =>
    searchKind(
      query,
      items.filter(({ type }) => type === tab),
      pause,
    );
  return {
    movie: await search("movie"),
    show: await search("show"),
    person: await search("person"),
  };
}
