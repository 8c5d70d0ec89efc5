import { MAX_RESULTS, runSearch } from "@tracker/contract/search/run";
import { personByKey } from "@tracker/db/catalog/people";
import { findMatches, knownWords, type SearchKind } from "@tracker/db/catalog/search-index";
import { summaryByKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

export function searchCatalog(catalog: Db, query: string, kind?: SearchKind) {
  const hits = runSearch(query, {
    find: (match) =>
      findMatches(catalog, match, kind, MAX_RESULTS).sort((a, b) => a.place - b.place),
    known: (spellings) => knownWords(catalog, spellings),
    idOf: (hit) => `${hit.kind} ${hit.key}`,
  });
  return hits.flatMap(
    (hit) => (hit.kind === "person" ? personByKey : summaryByKey)(catalog, hit.key) ?? [],
  );
}
