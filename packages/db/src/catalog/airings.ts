import {
  and,
  between,
  desc,
  eq,
  gt,
  isNotNull,
  max,
  min,
  notExists,
  type SQL,
  sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import type { Db } from "../open";
import { episodes, titles } from "./schema";
import { summaryColumns, toSummary } from "./titles";

export interface Days {
  from: string;
  to: string;
}

const LIMIT = 300;

/** The most popular shows with a fully dated regular episode in those days. */
function showsAiring(db: Db, { from, to }: Days, pick: typeof min, only?: SQL) {
  const airings = db
    .select({
      titleKey: episodes.titleKey,
      // SQLite takes the season from the row that gives the minimum or maximum.
      date: sql<string>`${pick(episodes.airDate)}`.as("date"),
      season: episodes.season,
    })
    .from(episodes)
    .where(
      and(
        isNotNull(episodes.airDate),
        between(episodes.airDate, from, to),
        sql`length(${episodes.airDate}) = 10`,
        gt(episodes.season, 0),
        only,
      ),
    )
    // The unary plus keeps the planner on the date index.
    .groupBy(sql`+${episodes.titleKey}`)
    .as("airings");

  return db
    .select({ title: summaryColumns, date: airings.date, season: airings.season })
    .from(airings)
    .crossJoin(titles)
    .where(eq(titles.key, airings.titleKey))
    .orderBy(desc(titles.popularity))
    .limit(LIMIT)
    .all()
    .map((airing) => ({ ...airing, title: toSummary(airing.title) }));
}

export type Airing = ReturnType<typeof showsAiring>[number];

/** Seasons may be numbered by year, and then the first has the show's own. */
export const isFirstSeason = ({ season, title }: Airing) => season === 1 || season === title.year;

/** Each show with the date of its last episode in those days. */
export const latestAirings = (db: Db, days: Days) => showsAiring(db, days, max);

/** Each show with the first season that opens in those days. */
export const seasonOpenings = (db: Db, days: Days) =>
  showsAiring(db, days, min, eq(episodes.number, 1));

/** Shows whose last listed episode of a season falls in those days. */
export function seasonClosings(db: Db, days: Days) {
  const later = alias(episodes, "later");
  const laterInSeason = db
    .select({ number: later.number })
    .from(later)
    .where(
      and(
        eq(later.titleKey, episodes.titleKey),
        eq(later.season, episodes.season),
        gt(later.number, episodes.number),
      ),
    );
  return showsAiring(db, days, min, and(gt(episodes.number, 1), notExists(laterInSeason)));
}
