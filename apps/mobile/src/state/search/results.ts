import { foldName } from "@tracker/contract/fold";
import type { PersonSummary } from "@tracker/contract/people";
import type { TitleSummary } from "@tracker/contract/titles";

export const SEARCH_TABS = ["movie", "show", "person"] as const;
export type SearchTab = (typeof SEARCH_TABS)[number];

export type Found = TitleSummary | PersonSummary;
export type Results = Record<SearchTab, Found[]>;

/** The tab whose first result is likeliest meant: an exact name, then a title as typed, then the better known. */
export function likeliestTab(query: string, results: Results): SearchTab {
  const typed = foldName(query);
  function promise(tab: SearchTab) {
    const [first] = results[tab];
    if (!first) return -1;
    const name = foldName(first.name);
    const isExact =
      name === typed || (first.type !== "person" && `${name} ${first.year}` === typed);
    const fit = isExact
      ? 3
      : ` ${name} `.includes(` ${typed} `)
        ? 2
        : Number(` ${name}`.includes(` ${typed}`));
    return fit * 1000 + (first.type === "person" ? 0 : 1 + (first.popularity ?? 0));
  }
  return SEARCH_TABS.reduce((best, tab) => (promise(tab) > promise(best) ? tab : best));
}
