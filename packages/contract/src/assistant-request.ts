import { z } from "zod";

import { creditRoleSchema, titleTypeSchema } from "./titles";

export const MAX_PROMPT_LENGTH = 500;
export const MAX_WISHES = 60;
export const MAX_EXCLUDED = 1000;

const id = z.string().min(1).max(200);
const text = z.string().min(1).max(MAX_PROMPT_LENGTH);
const anyOf = z.array(text).min(1).max(60);
const bound = z.int().min(0).max(10_000).optional();

/** Turns a wish into its opposite: no title may satisfy it. */
const not = z.boolean().optional();

export const moodSchema = z.enum([
  "funny",
  "light",
  "uplifting",
  "cozy",
  "romantic",
  "sad",
  "dark",
  "scary",
  "tense",
  "exciting",
  "epic",
  "thoughtful",
  "twisty",
  "quirky",
  "acclaimed",
  "popular",
  "obscure",
]);
export type Mood = z.infer<typeof moodSchema>;

/**
 * One thing the viewer asked for, and one chip on the screen. `mood` and `like` steer the ranking;
 * every other kind is a filter that no answer may break. Ranges are inclusive, and a title whose
 * value is unknown is outside every range.
 */
export const wishSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("type"), type: titleTypeSchema }),
  z.object({ kind: z.literal("genre"), anyOf, not }),
  /** `anyOf` holds phrases to find in a title's name, genres, keywords or plot. */
  z.object({ kind: z.literal("subject"), label: text, anyOf, not }),
  z.object({ kind: z.literal("person"), anyOf, role: creditRoleSchema.optional(), not }),
  /** In the viewer's region. A name also covers its longer forms: "Paramount" is "Paramount+". */
  z.object({ kind: z.literal("provider"), anyOf, not }),
  z.object({ kind: z.literal("years"), min: bound, max: bound, not }),
  /** Minutes; per episode for a show. */
  z.object({ kind: z.literal("runtime"), min: bound, max: bound }),
  z.object({ kind: z.literal("score"), min: z.number().min(0).max(10) }),
  z.object({ kind: z.literal("ended"), ended: z.boolean() }),
  z.object({ kind: z.literal("mood"), mood: moodSchema, not }),
  /** A seed title, itself never an answer. With `not`, titles like it count for less. */
  z.object({ kind: z.literal("like"), id, name: text, year: z.int(), not }),
]);
export type Wish = z.infer<typeof wishSchema>;
export type WishOf<Kind extends Wish["kind"]> = Extract<Wish, { kind: Kind }>;

/** What every engine is asked, whoever read the viewer's words. All wishes hold together. */
export const assistantRequestSchema = z.object({
  wishes: z.array(wishSchema).max(MAX_WISHES),
  /** Titles already offered, once the viewer has asked for different ones. */
  excludeIds: z.array(id).max(MAX_EXCLUDED),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
