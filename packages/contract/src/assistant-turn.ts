import { z } from "zod";

import {
  assistantRequestSchema,
  MAX_PROMPT_LENGTH,
  MAX_WISHES,
  wishSchema,
} from "./assistant-request";
import { creditRoleSchema, titleTypeSchema } from "./titles";

export const MAX_PHRASES = 20;
export const MAX_PHRASES_LENGTH = 2 * MAX_PROMPT_LENGTH;
export const MAX_SHOWN = 20;
export const MAX_ALTERNATIVES = 4;
export const MAX_UNDOS = 3;

const text = z.string().max(MAX_PROMPT_LENGTH);
const wishIndexes = z.array(z.int().min(0)).max(MAX_WISHES);

const titleRefSchema = z.object({
  id: z.string().max(200),
  type: titleTypeSchema,
  name: text,
  year: z.int(),
  runtimeMin: z.int().optional(),
});
export type TitleRef = z.infer<typeof titleRefSchema>;

/** The stretches of a prompt that may name a title, a person or a subject, as folded words. */
export const phrasesSchema = z
  .array(z.string())
  .max(MAX_PHRASES)
  .refine((phrases) => phrases.join("").length <= MAX_PHRASES_LENGTH, "The phrases are too long.");

/** `said` holds the words that matched: the whole name, a part such as a surname, or a misspelling. */
const match = { said: z.string(), fit: z.enum(["whole", "part", "typo"]) };

export const namesSchema = z.object({
  titles: z.array(
    titleRefSchema.extend({
      ...match,
      popularity: z.number(),
      genres: z.array(z.string()),
      /** Its directors or creators. */
      makers: z.array(z.string()).optional(),
      leads: z.array(z.string()).optional(),
      /** Set when a word of what was said has no everyday meaning, as "Amelie" has none. */
      isUnusual: z.boolean().optional(),
    }),
  ),
  people: z.array(
    z.object({
      ...match,
      name: z.string(),
      /** The summed popularity of their titles. */
      renown: z.number(),
      /** Set when nearly all their credits are of one kind. */
      role: creditRoleSchema.optional(),
    }),
  ),
  keywords: z.array(z.object({ ...match, keyword: z.string() })),
  /** The words that the catalog uses too, which are therefore no typos. */
  words: z.array(z.string()),
});
export type Names = z.infer<typeof namesSchema>;

/** All that the next turn needs to know. */
export const conversationSchema = z.object({
  request: assistantRequestSchema,
  shown: z.array(titleRefSchema).max(MAX_SHOWN),
  /** The wishes that were in the way of an answer. */
  obstacle: wishIndexes,
  /** What else the newest seed's name could have meant. */
  alternatives: z.array(titleRefSchema).max(MAX_ALTERNATIVES),
  /** The requests before this one, latest last, for "undo that". */
  earlier: z.array(assistantRequestSchema).max(MAX_UNDOS).optional(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const stepSchema = z.enum(["shorter", "longer", "newer", "older", "different"]);
export type Step = z.infer<typeof stepSchema>;

export const turnInputSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("prompt"),
    text: z
      .string()
      .trim()
      .min(1)
      .max(MAX_PROMPT_LENGTH, `A request can be at most ${MAX_PROMPT_LENGTH} characters long.`),
  }),
  z.object({ kind: z.literal("step"), step: stepSchema }),
  z.object({ kind: z.literal("wish"), wish: wishSchema, insteadOf: wishSchema.optional() }),
  z.object({ kind: z.literal("drop"), indexes: wishIndexes }),
]);
export type TurnInput = z.infer<typeof turnInputSchema>;

export const noteSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("not-understood") }),
  z.object({ kind: z.literal("unknown-title"), said: z.string() }),
  z.object({ kind: z.literal("unknown-person"), said: z.string() }),
  z.object({ kind: z.literal("left-out"), said: z.string() }),
  z.object({
    kind: z.literal("ambiguous"),
    chosen: titleRefSchema,
    others: z.array(titleRefSchema),
  }),
  z.object({ kind: z.literal("started-over") }),
  z.object({ kind: z.literal("model-failed") }),
]);
export type Note = z.infer<typeof noteSchema>;
