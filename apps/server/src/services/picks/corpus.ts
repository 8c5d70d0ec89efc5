import { foldName, foldText } from "@tracker/contract/fold";
import { describeTitles, keysNamed, popularKeys } from "@tracker/db/catalog/candidates";
import { catalogVersion } from "@tracker/db/catalog/marks";
import { findTitleKey } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";
import { type Corpus, createCorpus } from "@tracker/recommend/candidates/corpus";
import { toCandidate } from "@tracker/recommend/candidates/to-candidate";
import { runAtOnce, runInSlices, type Steps } from "@tracker/recommend/slices";

import { pacerOf } from "./pacer";
import { perCatalog } from "./per-catalog";
import { readRanked } from "./read-candidates";

/** Of each type. The head answers within seconds, while the rest of a large catalog is indexed. */
const HEAD_SIZE = 12_000;
/** Of each type, which bounds memory. Titles past it join when they, or their people, are named. */
const MOST_INDEXED = 100_000;
const MOST_NAMED = 300;
const LONGEST_NAME = 10;

interface Stage {
  corpus: Corpus;
  /** Whether the catalog has titles that this corpus left out. */
  isPartial: boolean;
}

function* indexCatalog(db: Db, limit: number): Steps<Stage> {
  const movies = yield* readRanked(db, popularKeys(db, { type: "movie", limit }));
  const shows = yield* readRanked(db, popularKeys(db, { type: "show", limit }));
  const corpus = createCorpus();
  yield* corpus.add(movies.concat(shows));
  return { corpus, isPartial: Math.max(movies.length, shows.length) === limit };
}

/** Indexes all that is kept in memory, and gives up once the catalog has moved on. */
function* indexWhole(db: Db): Steps<Stage | undefined> {
  const version = catalogVersion(db);
  const steps = indexCatalog(db, MOST_INDEXED);
  for (let count = 1; count % 1000 !== 0 || catalogVersion(db) === version; count++) {
    const step = steps.next();
    if (step.done) return step.value;
    yield;
  }
  return undefined;
}

const stagesOf = perCatalog(async (db) => {
  const stages = { best: await runInSlices(indexCatalog(db, HEAD_SIZE), pacerOf()) };
  const grow = async () => {
    stages.best = (await runInSlices(indexWhole(db), pacerOf())) ?? stages.best;
  };
  // Should it fail, as when the database closes under it, the head goes on answering.
  return Object.assign(stages, { grown: stages.best.isPartial && grow().catch(() => {}) });
});

/** Every run of words in the phrases, as the catalog folds the names of titles and people. */
function spansOf(phrases: string[]): string[] {
  return phrases.flatMap((phrase) => {
    const words = foldText(phrase).split(" ");
    return words.flatMap((_, from) =>
      words
        .slice(from, from + LONGEST_NAME)
        .map((__, length) => foldName(words.slice(from, from + length + 1).join(" "))),
    );
  });
}

/** The catalog as the recommender sees it. With `whole`, it waits until all is indexed. */
export async function catalogCorpus(db: Db, { whole = false } = {}) {
  const stages = await stagesOf(db);
  if (whole) await stages.grown;
  const { corpus, isPartial } = stages.best;

  function include(keys: number[]) {
    if (keys.length === 0) return;
    const rank = corpus.index.entries.length;
    runAtOnce(corpus.add(describeTitles(db, keys).map((title) => toCandidate(title, rank))));
  }

  return {
    index: corpus.index,

    /** Makes sure that these titles are indexed, if the catalog has them. */
    include(titleIds: string[]) {
      const missing = isPartial ? titleIds.filter((id) => !corpus.index.byId.has(id)) : [];
      include(missing.flatMap((id) => findTitleKey(db, id) ?? []));
    },

    findNames(phrases: string[]) {
      if (isPartial) include(keysNamed(db, spansOf(phrases), MOST_NAMED));
      return corpus.findNames(phrases);
    },
  };
}
