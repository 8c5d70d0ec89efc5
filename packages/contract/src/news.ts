import { z } from "zod";

import { call } from "./errors";
import { titleSummarySchema } from "./titles";

export const storyKindSchema = z.enum(["premiere", "return", "finale", "release", "anniversary"]);
export type StoryKind = z.infer<typeof storyKindSchema>;

const linkedTitleSchema = titleSummarySchema.pick({
  id: true,
  type: true,
  name: true,
  year: true,
  genres: true,
  posterUrl: true,
});
export type LinkedTitle = z.infer<typeof linkedTitleSchema>;

const linkedPersonSchema = z.object({ id: z.string(), name: z.string() });
export type LinkedPerson = z.infer<typeof linkedPersonSchema>;

const storySchema = z.object({
  id: z.string(),
  /** The headline. Like `summary`, it is plain text. */
  title: z.string(),
  summary: z.string(),
  url: z.string(),
  publishedAt: z.string(),
  source: z.string(),
  imageUrl: z.string().optional(),
  /** Only on the stories that the server makes from its catalog. */
  kind: storyKindSchema.optional(),
  titles: z.array(linkedTitleSchema),
  people: z.array(linkedPersonSchema),
});
export type Story = z.infer<typeof storySchema>;

const newsInputSchema = z.object({
  /** Only the stories linked to this title. */
  titleId: z.string().max(200).optional(),
  limit: z.int().min(1).max(500).default(50),
  /** The `nextCursor` of the page before. */
  cursor: z
    .string()
    .max(300)
    .regex(/^\d{1,15}_/)
    .optional(),
});
export type NewsInput = z.infer<typeof newsInputSchema>;

export const newsContract = call
  .route({ method: "GET", path: "/news", summary: "Buzz stories, newest first" })
  .input(newsInputSchema)
  .output(z.object({ items: z.array(storySchema), nextCursor: z.string().optional() }));
