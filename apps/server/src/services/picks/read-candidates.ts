import type { Candidate } from "@tracker/contract/candidates";
import { describeTitles } from "@tracker/db/catalog/candidates";
import type { Db } from "@tracker/db/open";
import { toCandidate } from "@tracker/recommend/candidates/to-candidate";
import type { Steps } from "@tracker/recommend/slices";

const BATCH = 50;

/** Reads titles of one type and ranks them: by popularity, and by score where that ties. */
export function* readRanked(db: Db, keys: number[]): Steps<Candidate[]> {
  const titles: Candidate[] = [];
  for (let from = 0; from < keys.length; from += BATCH) {
    for (const title of describeTitles(db, keys.slice(from, from + BATCH))) {
      titles.push(toCandidate(title));
    }
    yield;
  }
  titles.sort((a, b) => b.popularity! - a.popularity! || (b.score ?? 0) - (a.score ?? 0));
  titles.forEach((title, rank) => (title.rank = rank));
  return titles;
}
