import { and, asc, eq, getTableColumns, or, sql } from "drizzle-orm";

import type { MatchQuery } from "@tracker/contract/matching";
import type { TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { perDatabase, withoutNulls } from "../prepared";
import { episodes, titleNames, titles } from "./schema";
import { summaryColumns, toSummary } from "./titles";

const given = sql.placeholder;
const { key, type, name, year, imdb, tmdb, tvdb, tvmaze } = titles;
const identity = { key, type, name, year, imdb, tmdb, tvdb, tvmaze };
const {
  titleKey: _key,
  source: _source,
  aliases: _aliases,
  synopsis: _synopsis,
  ...episodeColumns
} = getTableColumns(episodes);

const statements = perDatabase((db) => ({
  byKey: db
    .select(identity)
    .from(titles)
    .where(eq(key, given("key")))
    .prepare(),
  byExternalId: db
    .select(identity)
    .from(titles)
    .where(or(...[imdb, tmdb, tvdb, tvmaze].map((column) => eq(column, given(column.name)))))
    .prepare(),
  byEpisode: db
    .select(identity)
    .from(episodes)
    .innerJoin(titles, eq(key, episodes.titleKey))
    .where(eq(episodes.imdb, given("imdb")))
    .prepare(),
  byName: db
    .select(identity)
    .from(titleNames)
    // A cross join pins the order: from the name, not from every title of the type.
    .crossJoin(titles)
    .where(
      and(
        eq(titleNames.folded, given("folded")),
        eq(key, titleNames.titleKey),
        eq(type, given("type")),
      ),
    )
    .prepare(),
  title: db
    .select({ summary: summaryColumns, revision: titles.revision, backdropUrl: titles.backdropUrl })
    .from(titles)
    .where(eq(key, given("key")))
    .prepare(),
  episodes: db
    .select(episodeColumns)
    .from(episodes)
    .where(eq(episodes.titleKey, given("key")))
    .orderBy(asc(episodes.season), asc(episodes.number))
    .prepare(),
}));

export type TitleIdentity = Pick<typeof titles.$inferSelect, keyof typeof identity>;

export const identityByKey = (db: Db, titleKey: number): TitleIdentity | undefined =>
  statements(db).byKey.get({ key: titleKey });

/** Of either type, with any one of the ids. */
export const identitiesByExternalId = (db: Db, ids: MatchQuery["externalIds"]): TitleIdentity[] =>
  statements(db).byExternalId.all({
    imdb: ids?.imdb ?? null,
    tmdb: ids?.tmdb ?? null,
    tvdb: ids?.tvdb ?? null,
    tvmaze: ids?.tvmaze ?? null,
  });

export const identityByEpisode = (db: Db, imdbId: string): TitleIdentity | undefined =>
  statements(db).byEpisode.get({ imdb: imdbId });

export const identitiesByName = (db: Db, titleType: TitleType, folded: string): TitleIdentity[] =>
  statements(db).byName.all({ type: titleType, folded });

/** What a library keeps of a title: no plot, credits or synopses. */
export function matchedTitle(db: Db, titleKey: number) {
  const read = statements(db);
  const row = read.title.get({ key: titleKey });
  if (!row) return undefined;
  const list = row.summary.type === "show" ? read.episodes.all({ key: titleKey }) : [];
  return {
    ...toSummary(row.summary),
    revision: row.revision,
    backdropUrl: row.backdropUrl ?? undefined,
    episodes: list.map(withoutNulls),
  };
}
