import type { TitleType } from "@tracker/contract/titles";

import { IdMap } from "./id-map";
import type { ImdbTables } from "./tables";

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

/** What fits beside a score in 31 bits, and five times what any title has. */
const MOST_VOTES = 2 ** 24 - 1;

export interface ImdbOptions {
  minVotes: number;
  thisYear: number;
  /** Whether title.ratings was to be loaded, and could not be. */
  hasLostRatings: () => boolean;
  /** The IMDb ids that the catalog has. They are kept up to date whatever their votes or files. */
  heldIds: () => Iterable<string>;
  heldTitle: (id: string) => { type: TitleType; name: string; year: number } | undefined;
}

/** Votes and score by id, packed into one number each. */
export async function readRatings(tables: ImdbTables) {
  const packed = new IdMap();
  await tables.scan("ratings", ([id, rating, votes]) => {
    const score = Number(rating.replace(",", "."));
    if (!/^\d+$/.test(votes)) return "numVotes is not a whole number";
    if (!rating || !(score >= 0 && score <= 10)) return "averageRating is not from 0 to 10";
    packed.set(id, Math.min(Number(votes), MOST_VOTES) * 128 + Math.round(score * 10));
    return undefined;
  });
  return (id: string) => {
    const both = packed.get(id);
    return both === undefined
      ? undefined
      : { rawPopularity: Math.floor(both / 128), score: (both % 128) / 10 };
  };
}

export type Ratings = Awaited<ReturnType<typeof readRatings>>;

/** Counts the titles to load, and gives the place of each in the order of votes. */
export async function chooseTitles(tables: ImdbTables, ratingOf: Ratings, options: ImdbOptions) {
  const votesOf = (id: string) => ratingOf(id)?.rawPopularity ?? 0;
  const chosen = new IdMap();
  const allVotes: number[] = [];
  const choose = (id: string) => chosen.set(id, allVotes.push(votesOf(id)) - 1);
  for (const id of options.heldIds()) choose(id);
  const minVotes = tables.has("ratings") ? options.minVotes : 0;
  // Titles are never removed, so one failed download must not let in all that are below the threshold.
  const isBlind = !tables.has("ratings") && options.minVotes > 0 && options.hasLostRatings();

  await tables.scan("basics", ([id, kind, name, , isAdult, year, , , genres]) => {
    if (/^tvepisode$/i.test(kind)) return undefined;
    if (!name) return "primaryTitle is missing";
    if (year && !/^\d{4}$/.test(year)) return "startYear is not a year";
    if (chosen.get(id) !== undefined) return undefined;
    // What is yet to come out cannot have votes.
    const isAwaited =
      !ratingOf(id) && Number(year) >= options.thisYear && /^(?:movie|tv\w*series)$/i.test(kind);

    if (Number(isAdult) || /^true$/i.test(isAdult) || genres.includes("Adult"))
      tables.leaveOut("adult");
    else if (!TYPES.has(kind.toLowerCase())) tables.leaveOut("neither a movie nor a show");
    else if (!year) tables.leaveOut("no year");
    else if (isBlind) tables.leaveOut("votes unknown, since title.ratings could not be read");
    else if (votesOf(id) < minVotes && !isAwaited) tables.leaveOut(`fewer than ${minVotes} votes`);
    else choose(id);
    return undefined;
  });

  const ranks = new Int32Array(allVotes.length);
  const byVotes = [...allVotes.keys()].sort((a, b) => (allVotes[b] ?? 0) - (allVotes[a] ?? 0));
  byVotes.forEach((title, rank) => (ranks[title] = rank));
  function rankOf(id: string) {
    const title = chosen.get(id);
    return title === undefined ? undefined : ranks[title];
  }
  return { count: ranks.length, rankOf };
}
