import { z } from "zod";

import { call } from "./errors";
import { episodeSchema, titleSummarySchema, titleTypeSchema } from "./titles";

export const MAX_MATCH_BATCH = 500;
export const MAX_MATCH_NAME_LENGTH = 1000;

const name = z.string().max(MAX_MATCH_NAME_LENGTH);
const id = z.string().max(250).optional();

const matchQuerySchema = z.object({
  type: titleTypeSchema,
  /** The title's id on the server that a library came from. */
  id,
  externalIds: z.object({ imdb: id, tmdb: id, tvdb: id, tvmaze: id }).optional(),
  names: z.array(name).max(4),
  year: z.int().optional(),
  /** Without `year`: the title cannot be newer than this, for it had been watched by then. */
  latestYear: z.int().optional(),
  /** The IMDb id of one of the show's episodes. */
  episodeImdb: id,
});
export type MatchQuery = z.infer<typeof matchQuerySchema>;

const matchSchema = z.object({
  by: z.enum(["id", "name-and-year", "name"]),
  title: titleSummarySchema.extend({
    revision: z.int(),
    backdropUrl: z.string().optional(),
    episodes: z.array(episodeSchema.extend({ imdb: z.string().optional() })),
  }),
});
export type Match = z.infer<typeof matchSchema>;

export const matchingContract = {
  match: call
    .route({
      method: "POST",
      path: "/titles/match",
      summary: "For each description, the one title that it surely means, or null",
    })
    .input(z.object({ queries: z.array(matchQuerySchema).max(MAX_MATCH_BATCH) }))
    .output(z.object({ items: z.array(matchSchema.nullable()) })),
};
