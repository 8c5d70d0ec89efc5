import type { StoryKind } from "@tracker/contract/news";
import type { TitleSummary } from "@tracker/contract/titles";
import {
  type Airing,
  isFirstSeason,
  seasonClosings,
  seasonOpenings,
} from "@tracker/db/catalog/airings";
import { popularOfYear, titlesReleasedOn } from "@tracker/db/catalog/rankings";
import type { Db } from "@tracker/db/open";
import { addDays } from "@tracker/library/aired";

import { rotateDaily, yearOf } from "../../days";

const ROUND_AGES = [10, 20, 25, 30, 40, 50, 60, 70, 75, 100];
const TITLES_PER_ROUND_YEAR = 12;
const FIRST_YEAR = 1900;

/** A fact of the catalog that is news on some day. */
export interface Occasion {
  kind: StoryKind;
  titleId: string;
  /** The day it happens, or happened years ago. Without one, only the year is known. */
  date?: string;
  season?: number;
}

const days = (from: string, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(from, index));

const ofTitle = (kind: StoryKind, { id, releaseDate }: TitleSummary): Occasion => ({
  kind,
  titleId: id,
  date: releaseDate,
});

const ofAiring = (kind: StoryKind, { title, date, season }: Airing): Occasion => ({
  kind,
  titleId: title.id,
  date,
  season,
});

/** Lists of a day's occasions, the most pressing list first and each with its best first. */
export function findOccasions(catalog: Db, today: string): Occasion[][] {
  const year = yearOf(today);
  const week = { from: addDays(today, -2), to: addDays(today, 7) };
  const opening = (title: TitleSummary) =>
    ofTitle(title.type === "show" ? "premiere" : "release", title);
  const thisDayBefore = Array.from(
    { length: year - FIRST_YEAR },
    (_, index) => `${FIRST_YEAR + index}${today.slice(4)}`,
  );
  const ofRoundAge = ROUND_AGES.flatMap((age) =>
    popularOfYear(catalog, year - age, TITLES_PER_ROUND_YEAR).map((title, rank) => ({
      title,
      rank,
    })),
  ).sort((a, b) => a.rank - b.rank);

  return [
    titlesReleasedOn(catalog, days(week.from, 10), 10).map(opening),
    seasonOpenings(catalog, { ...week, to: addDays(today, 30) }).map((airing) =>
      ofAiring(isFirstSeason(airing) ? "premiere" : "return", airing),
    ),
    seasonClosings(catalog, week).map((airing) => ofAiring("finale", airing)),
    titlesReleasedOn(catalog, thisDayBefore, 10).map((title) => ofTitle("anniversary", title)),
    titlesReleasedOn(catalog, days(addDays(week.to, 1), 83), 10).map(opening),
    rotateDaily(ofRoundAge, today, 7).map(({ title }) => ({
      kind: "anniversary",
      titleId: title.id,
    })),
  ];
}
