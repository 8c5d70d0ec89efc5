import { type Match, planSearch } from "@tracker/catalog/search/plan";
import { personByKey } from "@tracker/db/catalog/people";
import { findMatches, knownWords, type SearchKind } from "@tracker/db/catalog/search-index";
import { summaryByKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

const MAX_RESULTS = 30;
/** With fewer results than this, the query may hold a typo. */
const FEW = 5;

/** Exact names, then names with all the words, then corrected ones; the most popular first in each. */
export function searchCatalog(catalog: Db, query: string, kind?: SearchKind) {
  const kinds = kind ? [kind] : (["movie", "show", "person"] as const);
  const { strict, loose } = planSearch(query, (spellings) => knownWords(catalog, spellings));
  const found = new Map<string, { kind: SearchKind; key: number }>();

  function collect(matches: Iterable<Match>) {
    for (const match of matches) {
      const hits = findMatches(catalog, match, kinds, MAX_RESULTS).sort(
        (a, b) => a.place - b.place,
      );
      for (const hit of hits) found.set(`${hit.kind} ${hit.key}`, hit);
      if (found.size >= MAX_RESULTS) return;
    }
  }
  collect(strict);
  if (found.size < FEW) collect(loose);

  return [...found.values()]
    .slice(0, MAX_RESULTS)
    .flatMap((hit) => (hit.kind === "person" ? personByKey : summaryByKey)(catalog, hit.key) ?? []);
}
