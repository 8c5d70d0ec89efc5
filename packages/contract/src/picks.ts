import { z } from "zod";

import { moodSchema } from "./assistant-request";
import { creditRoleSchema, titleSummarySchema } from "./titles";

/** One true thing that raised a title. The app words it. */
export const reasonSchema = z.discriminatedUnion("kind", [
  /** Of the same series as the title named `of`. */
  z.object({ kind: z.literal("franchise"), of: z.string() }),
  /** Someone asked for or, with `of`, shared with that title. */
  z.object({
    kind: z.literal("person"),
    name: z.string(),
    role: creditRoleSchema,
    of: z.string().optional(),
  }),
  /** Subjects asked for or, with `of`, keywords shared with that title. */
  z.object({
    kind: z.literal("subjects"),
    subjects: z.array(z.string()),
    of: z.string().optional(),
  }),
  /** Genres asked for, often watched (`yours`) or, with `of`, shared with that title. */
  z.object({
    kind: z.literal("genres"),
    genres: z.array(z.string()),
    of: z.string().optional(),
    yours: z.boolean().optional(),
  }),
  z.object({ kind: z.literal("mood"), mood: moodSchema }),
  z.object({ kind: z.literal("provider"), name: z.string() }),
  /** People who liked the title named `of` liked this one. */
  z.object({ kind: z.literal("audience"), of: z.string() }),
  z.object({ kind: z.literal("acclaimed"), score: z.number() }),
  z.object({ kind: z.literal("popular") }),
  /** Nothing sets it apart, except that it meets every filter. */
  z.object({ kind: z.literal("fits") }),
]);
export type Reason = z.infer<typeof reasonSchema>;

export const picksSchema = z.object({
  /** Best first, each with one or two reasons. */
  cards: z.array(z.object({ title: titleSummarySchema, reasons: z.array(reasonSchema) })),
  /** Why there is no card. */
  obstacle: z
    .object({
      /** Indexes of wishes. Dropping any one of them gives cards; the first gives the most. */
      wishes: z.array(z.int()),
      /** No single wish is to blame: all of `wishes` have to go. */
      together: z.boolean(),
      /** Titles do fit, but each is tracked, unwanted or already offered. */
      exhausted: z.boolean(),
    })
    .optional(),
});
export type Picks = z.infer<typeof picksSchema>;
export type Card = Picks["cards"][number];

export const MAX_HISTORY = 20_000;

/** What one tracked title says about a viewer's taste. */
export const historyEntrySchema = z.object({
  titleId: z.string().max(200),
  status: z.enum(["planned", "watching", "completed", "dropped"]),
  rating: z.number().min(1).max(10).optional(),
  favorite: z.boolean().optional(),
  /** How many times it was watched through, when more than once. */
  watches: z.int().min(0).optional(),
  /** The last watch, in milliseconds since 1970. */
  watchedAt: z.number().optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
