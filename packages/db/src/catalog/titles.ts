import { asc, eq, sql } from "drizzle-orm";

import type { TitleSummary } from "@tracker/contract/titles";

import type { Db } from "../open";
import { inJsonList, perDatabase, withoutNulls } from "../prepared";
import { credits, episodes, people, titles, titleSources } from "./schema";

/** Select these, and pass each row to `toSummary`. */
export const summaryColumns = {
  id: titles.id,
  type: titles.type,
  name: titles.name,
  year: titles.year,
  releaseDate: titles.releaseDate,
  ended: titles.ended,
  runtimeMin: titles.runtimeMin,
  genres: titles.genres,
  posterUrl: titles.posterUrl,
  popularity: titles.popularity,
  score: titles.score,
  providers: titles.providers,
  imdb: titles.imdb,
  tmdb: titles.tmdb,
  tvdb: titles.tvdb,
  tvmaze: titles.tvmaze,
};

type SummaryRow = Pick<typeof titles.$inferSelect, keyof typeof summaryColumns>;

export function toSummary({ imdb, tmdb, tvdb, tvmaze, ...row }: SummaryRow): TitleSummary {
  return { ...withoutNulls(row), externalIds: withoutNulls({ imdb, tmdb, tvdb, tvmaze }) };
}

const key = sql.placeholder("key");

const statements = perDatabase((db) => ({
  // Plain SQL, since a load asks this for every title.
  keyById: db.$client.prepare<{ key: number }, [string]>(`
    select key from titles where id = ?1
    union all select title_key from title_sources where id = ?1
    union all select key from titles where imdb = ?1`),
  summaries: db
    .select(summaryColumns)
    .from(titles)
    .where(inJsonList(titles.id, sql.placeholder("ids")))
    .prepare(),
  summary: db.select(summaryColumns).from(titles).where(eq(titles.key, key)).prepare(),
  heading: db
    .select({ id: titles.id, revision: titles.revision })
    .from(titles)
    .where(eq(titles.key, key))
    .prepare(),
  title: db
    .select({
      summary: summaryColumns,
      revision: titles.revision,
      altNames: titles.altNames,
      keywords: titles.keywords,
      plot: titles.plot,
      backdropUrl: titles.backdropUrl,
      trailerUrl: titles.trailerUrl,
    })
    .from(titles)
    .where(eq(titles.key, key))
    .prepare(),
  credits: db
    .select({
      id: people.id,
      name: people.name,
      role: credits.role,
      character: credits.character,
      photoUrl: people.photoUrl,
    })
    .from(credits)
    .innerJoin(people, eq(people.key, credits.personKey))
    .where(eq(credits.titleKey, key))
    .orderBy(asc(credits.position))
    .prepare(),
  episodes: db
    .select({
      id: episodes.id,
      season: episodes.season,
      number: episodes.number,
      name: episodes.name,
      airDate: episodes.airDate,
      airsAt: episodes.airsAt,
      released: episodes.released,
      runtimeMin: episodes.runtimeMin,
      synopsis: episodes.synopsis,
    })
    .from(episodes)
    .where(eq(episodes.titleKey, key))
    .orderBy(asc(episodes.season), asc(episodes.number))
    .prepare(),
  sources: db
    .select({ source: titleSources.source, attribution: titleSources.attribution })
    .from(titleSources)
    .where(eq(titleSources.titleKey, key))
    .prepare(),
}));

/** Finds a title by its own id, by the id that any source gave it, or by its IMDb id. */
export const findTitleKey = (db: Db, anyId: string) => statements(db).keyById.get(anyId)?.key;

/** The id that the catalog serves, and the revision, for any id that `findTitleKey` takes. */
export function findTitleHeading(db: Db, anyId: string) {
  const found = findTitleKey(db, anyId);
  return found === undefined ? undefined : statements(db).heading.get({ key: found });
}

/** Stops counting at `most`, so it is quick at any size. */
export const countTitles = (db: Db, most: number) =>
  db.$client
    .query<{ count: number }, [number]>(
      "select count(*) as count from (select 1 from titles limit ?)",
    )
    .get(most)?.count ?? 0;

export function summaryByKey(db: Db, titleKey: number): TitleSummary | undefined {
  const row = statements(db).summary.get({ key: titleKey });
  return row && toSummary(row);
}

/** In the order of `ids`, without the unknown ones. */
export function titleSummaries(db: Db, ids: readonly string[]): TitleSummary[] {
  const rows = statements(db).summaries.all({ ids: JSON.stringify(ids) });
  const byId = new Map(rows.map((row) => [row.id, toSummary(row)]));
  return ids.flatMap((each) => byId.get(each) ?? []);
}

/** Everything about a title, read in one snapshot so that a running load is never half seen. */
export function findTitle(db: Db, anyId: string) {
  const read = statements(db);
  return db.transaction(() => {
    const where = { key: findTitleKey(db, anyId) ?? null };
    const row = read.title.get(where);
    if (!row) return undefined;
    const { summary, ...details } = row;
    return {
      ...toSummary(summary),
      ...withoutNulls(details),
      credits: read.credits.all(where).map(withoutNulls),
      episodes: read.episodes.all(where).map(withoutNulls),
      sources: read.sources.all(where),
    };
  });
}
