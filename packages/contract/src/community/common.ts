import { z } from "zod";

/** All that others learn of a member. */
export const authorSchema = z.object({ id: z.string(), displayName: z.string() });
export type Author = z.infer<typeof authorSchema>;

/** A display name as others see it: without an e-mail address, should one have been typed there. */
export const publicName = (displayName: string) =>
  displayName.replace(/\S+@\S+\.\S+/g, "").trim() || "Member";

/** `pending` is hidden by reports until a moderator decides; `hidden` is a moderator's decision. */
export const VISIBILITIES = ["shown", "pending", "hidden"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** What comments and public lists have in common. */
export const postSchema = z.object({
  id: z.string(),
  author: authorSchema,
  createdAt: z.string(),
  visibility: z.enum(VISIBILITIES),
  /** Whether the caller has reported it. */
  reported: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const idSchema = z.string().min(1).max(250);
export const byId = z.object({ id: idSchema });

/** The `nextCursor` of the page before. */
export const cursorSchema = z.int().min(0).optional();

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: cursorSchema });

export interface Page<Item> {
  items: Item[];
  nextCursor?: number;
}
