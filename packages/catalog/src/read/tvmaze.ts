import { compile } from "html-to-text";
import { z } from "zod";

import type { Episode } from "@tracker/contract/titles";

import { spellGenres } from "../genres";
import { type CreditRecord, type Entry, type TitleRecord, unnamedEpisode } from "../records";
import * as field from "./fields";

const { optional, listOf } = field;

/** Kinds of show that other sources call genres. */
const GENRE_TYPES = new Set([
  "Animation",
  "Documentary",
  "Game Show",
  "News",
  "Reality",
  "Sports",
  "Talk Show",
]);

const toText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
  ],
});

const summary = optional(z.string()).transform(
  (html) => (html && toText(html).trim()) || undefined,
);
const image = optional(
  z.object({ medium: optional(field.link), original: optional(field.link) }),
).catch(undefined);
const person = z.object({ id: z.int(), name: field.name, image });

const episodeSchema = z.object({
  id: z.int(),
  name: optional(field.name),
  season: z.int().min(0),
  number: optional(z.int().min(0)),
  airdate: optional(z.iso.date()),
  airtime: optional(z.string()),
  airstamp: optional(field.instant),
  runtime: field.minutes,
  summary,
  rating: optional(z.object({ average: optional(z.number()) })),
});

const showSchema = z.object({
  id: z.int(),
  name: field.name,
  type: optional(z.string()),
  genres: listOf(z.string(), 50),
  status: optional(z.string()),
  premiered: optional(z.iso.date()),
  runtime: field.minutes,
  averageRuntime: field.minutes,
  rating: optional(z.object({ average: optional(z.number().min(0).max(10)) })),
  weight: optional(z.number().min(0)),
  webChannel: optional(
    z.object({ name: field.name, country: optional(z.object({ code: field.region })) }),
  ),
  externals: optional(z.object({ imdb: optional(field.id), thetvdb: optional(field.id) })),
  image,
  summary,
  _embedded: optional(
    z.object({
      episodes: listOf(episodeSchema, field.MAX_EPISODES),
      cast: listOf(
        z.object({ person, character: optional(z.object({ name: optional(field.name) })) }),
        2000,
      ),
      crew: listOf(z.object({ person, type: z.string() }), 2000),
      akas: listOf(z.object({ name: field.name }), 500),
    }),
  ),
});

/** TVmaze files a special under its season, with no number. We count them up in season 0. */
function episodesOf(listed: z.infer<typeof episodeSchema>[]): Episode[] {
  let specials = 0;
  return listed.map((episode) => {
    const isSpecial = episode.number === undefined || episode.season === 0;
    const number = isSpecial ? ++specials : (episode.number ?? 0);
    return {
      id: `tvmaze-e${episode.id}`,
      season: isSpecial ? 0 : episode.season,
      number,
      name: episode.name ?? unnamedEpisode(number),
      airDate: episode.airdate,
      // Without a time of day, the stamp is a made-up noon.
      airsAt: episode.airdate && episode.airtime ? episode.airstamp : undefined,
      released: !episode.airdate && episode.rating?.average ? true : undefined,
      runtimeMin: episode.runtime,
      synopsis: episode.summary,
    };
  });
}

const creditOf = (
  who: z.infer<typeof person>,
  role: CreditRecord["role"],
  character?: string,
): CreditRecord => ({
  id: `tvmaze-p${who.id}`,
  name: who.name,
  photoUrl: who.image?.medium,
  role,
  character,
});

function titleOf(show: z.infer<typeof showSchema>, premiered: string): TitleRecord {
  const { _embedded: embedded, webChannel } = show;
  const creators = embedded?.crew.filter(({ type }) => /^(?:co-)?creator$/i.test(type)) ?? [];
  return {
    id: `tvmaze-${show.id}`,
    type: "show",
    name: show.name,
    year: Number(premiered.slice(0, 4)),
    releaseDate: premiered,
    ended: show.status ? show.status === "Ended" : undefined,
    runtimeMin: show.averageRuntime ?? show.runtime,
    altNames: embedded?.akas.map(({ name }) => name) ?? [],
    genres: spellGenres(
      show.type && GENRE_TYPES.has(show.type) ? [...show.genres, show.type] : show.genres,
    ),
    keywords: [],
    plot: show.summary,
    posterUrl: show.image?.medium ?? show.image?.original,
    rawPopularity: show.weight,
    score: show.rating?.average,
    // A channel without a country is in many, and the file does not say which.
    providers: webChannel?.country && { [webChannel.country.code]: [webChannel.name] },
    externalIds: {
      imdb: show.externals?.imdb,
      tvdb: show.externals?.thetvdb,
      tvmaze: String(show.id),
    },
    credits: [
      ...creators.map((crew) => creditOf(crew.person, "creator")),
      ...(embedded?.cast ?? []).map((cast) => creditOf(cast.person, "cast", cast.character?.name)),
    ],
    episodes: episodesOf(embedded?.episodes ?? []),
  };
}

/** One show as TVmaze publishes it, alone or wrapped as a search result. */
export function tvmazeEntry(record: object, place: string): Entry {
  const { data: show, error } = showSchema.safeParse("show" in record ? record.show : record);
  if (error) return { kind: "fault", place, reason: field.reasonOf(error) };
  if (show.genres.includes("Adult")) return { kind: "left-out", reason: "adult", count: 1 };
  if (!show.premiered) return { kind: "left-out", reason: "no year", count: 1 };
  return { kind: "title", place, title: titleOf(show, show.premiered) };
}
