import type { Wish } from "@tracker/contract/assistant-request";
import type { TitleType } from "@tracker/contract/titles";
import { describeTitles, popularKeys } from "@tracker/db/catalog/candidates";
import { findTitleKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";
import { createCorpus } from "@tracker/recommend/candidates/corpus";
import { toCandidate } from "@tracker/recommend/candidates/to-candidate";
import { seedIdsOf } from "@tracker/recommend/rank/recommend";
import { runAtOnce, runInSlices } from "@tracker/recommend/slices";

import { conditionsOf, keysByPeople, keysInPhrases, searchCatalog } from "./long-tail";
import { pacerOf } from "./pacer";
import { perCatalog } from "./per-catalog";
import { readRanked } from "./read-candidates";

/** The most popular titles, which are always indexed. The others join when a request needs them. */
export const HEAD_SIZE: Record<TitleType, number> = { movie: 10_000, show: 2500 };
/** Bounds memory: past this many titles, or searches, the index starts again from its head. */
const MOST = { titles: 50_000, searches: 2000 };
const BATCH = 25;

async function openCorpus(db: Db) {
  const pacer = pacerOf();
  const corpus = createCorpus();
  const { index } = corpus;
  const movies = popularKeys(db, { type: "movie", limit: HEAD_SIZE.movie });
  const shows = popularKeys(db, { type: "show", limit: HEAD_SIZE.show });
  const hasTail = movies.length === HEAD_SIZE.movie || shows.length === HEAD_SIZE.show;
  const held = new Set([...movies, ...shows]);
  const searches = new Map<string, Promise<void>>();

  function* indexHead() {
    yield* corpus.add([...(yield* readRanked(db, movies)), ...(yield* readRanked(db, shows))]);
  }
  await runInSlices(indexHead(), pacer);

  /** Each batch is added at once, so that requests in between find the index whole. */
  function* add(keys: number[]) {
    const missing = [...new Set(keys)].filter((key) => !held.has(key));
    for (let from = 0; from < missing.length; from += BATCH) {
      const titles = describeTitles(db, missing.slice(from, from + BATCH));
      runAtOnce(corpus.add(titles.map((title) => toCandidate(title, HEAD_SIZE[title.type]))));
      for (const { key } of titles) held.add(key);
      yield;
    }
  }

  async function include(findKeys: () => number[]) {
    if (hasTail) await runInSlices(add(findKeys()), pacer);
  }

  const includeIds = (ids: string[]) =>
    include(() => ids.flatMap((id) => (index.byId.has(id) ? [] : (findTitleKey(db, id) ?? []))));

  return {
    index,
    isFull: () => held.size > MOST.titles || searches.size > MOST.searches,

    /** Makes sure that these titles are indexed, if the catalog has them. */
    includeIds,

    async findNames(phrases: string[]) {
      await include(() => keysInPhrases(db, phrases));
      return corpus.findNames(phrases);
    },

    /** Ranks for the wishes and, if that `isThin`, again after searching the whole catalog. */
    async rank<Result>(
      { wishes, region }: { wishes: Wish[]; region: string },
      rank: () => Result,
      isThin: (result: Result) => boolean,
    ) {
      await includeIds(seedIdsOf(wishes));
      const seeds = seedIdsOf(wishes).flatMap((id) => index.byId.get(id)?.title ?? []);
      await include(() => keysByPeople(db, wishes, seeds));
      const result = rank();
      const conditions = hasTail && isThin(result) ? conditionsOf(wishes, region) : [];
      if (conditions.length === 0) return result;

      const search = JSON.stringify(conditions);
      if (!searches.has(search)) {
        const done = searchCatalog(db, conditions, held).then((keys) => include(() => keys));
        searches.set(search, done);
        done.catch(() => searches.delete(search));
      }
      await searches.get(search);
      return rank();
    },
  };
}

/** The catalog as the recommender sees it. */
export const catalogCorpus = perCatalog(openCorpus, (corpus) => corpus.isFull());
