import { z } from "zod";

import { creditRoleSchema, type Episode, titleTypeSchema } from "@tracker/contract/titles";

import { spellGenres } from "../genres";
import { type Entry, episodeIdOf, type TitleRecord, unnamedEpisode } from "../records";
import * as field from "./fields";

const { optional, listOf, numeric, word } = field;

const episodeLine = z.object({
  id: optional(field.id),
  season: numeric(z.int().min(0).max(9999)),
  number: numeric(z.int().min(0).max(1_000_000)),
  name: optional(field.name),
  airDate: optional(field.dateOrYear),
  airsAt: optional(field.instant),
  released: optional(z.boolean()),
  runtimeMin: field.minutes,
  synopsis: optional(field.text(20_000)),
});

/** A whole season in short. `date` is for one that came out all at once. */
const seasonLine = z.object({
  year: field.year,
  episodes: z.int().min(0).max(2000),
  names: listOf(field.name, 2000),
  date: optional(z.iso.date()),
});

const titleLine = z.object({
  id: field.id,
  type: word(titleTypeSchema),
  name: field.name,
  year: field.year,
  altNames: listOf(field.name, 500),
  releaseDate: optional(field.dateOrYear),
  ended: optional(z.boolean()),
  runtimeMin: field.minutes,
  genres: listOf(z.string().max(100), 50).transform(spellGenres),
  keywords: listOf(z.string().trim().max(200), 1000).transform((all) => all.filter(Boolean)),
  plot: optional(field.text(20_000)),
  posterUrl: optional(field.link),
  backdropUrl: optional(field.link),
  trailerUrl: optional(field.link),
  popularity: optional(numeric(z.number().min(0))),
  score: optional(numeric(z.number().min(0).max(10))),
  externalIds: field.externalIds,
  credits: listOf(
    z.object({
      id: optional(field.id),
      name: field.name,
      role: word(creditRoleSchema),
      character: optional(field.name),
    }),
    2000,
  ),
  providers: optional(field.providers),
  episodes: listOf(episodeLine, field.MAX_EPISODES),
  seasons: listOf(seasonLine, 200),
  attribution: optional(field.text(500)),
});

const personLine = z.object({
  id: field.id,
  name: field.name,
  photoUrl: optional(field.link),
  bio: optional(field.text(20_000)),
});

const overlayLine = z.object({
  id: optional(field.id),
  type: optional(word(titleTypeSchema)),
  externalIds: field.externalIds,
  providers: optional(field.providers),
  trailerUrl: optional(field.link),
});

function episodesOf({ id, episodes, seasons }: z.infer<typeof titleLine>): Episode[] {
  const listed: (Partial<Episode> & Pick<Episode, "season" | "number">)[] = episodes.length
    ? episodes
    : seasons.flatMap(({ year, episodes: length, names, date }, index) =>
        Array.from({ length }, (_, at) => ({
          season: index + 1,
          number: at + 1,
          name: names[at],
          airDate: date ?? String(year),
        })),
      );
  return listed.map((episode) => ({
    ...episode,
    id: episode.id ?? episodeIdOf(id, episode.season, episode.number),
    name: episode.name ?? unnamedEpisode(episode.number),
  }));
}

const titleRecord = titleLine.transform((line): TitleRecord => {
  const { popularity, seasons: _seasons, ...facts } = line;
  const episodes = line.type === "show" ? episodesOf(line) : [];
  // A bare year says no more than `year` does.
  const releaseDate = line.releaseDate?.includes("-") ? line.releaseDate : undefined;
  return { ...facts, releaseDate, rawPopularity: popularity, episodes };
});

export const isOverlayLine = (line: object) =>
  !("name" in line || "year" in line) && ("providers" in line || "trailerUrl" in line);

/** An overlay line may key its title as `"imdb": "tt..."` as well as under `externalIds`. */
export function overlayEntry(line: object, place: string): Entry {
  const { data, error } = overlayLine.safeParse({ externalIds: line, ...line });
  if (error) return { kind: "fault", place, reason: field.reasonOf(error) };
  return { kind: "overlay", place, overlay: data };
}

/** One parsed line of our own format: a title, a person, or an overlay, which has no name. */
export function catalogEntry(line: object, place: string): Entry {
  if ("type" in line && /^\s*person\s*$/i.test(String(line.type))) {
    const { data, error } = personLine.safeParse(line);
    if (error) return { kind: "fault", place, reason: field.reasonOf(error) };
    return { kind: "person", place, person: data };
  }
  if (isOverlayLine(line)) return overlayEntry(line, place);
  const { data, error } = titleRecord.safeParse(line);
  if (error) return { kind: "fault", place, reason: field.reasonOf(error) };
  return { kind: "title", place, title: data };
}
