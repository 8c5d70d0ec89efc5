import { and, asc, desc, eq, sql } from "drizzle-orm";

import type { TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { inJsonList, perDatabase } from "../prepared";
import { credits, people, titleGenres, titleNames, titles } from "./schema";
import { summaryColumns, toSummary } from "./titles";

const keys = sql.placeholder("keys");
const type = sql.placeholder("type");
const limit = sql.placeholder("limit");
const names = sql.placeholder("names");

const statements = perDatabase((db) => ({
  popular: db
    .select({ key: titles.key })
    .from(titles)
    .where(eq(titles.type, type))
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .prepare(),
  popularOfGenre: db
    .select({ key: titleGenres.titleKey })
    .from(titleGenres)
    .where(and(eq(titleGenres.genre, sql.placeholder("genre")), eq(titleGenres.type, type)))
    .orderBy(desc(titleGenres.popularity))
    .limit(limit)
    .prepare(),
  named: db
    .selectDistinct({ key: titles.key })
    .from(titleNames)
    .crossJoin(titles)
    .where(and(inJsonList(titleNames.folded, names), eq(titles.key, titleNames.titleKey)))
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .prepare(),
  crediting: db
    .selectDistinct({ key: titles.key })
    .from(people)
    .crossJoin(credits)
    .crossJoin(titles)
    .where(
      and(
        inJsonList(people.folded, names),
        eq(credits.personKey, people.key),
        eq(titles.key, credits.titleKey),
      ),
    )
    .orderBy(desc(titles.popularity))
    .limit(limit)
    .prepare(),
  titles: db
    .select({
      key: titles.key,
      summary: summaryColumns,
      altNames: titles.altNames,
      keywords: titles.keywords,
      plot: titles.plot,
    })
    .from(titles)
    .where(inJsonList(titles.key, keys))
    .prepare(),
  credits: db
    .select({ key: credits.titleKey, name: people.name, role: credits.role })
    .from(credits)
    .innerJoin(people, eq(people.key, credits.personKey))
    .where(inJsonList(credits.titleKey, keys))
    .orderBy(asc(credits.titleKey), asc(credits.position))
    .prepare(),
}));

const keysIn = (rows: unknown[][]) => rows.map(([key]) => key as number);

/** The most popular titles of a type, most popular first. */
export const popularKeys = (db: Db, of: { type: TitleType; limit: number }) =>
  keysIn(statements(db).popular.values(of));

export const popularKeysOfGenre = (db: Db, of: { type: TitleType; genre: string; limit: number }) =>
  keysIn(statements(db).popularOfGenre.values(of));

/** The most popular titles that have one of these folded names. */
export const keysNamed = (db: Db, folded: string[], most: number) =>
  keysIn(statements(db).named.values({ names: JSON.stringify(folded), limit: most }));

/** The most popular titles that credit a person with one of these folded names. */
export const keysCrediting = (db: Db, folded: string[], most: number) =>
  keysIn(statements(db).crediting.values({ names: JSON.stringify(folded), limit: most }));

/** What the recommender reads of titles: all but episodes and links. In no particular order. */
export function describeTitles(db: Db, titleKeys: number[]) {
  const where = { keys: JSON.stringify(titleKeys) };
  const creditsByKey = Map.groupBy(statements(db).credits.all(where), ({ key }) => key);
  return statements(db)
    .titles.all(where)
    .map(({ key, summary, altNames, keywords, plot }) =>
      Object.assign(toSummary(summary), {
        key,
        altNames,
        keywords,
        plot: plot ?? undefined,
        credits: creditsByKey.get(key),
      }),
    );
}
