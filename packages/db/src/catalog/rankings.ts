import { and, desc, eq, gt, gte, inArray, isNotNull, isNull, lte, or, sql } from "drizzle-orm";

import type { TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { inJsonList, perDatabase } from "../prepared";
import { credits, people, titleGenres, titles } from "./schema";
import { summaryColumns, toSummary } from "./titles";

const given = sql.placeholder;

// The unary plus keeps the planner on the popularity index, which needs no sort.
const isOut = and(
  lte(sql`+${titles.year}`, given("year")),
  or(isNull(titles.releaseDate), lte(sql`+${titles.releaseDate}`, given("today"))),
);

const statements = perDatabase((db) => ({
  ofType: db
    .select(summaryColumns)
    .from(titles)
    .where(and(eq(titles.type, given("type")), isOut))
    .orderBy(desc(titles.popularity))
    .limit(given("limit"))
    .prepare(),
  ofGenre: db
    .select(summaryColumns)
    .from(titleGenres)
    .innerJoin(titles, eq(titles.key, titleGenres.titleKey))
    .where(and(eq(titleGenres.genre, given("genre")), eq(titleGenres.type, given("type")), isOut))
    .orderBy(desc(titleGenres.popularity))
    .limit(given("limit"))
    .prepare(),
  ofYear: db
    .select(summaryColumns)
    .from(titles)
    .where(eq(titles.year, given("year")))
    .orderBy(desc(titles.popularity))
    .limit(given("limit"))
    .prepare(),
  ofPeople: db
    .select({ title: summaryColumns, person: people.name })
    .from(people)
    .crossJoin(credits)
    .crossJoin(titles)
    .where(
      and(
        inJsonList(people.id, given("ids")),
        eq(credits.personKey, people.key),
        eq(titles.key, credits.titleKey),
        gte(titles.year, given("since")),
      ),
    )
    .groupBy(titles.key)
    .orderBy(desc(titles.year), desc(titles.releaseDate), desc(titles.popularity))
    .limit(given("limit"))
    .prepare(),
}));

const yearOf = (day: string) => Number(day.slice(0, 4));

interface PopularQuery {
  type: TitleType;
  genre?: string | undefined;
  today: string;
  limit: number;
}

/** The most popular titles that are out by `today`. */
export function popularTitles(db: Db, query: PopularQuery) {
  const statement = query.genre ? statements(db).ofGenre : statements(db).ofType;
  return statement.all({ ...query, year: yearOf(query.today) }).map(toSummary);
}

export const popularOfYear = (db: Db, year: number, limit: number) =>
  statements(db).ofYear.all({ year, limit }).map(toSummary);

/** The most popular titles known to come out on `today` or later. */
export function unreleasedTitles(db: Db, today: string, limit: number) {
  const keys = db
    .select({ key: titles.key })
    .from(titles)
    .where(gte(titles.releaseDate, today))
    // A plain union would read the whole table twice, to have the keys in order.
    .unionAll(
      db
        .select({ key: titles.key })
        .from(titles)
        .where(gt(titles.year, yearOf(today))),
    );
  return db
    .select(summaryColumns)
    .from(titles)
    .where(inArray(titles.key, keys))
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .all()
    .map(toSummary);
}

/** The most popular titles that came out, or will, on any of `days`. */
export const titlesReleasedOn = (db: Db, days: string[], limit: number) =>
  db
    .select(summaryColumns)
    .from(titles)
    .where(and(isNotNull(titles.releaseDate), inJsonList(titles.releaseDate, JSON.stringify(days))))
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .all()
    .map(toSummary);

/** Newest first, each with the name of one of the people credited on it. */
export const titlesOfPeople = (db: Db, ids: string[], since: number, limit: number) =>
  statements(db)
    .ofPeople.all({ ids: JSON.stringify(ids), since, limit })
    .map(({ title, person }) => ({ ...toSummary(title), person }));

/** The availability of the most popular titles of a type. */
export const popularAvailability = (db: Db, type: TitleType, limit: number) =>
  db
    .select({ providers: titles.providers })
    .from(titles)
    .where(eq(titles.type, type))
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .all()
    .flatMap(({ providers }) => (providers ? [providers] : []));
