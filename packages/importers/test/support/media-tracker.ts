import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

export const TOKEN = "t".repeat(30);
const PAGE_LENGTH = 40;

type Reply = [status: number, body?: unknown];

/**
 * Answers as MediaTracker 0.2.11 does, with its traps: duplicates on a repeat, 200 for a wrong token,
 * 500 past the last page, and no CORS headers unless a proxy would add them. `known` stands for TMDB.
 */
export async function startMediaTracker(known, { cors = false } = {}) {
  let lastId = 0;
  const items = known.map(({ seasons = [], ...item }) => ({
    id: ++lastId,
    mediaType: seasons.length > 0 ? "tv" : "movie",
    imdbId: null,
    tvdbId: null,
    onWatchlist: false,
    ...item,
    seasons: seasons.map((episodes, season) => ({
      episodes: episodes.map((episode, index) => ({
        id: ++lastId,
        title: `Episode ${index + 1}`,
        seasonNumber: season + 1,
        episodeNumber: index + 1,
        imdbId: null,
        ...episode,
      })),
    })),
  }));
  const state = {
    seen: [] as {
      id: number;
      date: number | null;
      mediaItemId: number;
      episodeId: number | null;
    }[],
    /** Replaces a call's reply; "drop" carries the call out and then cuts the connection. */
    fault: (_call: string): Reply | "drop" | undefined => undefined,
  };
  const historyOf = (item) => state.seen.filter(({ mediaItemId }) => mediaItemId === item.id);
  const episodeOf = (item, season, number) => item.seasons[season - 1]?.episodes[number - 1];

  function watch(item, date: number | null, episodeId: number | null) {
    state.seen.push({ id: ++lastId, date, mediaItemId: item.id, episodeId });
    if (item.mediaType === "movie") item.onWatchlist = false;
  }

  function rowOf({ seasons: _seasons, ...item }) {
    const history = historyOf(item);
    return {
      ...item,
      lastSeenAt: Math.max(0, ...history.map(({ date }) => date ?? 0)) || null,
      seen: item.mediaType === "movie" && history.length > 0,
      seenEpisodesCount:
        item.mediaType === "tv" ? new Set(history.map((play) => play.episodeId)).size : null,
    };
  }

  function answer(call: string, query: URLSearchParams, token, body): Reply {
    if (call === "GET /api/configuration") return [200, { version: "0.2.11" }];
    if (call === "GET /api/user") return [200, token === TOKEN ? { id: 1, name: "viewer" } : ""];
    if (token !== TOKEN) return [401, "Unauthorized. Redirecting to /#login"];

    const item = items.find(
      ({ id }) => String(id) === (query.get("mediaItemId") ?? call.split("/").pop()),
    );
    const listed = items.filter(
      (each) =>
        each.mediaType === query.get("mediaType") &&
        (each.onWatchlist || historyOf(each).length > 0),
    );
    switch (call.replace(/\d+$/, "ID")) {
      case "GET /api/items":
        return [
          200,
          listed.filter((each) => each.onWatchlist || !query.has("onlyOnWatchlist")).map(rowOf),
        ];
      case "GET /api/items/paginated": {
        const [page, totalPages] = [
          Number(query.get("page")),
          Math.ceil(listed.length / PAGE_LENGTH),
        ];
        if (page > Math.max(1, totalPages)) return [500, "Error: Invalid page number"];
        return [
          200,
          {
            page,
            totalPages,
            data: listed.slice((page - 1) * PAGE_LENGTH, page * PAGE_LENGTH).map(rowOf),
          },
        ];
      }
      case "GET /api/details/ID":
        return item
          ? [200, { ...rowOf(item), seasons: item.seasons, seenHistory: historyOf(item) }]
          : [404];
      case "PUT /api/progress/by-external-id": {
        const found = items.find(
          (each) =>
            each.mediaType === body.mediaType &&
            Object.entries(body.id).some(([source, id]) => each[source] === id),
        );
        const episode = found && episodeOf(found, body.seasonNumber, body.episodeNumber);
        if (!found || (found.mediaType === "tv" && !episode)) return [400, "Unable to find it"];
        if (body.progress === 1) watch(found, Date.now(), episode?.id ?? null);
        else found.onWatchlist = true;
        return [200];
      }
      case "PUT /api/seen": {
        if (!item) return [400, "Bad Request"];
        const date =
          query.get("lastSeenAt") === "unknown" ? null : Number(query.get("date") ?? Date.now());
        const everyEpisode = item.seasons.flatMap(({ episodes }) => episodes.map(({ id }) => id));
        const marked = query.has("episodeId") ? [Number(query.get("episodeId"))] : everyEpisode;
        for (const episodeId of item.mediaType === "tv" ? marked : [null])
          watch(item, date, episodeId);
        return [200];
      }
      case "DELETE /api/seen/ID":
        state.seen = state.seen.filter(({ id }) => `DELETE /api/seen/${id}` !== call);
        return [200];
      case "DELETE /api/watchlist":
        if (item) item.onWatchlist = false;
        return [item ? 200 : 400];
      default:
        return [404];
    }
  }

  const server = createServer(async (request, response) => {
    if (cors)
      for (const part of ["Origin", "Headers", "Methods"])
        response.setHeader(`Access-Control-Allow-${part}`, "*");
    if (request.method === "OPTIONS") return response.end();
    const { pathname, searchParams } = new URL(request.url!, "http://127.0.0.1");
    const call = `${request.method} ${pathname}`;
    const sent = JSON.parse((await text(request)) || "null");
    const fault = state.fault(call);
    const [status, body = ""] = Array.isArray(fault)
      ? fault
      : answer(call, searchParams, request.headers["access-token"], sent);
    if (fault === "drop") return request.socket.destroy();
    return response
      .writeHead(status, { Connection: "close" })
      .end(typeof body === "string" ? body : JSON.stringify(body));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const titled = (title: string) => items.find((item) => item.title === title);
  return {
    state,
    titled,
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    watch: (title: string, day: string | null, season?: number, number?: number) =>
      watch(
        titled(title),
        day ? Date.parse(`${day}T12:00:00Z`) : null,
        episodeOf(titled(title), season, number)?.id ?? null,
      ),
    history: (title: string) => historyOf(titled(title)),
    stop: () => void server.close(),
  };
}
