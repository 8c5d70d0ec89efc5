import type { TitleType } from "@tracker/contract/titles";

import { idNumber, type ImdbTables } from "./tables";

export const TYPES = new Map<string, TitleType>([
  ["movie", "movie"],
  ["tvmovie", "movie"],
  ["tvspecial", "movie"],
  ["video", "movie"],
  ["short", "movie"],
  ["tvshort", "movie"],
  ["tvseries", "show"],
  ["tvminiseries", "show"],
]);

export interface ImdbOptions {
  minVotes: number;
  thisYear: number;
  /** The IMDb ids that the catalog has. They are kept up to date whatever their votes or files. */
  heldIds: () => Iterable<string>;
  heldTitle: (id: string) => { type: TitleType; name: string; year: number } | undefined;
}

/** Votes and score by id, packed into one number each. */
export async function readRatings(tables: ImdbTables) {
  const packed = new Map<number, number>();
  await tables.scan("ratings", ([id, rating, votes]) => {
    const score = Number(rating.replace(",", "."));
    if (!/^\d+$/.test(votes)) return "numVotes is not a whole number";
    if (!rating || !(score >= 0 && score <= 10)) return "averageRating is not from 0 to 10";
    packed.set(idNumber(id), Number(votes) * 128 + Math.round(score * 10));
    return undefined;
  });
  return (id: string) => {
    const both = packed.get(idNumber(id));
    return both === undefined
      ? undefined
      : { rawPopularity: Math.floor(both / 128), score: (both % 128) / 10 };
  };
}

export type Ratings = Awaited<ReturnType<typeof readRatings>>;

/** The titles to load, by id number, each with its place in the order of votes. */
export async function chooseTitles(tables: ImdbTables, ratingOf: Ratings, options: ImdbOptions) {
  const votesOf = (id: string) => ratingOf(id)?.rawPopularity ?? 0;
  const votes = new Map<number, number>();
  for (const id of options.heldIds()) votes.set(idNumber(id), votesOf(id));
  const minVotes = tables.has("ratings") ? options.minVotes : 0;

  await tables.scan("basics", ([id, kind, name, , isAdult, year, , , genres]) => {
    if (/^tvepisode$/i.test(kind)) return undefined;
    if (!name) return "primaryTitle is missing";
    if (year && !/^\d{4}$/.test(year)) return "startYear is not a year";
    if (votes.has(idNumber(id))) return undefined;
    // What is yet to come out cannot have votes.
    const isAwaited =
      !ratingOf(id) && Number(year) >= options.thisYear && /^(?:movie|tv\w*series)$/i.test(kind);

    if (/^(?:1|true)$/i.test(isAdult) || genres.includes("Adult")) tables.leaveOut("adult");
    else if (!TYPES.has(kind.toLowerCase())) tables.leaveOut("neither a movie nor a show");
    else if (!year) tables.leaveOut("no year");
    else if (votesOf(id) < minVotes && !isAwaited) tables.leaveOut(`fewer than ${minVotes} votes`);
    else votes.set(idNumber(id), votesOf(id));
    return undefined;
  });

  const ranked = [...votes.keys()].sort((a, b) => (votes.get(b) ?? 0) - (votes.get(a) ?? 0));
  return new Map(ranked.map((id, rank) => [id, rank]));
}
