import { and, between, eq, max, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { TitleType } from "@tracker/contract/titles";

import type { Db } from "../open";
import { titles } from "./schema";

/** So many rows take a few milliseconds to read. */
const STRETCH = 4000;

type Range = { min?: number; max?: number };

/** Something that a title must be. A list of words holds if any one of them does. */
export type Condition =
  | { type: TitleType }
  | { ended: boolean }
  | { year: Range }
  | { runtime: Range }
  | { score: Range }
  | { genres: string[] }
  | { providers: string[]; region: string }
  /** Each starts a word of the name, the genres, the keywords or the plot. */
  | { phrases: string[] };

const within = (column: SQLiteColumn, { min = 0, max: most = 10_000 }: Range) =>
  // The plus keeps SQLite from reading by this column's index, and so past the stretch.
  between(sql`+${column}`, min, most);

/** LIKE's wildcards in a viewer's words would only find more, which the ranking then leaves out. */
const likeAny = (columns: SQLWrapper[], patterns: string[]) =>
  or(...columns.flatMap((column) => patterns.map((pattern) => sql`${column} like ${pattern}`)));

function toSql(condition: Condition): SQL | undefined {
  if ("type" in condition) return sql`+${titles.type} = ${condition.type}`;
  if ("ended" in condition) return eq(sql`coalesce(${titles.ended}, 0)`, Number(condition.ended));
  if ("year" in condition) return within(titles.year, condition.year);
  if ("runtime" in condition) return within(titles.runtimeMin, condition.runtime);
  if ("score" in condition) return within(titles.score, condition.score);
  if ("genres" in condition) {
    return likeAny(
      [titles.genres],
      condition.genres.map((genre) => `%"${genre}"%`),
    );
  }
  if ("providers" in condition) {
    return likeAny(
      [sql`${titles.providers} -> ${`$."${condition.region}"`}`],
      condition.providers.map((name) => `%${name}%`),
    );
  }
  const starting = (...leads: string[]) =>
    condition.phrases.flatMap((phrase) => leads.map((lead) => `${lead}${phrase}%`));
  return or(
    likeAny([titles.name, titles.plot], starting("", "% ")),
    likeAny([titles.genres, titles.keywords], starting('%"', "% ")),
  );
}

/** The most popular titles, `known` aside, that meet the conditions. It reads every title, and yields as it goes. */
export function* keysMeeting(
  db: Db,
  conditions: Condition[],
  { known, limit }: { known: ReadonlySet<number>; limit: number },
) {
  const lastKey =
    db
      .select({ key: max(titles.key) })
      .from(titles)
      .get()?.key ?? 0;
  const stretch = db
    .select({ key: titles.key, popularity: titles.popularity })
    .from(titles)
    .where(
      and(
        between(titles.key, sql.placeholder("from"), sql.placeholder("to")),
        sql`${titles.popularity} > ${sql.placeholder("floor")}`,
        // SQLite tests them in order, and phrases cost most.
        ...conditions
          .toSorted((a, b) => Number("phrases" in a) - Number("phrases" in b))
          .map(toSql),
      ),
    )
    .prepare();

  let best: { key: number; popularity: number }[] = [];
  for (let from = 0; from <= lastKey; from += STRETCH) {
    const floor = best[limit - 1]?.popularity ?? -1;
    const found = stretch.all({ from, to: from + STRETCH - 1, floor });
    best = [...best, ...found.filter(({ key }) => !known.has(key))]
      .sort((a, b) => b.popularity - a.popularity)
      .slice(0, limit);
    yield;
  }
  return best.map(({ key }) => key);
}
