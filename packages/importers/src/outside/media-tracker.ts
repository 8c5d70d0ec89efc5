import { z } from "zod";

import * as is from "../files/fields";
import { readIds, scaleRating } from "../files/values";
import type { TitleRef } from "../history";
import { type OutsideListing, type OutsideTracker, TrackerError, unlessRefused } from "./tracker";

const id = z.number().transform(String);
const identified = z.object({
  id,
  title: is.name,
  tmdbId: is.text,
  imdbId: is.text,
  tvdbId: is.text,
});
const itemSchema = identified.extend({
  mediaType: z.string(),
  releaseDate: is.year,
  lastSeenAt: is.number,
  seenEpisodesCount: is.number,
  seen: is.flag,
  userRating: z.object({ rating: is.number }).nullish(),
});
const pageSchema = z.object({ data: z.array(itemSchema), totalPages: z.number() });
const episodeSchema = identified.extend({ seasonNumber: z.number(), episodeNumber: z.number() });
const detailSchema = itemSchema.extend({
  // Required, so that a reply without it is never read as "nothing was watched".
  seenHistory: z.array(z.object({ id, date: z.number().nullable(), episodeId: id.nullish() })),
  seasons: is.listOf(z.object({ episodes: is.listOf(episodeSchema) })),
});

const idsOf = (row: z.output<typeof identified>) =>
  readIds({ imdb: row.imdbId, tmdb: row.tmdbId, tvdb: row.tvdbId });

const refOf = (item: z.output<typeof itemSchema>): TitleRef => ({
  type: item.mediaType === "tv" ? "show" : "movie",
  name: item.title,
  year: item.releaseDate,
  ids: idsOf(item),
});

const listingOf = (item: z.output<typeof itemSchema>): OutsideListing => ({
  ...refOf(item),
  id: item.id,
  rating: scaleRating(item.userRating?.rating, 5),
  watched: Boolean(item.lastSeenAt ?? item.seenEpisodesCount),
  mark: `${item.lastSeenAt} ${item.seenEpisodesCount} ${item.seen}`,
});

export interface MediaTrackerAccess {
  address: string;
  token: string;
  /** Must give up after a while: some of MediaTracker's calls never answer. */
  fetch: (request: Request) => Promise<Response>;
}

/** The HTTP API of MediaTracker 0.2, a tracker that people host themselves. */
export function mediaTracker({ address, token, fetch }: MediaTrackerAccess): OutsideTracker {
  async function call(method: string, path: string, body?: object): Promise<string> {
    const headers: Record<string, string> =
      path === "configuration" ? {} : { "Access-Token": token };
    if (body) headers["Content-Type"] = "application/json";
    // A redirect would carry the token to wherever it points.
    const init = {
      method,
      headers,
      body: body && JSON.stringify(body),
      redirect: "error",
    } as const;
    const [status, text] = await fetch(new Request(`${address}/api/${path}`, init))
      .then(async (response) => [response.status, await response.text()] as const)
      .catch(() => Promise.reject(new TrackerError("unreachable")));
    if (status === 401) throw new TrackerError("token");
    if (status === 400 || status === 404) throw new TrackerError("refused");
    if (status >= 300) throw new TrackerError("failing");
    return text;
  }

  async function get<T>(
    path: string,
    schema: z.ZodType<T>,
    unreadable = new TrackerError("failing"),
  ) {
    const text = await call("GET", path);
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      throw unreadable;
    }
  }

  async function listType(mediaType: string) {
    const listings: OutsideListing[] = [];
    for (let page = 1, last = 1; page <= last; page++) {
      const { data, totalPages } = await get(
        `items/paginated?mediaType=${mediaType}&page=${page}`,
        pageSchema,
      );
      listings.push(...data.map(listingOf));
      last = data.length > 0 ? totalPages : 0;
    }
    return listings;
  }

  return {
    async identify() {
      const stranger = new TrackerError("not-a-tracker");
      const version = z.object({ version: z.string() });
      if (!(await unlessRefused(get("configuration", version, stranger)))) throw stranger;
      // A wrong token gets 200 and an empty body.
      return (await get("user", z.object({ name: z.string() }), new TrackerError("token"))).name;
    },

    list: async () => [...(await listType("movie")), ...(await listType("tv"))],

    async read(itemId) {
      const item = await unlessRefused(get(`details/${itemId}`, detailSchema));
      if (!item) return undefined;
      const episodes = item.seasons.flatMap((season) => season.episodes);
      return {
        ...refOf(item),
        plays: item.seenHistory.map((play) => ({
          id: play.id,
          at: play.date,
          episodeId: play.episodeId ?? undefined,
        })),
        episodes: episodes.map((episode) => ({
          id: episode.id,
          season: episode.seasonNumber,
          number: episode.episodeNumber,
          name: episode.title,
          ids: idsOf(episode),
        })),
      };
    },

    // No call takes both an external id and a date. Zero progress lists the title and adds no watch.
    async adopt({ type, ids }, episode) {
      if (!ids.tmdb && !ids.imdb) return undefined;
      const mediaType = type === "show" ? "tv" : "movie";
      await call("PUT", "progress/by-external-id", {
        mediaType,
        id: ids.tmdb ? { tmdbId: Number(ids.tmdb) } : { imdbId: ids.imdb },
        seasonNumber: episode?.season,
        episodeNumber: episode?.number,
        progress: 0,
      });
      const planned = await get(
        `items?mediaType=${mediaType}&onlyOnWatchlist=true`,
        z.array(itemSchema),
      );
      return planned.find((item) =>
        ids.tmdb ? item.tmdbId === ids.tmdb : item.imdbId === ids.imdb,
      )?.id;
    },

    unlist: async (itemId) => void (await call("DELETE", `watchlist?mediaItemId=${itemId}`)),

    async addPlay(itemId, { at, episodeId }) {
      const episode = episodeId ? `&episodeId=${episodeId}` : "";
      const date = at === null ? "lastSeenAt=unknown" : `date=${Math.floor(at)}`;
      await call("PUT", `seen?mediaItemId=${itemId}${episode}&${date}`);
    },

    removePlay: async (playId) => void (await call("DELETE", `seen/${playId}`)),
  };
}
