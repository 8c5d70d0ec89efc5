import { z } from "zod";

import { creditRoleSchema, titleSummarySchema } from "./titles";

/** A title as the recommender sees it: a card's facts, and what it is about in few bytes. */
export const candidateSchema = titleSummarySchema.extend({
  /** Its place by popularity among the catalog's titles of its type, from 0. */
  rank: z.int(),
  altNames: z.array(z.string()),
  keywords: z.array(z.string()),
  people: z.array(z.object({ name: z.string(), role: creditRoleSchema })),
  /** The stems of its plot's telling words, in order. Proper names keep their capital. */
  story: z.string(),
});
export type Candidate = z.infer<typeof candidateSchema>;
