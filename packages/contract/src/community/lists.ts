import { z } from "zod";

import { call } from "../errors";
import { MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_NAME_LENGTH, stampSchema } from "../records";
import { titleSummarySchema } from "../titles";
import { byId, cursorSchema, idSchema, pageOf, postSchema } from "./common";

export const MAX_PUBLIC_LIST_TITLES = 2000;
export const MAX_PUBLIC_LISTS = 100;
export const MAX_FOLLOWED_LISTS = 200;

export const publicListSchema = postSchema.extend({
  name: z.string(),
  description: z.string().optional(),
  titleCount: z.int(),
  /** Its first few titles. */
  covers: z.array(titleSummarySchema),
  followerCount: z.int(),
  /** Whether the caller follows it. */
  following: z.boolean(),
  updatedAt: z.string(),
});
export type PublicList = z.infer<typeof publicListSchema>;

const listSortSchema = z.enum(["popular", "recent"]);
export type ListSort = z.infer<typeof listSortSchema>;

/** A custom list's id in its owner's library. Its public copy has an id of its own. */
const listId = idSchema;

const listCopySchema = z.object({
  listId,
  /** The latest stamp in the list's record, so that a device that is behind overwrites nothing. */
  version: stampSchema,
  name: z.string().trim().min(1).max(MAX_LIST_NAME_LENGTH),
  description: z.string().max(MAX_LIST_DESCRIPTION_LENGTH).optional(),
  titleIds: z.array(idSchema).max(MAX_PUBLIC_LIST_TITLES),
});
export type ListCopy = z.infer<typeof listCopySchema>;

/** A list that the member has published. `copy` is absent once they have taken it back. */
const publicationSchema = z.object({
  listId,
  version: stampSchema,
  copy: publicListSchema.optional(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const listsContract = {
  browse: call
    .route({ method: "GET", path: "/community/lists", summary: "Public lists" })
    .input(z.object({ sort: listSortSchema.default("popular"), cursor: cursorSchema }))
    .output(pageOf(publicListSchema)),

  read: call
    .route({ method: "GET", path: "/community/lists/{id}", summary: "A list and its titles" })
    .input(byId)
    .output(publicListSchema.extend({ titles: z.array(titleSummarySchema) })),

  followed: call
    .route({ method: "GET", path: "/community/follows", summary: "The lists the member follows" })
    .output(pageOf(publicListSchema.extend({ titleIds: z.array(z.string()) }))),

  follow: call
    .route({ method: "PUT", path: "/community/follows/{id}", summary: "Follow a list" })
    .input(byId)
    .output(publicListSchema),

  unfollow: call
    .route({
      method: "DELETE",
      path: "/community/follows/{id}",
      summary: "Stop following a list",
      successStatus: 204,
    })
    .input(byId),

  own: call
    .route({ method: "GET", path: "/community/own-lists", summary: "What the member published" })
    .output(pageOf(publicationSchema)),

  publish: call
    .route({
      method: "PUT",
      path: "/community/own-lists/{listId}",
      summary: "Publish a custom list, or bring its public copy up to date",
    })
    .input(listCopySchema)
    .output(publicationSchema),

  unpublish: call
    .route({
      method: "POST",
      path: "/community/own-lists/{listId}/unpublish",
      summary: "Make a list private, and erase its public copy",
      successStatus: 204,
    })
    .input(z.object({ listId, version: stampSchema.optional() })),
};
