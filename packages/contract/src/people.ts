import { z } from "zod";

import { creditRoleSchema, titleSummarySchema } from "./titles";

export const personSummarySchema = z.object({
  id: z.string(),
  type: z.literal("person"),
  name: z.string(),
  photoUrl: z.string().optional(),
  /** Names of their most popular titles. */
  knownFor: z.array(z.string()),
});
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const personDetailSchema = personSummarySchema.extend({
  bio: z.string().optional(),
  /** Newest first. */
  filmography: z.array(z.object({ title: titleSummarySchema, roles: z.array(creditRoleSchema) })),
});
export type PersonDetail = z.infer<typeof personDetailSchema>;
