import { indexTerms } from "@tracker/contract/search/terms";
import type { TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { searchRowOf, writeSearchEntries } from "./search-index";

const BATCH = 25_000;
// Asking for `title_key > 0` keeps the planner on the table, and off the far slower index of ids.
const OF_SOURCE_AND_TYPE = `from title_sources s cross join titles on key = title_key
  where title_key > 0 and s.source = ? and type = ?`;
const IN_BATCH = "in (select value from json_each(?))";

interface StaleRow {
  key: number;
  name: string;
  popularity: number;
  previousRow: number | null;
}

/** A source's distinct raw popularities for a type, highest first, with how many titles have each. */
export function rawPopularities(db: Db, source: string, type: TitleType) {
  return db.$client
    .query<{ raw: number; titles: number }, [string, string]>(
      `select s.raw_popularity as raw, count(*) as titles
       ${OF_SOURCE_AND_TYPE} and raw is not null group by raw order by raw desc`,
    )
    .all(source, type);
}

export function savePopularities(
  db: Db,
  source: string,
  type: TitleType,
  scaled: { raw: number; popularity: number }[],
) {
  const byRaw = new Map(scaled.map(({ raw, popularity }) => [raw, popularity]));
  const rows = db.$client
    .query<{ key: number; raw: number; held: number | null }, [string, string]>(
      `select key, s.raw_popularity as raw, s.popularity as held
       ${OF_SOURCE_AND_TYPE}`,
    )
    .all(source, type);
  const save = db.$client.query(
    "update title_sources set popularity = ? where title_key = ? and source = ?",
  );
  const markStale = db.$client.query("update titles set stale = 1 where key = ? and stale = 0");
  for (const { key, raw, held } of rows) {
    const popularity = byRaw.get(raw) ?? null;
    if (popularity === held) continue;
    save.run(popularity, key, source);
    markStale.run(key);
  }
}

export const countStale = (db: Db) =>
  db.$client
    .query<{ titles: number; people: number }, []>(
      "select (select count(*) from titles where stale = 1) as titles, (select count(*) from people where stale = 1) as people",
    )
    .get() ?? { titles: 0, people: 0 };

export const isAnyStale = (db: Db) =>
  !!db.$client
    .query("select 1 from titles where stale = 1 union all select 1 from people where stale = 1")
    .get();

export function markAllPeopleStale(db: Db) {
  db.$client.run("update people set stale = 1 where stale = 0");
}

export function markPeopleStale(db: Db, titleKeys: number[]) {
  db.$client
    .query(
      `update people set stale = 1 where stale = 0 and key in (select person_key from credits where title_key ${IN_BATCH})`,
    )
    .run(JSON.stringify(titleKeys));
}

/** Brings popularity, genre lists and search up to date for a batch of changed titles, and gives their keys. */
export function publishTitles(db: Db, revision: number): number[] {
  const sqlite = db.$client;
  // A title is as popular as the source that knows it best says, since each covers only part of the field.
  const rows = sqlite
    .query<StaleRow & { type: TitleType; year: number; altNames: string; held: number }, []>(
      `select key, type, name, year, alt_names as altNames, search_row as previousRow, popularity as held,
         coalesce((select max(popularity) from title_sources where title_key = key), 0) as popularity
       from titles where stale = 1 limit ${BATCH}`,
    )
    .all();
  const settle = sqlite.query("update or fail titles set stale = 0, search_row = ? where key = ?");
  const rescale = sqlite.query("update titles set popularity = ?, revision = ? where key = ?");
  const entries = rows.map(({ key, type, name, year, altNames, popularity, held, previousRow }) => {
    const row = searchRowOf(type, popularity, key);
    settle.run(row, key);
    if (popularity !== held) rescale.run(popularity, revision, key);
    return { row, previousRow, ...indexTerms([name, ...JSON.parse(altNames)], year) };
  });
  writeSearchEntries(db, entries);

  const keys = rows.map(({ key }) => key);
  const batch = JSON.stringify(keys);
  sqlite.query(`delete from title_genres where title_key ${IN_BATCH}`).run(batch);
  sqlite
    .query(
      `insert or fail into title_genres select t.key, genre.value, t.type, t.popularity
       from titles t, json_each(t.genres) genre where t.key ${IN_BATCH}`,
    )
    .run(batch);
  return keys;
}

/** The same for people, who are as well known as their best title, and a little more for each other one. */
export function publishPeople(db: Db): number {
  const rows = db.$client
    .query<StaleRow, []>(
      `select key, name, search_row as previousRow, coalesce((
         select round(0.8 * max(t.popularity) + min(20, sum(t.popularity) / 50), 1)
         from credits cross join titles t on t.key = title_key where person_key = people.key), 0) as popularity
       from people where stale = 1 limit ${BATCH}`,
    )
    .all();
  const settle = db.$client.query(
    "update or fail people set stale = 0, search_row = ?, popularity = ? where key = ?",
  );
  const entries = rows.map(({ key, name, popularity, previousRow }) => {
    const row = searchRowOf("person", popularity, key);
    settle.run(row, popularity, key);
    return { row, previousRow, ...indexTerms([name]) };
  });
  writeSearchEntries(db, entries);
  return rows.length;
}
