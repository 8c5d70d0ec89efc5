import { MAX_SHELF_DEPTH, type ShelfPageInput } from "@tracker/contract/shelves";

import type { Context } from "../../context";
import { dayAt } from "../days";
import { genresOf, mostPopular, popularGenres } from "./popular";
import { trendingTitles } from "./trending";
import { awaitedTitles, soonestFirst } from "./upcoming";

const PAGE_SIZE = 48;

function rankedTitles(context: Context, { ranking, type, genre, offset }: ShelfPageInput) {
  if (ranking === "popular") {
    const today = dayAt(context.clock());
    return {
      titles: mostPopular(context.catalog, today, { type, genre }, offset + PAGE_SIZE + 1),
      genres: popularGenres(context)[type ?? "both"],
    };
  }
  const all =
    ranking === "trending" ? trendingTitles(context) : soonestFirst(awaitedTitles(context));
  const ofType = all.filter((title) => !type || title.type === type);
  return {
    titles: ofType.filter((title) => !genre || title.genres.includes(genre)),
    genres: genresOf(ofType),
  };
}

export function shelfPage(context: Context, input: ShelfPageInput) {
  const { titles, genres } = rankedTitles(context, input);
  const end = input.offset + PAGE_SIZE;
  const more = titles.length > end && end <= MAX_SHELF_DEPTH;
  return { items: titles.slice(input.offset, end), genres, nextOffset: more ? end : undefined };
}
