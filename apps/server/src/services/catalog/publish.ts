import { inRevision, writeMark } from "@tracker/db/catalog/marks";
import {
  countStale,
  isAnyStale,
  markAllPeopleStale,
  markPeopleStale,
  publishPeople,
  publishTitles,
} from "@tracker/db/catalog/publish";
import { compactSearchIndex, deferSearchMerges } from "@tracker/db/catalog/search-index";
import { countTitles } from "@tracker/db/catalog/titles";

import type { Context } from "../../context";

/** A change to this many titles and people leaves the search index in pieces. */
const COMPACT_FROM = 10_000;

/** Indexes whatever has changed, an interrupted load's work included, and moves the catalog's version. */
export function publish(
  { catalog: db, clock }: Pick<Context, "catalog" | "clock">,
  onProgress: (done: number, total: number) => void,
) {
  const stale = countStale(db);
  const expected = stale.titles + stale.people;
  // People take their popularity from their titles. When most titles change, one pass over everyone
  // is quicker than finding each title's people.
  const mostChanged = countTitles(db, 2 * stale.titles) < 2 * stale.titles;
  if (mostChanged) markAllPeopleStale(db);
  if (expected >= COMPACT_FROM) deferSearchMerges(db);

  let done = 0;
  while (isAnyStale(db)) {
    done += inRevision(db, clock(), (revision) => {
      const titleKeys = publishTitles(db, revision);
      if (!mostChanged) markPeopleStale(db, titleKeys);
      const count = titleKeys.length || publishPeople(db);
      if (!isAnyStale(db)) writeMark(db, "version", String(revision));
      return count;
    });
    onProgress(done, Math.max(done, expected));
  }
  if (Math.max(done, expected) >= COMPACT_FROM) compactSearchIndex(db);
}
