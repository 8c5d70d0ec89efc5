import { strToU8, zipSync } from "fflate";

import type { StandIn } from "../../../../apps/server/test/stand-in";
import { openDevice as openLibrary } from "../../../library/test/support/device";
import { planImport } from "../../src/plan/plan-import";
import { readHistory } from "../../src/read-history";

const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : strToU8(typeof content === "string" ? content : JSON.stringify(content));

/** Files by name. Content is bytes, text, or anything else as JSON. */
export const files = (contents) =>
  Object.entries(contents).map(([name, content]) => ({ name, bytes: bytesOf(content) }));

export const zip = (contents, options = {}) =>
  zipSync(Object.fromEntries(files(contents).map(({ name, bytes }) => [name, bytes])), options);

export const lines = (...rows: string[]) => `${rows.join("\r\n")}\r\n`;

/** A real library in memory that matches against `server`, or against no catalog at all. */
export async function openDevice(server?: StandIn) {
  const library = await openLibrary();
  const context = {
    library,
    moment: library.moment(),
    newId: () => crypto.randomUUID(),
    pause() {},
    matcher: async (queries) =>
      server ? (await server.client.matching.match({ queries })).items : queries.map(() => null),
  };
  const plan = async (contents, options?) =>
    planImport(await readHistory(files(contents), options), context);
  const named = (name: string) => library.titles().find(({ title }) => title.name === name)!;
  return {
    library,
    context,
    plan,
    named,
    async bring(contents, options?) {
      const { edits, titles, summary } = await plan(contents, options);
      return { summary, edits, undo: (await library.apply(edits, { titles }))! };
    },
    dates: (name: string) =>
      named(name).watches.map(({ at }) => at && new Date(at).toISOString().slice(0, 10)),
    places: (name: string) =>
      named(name)
        .watches.map(({ season, number }) => `${season}x${number}`)
        .sort(),
    /** Each title as "name: status, watches, rating", by name. */
    shelf: () =>
      library
        .titles()
        .map(
          ({ title, status, watches, rating }) =>
            `${title.name}: ${status} x${watches.length}${rating ? ` ${rating}/10` : ""}`,
        )
        .sort(),
    lists: () =>
      library
        .records("list")
        .map(({ fields, entries = {} }) => [
          fields.name?.[1],
          Object.values(entries).flatMap(([, item]) => item?.title.name ?? []),
        ]),
  };
}

export const traktMovie = (title: string, year: number, ids: object, watched_at: string) => ({
  action: "watch",
  type: "movie",
  watched_at,
  movie: { title, year, ids },
});

export const traktEpisode = (
  show: object,
  season: number,
  number: number,
  watched_at: string,
  more = {},
) => ({
  action: "watch",
  type: "episode",
  watched_at,
  show,
  episode: { season, number, ...more },
});

/** A catalog line with seasons of these lengths, all long aired. */
export const catalogShow = (id: string, name: string, lengths: number[], more = {}) => ({
  id,
  type: "show",
  name,
  year: 2010,
  episodes: lengths.flatMap((length, season) =>
    Array.from({ length }, (_, index) => ({
      id: `${id}-${season + 1}-${index + 1}`,
      season: season + 1,
      number: index + 1,
      name: `Tale ${season + 1}${"abcdefghijkl"[index]}`,
      airDate: "2010-01-01",
    })),
  ),
  ...more,
});
