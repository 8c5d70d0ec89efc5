import type { FeaturedTitle, HomeShelves } from "@tracker/contract/shelves";
import type { TitleSummary } from "@tracker/contract/titles";
import { titlesOfPeople } from "@tracker/db/catalog/rankings";
import { findTitle } from "@tracker/db/catalog/titles";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../context";
import { daily } from "../daily";
import { dayAt, rotateDaily, yearOf } from "../days";
import { genresOf, mostPopular } from "./popular";
import { trendingTitles } from "./trending";
import { awaitedTitles, soonestFirst } from "./upcoming";

/** Twice what a shelf shows, since the app leaves out repeats and finished titles. */
const SHELF_SIZE = 40;
const FEATURED_POOL = 120;
const FEATURED_CHOICES = 8;
const SPOTLIGHT_GENRES = 12;
/** A followed person's title is new for this many years after its own. */
const NEW_FOR_YEARS = 2;

function featuredTitles(catalog: Db, today: string, popular: TitleSummary[]): FeaturedTitle[] {
  // A prime step, so that the days go through the whole pool before a title comes back.
  return rotateDaily(popular, today, 37)
    .slice(0, FEATURED_CHOICES)
    .map((title) => {
      const { plot, backdropUrl } = findTitle(catalog, title.id) ?? {};
      return { ...title, plot, backdropUrl };
    });
}

const catalogShelves = daily((catalog, today) => {
  const popular = mostPopular(catalog, today, {}, FEATURED_POOL);
  const [genre] = rotateDaily(genresOf(popular).slice(0, SPOTLIGHT_GENRES), today);
  return {
    featured: featuredTitles(catalog, today, popular),
    popularShows: mostPopular(catalog, today, { type: "show" }, SHELF_SIZE),
    popularMovies: mostPopular(catalog, today, { type: "movie" }, SHELF_SIZE),
    spotlight: genre
      ? { genre, titles: mostPopular(catalog, today, { genre }, SHELF_SIZE) }
      : undefined,
  };
});

export function homeShelves(context: Context, people: string[]): HomeShelves {
  const since = yearOf(dayAt(context.clock())) - NEW_FOR_YEARS;
  return {
    ...catalogShelves(context),
    trending: trendingTitles(context).slice(0, SHELF_SIZE),
    upcoming: soonestFirst(awaitedTitles(context).slice(0, SHELF_SIZE)),
    people: titlesOfPeople(context.catalog, people, since, SHELF_SIZE),
  };
}
