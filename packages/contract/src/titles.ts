import { z } from "zod";

export const titleTypeSchema = z.enum(["movie", "show"]);
export type TitleType = z.infer<typeof titleTypeSchema>;

export const externalIdsSchema = z.object({
  imdb: z.string().optional(),
  tmdb: z.string().optional(),
  tvdb: z.string().optional(),
  tvmaze: z.string().optional(),
});
export type ExternalIds = z.infer<typeof externalIdsSchema>;

/** Provider names by ISO 3166 region. */
export const providersSchema = z.record(z.string(), z.array(z.string()));
export type Providers = z.infer<typeof providersSchema>;

export const episodeSchema = z.object({
  id: z.string(),
  season: z.int(),
  number: z.int(),
  name: z.string(),
  /** `YYYY-MM-DD`, or `YYYY` when only the year is known. */
  airDate: z.string().optional(),
  /** An ISO instant, when the broadcast time is known. */
  airsAt: z.string().optional(),
  /** The source shows that an episode without a full date is out. */
  released: z.boolean().optional(),
  runtimeMin: z.int().optional(),
  synopsis: z.string().optional(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const creditRoleSchema = z.enum(["cast", "director", "writer", "creator"]);
export type CreditRole = z.infer<typeof creditRoleSchema>;

export const creditSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: creditRoleSchema,
  character: z.string().optional(),
  photoUrl: z.string().optional(),
});
export type Credit = z.infer<typeof creditSchema>;

/** What a card or a row needs. */
export const titleSummarySchema = z.object({
  id: z.string(),
  type: titleTypeSchema,
  name: z.string(),
  year: z.int(),
  releaseDate: z.string().optional(),
  ended: z.boolean().optional(),
  /** Per episode, for a show. */
  runtimeMin: z.int().optional(),
  genres: z.array(z.string()),
  posterUrl: z.string().optional(),
  /** 0-100, on one scale across sources and types. */
  popularity: z.number().optional(),
  /** The public's rating, 0-10. */
  score: z.number().optional(),
  providers: providersSchema.optional(),
  externalIds: externalIdsSchema.optional(),
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

export const titleDetailSchema = titleSummarySchema.extend({
  /** Changes whenever the catalog changes anything about the title or its episodes. */
  revision: z.int(),
  altNames: z.array(z.string()),
  keywords: z.array(z.string()),
  plot: z.string().optional(),
  backdropUrl: z.string().optional(),
  trailerUrl: z.string().optional(),
  credits: z.array(creditSchema),
  /** By season, then number. Empty for a movie, and for a show whose list is unknown. */
  episodes: z.array(episodeSchema),
  /** Credit lines that the title's sources ask for. */
  attributions: z.array(z.string()),
});
export type TitleDetail = z.infer<typeof titleDetailSchema>;
