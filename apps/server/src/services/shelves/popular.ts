import { type TitleSummary, type TitleType, titleTypeSchema } from "@tracker/contract/titles";
import { popularAvailability, popularTitles } from "@tracker/db/catalog/rankings";
import type { Db } from "@tracker/db/open";

import type { Context } from "../../context";
import { daily } from "../daily";

const GENRE_SAMPLE = 500;
const PROVIDER_SAMPLE = 3000;

interface Choice {
  type?: TitleType | undefined;
  genre?: string | undefined;
}

/** Of one type or of both. */
export function mostPopular(catalog: Db, today: string, { type, genre }: Choice, limit: number) {
  return (type ? [type] : titleTypeSchema.options)
    .flatMap((each) => popularTitles(catalog, { type: each, genre, today, limit }))
    .sort((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0))
    .slice(0, limit);
}

function commonestFirst(names: string[]): string[] {
  const groups = [...Map.groupBy(names, (name) => name)];
  return groups.sort(([, a], [, b]) => b.length - a.length).map(([name]) => name);
}

export const genresOf = (titles: TitleSummary[]) =>
  commonestFirst(titles.flatMap(({ genres }) => genres));

export const popularGenres = daily((catalog, today) => {
  const sample = (type: TitleType) => mostPopular(catalog, today, { type }, GENRE_SAMPLE);
  const [movies, shows] = [sample("movie"), sample("show")];
  return { movie: genresOf(movies), show: genresOf(shows), both: genresOf([...movies, ...shows]) };
});

const availability = daily((catalog) =>
  titleTypeSchema.options.flatMap((type) => popularAvailability(catalog, type, PROVIDER_SAMPLE)),
);

/** The services that carry popular titles there, those with the most first. */
export const regionProviders = (context: Context, region: string) =>
  commonestFirst(availability(context).flatMap((providers) => providers[region] ?? []));
