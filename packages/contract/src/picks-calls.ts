import { z } from "zod";

import { assistantRequestSchema } from "./assistant-request";
import {
  conversationSchema,
  namesSchema,
  noteSchema,
  phrasesSchema,
  turnInputSchema,
} from "./assistant-turn";
import { candidateSchema } from "./candidates";
import { call } from "./errors";
import { historyEntrySchema, MAX_HISTORY, picksSchema } from "./picks";

const place = { region: z.string().length(2), today: z.iso.date() };

export const poolPageSchema = z.object({
  /** Changes whenever anything in the pool does. */
  version: z.string(),
  pages: z.int(),
  /** Left out when the caller holds this version. */
  items: z.array(candidateSchema).optional(),
});
export type PoolPage = z.infer<typeof poolPageSchema>;

const cloudQuestionSchema = z.object({
  conversation: conversationSchema.optional(),
  input: turnInputSchema,
  history: z.array(historyEntrySchema).max(MAX_HISTORY),
  unwantedIds: z.array(z.string().max(200)).max(MAX_HISTORY),
  ...place,
});
export type CloudQuestion = z.infer<typeof cloudQuestionSchema>;

export const picksContract = {
  pool: call
    .route({
      method: "GET",
      path: "/picks/pool",
      summary: "A page of the candidates for local picks; without a page, a small first tier",
    })
    .input(z.object({ page: z.int().min(0).optional(), held: z.string().max(100).optional() }))
    .output(poolPageSchema),

  names: call
    .route({
      method: "POST",
      path: "/picks/names",
      summary: "The titles, people and keywords that phrases could name",
    })
    .input(z.object({ phrases: phrasesSchema }))
    .output(namesSchema),

  lookUp: call
    .route({
      method: "POST",
      path: "/picks/look-up",
      summary:
        "The seeds of a request, then its candidates from the best down, with no regard to any library",
    })
    .input(z.object({ wishes: assistantRequestSchema.shape.wishes, ...place }))
    .output(z.object({ items: z.array(candidateSchema) })),

  cloud: call
    .route({
      method: "POST",
      path: "/picks/cloud",
      summary: "One turn of a conversation with the cloud engine, for members who opted in",
    })
    .input(cloudQuestionSchema)
    .output(
      z.object({
        conversation: conversationSchema,
        notes: z.array(noteSchema),
        result: picksSchema,
      }),
    ),
};
