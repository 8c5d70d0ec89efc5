import type { Candidate } from "@tracker/contract/candidates";
import type { PoolPage } from "@tracker/contract/picks-calls";
import type { TitleType } from "@tracker/contract/titles";
import { popularKeys, popularKeysOfGenre } from "@tracker/db/catalog/candidates";
import type { Db } from "@tracker/db/open";
import { runInSlices, type Steps } from "@tracker/recommend/slices";

import { pacerOf } from "./pacer";
import { perCatalog } from "./per-catalog";
import { readRanked } from "./read-candidates";

const POOL_SIZE = { movie: 2200, show: 700 };
const FIRST_TIER_SIZE = { movie: 160, show: 70 };
const FIRST_TIER_KEYWORDS = 5;
/** So that documentaries and westerns are there offline, however few of them are popular. */
const LEAST_OF_A_GENRE = 30;
const PAGE_SIZE = 400;

function* readPoolOf(db: Db, type: TitleType): Steps<Candidate[]> {
  const keys = new Set(popularKeys(db, { type, limit: POOL_SIZE[type] }));
  const popular = yield* readRanked(db, [...keys]);
  const extraKeys = [...new Set(popular.flatMap(({ genres }) => genres))]
    .flatMap((genre) => popularKeysOfGenre(db, { type, genre, limit: LEAST_OF_A_GENRE }))
    .filter((key) => !keys.has(key));
  const extras = yield* readRanked(db, [...new Set(extraKeys)]);
  for (const extra of extras) extra.rank += popular.length;
  return [...popular, ...extras];
}

/** Only what shelves rank by. What is left out counts as unknown, so it breaks no constraint. */
const slimmed = (title: Candidate): Candidate => ({
  ...title,
  altNames: [],
  keywords: title.keywords.slice(0, FIRST_TIER_KEYWORDS),
  people: [],
  story: "",
});

function* readPool(db: Db) {
  const titles = [...(yield* readPoolOf(db, "movie")), ...(yield* readPoolOf(db, "show"))];
  const pages: Candidate[][] = [];
  let hash = 0n;
  for (let from = 0; from < titles.length; from += PAGE_SIZE) {
    pages.push(titles.slice(from, from + PAGE_SIZE));
    hash = Bun.hash.wyhash(JSON.stringify(pages.at(-1)), hash);
    yield;
  }
  const firstTier = titles.filter(({ type, rank }) => rank < FIRST_TIER_SIZE[type]).map(slimmed);
  return { version: hash.toString(36), pages, firstTier };
}

const poolOf = perCatalog((db) => runInSlices(readPool(db), pacerOf()));

export async function poolPage(db: Db, asked: { page?: number; held?: string }): Promise<PoolPage> {
  const { version, pages, firstTier } = await poolOf(db);
  const isFirstTier = asked.page === undefined;
  const items = isFirstTier ? firstTier : (pages[asked.page!] ?? []);
  return {
    version,
    pages: isFirstTier ? 1 : pages.length,
    items: asked.held === version ? undefined : items,
  };
}
